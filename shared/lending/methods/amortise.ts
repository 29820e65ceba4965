import { roundOf } from "@/shared/lending/exact";
import type { PeriodRates } from "@/shared/lending/rates";
import type { Cents } from "@/shared/primitives";

/** A principal to share among instalments: a whole loan's, or what an extra payment left of it. */
export interface Spread {
  principal: Cents;
  /** What a flat loan charges interest on. */
  base: Cents;
  rates: PeriodRates;
  cashUnit?: Cents;
}

export interface Parts {
  principals: Cents[];
  interests: Cents[];
}

/** What an interest method asks of each instalment, given the balance before it. */
export interface RowRule {
  interest(index: number, balance: Cents): Cents;
  principal(index: number, balance: Cents, interest: Cents): Cents;
}

/** Rounds half up, or down where that would leave the last share nothing. */
export function equalShare(total: Cents, count: number): Cents {
  const share = roundOf(total, 1, count);
  return share * (count - 1) < total ? share : Math.floor(total / count);
}

export function interestOnBalance({ numerators, denominator }: PeriodRates): RowRule["interest"] {
  return (index, balance) => roundOf(balance, numerators[index], denominator);
}

function principalInCash(principal: Cents, interest: Cents, unit: Cents, down: boolean): Cents {
  const odd = (principal + interest) % unit;
  const goesUp = odd > principal || (!down && odd * 2 >= unit);
  return principal - odd + (goesUp ? unit : 0);
}

function walk({ principal, rates, cashUnit }: Spread, rule: RowRule, roundDown: boolean): Parts {
  const last = rates.numerators.length - 1;
  const parts: Parts = { principals: [], interests: [] };
  let balance = principal;
  for (let index = 0; index <= last; index++) {
    const interest = rule.interest(index, balance);
    let part = balance;
    if (index < last) {
      const asked = rule.principal(index, balance, interest);
      part = Math.min(balance, cashUnit ? principalInCash(asked, interest, cashUnit, roundDown) : asked);
    }
    parts.principals.push(part);
    parts.interests.push(interest);
    balance -= part;
  }
  return parts;
}

/** Runs a method down the balance. The last instalment takes the principal that remains. */
export function amortise(spread: Spread, rule: RowRule): Parts {
  const parts = walk(spread, rule, false);
  const emptiesLast = parts.principals[parts.principals.length - 1] === 0;
  return spread.cashUnit && emptiesLast ? walk(spread, rule, true) : parts;
}
