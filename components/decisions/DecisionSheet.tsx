import type { ReactElement } from "react";
import { RefundSheet } from "@/components/loans/sheets/RefundSheet";
import { VoidSheet } from "@/components/loans/sheets/VoidSheet";
import { ConfirmSheet } from "@/components/ui";
import { useSave } from "@/hooks/useSave";
import { useToday } from "@/hooks/useToday";
import { useWording } from "@/hooks/useWording";
import { memberName } from "@/lib/activity/wordEdits";
import { heldDecision, type HeldRound } from "@/lib/decisions";
import { awaitsOwner } from "@/lib/documents/receipt";
import type { Draft } from "@/shared/changes";
import { replayToday } from "@/shared/digest";
import type { HeldChange, LoanFile, Payment } from "@/shared/records";

export type Deciding = { dismiss: HeldChange } | { accept: HeldRound } | { void: Payment } | { refund: LoanFile };

export function DecisionSheet({ deciding, onClose }: { deciding: Deciding; onClose(): void }): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const today = useToday();
  const { save, error } = useSave();
  const saving = (drafts: Draft | Draft[]) => ({
    visible: true,
    error,
    onClose,
    onConfirm: async () => (await save(drafts)) && onClose(),
  });

  if ("refund" in deciding) {
    return <RefundSheet file={deciding.refund} state={replayToday(deciding.refund, today)} onClose={onClose} />;
  }
  if ("dismiss" in deciding) {
    return (
      <ConfirmSheet
        danger
        title={t("decisions.held.dismissTitle")}
        message={t("decisions.held.dismissMessage", { name: memberName(deciding.dismiss.memberId, wording) })}
        confirmLabel={t("decisions.held.dismiss")}
        {...saving(heldDecision(deciding.dismiss.id, false))}
      />
    );
  }
  if ("accept" in deciding) {
    const { ids, memberId, total } = deciding.accept;
    return (
      <ConfirmSheet
        title={t("decisions.round.title", { number: ids.length, name: memberName(memberId, wording) })}
        message={t("decisions.round.effect", { amount: format.money(total) })}
        confirmLabel={t("decisions.round.accept")}
        {...saving(ids.map((id) => heldDecision(id, true)))}
      />
    );
  }

  const { id: entryId, loanId, amount, voidRequest } = deciding.void;
  const title = t("loans.void.title", { entry: `${t("activity.kind.payment")} ${format.money(amount)}` });
  if (!voidRequest || !awaitsOwner(deciding.void))
    return <VoidSheet entry={deciding.void} title={title} onClose={onClose} />;
  // The collector has given the reason already.
  const { reason } = voidRequest;
  return (
    <ConfirmSheet
      danger
      title={title}
      subtitle={`“${reason}”`}
      message={t("loans.void.message")}
      confirmLabel={t("loans.void.button")}
      {...saving({ name: "entry.void", body: { loanId, entryId, reason } })}
    />
  );
}
