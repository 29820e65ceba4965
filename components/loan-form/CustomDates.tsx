import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Chip, Column, DateField, Field, Row, Stepper } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import type { LoanForm } from "@/hooks/useLoanForm";
import { DATE_PRESETS, presetDates, type DatePreset } from "@/lib/loans/datePresets";
import { MAX_INSTALMENTS } from "@/shared/lending";
import type { Day } from "@/shared/primitives";

const USUAL_COUNT = 6;

export function CustomDates({ form }: { form: LoanForm }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [picked, setPicked] = useState<Day>();
  const { customDates: dates, startDate } = form.values;
  const setDates = (days: Day[]): void => form.set({ customDates: [...new Set(days)].sort() });
  const fill = (preset: DatePreset, count: number): void => setDates(presetDates(preset, startDate, count));
  const followed = DATE_PRESETS.find(
    (preset) => dates.length > 0 && presetDates(preset, startDate, dates.length).join() === dates.join(),
  );

  function addPicked(): void {
    if (picked) setDates([...dates, picked]);
    setPicked(undefined);
  }

  return (
    <>
      <Field label={t("loanForm.dates.label")} error={form.errors.customDates}>
        <Row wrap>
          {DATE_PRESETS.map((preset) => (
            <Chip
              key={preset}
              icon="repeat"
              label={t(`loanForm.dates.preset.${preset}`)}
              selected={preset === followed}
              onPress={() => fill(preset, Math.max(dates.length, USUAL_COUNT))}
            />
          ))}
        </Row>
      </Field>
      {followed && (
        <Stepper
          label={t("loans.facts.count")}
          value={dates.length}
          min={1}
          max={MAX_INSTALMENTS}
          onChange={(count) => fill(followed, count)}
        />
      )}
      {dates.length > 0 && (
        <Row wrap>
          {dates.map((date) => (
            <Chip
              key={date}
              label={format.day(date)}
              trailingIcon="close"
              accessibilityLabel={t("loanForm.dates.remove", { day: format.day(date) })}
              onPress={() => setDates(dates.filter((other) => other !== date))}
            />
          ))}
        </Row>
      )}
      <Row align="flex-end">
        <Column grow>
          <DateField label={t("loanForm.dates.pick")} value={picked} onChange={setPicked} min={startDate} />
        </Column>
        <Button variant="secondary" label={t("common.add")} disabled={!picked} onPress={addPicked} />
      </Row>
    </>
  );
}
