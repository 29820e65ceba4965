import type { Cents, Day, Id, Instant } from "@/shared/primitives";

export const ALLOCATIONS = ["both", "interest_first", "principal_only"] as const;
export type Allocation = (typeof ALLOCATIONS)[number];

/** Events of every kind replay in the order of `paidOn`, `paidAt`, `id`. */
interface Dated {
  id: Id;
  paidOn: Day;
  paidAt: Instant;
  voidedAt?: Instant;
}

export interface PaymentEvent extends Dated {
  kind: "payment";
  amount: Cents;
  allocation: Allocation;
  /** How many of the oldest open instalments the client means to pay. */
  covers?: number;
}

/** Credit handed back to the client. */
export interface RefundEvent extends Dated {
  kind: "refund";
  amount: Cents;
}

/**
 * Lowers what is owed with no cash collected: what was paid before the loan came into Ronda (`opening`), the balance
 * carried into a new loan (`renewal`), or what the Owner forgave (a `waiver` forgives late charges only).
 */
export interface SettlementEvent extends Dated {
  kind: "opening" | "renewal" | "writeOff" | "discount" | "waiver";
  amount: Cents;
}

export interface CancellationEvent extends Dated {
  kind: "cancellation";
}

export interface DatesMovedEvent extends Dated {
  kind: "datesMoved";
  dates: { seq: number; dueDate: Day }[];
}

export type LoanEvent = PaymentEvent | RefundEvent | SettlementEvent | CancellationEvent | DatesMovedEvent;
