import { isWithin } from "@/shared/days";
import { isOnRouteOf } from "@/shared/permissions";
import type { Cents, Day, DayRange, Id } from "@/shared/primitives";
import type { Client, Member } from "@/shared/records";
import { addTotals, BOOK_FIELDS, CASH_FIELDS, emptyTotals } from "./totals";
import type { BookFilter, DayTotal, Totals } from "./types";

type Placed = Pick<Client, "areaId" | "collectorId">;

/** What the area and collector filters mean, on Home, in reports and in the cash book alike. */
export interface Scope {
  /** Balances and dues belong to the route that the client is on now. */
  holds(client: Placed): boolean;
  /** Money belongs to whoever took it or handed it over, wherever the client is now. */
  took(client: Placed, takenBy: Id | undefined): boolean;
}

export function scopeOf({ areaId, collectorId }: BookFilter, members: readonly Member[]): Scope {
  const collector = members.find((member) => member.id === collectorId);
  const inArea = (client: Placed): boolean => !areaId || client.areaId === areaId;
  const onRoute = (client: Placed): boolean => collector !== undefined && isOnRouteOf(collector, client, members);
  return {
    holds: (client) => inArea(client) && (!collectorId || onRoute(client)),
    took: (client, takenBy) => inArea(client) && (!collectorId || takenBy === collectorId),
  };
}

export const WHOLE_BOOK = scopeOf({}, []);

function addInScope(into: Totals, total: DayTotal, scope: Scope): void {
  if (scope.took(total, total.takenBy)) addTotals(into, total, 1, CASH_FIELDS);
  if (scope.holds(total)) addTotals(into, total, 1, BOOK_FIELDS);
}

export function sumTotals(totals: readonly DayTotal[], range: DayRange, scope: Scope = WHOLE_BOOK): Totals {
  const sum = emptyTotals();
  for (const total of totals) if (isWithin(total.day, range)) addInScope(sum, total, scope);
  return sum;
}

/** The range as one row for each area, collector and pair of hands, so that it can be summed in many scopes cheaply. */
export function mergeDays(totals: readonly DayTotal[], range: DayRange): DayTotal[] {
  const merged = new Map<string, DayTotal>();
  for (const total of totals) {
    if (!isWithin(total.day, range)) continue;
    const { areaId, collectorId, takenBy } = total;
    const key = `${areaId} ${collectorId} ${takenBy}`;
    merged.set(key, addTotals(merged.get(key) ?? { day: range.from, areaId, collectorId, takenBy }, total));
  }
  return [...merged.values()];
}

export function totalsByDay(totals: readonly DayTotal[], range: DayRange, scope: Scope = WHOLE_BOOK): Map<Day, Totals> {
  const days = new Map<Day, Totals>();
  for (const total of totals) {
    if (!isWithin(total.day, range)) continue;
    let sum = days.get(total.day);
    if (!sum) days.set(total.day, (sum = emptyTotals()));
    addInScope(sum, total, scope);
  }
  return days;
}

/** Outstanding principal over a period: opening + lent − repaid − lost = closing. */
export interface BalanceMovement {
  opening: Cents;
  lent: Cents;
  /** By payments, renewals and opening amounts. */
  repaid: Cents;
  /** Cancelled, written off or discounted. */
  lost: Cents;
  closing: Cents;
}

/** `totals` must reach back to the start of the book, since the opening balance is all that came before. */
export function balanceMovement(
  totals: readonly DayTotal[],
  range: DayRange,
  scope: Scope = WHOLE_BOOK,
): BalanceMovement {
  const sums = { opening: 0, lent: 0, repaid: 0, lost: 0 };
  for (const total of totals) {
    if (total.day > range.to || !scope.holds(total)) continue;
    const { lent = 0, principal = 0, settledPrincipal = 0, lostPrincipal = 0 } = total;
    if (total.day < range.from) sums.opening += lent - principal - settledPrincipal - lostPrincipal;
    else {
      sums.lent += lent;
      sums.repaid += principal + settledPrincipal;
      sums.lost += lostPrincipal;
    }
  }
  return { ...sums, closing: sums.opening + sums.lent - sums.repaid - sums.lost };
}
