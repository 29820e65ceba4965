import { mapInTurns, type Progress } from "@/lib/documents/progress";
import { isBlank, listed, tidy, type Cell } from "./cells";
import { DATE_ORDERS, readDay } from "./dates";
import {
  AMOUNT_FIELDS,
  DATE_FIELDS,
  extraNote,
  hasAny,
  isPayment,
  LOAN_FIELDS,
  PROGRESS_FIELDS,
  type Columns,
} from "./fields";
import { columnReaders, type ColumnReader } from "./notation";
import { DECIMAL_MARKS, readAmount, readQuoted } from "./numbers";
import type { RowProblem } from "./problems";
import { CHOICES, isFigure, TOPICS, type Answers, type Ask, type Choice, type Question, type Topic } from "./questions";
import { readRow, type BookRow } from "./readRow";
import type { Layout } from "./rowCells";
import type { Table } from "./table";
import { saysRepaid } from "./words";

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

  function byField<Name extends keyof Columns, Value>(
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
  const matched = hasLoans ? Object.keys(columns).filter(isPayment) : [];
  const paymentHeadings = listed(matched.map((field) => table.headings[columns[field] ?? -1]));
  // Such columns could also be what falls due, or only this month's payments.
  const payments = matched.length > 0 && askAt()("payments", paymentHeadings) === "addUp" ? matched : [];
  const layout: Layout = {
    headings: table.headings,
    ratesMayBeFractions: cellsOf(columns.rate).every(
      (cell) => isBlank(cell) || /^(0?([.,]\d+)?|1([.,]0+)?)$/.test(tidy(cell)),
    ),
    columns,
    extraNotes: [...table.headings.keys()].filter((column) => extraNote(column) in columns),
    payments,
    amounts: byField([...AMOUNT_FIELDS, ...payments], "decimalMark", (cells) =>
      columnReaders(cells, DECIMAL_MARKS, readAmount, answers.decimalMark),
    ),
    quoted: byField(["count"], "decimalMark", (cells) =>
      columnReaders(cells, DECIMAL_MARKS, readQuoted, answers.decimalMark),
    ).count,
    days: byField(hasLoans ? DATE_FIELDS : [], "dateOrder", (cells) =>
      columnReaders(cells, DATE_ORDERS, readDay, answers.dateOrder),
    ),
  };

  if (hasLoans && payments.length === 0 && !hasAny(columns, PROGRESS_FIELDS)) {
    // What was paid may be under a heading that is not known, and every loan would then come in overdue.
    const used = new Set(Object.values(columns));
    const figures = table.headings.filter(
      (heading, column) =>
        heading &&
        !used.has(column) &&
        [...new Set(cellsOf(column))].some(
          (cell) => saysRepaid(cell) || DECIMAL_MARKS.some((mark) => readAmount(cell, mark)),
        ),
    );
    if (figures.length > 0) askAt()("progress", listed(figures));
  }

  const results = (await mapInTurns(table.rows, (row) => readRow(row, layout, askAt(row.number)), progress)).flat();
  reading.rows = results.filter((result) => "client" in result);
  reading.problems = results.filter((result) => "cause" in result);
  reading.questions = TOPICS.flatMap((topic) => raised.get(topic) ?? []);
  return reading;
}
