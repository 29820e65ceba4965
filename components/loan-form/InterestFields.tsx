import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chips, FormField, MoneyField } from "@/components/ui";
import type { LoanForm } from "@/hooks/useLoanForm";
import { QUOTES } from "@/lib/loans/formValues";
import { METHODS } from "@/shared/lending";
import { PercentField, RatePeriodChips } from "./RateFields";

export function InterestFields({ form }: { form: LoanForm }): ReactElement {
  const { t } = useTranslation();
  const { quote, method } = form.values;
  return (
    <>
      <Chips
        label={t("loanForm.quoteLabel")}
        options={QUOTES.map((value) => ({ value, label: t(`loanForm.quote.${value}`) }))}
        value={quote}
        onChange={(chosen) => form.set({ quote: chosen, fixedTotal: chosen !== "rate" })}
      />
      <FormField
        key={quote}
        {...form.text(quote)}
        input={quote === "rate" || quote === "pctOfWhole" ? PercentField : MoneyField}
        label={quote === "rate" ? t("loans.facts.rate") : t(`loanForm.${quote}`)}
      />
      {quote === "rate" && (
        <>
          <RatePeriodChips {...form.choice("ratePeriod")} label={t("loanForm.ratePeriod")} />
          <Chips
            {...form.choice("method")}
            label={t("loans.facts.method")}
            hint={t(`loanForm.methodHint.${method}`)}
            options={METHODS.map((value) => ({ value, label: t(`loans.method.${value}`) }))}
          />
        </>
      )}
    </>
  );
}
