import { Router, type Request } from "express";
import type { Chores } from "@/server/chores";
import { admitMember, idInHeader } from "@/server/http/guards";
import { parse, readJson } from "@/server/http/input";
import type { Services } from "@/server/services";
import type { Access } from "@/server/storage/access";
import { noteSync } from "@/server/storage/devices";
import { pageJson } from "@/server/sync/page";
import { pull } from "@/server/sync/pull";
import { push } from "@/server/sync/push";
import { createTurns } from "@/server/sync/turns";
import {
  BUSINESS_HEADER,
  CONFIG_HEADER,
  DEVICE_HEADER,
  inBrief,
  MAX_PUSH_BYTES,
  pullQuerySchema,
  pushSchema,
} from "@/shared/protocol";

export function syncRoutes(services: Services, chores: Chores): Router {
  const { db, feed, clock } = services;
  const inTurn = createTurns();

  async function admitDevice(request: Request, writes: boolean): Promise<Access> {
    const access = await admitMember(services, request, { writes, evenIfInactive: writes });
    const deviceId = access.deviceIsStale && idInHeader(request, DEVICE_HEADER);
    if (deviceId) await noteSync(db, access, deviceId, clock());
    return access;
  }

  function configNewsFor(request: Request): string | undefined {
    const [known, changedAt] = [request.get(CONFIG_HEADER), feed.configChangedAt()];
    return known && changedAt && changedAt > known ? changedAt : undefined;
  }

  return Router()
    .post("/sync/push", async (request, response) => {
      const access = await admitDevice(request, true);
      const { changes, brief } = await readJson(request, pushSchema, MAX_PUSH_BYTES);
      const pushed = await inTurn(access.businessId, () => push(services, access, changes));
      response.json(brief ? inBrief(pushed.reply) : pushed.reply);
      pushed.chores.forEach(chores.soon);
    })
    .get("/sync/pull", async (request, response) => {
      const { since, wait } = parse(pullQuerySchema, request.query);
      // Watching starts before anything is read, so that no commit falls between the reading and the waiting.
      const watch = feed.watch(idInHeader(request, BUSINESS_HEADER) ?? "", configNewsFor(request) ? 0 : wait * 1000);
      response.once("close", watch.stop);
      const page = await pull(db, () => admitDevice(request, false), since, watch);
      const configNews = configNewsFor(request);
      if (configNews) response.set(CONFIG_HEADER, configNews);
      response.type("json").send(pageJson(page, clock()));
    });
}
