import { standingOf } from "@/shared/digest";
import type { LoanSummary } from "@/shared/digest/types";
import type { Cents, Day, Id } from "@/shared/primitives";

export interface Debt {
  /** Absent when no loan is open. */
  status?: "active" | "overdue";
  balance: Cents;
  amountDue: Cents;
}

/** What a client owes over all their loans. */
export function debtOf(loans: readonly LoanSummary[], day: Day): Debt {
  const debt: Debt = { balance: 0, amountDue: 0 };
  for (const loan of loans) {
    if (loan.closed) continue;
    const { status, balance, amountDue } = standingOf(loan, day);
    debt.status = status === "overdue" ? status : (debt.status ?? "active");
    debt.balance += balance;
    debt.amountDue += amountDue;
  }
  return debt;
}

export function openLoansByClient(loans: Iterable<LoanSummary>): Map<Id, LoanSummary[]> {
  const byClient = new Map<Id, LoanSummary[]>();
  for (const loan of loans) {
    if (loan.closed) continue;
    const others = byClient.get(loan.clientId);
    if (others) others.push(loan);
    else byClient.set(loan.clientId, [loan]);
  }
  return byClient;
}
