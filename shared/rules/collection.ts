import type { ChangeOf } from "@/shared/changes";
import type { Id } from "@/shared/primitives";
import { receiptNumberOf, type AuditFacts, type Payment, type PaymentFlag } from "@/shared/records";
import { aboutLoan, entryParts } from "./entryParts";
import { businessDay, loanInScope, requireHands, requireRight } from "./guards";
import { loanToPay } from "./loanToPay";
import { noticesToOwners } from "./notices";
import { refuseUnless } from "./refusal";
import type { RuleContext, Rules } from "./types";

/** Field by field, since spreading several objects into one takes ten times as long. */
function paymentOf(change: ChangeOf<"payment.take">, context: RuleContext): Payment {
  const { body, position } = change;
  const { id, loanId, createdBy, paidOn, paidAt } = entryParts(change, body.loanId, body.paidOn, context);
  const payment: Payment = {
    type: "entry",
    kind: "payment",
    id,
    loanId,
    createdBy,
    paidOn,
    paidAt,
    amount: body.amount,
    allocation: body.allocation,
    covers: body.covers,
    collectorId: body.collectorId,
    tender: body.tender,
    receiptPrefix: body.receiptPrefix,
    receiptNo: body.receiptNo,
    receipt: body.receipt,
  };
  if (body.signatureKey) payment.signatureKey = body.signatureKey;
  return Object.assign(payment, position);
}

/** None of these ever changes, so the server's audit log reads them from the payment instead of keeping a copy. */
export function factsOfPayment(payment: Payment, clientId: Id): AuditFacts {
  const { id, loanId, amount, paidOn } = payment;
  const details = { amount, day: paidOn, receipt: receiptNumberOf(payment) };
  return { entity: "entry", entityId: id, clientId, loanId, details };
}

export const collectionRules: Rules<"payment.take" | "visit.record"> = {
  /** Cash that was taken is never refused for its amount or the loan's state: it stands, and the Owner is shown it. */
  async "payment.take"(change, context) {
    const { loanId, loanRevision, amount, paidOn, collectorId } = change.body;
    requireRight(context, "collect");
    const { heading, broughtBack } = await loanToPay(context, loanId);
    await requireHands(context, collectorId);

    const payment = paymentOf(change, context);
    const records = [...broughtBack, payment];
    const flags: PaymentFlag[] = [];
    if (heading.revision !== loanRevision) flags.push("loanEdited");
    if (heading.cancelled) flags.push("loanCancelled");
    if (broughtBack.some(({ type, id }) => type === "loan" && id === loanId)) flags.push("loanDeleted");
    if (payment.paidOn < paidOn) {
      flags.push("futureDate");
      records.push(
        ...(await noticesToOwners(change.id, { topic: "futureDate", loanId, amount, day: paidOn }, context)),
      );
    }
    if (flags.length > 0) payment.flags = flags;
    return { records, facts: factsOfPayment(payment, heading.clientId) };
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
