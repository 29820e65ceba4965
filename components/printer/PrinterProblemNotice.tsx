import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";
import { Notice } from "@/components/ui";
import { errorText } from "@/lib/i18n/errorText";
import { PrinterError } from "@/lib/printer/link";

export function PrinterProblemNotice({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  if (error === undefined) return null;
  if (!(error instanceof PrinterError)) return <Notice tone="danger" message={errorText(error, t)} />;

  const { problem } = error;
  const openSettings = { label: t("printer.openSettings"), onPress: () => Linking.openSettings() };
  return (
    <Notice
      tone={problem === "unsupported" || problem === "noneChosen" ? "info" : "danger"}
      icon="bluetooth"
      message={t(`printer.problem.${problem}`)}
      action={problem === "denied" && Platform.OS !== "web" ? openSettings : undefined}
    />
  );
}
