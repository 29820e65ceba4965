import { randomId } from "@/server/secrets";
import type { RemoteConfig } from "@/shared/protocol";
import type { Db } from "./database";
import { serverState, sessions, signInCodes } from "./schema";

export async function readRemoteConfig({ orm }: Db): Promise<RemoteConfig> {
  const [{ minVersion, maintenance, message, premiumContact }] = await orm.select().from(serverState);
  return { minVersion, maintenance, message, premiumContact };
}

export async function setRemoteConfig({ orm }: Db, patch: Partial<RemoteConfig>): Promise<void> {
  await orm.update(serverState).set(patch);
}

/** Makes every device sign in, send its recent changes again and take a fresh copy. */
export function beginNewEpoch(db: Db, now: Date): Promise<void> {
  return db.transaction(async ({ orm }) => {
    await orm.update(serverState).set({ epoch: randomId(), restoredAt: now });
    await orm.delete(sessions);
    await orm.delete(signInCodes);
  });
}
