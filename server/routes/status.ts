import { Router } from "express";
import { admitAnyone, requireWithin } from "@/server/http/guards";
import type { Services } from "@/server/services";
import { readRemoteConfig } from "@/server/storage/serverState";

export function statusRoutes(services: Services): Router {
  return Router()
    .get("/config", async (request, response) => {
      await admitAnyone(services, request);
      response.json(await readRemoteConfig(services.db));
    })
    .get("/health", async (request, response) => {
      // Counting the request is a write to PostgreSQL, which is the check.
      await requireWithin(services, "healthChecksByAddress", request.ip);
      response.json({ status: "ok" });
    });
}
