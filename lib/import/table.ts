import { mapInTurns, type Progress } from "@/lib/documents/progress";
import { isBlank, keyOf, plain, tidy, type Cell, type Sheet } from "./cells";
import type { Columns } from "./fields";
import { FileError, MAX_ROWS } from "./fileError";
import { matchHeadings } from "./headings";
import { CURRENCY_WORDS } from "./numbers";
import { settleColumns } from "./settleColumns";

/** How far down the headings are looked for. */
export const HEADING_WITHIN = 50;
/** Lets a reader give up early, leaving room for titles and totals. */
export const MAX_FILLED_ROWS = MAX_ROWS + 1000;

/** Readers make every row up to the last filled one, so a stray cell far below costs as much as a full sheet. */
export const LAST_ROW = 5 * MAX_FILLED_ROWS;
/** Far past any field's limit, so a cell that is cut here is still refused, and sooner. */
const LONGEST_CELL = 20_000;

const TOTAL = /^(?:(?:grand|gran|sub) ?)?(?:totals?|totales|totais|sum|sumas?|soma)\b/;
const UNIT = new RegExp(
  `^(?:[^\\p{L}\\p{N}]*|[a-z]{1,2}\\$|[([][^\\d]*[)\\]]|${CURRENCY_WORDS.join("|")}|\`{3}\\w*)$`,
  "u",
);

export interface TableRow {
  /** As the spreadsheet numbers it. */
  number: number;
  cells: Cell[];
}

export interface Table {
  name: string;
  headings: string[];
  /** The match that the headings and their cells suggest. */
  columns: Columns;
  rows: TableRow[];
  /** Numbers of the rows left out as totals. */
  totalRows: number[];
}

const filledCount = (cells: readonly Cell[]): number => cells.filter((cell) => !isBlank(cell)).length;

/** The row that names the most fields or, if none names any, the first of the widest. */
export function findHeading(rows: readonly Cell[][]): { index: number; known: number } {
  const top = rows.slice(0, HEADING_WITHIN);
  const widths = top.map(filledCount);
  const widest = Math.max(0, ...widths);
  // A title such as "Clientes" is no heading for a table of several columns.
  const scores = top.map((row, index) =>
    widths[index] === 1 && widest > 2 ? 0 : Object.keys(matchHeadings(row)).length,
  );
  const known = Math.max(0, ...scores);
  const fullest = Math.max(0, ...widths.filter((_, index) => scores[index] === known));
  return { index: scores.findIndex((score, index) => score === known && widths[index] === fullest), known };
}

/** "Total Gas Ltda" is a client: a row of totals has no ID, phone, date or frequency beside its label. */
function isTotals(cells: readonly Cell[], columns: Columns, isLast: boolean): boolean {
  const label = cells.findIndex((cell) => /^\W*(tot|s[uo]|gran)/i.test(String(cell)) && TOTAL.test(keyOf(cell)));
  // A sum dragged across the whole row adds up the IDs and phones too.
  const summable = label >= 0 && label !== columns.name ? [] : [columns.idNumber, columns.phone];
  const personal = [columns.name, ...summable, columns.startDate, columns.frequency];
  const unlabelled = isLast && columns.startDate !== undefined && !isBlank(cells[columns.principal ?? -1] ?? "");
  return (
    (label >= 0 || unlabelled) &&
    personal.every((column) => column === undefined || column === label || isBlank(cells[column] ?? ""))
  );
}

export async function tableOf(sheet: Sheet, progress: Progress): Promise<Table> {
  const { index } = findHeading(sheet.rows);
  const headings = (sheet.rows[index] ?? []).map(tidy);
  const suggested = matchHeadings(headings);
  const rows: TableRow[] = [];
  const totalRows: number[] = [];

  function sortRow(row: Cell[], below: number): void {
    const number = index + below + 2;
    const cells = row.map((cell) => (typeof cell === "string" ? cell.trim().slice(0, LONGEST_CELL) : cell));
    if (cells.every((cell, column) => cell === "" || tidy(cell) === headings[column] || UNIT.test(plain(cell)))) return;
    if (isTotals(cells, suggested, number === sheet.rows.length)) totalRows.push(number);
    else if (rows.push({ number, cells }) > MAX_ROWS) throw new FileError("tooManyRows");
  }
  await mapInTurns(sheet.rows.slice(index + 1), sortRow, progress);

  const columns = settleColumns(
    suggested,
    headings,
    rows.map((row) => row.cells),
  );
  return { name: sheet.name, headings, columns, rows, totalRows };
}
