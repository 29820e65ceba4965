import type { Translate } from "@/lib/i18n";
import type { Format } from "@/shared/format";
import { MAX_INSTALMENTS, MAX_RATE_PCT } from "@/shared/lending/terms";
import { columnLetter, listed, tidy, type Cell } from "./cells";
import { readDay } from "./dates";
import { isPayment, type Columns } from "./fields";
import { MAX_COLUMNS, MAX_FILE_BYTES, MAX_ROWS, MAX_UNPACKED_BYTES, type FileError } from "./fileError";
import { readAmount } from "./numbers";
import type { Cause, RowProblem } from "./problems";
import type { Answers, Choice, Question } from "./questions";
import type { Table } from "./table";

const MEGABYTE = 1024 * 1024;
const LONGEST_QUOTE = 60;

export function quoted(cell: Cell = ""): string {
  const text = tidy(cell);
  return text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;
}

export function wordRows(numbers: readonly number[], t: Translate): string {
  return numbers.length === 1 ? t("importer.row", { row: numbers[0] }) : t("importer.rows", { rows: listed(numbers) });
}

export function wordCounts(clients: number, loans: number, t: Translate): Record<"clients" | "loans", string> {
  return { clients: t("activity.clients", { count: clients }), loans: t("activity.loans", { count: loans }) };
}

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

/** An answer about notation shows what it would make of the question's example. */
export function wordAnswer(
  answer: NonNullable<Answers[Choice]>,
  { example = "" }: Question,
  t: Translate,
  format: Format,
): string {
  switch (answer) {
    case "dayFirst":
    case "monthFirst":
      return `${t(`importer.answer.${answer}`)}: ${format.day(readDay(example, answer) ?? "")}`;
    case ",":
    case ".":
      return `${answer === "," ? t("importer.answer.comma") : t("importer.answer.point")}: ${format.money(readAmount(example, answer) ?? 0)}`;
    case "percent":
    case "fraction":
      return format.percent(Number(example.replace(",", ".")) * (answer === "fraction" ? 100 : 1), 4);
    case "daily":
    case "weekly":
    case "biweekly":
    case "monthly":
      return t(`loans.frequency.${answer}`);
    case "day":
    case "week":
    case "month":
    case "year":
      return t(`loans.ratePeriod.${answer}`);
    case "flat":
    case "declining":
    case "compound":
    case "interest_only":
      return t(`loans.method.${answer}`);
    default:
      return t(`importer.answer.${answer}`);
  }
}

export function wordCause(cause: Cause, cell: Cell | undefined, t: Translate, format: Format): string {
  const limits = { instalments: format.number(MAX_INSTALMENTS), rate: format.percent(MAX_RATE_PCT) };
  return t(`importer.cause.${cause}`, { value: quoted(cell), ...limits });
}

export function wordProblem(
  { row, field, cause }: RowProblem,
  { table, columns }: { table: Table; columns: Columns },
  t: Translate,
  format: Format,
): { where: string; why: string } {
  const column = cause === "extraCells" ? undefined : columns[field];
  const cell = table.rows.find(({ number }) => number === row)?.cells[column ?? -1];
  return {
    where:
      column === undefined
        ? t("importer.row", { row })
        : t("importer.where", {
            row,
            letter: columnLetter(column),
            heading: table.headings[column] || t(`importer.field.${isPayment(field) ? "paid" : field}`),
          }),
    why: wordCause(cause, cell, t, format),
  };
}
