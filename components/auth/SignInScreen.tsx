import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Chips, Column, ErrorNotice, Notice, Text } from "@/components/ui";
import { LANGUAGE_OPTIONS } from "@/constants/languages";
import { radius, space } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import { useSession } from "@/hooks/useSession";
import { CodeForm, EmailForm } from "./SignInForms";
import { WelcomePage } from "./WelcomePage";

export function SignInScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const language = useLanguage();
  const ended = useSession((session) => session.ended);
  const [email, setEmail] = useState("");
  const [step, setStep] = useState<"email" | "code" | "cancelled">("email");

  function awaitCode(sentTo: string): void {
    setEmail(sentTo);
    setStep("code");
  }

  return (
    <WelcomePage>
      {ended && step === "email" && <Notice tone="warning" message={t(`apiError.${ended}`)} />}
      {step === "cancelled" && <ErrorNotice message={t("auth.cancelled")} />}
      <Card style={styles.card}>
        {step === "code" ? (
          <CodeForm email={email} onCancel={() => setStep("cancelled")} />
        ) : (
          <EmailForm email={email} onSent={awaitCode} />
        )}
      </Card>
      <Column align="center">
        <Chips
          hideLabel
          label={t("settings.language")}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(chosen) => i18n.changeLanguage(chosen)}
        />
      </Column>
      <Text variant="small" align="center">
        {t("settings.onlyOrganises")}
      </Text>
    </WelcomePage>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm, borderRadius: radius.sheet },
});
