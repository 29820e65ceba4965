import { useQuery } from "@tanstack/react-query";
import { useServices } from "@/context/ServicesContext";
import { useRedeem } from "@/hooks/useBilling";
import { useBook } from "@/hooks/useBook";
import { useToday } from "@/hooks/useToday";
import { addDays } from "@/shared/days";
import { can } from "@/shared/permissions";

const CHECK_EVERY_MS = 60 * 60_000;

/** A store renews a subscription by itself, so around its end the Owner's device sends the server the newest proof. */
export function PremiumRenewal(): null {
  const { billing } = useServices();
  const redeem = useRedeem();
  const today = useToday();
  const { id, premiumUntil, isOwner } = useBook(({ business: { id, premiumUntil }, me }) => ({
    id,
    premiumUntil,
    isOwner: can(me, "manage"),
  }));

  useQuery({
    queryKey: ["premiumRenewal", id, today],
    enabled: isOwner && premiumUntil !== undefined && premiumUntil < addDays(today, 2),
    refetchInterval: CHECK_EVERY_MS,
    async queryFn() {
      const purchase = billing && (await billing.status()).subscribed && (await billing.restore());
      if (purchase) await redeem(purchase);
      return null;
    },
  });
  return null;
}
