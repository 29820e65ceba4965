import { isBlank, keyOf, type Cell } from "./cells";
import { extraNote, hasAny, type Columns } from "./fields";
import { matchHeading } from "./headings";
import { WORTH_NOTING } from "./headingWords";
import { hinting, textsOf, unusedOf, type Sample } from "./sample";
import { countAsProgress, paidAsStatus, paidInParts, paymentAsInstalment } from "./settleProgress";
import { periodWithin, readRhythm, rhythmWithin, saysHowOften } from "./words";

const ROWS_SAMPLED = 500;

/** A bare "Interest" heads rates in some books and sums of money in others. */
function interestInMoney(sample: Sample): void {
  const { headings, columns } = sample;
  const column = hinting(sample, "rate");
  const texts = textsOf(sample, column);
  const isMoney =
    !texts.some((text) => text.includes("%")) &&
    texts.some((text) => /\p{Sc}|^(S\/|Rs|KSh)|^\D{0,4}\d{3}|^\D*[1-9]\d?[., ]\d{3}\b/iu.test(text));
  if (column === undefined || !isMoney) return;
  if (columns.rate === column) delete columns.rate;
  // "Interés mensual" in money is not the interest of the whole loan.
  if (!periodWithin(headings[column]) && !rhythmWithin(headings[column])) columns.interest ??= column;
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
  const column = [...unusedOf(sample), columns.paid, columns.term].find((at) => mostly(at, saysHowOften));
  for (const field of ["paid", "term"] as const) if (column === columns[field]) delete columns[field];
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
  countAsProgress,
  interestInMoney,
  paymentAsInstalment,
  frequencyByItsWords,
  paidAsStatus,
  idAsRowNumber,
  paidInParts,
  keepInNotes,
];

/** Corrects the match that the headings suggest by what the cells below them hold. */
export function settleColumns(suggested: Columns, headings: readonly string[], rows: readonly Cell[][]): Columns {
  const named = rows.slice(0, ROWS_SAMPLED).filter((cells) => !isBlank(cells[suggested.name ?? 0] ?? ""));
  const sample = { headings, rows: named, columns: { ...suggested } };
  for (const rule of RULES) rule(sample);
  return sample.columns;
}
