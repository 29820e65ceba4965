import type { PeriodRates } from "@/shared/lending/rates";
import type { Cents } from "@/shared/primitives";
import { amortise, equalShare, interestOnBalance, type Parts, type Spread } from "./amortise";

/** For each instalment, what one cent paid on it and on every later one is worth when its period starts. */
function annuitiesOf({ numerators, denominator }: PeriodRates): number[] {
  const annuities = new Array<number>(numerators.length + 1).fill(0);
  for (let index = numerators.length - 1; index >= 0; index--) {
    annuities[index] = ((1 + annuities[index + 1]) * denominator) / (denominator + numerators[index]);
  }
  return annuities;
}

function exactLevel(balance: Cents, { numerators, denominator }: PeriodRates, from: number): Cents {
  let [top, bottom] = [BigInt(0), BigInt(1)];
  for (let index = numerators.length - 1; index >= from; index--) {
    top = (top + bottom) * BigInt(denominator);
    bottom *= BigInt(denominator + numerators[index]);
  }
  return Number((BigInt(2 * balance) * bottom + top) / (top + top));
}

export function compound(spread: Spread): Parts {
  const { principal, rates } = spread;
  const count = rates.numerators.length;
  const annuities = annuitiesOf(rates);

  // Floats settle the rounding unless the result is within their error of half a cent.
  const levelFrom = (from: number, balance: Cents): Cents => {
    const estimate = balance / annuities[from];
    const error = estimate * (count + 1) * 2 * Number.EPSILON;
    return Math.abs((estimate % 1) - 0.5) > error ? Math.round(estimate) : exactLevel(balance, rates, from);
  };

  const isFree = rates.numerators.every((numerator) => numerator === 0);
  const firstLevel = isFree ? equalShare(principal, count) : levelFrom(0, principal);
  let level = firstLevel;
  return amortise(spread, {
    interest: interestOnBalance(rates),
    principal(index, balance, interest) {
      if (index === 0) level = firstLevel;
      if (interest <= level) return level - interest;
      level = levelFrom(index + 1, balance);
      return 0;
    },
  });
}
