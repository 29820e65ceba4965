import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, Section, Select } from "@/components/ui";
import { LANGUAGE_OPTIONS } from "@/constants/languages";
import { useOwnLanguage } from "@/hooks/useLanguage";
import { useSettings } from "@/hooks/useSettings";

export function DeviceSection(): ReactElement {
  const { t } = useTranslation();
  const language = useOwnLanguage() ?? null;
  const { setOwnLanguage } = useSettings();
  const options = [{ value: null, label: t("settings.sameAsBusiness") }, ...LANGUAGE_OPTIONS];
  return (
    <Section title={t("settings.device")} icon="phone-portrait-outline">
      <Select label={t("settings.ownLanguage")} options={options} value={language} onChange={setOwnLanguage} />
      <ListRow
        title={t("settings.printer")}
        subtitle={t("settings.printerHint")}
        onPress={() => router.push("/settings/printer")}
      />
    </Section>
  );
}
