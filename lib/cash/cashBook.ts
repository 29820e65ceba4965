import type { BookStore, CloseHeading } from "@/lib/store/types";
import { cashLineOfChange } from "@/shared/cashLines";
import { addDays, FIRST_DAY, isWithin } from "@/shared/days";
import { sumTotals } from "@/shared/digest";
import type { DayTotal } from "@/shared/digest/types";
import type { Cents, Day, DayRange, Id } from "@/shared/primitives";
import type { CashEntry, CashEntryKind, CashLine, CashLineKind } from "@/shared/records";
import { handedIn } from "./cashDay";
import { BAG_SIGN, effectOnBag } from "./sums";

export const FLOWS = ["putIn", "takenOut", "collected", "lent", "refunded", "spent", "miscounted", "held"] as const;
export const PROFIT_PARTS = ["interest", "charges", "renewed", "lost", "spent", "miscounted"] as const;

export interface CountedClose {
  close: CloseHeading;
  day: Day;
  /** Handed in − expected, with the adjustments. */
  difference: Cents;
}

/** The whole business's money over a period. Flows and parts are signed, so each set adds up to its result. */
export interface CashBook {
  opening: Cents;
  flows: Record<(typeof FLOWS)[number], Cents>;
  closing: Cents;
  parts: Record<(typeof PROFIT_PARTS)[number], Cents>;
  profit: Cents;
  /** Newest first, with the voided ones. */
  entries: CashEntry[];
  closes: CountedClose[];
}

interface Sources {
  totals: DayTotal[];
  entries: CashEntry[];
  held: CashLine[];
}

/** A float only changes hands inside the business. */
const BUSINESS_SIGN: Record<CashLineKind, number> = {
  ...BAG_SIGN,
  float: 0,
  overhead: -1,
  capitalIn: 1,
  capitalOut: -1,
};

const sum = (amounts: Cents[]): Cents => amounts.reduce((total, amount) => total + amount, 0);

/**
 * Counts are set against the day as it stands now. Against the frozen lines, a payment entered by mistake would be
 * lost twice: once as a short count, and again when it is voided.
 */
function withDifferences(closes: CloseHeading[], { totals, entries, held }: Sources): CountedClose[] {
  const expected = new Map<string, Cents>();
  const add = (day: Day, memberId: Id, amount: Cents) =>
    expected.set(day + memberId, (expected.get(day + memberId) ?? 0) + amount);
  for (const { day, takenBy, netCash } of totals) if (takenBy && netCash) add(day, takenBy, netCash);
  for (const { day, memberId, kind, amount } of entries) add(day, memberId, BAG_SIGN[kind] * amount);
  for (const line of held) add(line.day, line.memberId, effectOnBag(line));
  return closes.map((close) => {
    const { day, memberId } = close;
    return { close, day, difference: handedIn(close) - (expected.get(day + memberId) ?? 0) };
  });
}

function addUp(sources: Sources, closes: CountedClose[], range: DayRange): Pick<CashBook, "flows" | "parts"> {
  const counts = ({ day }: { day: Day }) => isWithin(day, range);
  const totals = sumTotals(sources.totals, range);
  const entries = sources.entries.filter(counts);
  const entered = (kind: CashEntryKind) => sum(entries.map((entry) => (entry.kind === kind ? entry.amount : 0)));
  const spent = 0 - entered("expense") - entered("overhead");
  const miscounted = sum(closes.filter(counts).map(({ difference }) => difference));
  return {
    flows: {
      putIn: entered("capitalIn"),
      takenOut: 0 - entered("capitalOut"),
      collected: totals.collected,
      lent: 0 - totals.handedOver,
      refunded: 0 - totals.refunded,
      spent,
      miscounted,
      held: sum(sources.held.filter(counts).map(({ kind, amount }) => BUSINESS_SIGN[kind] * amount)),
    },
    parts: {
      interest: totals.interest,
      charges: totals.charges,
      renewed: totals.renewedIncome,
      lost: 0 - totals.lostPrincipal,
      spent,
      miscounted,
    },
  };
}

export async function readCashBook(store: BookStore, range: DayRange): Promise<CashBook> {
  const records = await store.cashHeadings({ from: FIRST_DAY, to: range.to });
  // Each count needs its own day's totals. Before the first one, whole months will do.
  const byDayFrom = records.closes.reduce((first, { day }) => (day < first ? day : first), range.from);
  const totals = await Promise.all([store.totalsBefore(byDayFrom), store.dayTotals({ from: byDayFrom, to: range.to })]);
  const sources = {
    totals: totals.flat(),
    entries: records.entries.filter((entry) => !entry.voidedAt),
    held: store.book().held.flatMap(({ change }) => cashLineOfChange(change) ?? []),
  };
  const closes = withDifferences(records.closes, sources);

  const inRange = ({ day }: { day: Day }) => isWithin(day, range);
  const opening = sum(Object.values(addUp(sources, closes, { from: FIRST_DAY, to: addDays(range.from, -1) }).flows));
  const { flows, parts } = addUp(sources, closes, range);
  return {
    opening,
    flows,
    closing: opening + sum(Object.values(flows)),
    parts,
    profit: sum(Object.values(parts)),
    entries: records.entries.filter(inRange).sort((a, b) => (a.day + a.createdAt < b.day + b.createdAt ? 1 : -1)),
    closes: closes.filter(inRange).sort((a, b) => (a.close.id < b.close.id ? 1 : -1)),
  };
}
