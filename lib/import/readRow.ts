import { tidy } from "./cells";
import { AMOUNT_FIELDS, hasAny, LOAN_FIELDS, type Field } from "./fields";
import type { LoanRow } from "./loanRow";
import type { RowProblem } from "./problems";
import type { Ask } from "./questions";
import { readClient, type ClientRow } from "./readClient";
import { readLoan } from "./readLoan";
import { RowCells, type Layout } from "./rowCells";
import type { TableRow } from "./table";

export interface BookRow {
  number: number;
  client: ClientRow;
  loan?: LoanRow;
}

// Rows made ready for the next client have the usual rate and frequency filled down, and formulas that give zeros and
// errors. Only these fields show that a row is in use.
const OWN_TO_CLIENT = ["surname", "idNumber", "phone", "address"] as const;
const OWN_TO_LOAN = [...AMOUNT_FIELDS, "paidCount", "startDate"] as const;
const IDLE_FORMULA = /^(#.+|\D{0,4}(0([.,]0+)?|-)\D{0,2})?$/;

/** A row's client and loan, or its problems. A row that is not in use has neither. */
export function readRow(row: TableRow, layout: Layout, ask: Ask): BookRow | RowProblem[] {
  const cells = new RowCells(row, layout);
  const says = (field: Field): boolean => !IDLE_FORMULA.test(tidy(cells.cell(field) ?? ""));
  const amongLoans = hasAny(layout.columns, LOAN_FIELDS);
  const hasLoan = amongLoans && (OWN_TO_LOAN.some(says) || (cells.has("name") && cells.has("principal")));
  if (!cells.has("name") && !hasLoan && !OWN_TO_CLIENT.some(says)) return [];

  // A separator inside a cell with no quotes moves every later cell along.
  if (row.cells.slice(layout.headings.length).some(tidy)) cells.fail("name", "extraCells");
  // Among loans, a lone text is more often a section title or a footnote than a client.
  const isLone = !OWN_TO_CLIENT.some(says) && !cells.has("area") && !cells.has("collector");
  if (amongLoans && !hasLoan && isLone) cells.fail("name", "nameOnly");
  if (cells.problems.length > 0) return cells.problems;

  const client = readClient(cells);
  const loan = hasLoan ? readLoan(cells, ask) : undefined;
  return cells.problems.length > 0 ? cells.problems : { number: row.number, client, loan };
}
