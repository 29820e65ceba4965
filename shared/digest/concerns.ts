import type { Run } from "@/shared/lending/run";
import type { MoneyEntry, Payment } from "@/shared/records";
import type { Concern } from "./types";

/** Payments of one day and amount that came from more than one device. They arrive in order of day. */
function duplicatesAmong(payments: readonly Payment[]): Concern[] {
  const groups = new Map<string, Payment[]>();
  payments.forEach((payment, index) => {
    const { paidOn, amount } = payment;
    if (payments[index + 1]?.paidOn !== paidOn && (index === 0 || payments[index - 1].paidOn !== paidOn)) return;
    const key = `${paidOn} ${amount}`;
    const group = groups.get(key);
    if (group) group.push(payment);
    else groups.set(key, [payment]);
  });
  return [...groups.values()]
    .filter((group) => group.some((payment) => payment.receiptPrefix !== group[0].receiptPrefix))
    .map((group) => ({ kind: "duplicate", paymentIds: group.map((payment) => payment.id) }));
}

/** The Owner is asked about each thing once, so a question that another one covers is left out or waits its turn. */
export function concernsOf({ account, movements }: Run<MoneyEntry>): Concern[] {
  const concerns: Concern[] = [];
  const mayBeRepeats: Payment[] = [];
  let cancelled = false;
  let isCreditInDoubt = false;
  for (const { event, toCredit } of movements) {
    if (event.kind === "cancellation") cancelled = true;
    if (event.kind !== "payment" || event.keptAt) continue;
    if (toCredit < event.amount) mayBeRepeats.push(event);
    const { id: paymentId, flags } = event;
    if (event.voidRequest) concerns.push({ kind: "voidRequest", paymentId });
    if (flags) concerns.push(...flags.map((kind) => ({ kind, paymentId })));
    if (cancelled && !flags?.includes("loanCancelled")) concerns.push({ kind: "loanCancelled", paymentId });
    isCreditInDoubt ||= cancelled || event.voidRequest !== undefined;
  }
  if (account.credit > 0 && !isCreditInDoubt) concerns.unshift({ kind: "credit", amount: account.credit });
  return concerns.concat(duplicatesAmong(mayBeRepeats));
}
