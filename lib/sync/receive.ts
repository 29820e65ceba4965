import { recordsIn } from "@/lib/store/folders";
import { isStray } from "@/lib/store/loanCard";
import type { Marks } from "@/lib/store/marks";
import { recordKey, type RecordName } from "@/lib/store/recordKey";
import type { Replica } from "@/lib/store/replica";
import { storeTotalsOnceWhole } from "@/lib/store/upkeep";
import type { Id } from "@/shared/primitives";
import type { PullPage } from "@/shared/protocol";
import type { BookRecord, HeldChange, LoanEntry } from "@/shared/records";
import { settleAccepted } from "./acknowledge";
import { handInLostPayments } from "./recover";

/** Stores one page of a pull, with its cursor, in one transaction. */
export function receive(replica: Replica, page: PullPage): Promise<void> {
  const { marks, shelves, overlay } = replica;
  const { records, copy, cursor, epoch, counter, serverTime } = page;
  return replica.transact(async () => {
    if ((marks.value.epoch ?? epoch) !== epoch) throw new Error("A restored server must be sent its changes first");
    if (copy?.first) await beginCopy(replica);
    await dropClients(replica, page.droppedClientIds);
    await shelves.prepare(records);
    if (copy && marks.value.replacing) await replaceWith(replica, records);
    for (const record of records) {
      overlay.serverHas(record);
      if (record.type === "held") noteDecision(replica, record);
    }
    if (copy?.last && marks.value.replacing) await sweep(replica);

    marks.update({ cursor, epoch, counter, serverTime, copied: copiedAfter(marks.value.copied, copy) });
    await settleAccepted(replica);
    if (!page.more) {
      marks.update({ lastSyncAt: serverTime, midnight: replica.midnightBefore(serverTime) });
      await dropStrays(replica);
    }
    await storeTotalsOnceWhole(replica);
  });
}

function copiedAfter(before: Marks["copied"], copy: PullPage["copy"]): Marks["copied"] {
  if (copy?.last) return "everything";
  return copy?.openLoansDone && before === "nothing" ? "openLoans" : before;
}

async function beginCopy({ marks, brought }: Replica): Promise<void> {
  await brought.load();
  brought.clear();
  marks.update({ replacing: marks.value.cursor !== undefined });
}

/** A copy brings each loan with all its entries, so any other that came from the server is gone. */
async function replaceWith(replica: Replica, records: BookRecord[]): Promise<void> {
  const { brought, overlay, shelves } = replica;
  await brought.load();
  const entryIds = new Set<Id>();
  for (const record of records) {
    if (record.type === "entry") entryIds.add(record.id);
    else brought.put(recordKey(record));
  }
  const folders = await shelves.loans.folders.read(records.filter(({ type }) => type === "loan").map(({ id }) => id));
  const isGone = (entry: LoanEntry) => !entryIds.has(entry.id) && !overlay.isOnlyHere(entry);
  const gone = folders.map(({ loan, entries }) => ({ loan, entries: entries.filter(isGone) }));
  handInLostPayments(replica, gone);
  for (const entry of gone.flatMap(({ entries }) => entries)) overlay.drop(entry);
}

/** Drops what the old copy had and the new one did not bring. Until now, the old one stayed usable. */
async function sweep(replica: Replica): Promise<void> {
  const { brought, overlay, marks, shelves } = replica;
  const isGone = (name: RecordName) => !brought.get(recordKey(name)) && !overlay.isOnlyHere(name);
  const goneIds = (type: "client" | "loan", rows: { id: Id }[]) =>
    rows.map(({ id }) => id).filter((id) => isGone({ type, id }));

  await shelves.loans.refresh();
  const goneLoanIds = goneIds("loan", await shelves.loans.cards());
  handInLostPayments(replica, await shelves.loans.folders.read(goneLoanIds), shelves.all("held").filter(isGone));
  await dropClients(replica, goneIds("client", shelves.clients.all()));
  await dropLoans(replica, goneLoanIds);
  await shelves.cash.table.load();
  for (const record of [...shelves.small.all(), ...shelves.cash.table.all()].filter(isGone)) overlay.drop(record);
  brought.clear();
  marks.update({ replacing: false });
}

async function dropClients(replica: Replica, clientIds: Id[]): Promise<void> {
  await dropLoans(replica, await replica.shelves.loans.idsOfClients(clientIds));
  for (const id of clientIds) if (replica.shelves.clients.get(id)) replica.overlay.drop({ type: "client", id });
}

async function dropLoans({ overlay, shelves }: Replica, loanIds: Id[]): Promise<void> {
  for (const record of (await shelves.loans.folders.read(loanIds)).flatMap(recordsIn)) overlay.drop(record);
}

/** Once a pull has caught up, entries with no loan and loans with no client belong to a client who left meanwhile. */
async function dropStrays({ overlay, shelves: { loans } }: Replica): Promise<void> {
  await loans.refresh();
  const strayIds = loans.live.all().flatMap((card) => (isStray(card) ? card.id : []));
  for (const record of (await loans.folders.read(strayIds)).flatMap(recordsIn)) {
    if (!overlay.isOnlyHere(record)) overlay.drop(record);
  }
}

/** Tells the author of a held change what the Owner made of it. */
function noteDecision({ outbox: { rejected } }: Replica, { id, status }: HeldChange): void {
  const listed = rejected.get(id);
  if (status === "accepted") rejected.delete(id);
  else if (listed && status === "dismissed") rejected.put({ ...listed, reason: "dismissed", held: false });
}
