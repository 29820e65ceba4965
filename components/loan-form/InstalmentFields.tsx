import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { LoanForm } from "@/hooks/useLoanForm";
import { AlreadyPaidFields } from "./AlreadyPaidFields";
import { ChoiceField } from "./ChoiceField";
import { CustomDates } from "./CustomDates";
import { StartFields } from "./StartFields";
import { TypedField } from "./TypedField";

export function InstalmentFields({ form }: { form: LoanForm }): ReactElement {
  const { t } = useTranslation();
  const { values, errors, purpose, set } = form;
  const { frequency, startDate, skipHolidays, underWay } = values;

  return (
    <>
      <ChoiceField name="frequency" value={frequency} set={set} label={t("loans.facts.frequency")} />
      {frequency !== "custom" && (
        <TypedField {...form.text("count")} label={t("loans.facts.count")} inputMode="numeric" autoComplete="off" />
      )}
      <StartFields {...{ startDate, skipHolidays, underWay, set }} kind={purpose.kind} error={errors.startDate} />
      {frequency === "custom" && startDate !== "" && <CustomDates form={form} />}
      {underWay && <AlreadyPaidFields form={form} />}
    </>
  );
}
