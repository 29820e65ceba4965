import { isWithin } from "@/shared/days";
import type { DayRange } from "@/shared/primitives";
import type { CashClose, CashEntry, CashLine } from "@/shared/records";
import type { Database } from "./database";
import { recordKey, type RecordName } from "./recordKey";
import { Table } from "./table";
import type { CloseHeading } from "./types";

export type CashRecord = CashEntry | CashClose | CashLine;

const linesKey = (closeId: string) => `close/${closeId}`;

/** Floats, expenses, closes and bare cash lines, read when first needed. A close's lines are stored apart. */
export class CashShelf {
  readonly table: Table<CashEntry | CloseHeading | CashLine>;
  readonly unconfirmed: Table<CloseHeading>;

  constructor(private readonly db: Database) {
    this.table = new Table<CashEntry | CloseHeading | CashLine>(db, "cash", recordKey, 200);
    this.unconfirmed = new Table<CloseHeading>(db, "unconfirmed", ({ id }) => id, 200);
  }

  put(record: CashRecord): void {
    if (record.type !== "cashClose") return this.table.put(record);
    const { lines, ...heading } = record;
    this.table.put(heading);
    this.db.write(linesKey(heading.id), () => lines);
    if (heading.confirmed) this.unconfirmed.delete(heading.id);
    else this.unconfirmed.put(heading);
  }

  remove(name: RecordName): void {
    this.table.delete(recordKey(name));
    if (name.type !== "cashClose") return;
    this.db.remove(linesKey(name.id));
    this.unconfirmed.delete(name.id);
  }

  async find(name: RecordName): Promise<CashRecord | undefined> {
    await this.table.load();
    const row = this.table.get(recordKey(name));
    return row?.type === "cashClose" ? (await this.withLines([row]))[0] : row;
  }

  async within(range: DayRange): Promise<{ entries: CashEntry[]; closes: CloseHeading[]; lines: CashLine[] }> {
    await this.table.load();
    const rows = this.table.all().filter(({ day }) => isWithin(day, range));
    return {
      entries: rows.filter((row) => row.type === "cashEntry"),
      closes: rows.filter((row) => row.type === "cashClose"),
      lines: rows.filter((row) => row.type === "cashLine"),
    };
  }

  async withLines(closes: CloseHeading[]): Promise<CashClose[]> {
    const lines = await this.db.read<CashClose["lines"]>(closes.map(({ id }) => linesKey(id)));
    return closes.map((close, index) => ({ ...close, lines: lines[index] ?? [] }));
  }
}
