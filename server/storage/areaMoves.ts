import type { Id } from "@/shared/primitives";
import { writeBatch } from "./batchWrite";
import type { LockedBook } from "./lockedBook";
import type { RecordCache } from "./recordCache";
import type { RecordRow } from "./recordRows";

interface Move {
  id: Id;
  fromAreaId: Id | null;
  toAreaId: Id | null;
}

function movedClients(cache: RecordCache): Move[] {
  return cache.changed.flatMap(({ record, stored }) => {
    if (record.type !== "client" || !stored) return [];
    const toAreaId = record.areaId ?? null;
    return stored.areaId === toAreaId ? [] : [{ id: record.id, fromAreaId: stored.areaId, toAreaId }];
  });
}

/** Tells the area's collectors, and nobody else, to drop the client. */
function departureOf({ id, fromAreaId }: Move, stamp: number): RecordRow {
  return { type: "departure", id: `${id} ${fromAreaId}`, stamp, areaId: fromAreaId, body: id };
}

const RESTAMP = `
  with loans as materialized (
    select loan.id, moved.area_id
    from unnest($2::text[], $3::text[]) as moved (client_id, area_id),
      lateral (select id from records where client_id = moved.client_id and business_id = $1 offset 0) loan
  ), under as materialized (
    select *, $4::bigint + row_number() over (order by loan_id, type desc, id) as stamp
    from (
      select 'loan' as type, id, id as loan_id, area_id from loans
      union all
      select 'entry', entry.id, loans.id, loans.area_id
      from loans, lateral (select id from records where loan_id = loans.id and business_id = $1 offset 0) entry
    ) found
  ), restamped as (
    update records set area_id = under.area_id, stamp = under.stamp
    from under where records.id = under.id and records.type = under.type and records.business_id = $1
  )
  update businesses set counter = $4::bigint + (select count(*) from under) where id = $1 returning counter`;

/** Stamps anew what is under each client who changed area, so that its new phones get it all. Returns the counter. */
export async function followMovedClients(
  { tx, businessId, cache }: LockedBook,
  counterBefore: number,
): Promise<number> {
  const moved = movedClients(cache);
  if (moved.length === 0) return counterBefore;
  const departures = moved
    .filter((move) => move.fromAreaId)
    .map((move, index) => departureOf(move, counterBefore + index + 1));
  const counter = counterBefore + departures.length;
  await writeBatch(tx, businessId, { records: departures });

  const values = [businessId, moved.map((move) => move.id), moved.map((move) => move.toAreaId), counter];
  const [business] = await tx.rows<{ counter: number }>(RESTAMP, values);
  return business.counter;
}
