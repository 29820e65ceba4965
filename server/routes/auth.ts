import { Router } from "express";
import { ApiError } from "@/server/http/errors";
import { admitAnyone, requireWithin } from "@/server/http/guards";
import { readJson } from "@/server/http/input";
import { codeLetter } from "@/server/mail/letters";
import { meOf } from "@/server/membership";
import type { Services } from "@/server/services";
import { closeSession, openSession, refreshSession } from "@/server/storage/sessions";
import { CODE_MINUTES, issueCode, redeemCode } from "@/server/storage/signInCodes";
import { findOrCreateUser } from "@/server/storage/users";
import { codeRequestSchema, refreshSchema, signInSchema, type SignedIn } from "@/shared/protocol";

export function authRoutes(services: Services): Router {
  const { db, mailer, log, clock } = services;
  return Router()
    .post("/auth/code", async (request, response) => {
      await requireWithin(services, "codesByAddress", request.ip);
      const { email, language } = await readJson(request, codeRequestSchema);
      await requireWithin(services, "codesByEmail", email);
      await requireWithin(services, "dailyCodesByEmail", email);
      const code = await issueCode(db, email, clock());
      await mailer.send(email, codeLetter(language, code, CODE_MINUTES)).catch((error: unknown) => {
        log.warn({ error }, "sign-in code not sent");
        throw new ApiError("mailUnavailable");
      });
      response.sendStatus(204);
    })
    .post("/auth/sign-in", async (request, response) => {
      await requireWithin(services, "signInsByAddress", request.ip);
      const { email, code } = await readJson(request, signInSchema);
      const verdict = await redeemCode(db, email, code, clock());
      if (verdict !== "redeemed") throw new ApiError(verdict);
      const user = await findOrCreateUser(db, email);
      response.json({ ...(await openSession(db, user.id, clock())), me: await meOf(db, user) } satisfies SignedIn);
    })
    .post("/auth/refresh", async (request, response) => {
      await admitAnyone(services, request);
      const { refreshToken } = await readJson(request, refreshSchema);
      const outcome = await refreshSession(db, refreshToken, clock());
      if (typeof outcome === "string") throw new ApiError(outcome);
      response.json(outcome);
    })
    .post("/auth/sign-out", async (request, response) => {
      await admitAnyone(services, request);
      await closeSession(db, (await readJson(request, refreshSchema)).refreshToken);
      response.sendStatus(204);
    });
}
