import type { Id } from "@/shared/primitives";
import type { BookRecord } from "@/shared/records";
import { followMovedClients } from "./areaMoves";
import { auditRowOf, paymentRowOf, type Logged } from "./auditRows";
import { setCounter, writeBatch, type Batch } from "./batchWrite";
import type { Db } from "./database";
import { loansInDoubt, updateLoanFlags } from "./loanFlags";
import type { LockedBook } from "./lockedBook";
import { indexMembers } from "./members";
import type { Slot } from "./recordCache";
import { bodyOf, lookupColumnsOf, type RecordRow } from "./recordRows";

const BATCH_ROWS = 64;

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
    revision: record.type === "loan" && !record.deletedAt ? record.revision : null,
    body: bodyOf(db, record),
  };
}

const isTaking = ({ entry }: Logged): boolean => entry.action === "payment.take";

async function writeChanged(book: LockedBook, counterBefore: number): Promise<number> {
  const { tx, businessId } = book;
  const { changed } = book.cache;
  const areaIds: (Id | undefined)[] = [];
  for (const { record } of changed) {
    const heading = record.type === "entry" && book.knownHeading(record.loanId);
    areaIds.push(heading ? heading.areaId : await areaOf(book, record));
  }
  const logged = book.audit.map((entry, index): Logged => ({ entry, stamp: counterBefore + index + 1 }));
  const takings = new Map(logged.filter(isTaking).map((taking) => [taking.entry.id, taking]));

  function batchOf(from: number, to: number): Batch {
    const others = logged.slice(from, to).filter((each) => !isTaking(each));
    const batch: Batch = { payments: [], records: [], entries: others.map((each) => auditRowOf(tx, each)) };
    changed.slice(from, to).forEach((slot, index) => {
      const { record } = slot;
      const [areaId, stamp] = [areaIds[from + index], counterBefore + from + index + 1];
      const taking = record.type === "entry" && record.kind === "payment" && takings.get(record.id);
      if (taking) batch.payments.push(paymentRowOf(tx, record, areaId, stamp, taking));
      else batch.records.push(recordRowOf(tx, slot, areaId, stamp));
    });
    return batch;
  }

  const count = Math.max(changed.length, logged.length);
  if (count === 0) return counterBefore;
  // Each batch is sealed while PostgreSQL runs the statement before.
  const write = async (from: number) => writeBatch(tx, businessId, batchOf(from, from + BATCH_ROWS));
  await Promise.all([
    setCounter(tx, businessId, counterBefore + count),
    ...Array.from({ length: Math.ceil(count / BATCH_ROWS) }, (_, turn) => write(turn * BATCH_ROWS)),
  ]);
  return counterBefore + count;
}

/** Stores what was put in the book and returns its new counter. For ordinary payments only the first step has work. */
export async function writeBook(book: LockedBook, counterBefore: number): Promise<number> {
  const counter = await writeChanged(book, counterBefore);
  await updateLoanFlags(book, loansInDoubt(book), counter);
  await indexMembers(book);
  return followMovedClients(book, counter);
}
