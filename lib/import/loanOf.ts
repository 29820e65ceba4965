import {
  buildSchedule,
  NO_HOLIDAYS,
  scheduleTotals,
  termsProblem,
  type Calendar,
  type LoanTerms,
  type ScheduledInstalment,
} from "@/shared/lending";
import type { Cents, Day } from "@/shared/primitives";
import { alreadyPaid, ROUNDING, slackOf, type AlreadyPaid } from "./alreadyPaid";
import { amountOf, termsOf, type LoanRow } from "./loanRow";
import type { Fault } from "./problems";

export interface ImportedLoan extends AlreadyPaid {
  terms: LoanTerms;
  dueDates: Day[];
  instalment: Cents;
  total: Cents;
}

const CASH_UNITS = [1, 5, 10, 50, 100, 500, 1000, 5000].map((units) => units * 100);

/** A lender who collects 420,000 in 26 asks for 16,200 a day and not 16,153.85, so the loan is rounded as theirs is. */
function keepingInstalment(terms: LoanTerms, { instalment, count, total }: LoanRow): LoanTerms {
  if (instalment === undefined || instalment * count === total) return terms;
  const rounded = CASH_UNITS.filter((unit) => instalment % unit === 0).map((cashUnit) => ({ ...terms, cashUnit }));
  const gives = (tried: LoanTerms): boolean =>
    amountOf(buildSchedule(tried, NO_HOLIDAYS)[0]) === instalment && !termsProblem(tried);
  return [terms, ...rounded].find(gives) ?? terms;
}

/** A row that states its interest twice must state the same, or one of its columns is not what it seems. */
function disagreement(row: LoanRow, schedule: ScheduledInstalment[], total: Cents): Fault | undefined {
  if (Math.abs((row.total ?? total) - total) > slackOf(row)) return { field: "total", cause: "totalDisagrees" };
  if (row.interest !== undefined && Math.abs(row.principal + row.interest - total) > slackOf(row)) {
    return { field: "interest", cause: "totalDisagrees" };
  }
  const first = amountOf(schedule[0]);
  return Math.abs((row.instalment ?? first) - first) > Math.max(ROUNDING, first / 100)
    ? { field: "instalment", cause: "instalmentDisagrees" }
    : undefined;
}

/** The loan that a row describes, or why its figures make none. */
export function loanOf(row: LoanRow, calendar: Calendar): ImportedLoan | Fault {
  const stated = termsOf(row);
  if (!stated) return { field: row.total === undefined ? "instalment" : "total", cause: "belowPrincipal" };
  if (termsProblem(stated)) return { field: "principal", cause: "overLimit" };
  const terms = keepingInstalment(stated, row);
  const schedule = buildSchedule(terms, calendar);
  const { total } = scheduleTotals(schedule);
  const paid = disagreement(row, schedule, total) ?? alreadyPaid(row, schedule, total);
  if ("cause" in paid) return paid;
  return { terms, dueDates: schedule.map(({ dueDate }) => dueDate), instalment: amountOf(schedule[0]), total, ...paid };
}
