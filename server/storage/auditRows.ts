import type { Id, Instant } from "@/shared/primitives";
import type { AuditEntry, Payment } from "@/shared/records";
import { factsOfPayment } from "@/shared/rules";
import type { AuditRow } from "./batchWrite";
import type { Db } from "./database";
import { bodyOf, recordFrom, type RecordRow } from "./recordRows";
import { findRecords } from "./records";

export interface Logged {
  entry: AuditEntry;
  stamp: number;
}

export function paymentRowOf(
  db: Db,
  payment: Payment,
  areaId: Id | undefined,
  stamp: number,
  taking: Logged,
): RecordRow {
  return {
    type: payment.type,
    id: payment.id,
    stamp,
    areaId,
    memberId: payment.collectorId,
    loanId: payment.loanId,
    mediaKey: payment.signatureKey,
    body: bodyOf(db, payment),
    takenAt: taking.entry.at,
    takenBy: taking.entry.memberId,
    takenStamp: taking.stamp,
    takenByUser: taking.entry.userId,
    receivedAt: taking.entry.receivedAt,
  };
}

export function auditRowOf({ sealer }: Db, { entry, stamp }: Logged): AuditRow {
  const { id, at, memberId, clientId, loanId } = entry;
  return { id, stamp, at, memberId, clientId, loanId, body: sealer.seal(JSON.stringify(entry)) };
}

/** A sealed entry from the audit table or, with `receivedAt`, a payment's own row. */
export interface LoggedRow {
  at: Instant;
  stamp: number;
  body: string;
  clientId: Id;
  userId: Id | null;
  receivedAt: Instant | null;
}

/** A payment's entry names the client as they are called now. */
export async function auditEntriesFrom(db: Db, businessId: Id, rows: LoggedRow[]): Promise<AuditEntry[]> {
  const payers = rows.flatMap((row) => (row.receivedAt ? row.clientId : []));
  const clients = await findRecords(db, businessId, "client", [...new Set(payers)]);
  return rows.map(({ at, body, clientId, userId, receivedAt }): AuditEntry => {
    if (!receivedAt) return JSON.parse(db.sealer.open(body));
    const payment = recordFrom(db, body) as Payment;
    const { id, createdBy: memberId, lat, lng } = payment;
    const deed = {
      id,
      action: "payment.take",
      memberId,
      userId: userId ?? undefined,
      at,
      receivedAt,
      lat,
      lng,
    } as const;
    const facts = factsOfPayment(payment, clientId);
    facts.details.subject = clients.get(clientId)?.name;
    return Object.assign(deed, facts);
  });
}
