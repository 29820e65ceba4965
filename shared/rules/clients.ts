import { replayFile } from "@/shared/digest";
import { can, seesArea } from "@/shared/permissions";
import type { Id } from "@/shared/primitives";
import type { Area, AuditFacts, Client } from "@/shared/records";
import { broughtBack, patched } from "./edits";
import { clientInScope, findMember, found, requireRight, requireRoomFor } from "./guards";
import { filesOf } from "./loanFiles";
import { refuseUnless } from "./refusal";
import type { RuleContext, Rules } from "./types";

function about(client: Client, details: AuditFacts["details"] = {}): AuditFacts {
  return { entity: "client", entityId: client.id, clientId: client.id, details: { subject: client.name, ...details } };
}

/** Checks where a client is being put, and returns the area if that brings it back. */
async function place(
  context: RuleContext,
  { areaId, collectorId }: { areaId?: Id | null; collectorId?: Id | null },
): Promise<Area[]> {
  if (areaId !== undefined) refuseUnless(seesArea(context.authority, areaId ?? undefined), "outsideYourAreas");
  if (collectorId !== undefined && collectorId !== context.author.id) requireRight(context, "manage");
  if (collectorId) await findMember(context, collectorId);
  return areaId ? broughtBack(found(await context.book.get("area", areaId), areaId)) : [];
}

export const clientRules: Rules<
  "client.create" | "client.edit" | "client.delete" | "client.pin" | "clients.assign" | "route.reorder"
> = {
  async "client.create"({ body, at }, context) {
    requireRight(context, "lend");
    const before = await context.book.get("client", body.id);
    // An import that was undone makes the same ids again.
    refuseUnless(!before || (before.deletedAt && can(context.authority, "manage")), "alreadyExists");
    if (body.importId) requireRight(context, "manage");
    const areas = await place(context, { areaId: body.areaId ?? null, collectorId: body.collectorId });
    await requireRoomFor(context, "client");
    const client: Client = { type: "client", ...body, createdBy: context.author.id, createdAt: at };
    return { records: [...areas, client], facts: about(client) };
  },

  async "client.edit"({ body: { id, patch } }, context) {
    requireRight(context, "lend");
    const { record, changed } = patched(await clientInScope(context, id), patch);
    const areas = await place(context, {
      areaId: changed.areaId && patch.areaId,
      collectorId: changed.collectorId && patch.collectorId,
    });
    return { records: [...areas, record], facts: about(record, { changed }) };
  },

  async "client.delete"({ body: { id }, at }, context) {
    requireRight(context, "manage");
    const client = await clientInScope(context, id);
    const loans = (await context.book.loans({ clientIds: [id] })).filter((loan) => !loan.deletedAt);
    const states = (await filesOf(context.book, loans)).map((file) => replayFile(file));
    refuseUnless(
      states.every((state) => state.closed),
      "clientHasActiveLoan",
    );
    refuseUnless(!states.some((state) => state.credit > 0), "clientHasCredit");
    return { records: [{ ...client, deletedAt: at }], facts: about(client) };
  },

  async "client.pin"({ body: { id, lat, lng } }, context) {
    requireRight(context, "collect");
    const client = await clientInScope(context, id);
    return { records: [{ ...client, lat, lng }], facts: about(client) };
  },

  async "clients.assign"({ body: { ids, ...assignment } }, context) {
    requireRight(context, "manage");
    const areas = await place(context, assignment);
    const edits = [];
    for (const id of new Set(ids)) edits.push(patched(await clientInScope(context, id), assignment));
    const facts: AuditFacts =
      edits.length === 1
        ? about(edits[0].record, { count: 1, changed: edits[0].changed })
        : {
            entity: "business",
            entityId: context.business.id,
            details: { count: edits.length, changed: patched({}, assignment).changed },
          };
    return { records: [...areas, ...edits.map((edit) => edit.record)], facts };
  },

  async "route.reorder"({ body: { order } }, context) {
    requireRight(context, "collect");
    const records: Client[] = [];
    for (const { id, routeOrder } of order) {
      const client = found(await context.book.get("client", id), id);
      // One client who has left the area meanwhile does not undo the order of the others.
      if (seesArea(context.authority, client.areaId)) records.push({ ...client, routeOrder });
    }
    refuseUnless(records.length > 0, "outsideYourAreas");
    return { records, facts: { entity: "member", entityId: context.author.id, details: { count: records.length } } };
  },
};
