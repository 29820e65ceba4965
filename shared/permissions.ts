import type { Id } from "@/shared/primitives";
import type { Client, Member, Role } from "@/shared/records";

const RIGHTS = {
  /** Read the whole book and its audit log, and export it. */
  readAll: ["owner", "viewer"],
  /** Take payments, record visits and expenses, order the route, pin a client, close one's own day. */
  collect: ["owner", "collector"],
  /** Create and edit clients and loans, and renew. A collector gains it with a lending limit. */
  lend: ["owner"],
  /** Void, cancel, delete, forgive, back-date, import, team, calendar, settings and plan. */
  manage: ["owner"],
} satisfies Record<string, Role[]>;
export type Right = keyof typeof RIGHTS;

export function can(member: Member, right: Right): boolean {
  if (!member.active) return false;
  if (right === "lend" && member.role === "collector") return member.lendingLimit !== undefined;
  return (RIGHTS[right] as Role[]).includes(member.role);
}

/** A client with no area is seen by no collector. */
export function seesArea(member: Member, areaId: Id | undefined): boolean {
  return can(member, "readAll") || (member.active && areaId !== undefined && member.areaIds.includes(areaId));
}

/** Active, and past the invitation. */
export function isWorking(member: Member): boolean {
  return member.active && member.userId !== undefined;
}

export function isWorkingOwner(member: Member): boolean {
  return member.role === "owner" && isWorking(member);
}

/** A collector's route holds the clients in their areas that are assigned to them or to no active collector. */
export function isOnRouteOf(
  collector: Member,
  client: Pick<Client, "areaId" | "collectorId">,
  members: readonly Member[],
): boolean {
  if (!isWorking(collector) || !can(collector, "collect") || !seesArea(collector, client.areaId)) return false;
  if (client.collectorId === collector.id) return true;
  if (collector.role !== "collector") return false;
  return !members.some((member) => member.id === client.collectorId && isWorking(member) && can(member, "collect"));
}
