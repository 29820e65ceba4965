import { chunked } from "@/lib/store/chunked";
import type { Book } from "@/lib/store/types";
import type { Draft } from "@/shared/changes";
import { MAX_CLIENTS_PER_CHANGE } from "@/shared/changes/clients";
import { seesArea } from "@/shared/permissions";
import type { Id } from "@/shared/primitives";
import type { Client, Member } from "@/shared/records";

type Placing = Pick<Client, "areaId" | "collectorId">;

/** An absent field is left as each client has it, and null clears it. */
export interface Assignment {
  areaId?: Id | null;
  collectorId?: Id | null;
}

export interface AreaGrant {
  member: Member;
  areaIds: Id[];
}

/** The areas that collectors must be given, or they would never see the clients assigned to them. */
export function grantsNeeded(placings: readonly Placing[], members: readonly Member[]): AreaGrant[] {
  return members.flatMap((member) => {
    const theirs = member.active ? placings.filter((placing) => placing.collectorId === member.id) : [];
    const areaIds = [...new Set(theirs.flatMap(({ areaId }) => (areaId && !seesArea(member, areaId) ? areaId : [])))];
    return areaIds.length > 0 ? { member, areaIds } : [];
  });
}

function areasDraft(member: Member, areaIds: Id[]): Draft {
  return { name: "member.edit", body: { id: member.id, patch: { areaIds } } };
}

export function grantDraft({ member, areaIds }: AreaGrant): Draft {
  return areasDraft(member, [...member.areaIds, ...areaIds]);
}

function assignmentDrafts(clients: readonly Client[], assignment: Assignment): Draft[] {
  return chunked(clients, MAX_CLIENTS_PER_CHANGE).map((some) => ({
    name: "clients.assign",
    body: { ids: some.map(({ id }) => id), ...assignment },
  }));
}

interface AssignmentPlan {
  drafts: Draft[];
  grants: AreaGrant[];
  /** How many clients leave their collector by moving. */
  released: number;
  obstacle?: "choose" | "needsArea";
}

/** Only a collector chosen by name gains an area. Clients who move beyond their collector's leave that collector. */
export function planAssignment(
  clients: readonly Client[],
  assignment: Assignment,
  members: readonly Member[],
): AssignmentPlan {
  const { areaId, collectorId } = assignment;
  const areaOf = (client: Client): Id | undefined => (areaId === undefined ? client.areaId : (areaId ?? undefined));
  const collectors = activeCollectors(members);
  const isReleased = (client: Client): boolean =>
    collectorId === undefined &&
    collectors.some((member) => member.id === client.collectorId && !seesArea(member, areaOf(client)));

  const released = clients.filter(isReleased);
  const grants = collectorId
    ? grantsNeeded(
        clients.map((client) => ({ areaId: areaOf(client), collectorId })),
        members,
      )
    : [];
  const drafts = [
    ...assignmentDrafts(
      clients.filter((client) => !isReleased(client)),
      assignment,
    ),
    ...assignmentDrafts(released, { areaId, collectorId: null }),
    ...grants.map(grantDraft),
  ];
  const plan = { drafts, grants, released: released.length };
  if (areaId === undefined && collectorId === undefined) return { ...plan, released: 0, obstacle: "choose" };
  const needsArea = collectors.some(({ id }) => id === collectorId) && clients.some((client) => !areaOf(client));
  return needsArea ? { ...plan, obstacle: "needsArea" } : plan;
}

/** Passes a member's clients in the areas that they lose to whoever works there, or nobody would be sent to them. */
export function releaseDrafts(memberId: Id, lostAreaIds: readonly Id[], clients: readonly Client[]): Draft[] {
  const left = clients.filter(
    ({ collectorId, areaId }) => collectorId === memberId && areaId && lostAreaIds.includes(areaId),
  );
  return assignmentDrafts(left, { collectorId: null });
}

/** Makes the chosen collectors, and no others, work the area. */
export function staffingDrafts(
  areaId: Id,
  chosenIds: readonly Id[],
  { members, clients }: Pick<Book, "members" | "clients">,
): Draft[] {
  return activeCollectors(members).flatMap((member) => {
    const chosen = chosenIds.includes(member.id);
    if (chosen === member.areaIds.includes(areaId)) return [];
    if (chosen) return grantDraft({ member, areaIds: [areaId] });
    const kept = member.areaIds.filter((id) => id !== areaId);
    return [areasDraft(member, kept), ...releaseDrafts(member.id, [areaId], [...clients.values()])];
  });
}

export function activeCollectors(members: readonly Member[]): Member[] {
  return members.filter((member) => member.active && member.role === "collector");
}

export function areaNames(areaIds: readonly Id[], areas: readonly { id: Id; name: string }[]): string {
  return areas
    .filter((area) => areaIds.includes(area.id))
    .map((area) => area.name)
    .join(", ");
}
