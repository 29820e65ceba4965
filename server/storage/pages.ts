import { can } from "@/shared/permissions";
import type { Id } from "@/shared/primitives";
import type { Member, RecordType } from "@/shared/records";
import { COLLECTOR_READS } from "@/shared/visibility";
import type { Access } from "./access";
import type { Db, Statement } from "./database";

const MAX_ROWS = 5000;

export interface PageRow {
  type: RecordType | "departure";
  areaId: Id | null;
  stamp: number;
  body: string;
}

export interface StampedRows {
  rows: PageRow[];
  more: boolean;
  /** The business's counter at the instant that the rows were read. */
  counter: number;
}

const typesWhere = (wanted: (type: RecordType) => boolean): string =>
  (Object.keys(COLLECTOR_READS) as RecordType[])
    .filter(wanted)
    .map((type) => `'${type}'`)
    .join();

/** Null stands for every area. */
function areasOf(member: Member): Id[] | null {
  return can(member, "readAll") ? null : member.areaIds;
}

// This only spares reading what cannot be sent: `viewOf` has the last word. A departure is sent while the client is
// out of the member's sight.
const MAY_CONCERN_MEMBER = `
  case
    when type = 'notice' then member_id = $2
    when type = 'departure' then area_id = any($3) and not exists (
      select from records client
      where client.id = r.body collate "C" and client.type = 'client' and client.business_id = $1
        and client.area_id = any($3) offset 0)
    else $3::text[] is null or area_id = any($3) or member_id = $2
      or type in (${typesWhere((type) => COLLECTOR_READS[type] === "all")})
  end`;

/** Counter, rights and rows come from one snapshot. It has no row at all once the rights it was asked under have changed. */
function stampedRows(name: string, condition: string): Statement {
  const text = `
    select b.counter, page.type, page.area_id as "areaId", page.stamp, page.body
    from businesses b
    join server_state state on single and state.epoch = $6
    join sessions s on s.id = $7 and not s.ended
    join records me on me.id = $2 and me.type = 'member' and me.business_id = $1 and me.stamp + 0 = $8
    left join (
      select *, sum(octet_length(body)) over (order by stamp rows unbounded preceding) - octet_length(body) as before
      from (
        select type, area_id, stamp, body from records r
        where business_id = $1 and stamp > 0 and stamp > $4 and ${condition} and ${MAY_CONCERN_MEMBER}
        order by stamp limit ${MAX_ROWS}
      ) candidates
    ) page on page.before < $5
    where b.id = $1`;
  return { name, text };
}

const SELECTIONS = {
  everything: stampedRows("pull-everything", "true"),
  /** What a phone needs before any loan. */
  settingsAndClients: stampedRows(
    "pull-clients",
    `loan_id is null and type in (${typesWhere((type) => !["loan", "entry", "cashEntry", "cashClose"].includes(type))})`,
  ),
  cashRecords: stampedRows("pull-cash", "loan_id is null and type in ('cashEntry', 'cashClose')"),
  /** A collector's own money under clients whom they no longer see. */
  cashLines: stampedRows(
    "pull-lines",
    "member_id = $2 and type in ('loan', 'entry') and (area_id = any($3)) is not true",
  ),
};
export type Selection = keyof typeof SELECTIONS;

/** Records in the order written, until `maxBytes` is passed. Undefined when the session, member or epoch has changed. */
export async function readStamped(
  db: Db,
  access: Access,
  selection: Selection,
  after: number,
  maxBytes: number,
): Promise<StampedRows | undefined> {
  const { businessId, member, epoch, sessionId, memberStamp } = access;
  const values = [businessId, member.id, areasOf(member), after, maxBytes, epoch, sessionId, memberStamp];
  const found = await db.rows<PageRow & { counter: number }>(SELECTIONS[selection], values);
  if (found.length === 0) return undefined;
  const rows = found.filter((row) => row.type !== null).sort((a, b) => a.stamp - b.stamp);
  const bytes = rows.reduce((sum, row) => sum + row.body.length, 0);
  return { rows, counter: found[0].counter, more: rows.length === MAX_ROWS || bytes >= maxBytes };
}

/** Steps from loan to loan, so it reads no more than it returns. */
function loanFiles(name: string, condition: string): Statement {
  const text = `
    with recursive page (id, bodies, bytes) as (
      select $3::text collate "C", null::text, 0
      union all
      select next.id, next.bodies, page.bytes + octet_length(next.bodies)
      from page, lateral (
        select id, concat_ws(e'\\n', body, (
          select string_agg(entry.body, e'\\n' order by entry.stamp)
          from records entry where entry.loan_id = loan.id and entry.business_id = $1
        )) as bodies
        from (
          select id, body from records
          where business_id = $1 and loan_id is null and type = 'loan' and id > page.id and ${condition}
            and ($2::text[] is null or area_id = any($2))
          order by id limit 1
        ) loan
        offset 0
      ) next
      where page.bytes < $4
    )
    select id, bodies, bytes from page where bytes > 0`;
  return { name, text };
}

const OPEN_LOANS = loanFiles("copy-open-loans", "live_since is not null");
// A loan that reopened after the copy began may have been passed over among the open ones.
const OTHER_LOANS = loanFiles("copy-other-loans", "(live_since is null or live_since > $5)");

export interface LoanBodies {
  /** Each loan, followed by all its entries. */
  bodies: string[];
  /** Where to go on from, unless these were the last. */
  next?: Id;
}

/** Whole loans in the member's areas, by id, until `maxBytes` is passed. */
export async function readLoans(
  db: Db,
  { businessId, member }: Access,
  which: "open" | { notOpenAt: number },
  after: Id,
  maxBytes: number,
): Promise<LoanBodies> {
  const values = [businessId, areasOf(member), after, maxBytes];
  const rows = await db.rows<{ id: Id; bodies: string; bytes: number }>(
    which === "open" ? OPEN_LOANS : OTHER_LOANS,
    which === "open" ? values : [...values, which.notOpenAt],
  );
  return { bodies: rows.flatMap((row) => row.bodies.split("\n")), next: rows.find((row) => row.bytes >= maxBytes)?.id };
}
