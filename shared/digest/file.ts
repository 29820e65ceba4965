import { stateOf, type LoanState } from "@/shared/lending/replay";
import { compareEvents, runLoan, type Run } from "@/shared/lending/run";
import type { DatedTerms } from "@/shared/lending/terms";
import type { Day, Id } from "@/shared/primitives";
import type { Loan, LoanEntry, LoanFile, MoneyEntry, Payment } from "@/shared/records";

export function datedTermsOf(loan: Loan): DatedTerms {
  return { ...loan.terms, dueDates: loan.dueDates };
}

export function moneyEntriesOf(file: LoanFile): MoneyEntry[] {
  return file.entries.filter((entry) => entry.kind !== "visit");
}

/** Newest first, voided ones included. */
export function paymentsOf(file: LoanFile): Payment[] {
  return file.entries.filter((entry) => entry.kind === "payment").sort((a, b) => compareEvents(b, a));
}

export function paymentIn(file: LoanFile | undefined, id: Id): Payment | undefined {
  return file?.entries.find((entry): entry is Payment => entry.id === id && entry.kind === "payment");
}

export function dayOfEntry(entry: LoanEntry): Day {
  return entry.kind === "visit" ? entry.day : entry.paidOn;
}

export function runFile(file: LoanFile, asOf?: Day): Run<MoneyEntry> {
  return runLoan(datedTermsOf(file.loan), moneyEntriesOf(file), asOf);
}

/** With no `asOf` every entry counts, and the state is that of the last one's day. */
export function replayFile(file: LoanFile, asOf?: Day): LoanState {
  return stateOf(runFile(file, asOf));
}

/** Today, or the day of a later entry: a slow clock must not hide a payment. */
export function presentDayOf(file: LoanFile, today: Day): Day {
  return moneyEntriesOf(file).reduce(
    (day, entry) => (!entry.voidedAt && entry.paidOn > day ? entry.paidOn : day),
    today,
  );
}

export function replayToday(file: LoanFile, today: Day): LoanState {
  return replayFile(file, presentDayOf(file, today));
}

export function isOpen(file: LoanFile): boolean {
  return !file.loan.deletedAt && !runFile(file).closed;
}
