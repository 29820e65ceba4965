import { mapInTurns, type Progress } from "@/lib/documents/progress";
import { isBlank, tidy, type Cell } from "./cells";
import { DATE_ORDERS, readDay } from "./dates";
import {
  AMOUNT_FIELDS,
  DATE_FIELDS,
  extraNote,
  hasAny,
  LOAN_FIELDS,
  PROGRESS_FIELDS,
  type Columns,
  type Field,
} from "./fields";
import { columnReaders, type ColumnReader } from "./notation";
import { DECIMAL_MARKS, readAmount } from "./numbers";
import type { RowProblem } from "./problems";
import { CHOICES, isFigure, TOPICS, type Answers, type Ask, type Choice, type Question, type Topic } from "./questions";
import { readRow, type BookRow } from "./readRow";
import type { Layout } from "./rowCells";
import type { Table } from "./table";

export type NeededColumn = "name" | "principal" | "startDate";

export interface Reading {
  missing: NeededColumn[];
  /** Answered ones too. While any is unanswered, `rows` and `problems` are not to be trusted. */
  questions: Question[];
  rows: BookRow[];
  problems: RowProblem[];
}

function missingColumns(columns: Columns): NeededColumn[] {
  const needed: NeededColumn[] = hasAny(columns, LOAN_FIELDS) ? ["name", "principal", "startDate"] : ["name"];
  return needed.filter((field) => columns[field] === undefined);
}

export async function readBook(
  table: Table,
  columns: Columns,
  answers: Answers,
  progress: Progress = () => {},
): Promise<Reading> {
  const reading: Reading = { missing: missingColumns(columns), questions: [], rows: [], problems: [] };
  if (reading.missing.length > 0) return reading;

  const hasLoans = hasAny(columns, LOAN_FIELDS);
  const raised = new Map<Topic, Question>();
  const askAt =
    (row?: number): Ask =>
    (topic: Topic, example?: string) => {
      if (!raised.has(topic)) raised.set(topic, { topic, example, row });
      return (answers[topic] ?? (isFigure(topic) ? undefined : CHOICES[topic][0])) as never;
    };
  const cellsOf = (column?: number): Cell[] =>
    column === undefined ? [] : table.rows.map(({ cells }) => cells[column] ?? "");

  function byField<Name extends Field, Value>(
    fields: readonly Name[],
    topic: Choice,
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
    extraNotes: [...table.headings.keys()].filter((column) => extraNote(column) in columns),
    amounts: byField(AMOUNT_FIELDS, "decimalMark", (cells) =>
      columnReaders(cells, DECIMAL_MARKS, readAmount, answers.decimalMark),
    ),
    days: byField(hasLoans ? DATE_FIELDS : [], "dateOrder", (cells) =>
      columnReaders(cells, DATE_ORDERS, readDay, answers.dateOrder),
    ),
  };

  if (hasLoans && !hasAny(columns, PROGRESS_FIELDS)) {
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
  reading.questions = TOPICS.flatMap((topic) => raised.get(topic) ?? []);
  return reading;
}
