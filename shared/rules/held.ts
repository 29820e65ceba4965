import { cashLineOfChange } from "@/shared/cashLines";
import type { Change, ChangeName } from "@/shared/changes";
import { dayOf } from "@/shared/days";
import type { Id } from "@/shared/primitives";
import type { AuditEntry, BookRecord, HeldChange } from "@/shared/records";
import { findMember, found, requireRight } from "./guards";
import { noticeOfDecision, noticesToOwners, noticeTo } from "./notices";
import { refuseUnless } from "./refusal";
import type { Accepted, BookReader, Refused, Rule, RuleContext, Submission } from "./types";

const HELD_WHEN_REFUSED: ChangeName[] = [
  "payment.take",
  "loan.create",
  "loan.renew",
  "loan.refund",
  "cash.record",
  "client.create",
];

/** An imported row moved no cash and is still in its file, so thousands of them never wait for the Owner. */
export function isHeldWhenRefused(change: Change): boolean {
  return HELD_WHEN_REFUSED.includes(change.name) && !isImported(change);
}

function isImported({ body }: Change): boolean {
  return "importId" in body && body.importId !== undefined;
}

/** The client or loan that a change makes. */
export function idMadeBy({ name, body }: Change): Id | undefined {
  return name === "client.create" || name === "loan.create" || name === "loan.renew" ? body.id : undefined;
}

/** The client or loan that a change needs. */
export function idNeededBy({ body }: Change): Id | undefined {
  if ("loanId" in body) return body.loanId;
  return "clientId" in body ? body.clientId : undefined;
}

/** What the server stores about a change that it refused: word to its author, and the change itself if it is held. */
export async function recordsOfRefusal({ change, reason }: Refused, submission: Submission): Promise<BookRecord[]> {
  if (!change || isImported(change)) return [];
  const { book, author, now } = submission;
  const facts = { changeName: change.name, reason, amount: cashLineOfChange(change)?.amount };
  const toAuthor = noticeTo(author.id, change.id, { topic: "changeRejected", ...facts }, submission);
  if (!isHeldWhenRefused(change) || reason === "alreadyExists") return [toAuthor];

  const before = await book.get("held", change.id);
  if (before) return before.status === "waiting" && before.memberId === author.id ? [{ ...before, reason }] : [];
  const toOwners = await noticesToOwners(change.id, { topic: "changeHeld", ...facts }, submission);
  return [
    { type: "held", id: change.id, memberId: author.id, change, reason, status: "waiting", heldAt: now },
    toAuthor,
    ...toOwners.filter((notice) => notice.memberId !== author.id),
  ];
}

/** The held client and loan that a held change rests on, then the change itself. */
function withWhatItNeeds(held: HeldChange, waiting: HeldChange[]): HeldChange[] {
  const neededId = idNeededBy(held.change);
  const others = waiting.filter((other) => other.id !== held.id);
  const needed = neededId && others.find((other) => idMadeBy(other.change) === neededId);
  return needed ? [...withWhatItNeeds(needed, others), held] : [held];
}

/** Lets each link of a chain find the client or loan that the one before it made. */
function alsoReading(records: BookRecord[], book: BookReader): BookReader {
  const get = async (type: Parameters<BookReader["get"]>[0], id: Id): Promise<BookRecord | undefined> =>
    records.findLast((record) => record.type === type && record.id === id) ?? book.get(type, id);
  return {
    get: get as BookReader["get"],
    business: () => book.business(),
    members: () => book.members(),
    clients: (where) => book.clients(where),
    loans: (where) => book.loans(where),
    entries: (loanIds) => book.entries(loanIds),
    isCancelled: (loanId) => book.isCancelled(loanId),
    waitingHeld: () => book.waitingHeld(),
    countClients: (enough) => book.countClients(enough),
    countOpenLoans: (enough) => book.countOpenLoans(enough),
  };
}

/** Takes the function that applies any change, since an accepted one goes through its own rule. */
export function heldDecisionRule(
  apply: (change: Change, context: RuleContext) => Promise<Accepted>,
): Rule<"held.decide"> {
  return async ({ body: { id, accept } }, context) => {
    requireRight(context, "manage");
    const held = found(await context.book.get("held", id), id);
    refuseUnless(held.status === "waiting", "alreadyDecided");
    const records: BookRecord[] = accept ? [] : [{ ...held, status: "dismissed" }];
    const letIn: AuditEntry[] = [];

    for (const link of accept ? withWhatItNeeds(held, await context.book.waitingHeld()) : []) {
      const applied = await apply(link.change, {
        ...context,
        book: alsoReading(records, context.book),
        author: await findMember(context, link.memberId),
        wasHeld: true,
        // A date from a fast clock goes back to the day that the change arrived, not the day of the decision.
        now: link.heldAt,
        today: dayOf(link.heldAt, context.business.timeZone),
      });
      records.push(...applied.records, { ...link, status: "accepted" });
      letIn.push(...applied.audit);
    }

    const amount = cashLineOfChange(held.change)?.amount;
    const topic = accept ? "heldAccepted" : "heldDismissed";
    records.push(...noticeOfDecision(held.memberId, id, { topic, amount, changeName: held.change.name }, context));
    const subject = (await findMember(context, held.memberId)).name;
    return {
      records,
      letIn,
      facts: { entity: "held", entityId: id, details: { subject, amount, kind: accept ? "accepted" : "dismissed" } },
    };
  };
}
