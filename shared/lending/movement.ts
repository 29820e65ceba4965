import type { Cents, Id } from "@/shared/primitives";
import type { Account } from "./account";
import type { Allocation, LoanEvent } from "./events";
import { roundOf } from "./exact";

/** What one event did to the loan. */
export interface Movement<Event extends LoanEvent = LoanEvent> {
  id: Id;
  event: Event;
  toPrincipal: Cents;
  toInterest: Cents;
  toCharges: Cents;
  toCredit: Cents;
  /** The part of the amount that has gone nowhere yet. It ends above 0 only when more is forgiven than is owed. */
  left: Cents;
  /** The part of `toPrincipal` that was taken off later instalments. */
  extra: Cents;
  isExtra: boolean;
  /** The part that paid what was due. */
  toDue: Cents;
  /** The first and last instalment that it reached, or 0 for none. */
  firstSeq: number;
  lastSeq: number;
}

export function newMovement<Event extends LoanEvent>(event: Event): Movement<Event> {
  return {
    id: event.id,
    event,
    toPrincipal: 0,
    toInterest: 0,
    toCharges: 0,
    toCredit: 0,
    left: "amount" in event ? event.amount : 0,
    extra: 0,
    isExtra: false,
    toDue: 0,
    firstSeq: 0,
    lastSeq: 0,
  };
}

export function payRow(account: Account, movement: Movement, index: number, principal: Cents, interest: Cents): void {
  const amount = principal + interest;
  if (amount === 0) return;
  const row = account.rows[index];
  row.paidPrincipal += principal;
  row.paidInterest += interest;
  row.paidOn = account.day;
  if (movement.event.kind !== "payment") row.settled += amount;

  account.principal -= principal;
  account.interest -= interest;
  if (index < account.dueEnd) {
    account.duePrincipal -= principal;
    account.dueInterest -= interest;
  }
  if (account.arrears && index < account.arrears.end) account.arrears.unpaid -= amount;

  movement.toPrincipal += principal;
  movement.toInterest += interest;
  movement.left -= amount;
  if (movement.firstSeq === 0 || row.seq < movement.firstSeq) movement.firstSeq = row.seq;
  if (row.seq > movement.lastSeq) movement.lastSeq = row.seq;
}

/** Pays up to `most` of principal, oldest instalment first. */
export function payPrincipal(account: Account, movement: Movement, most: Cents): void {
  let left = Math.min(most, movement.left);
  for (; account.firstPrincipal < account.rows.length; account.firstPrincipal++) {
    const row = account.rows[account.firstPrincipal];
    const owed = row.principalDue - row.paidPrincipal;
    if (left > 0) payRow(account, movement, account.firstPrincipal, Math.min(owed, left), 0);
    if (owed > left) return;
    left -= owed;
  }
}

/** Pays up to `most` of interest, oldest instalment first. */
export function payInterest(account: Account, movement: Movement, most: Cents): void {
  let left = Math.min(most, movement.left);
  for (; account.firstInterest < account.rows.length; account.firstInterest++) {
    const row = account.rows[account.firstInterest];
    const owed = row.interestDue - row.paidInterest;
    if (left > 0) payRow(account, movement, account.firstInterest, 0, Math.min(owed, left));
    if (owed > left) return;
    left -= owed;
  }
}

/** Pays towards the oldest open instalments, which together owe `principal` and `interest`. */
export function payGroup(
  account: Account,
  movement: Movement,
  allocation: Allocation,
  principal: Cents,
  interest: Cents,
): void {
  const amount = Math.min(movement.left, principal + interest);
  if (amount === 0) return;
  if (allocation !== "principal_only") {
    const inProportion = allocation === "both" && amount < principal + interest;
    payInterest(account, movement, inProportion ? roundOf(amount, interest, principal + interest) : interest);
  }
  payPrincipal(account, movement, principal);
}

/** Pays the rows from `from` until `end` one at a time. Those before `from` must owe nothing that it could pay. */
export function payInOrder(
  account: Account,
  movement: Movement,
  allocation: Allocation,
  from: number,
  end: number,
): void {
  for (let index = from; index < end && movement.left > 0; index++) {
    const row = account.rows[index];
    payGroup(account, movement, allocation, row.principalDue - row.paidPrincipal, row.interestDue - row.paidInterest);
  }
}

export function payCharges(account: Account, movement: Movement): void {
  const amount = Math.min(movement.left, account.charges);
  account.charges -= amount;
  movement.toCharges += amount;
  movement.left -= amount;
}

export function keepAsCredit(account: Account, movement: Movement, most: Cents = movement.left): void {
  const amount = Math.min(movement.left, most);
  account.credit += amount;
  movement.toCredit += amount;
  movement.left -= amount;
}
