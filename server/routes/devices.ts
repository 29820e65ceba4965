import { Router } from "express";
import { ApiError } from "@/server/http/errors";
import { admitMember } from "@/server/http/guards";
import { parse, readJson } from "@/server/http/input";
import type { Services } from "@/server/services";
import { endDeviceSession, listDevices, registerDevice } from "@/server/storage/devices";
import { idSchema } from "@/shared/primitives";
import { newDeviceSchema } from "@/shared/protocol";

/** These work in maintenance too: a new phone can still read its book, and a lost one be shut out. */
export function deviceRoutes(services: Services): Router {
  const { db, clock } = services;
  return Router()
    .post("/devices", async (request, response) => {
      const access = await admitMember(services, request);
      if (!(await registerDevice(db, access, await readJson(request, newDeviceSchema))))
        throw new ApiError("prefixTaken");
      response.sendStatus(204);
    })
    .get("/devices", async (request, response) => {
      const { businessId } = await admitMember(services, request, { right: "manage" });
      response.json(await listDevices(db, businessId, clock()));
    })
    .delete("/devices/:id", async (request, response) => {
      const { businessId } = await admitMember(services, request, { right: "manage" });
      if (!(await endDeviceSession(db, businessId, parse(idSchema, request.params.id, "id"))))
        throw new ApiError("notFound");
      response.sendStatus(204);
    });
}
