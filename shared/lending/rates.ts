import { daysBetween } from "@/shared/days";
import type { Cents } from "@/shared/primitives";
import { roundOf } from "./exact";
import type { LoanTerms, RatePeriod } from "./terms";

/** A percentage has at most four decimals, so it is a whole number of millionths. */
const MILLION = 1_000_000;

const RATE_PERIOD_DAYS = { day: 1, week: 7, month: 30, year: 365 };
export const FREQUENCY_DAYS = { daily: 1, weekly: 7, biweekly: 14, monthly: 30 };

export interface Rate {
  numerator: number;
  denominator: number;
}

/** The rate of each instalment's period, as fractions over one denominator. */
export interface PeriodRates {
  numerators: number[];
  denominator: number;
}

function millionthsOf(percent: string): number {
  return Math.round(Number(percent) * 10_000);
}

export function percentOf(amount: Cents, percent: string): Cents {
  return roundOf(amount, millionthsOf(percent), MILLION);
}

export function dailyRate({ ratePct, ratePeriod }: { ratePct: string; ratePeriod: RatePeriod }): Rate {
  return { numerator: millionthsOf(ratePct), denominator: MILLION * RATE_PERIOD_DAYS[ratePeriod] };
}

export function periodRates(terms: LoanTerms): PeriodRates {
  const { count, frequency, customDates = [] } = terms;
  const level = (numerator: number, denominator: number): PeriodRates => ({
    numerators: new Array<number>(count).fill(numerator),
    denominator,
  });
  if (terms.agreedInterest !== undefined) return level(terms.agreedInterest, terms.principal * count);

  const { numerator, denominator } = dailyRate(terms);
  if (frequency === "monthly" && terms.ratePeriod === "year") return level(numerator, MILLION * 12);
  if (frequency !== "custom") return level(numerator * FREQUENCY_DAYS[frequency], denominator);
  const gaps = customDates.map((date, index) => daysBetween(customDates[index - 1] ?? terms.startDate, date));
  return { numerators: gaps.map((gap) => numerator * gap), denominator };
}
