import {
  buildSchedule,
  METHODS,
  NO_HOLIDAYS,
  scheduleTotals,
  termsProblem,
  type RatePeriod,
  type ScheduledInstalment,
} from "@/shared/lending";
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

function scheduleOf(row: LoanRow): ScheduledInstalment[] {
  const terms = termsOf(row);
  return !terms || termsProblem(terms) ? [] : buildSchedule(terms, NO_HOLIDAYS);
}

function givesItsOwnSums(row: LoanRow): boolean {
  const schedule = scheduleOf(row);
  if (schedule.length === 0) return false;
  if (row.instalment !== undefined) return Math.abs(row.instalment - amountOf(schedule[0])) <= HALF_UNIT;
  return Math.abs(statedTotal(row) - scheduleTotals(schedule).total) <= HALF_UNIT + row.count;
}

function statedTotal({ principal, total, interest, instalment = 0, count }: LoanRow): number {
  return total ?? (interest === undefined ? instalment * count : principal + interest);
}

/** A sheet shows a third of 1,240 as 413.33, and the cent that three of them lack is still owed. */
function withExactTotal(row: LoanRow, total: number): LoanRow {
  const isRounded = (row.total ?? row.interest) === undefined && Math.abs(statedTotal(row) - total) <= row.count / 2;
  return isRounded ? { ...row, total } : row;
}

/**
 * A row with a rate and an instalment shows its method by its arithmetic: 1,000 at 10% a month in 6 of 229.61 is
 * compound. When the loan is flat, or no method gives the row's sums, it goes by those sums.
 */
export function methodBehind(row: LoanRow, pct: string, period?: RatePeriod): LoanRow {
  const onWhole = row.principal + percentOf(row.principal, pct);
  if (Math.abs(statedTotal(row) - onWhole) <= HALF_UNIT) return withExactTotal(row, onWhole);
  const found = (period ? [period] : (["month", "year"] as const))
    .flatMap((basis) => METHODS.map((method) => ({ ...row, method, rate: { pct, basis } })))
    .find(givesItsOwnSums);
  return found?.method === "flat" ? withExactTotal(row, scheduleTotals(scheduleOf(found)).total) : (found ?? row);
}
