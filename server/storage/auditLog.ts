import { and, desc, eq, gte, lte, sql, type SQL } from "drizzle-orm";
import type { Id, Instant } from "@/shared/primitives";
import type { AuditEntry } from "@/shared/records";
import type { Db } from "./database";
import { audit, members, STAMPED } from "./schema";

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
  const newest = (whose: SQL | undefined) =>
    orm
      .select({ at: audit.at, stamp: audit.stamp, sealedEntry: audit.sealedEntry })
      .from(audit)
      .where(
        and(
          eq(audit.businessId, businessId),
          whose,
          loanId ? eq(audit.loanId, loanId) : undefined,
          memberId ? eq(audit.memberId, memberId) : undefined,
          since ? gte(audit.at, since) : undefined,
          until ? lte(audit.at, until) : undefined,
          before && sql`(${audit.at}, ${audit.stamp}) < (${before.at}, ${before.stamp})`,
        ),
      )
      .orderBy(desc(audit.at), desc(audit.stamp))
      .limit(limit + 1);
  // The whole log is each member's newest, merged, so that one index serves it and the filter by person.
  const each = newest(and(eq(audit.memberId, members.id), STAMPED)).as("each");
  const rows = await (clientId
    ? newest(eq(audit.clientId, clientId))
    : orm
        .select({ at: each.at, stamp: each.stamp, sealedEntry: each.sealedEntry })
        .from(members)
        .crossJoinLateral(each)
        .where(eq(members.businessId, businessId))
        .orderBy(desc(each.at), desc(each.stamp))
        .limit(limit + 1));
  const entries = rows.slice(0, limit).map((row) => JSON.parse(sealer.open(row.sealedEntry)));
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
