import { isApiError } from "@/lib/api/errors";
import type { Api } from "@/lib/api/types";
import type { Queued } from "@/lib/store/outbox";
import type { UnsentPicture } from "@/lib/store/pictures";
import type { Replica } from "@/lib/store/replica";
import type { Id } from "@/shared/primitives";
import { MAX_CHANGES_PER_PUSH, MAX_PUSH_BYTES } from "@/shared/protocol";
import { acknowledge, giveUpOn } from "./acknowledge";

/** A character takes up to three bytes. */
const MAX_PUSH_CHARACTERS = MAX_PUSH_BYTES / 3 - MAX_CHANGES_PER_PUSH;
/** A payment holds no free text, so it need not be written out to be measured. */
const MAX_PAYMENT_CHARACTERS = 1000;

function firstThatFit(queued: Queued[], most: number): Queued[] {
  let characters = 0;
  return queued.slice(0, most).filter(({ change }, index) => {
    characters += change.name === "payment.take" ? MAX_PAYMENT_CHARACTERS : JSON.stringify(change).length;
    return index === 0 || characters <= MAX_PUSH_CHARACTERS;
  });
}

/** An empty push tells whether the server was restored, so that older changes can go again before newer ones. */
export async function checkEpoch(replica: Replica, api: Api, signal: AbortSignal): Promise<void> {
  const reply = await api.push([], signal);
  if (reply.epoch !== replica.marks.value.epoch) await acknowledge(replica, reply);
}

/** Offers the server every unsent change once, in order. */
export async function pushChanges(replica: Replica, api: Api, signal: AbortSignal): Promise<void> {
  const waiting = new Set<Id>();
  let most = MAX_CHANGES_PER_PUSH;
  for (;;) {
    const unsent = await replica.view(async () => replica.outbox.unsent());
    const batch = firstThatFit(
      unsent.filter(({ change }) => !waiting.has(change.id)),
      most,
    );
    if (batch.length === 0) break;
    try {
      const changes = batch.map(({ change }) => change);
      const reply = await api.push(changes, signal);
      await acknowledge(replica, reply);
      for (const { id } of changes) waiting.add(id);
      for (const { id, status } of reply.results) if (status !== "waiting") waiting.delete(id);
    } catch (error) {
      // A proxy in front of the server can have a lower limit than the server's own.
      if (!isApiError(error, "tooLarge")) throw error;
      if (batch.length === 1) await giveUpOn(replica, batch[0]);
      most = Math.ceil(batch.length / 2);
    }
  }
  if (replica.marks.value.resending) await replica.transact(() => replica.marks.update({ resending: false }));
}

/** A picture goes after its change has been answered, so that it never takes a weak signal from a payment. */
export async function pushPictures(replica: Replica, api: Api, signal: AbortSignal): Promise<void> {
  const { pictures, queue, answers } = replica.outbox;
  for (const unsent of await replica.view(async () => pictures.unsent.all())) {
    if (queue.get(unsent.changeId) && !answers.accepts(unsent.changeId)) continue;
    const picture = await replica.view(() => pictures.find(unsent.key));
    try {
      if (picture) await api.uploadPicture(unsent.key, picture, signal);
    } catch (error) {
      if (!isApiError(error, "notAPicture", "tooLarge", "forbidden")) throw error;
    }
    await replica.transact(async () => {
      pictures.unsent.delete(unsent.key);
      if (!(await isStillShown(replica, unsent))) pictures.forgetUnlessUnsent(unsent.key);
    });
  }
}

async function isStillShown({ shelves }: Replica, { key, loanId }: UnsentPicture): Promise<boolean> {
  if (!loanId) return true;
  const [{ entries }] = await shelves.loans.folders.read([loanId]);
  return entries.some((entry) => entry.kind === "payment" && entry.signatureKey === key);
}
