import { and, eq, gt } from "drizzle-orm";
import type { Id } from "@/shared/primitives";
import type { PictureType } from "@/shared/protocol";
import type { Business, HeldChange, LoanEntry } from "@/shared/records";
import type { Db } from "./database";
import { recordFrom } from "./recordRows";
import { media, records } from "./schema";

const BATCH_PICTURES = 50;

export interface StoredPicture {
  key: Id;
  type: PictureType;
  /** Who sent it. */
  memberId: Id;
  bytes: Buffer;
}

function opened({ sealer }: Db, { key, type, memberId, sealedBytes }: typeof media.$inferSelect): StoredPicture {
  return { key, type, memberId, bytes: sealer.openBytes(sealedBytes) };
}

/** The first picture under a key stays, so a signature cannot be replaced. */
export async function storePicture(
  { orm, sealer }: Db,
  businessId: Id,
  { bytes, ...picture }: StoredPicture,
): Promise<void> {
  await orm
    .insert(media)
    .values({ businessId, ...picture, sealedBytes: sealer.seal(bytes) })
    .onConflictDoNothing();
}

export async function findPicture(db: Db, businessId: Id, key: Id): Promise<StoredPicture | undefined> {
  const [row] = await db.orm
    .select()
    .from(media)
    .where(and(eq(media.businessId, businessId), eq(media.key, key)));
  return row && opened(db, row);
}

/** The business whose logo the key is, and the payments, held or not, whose signature it is. */
export async function usesOfPicture(
  db: Db,
  businessId: Id,
  key: Id,
): Promise<{ record: Business | LoanEntry | HeldChange; areaId?: Id }[]> {
  const rows = await db.orm
    .select()
    .from(records)
    .where(and(eq(records.businessId, businessId), eq(records.mediaKey, key)));
  return rows.map((row) => ({
    record: recordFrom<"business" | "entry" | "held">(db, row.body),
    areaId: row.areaId ?? undefined,
  }));
}

export async function* allPictures(db: Db, businessId: Id): AsyncGenerator<StoredPicture[]> {
  for (let after = ""; ;) {
    const rows = await db.orm
      .select()
      .from(media)
      .where(and(eq(media.businessId, businessId), gt(media.key, after)))
      .orderBy(media.key)
      .limit(BATCH_PICTURES);
    if (rows.length === 0) return;
    yield rows.map((row) => opened(db, row));
    after = rows[rows.length - 1].key;
  }
}
