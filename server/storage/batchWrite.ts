import { toSnakeCase } from "drizzle-orm/casing";
import type { Id } from "@/shared/primitives";
import type { Db } from "./database";
import type { RecordRow } from "./recordRows";
import type { audit } from "./schema";

export type AuditRow = Omit<typeof audit.$inferInsert, "businessId">;

export interface Batch {
  /** New ones, whose rows are their audit entries too. */
  payments: RecordRow[];
  /** Each replaces any record of its type and id. */
  records: RecordRow[];
  entries: AuditRow[];
}

const SHARED_FIELDS = ["type", "id", "stamp", "areaId", "memberId", "loanId", "mediaKey", "body"] as const;
const PAYMENT_FIELDS = [...SHARED_FIELDS, "takenAt", "takenBy", "takenStamp", "takenByUser", "receivedAt"] as const;
const RECORD_FIELDS = [...SHARED_FIELDS, "clientId", "importId", "liveSince", "revision"] as const;
const AUDIT_FIELDS = ["id", "stamp", "at", "memberId", "clientId", "loanId", "body"] as const;
const NUMBERS: readonly string[] = ["stamp", "liveSince", "revision", "takenStamp"];

function columns(fields: readonly string[], prefix = ""): string {
  return fields.map((field) => prefix + toSnakeCase(field)).join();
}

/** A column travels joined by line breaks, which ids, JSON and base64 never hold. As an array, each value would be escaped. */
function insert(table: string, fields: readonly string[], firstParameter: number): string {
  const given = (field: string, index: number): string =>
    `unnest(string_to_array($${firstParameter + index}, e'\\n', '')${NUMBERS.includes(field) ? "::bigint[]" : ""})`;
  return `insert into ${table} (business_id, ${columns(fields)}) select $1, ${fields.map(given).join()}`;
}

const REPLACED = RECORD_FIELDS.slice(2);
const WRITE_PAYMENTS = { name: "write-payments", text: insert("records", PAYMENT_FIELDS, 2) };
const WRITE_OTHERS = {
  name: "write-others",
  text: `
    with stored as (
      ${insert("records", RECORD_FIELDS, 2)}
      on conflict (id, type, business_id) do update set (${columns(REPLACED)}) = (${columns(REPLACED, "excluded.")})
    )
    ${insert("audit", AUDIT_FIELDS, 2 + RECORD_FIELDS.length)}`,
};
const SET_COUNTER = { name: "set-counter", text: "update businesses set counter = $2 where id = $1" };

function joined<Row>(rows: Row[], fields: readonly (keyof Row)[]): string[] {
  return fields.map((field) => rows.map((row) => row[field]).join("\n"));
}

export async function writeBatch(
  tx: Db,
  businessId: Id,
  { payments = [], records = [], entries = [] }: Partial<Batch>,
): Promise<void> {
  await Promise.all([
    payments.length > 0 && tx.rows(WRITE_PAYMENTS, [businessId, ...joined(payments, PAYMENT_FIELDS)]),
    records.length + entries.length > 0 &&
      tx.rows(WRITE_OTHERS, [businessId, ...joined(records, RECORD_FIELDS), ...joined(entries, AUDIT_FIELDS)]),
  ]);
}

export async function setCounter(tx: Db, businessId: Id, counter: number): Promise<void> {
  await tx.rows(SET_COUNTER, [businessId, counter]);
}
