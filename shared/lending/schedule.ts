import type { Cents, Day } from "@/shared/primitives";
import { dueDatesOf } from "./dueDates";
import { sumOf } from "./exact";
import type { Parts, Spread } from "./methods/amortise";
import { compound } from "./methods/compound";
import { declining } from "./methods/declining";
import { flat, flatAsQuoted } from "./methods/flat";
import { interestOnly } from "./methods/interestOnly";
import { periodRates, type PeriodRates } from "./rates";
import type { Calendar, LoanTerms, Method } from "./terms";

export interface ScheduledInstalment {
  seq: number;
  dueDate: Day;
  principalDue: Cents;
  interestDue: Cents;
}

export const SPREAD_BY: Record<Method, (spread: Spread) => Parts> = {
  flat,
  declining,
  compound,
  interest_only: interestOnly,
};

/** The amounts of a new loan's instalments, which no moving of dates changes. */
export function partsOf(terms: LoanTerms, rates: PeriodRates = periodRates(terms)): Parts {
  const { principal, cashUnit, agreedInterest } = terms;
  const spread = { principal, base: principal, rates, cashUnit };
  return agreedInterest === undefined ? SPREAD_BY[terms.method](spread) : flatAsQuoted(spread, agreedInterest);
}

export function buildSchedule(terms: LoanTerms, calendar: Calendar): ScheduledInstalment[] {
  const { principals, interests } = partsOf(terms);
  return dueDatesOf(terms, calendar).map((dueDate, index) => ({
    seq: index + 1,
    dueDate,
    principalDue: principals[index],
    interestDue: interests[index],
  }));
}

export function scheduleTotals(schedule: readonly ScheduledInstalment[]): {
  principal: Cents;
  interest: Cents;
  total: Cents;
} {
  const principal = sumOf(schedule.map((instalment) => instalment.principalDue));
  const interest = sumOf(schedule.map((instalment) => instalment.interestDue));
  return { principal, interest, total: principal + interest };
}
