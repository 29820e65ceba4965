import { monthOf } from "@/shared/days";
import { addTotals, isEmptyTotal, type BookFilter, type DayTotal, type Totals } from "@/shared/digest";
import type { Day } from "@/shared/primitives";

export type Sums = Partial<Totals>;

interface Cell {
  day: Day;
  /** Empty for sums that passed through nobody's hands. */
  takenBy: string;
  sums: Sums;
}

/** Totals are kept apart for the clients of each area and assigned collector. */
export function groupOf(client: BookFilter | undefined): string {
  return `${client?.areaId ?? ""}|${client?.collectorId ?? ""}`;
}

export function idsOfGroup(group: string): BookFilter {
  const [areaId, collectorId] = group.split("|").map((id) => id || undefined);
  return { areaId, collectorId };
}

export function getOrMake<Value>(map: Map<string, Value>, key: string, make: () => NoInfer<Value>): Value {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = make()));
  return value;
}

function sumByHands(cells: readonly Cell[]): Cell[] {
  const wholes = new Map<string, Cell>();
  for (const { day, takenBy, sums } of cells) {
    addTotals(getOrMake(wholes, takenBy, () => ({ day, takenBy, sums: {} })).sums, sums);
  }
  return [...wholes.values()];
}

/** What some loans' new shares of the day totals differ by from their old ones. */
export class TotalsDifference {
  private readonly byGroup = new Map<string, Map<string, Map<Day, Sums>>>();

  /** A share that is added becomes part of the difference, so its rows must not be used again. */
  add(share: DayTotal[], group: string, sign: 1 | -1): void {
    const byHands = getOrMake(this.byGroup, group, () => new Map());
    for (const row of share) {
      const byDay = getOrMake(byHands, row.takenBy ?? "", () => new Map());
      const sums = byDay.get(row.day);
      if (sums) addTotals(sums, row, sign);
      else byDay.set(row.day, sign === 1 ? row : addTotals({}, row, sign));
    }
  }

  /** Days on which nothing differs are left out, so a payment touches one month however long its loan. */
  byMonth(): { group: string; month: string; cells: Cell[]; wholes: Cell[] }[] {
    return [...this.byGroup].flatMap(([group, byHands]) => {
      const months = new Map<string, Cell[]>();
      for (const [takenBy, byDay] of byHands) {
        for (const [day, sums] of byDay) {
          if (!isEmptyTotal(sums)) getOrMake(months, monthOf(day), () => []).push({ day, takenBy, sums });
        }
      }
      return [...months].map(([month, cells]) => ({ group, month, cells, wholes: sumByHands(cells) }));
    });
  }
}
