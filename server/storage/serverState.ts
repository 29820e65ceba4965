import { sql } from "drizzle-orm";
import { randomId } from "@/server/secrets";
import type { RemoteConfig } from "@/shared/protocol";
import type { Db } from "./database";
import { serverState, sessions, signInCodes } from "./schema";

export const CONFIG_CHANNEL = "ronda_config";

export async function readRemoteConfig({ orm }: Db): Promise<RemoteConfig> {
  const [{ minVersion, maintenance, message, premiumContact }] = await orm.select().from(serverState);
  return { minVersion, maintenance, message, premiumContact };
}

export async function setRemoteConfig({ orm }: Db, patch: Partial<RemoteConfig>): Promise<void> {
  await orm.update(serverState).set(patch);
  await orm.execute(sql`select pg_notify(${CONFIG_CHANNEL}, ${new Date().toISOString()})`);
}

/** Makes every device sign in, send its recent changes again and take a fresh copy. */
export function beginNewEpoch({ orm }: Pick<Db, "orm">, now: Date): Promise<void> {
  return orm.transaction(async (tx) => {
    await tx.update(serverState).set({ epoch: randomId(), restoredAt: now });
    await tx.delete(sessions);
    await tx.delete(signInCodes);
  });
}

/** Notices that a dump was restored, by whatever tool. Under the old epoch, phones would drop what it lacks. */
export async function noticeRestore({ orm }: Pick<Db, "orm">, now: Date): Promise<void> {
  const place = sql<string>`(select system_identifier from pg_control_system()) || ' ' || tableoid`;
  const [{ home, here }] = await orm.select({ home: serverState.home, here: place }).from(serverState);
  if (home === here) return;
  if (home) await beginNewEpoch({ orm }, now);
  await orm.update(serverState).set({ home: here });
}
