import { CHANGE_VERSION, type Change, type ChangeOf, type Draft } from "@/shared/changes";
import { dayOf } from "@/shared/days";
import type { Id, Instant, Position } from "@/shared/primitives";
import { applyChange, RefusalError, type Outcome } from "@/shared/rules";
import { pictureOf } from "./pictures";
import { readerOf } from "./reader";
import type { Replica } from "./replica";
import type { Picture } from "./types";

/** Past this, a clock that went back is taken to have been put right. */
const ORDER_WINDOW_MS = 60_000;

/** Entries replay in the order of their times, so two made while the clock stands still must not share one. */
function nextInstant({ now, marks }: Replica): Instant {
  const time = Date.parse(now());
  const last = marks.value.lastSavedAt ? Date.parse(marks.value.lastSavedAt) : 0;
  return new Date(last >= time && last - time < ORDER_WINDOW_MS ? last + 1 : time).toISOString();
}

/** A clock that shows a day before the loan had started, and before it was made, is wrong. */
async function notBeforeItsLoan(replica: Replica, change: ChangeOf<"payment.take">): Promise<Change> {
  const [{ loan }] = await replica.shelves.loans.folders.read([change.body.loanId]);
  if (!loan || change.body.paidOn >= loan.terms.startDate) return change;
  const madeOn = dayOf(loan.createdAt, replica.business().timeZone);
  if (replica.today() >= madeOn) return change;
  return { ...change, at: loan.createdAt, body: { ...change.body, paidOn: madeOn } };
}

async function stamp(replica: Replica, draft: Draft & { id: Id }, position?: Position): Promise<Change> {
  const { marks } = replica;
  const envelope = { v: CHANGE_VERSION, at: nextInstant(replica), ...(position && { position }) } as const;
  marks.update({ lastSavedAt: envelope.at });
  if (draft.name !== "payment.take") return { ...envelope, ...draft };

  const receiptNo = marks.value.lastReceiptNo + 1;
  marks.update({ lastReceiptNo: receiptNo });
  // Unlike a spread, this gives all payments one shape, so a long queue is read several times faster.
  const body = Object.assign({}, draft.body, { receiptPrefix: marks.value.device?.receiptPrefix ?? "", receiptNo });
  return notBeforeItsLoan(replica, { id: draft.id, name: draft.name, body, ...envelope });
}

/** Applies the shared rules, and queues the change if they accept it. */
async function applyAndQueue(replica: Replica, change: Change): Promise<Outcome> {
  const book = readerOf(replica.shelves, () => replica.business());
  const now = change.at > replica.now() ? change.at : replica.now();
  const outcome = await applyChange(change, { book, author: replica.me(), now });
  if (!outcome.accepted) return outcome;

  // Notices are the server's to send, and most are for other members.
  const records = outcome.records.filter(({ type }) => type !== "notice");
  const ids = new Set([change.id, ...records.map(({ id }) => id)]);
  for (const { clientId, loanId } of outcome.audit) for (const id of [clientId, loanId]) if (id) ids.add(id);
  replica.outbox.add(change, await replica.overlay.lay(change.id, records), [...ids]);
  return outcome;
}

function queuePicture({ outbox }: Replica, change: Change, pictures: Readonly<Record<Id, Picture>>): void {
  const named = pictureOf(change);
  if (!named || !pictures[named.key]) return;
  outbox.pictures.keep(named.key, pictures[named.key]);
  outbox.pictures.unsent.put(named);
}

/** Runs inside a transaction. A refusal throws, which takes back the drafts before it. */
export async function saveDrafts(
  replica: Replica,
  drafts: readonly (Draft & { id: Id })[],
  pictures: Readonly<Record<Id, Picture>>,
  position?: Position,
): Promise<Change[]> {
  // One read for a whole import, rather than one for each row.
  await replica.shelves.loans.folders.load(
    drafts.flatMap(({ name, body }) => (name === "loan.create" ? body.id : "loanId" in body ? body.loanId : [])),
  );
  const changes: Change[] = [];
  for (const draft of drafts) {
    const change = await stamp(replica, draft, position);
    const outcome = await applyAndQueue(replica, change);
    if (!outcome.accepted) throw new RefusalError(outcome.reason, outcome.missingId);
    queuePicture(replica, change, pictures);
    changes.push(change);
  }
  return changes;
}

/** For a new business, whose records have not come yet for the rules to check against. */
export function queueFirstLogo(replica: Replica, logoKey: Id, logo: Picture): Promise<void> {
  return replica.transact(async () => {
    const change = await stamp(replica, { id: logoKey, name: "business.edit", body: { patch: { logoKey } } });
    replica.outbox.add(change);
    queuePicture(replica, change, { [logoKey]: logo });
  });
}

/** The server judges them afresh, even those that this device's copy would refuse. */
export function requeueRejected(replica: Replica, changeIds: readonly Id[]): Promise<void> {
  const { outbox } = replica;
  return replica.transact(async () => {
    const changes = changeIds.flatMap((id) => outbox.rejected.get(id)?.change ?? []);
    for (const change of changes.sort((a, b) => (a.at < b.at ? -1 : 1))) {
      outbox.rejected.delete(change.id);
      if (outbox.queue.get(change.id)) continue;
      if (!(await applyAndQueue(replica, change)).accepted) outbox.add(change);
    }
  });
}
