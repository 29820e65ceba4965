import { toSnakeCase } from "drizzle-orm/casing";
import type { Id } from "@/shared/primitives";
import type { Db } from "./database";
import type { RecordRow } from "./recordRows";
import type { audit } from "./schema";

export type AuditRow = Omit<typeof audit.$inferInsert, "businessId">;

const RECORD_FIELDS = [
  "type",
  "id",
  "stamp",
  "areaId",
  "memberId",
  "clientId",
  "loanId",
  "importId",
  "mediaKey",
  "liveSince",
  "body",
] as const;
const AUDIT_FIELDS = ["id", "stamp", "at", "memberId", "clientId", "loanId", "sealedEntry"] as const;
const NUMBERS: readonly string[] = ["stamp", "liveSince"];

function columns(fields: readonly string[], prefix = ""): string {
  return fields.map((field) => prefix + toSnakeCase(field)).join();
}

/** A column travels joined by line breaks, which ids, JSON and base64 never hold. As an array, each value would be escaped. */
function given(fields: readonly string[], firstParameter: number): string {
  const arrays = fields.map(
    (field, index) =>
      `string_to_array($${firstParameter + index}, e'\\n', '')${NUMBERS.includes(field) ? "::bigint[]" : ""}`,
  );
  return `select $1, ${arrays.map((array) => `unnest(${array})`).join()}`;
}

const REPLACED = RECORD_FIELDS.slice(2);
const WRITE = {
  name: "write-batch",
  text: `
    with stored as (
      insert into records (business_id, ${columns(RECORD_FIELDS)}) ${given(RECORD_FIELDS, 3)}
      on conflict (id, type, business_id) do update set (${columns(REPLACED)}) = (${columns(REPLACED, "excluded.")})
    ), logged as (
      insert into audit (business_id, ${columns(AUDIT_FIELDS)}) ${given(AUDIT_FIELDS, 3 + RECORD_FIELDS.length)}
    )
    update businesses set counter = $2 where id = $1`,
};

/** One statement stores records and audit rows, and sets the counter. */
export async function writeBatch(
  tx: Db,
  businessId: Id,
  counter: number,
  records: RecordRow[],
  entries: AuditRow[],
): Promise<void> {
  await tx.rows(WRITE, [
    businessId,
    counter,
    ...RECORD_FIELDS.map((field) => records.map((row) => row[field]).join("\n")),
    ...AUDIT_FIELDS.map((field) => entries.map((row) => row[field]).join("\n")),
  ]);
}
