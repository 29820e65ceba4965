import type { Translate } from "@/lib/i18n";
import type { Format } from "@/shared/format";
import { MAX_INSTALMENTS, MAX_RATE_PCT } from "@/shared/lending/terms";
import { columnLetter, tidy } from "./cells";
import type { Columns } from "./fields";
import { MAX_COLUMNS, MAX_FILE_BYTES, MAX_ROWS, MAX_UNPACKED_BYTES, type FileError } from "./fileError";
import type { RowProblem } from "./problems";
import type { Question } from "./questions";
import type { Table } from "./table";

const MEGABYTE = 1024 * 1024;
const LONGEST_QUOTE = 60;

export function limitsIn(format: Format): Record<"rows" | "columns" | "megabytes" | "unpacked", string> {
  return {
    rows: format.number(MAX_ROWS),
    columns: format.number(MAX_COLUMNS),
    megabytes: format.number(MAX_FILE_BYTES / MEGABYTE),
    unpacked: format.number(MAX_UNPACKED_BYTES / MEGABYTE),
  };
}

export function wordFileError({ fault, row }: FileError, t: Translate, format: Format): string {
  return t(`importer.fault.${fault}`, { ...limitsIn(format), row });
}

export function wordQuestion({ topic, example, row }: Question, t: Translate): string {
  return t(`importer.question.${topic}`, { example, row });
}

export function wordProblem(
  { row, field, cause }: RowProblem,
  { table, columns }: { table: Table; columns: Columns },
  t: Translate,
  format: Format,
): { where: string; why: string } {
  const column = cause === "extraCells" ? undefined : columns[field];
  const text = tidy(table.rows.find(({ number }) => number === row)?.cells[column ?? -1] ?? "");
  const value = text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;
  return {
    where:
      column === undefined
        ? t("importer.row", { row })
        : t("importer.where", {
            row,
            letter: columnLetter(column),
            heading: table.headings[column] || t(`importer.field.${field}`),
          }),
    why: t(`importer.cause.${cause}`, {
      value,
      instalments: format.number(MAX_INSTALMENTS),
      rate: format.percent(MAX_RATE_PCT),
    }),
  };
}
