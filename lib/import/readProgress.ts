import { keyOf } from "./cells";
import type { LoanRow } from "./loanRow";
import { readPaidCount } from "./numbers";
import type { Ask } from "./questions";
import type { RowCells } from "./rowCells";
import { saysRepaid } from "./words";

type Progress = Pick<LoanRow, "paid" | "paidCount">;

/** A card with a column for each payment holds amounts, or a tick for each instalment. A cross may mean either thing. */
function fromPayments(cells: RowCells, ask: Ask): Progress {
  const progress = { paid: 0, paidCount: 0 };
  for (const field of cells.layout.payments) {
    const cell = cells.cell(field);
    if (cell === undefined) continue;
    if (!saysRepaid(cell)) progress.paid += cells.amount(field) ?? 0;
    else if (keyOf(cell) !== "x" || ask("cross", String(cell)) === "instalmentPaid") progress.paidCount += 1;
    if (progress.paid > 0 && progress.paidCount > 0) return cells.fail(field, "marksAmongAmounts") ?? {};
  }
  return progress.paidCount > 0 ? { paidCount: progress.paidCount } : { paid: progress.paid };
}

function paidCountOf(cells: RowCells, count: number): number | undefined {
  const left = cells.read("leftCount", readPaidCount, "notCount");
  if (left === undefined || cells.has("paidCount")) return cells.read("paidCount", readPaidCount, "notCount");
  return left > count ? cells.fail("leftCount", "overCount") : count - left;
}

/** What a row says is paid on a loan of `count` instalments. */
export function readProgress(cells: RowCells, count: number, ask: Ask): Progress {
  const stated = { paid: cells.amount("paid"), paidCount: paidCountOf(cells, count) };
  if (cells.layout.payments.length === 0) return stated;
  const { paid, paidCount = stated.paidCount } = fromPayments(cells, ask);
  return { paid: paid === undefined ? stated.paid : paid + (stated.paid ?? 0), paidCount };
}
