import { amortise, equalShare, interestOnBalance, type Parts, type Spread } from "./amortise";

export function declining(spread: Spread): Parts {
  const share = equalShare(spread.principal, spread.rates.numerators.length);
  return amortise(spread, { interest: interestOnBalance(spread.rates), principal: () => share });
}
