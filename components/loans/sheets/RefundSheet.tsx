import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { HandsFields, type Hands } from "@/components/loans/HandsFields";
import { ConfirmSheet, MoneyField } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useToday } from "@/hooks/useToday";
import type { LoanSheetProps } from "./types";
import { useCappedAmount } from "./useCappedAmount";
import { useSheetSave } from "./useSheetSave";

export function RefundSheet({ file, state, onClose }: LoanSheetProps): ReactElement {
  const { t } = useTranslation();
  const paidOn = useToday();
  const memberId = useBook((book) => book.me.id);
  const { confirm, error } = useSheetSave(onClose);
  const { amount, field, insist } = useCappedAmount(state.credit, true);
  const [hands, setHands] = useState<Hands>({ memberId, tender: "cash" });
  return (
    <ConfirmSheet
      visible
      title={t("loans.action.refund")}
      message={t("loans.actionHint.refund")}
      confirmLabel={t("loans.action.refund")}
      error={error}
      onConfirm={() =>
        amount ? confirm({ name: "loan.refund", body: { loanId: file.loan.id, paidOn, amount, ...hands } }) : insist()
      }
      onClose={onClose}
    >
      <MoneyField {...field} />
      <HandsFields value={hands} onChange={(change) => setHands({ ...hands, ...change })} />
    </ConfirmSheet>
  );
}
