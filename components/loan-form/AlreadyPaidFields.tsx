import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chips, FormField, InsetAmounts, MoneyField } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import type { LoanForm } from "@/hooks/useLoanForm";
import { useToday } from "@/hooks/useToday";
import { PAID_AS } from "@/lib/loans/formValues";
import { stateOnceSaved } from "@/lib/loans/readForm";

/** What a loan from a notebook has had paid, and the figures to check against its page. */
export function AlreadyPaidFields({ form }: { form: LoanForm }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const state = form.proposed && stateOnceSaved(form.proposed, today);
  return (
    <>
      <Chips
        {...form.choice("paidAs")}
        label={t("loanForm.paid.by")}
        options={PAID_AS.map((value) => ({ value, label: t(`loanForm.paid.as.${value}`) }))}
      />
      {form.values.paidAs === "paidCount" && (
        <FormField
          {...form.text("paidCount")}
          label={t("loanForm.paid.count")}
          inputMode="numeric"
          autoComplete="off"
          optional
        />
      )}
      {form.values.paidAs === "paidAmount" && (
        <FormField {...form.text("paidAmount")} label={t("loanForm.paid.amount")} input={MoneyField} optional />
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
