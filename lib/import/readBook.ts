import { mapInTurns, type Progress } from "@/lib/documents/progress";
import { isBlank, tidy, type Cell } from "./cells";
import { DATE_ORDERS, readDay } from "./dates";
import {
  AMOUNT_FIELDS,
  DATE_FIELDS,
  FIELDS,
  INTEREST_FIELDS,
  LOAN_FIELDS,
  PROGRESS_FIELDS,
  type Columns,
  type Field,
} from "./fields";
import { columnReaders, type ColumnReader } from "./notation";
import { DECIMAL_MARKS, readAmount } from "./numbers";
import type { RowProblem } from "./problems";
import { QUESTIONS, type Answers, type Ask, type Question, type Topic } from "./questions";
import { readClient, type ClientRow } from "./readClient";
import { readLoan, type LoanRow } from "./readLoan";
import { RowCells, type Layout } from "./rowCells";
import type { Table, TableRow } from "./table";

export interface BookRow {
  number: number;
  client: ClientRow;
  loan?: LoanRow;
}

export type NeededColumn = "name" | "principal" | "interest" | "count" | "startDate";

export interface Reading {
  missing: NeededColumn[];
  /** Answered ones too. While any is unanswered, `rows` and `problems` are not to be trusted. */
  questions: Question[];
  rows: BookRow[];
  problems: RowProblem[];
}

const hasAny = (columns: Columns, fields: readonly Field[]): boolean =>
  fields.some((field) => columns[field] !== undefined);

function missingColumns(columns: Columns): NeededColumn[] {
  const has = (...fields: Field[]): boolean => hasAny(columns, fields);
  const found: Record<NeededColumn, boolean> = {
    name: has("name"),
    principal: has("principal"),
    interest: has(...INTEREST_FIELDS),
    count: has("count") || (has("total") && has("instalment")),
    startDate: has("startDate"),
  };
  const needed = hasLoans(columns) ? (Object.keys(found) as NeededColumn[]) : (["name"] as const);
  return needed.filter((column) => !found[column]);
}

/** A date alone is no sign of loans: a list of clients often says when each one joined. */
export function hasLoans(columns: Columns): boolean {
  return hasAny(
    columns,
    LOAN_FIELDS.filter((field) => field !== "startDate"),
  );
}

function readRow(row: TableRow, layout: Layout, ask: Ask): BookRow | RowProblem[] {
  const cells = new RowCells(row, layout);
  const withLoans = hasLoans(layout.columns);
  const filled = FIELDS.filter((field) => field !== "notes" && cells.has(field));
  // Formulas that were filled down past the last client leave rows of zeros and errors.
  if (filled.every((field) => /^(#.+|\D{0,4}0([.,]0+)?%?)$/.test(tidy(cells.cell(field) ?? "")) && field !== "name"))
    return [];
  // A separator inside a cell with no quotes moves every later cell along.
  if (row.cells.slice(layout.headings.length).some(tidy)) cells.fail("name", "extraCells");
  // Among loans, a lone text is more often a section title or a footnote than a client.
  if (withLoans && filled.length === 1 && cells.has("name")) cells.fail("name", "nameOnly");
  if (cells.problems.length > 0) return cells.problems;

  const client = readClient(cells);
  const loan = withLoans && LOAN_FIELDS.some((field) => filled.includes(field)) ? readLoan(cells, ask) : undefined;
  return cells.problems.length > 0 ? cells.problems : { number: row.number, client, loan };
}

export async function readBook(
  table: Table,
  columns: Columns,
  answers: Answers,
  progress: Progress = () => {},
): Promise<Reading> {
  const reading: Reading = { missing: missingColumns(columns), questions: [], rows: [], problems: [] };
  if (reading.missing.length > 0) return reading;

  const raised = new Map<Topic, Question>();
  const askAt =
    (row?: number): Ask =>
    (topic, example) => {
      if (!raised.has(topic)) raised.set(topic, { topic, example, row });
      return (answers[topic] ?? QUESTIONS[topic][0]) as never;
    };
  const cellsOf = (column?: number): Cell[] =>
    column === undefined ? [] : table.rows.map(({ cells }) => cells[column] ?? "");

  function byField<Name extends Field, Value>(
    fields: readonly Name[],
    topic: Topic,
    readersOf: (cells: Cell[][]) => ColumnReader<Value>[],
  ): Record<Name, ColumnReader<Value>> {
    const cells = fields.map((field) => cellsOf(columns[field]));
    const entries = readersOf(cells).map((reader, index) => {
      const { doubt } = reader;
      if (doubt !== undefined) askAt(table.rows[cells[index].indexOf(doubt)].number)(topic, tidy(doubt));
      return [fields[index], reader];
    });
    return Object.fromEntries(entries);
  }
  const layout: Layout = {
    headings: table.headings,
    ratesMayBeFractions: cellsOf(columns.rate).every(
      (cell) => isBlank(cell) || /^(0?([.,]\d+)?|1([.,]0+)?)$/.test(tidy(cell)),
    ),
    columns,
    amounts: byField(AMOUNT_FIELDS, "decimalMark", (cells) =>
      columnReaders(cells, DECIMAL_MARKS, readAmount, answers.decimalMark),
    ),
    days: byField(hasLoans(columns) ? DATE_FIELDS : [], "dateOrder", (cells) =>
      columnReaders(cells, DATE_ORDERS, readDay, answers.dateOrder),
    ),
  };

  if (hasLoans(columns) && !hasAny(columns, PROGRESS_FIELDS)) {
    // What was paid may be under a heading that is not known, and every loan would then come in overdue.
    const used = new Set(Object.values(columns));
    const figures = table.headings.filter(
      (heading, column) =>
        heading &&
        !used.has(column) &&
        cellsOf(column).some((cell) => DECIMAL_MARKS.some((mark) => readAmount(cell, mark))),
    );
    if (figures.length > 0) askAt()("progress", figures.join(", "));
  }

  const results = (await mapInTurns(table.rows, (row) => readRow(row, layout, askAt(row.number)), progress)).flat();
  reading.rows = results.filter((result) => "client" in result);
  reading.problems = results.filter((result) => "cause" in result);
  reading.questions = (Object.keys(QUESTIONS) as Topic[]).flatMap((topic) => raised.get(topic) ?? []);
  return reading;
}
