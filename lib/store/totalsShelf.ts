import { addTotals, isEmptyTotal, type DayTotal, type Totals } from "@/shared/digest";
import type { Day, DayRange } from "@/shared/primitives";
import type { Client } from "@/shared/records";
import type { Database } from "./database";

type Sums = Partial<Totals>;
/** The sums of each period within a longer one, by area, collector and whose hands the money passed through. */
type Page = Record<string, Record<string, Sums>>;

const PREFIX = "totals/";
/** A period is the start of a day's text. One page holds the years, one each year's months, one each month's days. */
const LEVELS = [
  { page: 0, period: 4 },
  { page: 4, period: 7 },
  { page: 7, period: 10 },
];

export function groupOf(client: Client | undefined): string {
  return `${client?.areaId ?? ""}|${client?.collectorId ?? ""}|`;
}

function rowsOf(page: Page, wanted: (period: string) => boolean): DayTotal[] {
  return Object.keys(page)
    .filter(wanted)
    .sort()
    .flatMap((period) =>
      Object.entries(page[period]).flatMap(([group, sums]) => {
        const [areaId, collectorId, takenBy] = group.split("|").map((id) => id || undefined);
        const row: DayTotal = { day: `${period}-01-01`.slice(0, 10), areaId, collectorId, takenBy };
        return isEmptyTotal(sums) ? [] : [addTotals(row, sums)];
      }),
    );
}

/** What some loans' new shares differ by from their old ones. */
export class TotalsDifference {
  private readonly byGroup = new Map<string, Map<string, Map<Day, Sums>>>();

  add(share: readonly DayTotal[], group: string, sign: 1 | -1): void {
    const byHands = getOrMake(this.byGroup, group, () => new Map());
    for (const row of share) {
      const byDay = getOrMake(byHands, row.takenBy ?? "", () => new Map<Day, Sums>());
      const sums = getOrMake(byDay, row.day, (): Sums => ({}));
      addTotals(sums, row, sign);
    }
  }

  cells(): { day: Day; group: string; sums: Sums }[] {
    const cells = [];
    for (const [clients, byHands] of this.byGroup) {
      for (const [takenBy, byDay] of byHands) {
        const group = clients + takenBy;
        for (const [day, sums] of byDay) if (!isEmptyTotal(sums)) cells.push({ day, group, sums });
      }
    }
    return cells;
  }
}

function getOrMake<Value>(map: Map<string, Value>, key: string, make: () => Value): Value {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = make()));
  return value;
}

/** The day totals that Home reads. While they are being built up they are only in memory, to be written once. */
export class TotalsShelf {
  private readonly pages = new Map<string, Page>();

  constructor(
    private readonly db: Database,
    private readonly areStored: () => boolean,
  ) {}

  async apply(difference: TotalsDifference): Promise<void> {
    const cells = difference.cells();
    const months = new Set(cells.map(({ day }) => day.slice(0, 7)));
    const names = [...new Set([...months].flatMap((month) => LEVELS.map(({ page }) => month.slice(0, page))))];
    await this.load(names);
    const add = (sign: number) => {
      for (const { day, group, sums } of cells) {
        for (const { page, period } of LEVELS) {
          const groups = (this.page(day.slice(0, page))[day.slice(0, period)] ??= {});
          addTotals((groups[group] ??= {}), sums, sign);
        }
      }
    };
    add(1);
    this.db.onUndo(() => add(-1));
    if (this.areStored()) this.write(names);
  }

  async replaceStored(): Promise<void> {
    for (const key of await this.db.vault.keys(PREFIX)) this.db.remove(key);
    this.write([...this.pages.keys()]);
  }

  async days({ from, to }: DayRange): Promise<DayTotal[]> {
    const overlaps = (period: string) => period >= from.slice(0, period.length) && period <= to.slice(0, period.length);
    const periodsIn = async (names: string[]) => {
      await this.load(names);
      return names.flatMap((name) => Object.keys(this.page(name)).filter(overlaps)).sort();
    };
    const months = await periodsIn(await periodsIn([""]));
    await this.load(months);
    return months.flatMap((month) => rowsOf(this.page(month), overlaps));
  }

  async before(day: Day): Promise<DayTotal[]> {
    await this.load(LEVELS.map(({ page }) => day.slice(0, page)));
    return LEVELS.flatMap((level) =>
      rowsOf(this.page(day.slice(0, level.page)), (period) => period < day.slice(0, level.period)),
    );
  }

  private page(name: string): Page {
    return getOrMake(this.pages, name, () => ({}));
  }

  private async load(names: string[]): Promise<void> {
    if (!this.areStored()) return;
    const missing = names.filter((name) => !this.pages.has(name));
    const stored = await this.db.read<Page>(missing.map((name) => PREFIX + name));
    missing.forEach((name, index) => this.pages.set(name, stored[index] ?? {}));
  }

  private write(names: string[]): void {
    for (const name of names) this.db.write(PREFIX + name, () => this.page(name));
  }
}
