import type { Movement } from "@/shared/lending";
import type { Run } from "@/shared/lending/run";
import type { Day } from "@/shared/primitives";
import type { Loan, LoanFile, MoneyEntry } from "@/shared/records";
import { runFile } from "./file";
import type { LedgerLine } from "./types";

function lentLine({ id, clientId, terms, handedOver, renews }: Loan): LedgerLine {
  const { principal } = terms;
  const day: Day = handedOver?.day ?? terms.startDate;
  const line = { id, loanId: id, clientId, day, amount: principal, principal, interest: 0, charges: 0, credit: 0 };
  if (!handedOver) return { ...line, kind: "lent" };
  const { memberId: takenBy, tender } = handedOver;
  return { ...line, kind: "lent", takenBy, tender, handedOver: principal - (renews?.balance ?? 0) };
}

function lineOf(loan: Loan, movement: Movement<MoneyEntry>): LedgerLine | undefined {
  const { event, toPrincipal, toInterest, toCharges, toCredit } = movement;
  if (event.kind === "datesMoved") return undefined;
  const payment = event.kind === "payment" ? event : undefined;
  const refund = event.kind === "refund" ? event : undefined;
  return {
    id: event.id,
    loanId: loan.id,
    clientId: loan.clientId,
    day: event.paidOn,
    kind: event.kind,
    amount: refund ? refund.amount : toPrincipal + toInterest + toCharges + toCredit,
    principal: toPrincipal,
    interest: toInterest,
    charges: toCharges,
    credit: toCredit,
    payment,
    takenBy: payment ? payment.collectorId : refund?.memberId,
    tender: (payment ?? refund)?.tender,
  };
}

export function linesOf(loan: Loan, run: Run<MoneyEntry>): LedgerLine[] {
  if (loan.deletedAt) return [];
  const lines = [lentLine(loan)];
  for (const movement of run.movements) {
    const line = lineOf(loan, movement);
    if (line) lines.push(line);
  }
  return lines;
}

export function ledgerOf(file: LoanFile): LedgerLine[] {
  return linesOf(file.loan, runFile(file));
}
