import type { Services } from "@/server/services";
import { settleInvitation, takeDueInvitations, type Seat } from "@/server/storage/members";
import { invitationLetter } from "./letters";
import { isUndeliverable, wasAnswered } from "./mailer";

/** A letter that the mail server puts off waits for its next try, and holds up no other. */
async function mail({ db, mailer, settings, log }: Services, seat: Seat): Promise<void> {
  const { name, email, role } = seat.member;
  const { name: business, language } = seat.business;
  const appUrl = settings.publicUrl;
  try {
    if (email) await mailer.send(email, invitationLetter(language, { business, name, email, role, appUrl }));
  } catch (error) {
    if (!wasAnswered(error)) throw error;
    log.warn({ error }, "invitation not sent");
    if (!isUndeliverable(error)) return;
  }
  await settleInvitation(db, seat);
}

/**
 * Past a business's daily limit no letter goes, though the invitation stands and shows at sign-in. Only first tries
 * count, or a long outage would use the limit up.
 */
export async function sendInvitations(services: Services): Promise<void> {
  const { db, rateLimiter, clock } = services;
  const allowed: Seat[] = [];
  for (const seat of await takeDueInvitations(db, clock(), "first")) {
    if ((await rateLimiter("invitationsByBusiness", seat.business.id)) === 0) allowed.push(seat);
    else await settleInvitation(db, seat);
  }
  for (const seat of [...allowed, ...(await takeDueInvitations(db, clock(), "again"))]) await mail(services, seat);
}
