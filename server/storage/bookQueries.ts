import type { Id } from "@/shared/primitives";
import type { Statement } from "./database";

export interface NamedIds {
  changeIds?: Id[];
  loanIds?: Id[];
  clientIds?: Id[];
}

const COLUMNS = `type, id, area_id as "areaId", live_since as "liveSince", cancelled, body`;
const SELECT = `select ${COLUMNS} from records where business_id = $1`;
/** Spelt so that it is answered from the index `records_by_type`. */
const ofType = (type: string): string => `${SELECT} and loan_id is null and type = ${type}`;
const byColumn = (column: string): Statement => ({ name: `by-${column}`, text: `${ofType("$2")} and ${column} = $3` });

export const PREFETCH = {
  name: "prefetch",
  text: `
    with loans as materialized (select * from records where business_id = $1 and type = 'loan' and id = any($3))
    select ${COLUMNS} from loans
    union all ${SELECT} and type = 'client' and id = any($4::text[] || array(select client_id from loans))
    union all ${ofType("'held'")} and id = any($2)
    union all ${SELECT} and type = 'business' and id = $1
    union all ${ofType("'member'")}
    union all select 'audit', id, null, null, null, null from audit where business_id = $1 and id = any($2)`,
};
export const BY_ID = { name: "by-id", text: `${SELECT} and type = $2 and id = $3` };
export const BY_FIELD = {
  areaId: byColumn("area_id"),
  collectorId: byColumn("member_id"),
  importId: byColumn("import_id"),
};
export const LOANS_OF_CLIENTS = { name: "loans-of-clients", text: `${SELECT} and client_id = any($2)` };
export const ENTRIES_OF_LOANS = { name: "entries-of-loans", text: `${SELECT} and loan_id = any($2)` };
export const LIVE = {
  name: "live",
  text: `${ofType("$2")} and live_since is not null and id > $3 order by id limit $4`,
};
