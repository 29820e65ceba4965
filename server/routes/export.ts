import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { Router } from "express";
import { admitMember, requireWithin } from "@/server/http/guards";
import type { Services } from "@/server/services";
import { allAuditJson } from "@/server/storage/auditLog";
import type { Db } from "@/server/storage/database";
import { listDevices } from "@/server/storage/devices";
import { allPictures } from "@/server/storage/media";
import { allJsonOf, findRecord } from "@/server/storage/records";
import type { Id } from "@/shared/primitives";
import type { RecordType } from "@/shared/records";

/** Each list comes before those that it refers to, so a book that is written to meanwhile leaves no reference dangling. */
const LISTS: Record<Exclude<RecordType, "business" | "cashLine">, string> = {
  notice: "notices",
  cashClose: "cashCloses",
  cashEntry: "cashEntries",
  held: "heldChanges",
  entry: "entries",
  loan: "loans",
  client: "clients",
  import: "imports",
  holiday: "holidays",
  member: "members",
  area: "areas",
};

async function* list(name: string, batches: AsyncIterable<string[]>): AsyncGenerator<string> {
  yield `"${name}":[`;
  let separator = "\n";
  for await (const batch of batches) {
    if (batch.length === 0) continue;
    yield separator + batch.join(",\n");
    separator = ",\n";
  }
  yield "\n],\n";
}

async function* mediaJson(db: Db, businessId: Id): AsyncGenerator<string[]> {
  for await (const pictures of allPictures(db, businessId)) {
    yield pictures.map(({ bytes, ...picture }) => JSON.stringify({ ...picture, base64: bytes.toString("base64") }));
  }
}

async function* wholeBook(db: Db, businessId: Id, now: Date): AsyncGenerator<string> {
  yield `{"format":"ronda-export","version":1,"exportedAt":"${now.toISOString()}",\n`;
  yield `"business":${JSON.stringify(await findRecord(db, businessId, "business", businessId))},\n`;
  yield* list("audit", allAuditJson(db, businessId));
  for (const [type, name] of Object.entries(LISTS)) yield* list(name, allJsonOf(db, businessId, type as RecordType));
  yield* list("media", mediaJson(db, businessId));
  yield `"devices":${JSON.stringify(await listDevices(db, businessId, now))}}\n`;
}

export function exportRoutes(services: Services): Router {
  const { db, log, clock } = services;
  return Router().get("/export", async (request, response) => {
    const { businessId, userId } = await admitMember(services, request, { right: "manage" });
    await requireWithin(services, "exportsByUser", userId);
    const now = clock();
    response.attachment(`ronda-${now.toISOString().slice(0, 10)}.json`);
    // A failure cuts the connection, so half a file is never taken for a whole one.
    await pipeline(Readable.from(wholeBook(db, businessId, now), { objectMode: false }), response).catch(
      (error: unknown) => log.warn({ error }, "export cut short"),
    );
  });
}
