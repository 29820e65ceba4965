import { isWorkingOwner } from "@/shared/permissions";
import type { Id } from "@/shared/primitives";
import type { Member } from "@/shared/records";
import { patched } from "./edits";
import { findMember, found, requireRight } from "./guards";
import { refuseUnless } from "./refusal";
import type { RuleContext, Rules } from "./types";

/** An area deleted on another device meanwhile is left out, and the rest of the change stands. */
async function standingAreas({ book }: RuleContext, areaIds: Id[]): Promise<Id[]> {
  const standing: Id[] = [];
  for (const id of new Set(areaIds)) {
    if (!found(await book.get("area", id), id).deletedAt) standing.push(id);
  }
  return standing;
}

async function requireUniqueEmail({ book }: RuleContext, { id, email }: Member): Promise<void> {
  const others = (await book.members()).filter((other) => other.id !== id && other.active);
  refuseUnless(!others.some((other) => other.email === email), "alreadyMember");
}

export const teamRules: Rules<"area.save" | "area.delete" | "member.invite" | "member.edit" | "route.handOver"> = {
  async "area.save"({ body }, context) {
    requireRight(context, "manage");
    const before = await context.book.get("area", body.id);
    const changed = before && patched(before, { name: body.name }).changed;
    return {
      records: [{ type: "area", ...body }],
      facts: { entity: "area", entityId: body.id, details: { subject: body.name, changed } },
    };
  },

  async "area.delete"({ body: { id }, at }, context) {
    requireRight(context, "manage");
    const area = found(await context.book.get("area", id), id);
    refuseUnless(
      (await context.book.clients({ areaId: id })).every((client) => client.deletedAt),
      "areaInUse",
    );
    const members = (await context.book.members())
      .filter((member) => member.areaIds.includes(id))
      .map((member) => ({ ...member, areaIds: member.areaIds.filter((areaId) => areaId !== id) }));
    return {
      records: [{ ...area, deletedAt: at }, ...members],
      facts: { entity: "area", entityId: id, details: { subject: area.name } },
    };
  },

  async "member.invite"({ body }, context) {
    requireRight(context, "manage");
    // A former member is made active again instead, so that one person keeps one history.
    const known = (await context.book.members()).some(
      ({ id, email, userId }) => id === body.id || (email === body.email && userId),
    );
    refuseUnless(!known, "alreadyMember");
    const member: Member = {
      type: "member",
      ...body,
      areaIds: await standingAreas(context, body.areaIds),
      active: true,
    };
    await requireUniqueEmail(context, member);
    return {
      records: [member],
      facts: { entity: "member", entityId: body.id, details: { subject: body.name, kind: body.role } },
    };
  },

  async "member.edit"({ body: { id, patch } }, context) {
    requireRight(context, "manage");
    const areaIds = patch.areaIds && (await standingAreas(context, patch.areaIds));
    const { record, changed } = patched(await findMember(context, id), { ...patch, areaIds });
    if (changed.active && record.active) {
      // A deleted account leaves no address to invite again.
      refuseUnless(record.email, "notAllowed");
      await requireUniqueEmail(context, record);
    }
    const team = (await context.book.members()).map((member) => (member.id === id ? record : member));
    refuseUnless(team.some(isWorkingOwner), "lastOwner");
    return { records: [record], facts: { entity: "member", entityId: id, details: { subject: record.name, changed } } };
  },

  async "route.handOver"({ body }, context) {
    requireRight(context, "manage");
    const from = await findMember(context, body.fromMemberId);
    const to = await findMember(context, body.toMemberId);
    refuseUnless(to.role === "collector" && to.active && to.id !== from.id, "notACollector");
    const clients = await context.book.clients({ collectorId: from.id });
    return {
      records: [
        { ...from, areaIds: [] },
        { ...to, areaIds: [...new Set([...to.areaIds, ...from.areaIds])] },
        ...clients.map((client) => ({ ...client, collectorId: to.id })),
      ],
      facts: {
        entity: "member",
        entityId: from.id,
        details: {
          subject: from.name,
          count: clients.filter((client) => !client.deletedAt).length,
          changed: { collectorId: [from.id, to.id] },
        },
      },
    };
  },
};
