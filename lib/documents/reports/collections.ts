import { mapInTurns, stage, type Progress } from "@/lib/documents/progress";
import type { BookStore } from "@/lib/store/types";
import { isWithin } from "@/shared/days";
import {
  addLine,
  balanceMovement,
  mergeDays,
  scopeOf,
  sumTotals,
  totalsByDay,
  type BalanceMovement,
  type BookFilter,
  type DayTotal,
  type Totals,
} from "@/shared/digest";
import type { Day, DayRange } from "@/shared/primitives";
import type { Client, LoanFile, Member } from "@/shared/records";
import { sortedBy } from "./frame";
import { historyOf, isVoided, type HistoryLine } from "./history";

export type ReportSource = Pick<BookStore, "book" | "today" | "client" | "scanLoans" | "dayTotals" | "totalsBefore">;

export interface Selection extends BookFilter {
  range: DayRange;
}

/** Reports are of what happened, not of what was scheduled. */
export type Sums = Omit<Totals, "scheduled">;

export interface CollectionSummary {
  totals: Sums;
  balance: BalanceMovement;
  byDay: (Sums & { day: Day })[];
  byCollector: (Sums & { member: Member })[];
}

export type ClientLine = HistoryLine & { client?: Client };

export interface Collections extends CollectionSummary {
  /** In the order in which they were taken, voided ones included. */
  payments: ClientLine[];
  /** Loans made, refunds, renewals, opening amounts, cancellations and what was forgiven. */
  others: ClientLine[];
}

function summarise(
  before: DayTotal[],
  during: DayTotal[],
  selection: Selection,
  members: readonly Member[],
): CollectionSummary {
  const { range } = selection;
  const scope = scopeOf(selection, members);
  const hasPayments = (totals: Totals): boolean => totals.paymentCount > 0;
  const merged = mergeDays(during, range);
  const takenBy = (member: Member): DayTotal[] => merged.filter((total) => total.takenBy === member.id);
  return {
    totals: sumTotals(merged, range, scope),
    balance: balanceMovement([...before, ...during], range, scope),
    byDay: Array.from(totalsByDay(during, range, scope), ([day, totals]) => ({ ...totals, day }))
      .filter(hasPayments)
      .sort((one, other) => (one.day < other.day ? -1 : 1)),
    byCollector: members
      .map((member) => ({ ...sumTotals(takenBy(member), range, scope), member }))
      .filter(hasPayments)
      .sort((one, other) => other.collected - one.collected),
  };
}

/** From the daily totals alone, so it is quick on any book. */
export async function readSummary(store: ReportSource, selection: Selection): Promise<CollectionSummary> {
  const { range } = selection;
  const [before, during] = await Promise.all([store.totalsBefore(range.from), store.dayTotals(range)]);
  return summarise(before, during, selection, store.book().members);
}

/** Replaying a batch of long loans in one go would hold the screen still, so a batch too is taken in turns. */
export function forEachLoan(
  store: ReportSource,
  range: DayRange | undefined,
  progress: Progress,
  visit: (file: LoanFile) => void,
): Promise<void> {
  return store.scanLoans(range, async (files, done, count) => {
    await mapInTurns(files, visit, stage(progress, (done - files.length) / count, done / count));
  });
}

/** Replays the period's loans. The totals are summed from those same lines, so they agree even if the book changes. */
export async function readCollections(
  store: ReportSource,
  selection: Selection,
  progress: Progress,
): Promise<Collections> {
  const { range } = selection;
  const { members } = store.book();
  const scope = scopeOf(selection, members);
  const before = await store.totalsBefore(range.from);
  const totals = new Map<string, DayTotal>();
  const linesByDay: Record<Day, ClientLine[]> = {};

  function take(line: ClientLine): void {
    if (!isWithin(line.day, range)) return;
    const { day, takenBy } = line;
    line.client = store.client(line.clientId);
    const { areaId, collectorId } = line.client ?? {};
    const key = `${day} ${areaId} ${collectorId} ${takenBy}`;
    const total = totals.get(key) ?? { day, areaId, collectorId, takenBy };
    totals.set(key, total);
    if (!isVoided(line)) addLine(total, line);
    const selected = takenBy ? scope.took(total, takenBy) : scope.holds(total);
    if (selected) (linesByDay[day] ??= []).push(line);
  }

  await forEachLoan(store, range, stage(progress, 0, 0.9), (file) => historyOf(file).forEach(take));

  const payments: ClientLine[] = [];
  const others: ClientLine[] = [];
  const listDay = (day: Day): void => {
    for (const line of sortedBy(linesByDay[day], ({ payment, id }) => (payment?.paidAt ?? "") + id)) {
      (line.payment ? payments : others).push(line);
    }
  };
  await mapInTurns(Object.keys(linesByDay).sort(), listDay, stage(progress, 0.9, 1));
  return { ...summarise(before, [...totals.values()], selection, members), payments, others };
}
