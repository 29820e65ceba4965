import type { Services } from "@/server/services";
import { settleInvitation, takeDueInvitations } from "@/server/storage/members";
import { invitationLetter } from "./letters";
import { isUndeliverable } from "./mailer";

/** Past a business's daily limit no letter goes, though the invitation stands and shows at sign-in. */
export async function sendInvitations({ db, mailer, rateLimiter, settings, clock }: Services): Promise<void> {
  for (const seat of await takeDueInvitations(db, clock())) {
    const {
      business,
      member: { name, email, role },
    } = seat;
    if (email && (await rateLimiter("invitationsByBusiness", business.id)) === 0) {
      const letter = invitationLetter(business.language, {
        business: business.name,
        name,
        email,
        role,
        appUrl: settings.publicUrl,
      });
      await mailer.send(email, letter).catch((error: unknown) => {
        if (!isUndeliverable(error)) throw error;
      });
    }
    await settleInvitation(db, seat);
  }
}
