import type { Id } from "@/shared/primitives";
import type { Loan, LoanEntry, LoanFile } from "@/shared/records";
import type { BookReader } from "./types";

export async function filesOf(book: BookReader, loans: Loan[]): Promise<LoanFile[]> {
  const files = new Map<Id, LoanFile>(loans.map((loan) => [loan.id, { loan, entries: [] }]));
  for (const entry of await book.entries([...files.keys()])) files.get(entry.loanId)?.entries.push(entry);
  return [...files.values()];
}

export async function fileOf(book: BookReader, loan: Loan): Promise<LoanFile> {
  return { loan, entries: await book.entries([loan.id]) };
}

/** The entry that carried an older loan's balance into this one, voided or not. */
export async function renewalThatOpened(book: BookReader, { id, renews }: Loan): Promise<LoanEntry | undefined> {
  const entries = renews ? await book.entries([renews.loanId]) : [];
  return entries.find((entry) => entry.kind === "renewal" && entry.renewedAs === id);
}

const MONEY_MOVED: LoanEntry["kind"][] = ["payment", "refund", "renewal", "writeOff", "discount", "waiver"];

/** While this holds a loan cannot be edited or deleted. An opening amount is part of the form, so it does not count. */
export function hasStandingPayments(entries: readonly LoanEntry[]): boolean {
  return entries.some((entry) => !entry.voidedAt && MONEY_MOVED.includes(entry.kind));
}
