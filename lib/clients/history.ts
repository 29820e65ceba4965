import { newestFirst } from "@/lib/loans/list";
import { paidSoFar } from "@/lib/loans/paidSoFar";
import { payingHabit, paymentsOf, promisesOf, replayFile, summaryOf } from "@/shared/digest";
import type { LoanSummary, PayingHabit, PromiseToPay } from "@/shared/digest";
import { visitsOf } from "@/shared/digest/promises";
import { compareEvents, sumOf, type Movement } from "@/shared/lending";
import type { Cents, Day } from "@/shared/primitives";
import type { LoanFile, Payment, Visit } from "@/shared/records";
import { debtOf, type Debt } from "./debt";

interface PaymentLine {
  payment: Payment;
  /** Absent for a voided payment. */
  split?: Movement;
}

export interface VisitLine {
  visit: Visit;
  promise?: PromiseToPay;
}

/** Open loans come first, the oldest on top as on the route. Everything else has the newest first. */
export interface ClientHistory {
  loans: LoanSummary[];
  payments: PaymentLine[];
  visits: VisitLine[];
  debt: Debt;
  paid: Cents;
  habit: PayingHabit;
}

function paymentLines(file: LoanFile): PaymentLine[] {
  const splits = new Map(replayFile(file).payments.map((movement) => [movement.id, movement]));
  return paymentsOf(file).map((payment) => ({ payment, split: splits.get(payment.id) }));
}

function visitLines(file: LoanFile, today: Day): VisitLine[] {
  const promises = new Map(promisesOf(file, today).map((promise) => [promise.visit.id, promise]));
  return visitsOf(file).map((visit) => ({ visit, promise: promises.get(visit.id) }));
}

export function historyOf(clientFiles: readonly LoanFile[], today: Day): ClientHistory {
  const files = clientFiles.filter(({ loan }) => !loan.deletedAt);
  const loans = files.map(summaryOf).sort((a, b) => newestFirst(a.startDate + a.createdAt, b.startDate + b.createdAt));
  return {
    loans: [...loans.filter((loan) => !loan.closed).reverse(), ...loans.filter((loan) => loan.closed)],
    payments: files.flatMap(paymentLines).sort((a, b) => compareEvents(b.payment, a.payment)),
    visits: files
      .flatMap((file) => visitLines(file, today))
      .sort((a, b) => newestFirst(a.visit.day + a.visit.at, b.visit.day + b.visit.at)),
    debt: debtOf(loans, today),
    paid: sumOf(files.map(paidSoFar)),
    habit: payingHabit(files, today),
  };
}
