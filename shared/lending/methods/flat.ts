import { fallsOnHalf, floorOf, roundOf, sumOf } from "@/shared/lending/exact";
import type { Cents } from "@/shared/primitives";
import { amortise, equalShare, type Parts, type Spread } from "./amortise";

function interestShares({ principal, base, rates: { numerators, denominator } }: Spread): Cents[] {
  const count = numerators.length;
  const total = roundOf(base, sumOf(numerators), denominator);
  const sharesBy = (round: (numerator: number) => Cents): Cents[] => {
    const shares: Cents[] = [];
    for (let index = 0; index < count - 1; index++) {
      const repeats = index > 0 && numerators[index] === numerators[index - 1];
      shares.push(repeats ? shares[index - 1] : round(numerators[index]));
    }
    shares.push(total - sumOf(shares));
    return shares;
  };
  const down = (numerator: number): Cents => floorOf(base, numerator, denominator);
  // Two half cents make one, and the principal takes it.
  const principalOnHalf = fallsOnHalf(principal, 1, count);
  const nearest = sharesBy((numerator) =>
    principalOnHalf && fallsOnHalf(base, numerator, denominator)
      ? down(numerator)
      : roundOf(base, numerator, denominator),
  );
  return nearest[count - 1] > 0 ? nearest : sharesBy(down);
}

export function flat(spread: Spread): Parts {
  const interests = interestShares(spread);
  const share = equalShare(spread.principal, interests.length);
  return amortise(spread, { interest: (index) => interests[index], principal: () => share });
}

/** A new flat loan whose interest was agreed as a sum. Where the total divides evenly, every instalment is the same. */
export function flatAsQuoted(spread: Spread, agreedInterest: Cents): Parts {
  const { principal } = spread;
  const count = spread.rates.numerators.length;
  const instalment = Math.floor((principal + agreedInterest) / count);
  if (instalment * count !== principal + agreedInterest) {
    const equally = { numerators: new Array<number>(count).fill(1), denominator: count };
    return flat({ ...spread, base: agreedInterest, rates: equally });
  }

  const besidePrincipal = instalment - equalShare(principal, count);
  const principalRoundedDown = equalShare(principal, count) < roundOf(principal, 1, count);
  const share = principalRoundedDown ? besidePrincipal : Math.min(besidePrincipal, equalShare(agreedInterest, count));
  const interests: Cents[] = [];
  for (let index = 0, left = agreedInterest; index < count; index++) {
    // On a loan of a few cents a day one part can run out early, and the other then fills the instalment.
    const interest = Math.max(Math.min(share, left), left - instalment * (count - 1 - index));
    interests.push(interest);
    left -= interest;
  }
  return amortise(spread, {
    interest: (index) => interests[index],
    principal: (index) => instalment - interests[index],
  });
}
