import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, ErrorNotice, FormField, Row, Text, TextField, toast } from "@/components/ui";
import { fonts } from "@/constants/theme";
import { useAttempt } from "@/hooks/useAttempt";
import { useLanguage } from "@/hooks/useLanguage";
import { useSession } from "@/hooks/useSession";
import { CODE_LENGTH, signInSchema } from "@/shared/protocol";

const emailFormSchema = signInSchema.pick({ email: true });

export function EmailForm({ email, onSent }: { email: string; onSent: (email: string) => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const requestCode = useSession((session) => session.requestCode);
  const { attempt, running, error } = useAttempt();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email } });
  const submit = handleSubmit((form) =>
    attempt(() => requestCode(form.email, language).then(() => onSent(form.email))),
  );

  return (
    <>
      <Text variant="heading" role="heading" aria-level={2}>
        {t("auth.welcome")}
      </Text>
      <Text tone="muted">{t("auth.intro")}</Text>
      <FormField
        control={control}
        name="email"
        label={t("terms.email")}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice message={error} />
      <Button label={t("auth.signIn")} busy={running} onPress={submit} />
    </>
  );
}

export function CodeForm({ email, onCancel }: { email: string; onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { requestCode, signIn } = useSession(({ requestCode, signIn }) => ({ requestCode, signIn }));
  const { attempt, running, error, clearError } = useAttempt();
  const [code, setCode] = useState("");
  const [incomplete, setIncomplete] = useState(false);

  function type(text: string): void {
    setCode(text.replace(/\D/g, "").slice(0, CODE_LENGTH));
    setIncomplete(false);
    clearError();
  }

  const submit = (): unknown =>
    signInSchema.safeParse({ email, code }).success ? attempt(() => signIn(email, code)) : setIncomplete(true);

  async function resend(): Promise<void> {
    await requestCode(email, language);
    type("");
    toast(t("auth.resent"));
  }

  return (
    <>
      <Text variant="heading" role="heading" aria-level={2}>
        {t("auth.checkMail")}
      </Text>
      <Text tone="muted">{t("auth.sentTo", { email, digits: CODE_LENGTH })}</Text>
      <TextField
        autoFocus
        label={t("auth.code")}
        value={code}
        onChangeText={type}
        error={incomplete ? t("auth.incomplete", { digits: CODE_LENGTH }) : error}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
        style={styles.code}
      />
      <Button label={t("common.continue")} busy={running} onPress={submit} />
      <Row wrap between gap={0}>
        <Button small variant="ghost" label={t("common.cancel")} onPress={onCancel} />
        <Button small variant="ghost" label={t("auth.resend")} onPress={() => attempt(resend)} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.heavy, fontSize: 26, letterSpacing: 8, textAlign: "center" },
});
