import { tidy } from "./cells";
import type { LoanRow } from "./loanRow";
import type { Ask } from "./questions";
import { readInstalments } from "./readInstalments";
import { readInterest } from "./readInterest";
import { readProgress } from "./readProgress";
import type { RowCells } from "./rowCells";
import { saysRepaid } from "./words";

/** "Paid" may only mean this month's instalment, so it is asked about unless the figures agree. */
function isRepaid(loan: LoanRow, cells: RowCells, ask: Ask): boolean {
  const status = cells.cell("status") ?? "";
  if (!saysRepaid(status)) return false;
  const { paid = 0, paidCount, count, total = Infinity } = loan;
  if (cells.amount("balance") === 0 || paidCount === count || paid >= total) return true;
  return ask("markedRepaid", tidy(status)) === "repaid";
}

/** Undefined when the row has a problem, or waits for a figure that was asked for. */
export function readLoan(cells: RowCells, ask: Ask): LoanRow | undefined {
  const principal = cells.amount("principal") ?? cells.fail("principal", "empty");
  if (principal === 0) cells.fail("principal", "zero");
  const instalments = readInstalments(cells, ask);
  const figures = {
    total: cells.amount("total"),
    interest: cells.amount("interest"),
    instalment: cells.amount("instalment") ?? cells.layout.quoted.read(cells.cell("count") ?? ""),
    ...readProgress(cells, instalments?.count ?? Infinity, ask),
  };
  const amount = cells.amount("balance");
  if (cells.problems.length > 0 || !principal || !instalments) return undefined;
  const loan = readInterest({ principal, method: "flat", ...figures, ...instalments }, cells, ask);
  if (!loan) return undefined;
  if (isRepaid(loan, cells, ask)) return { ...loan, repaid: true };

  if (amount !== undefined) {
    const byPeriod = loan.rate && loan.rate.basis !== "loan";
    return { ...loan, balance: { amount, is: byPeriod ? ask("balanceIs") : "everything" } };
  }
  // An empty cell for what is left could be a loan paid off or one not begun.
  const saysPaid =
    cells.hasColumn("paid") || cells.hasColumn("paidCount") || (loan.paid ?? loan.paidCount) !== undefined;
  const left = (["balance", "leftCount"] as const).find((field) => cells.hasColumn(field));
  return left && !saysPaid ? cells.fail(left, "empty") : loan;
}
