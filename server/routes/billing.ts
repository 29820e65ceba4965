import { Router } from "express";
import { ApiError } from "@/server/http/errors";
import { admitMember, requireWithin } from "@/server/http/guards";
import { readJson } from "@/server/http/input";
import { setPlan } from "@/server/plans";
import type { Services } from "@/server/services";
import { claimPurchase } from "@/server/storage/businesses";
import { isPremium } from "@/shared/plan";
import { purchaseSchema } from "@/shared/protocol";

export function billingRoutes(services: Services): Router {
  const { db, purchaseVerifier, log, clock } = services;
  return Router().post("/billing/purchase", async (request, response) => {
    const { businessId, userId, member } = await admitMember(services, request, { writes: true, right: "manage" });
    const { proof } = await readJson(request, purchaseSchema);
    await requireWithin(services, "purchasesByUser", userId);
    const purchase = await purchaseVerifier?.verify(proof, businessId).catch((error: unknown) => {
      log.warn({ error }, "purchase not verified");
      throw new ApiError("unavailable", "The app store could not be asked. Try again later.");
    });
    if (!purchase || purchase.premiumUntil <= clock().toISOString()) throw new ApiError("purchaseRefused");
    const { purchaseId, premiumUntil } = purchase;
    if (!(await claimPurchase(db, businessId, purchaseId)))
      throw new ApiError("purchaseRefused", "This purchase pays for another business.");
    // Restoring an older purchase never shortens what the business already has.
    response.json(
      await setPlan(
        db,
        businessId,
        clock(),
        (current) => (isPremium(current, premiumUntil) ? current : { plan: "premium", premiumUntil }),
        member,
      ),
    );
  });
}
