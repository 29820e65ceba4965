import type { Instant } from "@/shared/primitives";
import type { Business } from "@/shared/records";

export const FREE_CLIENT_LIMIT = 20;
export const FREE_LOAN_LIMIT = 20;

export function isPremium(business: Pick<Business, "plan" | "premiumUntil">, now: Instant): boolean {
  return business.plan === "premium" && (business.premiumUntil === undefined || now < business.premiumUntil);
}
