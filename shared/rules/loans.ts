import type { BodyOf, ChangeOf } from "@/shared/changes";
import { dayOf } from "@/shared/days";
import { isOpen, replayToday } from "@/shared/digest";
import { termsProblem } from "@/shared/lending";
import { can } from "@/shared/permissions";
import type { Day, Id, Instant } from "@/shared/primitives";
import type { Loan, LoanEntry, LoanFile, Settlement } from "@/shared/records";
import { clientBroughtBack, loanBroughtBack } from "./comingBack";
import { patched } from "./edits";
import { aboutLoan, entryParts } from "./entryParts";
import {
  businessDay,
  clientInScope,
  loanInScope,
  requireHands,
  requireRight,
  requireRightToDate,
  requireRoomFor,
} from "./guards";
import { fileOf, hasStandingPayments, renewalThatOpened } from "./loanFiles";
import { refuseUnless } from "./refusal";
import type { RuleContext, Rules } from "./types";

function requireWithinLimit({ authority }: RuleContext, principal: number): void {
  refuseUnless(can(authority, "manage") || principal <= (authority.lendingLimit ?? 0), "overLendingLimit");
}

function requireSoundTerms(context: RuleContext, { terms, dueDates }: Pick<Loan, "terms" | "dueDates">): void {
  requireWithinLimit(context, terms.principal);
  refuseUnless(!termsProblem(terms, dueDates), "badTerms");
}

async function newLoan(
  { id, terms, dueDates, handedOver }: BodyOf<"loan.create" | "loan.renew">,
  clientId: Id,
  at: Instant,
  context: RuleContext,
): Promise<Loan> {
  requireSoundTerms(context, { terms, dueDates });
  // A loan that left nobody's hands is in no cash count, so only the Owner may enter one.
  if (handedOver) await requireHands(context, handedOver.memberId);
  else requireRight(context, "manage");
  return {
    type: "loan",
    id,
    clientId,
    terms,
    dueDates,
    revision: 0,
    createdBy: context.author.id,
    createdAt: at,
    ...(handedOver && { handedOver: { ...handedOver, day: businessDay(context, handedOver.day, at) } }),
  };
}

/** New terms void the opening amount and the moved dates of the old ones, and may bring an opening amount of their own. */
function entriesUnderNewTerms(
  change: ChangeOf<"loan.create"> | ChangeOf<"loan.edit">,
  old: LoanEntry[],
  context: RuleContext,
): LoanEntry[] {
  const { id, alreadyPaid } = change.body;
  // A loan that is imported again starts as its row says, even if it was cancelled before the undo.
  const replaced = ["opening", "datesMoved", ...(change.name === "loan.create" ? ["cancellation"] : [])];
  const voided = old
    .filter((entry) => !entry.voidedAt && replaced.includes(entry.kind))
    .map((entry) => ({ ...entry, voidedAt: change.at, voidedBy: context.author.id }));
  if (alreadyPaid || voided.length > 0) requireRight(context, "manage");
  if (!alreadyPaid) return voided;
  return [
    ...voided,
    { ...entryParts(change, id, alreadyPaid.day, context), kind: "opening", amount: alreadyPaid.amount },
  ];
}

/** The Owner's correction of a start date moves the day that the money left, as if it had been typed so at first. */
function handOverUnder(loan: Loan, startDate: Day, { authority, business }: RuleContext): Loan["handedOver"] {
  const { handedOver } = loan;
  if (!handedOver || loan.renews || startDate === loan.terms.startDate || !can(authority, "manage")) return handedOver;
  const enteredOn = dayOf(loan.createdAt, business.timeZone);
  return { ...handedOver, day: startDate < enteredOn ? startDate : enteredOn };
}

/** A renewed loan can owe again, as when a payment is voided afterwards, and that much may be renewed. */
function isSecondRenewal(file: LoanFile, { balance, handedOver }: BodyOf<"loan.renew">): boolean {
  const wasRenewed = file.entries.some((entry) => entry.kind === "renewal" && !entry.voidedAt);
  return wasRenewed && balance > replayToday(file, handedOver.day).payoff;
}

export const loanRules: Rules<"loan.create" | "loan.edit" | "loan.delete" | "loan.renew"> = {
  async "loan.create"(change, context) {
    const { body, at } = change;
    requireRight(context, body.importId ? "manage" : "lend");
    const client = await clientInScope(context, body.clientId);
    const before = await context.book.get("loan", body.id);
    // An import that was undone makes the same ids again.
    refuseUnless(
      !before || (before.deletedAt && before.clientId === client.id && can(context.authority, "manage")),
      "alreadyExists",
    );

    const loan = await newLoan(body, client.id, at, context);
    if (body.importId) loan.importId = body.importId;
    if (before) loan.revision = before.revision + 1;
    const entries = entriesUnderNewTerms(change, before ? await context.book.entries([loan.id]) : [], context);
    // A loan brought in already repaid takes no room in the free plan.
    if (!body.alreadyPaid || isOpen({ loan, entries })) await requireRoomFor(context, "loan");
    return {
      records: [...(await clientBroughtBack(context.book, client)), loan, ...entries],
      facts: aboutLoan({ loan, client }, { amount: loan.terms.principal, count: loan.terms.count }),
    };
  },

  async "loan.edit"(change, context) {
    const { id, terms, dueDates, alreadyPaid } = change.body;
    requireRight(context, "lend");
    const { loan, client } = await loanInScope(context, id);
    const { entries } = await fileOf(context.book, loan);
    refuseUnless(!hasStandingPayments(entries), "loanHasPayments");
    refuseUnless(!loan.deletedAt, "loanNotOpen");
    requireWithinLimit(context, loan.terms.principal);
    requireSoundTerms(context, change.body);
    // An edit rewrites the cash that was handed over, which a collector may do only to their own, on the same day.
    if (loan.handedOver?.memberId !== context.author.id) requireRight(context, "manage");
    else if (terms.principal !== loan.terms.principal) requireRightToDate(context, loan.handedOver.day, change.at);
    refuseUnless(terms.principal >= (loan.renews?.balance ?? 0), "renewalTooSmall");

    const opening = entries.find((entry): entry is Settlement => entry.kind === "opening" && !entry.voidedAt);
    const before = { ...loan.terms, alreadyPaid: opening?.amount };
    const cleared = Object.fromEntries(Object.keys(before).map((field) => [field, null]));
    const { changed } = patched(before, { ...cleared, ...terms, alreadyPaid: alreadyPaid?.amount ?? null });
    return {
      records: [
        {
          ...loan,
          terms,
          dueDates,
          revision: loan.revision + 1,
          handedOver: handOverUnder(loan, terms.startDate, context),
        },
        ...entriesUnderNewTerms(change, entries, context),
      ],
      facts: aboutLoan({ loan, client }, { amount: terms.principal, changed }),
    };
  },

  async "loan.delete"({ body, at }, context) {
    requireRight(context, "manage");
    const { loan, client } = await loanInScope(context, body.id);
    refuseUnless(!hasStandingPayments(await context.book.entries([loan.id])), "loanHasPayments");
    // The balance that it took over is owed on the old loan again.
    const renewal = await renewalThatOpened(context.book, loan);
    const reopened = renewal && !renewal.voidedAt ? [{ ...renewal, voidedAt: at, voidedBy: context.author.id }] : [];
    return {
      records: [{ ...loan, deletedAt: at }, ...reopened],
      facts: aboutLoan({ loan, client }, { amount: loan.terms.principal }),
    };
  },

  async "loan.renew"(change, context) {
    const { body, at } = change;
    const { loanId, balance } = body;
    requireRight(context, "lend");
    const { loan: old, client } = await loanInScope(context, loanId);
    refuseUnless(!(await context.book.get("loan", body.id)), "alreadyExists");
    refuseUnless(body.terms.principal >= balance, "renewalTooSmall");
    const file = await fileOf(context.book, old);
    // If the Owner accepts it all the same, the balance that was kept back twice becomes the client's credit.
    refuseUnless(context.wasHeld || !isSecondRenewal(file, body), "alreadyRenewed");
    if (old.deletedAt || !isOpen(file)) await requireRoomFor(context, "loan");

    const loan: Loan = { ...(await newLoan(body, client.id, at, context)), renews: { loanId, balance } };
    const closing: Settlement = {
      ...entryParts(change, loanId, body.handedOver.day, context),
      kind: "renewal",
      amount: balance,
      renewedAs: loan.id,
    };
    return {
      records: [...(await loanBroughtBack(context.book, { loan: old, client })), closing, loan],
      facts: aboutLoan({ loan, client }, { amount: loan.terms.principal, count: loan.terms.count }),
    };
  },
};
