import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MoneyField } from "@/components/ui";
import type { LoanForm } from "@/hooks/useLoanForm";
import { ChoiceField } from "./ChoiceField";
import { PercentField } from "./PercentField";
import { TypedField } from "./TypedField";

export function LateChargeFields({ form }: { form: LoanForm }): ReactElement {
  const { t } = useTranslation();
  const { feeKind, lateRate, lateRatePeriod } = form.values;
  return (
    <>
      <TypedField
        {...form.text("graceDays")}
        label={t("loans.facts.graceDays")}
        inputMode="numeric"
        autoComplete="off"
      />
      <ChoiceField
        name="feeKind"
        value={feeKind}
        set={form.set}
        label={t("loans.facts.lateFee")}
        error={form.errors.feeKind}
      />
      {feeKind !== "none" && (
        <TypedField
          {...form.text("fee")}
          label={t("loanForm.late.feeValue")}
          input={feeKind === "pct" ? PercentField : MoneyField}
        />
      )}
      <TypedField {...form.text("lateRate")} label={t("loans.facts.lateInterest")} input={PercentField} optional />
      {lateRate !== "" && (
        <ChoiceField
          name="lateRatePeriod"
          value={lateRatePeriod}
          set={form.set}
          hideLabel
          label={t("loanForm.late.period")}
        />
      )}
    </>
  );
}
