import { Router } from "express";
import { auditOf } from "@/server/auditOf";
import { ApiError } from "@/server/http/errors";
import { admitMember } from "@/server/http/guards";
import { parse, readJson } from "@/server/http/input";
import type { Services } from "@/server/services";
import { endDeviceSession, listDevices, registerDevice } from "@/server/storage/devices";
import { editBook } from "@/server/storage/editBook";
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
      const { businessId, member } = await admitMember(services, request, { right: "manage" });
      const id = parse(idSchema, request.params.id, "id");
      await editBook(db, businessId, async (book) => {
        const device = await endDeviceSession(book.tx, businessId, id);
        if (!device) throw new ApiError("notFound");
        const details = { subject: (await book.get("member", device.memberId))?.name };
        book.put([], [auditOf("member.endSession", member, clock(), { entityId: device.memberId, details })]);
      });
      response.sendStatus(204);
    });
}
