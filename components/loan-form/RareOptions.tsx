import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { HandsFields } from "@/components/loans/HandsFields";
import { Chips, DateField, FoldOut, SwitchRow } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import type { LoanForm } from "@/hooks/useLoanForm";
import { isInterestOnly, mayRound } from "@/lib/loans/readTerms";
import { LateChargeFields } from "./LateChargeFields";

const CASH_UNITS = [0, 1, 5, 10, 50, 100, 500, 1000].map((units) => units * 100);
const FOLDED_FIELDS = ["firstDueDate", "cashUnit", "graceDays", "feeKind", "fee", "lateRate"] as const;

function handsOver({ purpose, values }: LoanForm): boolean {
  return purpose.kind === "renew" || (purpose.kind === "create" && !values.underWay);
}

function RareFields({ form }: { form: LoanForm }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, errors } = form;
  return (
    <>
      {values.frequency !== "custom" && (
        <DateField
          label={t("loans.facts.firstDueDate")}
          hint={t("loanForm.firstDueHint")}
          error={errors.firstDueDate}
          value={values.firstDueDate || undefined}
          min={values.startDate}
          onChange={(firstDueDate) => form.set({ firstDueDate })}
          onClear={() => form.set({ firstDueDate: "" })}
        />
      )}
      {mayRound(values) && (
        <Chips
          {...form.choice("cashUnit")}
          label={t("loans.facts.cashUnit")}
          hint={t("loanForm.cashUnitHint")}
          error={errors.cashUnit}
          options={[...new Set([...CASH_UNITS, values.cashUnit])].map((value) => ({
            value,
            label: value ? format.number(value / 100) : t("loanForm.noRounding"),
          }))}
        />
      )}
      {!isInterestOnly(values) && (
        <SwitchRow
          {...form.choice("fixedTotal")}
          label={t("loans.facts.fixedTotal")}
          hint={t("loanForm.fixedTotalHint")}
        />
      )}
      <SwitchRow {...form.choice("chargesLate")} label={t("documents.charges")} hint={t("loanForm.late.hint")} />
      {values.chargesLate && <LateChargeFields form={form} />}
      {handsOver(form) && <HandsFields value={values} onChange={form.set} />}
    </>
  );
}

export function RareOptions({ form }: { form: LoanForm }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, errors } = form;
  // The form starts from the last terms used, so whatever is on must show while it is folded.
  const inUse = [
    values.firstDueDate && `${t("loans.facts.firstDueDate")} ${format.day(values.firstDueDate)}`,
    !isInterestOnly(values) && values.fixedTotal && t("loans.facts.fixedTotal"),
    mayRound(values) && values.cashUnit && `${t("loans.facts.cashUnit")} ${format.money(values.cashUnit)}`,
    values.chargesLate && t("documents.charges"),
    handsOver(form) && values.tender === "transfer" && t("documents.tender.transfer"),
  ];

  return (
    <FoldOut
      title={t("loanForm.more")}
      summary={inUse.filter(Boolean).join(" · ") || t("loanForm.moreHint")}
      forceOpen={FOLDED_FIELDS.some((field) => errors[field])}
    >
      <RareFields form={form} />
    </FoldOut>
  );
}
