import type { Cents } from "@/shared/primitives";
import { firstOpen, owedInterestOf, payoffOf, type Account } from "./account";
import type { SettlementEvent } from "./events";
import type { Pricing } from "./extra";
import { keepAsCredit, payCharges, payInOrder, payInterest, type Movement } from "./movement";
import { pay } from "./payment";

/**
 * Forgiving what turns out to have been paid gives the client credit, but never more than they paid: a waiver of a
 * charge that a late-synced payment removed altogether is worth nothing.
 */
function mostOwedBack(earlier: readonly Movement[], chargesOnly: boolean): Cents {
  let most = 0;
  for (const { event, toPrincipal, toInterest, toCharges, toCredit } of earlier) {
    if (event.kind === "payment" || event.kind === "renewal") {
      most += chargesOnly ? toCharges : toPrincipal + toInterest + toCharges;
    } else if (event.kind !== "opening") most -= toCredit;
  }
  return Math.max(0, most);
}

/** A discount gives up income before it gives up principal. */
function discount(account: Account, pricing: Pricing, movement: Movement): void {
  if (movement.left < payoffOf(account)) {
    payCharges(account, movement);
    payInterest(account, movement, owedInterestOf(account));
  }
  pay(account, pricing, movement, "principal_only", 0);
}

/** Lowers the debt with no cash collected. */
export function settle(
  account: Account,
  pricing: Pricing,
  movement: Movement,
  kind: SettlementEvent["kind"],
  earlier: readonly Movement[],
): void {
  if (kind === "opening") payInOrder(account, movement, "both", firstOpen(account), account.rows.length);
  else if (kind === "waiver") payCharges(account, movement);
  else if (kind === "discount") discount(account, pricing, movement);
  else pay(account, pricing, movement, "both", 0);

  if (movement.left === 0) return;
  const isClientsMoney = kind === "opening" || kind === "renewal";
  keepAsCredit(account, movement, isClientsMoney ? movement.left : mostOwedBack(earlier, kind === "waiver"));
}
