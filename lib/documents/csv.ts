import Papa from "papaparse";
import { chunked } from "@/lib/store/chunked";
import type { Cents, Language } from "@/shared/primitives";
import { safeFileName, type OutputFile } from "./file";
import { mapInTurns, type Progress } from "./progress";

/** A heading and how to fill its cells. Amounts and rates are never negative, so none reads as a formula. */
export type CsvColumn<Row> = { heading: string } & (
  | { text: (row: Row) => string | number | undefined }
  | { cents: (row: Row) => Cents }
  | { decimal: (row: Row) => string | undefined }
);

const BYTE_ORDER_MARK = "\ufeff";
const ROWS_PER_PART = 100;
// The library's own pattern misses a formula that has a line break in it.
const FORMULA_START = /^[=+\-@\t\r]/;

/** A file that a spreadsheet set to `language` opens with its columns, accents and decimals right. */
export async function csvFile<Row>(
  table: { fileName: string; columns: CsvColumn<Row>[]; rows: readonly Row[] },
  language: Language,
  progress: Progress,
): Promise<OutputFile> {
  const { fileName, columns, rows } = table;
  const [delimiter, decimalMark] = language === "en" ? [",", "."] : [";", ","];

  const cell = (column: CsvColumn<Row>, row: Row): string | number | undefined => {
    if ("text" in column) return column.text(row);
    if ("decimal" in column) return column.decimal(row)?.replace(".", decimalMark);
    const digits = String(column.cents(row)).padStart(3, "0");
    return digits.slice(0, -2) + decimalMark + digits.slice(-2);
  };
  const lines = (cells: unknown[][]): string =>
    `${Papa.unparse(cells, { delimiter, escapeFormulae: FORMULA_START })}\r\n`;

  const body = await mapInTurns(
    chunked(rows, ROWS_PER_PART),
    (part) => lines(part.map((row) => columns.map((column) => cell(column, row)))),
    progress,
  );
  return {
    name: safeFileName(fileName, "csv"),
    type: "text/csv",
    parts: [BYTE_ORDER_MARK + lines([columns.map(({ heading }) => heading)]), ...body],
  };
}
