import { chunked } from "@/lib/store/chunked";
import type { Folder } from "@/lib/store/folders";
import type { Replica } from "@/lib/store/replica";
import { CHANGE_VERSION, type BodyOf } from "@/shared/changes";
import { MAX_PAYMENTS_RECOVERED } from "@/shared/changes/loans";
import { can } from "@/shared/permissions";
import type { BookRecord, Payment } from "@/shared/records";
import { derivedId } from "@/shared/rules/derivedId";

type LostPayment = BodyOf<"payments.recover">["payments"][number];

function asTaken(payment: Payment, loanRevision: number): LostPayment {
  const { id, createdBy: memberId, paidAt: at, lat, lng, loanId, paidOn, amount, allocation, covers = 0 } = payment;
  const { collectorId, tender, receiptPrefix, receiptNo, receipt, signatureKey } = payment;
  const paid = { loanId, loanRevision, paidOn, amount, allocation, covers, collectorId, tender };
  const position = lat === undefined || lng === undefined ? undefined : { lat, lng };
  return { id, memberId, at, position, body: { ...paid, receiptPrefix, receiptNo, receipt, signatureKey } };
}

/** One that was voided or dismissed holds no cash, and must not come back as if it stood. */
function lostWith(record: BookRecord | undefined, loanRevision = 0): LostPayment[] {
  if (record?.type === "entry" && record.kind === "payment" && !record.voidedAt) return [asTaken(record, loanRevision)];
  if (record?.type !== "held" || record.status !== "waiting" || record.change.name !== "payment.take") return [];
  const { id, at, position, body } = record.change;
  return [{ id, memberId: record.memberId, at, position, body }];
}

/**
 * Called with what a full copy did not bring, before it is dropped. The phone that took a payment may have been wiped
 * before the server was restored, so an Owner's phone hands in its own copy, to be held.
 */
export function handInLostPayments(replica: Replica, folders: Folder[], others: BookRecord[] = []): void {
  const { overlay, outbox, marks } = replica;
  const lost = [
    ...folders.flatMap(({ loan, entries }) =>
      entries.flatMap((entry) => lostWith(overlay.beneath(entry), loan?.revision)),
    ),
    ...others.flatMap((record) => lostWith(overlay.beneath(record))),
  ];
  if (lost.length === 0 || !can(replica.me(), "manage")) return;
  for (const payments of chunked(lost, MAX_PAYMENTS_RECOVERED)) {
    const id = derivedId(marks.value.epoch ?? "", ...payments.map((payment) => payment.id));
    outbox.add({ id, v: CHANGE_VERSION, name: "payments.recover", at: replica.now(), body: { payments } });
  }
}
