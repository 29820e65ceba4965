import type { Id } from "@/shared/primitives";
import type { BookRecord } from "@/shared/records";
import { departureOf, movedClients, restampUnder } from "./areaMoves";
import { CHANNEL } from "./changeFeed";
import { updateLoanFlags } from "./loanFlags";
import type { LockedBook } from "./lockedBook";
import { indexMembers } from "./members";
import { bodyOf, lookupColumnsOf, type RecordRow } from "./recordRows";

const RECORD_COLUMNS = [
  "type",
  "id",
  "stamp",
  "areaId",
  "memberId",
  "clientId",
  "loanId",
  "importId",
  "mediaKey",
  "liveSince",
] as const;
const AUDIT_COLUMNS = ["id", "at", "memberId", "clientId", "loanId"] as const;

// Bodies travel joined by line breaks, which neither JSON nor base64 holds: as an array, every quote would be escaped.
const WRITE = {
  name: "write-book",
  text: `
    with stored as (
      insert into records
        (business_id, type, id, stamp, area_id, member_id, client_id, loan_id, import_id, media_key, live_since, body)
      select $1, * from unnest($4::text[], $5::text[], $6::bigint[], $7::text[], $8::text[], $9::text[], $10::text[],
        $11::text[], $12::text[], $13::bigint[], string_to_array($14, e'\\n'))
      on conflict (id, type, business_id) do update
      set (stamp, area_id, member_id, client_id, loan_id, import_id, media_key, live_since, body) =
        (excluded.stamp, excluded.area_id, excluded.member_id, excluded.client_id, excluded.loan_id,
          excluded.import_id, excluded.media_key, excluded.live_since, excluded.body)
    ), logged as (
      insert into audit (business_id, id, at, member_id, client_id, loan_id, sealed_entry, stamp)
      select $1, id, at, member_id, client_id, loan_id, entry, $3::bigint + place
      from unnest($15::text[], $16::text[], $17::text[], $18::text[], $19::text[], string_to_array($20, e'\\n'))
        with ordinality as given (id, at, member_id, client_id, loan_id, entry, place)
    )
    update businesses set counter = $2 where id = $1 returning pg_notify('${CHANNEL}', id)`,
};

async function areaOf(book: LockedBook, record: BookRecord | undefined): Promise<Id | undefined> {
  if (record?.type === "entry") record = await book.get("loan", record.loanId);
  if (record?.type === "loan") record = await book.get("client", record.clientId);
  if (record?.type === "client") return record.areaId;
  return record?.type === "area" ? record.id : undefined;
}

/** A loan is written as open, and `updateLoanFlags` then closes those that are not. */
function isLive(record: BookRecord): boolean {
  if (record.type === "held") return record.status === "waiting";
  return (record.type === "client" || record.type === "loan") && !record.deletedAt;
}

/** Stores what was put in the book and returns its new counter. A batch of payments takes one statement. */
export async function writeBook(book: LockedBook, counterBefore: number): Promise<number> {
  const { tx, businessId, cache, audit } = book;
  if (cache.changed.length + audit.length === 0) return counterBefore;

  let counter = counterBefore + audit.length;
  const rows: RecordRow[] = [];
  for (const { record, stored } of cache.changed) {
    const stamp = ++counter;
    rows.push({
      type: record.type,
      id: record.id,
      stamp,
      areaId: await areaOf(book, record),
      liveSince: isLive(record) ? (stored?.liveSince ?? stamp) : null,
      body: bodyOf(tx, record),
      ...lookupColumnsOf(record),
    });
  }
  const moved = movedClients(cache);
  for (const { id, fromAreaId } of moved) if (fromAreaId) rows.push(departureOf(id, fromAreaId, ++counter));

  await tx.rows(WRITE, [
    businessId,
    counter,
    counterBefore,
    ...RECORD_COLUMNS.map((column) => rows.map((row) => row[column])),
    rows.map((row) => row.body).join("\n"),
    ...AUDIT_COLUMNS.map((column) => audit.map((entry) => entry[column])),
    audit.map((entry) => tx.sealer.seal(JSON.stringify(entry))).join("\n"),
  ]);
  await updateLoanFlags(book, counter);
  await indexMembers(book);
  return moved.length > 0 ? restampUnder(book, moved, counter) : counter;
}
