import type { Cents, Day } from "@/shared/primitives";
import { isBlank, tidy, type Cell } from "./cells";
import type { AMOUNT_FIELDS, Columns, DATE_FIELDS, Field, Payment } from "./fields";
import type { ColumnReader } from "./notation";
import type { Cause, RowProblem } from "./problems";
import type { TableRow } from "./table";

type AmountField = (typeof AMOUNT_FIELDS)[number] | Payment;
type DateField = (typeof DATE_FIELDS)[number];

export interface Layout {
  headings: readonly string[];
  columns: Columns;
  extraNotes: readonly number[];
  payments: readonly Payment[];
  /** No rate is above 1 or has a percent sign, so 0.2 could stand for 20%. */
  ratesMayBeFractions: boolean;
  amounts: Record<AmountField, ColumnReader<Cents>>;
  /** Reads the instalment out of a count such as "10x de 130,00". */
  quoted: ColumnReader<Cents>;
  days: Record<DateField, ColumnReader<Day>>;
}

/** One row's cells by field. A cell that cannot be read gives undefined and leaves a problem, so that all are found. */
export class RowCells {
  readonly problems: RowProblem[] = [];
  readonly layout: Layout;
  private readonly row: TableRow;

  constructor(row: TableRow, layout: Layout) {
    this.row = row;
    this.layout = layout;
  }

  cell(field: Field | Payment): Cell | undefined {
    const cell = this.row.cells[this.layout.columns[field] ?? this.row.cells.length];
    return cell === undefined || isBlank(cell) ? undefined : cell;
  }

  has(field: Field): boolean {
    return this.cell(field) !== undefined;
  }

  hasColumn(field: Field): boolean {
    return this.layout.columns[field] !== undefined;
  }

  heading(field: Field): string {
    return this.layout.headings[this.layout.columns[field] ?? -1] ?? "";
  }

  /** The cells that are added to the notes, each after its heading. */
  extraNotes(): string[] {
    return this.layout.extraNotes.flatMap((column) => {
      const cell = this.row.cells[column] ?? "";
      return isBlank(cell) ? [] : [this.layout.headings[column], tidy(cell)].filter(Boolean).join(": ");
    });
  }

  fail(field: Field | Payment, cause: Cause): undefined {
    if (!this.problems.some((problem) => problem.field === field))
      this.problems.push({ row: this.row.number, field, cause });
    return undefined;
  }

  read<Value>(field: Field | Payment, read: (cell: Cell) => Value | undefined, cause: Cause): Value | undefined {
    const cell = this.cell(field);
    return cell === undefined ? undefined : (read(cell) ?? this.fail(field, cause));
  }

  amount(field: AmountField): Cents | undefined {
    return this.read(field, this.layout.amounts[field].read, "notAmount");
  }

  day(field: DateField): Day | undefined {
    return this.read(field, this.layout.days[field].read, "notDate");
  }
}
