import { DIGEST_VERSION } from "@/shared/digest";
import type { Id } from "@/shared/primitives";
import { RESEND_DAYS } from "@/shared/protocol";
import { breathe, chunked } from "./chunked";
import { Database } from "./database";
import { Replica } from "./replica";
import { Vault, type VaultParts } from "./vault";

const RESEND_MS = RESEND_DAYS * 24 * 60 * 60_000;
const LOANS_PER_TURN = 50;

export async function openReplica(
  parts: VaultParts,
  name: string,
  ids: { businessId: Id; memberId: Id },
  deviceTime: () => number,
): Promise<Replica> {
  const replica = new Replica(new Database(await Vault.open(parts, name)), ids, deviceTime);
  await replica.load();
  await replica.transact(() => startRebuild(replica));
  return replica;
}

/**
 * The caches are rebuilt when another engine made them, or when the app was closed with the totals only in memory.
 * Live summaries cannot wait, since screens read them; the rest is left to `finishRebuild`.
 */
async function startRebuild({ marks, shelves: { loans } }: Replica): Promise<void> {
  const sameEngine = marks.value.digestVersion === DIGEST_VERSION;
  if (sameEngine && marks.value.totalsStored) return;
  for (const { id } of await loans.cards()) loans.uncounted.add(id);
  if (sameEngine) return;
  marks.update({ digestVersion: DIGEST_VERSION, totalsStored: false });
  await loans.refresh(loans.live.all().map(({ id }) => id));
}

/** Goes a few loans at a time, so that payments can be taken meanwhile. */
export async function finishRebuild(replica: Replica): Promise<void> {
  const { loans } = replica.shelves;
  for (const ids of chunked([...loans.uncounted], LOANS_PER_TURN)) {
    await replica.transact(async () => {
      await loans.refresh(ids.filter((id) => loans.uncounted.has(id)));
      await storeTotalsOnceWhole(replica);
    });
    await breathe();
  }
}

export async function storeTotalsOnceWhole({ marks, totals, shelves: { loans } }: Replica): Promise<void> {
  if (marks.value.totalsStored || marks.value.copied !== "everything") return;
  await loans.refresh();
  if (loans.uncounted.size > 0) return;
  await totals.replaceStored();
  marks.update({ totalsStored: true });
}

/** Housekeeping that start-up does not wait for. It also reads the archive before a screen needs it. */
export async function tidy(replica: Replica): Promise<void> {
  await finishRebuild(replica);
  await replica.transact(async () => {
    await storeTotalsOnceWhole(replica);
    await replica.shelves.loans.archiveQuietLoans();
    const { serverTime } = replica.marks.value;
    if (serverTime) await replica.outbox.sent.dropBefore(new Date(Date.parse(serverTime) - RESEND_MS).toISOString());
  });
}
