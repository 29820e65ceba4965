import { dayFromNumber, dayNumber, FIRST_DAY } from "@/shared/days";
import { newAccount, unpaidOf } from "@/shared/lending/account";
import { balancesOf, type ComingInstalment } from "@/shared/lending/balances";
import { packAccount, packedAmountDue, unpackAccount } from "@/shared/lending/packed";
import type { Run } from "@/shared/lending/run";
import type { Day, DayRange } from "@/shared/primitives";
import type { LoanFile, MoneyEntry } from "@/shared/records";
import { concernsOf } from "./concerns";
import { dayOfEntry, runFile } from "./file";
import { judgePromises, visitsOf } from "./promises";
import type { DayDues, LoanStanding, LoanSummary } from "./types";

function lastPaidOf({ movements }: Run): LoanSummary["lastPaid"] {
  let last: LoanSummary["lastPaid"];
  for (let index = movements.length - 1; index >= 0; index--) {
    const { event, toDue } = movements[index];
    if (event.kind !== "payment") continue;
    last ??= [event.paidOn, 0, 0];
    if (event.paidOn !== last[0]) break;
    last[1] += event.amount;
    last[2] += toDue;
  }
  return last;
}

function addVisits(summary: LoanSummary, file: LoanFile, run: Run<MoneyEntry>): void {
  const visits = visitsOf(file);
  if (visits.length === 0) return;
  const { day, outcome } = visits[visits.length - 1];
  summary.lastVisit = { day, outcome };
  const [latest] = judgePromises(visits.filter((visit) => visit.promise).slice(-1), run, FIRST_DAY);
  if (latest?.status === "pending") summary.promise = { day: latest.day, amount: latest.amount };
}

export function summarise(file: LoanFile, run: Run<MoneyEntry>): LoanSummary {
  const { id, clientId, createdAt, terms } = file.loan;
  const { account, rows, closed } = run;
  const summary: LoanSummary = {
    id,
    clientId,
    createdAt,
    startDate: terms.startDate,
    principal: terms.principal,
    method: terms.method,
    frequency: terms.frequency,
    skipHolidays: terms.skipHolidays,
    lastActiveOn: file.entries.map(dayOfEntry).reduce((last, day) => (day > last ? day : last), terms.startDate),
    count: rows.length,
    paidCount: rows.reduce((count, row) => (unpaidOf(row) === 0 ? count + 1 : count), 0),
    lastDueDate: dayFromNumber(rows[rows.length - 1].due),
  };
  if (closed) {
    summary.closed = closed.by === "cancellation" ? "cancelled" : "paid";
    summary.closedBy = closed.by;
  } else summary.account = packAccount(account);
  const lastPaid = lastPaidOf(run);
  if (lastPaid) summary.lastPaid = lastPaid;
  if (account.credit > 0) summary.credit = account.credit;
  const concerns = concernsOf(run);
  if (concerns.length > 0) summary.concerns = concerns;
  addVisits(summary, file, run);
  return summary;
}

export function summaryOf(file: LoanFile): LoanSummary {
  return summarise(file, runFile(file));
}

function addTakings<Dues extends DayDues>(dues: Dues, { lastPaid }: LoanSummary, day: Day): Dues {
  const paidToday = lastPaid !== undefined && lastPaid[0] >= day;
  dues.collected = paidToday ? lastPaid[1] : 0;
  dues.expected = dues.amountDue + (paidToday ? lastPaid[2] : 0);
  return dues;
}

/** The part of `standingOf` that makes up a route, at a fifth of the cost. */
export function duesOf(summary: LoanSummary, day: Day): DayDues {
  const amountDue = summary.account ? packedAmountDue(summary.account, dayNumber(day)) : 0;
  return addTakings({ amountDue, collected: 0, expected: 0 }, summary, day);
}

/** Equals a full replay. For a day before the last entry's, as on a slow clock, it answers for that entry's day. */
export function standingOf(summary: LoanSummary, day: Day): LoanStanding {
  const { lastVisit, promise } = summary;
  const account = summary.account ? unpackAccount(summary.account, dayNumber(day)) : newAccount([], 0, 0, false);
  account.credit = summary.credit ?? 0;
  const { rows } = account;
  // Filled in place: Home does this for every open loan, and a copy would double its cost.
  const standing = balancesOf(account, summary.closed === "cancelled") as LoanStanding;
  standing.count = rows.length > 0 ? Math.max(summary.count, rows[rows.length - 1].seq) : summary.count;
  standing.paidCount = summary.paidCount;
  addTakings(standing, summary, day);
  if (lastVisit?.day === day) standing.visited = lastVisit.outcome;
  if (promise && promise.day >= day) standing.promise = promise;
  return standing;
}

/** The unpaid instalments that fall due in the range. */
export function comingInstalments(summary: LoanSummary, range: DayRange): ComingInstalment[] {
  if (!summary.account) return [];
  const from = dayNumber(range.from);
  const to = dayNumber(range.to);
  return unpackAccount(summary.account, to)
    .rows.filter((row) => row.due >= from && row.due <= to && unpaidOf(row) > 0)
    .map((row) => ({ seq: row.seq, day: dayFromNumber(row.due), amount: unpaidOf(row) }));
}
