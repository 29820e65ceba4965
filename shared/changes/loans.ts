import { z } from "zod";
import { ALLOCATIONS } from "@/shared/lending/events";
import { loanTermsSchema, MAX_INSTALMENTS } from "@/shared/lending/terms";
import { amountSchema, daySchema, idSchema, instantSchema, positionSchema, reasonSchema } from "@/shared/primitives";
import { receiptFiguresSchema, TENDERS, VISIT_OUTCOMES } from "@/shared/records/loan";

export const MAX_PAYMENTS_RECOVERED = 200;
export const receiptPrefixSchema = z.string().regex(/^[A-Z0-9]{3,8}$/);

const tender = z.enum(TENDERS);
const scheduled = z.object({
  id: idSchema,
  terms: loanTermsSchema,
  dueDates: z.array(daySchema).min(1).max(MAX_INSTALMENTS),
});
const handedOver = z.object({ memberId: idSchema, day: daySchema, tender });
/** What the client had paid by `day`, before the loan came into Ronda. */
const alreadyPaid = z.object({ amount: amountSchema, day: daySchema }).optional();
const onLoan = z.object({ loanId: idSchema, paidOn: daySchema });
const onEntry = z.object({ loanId: idSchema, entryId: idSchema });
const payment = onLoan.extend({
  amount: amountSchema,
  allocation: z.enum(ALLOCATIONS),
  covers: z.int().min(0).max(100_000),
  collectorId: idSchema,
  tender,
  loanRevision: z.int().min(0),
  receiptPrefix: receiptPrefixSchema,
  receiptNo: z.int().min(1),
  receipt: receiptFiguresSchema,
  signatureKey: idSchema.optional(),
});
const lostPayment = z.object({
  id: idSchema,
  memberId: idSchema,
  at: instantSchema,
  position: positionSchema.optional(),
  body: payment,
});

// An entry takes the id and the time of the change that makes it.
export const loanBodies = {
  "loan.create": scheduled.extend({
    clientId: idSchema,
    handedOver: handedOver.optional(),
    alreadyPaid,
    importId: idSchema.optional(),
  }),
  /** Replaces the terms and the opening amount together. */
  "loan.edit": scheduled.extend({ alreadyPaid }),
  "loan.delete": z.object({ id: idSchema }),
  /** Settles `balance` on the loan `loanId`, on the day of the hand-over, and opens the loan `id`. */
  "loan.renew": scheduled.extend({ loanId: idSchema, balance: amountSchema, handedOver }),
  "loan.cancel": onLoan.extend({ reason: reasonSchema }),
  "loan.forgive": onLoan.extend({
    kind: z.enum(["writeOff", "discount", "waiver"]),
    amount: amountSchema,
    reason: reasonSchema,
  }),
  "loan.refund": onLoan.extend({ amount: amountSchema, memberId: idSchema, tender }),
  "loan.moveDates": onLoan.extend({
    dates: z
      .array(z.object({ seq: z.int().min(1), dueDate: daySchema }))
      .min(1)
      .max(MAX_INSTALMENTS),
    /** Of the terms that the dates were worked out from. */
    loanRevision: z.int().min(0).optional(),
    reason: reasonSchema.optional(),
  }),
  "payment.take": payment,
  /** An Owner's phone hands in the payments that a restored server lacks, each as `memberId` took it. */
  "payments.recover": z.object({ payments: z.array(lostPayment).min(1).max(MAX_PAYMENTS_RECOVERED) }),
  "payment.requestVoid": onEntry.extend({ reason: reasonSchema }),
  /** The Owner's answer that a flagged, doubled or disputed payment stands. */
  "payment.keep": onEntry,
  /** Voids a payment or any other entry. Voiding a renewal also deletes the loan that it opened. */
  "entry.void": onEntry.extend({ reason: reasonSchema }),
  "visit.record": z.object({
    loanId: idSchema,
    day: daySchema,
    outcome: z.enum(VISIT_OUTCOMES),
    note: reasonSchema.optional(),
    promise: z.object({ day: daySchema, amount: amountSchema }).optional(),
  }),
};
