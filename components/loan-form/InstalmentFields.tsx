import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DateField, FormField, SwitchRow } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import type { LoanForm } from "@/hooks/useLoanForm";
import { useToday } from "@/hooks/useToday";
import { can } from "@/shared/permissions";
import type { Day } from "@/shared/primitives";
import { AlreadyPaidFields } from "./AlreadyPaidFields";
import { ChoiceField } from "./ChoiceField";
import { CustomDates } from "./CustomDates";

export function InstalmentFields({ form }: { form: LoanForm }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const manages = useBook((book) => can(book.me, "manage"));
  const { values, purpose } = form;
  const mayBringIn = manages && purpose.kind === "create";
  const startsInPast = values.startDate < today;

  function changeStart(startDate: Day): void {
    const crossesToday = startDate < today !== startsInPast;
    form.set({ startDate, ...(mayBringIn && crossesToday && { underWay: !startsInPast }) });
  }

  return (
    <>
      <ChoiceField name="frequency" value={values.frequency} set={form.set} label={t("loans.facts.frequency")} />
      {values.frequency !== "custom" && (
        <FormField {...form.text("count")} label={t("loans.facts.count")} inputMode="numeric" autoComplete="off" />
      )}
      <DateField
        label={t("loans.facts.startDate")}
        hint={mayBringIn && !startsInPast ? t("loanForm.startHint") : undefined}
        error={form.errors.startDate}
        value={values.startDate || undefined}
        onChange={changeStart}
        min={manages || purpose.kind === "simulate" ? undefined : today}
      />
      {values.frequency === "custom" && values.startDate !== "" && <CustomDates form={form} />}
      <SwitchRow
        {...form.choice("skipHolidays")}
        label={t("loans.facts.skipHolidays")}
        hint={t("loanForm.skipHolidaysHint")}
      />
      {mayBringIn && startsInPast && (
        <SwitchRow {...form.choice("underWay")} label={t("loanForm.underWay")} hint={t("loanForm.underWayHint")} />
      )}
      {values.underWay && <AlreadyPaidFields form={form} />}
    </>
  );
}
