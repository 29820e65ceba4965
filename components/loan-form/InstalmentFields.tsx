import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chips, DateField, FormField, SwitchRow } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import type { LoanForm } from "@/hooks/useLoanForm";
import { useToday } from "@/hooks/useToday";
import { FREQUENCIES } from "@/shared/lending";
import { can } from "@/shared/permissions";
import type { Day } from "@/shared/primitives";
import { AlreadyPaidFields } from "./AlreadyPaidFields";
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
      <Chips
        {...form.choice("frequency")}
        label={t("loans.facts.frequency")}
        options={FREQUENCIES.map((value) => ({ value, label: t(`loans.frequency.${value}`) }))}
      />
      {values.frequency !== "custom" && (
        <FormField {...form.text("count")} label={t("loans.facts.count")} inputMode="numeric" autoComplete="off" />
      )}
      <DateField
        label={t("loans.facts.startDate")}
        value={values.startDate}
        onChange={changeStart}
        min={manages || purpose.kind === "simulate" ? undefined : today}
      />
      {values.frequency === "custom" && <CustomDates form={form} />}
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
