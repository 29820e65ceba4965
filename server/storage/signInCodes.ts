import { randomInt } from "node:crypto";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { addMinutes } from "date-fns/addMinutes";
import { CODE_LENGTH } from "@/shared/protocol";
import type { Db } from "./database";
import { signInCodes } from "./schema";

export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;

/** Replaces any earlier code of the address. */
export async function issueCode({ orm, sealer }: Db, email: string, now: Date): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  const fresh = { codeDigest: sealer.digest(`${code} ${email}`), tries: 0, expiresAt: addMinutes(now, CODE_MINUTES) };
  await orm
    .insert(signInCodes)
    .values({ emailDigest: sealer.digest(email), ...fresh })
    .onConflictDoUpdate({ target: signInCodes.emailDigest, set: fresh });
  return code;
}

export async function redeemCode(
  { orm, sealer }: Db,
  email: string,
  code: string,
  now: Date,
): Promise<"redeemed" | "wrongCode" | "codeExpired"> {
  const ofAddress = eq(signInCodes.emailDigest, sealer.digest(email));
  // The try is counted first, so that guesses sent all at once get no more than guesses sent in turn.
  const counted = await orm
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(ofAddress, lt(signInCodes.tries, CODE_TRIES), gt(signInCodes.expiresAt, now)));
  if (!counted.rowCount) return "codeExpired";
  const used = await orm
    .delete(signInCodes)
    .where(and(ofAddress, eq(signInCodes.codeDigest, sealer.digest(`${code} ${email}`))));
  return used.rowCount ? "redeemed" : "wrongCode";
}

export async function deleteExpiredCodes({ orm }: Db, now: Date): Promise<void> {
  await orm.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
}
