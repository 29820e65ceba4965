import { addDays } from "date-fns/addDays";
import type { Logger } from "pino";
import { z } from "zod";
import type { Services } from "@/server/services";
import type { Access } from "@/server/storage/access";
import type { NamedIds } from "@/server/storage/bookQueries";
import { isDatabaseFailure } from "@/server/storage/database";
import { editBook } from "@/server/storage/editBook";
import type { LockedBook } from "@/server/storage/lockedBook";
import { changeSchema } from "@/shared/changes";
import { idSchema, type Id } from "@/shared/primitives";
import { RESEND_DAYS, type PushReply, type PushResult } from "@/shared/protocol";
import {
  applyChange,
  idMadeBy,
  idNeededBy,
  recordsOfRefusal,
  type Outcome,
  type Refused,
  type Submission,
} from "@/shared/rules";

/** Compiling needs `new Function`, which the app may not use. */
const compiledChangeSchema = z.compile(changeSchema, { strict: true });

interface Sent {
  id: Id;
  name?: unknown;
  body?: unknown;
}

interface Hearing extends Submission {
  book: LockedBook;
}

/** A guess at what the rules will ask for, from changes that are not checked yet. */
function namedBy(changes: Sent[]): NamedIds {
  const loanIds = new Set<unknown>();
  const clientIds = new Set<unknown>();
  for (const { name, body } of changes) {
    const { id, loanId, clientId, ids, order } = Object(body);
    loanIds.add(loanId);
    clientIds.add(clientId);
    (typeof name === "string" && name.startsWith("loan.") ? loanIds : clientIds).add(id);
    if (Array.isArray(ids)) for (const each of ids) clientIds.add(each);
    if (Array.isArray(order)) for (const stop of order) clientIds.add(stop?.id);
  }
  const valid = (ids: Set<unknown>): Id[] =>
    [...ids].filter((id): id is Id => typeof id === "string" && idSchema.safeParse(id).success);
  return { changeIds: changes.map((change) => change.id), loanIds: valid(loanIds), clientIds: valid(clientIds) };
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
async function outcomeOf(change: unknown, hearing: Hearing, log: Logger): Promise<Outcome> {
  try {
    return await applyChange(change, hearing, compiledChangeSchema);
  } catch (error) {
    if (isDatabaseFailure(error)) throw error;
    log.error({ error }, "change could not be applied");
    return { accepted: false, reason: "malformed", change: changeSchema.safeParse(change).data };
  }
}

async function judge(sent: Sent, hearing: Hearing, log: Logger): Promise<PushResult> {
  const { id } = sent;
  const { book, author } = hearing;
  if (book.hasAccepted(id)) return { id, status: "accepted" };
  const held = await book.get("held", id);
  if (held?.status === "dismissed") return { id, status: "rejected", reason: "dismissed", held: false };
  if (held && held.memberId !== author.id) return { id, status: "rejected", reason: "alreadyExists", held: false };

  // A held change is judged as it was first sent, so that nothing smaller can be passed under its id.
  const outcome = await outcomeOf(held?.change ?? sent, hearing, log);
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

export async function push(
  { db, log, clock }: Services,
  { businessId, member }: Access,
  changes: Sent[],
): Promise<PushReply> {
  const arrivedAt = clock().getTime();
  const judgeAll = async (book: LockedBook): Promise<PushResult[]> => {
    const results: PushResult[] = [];
    for (const change of changes) {
      // Read under the lock, and for each change, since the one before may have altered the author's own rights.
      const author = (await book.get("member", member.id)) ?? { ...member, active: false };
      // Entries from a fast clock are brought back to this time, and must keep their order.
      const now = new Date(arrivedAt + results.length).toISOString();
      results.push(await judge(change, { book, author, now }, log));
    }
    return results;
  };
  const { result, epoch, counter } = await editBook(db, businessId, judgeAll, namedBy(changes));
  return { results: result, epoch, counter, serverTime: clock().toISOString() };
}
