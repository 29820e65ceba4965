import type { Balances } from "@/shared/lending/balances";
import type { LoanEvent } from "@/shared/lending/events";
import type { PackedAccount } from "@/shared/lending/packed";
import type { Frequency, Method } from "@/shared/lending/terms";
import type { Cents, Day, Id, Instant } from "@/shared/primitives";
import type { Payment, PaymentFlag, Tender, VisitOutcome } from "@/shared/records";

export type { LoanStatus } from "@/shared/lending/balances";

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
  /** The kind of entry that closed it. */
  closedBy?: LoanEvent["kind"];
  count: number;
  paidCount: number;
  lastDueDate: Day;
  credit?: Cents;
  /** Absent once the loan is closed. */
  account?: PackedAccount;
  /** The last day with payments, their sum, and the part of it that paid what was due. */
  lastPaid?: [day: Day, collected: Cents, toDue: Cents];
  lastVisit?: { day: Day; outcome: VisitOutcome };
  /** The latest promise, unless it was kept. */
  promise?: { day: Day; amount: Cents };
}

export interface DayDues {
  amountDue: Cents;
  /** Payments taken on the day. */
  collected: Cents;
  /** What was due on the day before its payments. */
  expected: Cents;
}

/** Where a loan stands on a day. */
export interface LoanStanding extends Balances, DayDues {
  count: number;
  paidCount: number;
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
  /** Whose hands the money went through, and how. */
  takenBy?: Id;
  tender?: Tender;
  /** For `lent`, the part of the principal that left those hands. */
  handedOver?: Cents;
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
  /** Cash collected, less cash handed over and refunded. Transfers are left out. */
  netCash: Cents;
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
