import { chunked } from "@/lib/store/chunked";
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

export function placedBy({ areaId, collectorId }: Assignment, client: Placing): Placing {
  return {
    areaId: areaId === undefined ? client.areaId : (areaId ?? undefined),
    collectorId: collectorId === undefined ? client.collectorId : (collectorId ?? undefined),
  };
}

export function assignmentDrafts(ids: readonly Id[], assignment: Assignment): Draft[] {
  return chunked(ids, MAX_CLIENTS_PER_CHANGE).map((some) => ({
    name: "clients.assign",
    body: { ids: some, ...assignment },
  }));
}

/** Makes the chosen collectors, and no others of `collectors`, work the area. */
export function staffingDrafts(areaId: Id, collectors: readonly Member[], chosenIds: readonly Id[]): Draft[] {
  return collectors.flatMap((member) => {
    const chosen = chosenIds.includes(member.id);
    if (chosen === member.areaIds.includes(areaId)) return [];
    return areasDraft(member, chosen ? [...member.areaIds, areaId] : member.areaIds.filter((id) => id !== areaId));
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
