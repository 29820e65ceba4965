import { cashLineOf } from "@/shared/cashLines";
import type { Id } from "@/shared/primitives";
import type { BookRecord, Loan, RecordOf, RecordType, Refund, Settlement, Visit } from "@/shared/records";
import { packRecord, unpackRecord } from "@/shared/records/packing";
import type { Db } from "./database";
import type { records } from "./schema";

export type RecordRow = Omit<typeof records.$inferInsert, "businessId">;

/**
 * A loan or an entry with only these fields says nothing about a person, and is stored as it is, which speeds a full
 * copy. Any other field, new ones included, seals the whole record. So does a payment's receipt: it is audit detail.
 */
const IMPERSONAL_FIELDS = new Set<string>([
  ...(["type", "id", "clientId", "terms", "dueDates", "revision", "createdBy", "createdAt"] satisfies (keyof Loan)[]),
  ...(["handedOver", "renews", "importId", "deletedAt"] satisfies (keyof Loan)[]),
  ...(["kind", "loanId", "amount", "paidOn", "paidAt", "tender", "memberId"] satisfies (keyof Refund)[]),
  ...(["renewedAs"] satisfies (keyof Settlement)[]),
  ...(["day", "at", "outcome", "promise"] satisfies (keyof Visit)[]),
]);

export function bodyOf({ sealer }: Db, record: BookRecord): string {
  const json = JSON.stringify(packRecord(record));
  const impersonal =
    (record.type === "loan" || record.type === "entry") &&
    Object.keys(record).every((field) => IMPERSONAL_FIELDS.has(field));
  return impersonal ? json : sealer.seal(json);
}

/** As a pull sends it: an ordinary payment is a row. */
export function jsonFrom({ sealer }: Db, body: string): string {
  return body.startsWith("{") || body.startsWith("[") ? body : sealer.open(body);
}

export function recordFrom<Type extends RecordType>(db: Db, body: string): RecordOf<Type> {
  return unpackRecord(JSON.parse(jsonFrom(db, body)));
}

/** The columns that follow from the record alone. */
export function lookupColumnsOf(
  record: BookRecord,
): Partial<Record<"memberId" | "clientId" | "loanId" | "importId" | "mediaKey", Id>> {
  switch (record.type) {
    case "business":
      return { mediaKey: record.logoKey };
    case "client":
      return { memberId: record.collectorId, importId: record.importId };
    case "loan":
      return { memberId: record.handedOver?.memberId, clientId: record.clientId, importId: record.importId };
    case "entry":
      return {
        memberId: cashLineOf(record)?.memberId,
        loanId: record.loanId,
        mediaKey: record.kind === "payment" ? record.signatureKey : undefined,
      };
    case "held":
      return {
        memberId: record.memberId,
        mediaKey: record.change.name === "payment.take" ? record.change.body.signatureKey : undefined,
      };
    default:
      return "memberId" in record ? { memberId: record.memberId } : {};
  }
}
