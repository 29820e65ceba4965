import { buildSchedule, METHODS, NO_HOLIDAYS, scheduleTotals, termsProblem, type RatePeriod } from "@/shared/lending";
import { percentOf } from "@/shared/lending/rates";
import { amountOf, termsOf, type LoanRow } from "./loanRow";

/** What a sheet that shows whole units can be off by. */
const HALF_UNIT = 50;
const DAYS = {
  ...{ day: 1, week: 7, month: 30, year: 365 },
  ...{ once: 0, daily: 1, weekly: 7, biweekly: 14, every15Days: 15, fifteenthAndLast: 15, monthly: 30 },
};

/** Beside "5% a month" on a loan of a year, an interest of 5% of the principal is a month's and not the loan's. */
export function isOnePeriodsInterest(row: LoanRow, pct: string, period: RatePeriod = "month"): boolean {
  if (row.interest === undefined || row.total !== undefined) return false;
  const outlastsPeriod = row.count * DAYS[row.spacing] > 1.5 * DAYS[period];
  return outlastsPeriod && Math.abs(row.interest - percentOf(row.principal, pct)) <= HALF_UNIT;
}

function givesItsOwnSums(row: LoanRow): boolean {
  const terms = termsOf(row);
  if (!terms || termsProblem(terms)) return false;
  const schedule = buildSchedule(terms, NO_HOLIDAYS);
  if (row.instalment !== undefined) return Math.abs(row.instalment - amountOf(schedule[0])) <= HALF_UNIT;
  return Math.abs(statedTotal(row) - scheduleTotals(schedule).total) <= HALF_UNIT + row.count;
}

function statedTotal({ principal, total, interest, instalment = 0, count }: LoanRow): number {
  return total ?? (interest === undefined ? instalment * count : principal + interest);
}

/**
 * A row with a rate and an instalment shows its method by its arithmetic: 1,000 at 10% a month in 6 of 229.61 is
 * compound. Undefined when the loan is flat, or when no method gives the row's sums.
 */
export function methodBehind(row: LoanRow, pct: string, period?: RatePeriod): LoanRow | undefined {
  const interest = statedTotal(row) - row.principal;
  if (Math.abs(interest - percentOf(row.principal, pct)) <= HALF_UNIT) return undefined;
  const found = (period ? [period] : (["month", "year"] as const))
    .flatMap((basis) => METHODS.map((method) => ({ ...row, method, rate: { pct, basis } })))
    .find(givesItsOwnSums);
  return found?.method === "flat" ? undefined : found;
}
