import type { BodyOf } from "@/shared/changes";
import { isOpen, replayFile, replayToday } from "@/shared/digest";
import type { Id } from "@/shared/primitives";
import type { Client, LoanFile, Settlement } from "@/shared/records";
import { loanBroughtBack } from "./comingBack";
import { aboutLoan, entryParts } from "./entryParts";
import { loanInScope, requireHands, requireRight } from "./guards";
import { fileOf } from "./loanFiles";
import { refuseUnless } from "./refusal";
import type { RuleContext, Rules } from "./types";

const FORGIVING = ["writeOff", "discount", "waiver"];

async function openLoanToManage(context: RuleContext, loanId: Id): Promise<LoanFile & { client: Client }> {
  requireRight(context, "manage");
  const { loan, client } = await loanInScope(context, loanId);
  const file = await fileOf(context.book, loan);
  refuseUnless(isOpen(file), "loanNotOpen");
  return { ...file, client };
}

/** Two Owners who each forgive one debt mean it once. Twice over, it would turn what the client paid into credit. */
function requireNotForgivenYet(file: LoanFile, { kind, amount, paidOn }: BodyOf<"loan.forgive">, authorId: Id): void {
  const earlier = file.entries.filter(
    (entry): entry is Settlement => FORGIVING.includes(entry.kind) && !entry.voidedAt,
  );
  if (earlier.length === 0) return;
  const alike = earlier.filter((entry) => entry.kind === kind && entry.amount === amount && entry.paidOn === paidOn);
  refuseUnless(
    alike.every((entry) => entry.createdBy === authorId),
    "alreadyDecided",
  );
  const { charges, payoff } = replayToday(file, paidOn);
  refuseUnless(amount <= (kind === "waiver" ? charges : payoff), "overBalance");
}

/** The Owner's entries on a loan. One that meets a payment stands, and what is over becomes credit. */
export const adjustmentRules: Rules<"loan.cancel" | "loan.forgive" | "loan.refund" | "loan.moveDates"> = {
  async "loan.cancel"(change, context) {
    const { loanId, paidOn, reason } = change.body;
    const subject = await openLoanToManage(context, loanId);
    return {
      records: [{ ...entryParts(change, loanId, paidOn, context), kind: "cancellation", reason }],
      facts: aboutLoan(subject, { reason }, change.id),
    };
  },

  async "loan.forgive"(change, context) {
    const { loanId, paidOn, kind, amount, reason } = change.body;
    const subject = await openLoanToManage(context, loanId);
    requireNotForgivenYet(subject, change.body, context.author.id);
    return {
      records: [{ ...entryParts(change, loanId, paidOn, context), kind, amount, reason }],
      facts: aboutLoan(subject, { kind, amount, reason }, change.id),
    };
  },

  async "loan.refund"(change, context) {
    const { loanId, paidOn, amount, memberId, tender } = change.body;
    requireRight(context, "manage");
    const { loan, client } = await loanInScope(context, loanId);
    await requireHands(context, memberId);
    // It is held, since only the Owner knows whether the cash left twice or was only noted twice.
    refuseUnless(context.wasHeld || amount <= replayFile(await fileOf(context.book, loan)).credit, "overCredit");
    return {
      records: [
        ...(await loanBroughtBack(context.book, { loan, client })),
        { ...entryParts(change, loanId, paidOn, context), kind: "refund", amount, memberId, tender },
      ],
      facts: aboutLoan({ loan, client }, { amount }, change.id),
    };
  },

  async "loan.moveDates"(change, context) {
    const { loanId, paidOn, loanRevision, ...move } = change.body;
    const subject = await openLoanToManage(context, loanId);
    refuseUnless(loanRevision === undefined || loanRevision === subject.loan.revision, "termsChanged");
    const { dates } = move;
    const ascending = dates
      .slice(1)
      .every((date, before) => date.seq > dates[before].seq && date.dueDate > dates[before].dueDate);
    refuseUnless(ascending && dates[0].dueDate >= paidOn, "badDates");
    return {
      records: [{ ...entryParts(change, loanId, paidOn, context), kind: "datesMoved", ...move }],
      facts: aboutLoan(subject, { count: dates.length, day: dates[0].dueDate, reason: move.reason }, change.id),
    };
  },
};
