import type { Id } from "@/shared/primitives";
import { mapInTurns, type Progress } from "./progress";
import type { Fact } from "./slip";

/** A full-page document, already worded. */
export interface Report {
  business: string;
  logoKey?: Id;
  title: string;
  subtitle: string;
  blocks: Block[];
  /** At the foot of every page. */
  footnote: string;
  pageLabel(page: number, pages: number): string;
  /** Without its extension. */
  fileName: string;
}

export type Block =
  | { kind: "heading" | "note"; text: string }
  | { kind: "figures"; figures: Fact[] }
  /** Lists of label and value, side by side. */
  | { kind: "facts"; lists: { title?: string; facts: Fact[] }[] }
  | Table;

export interface ColumnLayout {
  heading: string;
  /** Names and notes share the room that is left, and wrap. Codes and figures always stay whole, on one line. */
  holds: "words" | "code" | "figure";
  /** For a column that is filled in by hand. In points. */
  minWidth?: number;
}

export interface TableRow {
  cells: string[];
  look?: "total" | "voided";
}

export interface Table {
  kind: "table";
  title?: string;
  columns: ColumnLayout[];
  rowCount: number;
  /** In points. */
  minRowHeight?: number;
  /** Wording a long table takes a while, so it is left until the table is drawn. */
  rows(progress: Progress): Promise<TableRow[]>;
}

export interface Column<Item> extends ColumnLayout {
  cell(item: Item, index: number): string;
  /** Its cell in the last row. */
  total?: string;
}

export function tableOf<Item>(table: {
  title?: string;
  items: readonly Item[];
  columns: Column<NoInfer<Item>>[];
  withoutTotals?: boolean;
  minRowHeight?: number;
  isVoided?: (item: NoInfer<Item>) => boolean;
}): Table {
  const { title, items, columns, withoutTotals, minRowHeight, isVoided } = table;
  const rowOf = (item: Item, index: number): TableRow => ({
    cells: columns.map((column) => column.cell(item, index)),
    look: isVoided?.(item) ? "voided" : undefined,
  });
  return {
    kind: "table",
    title,
    columns,
    minRowHeight,
    rowCount: items.length,
    async rows(progress) {
      const rows = await mapInTurns(items, rowOf, progress);
      if (!withoutTotals) rows.push({ cells: columns.map(({ total }) => total ?? ""), look: "total" });
      return rows;
    },
  };
}
