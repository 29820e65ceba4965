import { z } from "zod";
import type {
  CancellationEvent,
  DatesMovedEvent,
  PaymentEvent,
  RefundEvent,
  SettlementEvent,
} from "@/shared/lending/events";
import type { LoanTerms } from "@/shared/lending/terms";
import {
  centsSchema,
  daySchema,
  type Cents,
  type Day,
  type Id,
  type Instant,
  type Position,
} from "@/shared/primitives";

export const TENDERS = ["cash", "transfer"] as const;
export type Tender = (typeof TENDERS)[number];

/** Balances, status and instalments are not stored: they are the replay of the loan's entries. */
export interface Loan {
  type: "loan";
  id: Id;
  clientId: Id;
  terms: LoanTerms;
  dueDates: Day[];
  /** Counts edits of the terms, so that a payment taken against older terms can be told apart. */
  revision: number;
  createdBy: Id;
  createdAt: Instant;
  /** Whose cash the loan left. Absent for a loan that was under way before it came into Ronda. */
  handedOver?: { memberId: Id; day: Day; tender: Tender };
  /** The loan that this one closed, and the balance kept back from the principal. */
  renews?: { loanId: Id; balance: Cents };
  importId?: Id;
  deletedAt?: Instant;
}

export interface Voidable {
  voidedAt?: Instant;
  voidedBy?: Id;
  voidReason?: string;
}

interface Entry extends Voidable {
  type: "entry";
  loanId: Id;
  createdBy: Id;
}

/** What the client's copy said. A reprint shows these, whatever has happened to the loan since. */
export const receiptFiguresSchema = z.object({
  toPrincipal: centsSchema,
  toInterest: centsSchema,
  toCharges: centsSchema.optional(),
  /** The part of `toPrincipal` that lowered later instalments. */
  extra: centsSchema.optional(),
  /** The first and last instalment that the money reached. */
  covered: z.tuple([z.int().min(1), z.int().min(1)]).optional(),
  /** The first of those that is left part-paid. */
  partFrom: z.int().min(1).optional(),
  /** Everything still to pay by the schedule, late charges included. */
  balance: centsSchema,
  stillDue: centsSchema,
  nextDue: z.object({ day: daySchema, amount: centsSchema }).optional(),
});
export type ReceiptFigures = z.infer<typeof receiptFiguresSchema>;

/** What a payment met on arrival, for the Owner to look at. */
export type PaymentFlag = "loanEdited" | "loanDeleted" | "loanCancelled" | "futureDate";

export interface Payment extends PaymentEvent, Entry, Partial<Position> {
  collectorId: Id;
  tender: Tender;
  /** Belongs to one device, so it also tells which device took the payment. */
  receiptPrefix: string;
  receiptNo: number;
  receipt: ReceiptFigures;
  signatureKey?: Id;
  flags?: PaymentFlag[];
  voidRequest?: { at: Instant; reason: string };
  /** The Owner looked at its flags, its likely twin or the request to void it, and kept it. */
  keptAt?: Instant;
}

export interface Refund extends RefundEvent, Entry {
  memberId: Id;
  tender: Tender;
}

export interface Settlement extends SettlementEvent, Entry {
  reason?: string;
  /** For a renewal, the loan that it opened. */
  renewedAs?: Id;
}

export interface Cancellation extends CancellationEvent, Entry {
  reason: string;
}

export interface DatesMoved extends DatesMovedEvent, Entry {
  reason?: string;
}

export const VISIT_OUTCOMES = ["notHome", "noMoney", "closed", "refused", "comeLater", "other"] as const;
export type VisitOutcome = (typeof VISIT_OUTCOMES)[number];

/** A call that brought no payment. */
export interface Visit extends Entry {
  kind: "visit";
  id: Id;
  day: Day;
  at: Instant;
  outcome: VisitOutcome;
  note?: string;
  promise?: { day: Day; amount: Cents };
}

export type MoneyEntry = Payment | Refund | Settlement | Cancellation | DatesMoved;
export type LoanEntry = MoneyEntry | Visit;

/** A loan with its whole history, in no particular order. */
export interface LoanFile {
  loan: Loan;
  entries: LoanEntry[];
}

export function receiptNumberOf(payment: Pick<Payment, "receiptPrefix" | "receiptNo">): string {
  return `${payment.receiptPrefix}-${String(payment.receiptNo).padStart(4, "0")}`;
}
