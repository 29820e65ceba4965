import { ApiError } from "@/server/http/errors";
import { insertBusiness, wasDeleted } from "@/server/storage/businesses";
import type { Db } from "@/server/storage/database";
import { editBook } from "@/server/storage/editBook";
import type { LockedBook } from "@/server/storage/lockedBook";
import { isInvited, seatsOf, type Seat } from "@/server/storage/members";
import { deleteUser, type User } from "@/server/storage/users";
import { isWorkingOwner } from "@/shared/permissions";
import type { Id } from "@/shared/primitives";
import type { Me, Membership, NewBusiness } from "@/shared/protocol";
import { NEW_BUSINESS, type Member } from "@/shared/records";
import { founderIdOf } from "@/shared/rules/derivedId";
import { patched } from "@/shared/rules/edits";
import { auditOf } from "./auditOf";

function membershipOf({ business, member }: Seat): Membership {
  return { businessId: business.id, businessName: business.name, memberId: member.id, role: member.role };
}

export async function meOf(db: Db, user: User): Promise<Me> {
  const seats = (await seatsOf(db, user)).sort((a, b) => a.business.name.localeCompare(b.business.name));
  return {
    user,
    memberships: seats.filter(({ member }) => member.active && member.userId === user.id).map(membershipOf),
    invitations: seats.filter(({ member }) => isInvited(member)).map(membershipOf),
  };
}

async function refuseIfDeleted(db: Db, businessId: Id): Promise<void> {
  if (await wasDeleted(db, businessId)) throw new ApiError("membershipEnded", "This business was deleted.");
}

export function foundBusiness(db: Db, user: User, { ownerName, ...settings }: NewBusiness, now: Date): Promise<void> {
  const id = founderIdOf(settings.id, user.id);
  const owner: Member = {
    type: "member",
    id,
    userId: user.id,
    email: user.email,
    name: ownerName,
    role: "owner",
    areaIds: [],
    active: true,
  };
  const facts = { entity: "business" as const, entityId: settings.id, details: { subject: settings.name } };
  return db.transaction(async (tx) => {
    const isNew = await insertBusiness(tx, settings.id);
    await refuseIfDeleted(tx, settings.id);
    await editBook(tx, settings.id, async (book) => {
      if (isNew) book.put([{ ...NEW_BUSINESS, ...settings }, owner], [auditOf("business.create", owner, now, facts)]);
      else if ((await book.get("member", id))?.userId !== user.id)
        throw new ApiError("forbidden", "Another business has this id.");
    });
  });
}

/** Logged like the Owner's own deactivation, so that nobody drops off the team unexplained. */
function leave(book: LockedBook, member: Member, user: User, now: Date): void {
  const details = { subject: member.name, changed: patched(member, { active: false }).changed };
  const entry = auditOf("member.edit", { ...member, userId: user.id }, now, { details });
  book.put([{ ...member, active: false }], member.active ? [entry] : []);
}

async function hasSeatIn(db: Db, user: User, businessId: Id): Promise<boolean> {
  return (await seatsOf(db, user)).some(({ business }) => business.id === businessId);
}

/** Either answer is safe to repeat. */
export async function answerInvitation(db: Db, user: User, businessId: Id, accept: boolean, now: Date): Promise<void> {
  const noInvitation = new ApiError("notFound", "There is no invitation for you from this business.");
  if (!(await hasSeatIn(db, user, businessId))) throw noInvitation;
  await editBook(db, businessId, async (book) => {
    const team = await book.members();
    const joined = team.find((member) => member.userId === user.id);
    const invited = team.find((member) => isInvited(member) && member.email === user.email);
    if (invited && !accept) leave(book, invited, user, now);
    else if (invited && !joined) {
      const member = { ...invited, userId: user.id };
      book.put([member], [auditOf("member.join", member, now)]);
    } else if (accept && !joined?.active) throw noInvitation;
  });
}

/**
 * Puts back an acceptance that a restore lost. Someone who was deactivated since stays so, but can hand in the payments
 * on their phone like any former member.
 */
export async function rejoin(db: Db, user: User, businessId: Id, memberId: Id): Promise<void> {
  const unknown = new ApiError("notFound", "This business has no such member with your address.");
  await refuseIfDeleted(db, businessId);
  if (!(await hasSeatIn(db, user, businessId))) throw unknown;
  await editBook(db, businessId, async (book) => {
    const team = await book.members();
    if (team.some((member) => member.userId === user.id)) return;
    const unclaimed = team.filter(({ email, userId }) => email === user.email && !userId);
    // A newer invitation is the user's to answer, and taking an older place would shut it out.
    const lost = unclaimed.find(isInvited) ?? unclaimed.find(({ id }) => id === memberId);
    if (lost?.id !== memberId || !book.restoredAt) throw unknown;
    // Only someone who took a lost business's id would invite its founder, whose phone must not send them its book.
    if (memberId === founderIdOf(businessId, user.id)) throw unknown;
    book.put([{ ...lost, userId: user.id }]);
  });
}

/** The member's name stays on what they recorded, since the books are the businesses'. */
export function deleteAccount(db: Db, user: User, now: Date): Promise<void> {
  return db.transaction(async (tx) => {
    for (const seat of await seatsOf(tx, user)) {
      await editBook(tx, seat.business.id, async (book) => {
        const { userId, email, ...member } = (await book.get("member", seat.member.id)) ?? seat.member;
        leave(book, member, user, now);
        if (!(await book.members()).some(isWorkingOwner)) throw new ApiError("lastOwner");
      });
    }
    await deleteUser(tx, user.id);
  });
}
