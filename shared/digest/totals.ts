import { dayFromNumber, dayNumber } from "@/shared/days";
import { unpaidOf } from "@/shared/lending";
import type { Run } from "@/shared/lending/run";
import type { Day, Id } from "@/shared/primitives";
import type { DayTotal, LedgerLine, Totals } from "./types";

type Fields = ReadonlySet<keyof Totals>;

/** Money through someone's hands. A collector filter takes these by who held it. */
export const CASH_FIELDS: Fields = new Set([
  "handedOver",
  "paymentCount",
  "collected",
  "byTransfer",
  "principal",
  "interest",
  "charges",
  "credit",
  "refunded",
  "netCash",
]);
/** A collector filter takes these by whose route the client is on. */
export const BOOK_FIELDS: Fields = new Set(["lent", "settledPrincipal", "renewedIncome", "lostPrincipal", "scheduled"]);
export const TOTAL_FIELDS: readonly (keyof Totals)[] = [...CASH_FIELDS, ...BOOK_FIELDS];

const EVERY_FIELD: Fields = new Set(TOTAL_FIELDS);
const ZEROS = Object.fromEntries(TOTAL_FIELDS.map((field) => [field, 0])) as Record<keyof Totals, number>;

export function emptyTotals(): Totals {
  return { ...ZEROS };
}

export function isEmptyTotal(totals: Partial<Totals>): boolean {
  let field: keyof Totals;
  for (field in totals) if (totals[field] && EVERY_FIELD.has(field)) return false;
  return true;
}

/** Changes `into`. A sign of −1 takes `from` out again. */
export function addTotals<Into extends Partial<Totals>>(
  into: Into,
  from: Partial<Totals>,
  sign: number = 1,
  fields: Fields = EVERY_FIELD,
): Into {
  const sums: Partial<Totals> = into;
  // A row has few of the fields, and asking it for one that it lacks is slow.
  let field: keyof Totals;
  for (field in from) {
    const amount = from[field];
    if (amount && fields.has(field)) sums[field] = (sums[field] ?? 0) + sign * amount;
  }
  return into;
}

function add(into: Partial<Totals>, field: keyof Totals, amount: number | undefined): void {
  if (amount) into[field] = (into[field] ?? 0) + amount;
}

/** Changes `into`. This is the one place that says which sums each kind of line counts in. */
export function addLine(into: Partial<Totals>, line: LedgerLine): void {
  switch (line.kind) {
    case "payment":
      into.paymentCount = (into.paymentCount ?? 0) + 1;
      into.collected = (into.collected ?? 0) + line.amount;
      if (line.principal) into.principal = (into.principal ?? 0) + line.principal;
      if (line.interest) into.interest = (into.interest ?? 0) + line.interest;
      if (line.tender === "transfer") add(into, "byTransfer", line.amount);
      else into.netCash = (into.netCash ?? 0) + line.amount;
      add(into, "charges", line.charges);
      return add(into, "credit", line.credit);
    case "lent":
      add(into, "handedOver", line.handedOver);
      if (line.tender === "cash") add(into, "netCash", -(line.handedOver ?? 0));
      return add(into, "lent", line.principal);
    case "refund":
      if (line.tender === "cash") add(into, "netCash", -line.amount);
      return add(into, "refunded", line.amount);
    case "renewal":
      add(into, "renewedIncome", line.interest + line.charges);
      return add(into, "settledPrincipal", line.principal);
    case "opening":
      return add(into, "settledPrincipal", line.principal);
    default:
      return add(into, "lostPrincipal", line.principal);
  }
}

/** One loan's share of the daily totals: a row for each day and pair of hands. */
export function dayTotalsOf(lines: readonly LedgerLine[], { rows, closed }: Run): DayTotal[] {
  const totals: DayTotal[] = [];
  const byTaker = new Map<Id | undefined, Map<Day, DayTotal>>();
  const totalOf = (day: Day, takenBy?: Id): DayTotal => {
    let days = byTaker.get(takenBy);
    if (!days) byTaker.set(takenBy, (days = new Map()));
    let total = days.get(day);
    if (!total) {
      days.set(day, (total = takenBy ? { day, takenBy } : { day }));
      totals.push(total);
    }
    return total;
  };
  for (const line of lines) addLine(totalOf(line.day, line.takenBy), line);

  // Nothing falls due after a loan closes: what was paid ahead counts on that day, and the rest was cancelled.
  const lastDay = closed ? dayNumber(closed.on) : Infinity;
  for (const row of rows) {
    const amount = row.principalDue + row.interestDue - row.settled - (row.due >= lastDay ? unpaidOf(row) : 0);
    if (amount === 0) continue;
    const total = totalOf(dayFromNumber(row.due < lastDay ? row.due : lastDay));
    total.scheduled = (total.scheduled ?? 0) + amount;
  }
  return totals;
}
