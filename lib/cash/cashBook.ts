import type { BookStore } from "@/lib/store/types";
import { cashLineOfHeld } from "@/shared/cashLines";
import { addDays, FIRST_DAY, isWithin } from "@/shared/days";
import { sumTotals } from "@/shared/digest";
import type { Cents, Day, DayRange } from "@/shared/primitives";
import {
  EXPENSE_CATEGORIES,
  type CashEntry,
  type CashEntryKind,
  type CashLineKind,
  type ExpenseCategory,
} from "@/shared/records";
import { judgeCloses, shortUpTo, type JudgedClose, type Movements } from "./closes";
import { BAG_SIGN, total } from "./sums";

export const FLOWS = ["putIn", "takenOut", "collected", "lent", "refunded", "spent", "miscounted", "held"] as const;
export const PROFIT_PARTS = ["interest", "charges", "renewed", "lost", "spent", "short"] as const;

/** The whole business's money over a period. Flows and parts are signed, so each set adds up to its result. */
export interface CashBook {
  opening: Cents;
  flows: Record<(typeof FLOWS)[number], Cents>;
  closing: Cents;
  parts: Record<(typeof PROFIT_PARTS)[number], Cents>;
  profit: Cents;
  /** Largest first. */
  spending: { category: ExpenseCategory; amount: Cents }[];
  /** Newest first, with the voided ones. */
  entries: CashEntry[];
  closes: JudgedClose[];
}

/** A float only changes hands inside the business. */
const BUSINESS_SIGN: Record<CashLineKind, number> = {
  ...BAG_SIGN,
  float: 0,
  overhead: -1,
  capitalIn: 1,
  capitalOut: -1,
};

function amountOf(entries: CashEntry[], ...kinds: CashEntryKind[]): Cents {
  return total(entries.map(({ kind, amount }) => (kinds.includes(kind) ? amount : 0)));
}

function within<Dated extends { day: Day }>(range: DayRange, items: Dated[]): Dated[] {
  return items.filter(({ day }) => isWithin(day, range));
}

function flowsOf(movements: Movements, closes: JudgedClose[], range: DayRange): CashBook["flows"] {
  const totals = sumTotals(movements.totals, range);
  const entries = within(range, movements.entries);
  return {
    putIn: amountOf(entries, "capitalIn"),
    takenOut: 0 - amountOf(entries, "capitalOut"),
    collected: totals.collected,
    lent: 0 - totals.handedOver,
    refunded: 0 - totals.refunded,
    spent: 0 - amountOf(entries, "expense", "overhead"),
    miscounted: total(within(range, closes).map(({ difference }) => difference)),
    held: total(within(range, movements.held).map(({ kind, amount }) => BUSINESS_SIGN[kind] * amount)),
  };
}

function spendingOf(entries: CashEntry[]): CashBook["spending"] {
  return EXPENSE_CATEGORIES.map((category) => {
    const spentOnIt = entries.filter((entry) => (entry.category ?? "other") === category);
    return { category, amount: amountOf(spentOnIt, "expense", "overhead") };
  })
    .filter(({ amount }) => amount > 0)
    .sort((a, b) => b.amount - a.amount);
}

export async function readCashBook(store: BookStore, range: DayRange): Promise<CashBook> {
  const records = await store.cashHeadings({ from: FIRST_DAY, to: range.to });
  // Each count needs its own day's totals. Before the first one, whole months will do.
  const byDayFrom = records.closes.reduce((first, { day }) => (day < first ? day : first), range.from);
  const totals = await Promise.all([store.totalsBefore(byDayFrom), store.dayTotals({ from: byDayFrom, to: range.to })]);
  const movements = {
    totals: totals.flat(),
    entries: records.entries.filter((entry) => !entry.voidedAt),
    held: store.book().held.flatMap((held) => cashLineOfHeld(held, store.book().business.timeZone) ?? []),
  };
  const closes = await judgeCloses(store, records.closes, movements);

  const eve = addDays(range.from, -1);
  const opening = total(Object.values(flowsOf(movements, closes, { from: FIRST_DAY, to: eve })));
  const flows = flowsOf(movements, closes, range);
  const { interest, charges, renewedIncome, lostPrincipal } = sumTotals(movements.totals, range);
  const parts = {
    interest,
    charges,
    renewed: renewedIncome,
    lost: 0 - lostPrincipal,
    spent: flows.spent,
    short: shortUpTo(closes, range.to) - shortUpTo(closes, eve),
  };
  return {
    opening,
    flows,
    closing: opening + total(Object.values(flows)),
    parts,
    profit: total(Object.values(parts)),
    spending: spendingOf(within(range, movements.entries)),
    entries: within(range, records.entries).sort((a, b) => (a.day + a.createdAt < b.day + b.createdAt ? 1 : -1)),
    closes: within(range, closes).sort((a, b) => (a.close.id < b.close.id ? 1 : -1)),
  };
}
