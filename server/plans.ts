import { subDays } from "date-fns/subDays";
import { nextDueLapseNotice, scheduleLapseNotice } from "@/server/storage/businesses";
import type { Db } from "@/server/storage/database";
import { editBook } from "@/server/storage/editBook";
import type { LockedBook } from "@/server/storage/lockedBook";
import { dayOf } from "@/shared/days";
import { isWorkingOwner } from "@/shared/permissions";
import type { Id, Instant } from "@/shared/primitives";
import type { Business, Member } from "@/shared/records";
import { derivedId } from "@/shared/rules/derivedId";
import { auditOf } from "./auditOf";
import type { Services } from "./services";

const LAPSE_NOTICE_DAYS = 7;

export type Plan = Pick<Business, "plan" | "premiumUntil">;

export interface VerifiedPurchase {
  /** The same for every renewal of one subscription. */
  purchaseId: string;
  premiumUntil: Instant;
}

/** Asks the app store about a proof of purchase. Undefined when the store does not vouch for it; throws when it cannot be asked. */
export interface PurchaseVerifier {
  verify(proof: string, businessId: Id): Promise<VerifiedPurchase | undefined>;
}

/** Tells the Owners if Premium is about to lapse, or else notes when to. */
async function mindLapse(book: LockedBook, now: Date): Promise<void> {
  const { premiumUntil, timeZone } = await book.business();
  const at = now.toISOString();
  const noticeAt = premiumUntil && premiumUntil > at ? subDays(premiumUntil, LAPSE_NOTICE_DAYS) : null;
  const isDue = premiumUntil && noticeAt && noticeAt <= now;
  await scheduleLapseNotice(book.tx, book.businessId, isDue ? null : noticeAt);
  if (!isDue) return;

  for (const owner of (await book.members()).filter(isWorkingOwner)) {
    const id = derivedId(premiumUntil, owner.id, "premiumLapsing");
    if (await book.get("notice", id)) continue;
    book.put([
      { type: "notice", id, memberId: owner.id, topic: "premiumLapsing", at, day: dayOf(premiumUntil, timeZone) },
    ]);
  }
}

/** With no buyer, the plan is the gift of whoever runs the server. */
export async function setPlan(
  db: Db,
  businessId: Id,
  now: Date,
  choose: (current: Plan) => Plan,
  buyer?: Member,
): Promise<Plan> {
  const { result } = await editBook(db, businessId, async (book) => {
    const business = await book.business();
    const { plan, premiumUntil } = choose(business);
    const facts = { entity: "business" as const, entityId: businessId, details: {} };
    const bought = buyer && premiumUntil !== business.premiumUntil;
    book.put([{ ...business, plan, premiumUntil }], bought ? [auditOf("business.upgrade", buyer, now, facts)] : []);
    await mindLapse(book, now);
    return { plan, premiumUntil };
  });
  return result;
}

export async function sendLapseNotices({ db, clock }: Services): Promise<void> {
  const sendOne = async (tx: Db): Promise<unknown> => {
    const businessId = await nextDueLapseNotice(tx, clock());
    return businessId && editBook(tx, businessId, (book) => mindLapse(book, clock()));
  };
  while (await db.transaction(sendOne));
}
