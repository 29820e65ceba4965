import { addDays, endOfMonth, monthOf } from "@/shared/days";
import {
  buildSchedule,
  quotedTerms,
  scheduleTotals,
  termsProblem,
  type Calendar,
  type LoanTerms,
  type ScheduledInstalment,
} from "@/shared/lending";
import type { Cents, Day } from "@/shared/primitives";
import type { RowProblem } from "./problems";
import type { LoanRow } from "./readLoan";

export interface ImportedLoan {
  terms: LoanTerms;
  dueDates: Day[];
  total: Cents;
  paid: Cents;
}

type Fault = Omit<RowProblem, "row">;

/** Lenders' sheets often round to whole units. */
const ROUNDING = 100;

function halfMonthAfter(day: Day): Day {
  const next = addDays(day, 1);
  const fifteenth = `${monthOf(next)}-15`;
  return next <= fifteenth ? fifteenth : endOfMonth(next);
}

function datesOf({
  spacing,
  count,
  startDate,
  firstDueDate,
}: LoanRow): Pick<LoanTerms, "frequency" | "firstDueDate" | "customDates"> {
  if (spacing !== "fifteenthAndLast" && spacing !== "every15Days") return { frequency: spacing, firstDueDate };
  const after = spacing === "every15Days" ? (day: Day) => addDays(day, 15) : halfMonthAfter;
  const customDates = [firstDueDate ?? after(startDate)];
  while (customDates.length < count) customDates.push(after(customDates[customDates.length - 1]));
  return { frequency: "custom", customDates };
}

function termsOf(row: LoanRow): LoanTerms | undefined {
  const { principal, count, startDate, method, rate, total, interest, instalment = 0 } = row;
  const base = { principal, count, startDate, skipHolidays: true, ...datesOf(row) };
  if (rate?.basis === "loan") return quotedTerms(base, { pctOfWhole: rate.pct });
  if (rate) return { ...base, method, ratePct: rate.pct, ratePeriod: rate.basis };
  if (total !== undefined) return quotedTerms(base, { total });
  return quotedTerms(base, interest === undefined ? { instalment } : { total: principal + interest });
}

const amountOf = ({ principalDue, interestDue }: ScheduledInstalment): Cents => principalDue + interestDue;

/** A row that states its interest twice must state the same, or one of its columns is not what it seems. */
function disagreement(row: LoanRow, schedule: ScheduledInstalment[], total: Cents): Fault | undefined {
  const slack = row.rate ? ROUNDING * row.count : ROUNDING;
  if (Math.abs((row.total ?? total) - total) > slack) return { field: "total", cause: "totalDisagrees" };
  if (row.interest !== undefined && Math.abs(row.principal + row.interest - total) > slack) {
    return { field: "interest", cause: "totalDisagrees" };
  }
  const first = amountOf(schedule[0]);
  return Math.abs((row.instalment ?? first) - first) > Math.max(ROUNDING, first / 100)
    ? { field: "instalment", cause: "instalmentDisagrees" }
    : undefined;
}

/** What it takes, paying instalments in order, to repay this much principal. */
function paidForPrincipal(schedule: ScheduledInstalment[], principal: Cents): Cents {
  let left = principal;
  let paid = 0;
  for (const instalment of schedule) {
    if (left === 0) break;
    const part = Math.min(left, instalment.principalDue);
    paid +=
      part + Math.round(instalment.interestDue * (part < instalment.principalDue ? part / instalment.principalDue : 1));
    left -= part;
  }
  return paid;
}

function paidOf(row: LoanRow, schedule: ScheduledInstalment[], total: Cents): Cents | Fault {
  const { paidCount, balance } = row;
  if (paidCount !== undefined && paidCount > row.count) return { field: "paidCount", cause: "overCount" };
  if (row.paid !== undefined && row.paid > total) return { field: "paid", cause: "overTotal" };
  const stated = row.paid ?? (paidCount === undefined ? undefined : scheduleTotals(schedule.slice(0, paidCount)).total);
  if (!balance) return stated ?? 0;

  if (balance.is === "principal") {
    if (balance.amount > row.principal) return { field: "balance", cause: "overPrincipal" };
    if (stated === undefined && row.method === "interest_only")
      return { field: "balance", cause: "balanceSaysNothing" };
    return stated ?? paidForPrincipal(schedule, row.principal - balance.amount);
  }
  if (balance.amount > total) return { field: "balance", cause: "overTotal" };
  const paid = total - balance.amount;
  // A count of instalments leaves out one that is part-paid, which the balance shows.
  const slack = row.paid === undefined ? amountOf(schedule[0]) : ROUNDING;
  return Math.abs((stated ?? paid) - paid) > slack
    ? { field: "balance", cause: "balanceDisagrees" }
    : (row.paid ?? paid);
}

/** The loan that a row describes, or why its figures make none. */
export function loanOf(row: LoanRow, calendar: Calendar): ImportedLoan | Fault {
  const terms = termsOf(row);
  if (!terms) return { field: row.total === undefined ? "instalment" : "total", cause: "belowPrincipal" };
  if (termsProblem(terms)) return { field: "principal", cause: "overLimit" };
  const schedule = buildSchedule(terms, calendar);
  const { total } = scheduleTotals(schedule);
  const paid = disagreement(row, schedule, total) ?? paidOf(row, schedule, total);
  return typeof paid === "number" ? { terms, dueDates: schedule.map(({ dueDate }) => dueDate), total, paid } : paid;
}
