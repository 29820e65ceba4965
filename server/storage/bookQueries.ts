import type { Id } from "@/shared/primitives";
import type { Statement } from "./database";

export interface NamedIds {
  changeIds?: Id[];
  loanIds?: Id[];
  /** Only their headings are read. */
  paidLoanIds?: Id[];
  clientIds?: Id[];
}

const COLUMNS = `type, id, area_id as "areaId", live_since as "liveSince", cancelled, body`;
const SELECT = `select ${COLUMNS} from records where business_id = $1`;
/** Spelt so that it is answered from the index `records_by_type`. */
const ofType = (type: string): string => `${SELECT} and loan_id is null and type = ${type}`;
const byColumn = (column: string): Statement => ({ name: `by-${column}`, text: `${ofType("$2")} and ${column} = $3` });

/** Ids travel joined by commas. As an array, each would be escaped. */
const list = (parameter: string): string => `string_to_array(${parameter}, ',')`;

/** One lookup for each id. Asked with `= any`, PostgreSQL may read every record instead; `offset 0` keeps this shape. */
function underEach(column: string): Statement {
  const text = `select found.* from unnest($2::text[]) wanted, lateral (${SELECT} and ${column} = wanted offset 0) found`;
  return { name: `under-${column}`, text };
}

const ACCEPTED = "select 'accepted', id, null, null, null, null";

export const PREFETCH = {
  name: "prefetch",
  text: `
    with loans as materialized (select * from records where business_id = $1 and type = 'loan' and id = any(${list("$3")}))
    select ${COLUMNS} from loans
    union all ${SELECT} and type = 'client' and id = any(${list("$4")} || array(select client_id from loans))
    union all ${ofType("'held'")} and id = any(${list("$2")})
    union all ${SELECT} and type = 'business' and id = $1
    union all ${ofType("'member'")}
    union all ${ACCEPTED} from audit where business_id = $1 and id = any(${list("$2")})
    union all ${ACCEPTED} from records where business_id = $1 and type = 'entry' and id = any(${list("$2")})`,
};
/** As one text, which is read several times faster than a row for each loan. */
export const HEADINGS = {
  name: "headings",
  text: `
    select string_agg(concat(loan.id, ',', loan.client_id, ',', loan.area_id, ',', loan.revision, ',', loan.cancelled), ' ') as text
    from unnest(${list("$2")}) wanted, lateral (
      select id, client_id, area_id, revision, cancelled from records
      where business_id = $1 and loan_id is null and type = 'loan' and id = wanted offset 0
    ) loan
    where loan.revision is not null
      and not exists (
        select from records client
        where client.id = loan.client_id and client.type = 'client' and client.business_id = $1
          and client.live_since is null offset 0)`,
};
export const BY_ID = { name: "by-id", text: `${SELECT} and type = $2 and id = $3` };
export const BY_IDS = {
  name: "by-ids",
  text: `select id, body from records where business_id = $1 and type = $2 and id = any(${list("$3")})`,
};
export const BY_FIELD = {
  areaId: byColumn("area_id"),
  collectorId: byColumn("member_id"),
  importId: byColumn("import_id"),
};
export const LOANS_OF_CLIENTS = underEach("client_id");
export const ENTRIES_OF_LOANS = underEach("loan_id");
export const LIVE = {
  name: "live",
  text: `${ofType("$2")} and live_since is not null and id > $3 order by id limit $4`,
};
