import type { Cents } from "@/shared/primitives";
import { accruedOn, earnedShare, isUntouched, type Account, type Row } from "./account";
import { roundOf } from "./exact";
import type { Movement } from "./movement";
import type { PeriodRates } from "./rates";
import { SPREAD_BY } from "./schedule";
import type { LoanTerms } from "./terms";

/** What it takes to work out instalments again. */
export interface Pricing {
  terms: LoanTerms;
  rates: PeriodRates;
  /** What a flat loan charges interest on. It shrinks with each extra payment. */
  base: Cents;
}

/** Where the instalments begin that are not due and have had no money. */
export function firstUntouched({ rows, dueEnd }: Account): number {
  let index = rows.length;
  while (index > dueEnd && isUntouched(rows[index - 1])) index--;
  return index;
}

/** Gives a row new interest, keeping what its period has earned. Returns by how much the accrued interest rose. */
function reprice(account: Account, row: Row, interest: Cents, mostRise: Cents): Cents {
  const { interestDue, carried } = row;
  const accrued = accruedOn(row, account.day);
  row.carried += earnedShare(row, Math.max(0, interestDue - carried - interest), account.day);
  row.interestDue = row.carried + interest;
  const rise = accruedOn(row, account.day) - accrued;
  if (rise > mostRise) {
    // Sharing out remainders afresh can add cents, and a payment must never raise the payoff.
    row.interestDue = interestDue;
    row.carried = carried;
    return 0;
  }
  account.interest += row.interestDue - interestDue;
  return rise;
}

/** Takes what is left of a payment off the untouched later instalments, and rebuilds them over the same dates. */
export function payExtra(account: Account, pricing: Pricing, movement: Movement): void {
  const { terms, rates } = pricing;
  const from = firstUntouched(account);
  const later = account.rows.slice(from, terms.count);
  const before = later.reduce((sum, row) => sum + row.principalDue, 0);
  const extra = Math.min(movement.left, before);
  if (extra === 0) return;

  pricing.base = roundOf(pricing.base, before - extra, before);
  const { principals, interests } = SPREAD_BY[terms.method]({
    principal: before - extra,
    base: pricing.base,
    rates: { numerators: rates.numerators.slice(from), denominator: rates.denominator },
    cashUnit: terms.cashUnit,
  });
  let mostRise = extra;
  later.forEach((row, index) => {
    row.principalDue = principals[index];
    mostRise -= reprice(account, row, interests[index], mostRise);
  });

  account.principal -= extra;
  account.firstPrincipal = Math.min(account.firstPrincipal, from);
  account.firstInterest = Math.min(account.firstInterest, from);
  movement.toPrincipal += extra;
  movement.extra += extra;
  movement.left -= extra;
}

/** Past an interest-only loan's last date, principal that is paid stops earning for the rest of the period. */
export function repriceRunningOn(account: Account, { terms }: Pricing, movement: Movement): void {
  if (!account.runningOn || movement.toPrincipal === 0) return;
  const { numerator, denominator } = account.runningOn.rate;
  const interest = roundOf(account.principal, numerator, denominator);
  for (const row of account.rows.slice(Math.max(terms.count, firstUntouched(account)))) {
    reprice(account, row, interest, movement.toPrincipal);
  }
}
