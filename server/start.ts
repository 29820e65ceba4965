import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import type { RequestHandler } from "express";
import { createApp } from "@/server/http/app";
import { createMailer } from "@/server/mail/mailer";
import { openChangeFeed } from "@/server/storage/changeFeed";
import { openDatabase } from "@/server/storage/database";
import { prepareDatabase } from "@/server/storage/prepare";
import { createRateLimiter } from "@/server/storage/rateLimits";
import { startChores } from "./chores";
import { createLog } from "./log";
import type { Services } from "./services";
import { OperatorError, type Settings } from "./settings";

const SHUTDOWN_GRACE_MS = 10_000;
/** Longer than the minute for which proxies commonly keep a connection, so that they never reuse a closed one. */
const KEEP_ALIVE_MS = 65_000;

export interface ServerParts extends Partial<Pick<Services, "purchaseVerifier" | "clock" | "log">> {
  /** Answers whatever is not the API's. */
  webApp?: RequestHandler;
}

export interface RunningServer {
  /** On loopback. */
  url: string;
  port: number;
  httpServer: Server;
  /** Answers the waiting pulls, lets other requests finish, and lets go of the database. */
  close(): Promise<void>;
}

async function drain(httpServer: Server): Promise<void> {
  const closeIdle = setInterval(() => httpServer.closeIdleConnections(), 20);
  const giveUp = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await new Promise((resolve) => httpServer.close(resolve));
  clearInterval(closeIdle);
  clearTimeout(giveUp);
}

export async function startServer(settings: Settings, parts: ServerParts = {}): Promise<RunningServer> {
  const { webApp, purchaseVerifier, clock = () => new Date(), log = createLog() } = parts;
  const db = openDatabase(settings);
  await prepareDatabase(settings.databaseUrl, db.sealer.keyId, clock());
  const feed = await openChangeFeed(settings.databaseUrl);
  const rateLimiter = createRateLimiter(db, settings.rateLimitScale);
  const services: Services = {
    settings,
    db,
    feed,
    mailer: createMailer(settings),
    rateLimiter,
    log,
    clock,
    purchaseVerifier,
  };
  const chores = startChores(services);
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, createApp(services, chores, webApp));

  async function close(): Promise<void> {
    await Promise.all([drain(httpServer), feed.close()]);
    await chores.stop();
    await db.pool.end();
  }

  try {
    await once(httpServer.listen({ port: settings.port, host: settings.host, backlog: 4096 }), "listening");
  } catch (error) {
    await close();
    throw new OperatorError(`Cannot listen on ${settings.host ? "HOST and " : ""}PORT: ${(error as Error).message}.`);
  }
  const { port } = httpServer.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, port, httpServer, close };
}
