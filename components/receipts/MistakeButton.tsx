import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ReasonSheet } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useSave } from "@/hooks/useSave";
import type { Payment } from "@/shared/records";

/** Lets a collector ask the Owner to void a payment of their own. Nobody else sees it. */
export function MistakeButton({ payment }: { payment: Payment }): ReactElement | null {
  const { t } = useTranslation();
  const me = useBook((book) => book.me);
  const { save, error, clearError } = useSave();
  const [asking, setAsking] = useState(false);
  if (me.role !== "collector" || payment.collectorId !== me.id || payment.voidedAt || payment.voidRequest) return null;

  function close(): void {
    setAsking(false);
    clearError();
  }

  async function mark(reason: string): Promise<void> {
    if (await save({ name: "payment.requestVoid", body: { loanId: payment.loanId, entryId: payment.id, reason } }))
      close();
  }

  return (
    <>
      <Button variant="ghost" icon="flag-outline" label={t("documents.mistake.mark")} onPress={() => setAsking(true)} />
      <ReasonSheet
        visible={asking}
        title={t("documents.mistake.mark")}
        message={t("documents.mistake.explanation")}
        confirmLabel={t("documents.mistake.confirm")}
        error={error}
        onConfirm={mark}
        onClose={close}
      />
    </>
  );
}
