import { Router } from "express";
import { z } from "zod";
import { ApiError } from "@/server/http/errors";
import { admitMember } from "@/server/http/guards";
import { parse } from "@/server/http/input";
import type { Services } from "@/server/services";
import { readAudit } from "@/server/storage/auditLog";
import { findRecord } from "@/server/storage/records";
import { seesArea } from "@/shared/permissions";
import { instantSchema } from "@/shared/primitives";
import { auditQuerySchema, type AuditPage } from "@/shared/protocol";
import { endOfDay, startOfDay } from "@/shared/zonedDays";

const PAGE_ENTRIES = 50;

const placeSchema = z
  .string()
  .transform((text) => ({ at: text.split("_")[0], stamp: Number(text.split("_")[1]) }))
  .pipe(z.object({ at: instantSchema, stamp: z.int() }))
  .optional();

export function auditRoutes(services: Services): Router {
  const { db } = services;
  return Router().get("/audit", async (request, response) => {
    const { businessId, member } = await admitMember(services, request);
    const { loanId, memberId, from, to, ...query } = parse(auditQuerySchema, request.query);
    const { data: before, success } = placeSchema.safeParse(query.before);
    if (!success) throw new ApiError("malformed", "before: not a page's `next`.");

    const loan = loanId ? await findRecord(db, businessId, "loan", loanId) : undefined;
    const clientId = query.clientId ?? loan?.clientId;
    const client = clientId ? await findRecord(db, businessId, "client", clientId) : undefined;
    // One that was made offline and has not arrived has no trail yet.
    if ((loanId && !loan) || (clientId && !client)) return void response.json({ entries: [] } satisfies AuditPage);
    if (!seesArea(member, client?.areaId)) throw new ApiError("forbidden", "Name a loan or a client in your areas.");

    const { timeZone = "UTC" } = (await findRecord(db, businessId, "business", businessId)) ?? {};
    const [since, until] = [from && startOfDay(from, timeZone), to && endOfDay(to, timeZone)];
    const { entries, next } = await readAudit(
      db,
      businessId,
      { clientId, loanId, memberId, since, until, before },
      PAGE_ENTRIES,
    );
    response.json({ entries, next: next && `${next.at}_${next.stamp}` } satisfies AuditPage);
  });
}
