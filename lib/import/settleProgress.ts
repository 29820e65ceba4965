import { keyOf, type Cell } from "./cells";
import { hasAny, INTEREST_FIELDS, payment, PROGRESS_FIELDS } from "./fields";
import { headsOnePayment } from "./headings";
import { PAID_APART } from "./headingWords";
import { DECIMAL_MARKS, readAmount, readLength, readOutOf } from "./numbers";
import { hinting, textsOf, unusedOf, type Sample } from "./sample";
import { saysRepaid } from "./words";

interface Sums {
  each: number;
  principal: number;
  total: number;
  count: number;
}

const makesTotal = ({ each, count, total }: Sums): boolean => count > 1 && each * count === total;

/** For a row that lacks the total or the count, and so proves nothing. */
function mayBeInstalment({ each, principal, count, total }: Sums): boolean {
  if (!total) return count > 1 && each * count > principal && each * count <= 2 * principal;
  return !count && each < total && total % each === 0;
}

/** "Abono" is what was paid in Colombia, and the instalment in Mexico. */
export function paymentAsInstalment(sample: Sample): void {
  const { rows, columns } = sample;
  const column = hinting(sample, "paid");
  if (column === undefined || columns.instalment !== undefined) return;
  const filled = rows.filter((cells) => /[1-9]/.test(String(cells[column] ?? "")));
  const sumsOf = (cells: Cell[]): Sums[] =>
    DECIMAL_MARKS.map((mark) => {
      const [each, principal, total] = [column, columns.principal, columns.total].map(
        (at = -1) => readAmount(cells[at] ?? "", mark) ?? 0,
      );
      return {
        each,
        principal,
        total,
        count: readLength(cells[columns.count ?? columns.term ?? -1] ?? "")?.number ?? 0,
      };
    });
  const mostly = (holds: (sums: Sums) => boolean): boolean =>
    filled.filter((cells) => sumsOf(cells).some(holds)).length > rows.length / 2;
  const isLeftOver = filled.length > 0 && columns.paid !== column && !hasAny(columns, INTEREST_FIELDS);
  const isInstalment = isLeftOver || mostly(makesTotal);
  // Beside a balance, a wrong guess shows as rows that do not add up.
  const isDoubtful = columns.balance === undefined && mostly(mayBeInstalment);
  if (columns.paid === column && (isInstalment || isDoubtful)) delete columns.paid;
  // With nothing else to say what is paid, a young book could really have one instalment paid on most loans.
  if (isInstalment && hasAny(columns, PROGRESS_FIELDS)) columns.instalment = column;
}

/** "Paid?" is answered with yes or no. */
export function paidAsStatus(sample: Sample): void {
  const { columns } = sample;
  const texts = textsOf(sample, columns.paid);
  if (texts.length === 0 || texts.some((text) => /[\d#]/.test(text))) return;
  if (!textsOf(sample, columns.status).some(saysRepaid)) columns.status = columns.paid;
  delete columns.paid;
}

/** "Cuotas" over "8/13" says how far each loan has got. */
export function countAsProgress(sample: Sample): void {
  const { columns } = sample;
  const texts = textsOf(sample, columns.count);
  if (columns.paidCount !== undefined || texts.filter(readOutOf).length < Math.max(1, texts.length)) return;
  columns.paidCount = columns.count;
  delete columns.count;
}

/** What is paid may be spread over a column for each payment, or over principal and interest. */
export function paidInParts(sample: Sample): void {
  const { headings, columns } = sample;
  if (columns.principal === undefined || columns.paid !== undefined) return;
  const unused = unusedOf(sample);
  const apart = unused.filter((column) => PAID_APART.test(keyOf(headings[column])));
  const run = hasAny(columns, PROGRESS_FIELDS) ? [] : unused.filter((column) => headsOnePayment(headings[column]));
  for (const column of [apart, run].find((parts) => parts.length > 1) ?? []) columns[payment(column)] = column;
}
