import { z } from "zod";
import { unpackChange } from "@/shared/changes/packing";
import { daySchema, idSchema, isId, type Id, type Instant } from "@/shared/primitives";
import type { AuditEntry, BookRecord } from "@/shared/records";
import { unpackRecord, type Packed } from "@/shared/records/packing";
import type { Refusal } from "@/shared/rules/refusal";

export const MAX_CHANGES_PER_PUSH = 500;
export const MAX_PUSH_BYTES = 2_000_000;
export const MAX_PULL_WAIT_SECONDS = 25;
/** How long a device keeps its accepted changes, to send again if the server is restored from a backup. */
export const RESEND_DAYS = 30;

/** A change of which only the id has been checked. */
export interface RawChange {
  id: Id;
  name?: unknown;
  body?: unknown;
}

const rawChangeSchema = z.custom<RawChange>((change) => isId(Object(change).id), "Expected a change with a valid id");

/** POST /sync/push. Each change is read apart, so that a malformed one holds up no other. */
export const pushSchema = z.object({
  // They are counted first, or a million empty changes would each be described as wrong.
  changes: z
    .array(z.unknown())
    .max(MAX_CHANGES_PER_PUSH)
    .transform((changes) => changes.map(unpackChange))
    .pipe(z.array(rawChangeSchema)),
  brief: z.boolean().optional(),
});

export type PushResult =
  | { id: Id; status: "accepted" }
  /** Sending it again judges it afresh, unless the Owner has dismissed it. */
  | { id: Id; status: "rejected"; reason: Refusal; held: boolean }
  /** After a restore, what it depends on has not come back yet. It stays queued and holds up nothing. */
  | { id: Id; status: "waiting" };

interface ServerMark {
  /** Changes when the database is restored from a backup. */
  epoch: string;
  /** The business's counter. A push's effects are on the device once a pull of the same epoch has reached its counter. */
  counter: number;
  serverTime: Instant;
}

export interface PushReply extends ServerMark {
  results: PushResult[];
}

/** What a push with `brief` gets: the accepted changes are counted, and not listed. */
export interface BriefPushReply extends PushReply {
  accepted: number;
}

export function inBrief(reply: PushReply): BriefPushReply {
  const results = reply.results.filter(({ status }) => status !== "accepted");
  return { ...reply, results, accepted: reply.results.length - results.length };
}

export function inFull({ accepted, results, ...mark }: BriefPushReply, sent: readonly { id: Id }[]): PushReply {
  if (accepted + results.length !== sent.length) throw new Error("The reply does not answer every change");
  const others = new Map(results.map((result) => [result.id, result]));
  return { ...mark, results: sent.map(({ id }) => others.get(id) ?? { id, status: "accepted" }) };
}

/** GET /sync/pull?since=&wait=. With `wait`, a pull with nothing new stays open for up to that many seconds. */
export const pullQuerySchema = z.object({
  since: z.string().max(500).optional(),
  wait: z.coerce.number().int().min(0).max(MAX_PULL_WAIT_SECONDS).default(0),
});

export interface PullPage extends ServerMark {
  records: BookRecord[];
  /** Clients that left this member's scope: drop them with everything under them, before storing `records`. */
  droppedClientIds: Id[];
  cursor: string;
  more: boolean;
  /**
   * Set on the pages of a full copy, which is sent when there is no cursor, or its scope or epoch is out of date. It
   * brings settings and clients, then open loans, then the rest, each loan with all its entries in one page. Whatever
   * the device held that the copy did not bring is dropped. `counter` is 0 until the last page.
   */
  copy?: { first: boolean; openLoansDone: boolean; last: boolean };
}

/** A page as it travels, with its ordinary payments as rows. */
export type PackedPage = Omit<PullPage, "records"> & { records: Packed[] };

export function unpackPage(page: PackedPage): PullPage {
  return { ...page, records: page.records.map(unpackRecord) };
}

/** GET /audit → AuditPage, newest first. A collector must name a loan or a client in their areas. */
export const auditQuerySchema = z
  .object({
    loanId: idSchema,
    clientId: idSchema,
    memberId: idSchema,
    from: daySchema,
    to: daySchema,
    before: z.string().max(200),
  })
  .partial();
export type AuditQuery = z.infer<typeof auditQuerySchema>;

export interface AuditPage {
  entries: AuditEntry[];
  /** Pass it as `before` for the next page. */
  next?: string;
}
