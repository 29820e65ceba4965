import { and, desc, eq, gte, lte, sql } from "drizzle-orm";
import type { Id, Instant } from "@/shared/primitives";
import type { AuditEntry } from "@/shared/records";
import type { Db } from "./database";
import { audit } from "./schema";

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

/** Newest first. */
export async function readAudit(
  { orm, sealer }: Db,
  businessId: Id,
  { clientId, loanId, memberId, since, until, before }: AuditFilter,
  limit: number,
): Promise<{ entries: AuditEntry[]; next?: AuditPlace }> {
  const rows = await orm
    .select({ at: audit.at, stamp: audit.stamp, sealedEntry: audit.sealedEntry })
    .from(audit)
    .where(
      and(
        eq(audit.businessId, businessId),
        clientId ? eq(audit.clientId, clientId) : sql`${audit.stamp} > 0`,
        loanId ? eq(audit.loanId, loanId) : undefined,
        memberId ? eq(audit.memberId, memberId) : undefined,
        since ? gte(audit.at, since) : undefined,
        until ? lte(audit.at, until) : undefined,
        before && sql`(${audit.at}, ${audit.stamp}) < (${before.at}, ${before.stamp})`,
      ),
    )
    .orderBy(desc(audit.at), desc(audit.stamp))
    .limit(limit + 1);
  const entries = rows.slice(0, limit).map((row) => JSON.parse(sealer.open(row.sealedEntry)));
  return { entries, next: rows.length > limit ? rows[limit - 1] : undefined };
}
