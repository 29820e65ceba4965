import type { Id } from "@/shared/primitives";
import type { AuditEntry, BookRecord } from "@/shared/records";
import { followMovedClients } from "./areaMoves";
import { writeBatch, type AuditRow } from "./batchWrite";
import type { Db } from "./database";
import { updateLoanFlags } from "./loanFlags";
import type { LockedBook } from "./lockedBook";
import { indexMembers } from "./members";
import type { Slot } from "./recordCache";
import { bodyOf, lookupColumnsOf, type RecordRow } from "./recordRows";

const BATCH_ROWS = 125;

async function areaOf(book: LockedBook, record: BookRecord | undefined): Promise<Id | undefined> {
  if (record?.type === "entry") record = await book.get("loan", record.loanId);
  if (record?.type === "loan") record = await book.get("client", record.clientId);
  if (record?.type === "client") return record.areaId;
  return record?.type === "area" ? record.id : undefined;
}

/** A loan is written as open, and `updateLoanFlags` then closes those that are not. */
function isLive(record: BookRecord): boolean {
  if (record.type === "held") return record.status === "waiting";
  return (record.type === "client" || record.type === "loan") && !record.deletedAt;
}

function recordRowOf(db: Db, { record, stored }: Slot, areaId: Id | undefined, stamp: number): RecordRow {
  const liveSince = isLive(record) ? (stored?.liveSince ?? stamp) : null;
  const { memberId, clientId, loanId, importId, mediaKey } = lookupColumnsOf(record);
  const { type, id } = record;
  return {
    type,
    id,
    stamp,
    areaId,
    memberId,
    clientId,
    loanId,
    importId,
    mediaKey,
    liveSince,
    body: bodyOf(db, record),
  };
}

function auditRowOf({ sealer }: Db, entry: AuditEntry, stamp: number): AuditRow {
  const { id, at, memberId, clientId, loanId } = entry;
  return { id, stamp, at, memberId, clientId, loanId, sealedEntry: sealer.seal(JSON.stringify(entry)) };
}

async function writeChanged(book: LockedBook, counterBefore: number): Promise<number> {
  const {
    tx,
    businessId,
    audit,
    cache: { changed },
  } = book;
  const areaIds: (Id | undefined)[] = [];
  for (const { record } of changed) areaIds.push(await areaOf(book, record));

  const count = Math.max(changed.length, audit.length);
  let writing: Promise<void> | undefined;
  for (let from = 0; from < count; from += BATCH_ROWS) {
    // Each batch is sealed while PostgreSQL stores the one before.
    const stamp = counterBefore + from + 1;
    const records = changed
      .slice(from, from + BATCH_ROWS)
      .map((slot, index) => recordRowOf(tx, slot, areaIds[from + index], stamp + index));
    const entries = audit.slice(from, from + BATCH_ROWS).map((entry, index) => auditRowOf(tx, entry, stamp + index));
    await writing;
    writing = writeBatch(tx, businessId, counterBefore + count, records, entries);
  }
  await writing;
  return counterBefore + count;
}

/** Stores what was put in the book and returns its new counter. For ordinary payments only the first step has work. */
export async function writeBook(book: LockedBook, counterBefore: number): Promise<number> {
  const counter = await writeChanged(book, counterBefore);
  await updateLoanFlags(book, counter);
  await indexMembers(book);
  return followMovedClients(book, counter);
}
