import { addDays, endOfMonth, monthOf } from "@/shared/days";
import { quotedTerms, type LoanTerms, type Method, type ScheduledInstalment } from "@/shared/lending";
import type { Cents, Day } from "@/shared/primitives";
import type { Answers } from "./questions";
import type { Rhythm } from "./words";

/** A loan as its row states it. */
export interface LoanRow {
  principal: Cents;
  total?: Cents;
  interest?: Cents;
  instalment?: Cents;
  /** Present when the interest comes from the rate, and not from a sum of money. */
  rate?: { pct: string; basis: NonNullable<Answers["ratePeriod"]> };
  method: Method;
  count: number;
  spacing: Exclude<Rhythm, "halfMonthly"> | "fifteenthAndLast" | "every15Days" | "once";
  startDate: Day;
  firstDueDate?: Day;
  paid?: Cents;
  paidCount?: number;
  balance?: { amount: Cents; is: Answers["balanceIs"] };
  /** Its status says that nothing is left to pay. */
  repaid?: boolean;
}

export const amountOf = ({ principalDue, interestDue }: ScheduledInstalment): Cents => principalDue + interestDue;

function halfMonthAfter(day: Day): Day {
  const next = addDays(day, 1);
  const fifteenth = `${monthOf(next)}-15`;
  return next <= fifteenth ? fifteenth : endOfMonth(next);
}

function datesOf(row: LoanRow): Pick<LoanTerms, "frequency" | "firstDueDate" | "customDates"> {
  const { spacing, count, startDate, firstDueDate } = row;
  if (spacing !== "fifteenthAndLast" && spacing !== "every15Days" && spacing !== "once")
    return { frequency: spacing, firstDueDate };
  const after = spacing === "every15Days" ? (day: Day) => addDays(day, 15) : halfMonthAfter;
  const customDates = [firstDueDate ?? after(startDate)];
  while (customDates.length < count) customDates.push(after(customDates[customDates.length - 1]));
  return { frequency: "custom", customDates };
}

/** Undefined when the row repays less than was lent. */
export function termsOf(row: LoanRow): LoanTerms | undefined {
  const { principal, count, startDate, method, rate, total, interest, instalment = 0 } = row;
  const base = { principal, count, startDate, skipHolidays: true, ...datesOf(row) };
  if (rate?.basis === "loan") return quotedTerms(base, { pctOfWhole: rate.pct });
  if (rate) return { ...base, method, ratePct: rate.pct, ratePeriod: rate.basis };
  if (total !== undefined) return quotedTerms(base, { total });
  return quotedTerms(base, interest === undefined ? { instalment } : { total: principal + interest });
}
