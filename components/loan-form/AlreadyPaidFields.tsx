import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { InsetAmounts, MoneyField } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import type { LoanForm } from "@/hooks/useLoanForm";
import { useToday } from "@/hooks/useToday";
import { stateOnceSaved } from "@/lib/loans/readForm";
import { ChoiceField } from "./ChoiceField";
import { TypedField } from "./TypedField";

/** What a loan from a notebook has had paid, and the figures to check against its page. */
export function AlreadyPaidFields({ form }: { form: LoanForm }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const state = form.proposed && stateOnceSaved(form.proposed, today);
  return (
    <>
      <ChoiceField name="paidAs" value={form.values.paidAs} set={form.set} label={t("loanForm.paid.by")} />
      {form.values.paidAs === "paidCount" && (
        <TypedField
          {...form.text("paidCount")}
          label={t("loanForm.paid.count")}
          inputMode="numeric"
          autoComplete="off"
          optional
        />
      )}
      {form.values.paidAs === "paidAmount" && (
        <TypedField {...form.text("paidAmount")} label={t("loanForm.paid.amount")} input={MoneyField} optional />
      )}
      {state && (
        <InsetAmounts
          amounts={[
            { label: t("loanForm.preview.stillToPay"), value: format.money(state.balance) },
            {
              label: t("loanForm.preview.arrears"),
              value: format.money(state.overdueAmount),
              tone: state.overdueAmount > 0 ? "danger" : "ink",
            },
          ]}
        />
      )}
    </>
  );
}
