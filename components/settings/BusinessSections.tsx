import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chips, ListRow, Section, Select, Stepper, SwitchRow, type Option } from "@/components/ui";
import { LANGUAGE_OPTIONS } from "@/constants/languages";
import { TIME_ZONES } from "@/constants/timeZones";
import { useBook } from "@/hooks/useBook";
import { useBookStore } from "@/hooks/useBookStore";
import { useFormat } from "@/hooks/useFormat";
import { useSettings } from "@/hooks/useSettings";
import { deviceLocale } from "@/lib/device/locale";
import { settingsSchema } from "@/shared/records/business";
import { DetailsSheet } from "./DetailsSheet";

function zoneOptions(current: string): Option<string>[] {
  return [...new Set([current, deviceLocale().timeZone, ...TIME_ZONES])].map((zone) => {
    const parts = zone.replaceAll("_", " ").split("/");
    return { value: zone, label: parts[parts.length - 1], hint: parts[0] };
  });
}

export function BusinessSections(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useBookStore();
  const business = useBook((book) => book.business);
  const { change } = useSettings();
  const [editing, setEditing] = useState(false);

  return (
    <>
      <Section title={t("settings.business")} icon="storefront-outline">
        <ListRow
          title={`${business.name} · ${business.currencySymbol}`}
          subtitle={t("settings.details")}
          onPress={() => setEditing(true)}
        />
        <ListRow
          title={t("settings.receipt")}
          subtitle={t("settings.receiptHint")}
          onPress={() => router.push("/settings/receipt")}
        />
        <Chips
          label={t("settings.language")}
          hint={t("settings.languageHint")}
          options={LANGUAGE_OPTIONS}
          value={business.language}
          onChange={(language) => change({ language })}
        />
        <Select
          label={t("settings.timeZone")}
          hint={t("settings.timeZoneHint", { time: format.time(store.now()) })}
          options={zoneOptions(business.timeZone)}
          value={business.timeZone}
          onChange={(timeZone) => change({ timeZone })}
        />
      </Section>
      <Section title={t("settings.work")} icon="options-outline">
        <Stepper
          label={t("settings.reminderDays")}
          hint={t("settings.reminderDaysHint")}
          max={settingsSchema.shape.reminderLeadDays.maxValue ?? undefined}
          value={business.reminderLeadDays}
          onChange={(reminderLeadDays) => change({ reminderLeadDays })}
        />
        <SwitchRow
          label={t("settings.tracksCash")}
          hint={t("settings.tracksCashHint")}
          value={business.tracksCash}
          onChange={(tracksCash) => change({ tracksCash })}
        />
        <SwitchRow
          label={t("settings.hideZeroCents")}
          hint={t("settings.hideZeroCentsHint", { example: format.money(5_000_000) })}
          value={business.hideZeroCents}
          onChange={(hideZeroCents) => change({ hideZeroCents })}
        />
      </Section>
      {editing && <DetailsSheet business={business} onClose={() => setEditing(false)} />}
    </>
  );
}
