import { dayOf } from "@/shared/days";
import { can, seesArea, type Right } from "@/shared/permissions";
import { FREE_CLIENT_LIMIT, FREE_LOAN_LIMIT, isPremium } from "@/shared/plan";
import type { Day, Id, Instant } from "@/shared/primitives";
import type { Client, Loan, Member } from "@/shared/records";
import { RefusalError, refuseUnless } from "./refusal";
import type { RuleContext } from "./types";

export function requireRight({ authority }: RuleContext, right: Right): void {
  refuseUnless(can(authority, right), "notAllowed");
}

export function found<Found>(record: Found | undefined, id: Id): Found {
  if (record === undefined) throw new RefusalError("missing", id);
  return record;
}

export async function findMember({ book }: RuleContext, id: Id): Promise<Member> {
  return found(
    (await book.members()).find((member) => member.id === id),
    id,
  );
}

export function requireArea({ authority }: RuleContext, areaId: Id | undefined): void {
  refuseUnless(seesArea(authority, areaId), "outsideYourAreas");
}

export async function clientInScope(context: RuleContext, id: Id): Promise<Client> {
  const client = found(await context.book.get("client", id), id);
  requireArea(context, client.areaId);
  return client;
}

export async function loanInScope(context: RuleContext, id: Id): Promise<{ loan: Loan; client: Client }> {
  const loan = found(await context.book.get("loan", id), id);
  return { loan, client: await clientInScope(context, loan.clientId) };
}

/** Only the Owner records money as having passed through someone else's hands. */
export async function requireHands(context: RuleContext, memberId: Id): Promise<void> {
  if (memberId === context.author.id) return;
  requireRight(context, "manage");
  await findMember(context, memberId);
}

/** Only the Owner puts money on a day before the one that it was entered on. */
export function requireRightToDate(context: RuleContext, day: Day, enteredAt: Instant): void {
  if (day < context.today && day < dayOf(enteredAt, context.business.timeZone)) requireRight(context, "manage");
}

/** The day that money counts on. One that has not come yet, from a fast clock, would hide it from every total. */
export function businessDay(context: RuleContext, day: Day, enteredAt: Instant): Day {
  requireRightToDate(context, day, enteredAt);
  return day < context.today ? day : context.today;
}

export async function requireRoomFor({ book, business, now }: RuleContext, type: "client" | "loan"): Promise<void> {
  if (isPremium(business, now)) return;
  if (type === "client") refuseUnless((await book.countClients(FREE_CLIENT_LIMIT)) < FREE_CLIENT_LIMIT, "clientLimit");
  else refuseUnless((await book.countOpenLoans(FREE_LOAN_LIMIT)) < FREE_LOAN_LIMIT, "loanLimit");
}
