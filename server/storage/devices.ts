import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Id } from "@/shared/primitives";
import type { NewDevice, TeamDevice } from "@/shared/protocol";
import type { Access } from "./access";
import type { Db } from "./database";
import { devices, sessions } from "./schema";

function isDevice(businessId: Id, id: Id): SQL | undefined {
  return and(eq(devices.businessId, businessId), eq(devices.id, id));
}

/** False when the prefix, or the id, is another device's. A prefix is never given out again: receipts carry it. */
export async function registerDevice(
  { orm, sealer }: Db,
  { businessId, member, sessionId }: Access,
  { id, receiptPrefix, label }: NewDevice,
): Promise<boolean> {
  const current = { sessionId, sealedLabel: sealer.seal(label) };
  await orm
    .insert(devices)
    .values({ businessId, id, memberId: member.id, receiptPrefix, ...current })
    .onConflictDoNothing();
  const { rowCount } = await orm
    .update(devices)
    .set(current)
    .where(and(isDevice(businessId, id), eq(devices.memberId, member.id), eq(devices.receiptPrefix, receiptPrefix)));
  return rowCount === 1;
}

export async function noteSync({ orm }: Db, { businessId, sessionId }: Access, id: Id, now: Date): Promise<void> {
  await orm.update(devices).set({ sessionId, lastSyncAt: now }).where(isDevice(businessId, id));
}

/** The last to sync comes first. */
export async function listDevices({ orm, sealer }: Db, businessId: Id, now: Date): Promise<TeamDevice[]> {
  const rows = await orm
    .select()
    .from(devices)
    .leftJoin(sessions, eq(sessions.id, devices.sessionId))
    .where(eq(devices.businessId, businessId))
    .orderBy(sql`${devices.lastSyncAt} desc nulls last`, devices.id);
  return rows.map(({ devices: device, sessions: session }) => ({
    id: device.id,
    memberId: device.memberId,
    receiptPrefix: device.receiptPrefix,
    label: sealer.open(device.sealedLabel),
    lastSyncAt: device.lastSyncAt?.toISOString(),
    signedIn: session !== null && !session.ended && session.expiresAt > now,
  }));
}

/** False when the business has no such device. */
export async function endDeviceSession(db: Db, businessId: Id, id: Id): Promise<{ memberId: Id } | undefined> {
  const [device] = await db.orm.select().from(devices).where(isDevice(businessId, id));
  if (!device) return undefined;
  await db.orm.update(sessions).set({ ended: true }).where(eq(sessions.id, device.sessionId));
  await db.announce(businessId);
  return device;
}
