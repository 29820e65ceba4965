import { mapInTurns, stage, type Progress } from "@/lib/documents/progress";
import type { BookStore } from "@/lib/store/types";
import { isWithin } from "@/shared/days";
import {
  addLine,
  balanceMovement,
  scopeOf,
  sumTotals,
  totalsByDay,
  type BalanceMovement,
  type BookFilter,
  type DayTotal,
  type Totals,
} from "@/shared/digest";
import type { Day, DayRange } from "@/shared/primitives";
import type { Client, Member } from "@/shared/records";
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
  /** Refunds, renewals, opening amounts, cancellations and what was forgiven. */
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
  const takenBy = (member: Member): DayTotal[] => during.filter((total) => total.takenBy === member.id);
  return {
    totals: sumTotals(during, range, scope),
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

function inOrderTaken(one: HistoryLine, other: HistoryLine): number {
  const [first, second] = [one.payment?.paidAt ?? "", other.payment?.paidAt ?? ""];
  if (first !== second) return first < second ? -1 : 1;
  return one.id < other.id ? -1 : 1;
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
    if (selected && line.kind !== "lent") (linesByDay[day] ??= []).push(line);
  }

  await store.scanLoans(range, (files, done, count) => {
    for (const file of files) historyOf(file).forEach(take);
    progress((0.9 * done) / count);
  });
  const days = Object.keys(linesByDay).sort();
  const lines = (await mapInTurns(days, (day) => linesByDay[day].sort(inOrderTaken), stage(progress, 0.9, 1))).flat();

  return {
    ...summarise(before, [...totals.values()], selection, members),
    payments: lines.filter((line) => line.payment),
    others: lines.filter((line) => !line.payment),
  };
}
