import type { Change, ChangeName, ChangeOf } from "@/shared/changes";
import type { Day, Id, Instant } from "@/shared/primitives";
import type {
  AuditEntry,
  AuditFacts,
  BookRecord,
  Business,
  Client,
  HeldChange,
  Loan,
  LoanEntry,
  Member,
  RecordOf,
  RecordType,
} from "@/shared/records";
import type { Refusal } from "./refusal";

/** All that a payment needs to know of its loan and client. */
export interface LoanHeading {
  clientId: Id;
  areaId?: Id;
  revision: number;
  cancelled: boolean;
}

/**
 * One business's book as the rules read it, with the records of earlier changes in the same batch already in it.
 * Deleted records are returned like any other, except by the counts.
 */
export interface BookReader {
  business(): Promise<Business>;
  members(): Promise<Member[]>;
  get<Type extends Exclude<RecordType, "entry" | "business" | "member" | "cashLine" | "notice">>(
    type: Type,
    id: Id,
  ): Promise<RecordOf<Type> | undefined>;
  clients(where: { areaId: Id } | { collectorId: Id } | { importId: Id }): Promise<Client[]>;
  loans(where: { clientIds: Id[] } | { importId: Id }): Promise<Loan[]>;
  /** Whole histories. Taking a payment never asks for one, so its cost does not grow with the loan. */
  entries(loanIds: Id[]): Promise<LoanEntry[]>;
  /** Whether a cancellation that is not voided stands on the loan. */
  isCancelled(loanId: Id): Promise<boolean>;
  /** A short cut that a book may offer, but never for a deleted loan or client. */
  knownHeading?(loanId: Id): LoanHeading | undefined;
  waitingHeld(): Promise<HeldChange[]>;
  /** The counts are asked for on the free plan only, and may stop at `enough`. */
  countClients(enough: number): Promise<number>;
  countOpenLoans(enough: number): Promise<number>;
}

export interface Accepted {
  accepted: true;
  /** To be stored, in order, each replacing any record of its type and id. */
  records: BookRecord[];
  /** One for the change, after one for each held change that it let in. */
  audit: AuditEntry[];
}

export interface Refused {
  accepted: false;
  reason: Refusal;
  missingId?: Id;
  /** The change as read, unless it was malformed. */
  change?: Change;
}

export type Outcome = Accepted | Refused;

/** Who is making a change to which book, and when it is being judged. */
export interface Submission {
  book: BookReader;
  author: Member;
  now: Instant;
}

export interface RuleContext extends Submission {
  business: Business;
  /** Whose rights count: the author's, or those of the Owner who accepts a held change. */
  authority: Member;
  wasHeld: boolean;
  today: Day;
}

export interface Effect {
  records: BookRecord[];
  facts: AuditFacts;
  /** Audit entries of held changes that this one let in. */
  letIn?: AuditEntry[];
}

export type Rule<Name extends ChangeName> = (change: ChangeOf<Name>, context: RuleContext) => Promise<Effect>;
export type Rules<Names extends ChangeName> = { [Name in Names]: Rule<Name> };
