import { addDays } from "date-fns/addDays";
import type { Logger } from "pino";
import { z } from "zod";
import type { Chore } from "@/server/chores";
import { sendInvitations } from "@/server/mail/invitations";
import type { Services } from "@/server/services";
import type { Access } from "@/server/storage/access";
import { isDatabaseFailure } from "@/server/storage/database";
import { closePaidLoans, editBook } from "@/server/storage/editBook";
import type { LockedBook } from "@/server/storage/lockedBook";
import { changeSchema, type Change } from "@/shared/changes";
import { instantAt } from "@/shared/days";
import type { Id } from "@/shared/primitives";
import { RESEND_DAYS, type PushReply, type PushResult, type RawChange } from "@/shared/protocol";
import {
  applyWellFormed,
  idMadeBy,
  idNeededBy,
  recordsOfRefusal,
  type Outcome,
  type Refused,
  type Submission,
} from "@/shared/rules";
import { namedBy } from "./namedIds";

/** Compiling needs `new Function`, which the app may not use. */
const compiledChangeSchema = z.compile(changeSchema, { strict: true });

interface Sent {
  id: Id;
  /** Absent if it is malformed. */
  change?: Change;
}

interface Hearing extends Submission {
  book: LockedBook;
}

/** Whether what a change lacks may still come back from another phone, rather than having been refused itself. */
async function awaitsRestore({ reason, missingId }: Refused, { book, now }: Hearing): Promise<boolean> {
  if (reason !== "missing" || !book.restoredAt || addDays(book.restoredAt, RESEND_DAYS).toISOString() < now)
    return false;
  const waiting = await book.waitingHeld();
  const makerOf = (id?: Id) => (id ? waiting.find((held) => idMadeBy(held.change) === id) : undefined);
  const seen = new Set<Id>();
  for (let held = makerOf(missingId); held && !seen.has(held.id); held = makerOf(idNeededBy(held.change))) {
    if (held.reason !== "missing") return false;
    seen.add(held.id);
  }
  return true;
}

/** A change that breaks a rule's code would do so on every retry, and hold up the phone's whole queue for ever. */
async function outcomeOf(change: Change | undefined, hearing: Hearing, log: Logger): Promise<Outcome> {
  if (!change) return { accepted: false, reason: "malformed" };
  try {
    return await applyWellFormed(change, hearing);
  } catch (error) {
    if (isDatabaseFailure(error)) throw error;
    log.error({ error }, "change could not be applied");
    return { accepted: false, reason: "malformed", change };
  }
}

async function judge({ id, change }: Sent, hearing: Hearing, log: Logger): Promise<PushResult> {
  const { book, author } = hearing;
  if (book.hasAccepted(id)) return { id, status: "accepted" };
  const held = book.cache.slot("held", id)?.record;
  if (held?.status === "dismissed") return { id, status: "rejected", reason: "dismissed", held: false };
  // A restore can lose a recovered payment's author, who is another member once invited anew.
  const firstSent = held && book.cache.slot("member", held.memberId) && held;
  if (firstSent && firstSent.memberId !== author.id)
    return { id, status: "rejected", reason: "alreadyExists", held: false };

  // A held change is judged as it was first sent, so that nothing smaller can be passed under its id.
  const outcome = await outcomeOf(firstSent?.change ?? change, hearing, log);
  if (outcome.accepted) {
    book.put(held ? [...outcome.records, { ...held, status: "accepted" }] : outcome.records, outcome.audit);
    return { id, status: "accepted" };
  }

  const waits = await awaitsRestore(outcome, hearing);
  const records = await recordsOfRefusal(outcome, hearing);
  // Storing the same refusal again would wake the phone, which would send it again.
  if (held?.reason !== outcome.reason) book.put(records.filter((record) => !waits || record.type === "held"));
  if (waits) return { id, status: "waiting" };
  return {
    id,
    status: "rejected",
    reason: outcome.reason,
    held: held !== undefined || records.some((record) => record.type === "held"),
  };
}

/** What a push leaves for after its answer. */
function choresAfter(sent: Sent[], businessId: Id): Chore[] {
  const paidOff = new Set<Id>();
  const chores: Chore[] = [];
  for (const { change } of sent) {
    if (change?.name === "payment.take" && change.body.receipt.balance === 0) paidOff.add(change.body.loanId);
    if (change?.name === "member.invite" || change?.name === "member.edit") chores.push(sendInvitations);
  }
  if (paidOff.size > 0) chores.push(({ db }) => closePaidLoans(db, businessId, [...paidOff]));
  return chores;
}

export async function push(
  { db, log, clock }: Services,
  { businessId, member }: Access,
  changes: RawChange[],
): Promise<{ reply: PushReply; chores: Chore[] }> {
  const arrivedAt = clock().getTime();
  const sent: Sent[] = [];
  const checkForms = (): void => {
    for (const raw of changes) sent.push({ id: raw.id, change: compiledChangeSchema.safeParse(raw).data });
  };
  const judgeAll = async (book: LockedBook): Promise<PushResult[]> => {
    const results: PushResult[] = [];
    for (const each of sent) {
      // Read under the lock, and for each change, since the one before may have altered the author's own rights.
      const author = book.cache.slot("member", member.id)?.record ?? { ...member, active: false };
      // Entries from a fast clock are brought back to this time, and must keep their order.
      const now = instantAt(arrivedAt + results.length);
      results.push(await judge(each, { book, author, now }, log));
    }
    return results;
  };
  const { result, epoch, counter } = await editBook(db, businessId, judgeAll, namedBy(changes), checkForms);
  const reply = { results: result, epoch, counter, serverTime: clock().toISOString() };
  return { reply, chores: choresAfter(sent, businessId) };
}
