import type { Frequency, Method } from "@/shared/lending/terms";
import type { Cents, Day, Id, Instant } from "@/shared/primitives";
import type { Payment, PaymentFlag, VisitOutcome } from "@/shared/records";

export type LoanStatus = "active" | "overdue" | "paid" | "cancelled";

/** Something on a loan that waits for the Owner. */
export type Concern =
  | { kind: "credit"; amount: Cents }
  | { kind: "duplicate"; paymentIds: Id[] }
  | { kind: "voidRequest" | PaymentFlag; paymentId: Id };

/**
 * A small cache of one loan's replay that stays true as days pass. Lists, the Route, Home and reminders read it
 * through `standingOf`, and never load the payments.
 */
export interface LoanSummary {
  id: Id;
  clientId: Id;
  createdAt: Instant;
  startDate: Day;
  principal: Cents;
  method: Method;
  frequency: Frequency;
  skipHolidays: boolean;
  closed?: "paid" | "cancelled";
  /** The last day with an entry, or the start. */
  lastActiveOn: Day;
  concerns?: Concern[];
}

/** Where a loan stands on a day. */
export interface LoanStanding {
  status: LoanStatus;
  outstandingPrincipal: Cents;
  accruedInterest: Cents;
  /** Late charges still unpaid. They are part of `amountDue`, `payoff` and `balance`. */
  charges: Cents;
  amountDue: Cents;
  /** The part of `amountDue` that fell due before the day. */
  overdueAmount: Cents;
  /** Since the oldest unpaid instalment fell due. */
  daysLate: number;
  payoff: Cents;
  /** Everything still to pay by the schedule. */
  balance: Cents;
  credit: Cents;
  count: number;
  paidCount: number;
  dueCount: number;
  /** The share of the total that is settled, from 0 to 1. */
  progress: number;
  /** The first unpaid instalment after the day. */
  nextDue?: { seq: number; day: Day; amount: Cents };
  /** Payments taken on the day. */
  collected: Cents;
  /** What was due on the day before its payments. */
  expected: Cents;
  /** A call on the day that brought no payment. */
  visited?: VisitOutcome;
  /** The latest promise, while it is not kept and its day has not passed. */
  promise?: { day: Day; amount: Cents };
}

/** One movement of a loan's money by the replay. Voided entries and deleted loans make none. */
export interface LedgerLine {
  /** The entry's id, or the loan's for `lent`. */
  id: Id;
  loanId: Id;
  clientId: Id;
  day: Day;
  kind: "lent" | "payment" | "refund" | "opening" | "renewal" | "writeOff" | "discount" | "waiver" | "cancellation";
  amount: Cents;
  principal: Cents;
  interest: Cents;
  charges: Cents;
  credit: Cents;
  payment?: Payment;
}

/** Sums that add up over days and loans. Principal outstanding = lent − principal − settledPrincipal − lostPrincipal. */
export interface Totals {
  /** Principal of new loans. */
  lent: Cents;
  /** The part of it that left someone's hands: not renewed balances, nor loans brought in. */
  handedOver: Cents;
  paymentCount: number;
  /** principal + interest + charges + credit. */
  collected: Cents;
  byTransfer: Cents;
  principal: Cents;
  interest: Cents;
  charges: Cents;
  credit: Cents;
  refunded: Cents;
  /** Principal repaid with no cash collected: opening amounts and renewals. */
  settledPrincipal: Cents;
  /** Interest and late charges earned through renewals. */
  renewedIncome: Cents;
  /** Principal cancelled, written off or discounted. */
  lostPrincipal: Cents;
  /** Instalments that fall due, less what was settled without cash. */
  scheduled: Cents;
}

/** One day's sums for the clients of one area and assigned collector, through one member's hands. Zeros are left out. */
export interface DayTotal extends Partial<Totals> {
  day: Day;
  areaId?: Id;
  collectorId?: Id;
  takenBy?: Id;
}

export interface BookFilter {
  areaId?: Id;
  collectorId?: Id;
}
