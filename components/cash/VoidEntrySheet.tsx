import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ReasonSheet } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import { useSave } from "@/hooks/useSave";
import type { CashEntry } from "@/shared/records";

export function VoidEntrySheet({ entry, onClose }: { entry: CashEntry; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { save, error } = useSave();
  return (
    <ReasonSheet
      visible
      danger
      title={t("cash.void.title", { what: t(`cash.kind.${entry.kind}`), amount: format.money(entry.amount) })}
      message={t("cash.void.message")}
      confirmLabel={t("cash.void.action")}
      error={error}
      onConfirm={async (reason) => {
        if (await save({ name: "cash.void", body: { id: entry.id, reason } })) onClose();
      }}
      onClose={onClose}
    />
  );
}
