import { eq } from "drizzle-orm";
import type { Id } from "@/shared/primitives";
import type { Me } from "@/shared/protocol";
import type { Db } from "./database";
import { sessions, users } from "./schema";

export type User = Me["user"];

export async function findOrCreateUser({ orm, sealer }: Db, email: string): Promise<User> {
  const emailDigest = sealer.digest(email);
  // The id follows from the address, so that someone whose account a restore lost finds their phone's queue again.
  const [{ id }] = await orm
    .insert(users)
    .values({ id: sealer.digest(`user ${email}`).slice(0, 21), emailDigest, sealedEmail: sealer.seal(email) })
    .onConflictDoUpdate({ target: users.emailDigest, set: { emailDigest } })
    .returning({ id: users.id });
  return { id, email };
}

export async function findUser({ orm, sealer }: Db, id: Id): Promise<User | undefined> {
  const [user] = await orm.select().from(users).where(eq(users.id, id));
  return user && { id, email: sealer.open(user.sealedEmail) };
}

/** Their sessions stay, ended and nameless, so that their other phones are told to wipe. */
export async function deleteUser({ orm }: Db, id: Id): Promise<void> {
  await orm.update(sessions).set({ ended: true }).where(eq(sessions.userId, id));
  await orm.delete(users).where(eq(users.id, id));
}
