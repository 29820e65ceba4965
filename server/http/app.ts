import compression from "compression";
import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";
import type { Logger } from "pino";
import type { Chores } from "@/server/chores";
import { accountRoutes } from "@/server/routes/account";
import { auditRoutes } from "@/server/routes/audit";
import { authRoutes } from "@/server/routes/auth";
import { billingRoutes } from "@/server/routes/billing";
import { deviceRoutes } from "@/server/routes/devices";
import { exportRoutes } from "@/server/routes/export";
import { mediaRoutes } from "@/server/routes/media";
import { statusRoutes } from "@/server/routes/status";
import { syncRoutes } from "@/server/routes/sync";
import type { Services } from "@/server/services";
import { answerErrors, ApiError } from "./errors";

/** Every other path is the web app's. */
const API_PATH =
  /^\/(sync|auth|me|business|businesses|invitations|devices|audit|media|billing|export|config|health)(\/|$)/;

/** Logs the route's pattern, never the address that was asked for, its query, a header or a body. */
function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const began = performance.now();
    response.once("finish", () => {
      const ms = Math.round(performance.now() - began);
      // Every open phone pulls all day long.
      const level = request.path === "/sync/pull" && response.statusCode === 200 ? "debug" : "info";
      log[level]({ method: request.method, route: request.route?.path, status: response.statusCode, ms }, "request");
    });
    next();
  };
}

const neverCache: RequestHandler = (_request, response, next) => {
  response.set("Cache-Control", "no-store");
  next();
};

const notFound: RequestHandler = (_request, _response, next) => next(new ApiError("notFound"));

export function createApp(services: Services, chores: Chores, webApp: RequestHandler = notFound): Express {
  const api = express.Router().use(
    logRequests(services.log),
    helmet({
      contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: "'none'", frameAncestors: "'none'" } },
    }),
    neverCache,
    syncRoutes(services, chores),
    [statusRoutes, authRoutes, accountRoutes, deviceRoutes, auditRoutes, mediaRoutes, billingRoutes, exportRoutes].map(
      (routes) => routes(services),
    ),
  );

  return express()
    .disable("x-powered-by")
    .disable("etag")
    .set("trust proxy", services.settings.trustProxy)
    .use(compression())
    .use((request, response, next) => (API_PATH.test(request.path) ? api : webApp)(request, response, next))
    .use(notFound, answerErrors(services.log));
}
