import { standingOf, type LoanSummary } from "@/shared/digest";
import type { Day } from "@/shared/primitives";

export const LOAN_TABS = ["open", "overdue", "paid", "writtenOff", "cancelled"] as const;
export type LoanTab = (typeof LOAN_TABS)[number];

export const newestFirst = (a: string, b: string): number => (a < b ? 1 : a > b ? -1 : 0);

const endingOf = ({ closed, closedBy }: LoanSummary): LoanTab | undefined =>
  closedBy === "writeOff" ? "writtenOff" : closed;

/** Open loans newest first, overdue ones longest overdue first, and closed ones by their last entry. */
export function loansInTab(loans: readonly LoanSummary[], tab: LoanTab, today: Day): LoanSummary[] {
  if (tab === "open") return loans.filter((loan) => !loan.closed).sort((a, b) => newestFirst(a.createdAt, b.createdAt));
  if (tab !== "overdue") {
    return loans.filter((loan) => endingOf(loan) === tab).sort((a, b) => newestFirst(a.lastActiveOn, b.lastActiveOn));
  }
  return loans
    .map((loan) => ({ loan, daysLate: standingOf(loan, today).daysLate }))
    .filter(({ daysLate }) => daysLate > 0)
    .sort((a, b) => b.daysLate - a.daysLate)
    .map(({ loan }) => loan);
}
