import type { Cents, Day, Id, Instant } from "@/shared/primitives";
import type { Tender, Voidable } from "./loan";

/**
 * A float moves cash from the business's box to a member. An expense is paid from a member's cash and an overhead from
 * the box. Capital is what the Owner puts in or takes out.
 */
export const CASH_ENTRY_KINDS = ["float", "expense", "overhead", "capitalIn", "capitalOut"] as const;
export type CashEntryKind = (typeof CASH_ENTRY_KINDS)[number];

export const EXPENSE_CATEGORIES = ["fuel", "food", "phone", "wages", "repairs", "other"] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export interface CashEntry extends Voidable {
  type: "cashEntry";
  id: Id;
  kind: CashEntryKind;
  memberId: Id;
  day: Day;
  amount: Cents;
  category?: ExpenseCategory;
  note?: string;
  createdBy: Id;
  createdAt: Instant;
}

export const CASH_LINE_KINDS = [...CASH_ENTRY_KINDS, "collected", "lent", "refund"] as const;
export type CashLineKind = (typeof CASH_LINE_KINDS)[number];

/**
 * Money through one member's hands, with nothing about the client. It shares the id of the record that it is worked
 * out from, and is sent in that record's place to a collector who may no longer see the client.
 */
export interface CashLine {
  type: "cashLine";
  id: Id;
  kind: CashLineKind;
  memberId: Id;
  day: Day;
  at: Instant;
  amount: Cents;
  tender: Tender;
  voided: boolean;
}

/** A member's count of one day. Its lines are frozen: whatever differs from them later is an adjustment. */
export interface CashClose {
  type: "cashClose";
  id: Id;
  memberId: Id;
  day: Day;
  lines: Pick<CashLine, "id" | "kind" | "amount" | "tender">[];
  counted: Cents;
  note?: string;
  createdAt: Instant;
  confirmed?: { by: Id; at: Instant; received: Cents };
}

/** Made from the member and the day, so that two devices cannot close one day twice. */
export function cashCloseId(memberId: Id, day: Day): Id {
  return `${day}_${memberId}`.slice(0, 48);
}
