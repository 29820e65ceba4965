import { and, eq, lte } from "drizzle-orm";
import { hashOf } from "@/server/secrets";
import type { Id } from "@/shared/primitives";
import type { Db } from "./database";
import { audit, businesses, deletedBusinesses, purchases, records, STAMPED } from "./schema";

/** False when the id is already taken. */
export async function insertBusiness({ orm }: Db, id: Id): Promise<boolean> {
  const { rowCount } = await orm.insert(businesses).values({ id }).onConflictDoNothing();
  return rowCount === 1;
}

export function deleteBusiness(db: Db, id: Id): Promise<void> {
  return db.transaction(async (tx) => {
    // First, since it waits for any push that holds the lock.
    await tx.orm.delete(businesses).where(eq(businesses.id, id));
    await tx.orm.delete(records).where(and(eq(records.businessId, id), STAMPED));
    await tx.orm.delete(audit).where(and(eq(audit.businessId, id), STAMPED));
    await tx.orm
      .insert(deletedBusinesses)
      .values({ idHash: hashOf(id) })
      .onConflictDoNothing();
    await tx.announce(id);
  });
}

export async function wasDeleted({ orm }: Db, id: Id): Promise<boolean> {
  return (await orm.$count(deletedBusinesses, eq(deletedBusinesses.idHash, hashOf(id)))) > 0;
}

/** False when the purchase already pays for another business. */
export async function claimPurchase({ orm }: Db, businessId: Id, purchaseId: string): Promise<boolean> {
  const hash = hashOf(purchaseId);
  const [claim] = await orm
    .insert(purchases)
    .values({ hash, businessId })
    .onConflictDoUpdate({ target: purchases.hash, set: { hash } })
    .returning();
  return claim.businessId === businessId;
}

export async function scheduleLapseNotice({ orm }: Db, id: Id, lapseNoticeAt: Date | null): Promise<void> {
  await orm.update(businesses).set({ lapseNoticeAt }).where(eq(businesses.id, id));
}

/** Locks the business that it returns, so that two copies of the server never take the same one. */
export async function nextDueLapseNotice(tx: Db, now: Date): Promise<Id | undefined> {
  const [due] = await tx.orm
    .select({ id: businesses.id })
    .from(businesses)
    .where(lte(businesses.lapseNoticeAt, now))
    .limit(1)
    .for("no key update", { skipLocked: true });
  return due?.id;
}
