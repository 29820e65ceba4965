import type { Cents } from "@/shared/primitives";
import type { CashLine, CashLineKind } from "@/shared/records";

type Movement = Pick<CashLine, "kind" | "amount" | "tender">;

/** What each kind of line does to the cash in a member's bag. The last three use the business's box instead. */
export const BAG_SIGN = {
  float: 1,
  collected: 1,
  lent: -1,
  refund: -1,
  expense: -1,
  overhead: 0,
  capitalIn: 0,
  capitalOut: 0,
} as const satisfies Record<CashLineKind, number>;

/** In the order that a day is added up. */
export const BAG_KINDS = ["float", "collected", "lent", "refund", "expense"] as const;
export type BagKind = (typeof BAG_KINDS)[number];

export interface CashSums extends Record<BagKind, Cents> {
  /** float + collected − lent − refund − expense. */
  expected: Cents;
  /** These never reach the bag. */
  transfersIn: Cents;
  transfersOut: Cents;
}

export function total(amounts: readonly Cents[]): Cents {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

export function passesThroughBag(kind: CashLineKind): kind is BagKind {
  return BAG_SIGN[kind] !== 0;
}

export function effectOnBag({ kind, amount, tender }: Movement): Cents {
  return tender === "cash" && amount > 0 ? BAG_SIGN[kind] * amount : 0;
}

export function sumsOf(lines: readonly Movement[]): CashSums {
  const sums = { float: 0, collected: 0, lent: 0, refund: 0, expense: 0, expected: 0, transfersIn: 0, transfersOut: 0 };
  for (const line of lines) {
    if (!passesThroughBag(line.kind)) continue;
    const transfers = BAG_SIGN[line.kind] > 0 ? "transfersIn" : "transfersOut";
    sums[line.tender === "cash" ? line.kind : transfers] += line.amount;
    sums.expected += effectOnBag(line);
  }
  return sums;
}
