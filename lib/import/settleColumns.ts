import { isBlank, keyOf, tidy, type Cell } from "./cells";
import { extraNote, hasAny, INTEREST_FIELDS, type Columns, type Field } from "./fields";
import { matchHeading } from "./headings";
import { WORTH_NOTING } from "./headingWords";
import { DECIMAL_MARKS, readAmount, readLength } from "./numbers";
import { readRhythm, saysHowOften, saysRepaid } from "./words";

const ROWS_SAMPLED = 500;

interface Sample {
  headings: readonly string[];
  rows: readonly Cell[][];
  /** Changed in place by each rule. */
  columns: Columns;
}

function textsOf({ rows }: Sample, column = -1): string[] {
  return rows.map((cells) => tidy(cells[column] ?? "")).filter((text) => !isBlank(text));
}

/** The one column whose heading only hints at a field. */
function hinting({ headings }: Sample, field: Field): number | undefined {
  const found = headings.map(matchHeading).flatMap((match, at) => (match?.field === field && match.vague ? at : []));
  return found.length === 1 ? found[0] : undefined;
}

function unusedOf({ headings, columns }: Sample): number[] {
  const used = Object.values(columns);
  return [...headings.keys()].filter((column) => !used.includes(column));
}

/** A bare "Interest" heads rates in some books and sums of money in others. */
function interestInMoney(sample: Sample): void {
  const { headings, columns } = sample;
  const column = hinting(sample, "rate");
  const texts = textsOf(sample, column);
  const isMoney =
    !texts.some((text) => text.includes("%")) &&
    texts.some((text) => /\p{Sc}|^\d{3}|^\D*[1-9]\d?[., ]\d{3}\b/u.test(text));
  if (column === undefined || !isMoney) return;
  if (columns.rate === column) delete columns.rate;
  // "Interés mensual" in money is not the interest of the whole loan.
  if (!keyOf(headings[column]).includes(" ")) columns.interest ??= column;
}

/** "Abono" is what was paid in Colombia, and the instalment in Mexico. */
function paymentAsInstalment(sample: Sample): void {
  const { rows, columns } = sample;
  const column = hinting(sample, "paid");
  if (column === undefined || columns.instalment !== undefined) return;
  const filled = rows.filter((cells) => /[1-9]/.test(String(cells[column] ?? "")));
  const makesTotal = (cells: Cell[]): boolean =>
    DECIMAL_MARKS.some((mark) => {
      const [each = 0, total] = [column, columns.total ?? -1].map((at) => readAmount(cells[at] ?? "", mark));
      const count = readLength(cells[columns.count ?? columns.term ?? -1] ?? "")?.number ?? 0;
      return count > 1 && each * count === total;
    });
  const isLeftOver = columns.paid !== column && !hasAny(columns, INTEREST_FIELDS);
  if (filled.length === 0 || !(isLeftOver || filled.filter(makesTotal).length > rows.length / 2)) return;
  // With nothing else to say what is paid, a young book could really have one instalment paid on most loans.
  if (columns.paid === column) delete columns.paid;
  if (hasAny(columns, ["paid", "paidCount", "balance"])) columns.instalment = column;
}

/** "Paid?" is answered with yes or no. */
function paidAsStatus(sample: Sample): void {
  const { columns } = sample;
  const texts = textsOf(sample, columns.paid);
  if (texts.length === 0 || texts.some((text) => /[\d#]/.test(text))) return;
  if (!textsOf(sample, columns.status).some(saysRepaid)) columns.status = columns.paid;
  delete columns.paid;
}

/** "ID" often only numbers the rows, and would then make two clients of a person with two loans. */
function idAsRowNumber(sample: Sample): void {
  const column = hinting(sample, "idNumber");
  if (sample.columns.idNumber === column && textsOf(sample, column).every((text) => text.replace(/\D/g, "").length < 6))
    delete sample.columns.idNumber;
}

/** "Forma de pago" may hold "weekly" or "cash", and "weekly" may stand under any heading. */
function frequencyByItsWords(sample: Sample): void {
  const { columns } = sample;
  const mostly = (column: number | undefined, holds: (text: string) => unknown): boolean => {
    const texts = textsOf(sample, column);
    return texts.length > 0 && texts.filter(holds).length >= texts.length / 2;
  };
  if (columns.frequency === hinting(sample, "frequency") && !mostly(columns.frequency, readRhythm))
    delete columns.frequency;
  const column = [...unusedOf(sample), columns.paid].find((at) => mostly(at, saysHowOften));
  if (column === columns.paid) delete columns.paid;
  if (column !== undefined && columns.principal !== undefined) columns.frequency ??= column;
}

/** Beside a number of instalments, "Days" may be days late, and "Due date" the next one or the last. */
function dropRivalsOfCount({ columns }: Sample): void {
  if (hasAny(columns, ["count", "term", "instalment"])) delete columns.onlyDueDate;
  if (columns.count !== undefined || columns.principal === undefined) delete columns.term;
}

function keepInNotes(sample: Sample): void {
  for (const column of unusedOf(sample)) {
    const heading = sample.headings[column];
    const isSecond = ["idNumber", "phone", "address", "notes"].includes(matchHeading(heading)?.field ?? "");
    if (isSecond || WORTH_NOTING.test(keyOf(heading))) sample.columns[extraNote(column)] = column;
  }
}

const RULES = [
  dropRivalsOfCount,
  interestInMoney,
  paymentAsInstalment,
  frequencyByItsWords,
  paidAsStatus,
  idAsRowNumber,
  keepInNotes,
];

/** Corrects the match that the headings suggest by what the cells below them hold. */
export function settleColumns(suggested: Columns, headings: readonly string[], rows: readonly Cell[][]): Columns {
  const named = rows.slice(0, ROWS_SAMPLED).filter((cells) => !isBlank(cells[suggested.name ?? 0] ?? ""));
  const sample = { headings, rows: named, columns: { ...suggested } };
  for (const rule of RULES) rule(sample);
  return sample.columns;
}
