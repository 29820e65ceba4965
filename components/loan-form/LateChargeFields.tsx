import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chips, FormField, MoneyField } from "@/components/ui";
import type { LoanForm } from "@/hooks/useLoanForm";
import { FEE_KINDS } from "@/lib/loans/formValues";
import { PercentField, RatePeriodChips } from "./RateFields";

export function LateChargeFields({ form }: { form: LoanForm }): ReactElement {
  const { t } = useTranslation();
  const { feeKind, lateRate } = form.values;
  return (
    <>
      <FormField
        {...form.text("graceDays")}
        label={t("loans.facts.graceDays")}
        inputMode="numeric"
        autoComplete="off"
      />
      <Chips
        label={t("loans.facts.lateFee")}
        options={FEE_KINDS.map((value) => ({ value, label: t(`loanForm.late.fee.${value}`) }))}
        value={feeKind}
        onChange={(kind) => kind !== feeKind && form.set({ feeKind: kind, fee: "" })}
        error={form.errors.feeKind}
      />
      {feeKind !== "none" && (
        <FormField
          {...form.text("fee")}
          label={t("loanForm.late.feeValue")}
          input={feeKind === "pct" ? PercentField : MoneyField}
        />
      )}
      <FormField {...form.text("lateRate")} label={t("loans.facts.lateInterest")} input={PercentField} optional />
      {lateRate !== "" && <RatePeriodChips {...form.choice("lateRatePeriod")} label={t("loanForm.late.period")} />}
    </>
  );
}
