import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ReasonSheet } from "@/components/ui";
import { useToday } from "@/hooks/useToday";
import type { LoanSheetProps } from "./types";
import { useSheetSave } from "./useSheetSave";

export function CancelSheet({ file, onClose }: LoanSheetProps): ReactElement {
  const { t } = useTranslation();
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
    />
  );
}
