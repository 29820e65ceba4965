import { skipToken, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/context/ServicesContext";
import { toast } from "@/lib/overlays";
import type { Purchase } from "@/lib/services";
import { refuseUnless } from "@/shared/rules/refusal";
import { useApi } from "./useApi";
import { useAttempt } from "./useAttempt";
import { useRemoteConfig } from "./useRemoteConfig";
import { useSession } from "./useSession";

/** The server checks the proof and records the plan, which comes back like any other change. */
export function useRedeem(): (purchase: Purchase) => Promise<void> {
  const api = useApi();
  const syncNow = useSession((session) => session.syncNow);
  return async ({ proof }) => {
    await api.purchase(proof);
    await syncNow();
  };
}

interface BillingActions {
  price?: string;
  purchase(): Promise<void>;
  restore(): Promise<void>;
  error?: string;
}

/** Undefined in a build that was given no Billing. */
export function useBilling(onUpgraded?: () => void): BillingActions | undefined {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { maintenance } = useRemoteConfig();
  const redeem = useRedeem();
  const { attempt, error } = useAttempt();
  const [nothingToRestore, setNothingToRestore] = useState(false);
  const status = useQuery({ queryKey: ["billing"], queryFn: billing ? () => billing.status() : skipToken });
  if (!billing) return undefined;

  const upgrade = (way: "purchase" | "restore"): Promise<void> =>
    attempt(async () => {
      // Nobody should be charged while the server cannot record it.
      refuseUnless(!maintenance, "maintenance");
      const purchase = await billing[way]();
      setNothingToRestore(way === "restore" && !purchase);
      if (!purchase) return;
      await redeem(purchase);
      toast(t("plan.welcome"));
      onUpgraded?.();
    });

  return {
    price: status.data?.price,
    purchase: () => upgrade("purchase"),
    restore: () => upgrade("restore"),
    error: error ?? (nothingToRestore ? t("plan.nothingToRestore") : undefined),
  };
}
