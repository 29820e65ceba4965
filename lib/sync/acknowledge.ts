import type { Answer } from "@/lib/store/answers";
import type { Queued } from "@/lib/store/outbox";
import type { Replica } from "@/lib/store/replica";
import type { Change } from "@/shared/changes";
import type { PushReply } from "@/shared/protocol";
import type { Refusal } from "@/shared/rules";

/** Stores the server's answer to a push in one transaction. */
export function acknowledge(replica: Replica, { results, epoch, counter, serverTime }: PushReply): Promise<void> {
  const { marks, outbox, overlay } = replica;
  return replica.transact(async () => {
    if ((marks.value.epoch ?? epoch) !== epoch) {
      // The server was restored from a backup, and may have lost anything that it once accepted or held.
      await outbox.sendAgain();
      marks.update({ counter: 0, resending: true });
    }
    marks.update({ epoch, serverTime });

    const kept: Answer["kept"] = [];
    const refused: Queued[] = [];
    for (const result of results) {
      const queued = outbox.queue.get(result.id);
      if (!queued || result.status === "waiting") continue;
      if (result.status === "accepted") {
        kept.push(result.id);
        outbox.rejected.delete(result.id);
      } else {
        listAsRejected(replica, queued.change, result.reason, result.held);
        refused.push(queued);
        // The Owner can dismiss a change before this device hears that it was held, and the server keeps that too.
        if (result.held || result.reason === "dismissed") kept.push(queued.change);
      }
    }
    await overlay.lift(refused);
    outbox.answers.add({ counter, serverTime, kept });
    await settleAccepted(replica);
  });
}

/** For a change so large that the server will not read it, which would otherwise hold up all the others. */
export function giveUpOn(replica: Replica, queued: Queued): Promise<void> {
  return replica.transact(() => {
    listAsRejected(replica, queued.change, "malformed", false);
    return replica.overlay.lift([queued]);
  });
}

function listAsRejected({ outbox }: Replica, change: Change, reason: Refusal, held: boolean): void {
  outbox.queue.delete(change.id);
  outbox.rejected.put({ change, reason, held });
}

/** Accepted changes leave the queue once a pull has brought their records, whichever reply came first. */
export async function settleAccepted({ marks, outbox, overlay }: Replica): Promise<void> {
  await overlay.lift(await outbox.retire(marks.value.counter));
}
