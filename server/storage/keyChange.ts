import { and, eq } from "drizzle-orm";
import { SERVER_APPLICATION, type Db } from "./database";
import { recordFrom } from "./recordRows";
import { members, rateLimits, records, serverState, signInCodes, users } from "./schema";
import type { Sealer } from "./sealing";

/** Every column that holds sealed values, with how many of its rows fit in memory at once. */
const SEALED_COLUMNS = [
  ["users", "sealed_email", 2000],
  ["devices", "sealed_label", 2000],
  ["records", "body", 1000],
  ["audit", "body", 2000],
  ["media", "sealed_bytes", 50],
] as const;

/** A running server always holds one, on which it listens. */
export async function countServerConnections(db: Db): Promise<number> {
  const text = "select count(*) from pg_stat_activity where datname = current_database() and application_name = $1";
  const [{ count }] = await db.rows<{ count: number }>(text, [SERVER_APPLICATION]);
  return count;
}

async function resealColumn(
  tx: Db,
  next: Sealer,
  [table, column, batch]: (typeof SEALED_COLUMNS)[number],
): Promise<void> {
  await tx.rows(
    `declare sealed cursor for select ctid, ${column} as value from ${table} where ${column} like '${tx.sealer.keyId}.%'`,
  );
  for (;;) {
    const rows = await tx.rows<{ ctid: string; value: string }>(`fetch ${batch} from sealed`);
    if (rows.length === 0) break;
    await tx.rows(
      `update ${table} set ${column} = fresh.value from unnest($1::tid[], $2::text[]) as fresh (place, value)
       where ctid = any($1) and ctid = fresh.place`,
      [rows.map((row) => row.ctid), rows.map((row) => next.seal(tx.sealer.openBytes(row.value)))],
    );
  }
  await tx.rows("close sealed");
}

async function redoDigests(tx: Db, next: Sealer): Promise<void> {
  for (const { id, sealedEmail } of await tx.orm.select().from(users)) {
    await tx.orm
      .update(users)
      .set({ emailDigest: next.digest(tx.sealer.open(sealedEmail)) })
      .where(eq(users.id, id));
  }
  for (const { id, businessId, body } of await tx.orm.select().from(records).where(eq(records.type, "member"))) {
    const { email } = recordFrom<"member">(tx, body);
    if (!email) continue;
    await tx.orm
      .update(members)
      .set({ emailDigest: next.digest(email) })
      .where(and(eq(members.businessId, businessId), eq(members.id, id)));
  }
  await tx.orm.delete(signInCodes);
  await tx.orm.delete(rateLimits);
}

/** One transaction, so an interruption leaves everything under the old key. */
export function resealAll(db: Db, next: Sealer): Promise<void> {
  return db.transaction(async (tx) => {
    // A server that starts meanwhile waits here, and then finds that its key is no longer the right one.
    await tx.rows(`lock server_state, ${SEALED_COLUMNS.map(([table]) => table).join()}`);
    await redoDigests(tx, next);
    for (const column of SEALED_COLUMNS) await resealColumn(tx, next, column);
    await tx.orm.update(serverState).set({ keyId: next.keyId });
  });
}
