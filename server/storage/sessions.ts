import { createHmac } from "node:crypto";
import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { eq, lt, or, type SQL } from "drizzle-orm";
import { hashOf, randomId, randomToken } from "@/server/secrets";
import type { Id } from "@/shared/primitives";
import type { Tokens } from "@/shared/protocol";
import type { Db } from "./database";
import { sessions } from "./schema";

const TOKEN_HOURS = 1;
const IDLE_DAYS = 365;

function columnsOf({ sessionToken, refreshToken }: Tokens, now: Date) {
  return {
    tokenHash: hashOf(sessionToken),
    refreshHash: hashOf(refreshToken),
    tokenExpiresAt: addHours(now, TOKEN_HOURS),
    expiresAt: addDays(now, IDLE_DAYS),
  };
}

function refreshedBy(refreshToken: string): SQL | undefined {
  const hash = hashOf(refreshToken);
  return or(eq(sessions.refreshHash, hash), eq(sessions.previousRefreshHash, hash));
}

export async function openSession({ orm }: Db, userId: Id, now: Date): Promise<Tokens> {
  const tokens = { sessionToken: randomToken(), refreshToken: randomToken() };
  await orm.insert(sessions).values({ id: randomId(), userId, salt: randomToken(), ...columnsOf(tokens, now) });
  return tokens;
}

/**
 * The new pair follows from the old token and the session's salt, and the old token works until its successor is used.
 * So a lost reply, a repeat and a request that arrives late all lead to the pair that the phone has or will get.
 */
export function refreshSession(
  db: Db,
  refreshToken: string,
  now: Date,
): Promise<Tokens | "sessionExpired" | "sessionEnded"> {
  return db.transaction(async ({ orm }) => {
    const [session] = await orm.select().from(sessions).where(refreshedBy(refreshToken)).for("update");
    if (session?.ended) return "sessionEnded";
    if (!session || session.expiresAt <= now) return "sessionExpired";
    const next = (use: string): string =>
      createHmac("sha256", session.salt).update(`${use} ${refreshToken}`).digest("base64url");
    const tokens = { sessionToken: next("session"), refreshToken: next("refresh") };
    await orm
      .update(sessions)
      .set({ ...columnsOf(tokens, now), previousRefreshHash: hashOf(refreshToken) })
      .where(eq(sessions.id, session.id));
    return tokens;
  });
}

export async function closeSession({ orm }: Db, refreshToken: string): Promise<void> {
  await orm.delete(sessions).where(refreshedBy(refreshToken));
}

export async function deleteExpiredSessions({ orm }: Db, now: Date): Promise<void> {
  await orm.delete(sessions).where(lt(sessions.expiresAt, now));
}
