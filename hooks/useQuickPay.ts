import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { unreadableAmount } from "@/lib/i18n/unreadableAmount";
import { withoutMistakes } from "@/lib/mistakes";
import { isTyped, proposalOf, type PayChoice, type Proposal } from "@/lib/pay/choice";
import { refusalText } from "@/lib/pay/wording";
import type { Picture } from "@/lib/store/types";
import type { Draft } from "@/shared/changes";
import { presentDayOf, previewPayment, stateBeforePayment, type PaymentEffect } from "@/shared/digest";
import type { LoanState } from "@/shared/lending";
import type { Day, Id } from "@/shared/primitives";
import type { LoanFile, Tender } from "@/shared/records";
import { useBookStore } from "./useBookStore";
import { useFormat } from "./useFormat";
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
  /** What the proposal would do, when it can be taken. */
  effect?: PaymentEffect;
  /** Why it cannot, in the user's language. */
  refusal?: string;
  /** The same for as long as the sheet is open, so however often Confirm is pressed there is one payment. */
  paymentId: Id;
  /** What to save, or undefined with `refusal` set. */
  submit(): { draft: Draft; pictures?: Record<Id, Picture> } | undefined;
}

export function useQuickPay(stored: LoanFile): QuickPay {
  const { t } = useTranslation();
  const store = useBookStore();
  const format = useFormat();
  const today = useToday();
  const file = useMemo(() => withoutMistakes(stored), [stored]);
  const { loan } = file;

  const [paymentId] = useState(() => store.newId());
  const [tried, setTried] = useState(false);
  const [form, setForm] = useState<PayForm>({
    amountText: "",
    surplus: "principal",
    // In proportion, nearly all of a payment would go to an interest-only loan's principal once that is due.
    allocation: loan.terms.method === "interest_only" ? "interest_first" : "both",
    tender: "cash",
    collectorId: store.book().me.id,
    signing: false,
    signature: null,
  });
  const { offer, surplus, allocation, tender, collectorId, signature } = form;

  const presentDay = presentDayOf(file, today < loan.terms.startDate ? loan.terms.startDate : today);
  const paidOn = form.earlierDay ?? presentDay;
  const typedAmount = format.readAmount(form.amountText);
  const state = useMemo(() => stateBeforePayment(file, paidOn), [file, paidOn]);
  const choice = useMemo(
    () => ({ offer, typedAmount, surplus, allocation }),
    [offer, typedAmount, surplus, allocation],
  );
  const proposal = useMemo(() => proposalOf(choice, state), [choice, state]);
  const preview = useMemo(() => proposal && previewPayment(file, { ...proposal, paidOn }), [file, proposal, paidOn]);
  const effect = preview?.refusal ? undefined : preview;

  function change(part: Partial<PayForm>): void {
    setForm((last) => ({ ...last, ...part }));
    setTried(false);
  }

  /** An amount that is still being typed is not scolded for being empty or unfinished. */
  function refusal(): string | undefined {
    if (!proposal || !preview?.refusal || (preview.refusal === "nothing" && !tried)) return undefined;
    const unreadable = isTyped(offer) && form.amountText !== "" && typedAmount === undefined;
    return unreadable ? unreadableAmount(t, format) : refusalText(preview, proposal.allocation, t, format);
  }

  function submit(): ReturnType<QuickPay["submit"]> {
    if (!proposal || !effect) {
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
      receipt: effect.receipt,
    };
    const pictures = signature ? { [signatureKey]: signature } : undefined;
    return { draft: { id: paymentId, name: "payment.take", body }, pictures };
  }

  return { form, change, choice, presentDay, state, proposal, effect, refusal: refusal(), paymentId, submit };
}
