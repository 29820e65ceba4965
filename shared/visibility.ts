import { cashLineOf } from "@/shared/cashLines";
import { can, seesArea } from "@/shared/permissions";
import type { Id } from "@/shared/primitives";
import type { BookRecord, Member, RecordType } from "@/shared/records";

/** Which records of each type a collector reads: all, those under clients in their areas, their own, or none. */
export const COLLECTOR_READS = {
  business: "all",
  member: "all",
  holiday: "all",
  area: "areas",
  client: "areas",
  loan: "areas",
  entry: "areas",
  cashEntry: "own",
  cashClose: "own",
  cashLine: "own",
  held: "own",
  notice: "own",
  import: "none",
} as const satisfies Record<RecordType, "all" | "areas" | "own" | "none">;

/**
 * A record as this member may receive it, or undefined. `areaId` is the area of the client that the record is under,
 * or an area's own id.
 */
export function viewOf(record: BookRecord, member: Member, areaId: Id | undefined): BookRecord | undefined {
  if (!member.active) return undefined;
  if (record.type === "notice") return record.memberId === member.id ? record : undefined;
  if (can(member, "readAll")) return record;

  if (record.type === "member" && record.id !== member.id) {
    // Enough to name a colleague on a receipt, and to tell whose clients are on nobody else's route.
    const { type, id, userId, name, role, active } = record;
    return { type, id, userId, name, role, active, areaIds: [] };
  }
  switch (COLLECTOR_READS[record.type]) {
    case "all":
      return record;
    case "own":
      return "memberId" in record && record.memberId === member.id ? record : undefined;
    case "areas": {
      if (seesArea(member, areaId)) return record;
      const cashLine = cashLineOf(record);
      return cashLine?.memberId === member.id ? cashLine : undefined;
    }
    case "none":
      return undefined;
  }
}
