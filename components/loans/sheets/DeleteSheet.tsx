import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet, Notice } from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import type { LoanSheetProps } from "./types";
import { useSheetSave } from "./useSheetSave";

export function DeleteSheet({ file: { loan }, onClose }: LoanSheetProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack(`/clients/${loan.clientId}`);
  const { confirm, error } = useSheetSave(() => {
    onClose();
    goBack();
  });
  return (
    <ConfirmSheet
      visible
      danger
      title={t("loans.action.delete")}
      message={t("loans.actionHint.delete")}
      confirmLabel={t("loans.action.delete")}
      error={error}
      onConfirm={() => confirm({ name: "loan.delete", body: { id: loan.id } })}
      onClose={onClose}
    >
      {loan.renews && <Notice tone="warning" message={t("loans.sheet.deleteRenewal")} />}
    </ConfirmSheet>
  );
}
