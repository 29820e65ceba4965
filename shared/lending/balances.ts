import { dayFromNumber } from "@/shared/days";
import type { Cents, Day } from "@/shared/primitives";
import { accruedInterestOf, amountDueOf, balanceOf, firstOpen, payoffOf, unpaidOf, type Account } from "./account";

export type LoanStatus = "active" | "overdue" | "paid" | "cancelled";

export interface ComingInstalment {
  seq: number;
  day: Day;
  amount: Cents;
}

/** What a loan owes on a day. */
export interface Balances {
  status: LoanStatus;
  outstandingPrincipal: Cents;
  accruedInterest: Cents;
  /** Late charges still unpaid. They are part of `amountDue`, `payoff` and `balance`. */
  charges: Cents;
  amountDue: Cents;
  /** The interest in `amountDue`. */
  interestDue: Cents;
  /** The part of `amountDue` that fell due before the day, with its late charges. */
  overdueAmount: Cents;
  /** Since the oldest unpaid instalment fell due. */
  daysLate: number;
  dueCount: number;
  payoff: Cents;
  /** Everything still to pay by the schedule. */
  balance: Cents;
  credit: Cents;
  /** The share of the total that is settled, from 0 to 1. A cancelled loan has none. */
  progress: number;
  /** The first unpaid instalment after the day. */
  nextDue?: ComingInstalment;
}

function nextDueOf({ rows, dueEnd }: Account): ComingInstalment | undefined {
  for (let index = dueEnd; index < rows.length; index++) {
    const amount = unpaidOf(rows[index]);
    if (amount > 0) return { seq: rows[index].seq, day: dayFromNumber(rows[index].due), amount };
  }
  return undefined;
}

export function balancesOf(account: Account, cancelled: boolean): Balances {
  const { rows, day, charges, repaid } = account;
  let dueCount = 0;
  let daysLate = 0;
  let overdue = 0;
  for (let index = firstOpen(account); index < account.dueEnd; index++) {
    const row = rows[index];
    const unpaid = unpaidOf(row);
    if (unpaid === 0) continue;
    if (dueCount++ === 0) daysLate = day - row.due;
    if (row.due < day) overdue += unpaid;
  }
  const balance = balanceOf(account);
  return {
    status: cancelled ? "cancelled" : balance === 0 ? "paid" : overdue > 0 ? "overdue" : "active",
    outstandingPrincipal: account.principal,
    accruedInterest: accruedInterestOf(account),
    charges,
    amountDue: amountDueOf(account),
    interestDue: account.dueInterest,
    overdueAmount: overdue > 0 ? overdue + charges : 0,
    daysLate,
    dueCount,
    payoff: payoffOf(account),
    balance,
    credit: Math.max(0, account.credit),
    progress: cancelled ? 0 : balance === 0 ? 1 : repaid / (repaid + balance),
    nextDue: nextDueOf(account),
  };
}
