import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice, ReasonSheet } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import { receiptNumberOf, type MoneyEntry } from "@/shared/records";
import { useSheetSave } from "./useSheetSave";

interface VoidSheetProps {
  entry: MoneyEntry;
  title: string;
  onClose(): void;
}

export function VoidSheet({ entry, title, onClose }: VoidSheetProps): ReactElement {
  const { t } = useTranslation();
  const day = useFormat().day(entry.paidOn);
  const { confirm, error } = useSheetSave(onClose);
  return (
    <ReasonSheet
      visible
      danger
      title={title}
      subtitle={entry.kind === "payment" ? `${day} · ${receiptNumberOf(entry)}` : day}
      message={t("loans.void.message")}
      confirmLabel={t("loans.void.button")}
      error={error}
      onConfirm={(reason) => confirm({ name: "entry.void", body: { loanId: entry.loanId, entryId: entry.id, reason } })}
      onClose={onClose}
    >
      {entry.kind === "renewal" && <Notice tone="warning" message={t("loans.void.renewal")} />}
    </ReasonSheet>
  );
}
