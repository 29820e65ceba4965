import { toSnakeCase } from "drizzle-orm/casing";
import type { Id } from "@/shared/primitives";
import type { Db, Statement } from "./database";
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

function writeStatement(): Statement {
  let parameter = 2;
  // A column travels joined by line breaks, which ids, JSON and base64 never hold. As an array, each value would be escaped.
  const given = (field: string): string =>
    `unnest(string_to_array($${++parameter}, e'\\n', '')${NUMBERS.includes(field) ? "::bigint[]" : ""})`;
  const insert = (table: string, fields: readonly string[]): string =>
    `insert into ${table} (business_id, ${columns(fields)}) select $1, ${fields.map(given).join()}`;
  const replaced = RECORD_FIELDS.slice(2);
  const text = `
    with paid as (${insert("records", PAYMENT_FIELDS)}), stored as (
      ${insert("records", RECORD_FIELDS)}
      on conflict (id, type, business_id) do update set (${columns(replaced)}) = (${columns(replaced, "excluded.")})
    ), logged as (${insert("audit", AUDIT_FIELDS)})
    update businesses set counter = $2 where id = $1`;
  return { name: "write-batch", text };
}
const WRITE = writeStatement();

function joined<Row>(rows: Row[], fields: readonly (keyof Row)[]): string[] {
  return fields.map((field) => rows.map((row) => row[field]).join("\n"));
}

/** One statement stores the rows and sets the counter. */
export async function writeBatch(
  tx: Db,
  businessId: Id,
  counter: number,
  { payments = [], records = [], entries = [] }: Partial<Batch>,
): Promise<void> {
  await tx.rows(WRITE, [
    businessId,
    counter,
    ...joined(payments, PAYMENT_FIELDS),
    ...joined(records, RECORD_FIELDS),
    ...joined(entries, AUDIT_FIELDS),
  ]);
}
