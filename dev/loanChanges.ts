import type { BodyOf, ChangeOf } from "@/shared/changes";
import { previewPayment, replayFile } from "@/shared/digest";
import type { Id, Instant } from "@/shared/primitives";
import type { LoanFile } from "@/shared/records";
import { change } from "./apiClient";

type PaymentBody = BodyOf<"payment.take">;
export type PaymentFacts = Pick<PaymentBody, "amount" | "paidOn" | "collectorId" | "receiptPrefix" | "receiptNo"> &
  Partial<PaymentBody>;

/** The file that a new loan starts, to work out its payments' receipts from. */
export function fileOfNewLoan({ body, at }: ChangeOf<"loan.create">, createdBy: Id): LoanFile {
  return { loan: { type: "loan", ...body, revision: 0, createdBy, createdAt: at }, entries: [] };
}

/** A payment with the receipt figures that Quick Pay would give it. It is added to `file`, for the next one. */
export function payInto(file: LoanFile, facts: PaymentFacts, at: Instant): ChangeOf<"payment.take"> {
  const terms = {
    allocation: "both" as const,
    covers: facts.covers ?? replayFile(file, facts.paidOn).dueCount,
    ...facts,
  };
  const preview = previewPayment(file, terms);
  // A second phone that has not yet seen the loan closed still takes the money.
  const receipt = preview.refusal
    ? { toPrincipal: facts.amount, toInterest: 0, balance: 0, stillDue: 0 }
    : preview.receipt;
  const body = { loanId: file.loan.id, tender: "cash" as const, receipt, ...terms };
  const payment = change("payment.take", { loanRevision: file.loan.revision, ...body }, { at });
  file.entries.push({
    type: "entry",
    kind: "payment",
    id: payment.id,
    paidAt: at,
    createdBy: facts.collectorId,
    ...body,
  });
  return payment;
}
