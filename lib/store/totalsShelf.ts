import { addTotals, isEmptyTotal, type DayTotal } from "@/shared/digest";
import type { Day, DayRange } from "@/shared/primitives";
import type { Database } from "./database";
import { getOrMake, idsOfGroup, type Sums, type TotalsDifference } from "./totalsDifference";

/** For one group of clients, the sums of each period within a longer one, by whose hands the money passed through. */
type Page = Record<string, Record<string, Sums>>;
type PageName = [group: string, period: string];

const PREFIX = "totals/";
const GROUPS_KEY = `${PREFIX}groups`;
/** A period is the start of a day's text. One page holds the years, one each year's months, one each month's days. */
const LEVELS = [
  { page: 0, period: 4 },
  { page: 4, period: 7 },
  { page: 7, period: 10 },
];

const keyOf = ([group, period]: PageName) => `${PREFIX}${group}/${period}`;
const pagesAbove = (group: string, day: Day) => LEVELS.map(({ page }): PageName => [group, day.slice(0, page)]);

/** The day totals that Home reads. While they are being built up they are only in memory, to be written once. */
export class TotalsShelf {
  private readonly pages = new Map<string, Page>();
  private groups?: Set<string>;

  constructor(
    private readonly db: Database,
    private readonly areStored: () => boolean,
  ) {}

  async apply(difference: TotalsDifference): Promise<void> {
    const months = difference.byMonth();
    const names = months.flatMap(({ group, month }) => pagesAbove(group, month));
    const [groups] = await Promise.all([this.loadGroups(), this.load(names)]);
    const add = (sign: number) => {
      for (const { group, month, cells, wholes } of months) {
        pagesAbove(group, month).forEach((name, level) => {
          const page = this.page(name);
          for (const { day, takenBy, sums } of name[1] === month ? cells : wholes) {
            const byHands = (page[day.slice(0, LEVELS[level].period)] ??= {});
            addTotals((byHands[takenBy] ??= {}), sums, sign);
          }
        });
      }
    };
    add(1);
    this.db.onUndo(() => add(-1));
    for (const name of names) this.writeIfStored(keyOf(name), () => this.page(name));

    for (const { group } of months.filter((each) => !groups.has(each.group))) {
      groups.add(group);
      this.db.onUndo(() => groups.delete(group));
      this.writeIfStored(GROUPS_KEY, () => [...groups]);
    }
  }

  async replaceStored(): Promise<void> {
    const groups = await this.loadGroups();
    for (const key of await this.db.vault.keys(PREFIX)) this.db.remove(key);
    for (const [key, page] of this.pages) this.db.write(key, () => page);
    this.db.write(GROUPS_KEY, () => [...groups]);
  }

  async days({ from, to }: DayRange): Promise<DayTotal[]> {
    const overlaps = (period: string) => period >= from.slice(0, period.length) && period <= to.slice(0, period.length);
    const below = async (names: PageName[]) => {
      await this.load(names);
      return names.flatMap((name) => this.periods(name, overlaps).map((period): PageName => [name[0], period]));
    };
    const months = await below(await below([...(await this.loadGroups())].map((group) => [group, ""])));
    await this.load(months);
    return months.flatMap((name) => this.rows(name, overlaps));
  }

  async before(day: Day): Promise<DayTotal[]> {
    const names = [...(await this.loadGroups())].flatMap((group) => pagesAbove(group, day));
    await this.load(names);
    return names.flatMap((name) => this.rows(name, (period) => period < day.slice(0, period.length)));
  }

  private periods(name: PageName, wanted: (period: string) => boolean): string[] {
    return Object.keys(this.page(name)).filter(wanted).sort();
  }

  private rows(name: PageName, wanted: (period: string) => boolean): DayTotal[] {
    const [page, { areaId, collectorId }] = [this.page(name), idsOfGroup(name[0])];
    const rows: DayTotal[] = [];
    for (const period of this.periods(name, wanted)) {
      const day = `${period}-01-01`.slice(0, 10);
      for (const [hands, sums] of Object.entries(page[period])) {
        if (!isEmptyTotal(sums))
          rows.push(addTotals<DayTotal>({ day, areaId, collectorId, takenBy: hands || undefined }, sums));
      }
    }
    return rows;
  }

  private page(name: PageName): Page {
    return getOrMake(this.pages, keyOf(name), () => ({}));
  }

  private async loadGroups(): Promise<Set<string>> {
    return (this.groups ??= new Set(this.areStored() ? (await this.db.read<string[]>([GROUPS_KEY]))[0] : []));
  }

  private async load(names: PageName[]): Promise<void> {
    if (!this.areStored()) return;
    const missing = [...new Set(names.map(keyOf))].filter((key) => !this.pages.has(key));
    const stored = await this.db.read<Page>(missing);
    missing.forEach((key, index) => this.pages.set(key, stored[index] ?? {}));
  }

  private writeIfStored(key: string, value: () => unknown): void {
    if (this.areStored()) this.db.write(key, value);
  }
}
