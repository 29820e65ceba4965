import { cashLineOfChange } from "@/shared/cashLines";
import type { Change, ChangeName } from "@/shared/changes";
import { dayOf } from "@/shared/days";
import type { Id } from "@/shared/primitives";
import type { AuditEntry, BookRecord, HeldChange, LoanEntry } from "@/shared/records";
import { findMember, found, requireRight } from "./guards";
import { noticeOfDecision, noticesToOwners, noticeTo } from "./notices";
import { refuseUnless, type Refusal } from "./refusal";
import type { Accepted, BookReader, Refused, Rule, RuleContext, Submission } from "./types";

const HELD_WHEN_REFUSED: ChangeName[] = [
  "payment.take",
  "loan.create",
  "loan.renew",
  "loan.refund",
  "cash.record",
  "client.create",
  // Without it, the Owner would accept a payment that its collector had marked as a mistake.
  "payment.requestVoid",
];

/** These leave the Owner nothing to decide. */
const SETTLED: Refusal[] = ["alreadyExists", "alreadyDecided"];

/** An imported row moved no cash and is still in its file, so thousands of them never wait for the Owner. */
function isHeldWhenRefused(change: Change): boolean {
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
  if (!isHeldWhenRefused(change) || SETTLED.includes(reason)) return [toAuthor];

  const before = await book.get("held", change.id);
  // One that was recovered for a member whom a restore lost gives way to its author's own.
  if (before && (await book.members()).some(({ id }) => id === before.memberId))
    return before.status === "waiting" && before.memberId === author.id ? [{ ...before, reason }] : [];
  const toOwners = await noticesToOwners(change.id, { topic: "changeHeld", ...facts }, submission);
  return [
    { type: "held", id: change.id, memberId: author.id, change, reason, status: "waiting", heldAt: now },
    toAuthor,
    ...toOwners.filter((notice) => notice.memberId !== author.id),
  ];
}

function restsOn({ change }: HeldChange, other: HeldChange): boolean {
  if (change.id === other.id) return false;
  if (change.name === "payment.requestVoid") return change.body.entryId === other.id;
  const neededId = idNeededBy(change);
  return neededId !== undefined && neededId === idMadeBy(other.change);
}

/** The held client, loan and payment that a held change rests on, then the change itself. */
function withWhatItNeeds(held: HeldChange, waiting: HeldChange[]): HeldChange[] {
  const others = waiting.filter((other) => other.id !== held.id);
  const needed = others.find((other) => restsOn(held, other));
  return needed ? [...withWhatItNeeds(needed, others), held] : [held];
}

/** A payment takes its mark as a mistake with it. Cash that rests on a dismissed change could never be let in. */
function dismissalOf(held: HeldChange, waiting: HeldChange[]): HeldChange[] {
  const resting = waiting.filter((other) => restsOn(other, held));
  refuseUnless(
    resting.every(({ change }) => change.name === "payment.requestVoid"),
    "neededByHeld",
  );
  return [held, ...resting].map((each) => ({ ...each, status: "dismissed" }));
}

/** Lets each link of a chain find what the ones before it made. */
function alsoReading(records: BookRecord[], book: BookReader): BookReader {
  const get = async (type: Parameters<BookReader["get"]>[0], id: Id): Promise<BookRecord | undefined> =>
    records.findLast((record) => record.type === type && record.id === id) ?? book.get(type, id);
  async function entries(loanIds: Id[]): Promise<LoanEntry[]> {
    const made = records.filter(
      (record): record is LoanEntry => record.type === "entry" && loanIds.includes(record.loanId),
    );
    return [...new Map([...(await book.entries(loanIds)), ...made].map((entry) => [entry.id, entry])).values()];
  }
  return {
    get: get as BookReader["get"],
    business: () => book.business(),
    members: () => book.members(),
    clients: (where) => book.clients(where),
    loans: (where) => book.loans(where),
    entries,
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
    const waiting = await context.book.waitingHeld();
    const records: BookRecord[] = accept ? [] : dismissalOf(held, waiting);
    const letIn: AuditEntry[] = [];

    for (const link of accept ? withWhatItNeeds(held, waiting) : []) {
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
