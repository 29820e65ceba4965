import type { Change, ChangeName } from "@/shared/changes";
import type { Cents, Day, Id, Instant, Position } from "@/shared/primitives";
import type { Refusal } from "@/shared/rules/refusal";

/** A refused change that moved cash, or that one depends on, kept for the Owner. It has the change's id. */
export interface HeldChange {
  type: "held";
  id: Id;
  /** Its author. */
  memberId: Id;
  change: Change;
  reason: Refusal;
  status: "waiting" | "accepted" | "dismissed";
  heldAt: Instant;
}

export type NoticeTopic =
  | "changeRejected"
  | "changeHeld"
  | "heldAccepted"
  | "heldDismissed"
  | "voidRequested"
  | "paymentVoided"
  | "voidDeclined"
  | "futureDate"
  | "cashConfirmed"
  | "premiumLapsing";

/** A system message. It holds facts, and nothing about a client, so each device words it in its own language. */
export interface Notice {
  type: "notice";
  id: Id;
  /** Its reader. */
  memberId: Id;
  topic: NoticeTopic;
  at: Instant;
  /** Who caused it. */
  byMemberId?: Id;
  loanId?: Id;
  amount?: Cents;
  day?: Day;
  changeName?: ChangeName;
  reason?: Refusal;
}

export interface AuditFacts {
  entity:
    | "business"
    | "member"
    | "area"
    | "holiday"
    | "client"
    | "loan"
    | "entry"
    | "cashEntry"
    | "cashClose"
    | "held"
    | "import";
  entityId: Id;
  clientId?: Id;
  loanId?: Id;
  details: {
    /** The name that the client, member, area, holiday or file had then. For a payment, the client's name now. */
    subject?: string;
    amount?: Cents;
    day?: Day;
    count?: number;
    /** A code: the kind of entry, a visit's outcome or the Owner's decision. */
    kind?: string;
    reason?: string;
    receipt?: string;
    /** Each edited field as [before, after], with null for none. */
    changed?: Record<string, [unknown, unknown]>;
  };
}

/** What a member does by asking the server, and so never offline. */
export type DirectAction = "business.create" | "business.upgrade" | "member.join" | "member.endSession";

/** Written by the server: one for each direct action, and one for each accepted change, whose id it has. */
export interface AuditEntry extends AuditFacts, Partial<Position> {
  id: Id;
  action: ChangeName | DirectAction;
  memberId: Id;
  userId?: Id;
  at: Instant;
  receivedAt: Instant;
}
