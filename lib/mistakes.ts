import { awaitsOwner } from "@/lib/documents/receipt";
import type { LoanSummary } from "@/shared/digest";
import type { LoanFile } from "@/shared/records";

/** Whether a payment on the loan is marked as a mistake, and waits for the Owner. */
export function hasMistake({ concerns }: LoanSummary): boolean {
  return concerns?.some(({ kind }) => kind === "voidRequest") ?? false;
}

/** A loan that a mistaken payment paid off must still take the right one. */
export function takesPayments(loan: LoanSummary): boolean {
  return !loan.closed || (loan.closedBy === "payment" && hasMistake(loan));
}

/**
 * The loan as its client knows it. A mistake counts in the book until the Owner voids it, but the payment that
 * replaces it is priced, and its receipt written, as if it had never been made.
 */
export function withoutMistakes(file: LoanFile): LoanFile {
  const entries = file.entries.filter((entry) => entry.kind !== "payment" || !awaitsOwner(entry));
  return entries.length === file.entries.length ? file : { ...file, entries };
}
