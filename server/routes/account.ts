import { Router, type RequestHandler } from "express";
import { admitMember, admitUser, requireWithin } from "@/server/http/guards";
import { parse, readJson } from "@/server/http/input";
import { answerInvitation, deleteAccount, foundBusiness, meOf, rejoin } from "@/server/membership";
import type { Services } from "@/server/services";
import { deleteBusiness } from "@/server/storage/businesses";
import { idSchema } from "@/shared/primitives";
import { newBusinessSchema, rejoinSchema } from "@/shared/protocol";

export function accountRoutes(services: Services): Router {
  const { db, clock } = services;

  function answering(accept: boolean): RequestHandler {
    return async (request, response) => {
      const user = await admitUser(services, request, { writes: true });
      await answerInvitation(db, user, parse(idSchema, request.params.businessId, "businessId"), accept, clock());
      response.json(await meOf(db, user));
    };
  }

  return Router()
    .get("/me", async (request, response) => {
      response.json(await meOf(db, await admitUser(services, request)));
    })
    .delete("/me", async (request, response) => {
      await deleteAccount(db, await admitUser(services, request, { writes: true }), clock());
      response.sendStatus(204);
    })
    .post("/businesses", async (request, response) => {
      const user = await admitUser(services, request, { writes: true });
      const business = await readJson(request, newBusinessSchema);
      await requireWithin(services, "businessesByUser", user.id);
      await foundBusiness(db, user, business, clock());
      response.json(await meOf(db, user));
    })
    .delete("/business", async (request, response) => {
      const { businessId } = await admitMember(services, request, { writes: true, right: "manage" });
      await deleteBusiness(db, businessId);
      response.sendStatus(204);
    })
    .post("/invitations/:businessId/accept", answering(true))
    .post("/invitations/:businessId/decline", answering(false))
    .post("/invitations/:businessId/rejoin", async (request, response) => {
      const user = await admitUser(services, request, { writes: true });
      const { memberId } = await readJson(request, rejoinSchema);
      await rejoin(db, user, parse(idSchema, request.params.businessId, "businessId"), memberId);
      response.json(await meOf(db, user));
    });
}
