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

export function concernsOf({ account, movements }: Run<MoneyEntry>): Concern[] {
  const concerns: Concern[] = account.credit > 0 ? [{ kind: "credit", amount: account.credit }] : [];
  const undecided: Payment[] = [];
  let cancelled = false;
  for (const { event } of movements) {
    if (event.kind === "cancellation") cancelled = true;
    if (event.kind !== "payment" || event.keptAt) continue;
    undecided.push(event);
    const { id: paymentId, flags } = event;
    if (event.voidRequest) concerns.push({ kind: "voidRequest", paymentId });
    if (flags) concerns.push(...flags.map((kind) => ({ kind, paymentId })));
    if (cancelled && !flags?.includes("loanCancelled")) concerns.push({ kind: "loanCancelled", paymentId });
  }
  return concerns.concat(duplicatesAmong(undecided));
}
