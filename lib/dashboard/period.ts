import type { Book, BookStore } from "@/lib/store/types";
import { addDays, daysBetween, endOfMonth, isWithin, startOfWeek } from "@/shared/days";
import {
  balanceMovement,
  mergeDays,
  runningOnTotals,
  scopeOf,
  sumTotals,
  type BalanceMovement,
  type BookFilter,
  type DayTotal,
  type Scope,
  type Totals,
  totalsByDay,
} from "@/shared/digest";
import { isWorking } from "@/shared/permissions";
import type { Cents, Day, DayRange } from "@/shared/primitives";
import type { Member } from "@/shared/records";

/** All that Home works from. It holds no payments, and a change of area or collector needs no other. */
export interface Snapshot {
  book: Book;
  today: Day;
  /** The period up to today: an instalment that has not fallen due is not held against a collector. */
  range: DayRange;
  /** They add up to everything until the range's end, and go day by day within it. */
  totals: DayTotal[];
}

export type Step = "day" | "week" | "month" | "year";

export interface CollectedSpan {
  range: DayRange;
  collected: Cents;
  payments: number;
}

export interface CollectorResult {
  member: Member;
  collected: Cents;
  scheduled: Cents;
}

export interface PeriodFigures {
  totals: Totals;
  balance: BalanceMovement;
  step: Step;
  spans: CollectedSpan[];
  collectors: CollectorResult[];
}

export async function readSnapshot(store: BookStore, period: DayRange, today: Day): Promise<Snapshot> {
  const upToToday = (day: Day) => (day < today ? day : today);
  const range = { from: upToToday(period.from), to: upToToday(period.to) };
  const totals = await Promise.all([store.totalsBefore(range.from), store.dayTotals(range)]);
  const book = store.book();
  // Stored totals have no clock, so they lack the instalments that an interest-only loan has added since its last entry.
  const runningOn = Array.from(book.loans.values()).flatMap((loan) =>
    runningOnTotals(loan, range).map((total) => {
      const { areaId, collectorId } = book.clients.get(loan.clientId) ?? {};
      return { ...total, areaId, collectorId };
    }),
  );
  return { book, today, range, totals: [...totals, runningOn].flat() };
}

const END_OF: Record<Step, (day: Day) => Day> = {
  day: (day) => day,
  week: (day) => addDays(startOfWeek(day), 6),
  month: endOfMonth,
  year: (day) => `${day.slice(0, 4)}-12-31`,
};

/** The finest step that leaves no more bars than a phone can show. */
function stepFor({ from, to }: DayRange): Step {
  const days = daysBetween(from, to) + 1;
  if (days <= 31) return "day";
  if (days <= 26 * 7) return "week";
  return days <= 2 * 366 ? "month" : "year";
}

function spansOf({ totals, range }: Snapshot, step: Step, scope: Scope): CollectedSpan[] {
  const spans: CollectedSpan[] = [];
  for (let from = range.from; from <= range.to;) {
    const end = END_OF[step](from);
    spans.push({ range: { from, to: end < range.to ? end : range.to }, collected: 0, payments: 0 });
    from = addDays(end, 1);
  }
  for (const [day, { collected, paymentCount }] of totalsByDay(totals, range, scope)) {
    const span = spans[spans.findIndex((candidate) => isWithin(day, candidate.range))];
    span.collected += collected;
    span.payments += paymentCount;
  }
  return spans;
}

function collectorsOf({ book: { members }, totals, range }: Snapshot, filter: BookFilter): CollectorResult[] {
  return members
    .filter((member) => !filter.collectorId || member.id === filter.collectorId)
    .map((member) => {
      const { collected, scheduled } = sumTotals(
        totals,
        range,
        scopeOf({ ...filter, collectorId: member.id }, members),
      );
      return { member, collected, scheduled };
    })
    .filter(
      ({ member, collected, scheduled }) =>
        collected + scheduled > 0 || (member.role === "collector" && isWorking(member)),
    )
    .sort((a, b) => b.collected - a.collected);
}

export function periodFiguresOf(snapshot: Snapshot, filter: BookFilter): PeriodFigures {
  const { book, totals, range } = snapshot;
  const scope = scopeOf(filter, book.members);
  const step = stepFor(range);
  const merged = mergeDays(totals, range);
  return {
    totals: sumTotals(merged, range, scope),
    balance: balanceMovement(totals, range, scope),
    step,
    spans: spansOf(snapshot, step, scope),
    collectors: collectorsOf({ ...snapshot, totals: merged }, filter),
  };
}
