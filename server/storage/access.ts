import { hashOf } from "@/server/secrets";
import type { Id } from "@/shared/primitives";
import type { Member } from "@/shared/records";
import type { Db } from "./database";
import { recordFrom } from "./recordRows";

export interface Caller {
  sessionId: Id;
  userId: Id;
  ended: boolean;
  maintenance: boolean;
  epoch: string;
}

/** A caller within one business, as of one instant. */
export interface Access extends Caller {
  businessId: Id;
  counter: number;
  member: Member;
  /** Changes whenever the member's record does. */
  memberStamp: number;
  /** Whether the named device's session or time of last sync is out of date. */
  deviceIsStale: boolean;
}

const FIND_CALLER = {
  name: "find-caller",
  text: `
    select s.id as "sessionId", s.user_id as "userId", s.ended, state.maintenance, state.epoch,
      b.id as "businessId", b.counter, r.body, r.stamp as "memberStamp",
      exists (
        select from devices d
        where d.business_id = $3 and d.id = $4 and d.member_id = m.id
          and (d.session_id <> s.id or d.last_sync_at is null or d.last_sync_at < $2::timestamptz - interval '1 minute')
      ) as "deviceIsStale"
    from sessions s
    join server_state state on single
    left join members m on m.user_id = s.user_id and m.business_id = $3
    left join businesses b on b.id = m.business_id
    left join records r on r.id = m.id and r.type = 'member' and r.business_id = m.business_id
    where s.token_hash = $1 and (s.ended or s.token_expires_at > $2)`,
};

/** Everything that a request is judged by, in one round trip. */
export async function findCaller(
  db: Db,
  { sessionToken, businessId, deviceId }: { sessionToken: string; businessId?: Id; deviceId?: Id },
  now: Date,
): Promise<Caller | Access | undefined> {
  const values = [hashOf(sessionToken), now, businessId, deviceId];
  const [row] = await db.rows<Omit<Access, "member"> & { body: string | null }>(FIND_CALLER, values);
  return row?.body ? { ...row, member: recordFrom<"member">(db, row.body) } : row;
}
