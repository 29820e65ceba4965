import { isOpen } from "@/shared/digest";
import type { Id } from "@/shared/primitives";
import type { Client, Loan } from "@/shared/records";
import { broughtBack } from "./edits";
import { aboutLoan, entryParts } from "./entryParts";
import { loanInScope, requireHands, requireRight } from "./guards";
import { fileOf } from "./loanFiles";
import { refuseUnless } from "./refusal";
import type { RuleContext, Rules } from "./types";

async function openLoanToManage(context: RuleContext, loanId: Id): Promise<{ loan: Loan; client: Client }> {
  requireRight(context, "manage");
  const subject = await loanInScope(context, loanId);
  refuseUnless(!subject.loan.deletedAt && isOpen(await fileOf(context.book, subject.loan)), "loanNotOpen");
  return subject;
}

/** The Owner's entries on a running loan. Their amounts are checked where they are typed, like a payment's. */
export const adjustmentRules: Rules<"loan.cancel" | "loan.forgive" | "loan.refund" | "loan.moveDates"> = {
  async "loan.cancel"(change, context) {
    const { loanId, paidOn, reason } = change.body;
    const subject = await openLoanToManage(context, loanId);
    return {
      records: [{ ...entryParts(change, loanId, paidOn, context), kind: "cancellation", reason }],
      facts: aboutLoan(subject, { reason }, change.id),
    };
  },

  async "loan.forgive"(change, context) {
    const { loanId, paidOn, kind, amount, reason } = change.body;
    const subject = await openLoanToManage(context, loanId);
    return {
      records: [{ ...entryParts(change, loanId, paidOn, context), kind, amount, reason }],
      facts: aboutLoan(subject, { kind, amount, reason }, change.id),
    };
  },

  async "loan.refund"(change, context) {
    const { loanId, paidOn, amount, memberId, tender } = change.body;
    requireRight(context, "manage");
    const { loan, client } = await loanInScope(context, loanId);
    await requireHands(context, memberId);
    return {
      records: [
        ...broughtBack(client, loan),
        { ...entryParts(change, loanId, paidOn, context), kind: "refund", amount, memberId, tender },
      ],
      facts: aboutLoan({ loan, client }, { amount }, change.id),
    };
  },

  async "loan.moveDates"(change, context) {
    const { loanId, paidOn, ...move } = change.body;
    const subject = await openLoanToManage(context, loanId);
    const { dates } = move;
    const ascending = dates
      .slice(1)
      .every((date, before) => date.seq > dates[before].seq && date.dueDate > dates[before].dueDate);
    refuseUnless(ascending && dates[0].dueDate >= paidOn, "badDates");
    return {
      records: [{ ...entryParts(change, loanId, paidOn, context), kind: "datesMoved", ...move }],
      facts: aboutLoan(subject, { count: dates.length, day: dates[0].dueDate, reason: move.reason }, change.id),
    };
  },
};
