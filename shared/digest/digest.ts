import type { LoanFile } from "@/shared/records";
import { runFile } from "./file";
import { linesOf } from "./ledger";
import { summarise } from "./summary";
import { dayTotalsOf } from "./totals";
import type { DayTotal, LedgerLine, LoanSummary } from "./types";

/** Raise it when the same file would give another digest: devices then rebuild their caches. */
export const DIGEST_VERSION = 2;

export interface LoanDigest {
  summary: LoanSummary;
  lines: LedgerLine[];
  totals: DayTotal[];
}

/** Everything that is cached about a loan, from one replay and with no clock. */
export function digestLoan(file: LoanFile): LoanDigest {
  const run = runFile(file);
  const lines = linesOf(file.loan, run);
  return { summary: summarise(file, run), lines, totals: file.loan.deletedAt ? [] : dayTotalsOf(lines, run) };
}
