import { addDays } from "date-fns/addDays";
import type { PurchaseVerifier } from "@/server/plans";

/** Vouches for what the local Billing makes: any proof that starts with "dev-" buys 30 days. */
export function createDevPurchaseVerifier(clock = (): Date => new Date()): PurchaseVerifier {
  return {
    async verify(proof, businessId) {
      if (!proof.startsWith("dev-")) return undefined;
      return { purchaseId: `${proof} ${businessId}`, premiumUntil: addDays(clock(), 30).toISOString() };
    },
  };
}
