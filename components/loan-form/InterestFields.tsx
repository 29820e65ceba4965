import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MoneyField } from "@/components/ui";
import type { LoanForm } from "@/hooks/useLoanForm";
import { ChoiceField } from "./ChoiceField";
import { PercentField } from "./PercentField";
import { TypedField } from "./TypedField";

export function InterestFields({ form: { values, set, text } }: { form: LoanForm }): ReactElement {
  const { t } = useTranslation();
  const { quote, ratePeriod, method } = values;
  return (
    <>
      <ChoiceField name="quote" value={quote} set={set} label={t("loanForm.quoteLabel")} />
      <TypedField
        key={quote}
        {...text(quote)}
        input={quote === "rate" || quote === "pctOfWhole" ? PercentField : MoneyField}
        label={quote === "rate" ? t("loans.facts.rate") : t(`loanForm.${quote}`)}
      />
      {quote === "rate" && (
        <>
          <ChoiceField name="ratePeriod" value={ratePeriod} set={set} label={t("loanForm.ratePeriod")} hideLabel />
          <ChoiceField
            name="method"
            value={method}
            set={set}
            label={t("loans.facts.method")}
            hint={t(`loanForm.methodHint.${method}`)}
          />
        </>
      )}
    </>
  );
}
