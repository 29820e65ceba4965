import type { Db } from "@/server/storage/database";
import type { PageRow } from "@/server/storage/pages";
import { jsonFrom, recordFrom } from "@/server/storage/recordRows";
import { seesArea } from "@/shared/permissions";
import type { PullPage } from "@/shared/protocol";
import type { Member } from "@/shared/records";
import { COLLECTOR_READS, viewOf } from "@/shared/visibility";

/** A page stops at the record or loan that takes it past this many stored bytes. */
export const PAGE_BYTES = 750_000;

/** A page whose records are still the JSON that they were stored as. */
export interface Page extends Omit<PullPage, "records" | "serverTime"> {
  records: string[];
}

export function pageJson({ records, ...rest }: Page, now: Date): string {
  return `${JSON.stringify({ ...rest, serverTime: now.toISOString() }).slice(0, -1)},"records":[${records.join()}]}`;
}

/** The JSON that the member may receive of these rows. */
export function visibleJson(db: Db, member: Member, rows: PageRow[]): string[] {
  return rows.flatMap(({ type, body, areaId }) => {
    if (type === "departure") return [];
    // Nearly all of a book is under a client in sight, and goes out unparsed.
    if (COLLECTOR_READS[type] === "areas" && seesArea(member, areaId ?? undefined)) return jsonFrom(db, body);
    const view = viewOf(recordFrom(db, body), member, areaId ?? undefined);
    return view ? JSON.stringify(view) : [];
  });
}
