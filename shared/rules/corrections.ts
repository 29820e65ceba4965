import type { BodyOf } from "@/shared/changes";
import {
  receiptNumberOf,
  type AuditFacts,
  type BookRecord,
  type Client,
  type Loan,
  type LoanEntry,
} from "@/shared/records";
import { loanBroughtBack } from "./comingBack";
import { aboutLoan } from "./entryParts";
import { found, loanInScope, requireHands, requireRight } from "./guards";
import { hasStandingPayments } from "./loanFiles";
import { noticeOfDecision, noticesToOwners } from "./notices";
import { refuseUnless } from "./refusal";
import type { RuleContext, Rules } from "./types";

interface Subject {
  loan: Loan;
  client: Client;
  entry: LoanEntry;
}

async function entryInScope(context: RuleContext, { loanId, entryId }: BodyOf<"payment.keep">): Promise<Subject> {
  const { loan, client } = await loanInScope(context, loanId);
  const entries = await context.book.entries([loanId]);
  return {
    loan,
    client,
    entry: found(
      entries.find((entry) => entry.id === entryId),
      entryId,
    ),
  };
}

function aboutEntry(subject: Subject, reason?: string): AuditFacts {
  const { entry } = subject;
  const amount = "amount" in entry ? entry.amount : undefined;
  const receipt = entry.kind === "payment" ? receiptNumberOf(entry) : undefined;
  return aboutLoan(subject, { kind: entry.kind, amount, receipt, reason }, entry.id);
}

export const correctionRules: Rules<"payment.requestVoid" | "payment.keep" | "entry.void"> = {
  async "payment.requestVoid"({ id, at, body }, context) {
    requireRight(context, "collect");
    const subject = await entryInScope(context, body);
    refuseUnless(subject.entry.kind === "payment", "notAllowed");
    const { keptAt, ...payment } = subject.entry;
    await requireHands(context, payment.collectorId);
    refuseUnless(!payment.voidedAt, "alreadyDecided");
    const notices = await noticesToOwners(
      id,
      { topic: "voidRequested", loanId: body.loanId, amount: payment.amount },
      context,
    );
    return {
      records: [{ ...payment, voidRequest: { at, reason: body.reason } }, ...notices],
      facts: aboutEntry(subject, body.reason),
    };
  },

  async "payment.keep"({ id, at, body }, context) {
    requireRight(context, "manage");
    const subject = await entryInScope(context, body);
    const { entry } = subject;
    refuseUnless(entry.kind === "payment", "notAllowed");
    refuseUnless(!entry.voidedAt, "alreadyDecided");
    const records: BookRecord[] = [{ ...entry, keptAt: at }];
    if (entry.voidRequest && !entry.keptAt) {
      records.push(
        ...noticeOfDecision(
          entry.collectorId,
          id,
          { topic: "voidDeclined", loanId: body.loanId, amount: entry.amount },
          context,
        ),
      );
    }
    return { records, facts: aboutEntry(subject) };
  },

  async "entry.void"({ id, at, body }, context) {
    requireRight(context, "manage");
    const subject = await entryInScope(context, body);
    const { loan, entry } = subject;
    const facts = aboutEntry(subject, body.reason);
    // Two Owners who void one entry agree, and the first reason stands.
    if (entry.voidedAt) return { records: [], facts };

    const records: BookRecord[] = [
      ...(await loanBroughtBack(context.book, subject)),
      { ...entry, voidedAt: at, voidedBy: context.author.id, voidReason: body.reason },
    ];
    if (entry.kind === "payment") {
      records.push(
        ...noticeOfDecision(
          entry.collectorId,
          id,
          { topic: "paymentVoided", loanId: loan.id, amount: entry.amount },
          context,
        ),
      );
    }
    if (entry.kind === "renewal" && entry.renewedAs) {
      const renewed = found(await context.book.get("loan", entry.renewedAs), entry.renewedAs);
      refuseUnless(!hasStandingPayments(await context.book.entries([renewed.id])), "loanHasPayments");
      records.push({ ...renewed, deletedAt: at });
    }
    return { records, facts };
  },
};
