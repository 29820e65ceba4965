import { and, eq, gt, isNull } from "drizzle-orm";
import type { Id } from "@/shared/primitives";
import type { Business, RecordOf, RecordType } from "@/shared/records";
import { BY_IDS, ENTRIES_OF_LOANS } from "./bookQueries";
import type { Db } from "./database";
import { recordFrom } from "./recordRows";
import { businesses, records } from "./schema";

const BATCH_ROWS = 1000;

export async function findRecord<Type extends RecordType>(
  db: Db,
  businessId: Id,
  type: Type,
  id: Id,
): Promise<RecordOf<Type> | undefined> {
  return (await findRecords(db, businessId, type, [id])).get(id);
}

export async function findRecords<Type extends RecordType>(
  db: Db,
  businessId: Id,
  type: Type,
  ids: Id[],
): Promise<Map<Id, RecordOf<Type>>> {
  const rows = ids.length === 0 ? [] : await db.rows<{ id: Id; body: string }>(BY_IDS, [businessId, type, ids.join()]);
  return new Map(rows.map((row) => [row.id, recordFrom<Type>(db, row.body)]));
}

export async function listBusinesses(db: Db): Promise<Business[]> {
  const rows = await db.orm
    .select({ body: records.body })
    .from(businesses)
    .innerJoin(records, and(eq(records.id, businesses.id), eq(records.type, "business")));
  return rows.map((row) => recordFrom<"business">(db, row.body));
}

/** The JSON of every record of a type, in batches. No connection is held while the reader is busy with one. */
export async function* allJsonOf(db: Db, businessId: Id, type: RecordType): AsyncGenerator<string[]> {
  const inBusiness = eq(records.businessId, businessId);
  const select = () => db.orm.select({ id: records.id, body: records.body }).from(records);
  // Entries are reached through their loans, a few of which hold as many rows as a batch.
  const [walked, limit] = type === "entry" ? (["loan", 50] as const) : [type, BATCH_ROWS];
  for (let after = ""; ;) {
    const rows = await select()
      .where(and(inBusiness, isNull(records.loanId), eq(records.type, walked), gt(records.id, after)))
      .orderBy(records.id)
      .limit(limit);
    if (rows.length === 0) return;
    const ids = rows.map((row) => row.id);
    const batch = type === "entry" ? await db.rows<{ body: string }>(ENTRIES_OF_LOANS, [businessId, ids]) : rows;
    yield batch.map((row) => JSON.stringify(recordFrom(db, row.body)));
    after = ids[ids.length - 1];
  }
}
