import { receiptNumberOf, type BookRecord, type Payment, type PaymentFlag } from "@/shared/records";
import { loanBroughtBack } from "./comingBack";
import { aboutLoan, entryParts } from "./entryParts";
import { businessDay, loanInScope, requireHands, requireRight } from "./guards";
import { noticesToOwners } from "./notices";
import { refuseUnless } from "./refusal";
import type { Rules } from "./types";

export const collectionRules: Rules<"payment.take" | "visit.record"> = {
  /** Cash that was taken is never refused for its amount or the loan's state: it stands, and the Owner is shown it. */
  async "payment.take"(change, context) {
    const { loanRevision, ...body } = change.body;
    const { loanId, amount } = body;
    requireRight(context, "collect");
    const { loan, client } = await loanInScope(context, loanId);
    await requireHands(context, body.collectorId);

    const payment: Payment = {
      kind: "payment",
      ...body,
      ...change.position,
      ...entryParts(change, loanId, body.paidOn, context),
    };
    const records: BookRecord[] = [...(await loanBroughtBack(context.book, { loan, client })), payment];
    const flags: PaymentFlag[] = [];
    if (loan.revision !== loanRevision) flags.push("loanEdited");
    if (await context.book.isCancelled(loanId)) flags.push("loanCancelled");
    if (loan.deletedAt) flags.push("loanDeleted");
    if (payment.paidOn < body.paidOn) {
      flags.push("futureDate");
      records.push(
        ...(await noticesToOwners(change.id, { topic: "futureDate", loanId, amount, day: body.paidOn }, context)),
      );
    }
    if (flags.length > 0) payment.flags = flags;
    return {
      records,
      facts: aboutLoan({ loan, client }, { amount, day: payment.paidOn, receipt: receiptNumberOf(payment) }, change.id),
    };
  },

  async "visit.record"({ id, at, body }, context) {
    requireRight(context, "collect");
    const subject = await loanInScope(context, body.loanId);
    refuseUnless(!body.promise || body.promise.day >= body.day, "badDates");
    const day = businessDay(context, body.day, at);
    return {
      records: [{ type: "entry", kind: "visit", ...body, id, at, day, createdBy: context.author.id }],
      facts: aboutLoan(subject, { kind: body.outcome, reason: body.note, ...body.promise }, id),
    };
  },
};
