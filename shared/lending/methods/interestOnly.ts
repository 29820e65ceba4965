import { amortise, interestOnBalance, type Parts, type Spread } from "./amortise";

/** A cash unit rounds through principal parts, and these instalments have none. */
export function interestOnly(spread: Spread): Parts {
  return amortise(
    { ...spread, cashUnit: undefined },
    { interest: interestOnBalance(spread.rates), principal: () => 0 },
  );
}
