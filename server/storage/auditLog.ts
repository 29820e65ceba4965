import { eq } from "drizzle-orm";
import type { Id, Instant } from "@/shared/primitives";
import type { AuditEntry } from "@/shared/records";
import { auditEntriesFrom, type LoggedRow } from "./auditRows";
import type { Db, Statement } from "./database";
import { members } from "./schema";

export interface AuditPlace {
  at: Instant;
  stamp: number;
}

export interface AuditFilter {
  clientId?: Id;
  /** Comes with its client, by whom entries are indexed. */
  loanId?: Id;
  memberId?: Id;
  since?: Instant;
  until?: Instant;
  before?: AuditPlace;
}

const AFTER_ANY_INSTANT = "~";
const NEWEST = "order by at desc, stamp desc limit $5";

/** The newest rows of the audit table, and of the payments. */
function bothSources(entries: string, payments: string): string {
  const inPage = (at: string, stamp: string) => `business_id = $1 and ${at} >= $2 and (${at}, ${stamp}) < ($3, $4)`;
  return `
    (select at, stamp, body, null as loan_id, null as "userId", null as "receivedAt"
      from audit where ${entries} and ${inPage("at", "stamp")} ${NEWEST})
    union all
    (select taken_at as at, taken_stamp as stamp, body, loan_id, taken_by_user, received_at
      from records where ${payments} and ${inPage("taken_at", "taken_stamp")} ${NEWEST})`;
}

function page(name: string, found: string): Statement {
  const payer = "select client_id from records where id = page.loan_id and type = 'loan' and business_id = $1";
  return { name, text: `select *, (${payer}) as "clientId" from (${found} ${NEWEST}) page ${NEWEST}` };
}

// The whole log is each member's newest, merged, so that one index serves it and the filter by person.
const BY_MEMBER = page(
  "audit-by-member",
  `select found.* from members m, lateral (${bothSources("member_id = m.id and stamp > 0", "taken_by = m.id")}) found
  where m.business_id = $1 and ($6::text is null or m.id = $6)`,
);
const narrowed = (member: string) => `($6::text is null or ${member} = $6) and ($8::text is null or loan_id = $8)`;
const BY_CLIENT = page(
  "audit-by-client",
  bothSources(
    `client_id = $7 and ${narrowed("member_id")}`,
    `loan_id = any(array(select id from records where client_id = $7 and business_id = $1)) and ${narrowed("taken_by")}`,
  ),
);

/** Newest first. */
export async function readAudit(
  db: Db,
  businessId: Id,
  { clientId, loanId, memberId, since = "", until = AFTER_ANY_INSTANT, before }: AuditFilter,
  limit: number,
): Promise<{ entries: AuditEntry[]; next?: AuditPlace }> {
  const end = before && before.at <= until ? before : { at: until, stamp: Number.MAX_SAFE_INTEGER };
  const values = [businessId, since, end.at, end.stamp, limit + 1, memberId];
  const rows = await (clientId
    ? db.rows<LoggedRow>(BY_CLIENT, [...values, clientId, loanId])
    : db.rows<LoggedRow>(BY_MEMBER, values));
  const entries = await auditEntriesFrom(db, businessId, rows.slice(0, limit));
  return { entries, next: rows.length > limit ? rows[limit - 1] : undefined };
}

/** In batches, member by member. */
export async function* allAuditJson(db: Db, businessId: Id): AsyncGenerator<string[]> {
  for (const { id: memberId } of await db.orm.select().from(members).where(eq(members.businessId, businessId))) {
    let before: AuditPlace | undefined;
    do {
      const { entries, next } = await readAudit(db, businessId, { memberId, before }, 1000);
      yield entries.map((entry) => JSON.stringify(entry));
      before = next;
    } while (before);
  }
}
