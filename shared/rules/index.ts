import { changeSchema, type Change, type ChangeName } from "@/shared/changes";
import { dayOf } from "@/shared/days";
import type { AuditEntry } from "@/shared/records";
import { adjustmentRules } from "./adjustments";
import { cashRules } from "./cash";
import { clientRules } from "./clients";
import { collectionRules } from "./collection";
import { correctionRules } from "./corrections";
import { heldDecisionRule } from "./held";
import { importRules } from "./imports";
import { loanRules } from "./loans";
import { recoveryRules } from "./recovery";
import { RefusalError } from "./refusal";
import { settingsRules } from "./settings";
import { teamRules } from "./team";
import type { Accepted, Outcome, Rule, RuleContext, Rules, Submission } from "./types";

export { factsOfPayment } from "./collection";
export { idMadeBy, idNeededBy, recordsOfRefusal } from "./held";
export { hasStandingPayments } from "./loanFiles";
export { RefusalError, type Refusal } from "./refusal";
export type { Accepted, BookReader, LoanHeading, Outcome, Refused, Submission } from "./types";

const rules: Rules<ChangeName> = {
  ...settingsRules,
  ...teamRules,
  ...clientRules,
  ...importRules,
  ...loanRules,
  ...adjustmentRules,
  ...collectionRules,
  ...correctionRules,
  ...cashRules,
  ...recoveryRules,
  "held.decide": heldDecisionRule(runRule),
};

async function runRule(change: Change, context: RuleContext): Promise<Accepted> {
  const rule = rules[change.name] as Rule<ChangeName>;
  const { records, facts, letIn = [] } = await rule(change, context);
  const deed = {
    id: change.id,
    action: change.name,
    memberId: context.author.id,
    userId: context.author.userId,
    at: change.at < context.now ? change.at : context.now,
    receivedAt: context.now,
  };
  const entry: AuditEntry = Object.assign(deed, change.position, facts);
  return { accepted: true, records, audit: [...letIn, entry] };
}

/**
 * Checks a change's form and its author's right, and works out its effect. It stores nothing: the device and the
 * server each call it over their own copy of the book, and store what it returns.
 */
export async function applyChange(raw: unknown, submission: Submission): Promise<Outcome> {
  const { data: change } = changeSchema.safeParse(raw);
  return change ? applyWellFormed(change, submission) : { accepted: false, reason: "malformed" };
}

/** The same, for a change that has passed `changeSchema`. */
export async function applyWellFormed(change: Change, { book, author, now }: Submission): Promise<Outcome> {
  if (!author.active) return { accepted: false, reason: "memberInactive", change };
  const business = await book.business();
  const today = dayOf(now, business.timeZone);
  try {
    return await runRule(change, { book, business, author, authority: author, wasHeld: false, now, today });
  } catch (error) {
    if (error instanceof RefusalError)
      return { accepted: false, reason: error.reason, missingId: error.missingId, change };
    throw error;
  }
}
