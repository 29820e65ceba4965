import { accruedOn, firstOpen, owedInterestOf, payoffOf, unpaidOf, type Account } from "./account";
import type { Allocation } from "./events";
import { firstUntouched, payExtra, repriceRunningOn, type Pricing } from "./extra";
import { payCharges, payGroup, payInOrder, payInterest, payPrincipal, payRow, type Movement } from "./movement";

/** The row after the `covers` oldest open ones. */
function endOfCovers(account: Account, covers: number): number {
  let end = firstOpen(account);
  for (let counted = 0; counted < covers && end < account.rows.length; end++) {
    if (unpaidOf(account.rows[end]) > 0) counted++;
  }
  return end;
}

/** Instalments keep their principal and drop unearned interest, but for what the client chose to cover. */
function payOff(account: Account, movement: Movement, coversEnd: number): void {
  const { rows, fixedTotal } = account;
  const extraFrom = fixedTotal ? rows.length : Math.max(coversEnd, firstUntouched(account));
  let over = movement.left - payoffOf(account);
  payCharges(account, movement);
  for (let index = firstOpen(account); index < rows.length; index++) {
    const row = rows[index];
    if (index >= account.dueEnd && !fixedTotal) {
      const unearned = row.interestDue - row.paidInterest - accruedOn(row, account.day);
      const covered = index < coversEnd ? Math.min(over, unearned) : 0;
      over -= covered;
      row.interestDue -= unearned - covered;
      account.interest -= unearned - covered;
    }
    if (index >= extraFrom) movement.extra += row.principalDue;
    payRow(account, movement, index, row.principalDue - row.paidPrincipal, row.interestDue - row.paidInterest);
  }
  account.firstPrincipal = account.firstInterest = rows.length;
}

function payDue(account: Account, movement: Movement, allocation: Allocation, coversEnd: number): void {
  let principal = 0;
  let interest = 0;
  for (let index = firstOpen(account); index < coversEnd && index < account.dueEnd; index++) {
    const row = account.rows[index];
    principal += row.principalDue - row.paidPrincipal;
    interest += row.interestDue - row.paidInterest;
  }
  payGroup(account, movement, allocation, principal, interest);
  payGroup(account, movement, allocation, account.duePrincipal, account.dueInterest);
}

/** Lets an amount flow down the steps of docs/money-rules.md. What the loan cannot take stays in `movement.left`. */
export function pay(
  account: Account,
  pricing: Pricing,
  movement: Movement,
  allocation: Allocation,
  covers: number,
): void {
  const principalOnly = allocation === "principal_only";
  const coversEnd = endOfCovers(account, principalOnly ? 0 : covers);
  if (movement.left >= payoffOf(account)) return payOff(account, movement, coversEnd);

  // Past an interest-only loan's last date its principal is always due, and would swallow interest paid a day early.
  const coversRunningOn = coversEnd > pricing.terms.count && coversEnd === account.rows.length;
  if (coversRunningOn && allocation === "interest_first") payInterest(account, movement, account.interest);
  payDue(account, movement, allocation, coversEnd);
  if (!principalOnly) payCharges(account, movement);
  payInOrder(account, movement, allocation, account.dueEnd, account.fixedTotal ? account.rows.length : coversEnd);
  if (movement.left > 0) {
    payExtra(account, pricing, movement);
    payPrincipal(account, movement, account.principal);
  }
  repriceRunningOn(account, pricing, movement);
  if (account.principal > 0) return;

  payInterest(account, movement, owedInterestOf(account));
  payCharges(account, movement);
  // Repricing rounds twice, and so can take off the one cent by which the amount was short.
  if (payoffOf(account) === 0) payOff(account, movement, coversEnd);
}
