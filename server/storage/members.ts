import { addMinutes } from "date-fns/addMinutes";
import { and, eq, lte, ne, or, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Id } from "@/shared/primitives";
import type { Business, Member } from "@/shared/records";
import type { Db } from "./database";
import type { LockedBook } from "./lockedBook";
import { recordFrom } from "./recordRows";
import { members, records } from "./schema";

const INVITE_RETRY_MINUTES = 5;
/** When an invitation is due until its first try. */
const NEVER_TRIED = new Date(0);

export interface Seat {
  business: Business;
  member: Member;
}

export function isInvited(member: Member): boolean {
  return member.active && member.userId === undefined;
}

/** Keeps the `members` table in step with the member records, and queues an e-mail for each new invitation. */
export async function indexMembers({ tx, businessId, cache }: LockedBook): Promise<void> {
  for (const { record: member, stored } of cache.slots("member").filter((slot) => slot.changed)) {
    const wasInvited = stored !== undefined && isInvited(recordFrom<"member">(tx, stored.body));
    const columns = {
      userId: member.userId ?? null,
      emailDigest: member.email ? tx.sealer.digest(member.email) : null,
      ...(wasInvited !== isInvited(member) && { inviteAt: wasInvited ? null : NEVER_TRIED }),
    };
    await tx.orm
      .insert(members)
      .values({ businessId, id: member.id, ...columns })
      .onConflictDoUpdate({ target: [members.businessId, members.id], set: columns });
  }
}

async function seatsWhere(db: Db, condition: SQL | undefined): Promise<Seat[]> {
  const business = alias(records, "business");
  const rows = await db.orm
    .select({ member: records.body, business: business.body })
    .from(members)
    .innerJoin(
      records,
      and(eq(records.id, members.id), eq(records.type, "member"), eq(records.businessId, members.businessId)),
    )
    .innerJoin(
      business,
      and(
        eq(business.id, members.businessId),
        eq(business.type, "business"),
        eq(business.businessId, members.businessId),
      ),
    )
    .where(condition)
    .orderBy(members.businessId);
  return rows.map((row) => ({
    business: recordFrom<"business">(db, row.business),
    member: recordFrom<"member">(db, row.member),
  }));
}

/** Every member record that is this user's or names their address, active or not. */
export function seatsOf(db: Db, user: { id: Id; email: string }): Promise<Seat[]> {
  return seatsWhere(db, or(eq(members.userId, user.id), eq(members.emailDigest, db.sealer.digest(user.email))));
}

function isSeat(businessId: Id, memberId: Id): SQL | undefined {
  return and(eq(members.businessId, businessId), eq(members.id, memberId));
}

/** Taking an invitation puts off its next try, so no other copy of the server sends it, and a failure is retried. */
export async function takeDueInvitations(db: Db, now: Date, turn: "first" | "again"): Promise<Seat[]> {
  const due = await db.orm
    .update(members)
    .set({ inviteAt: addMinutes(now, INVITE_RETRY_MINUTES) })
    .where(and(lte(members.inviteAt, now), (turn === "first" ? eq : ne)(members.inviteAt, NEVER_TRIED)))
    .returning();
  const seats: Seat[] = [];
  for (const { businessId, id } of due) seats.push(...(await seatsWhere(db, isSeat(businessId, id))));
  return seats;
}

export async function settleInvitation({ orm }: Db, { business, member }: Seat): Promise<void> {
  await orm.update(members).set({ inviteAt: null }).where(isSeat(business.id, member.id));
}
