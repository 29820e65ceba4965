import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Banner } from "@/components/shell/Banners";
import { Column, Text } from "@/components/ui";
import { AboveKeyboard, FormScroll } from "@/components/ui/Keyboard";
import { colors, space } from "@/constants/theme";
import { Mark } from "./Mark";

/** The frame of the screens that come before a book is open. */
export function WelcomePage({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.page}>
      <AboveKeyboard style={styles.page}>
        <FormScroll keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Column align="center" style={styles.brand}>
            <Mark size={84} />
            <Text variant="figure" role="heading" aria-level={1}>
              Ronda
            </Text>
            <Text variant="label" align="center" style={styles.strapline}>
              {t("auth.strapline")}
            </Text>
          </Column>
          <Banner />
          {children}
        </FormScroll>
      </AboveKeyboard>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    width: "100%",
    maxWidth: 440,
    padding: space.lg,
    gap: space.lg,
  },
  brand: { marginBottom: space.sm },
  strapline: { letterSpacing: 2.5 },
});
