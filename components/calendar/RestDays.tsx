import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MultiChips, Section } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { useSave } from "@/hooks/useSave";
import { settingsSchema } from "@/shared/records";

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function RestDays(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { save, error } = useSave();
  const chosen = useBook((book) => book.business.restWeekdays);
  const [tooMany, setTooMany] = useState(false);

  async function choose(weekdays: number[]): Promise<void> {
    const { data: restWeekdays } = settingsSchema.shape.restWeekdays.safeParse(weekdays.sort());
    setTooMany(!restWeekdays);
    if (restWeekdays) await save({ name: "business.edit", body: { patch: { restWeekdays } } });
  }

  return (
    <Section title={t("calendar.restDays")} icon="cafe-outline">
      <MultiChips
        label={t("calendar.restDays")}
        hideLabel
        options={WEEKDAYS.map((value) => ({ value, label: format.weekday(value) }))}
        values={chosen}
        onChange={choose}
        error={tooMany ? t("calendar.oneWorkingDay") : error}
      />
    </Section>
  );
}
