import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice, ReasonSheet } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import { useToday } from "@/hooks/useToday";
import type { LoanSheetProps } from "./types";
import { useSheetSave } from "./useSheetSave";

interface CancelSheetProps extends LoanSheetProps {
  /** There while the loan can still be deleted, which is what a loan entered by mistake needs. */
  onDelete?: () => void;
}

export function CancelSheet({ file, state, onDelete, onClose }: CancelSheetProps): ReactElement {
  const { t } = useTranslation();
  const lost = useFormat().money(state.outstandingPrincipal);
  const paidOn = useToday();
  const { confirm, error } = useSheetSave(onClose);
  return (
    <ReasonSheet
      visible
      danger
      title={t("loans.action.cancel")}
      message={t("loans.actionHint.cancel")}
      confirmLabel={t("loans.action.cancel")}
      error={error}
      onConfirm={(reason) => confirm({ name: "loan.cancel", body: { loanId: file.loan.id, paidOn, reason } })}
      onClose={onClose}
    >
      <Notice
        tone="warning"
        title={t("loans.sheet.cancelLoses", { amount: lost })}
        message={onDelete ? t("loans.sheet.deleteInstead") : t("loans.sheet.voidInstead")}
        action={onDelete && { label: t("loans.action.delete"), onPress: onDelete }}
      />
    </ReasonSheet>
  );
}
