import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RefundSheet } from "@/components/loans/sheets/RefundSheet";
import { VoidSheet } from "@/components/loans/sheets/VoidSheet";
import { ConfirmSheet } from "@/components/ui";
import { useSave } from "@/hooks/useSave";
import { useToday } from "@/hooks/useToday";
import { useWording } from "@/hooks/useWording";
import { memberName } from "@/lib/activity/wordEdits";
import { replayToday } from "@/shared/digest";
import type { HeldChange, LoanFile, Payment } from "@/shared/records";

export type Deciding = { dismiss: HeldChange } | { void: Payment } | { refund: LoanFile };

export function DecisionSheet({ deciding, onClose }: { deciding: Deciding; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const wording = useWording();
  const today = useToday();
  const { save, error } = useSave();

  if ("refund" in deciding)
    return <RefundSheet file={deciding.refund} state={replayToday(deciding.refund, today)} onClose={onClose} />;
  if ("void" in deciding) {
    return (
      <VoidSheet
        entry={deciding.void}
        title={t("loans.void.title", {
          entry: `${t("activity.kind.payment")} ${wording.format.money(deciding.void.amount)}`,
        })}
        onClose={onClose}
      />
    );
  }
  const { id, memberId } = deciding.dismiss;
  return (
    <ConfirmSheet
      visible
      danger
      title={t("decisions.held.dismissTitle")}
      message={t("decisions.held.dismissMessage", { name: memberName(memberId, wording) })}
      confirmLabel={t("decisions.held.dismiss")}
      error={error}
      onConfirm={async () => (await save({ name: "held.decide", body: { id, accept: false } })) && onClose()}
      onClose={onClose}
    />
  );
}
