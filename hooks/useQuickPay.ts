import { useMemo, useState } from "react";
import { proposalOf, type PayChoice, type Proposal } from "@/lib/pay/choice";
import type { Picture } from "@/lib/store/types";
import { previewPayment, replayFile, type PaymentPreview } from "@/shared/digest";
import { presentDayOf } from "@/shared/digest/file";
import type { LoanState } from "@/shared/lending";
import type { Day, Id } from "@/shared/primitives";
import type { LoanFile, Tender } from "@/shared/records";
import { useBookStore } from "./useBookStore";
import { useFormat } from "./useFormat";
import { useSave } from "./useSave";
import { useToday } from "./useToday";

interface PayForm extends Omit<PayChoice, "typedAmount"> {
  amountText: string;
  tender: Tender;
  collectorId: Id;
  /** The Owner's, for a day that was finished on paper. */
  earlierDay?: Day;
  signing: boolean;
  signature: Picture | null;
}

export interface QuickPay {
  form: PayForm;
  change(part: Partial<PayForm>): void;
  choice: PayChoice;
  /** The day of a payment that is not back-dated. */
  presentDay: Day;
  /** The loan on the payment's day. */
  state: LoanState;
  proposal?: Proposal;
  preview?: PaymentPreview;
  /** Confirm was pressed on the form as it stands. */
  tried: boolean;
  /** Gives the payment's id once it is stored on the device. */
  confirm(): Promise<Id | undefined>;
  error?: string;
}

export function useQuickPay(file: LoanFile): QuickPay {
  const store = useBookStore();
  const format = useFormat();
  const today = useToday();
  const { save, error, clearError } = useSave();
  const { loan } = file;

  // One id for as long as the sheet is open, so however often Confirm is pressed there is one payment.
  const [paymentId] = useState(() => store.newId());
  const [tried, setTried] = useState(false);
  const [form, setForm] = useState<PayForm>({
    amountText: "",
    surplus: "principal",
    allocation: "both",
    tender: "cash",
    collectorId: store.book().me.id,
    signing: false,
    signature: null,
  });
  const { offer, surplus, allocation, tender, collectorId, signature } = form;

  const presentDay = presentDayOf(file, today < loan.terms.startDate ? loan.terms.startDate : today);
  const paidOn = form.earlierDay ?? presentDay;
  const typedAmount = format.readAmount(form.amountText);
  const state = useMemo(() => replayFile(file, paidOn), [file, paidOn]);
  const choice = useMemo(
    () => ({ offer, typedAmount, surplus, allocation }),
    [offer, typedAmount, surplus, allocation],
  );
  const proposal = useMemo(() => proposalOf(choice, state), [choice, state]);
  const preview = useMemo(() => proposal && previewPayment(file, { ...proposal, paidOn }), [file, proposal, paidOn]);

  function change(part: Partial<PayForm>): void {
    setForm((last) => ({ ...last, ...part }));
    setTried(false);
    clearError();
  }

  async function confirm(): Promise<Id | undefined> {
    if (!proposal || !preview || preview.refusal) {
      setTried(true);
      return undefined;
    }
    const signatureKey = store.newId();
    const body = {
      ...proposal,
      ...(signature && { signatureKey }),
      loanId: loan.id,
      loanRevision: loan.revision,
      paidOn,
      tender,
      collectorId,
      receipt: preview.receipt,
    };
    const pictures = signature ? { [signatureKey]: signature } : undefined;
    return (await save({ id: paymentId, name: "payment.take", body }, pictures)) && paymentId;
  }

  return { form, change, choice, presentDay, state, proposal, preview, tried, confirm, error };
}
