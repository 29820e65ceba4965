import type { Id } from "@/shared/primitives";

/** Why a change was not applied. Codes travel, and each device words them in its own language. */
export const REFUSALS = [
  "malformed",
  "notAllowed",
  "memberInactive",
  "outsideYourAreas",
  "overLendingLimit",
  /** The client, loan or payment that it is about is not in the book. */
  "missing",
  "alreadyExists",
  "clientLimit",
  "loanLimit",
  "premiumOnly",
  "clientHasActiveLoan",
  "clientHasCredit",
  "loanHasPayments",
  "loanNotOpen",
  "badTerms",
  "termsChanged",
  "badDates",
  "overBalance",
  "overCredit",
  "alreadyRenewed",
  "renewalTooSmall",
  "lastOwner",
  "alreadyMember",
  "notACollector",
  "areaInUse",
  "dayAlreadyClosed",
  "importHasPayments",
  "alreadyDecided",
  "neededByHeld",
  "dismissed",
  /** It was accepted once, and came back from an Owner's copy rather than from its author. */
  "lostInRestore",
  "maintenance",
  "updateRequired",
] as const;
export type Refusal = (typeof REFUSALS)[number];

export class RefusalError extends Error {
  readonly reason: Refusal;
  /** With `missing`, the record that was looked for. */
  readonly missingId?: Id;

  constructor(reason: Refusal, missingId?: Id) {
    super(`Change refused: ${reason}`);
    this.reason = reason;
    this.missingId = missingId;
  }
}

export function refuseUnless(condition: unknown, reason: Refusal): asserts condition {
  if (!condition) throw new RefusalError(reason);
}
