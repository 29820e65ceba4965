import { memo } from "react";
import { useTranslation } from "react-i18next";
import { DateField, SwitchRow } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import type { LoanForm } from "@/hooks/useLoanForm";
import { useToday } from "@/hooks/useToday";
import type { LoanFormValues } from "@/lib/loans/formValues";
import type { Purpose } from "@/lib/loans/purpose";
import { can } from "@/shared/permissions";
import type { Day } from "@/shared/primitives";

interface StartFieldsProps
  extends Pick<LoanFormValues, "startDate" | "skipHolidays" | "underWay">, Pick<LoanForm, "set"> {
  kind: Purpose["kind"];
  error?: string;
}

export const StartFields = memo(function StartFields(props: StartFieldsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const manages = useBook((book) => can(book.me, "manage"));
  const { startDate, skipHolidays, underWay, kind, error, set } = props;
  const mayBringIn = manages && kind === "create";
  const startsInPast = startDate < today;

  function changeStart(day: Day): void {
    const crossesToday = day < today !== startsInPast;
    set({ startDate: day, ...(mayBringIn && crossesToday && { underWay: !startsInPast }) });
  }

  return (
    <>
      <DateField
        label={t("loans.facts.startDate")}
        hint={mayBringIn && !startsInPast ? t("loanForm.startHint") : undefined}
        error={error}
        value={startDate || undefined}
        onChange={changeStart}
        min={manages || kind === "simulate" ? undefined : today}
      />
      <SwitchRow
        label={t("loans.facts.skipHolidays")}
        hint={t("loanForm.skipHolidaysHint")}
        value={skipHolidays}
        onChange={(on) => set({ skipHolidays: on })}
      />
      {mayBringIn && startsInPast && (
        <SwitchRow
          label={t("loanForm.underWay")}
          hint={t("loanForm.underWayHint")}
          value={underWay}
          onChange={(on) => set({ underWay: on })}
        />
      )}
    </>
  );
});
