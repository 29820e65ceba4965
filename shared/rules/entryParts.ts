import type { Day, Id, Instant } from "@/shared/primitives";
import type { AuditFacts, Client, Loan } from "@/shared/records";
import { businessDay } from "./guards";
import type { RuleContext } from "./types";

interface EntryParts {
  type: "entry";
  id: Id;
  loanId: Id;
  createdBy: Id;
  paidOn: Day;
  paidAt: Instant;
}

/** What every money entry takes from the change that makes it. */
export function entryParts(
  { id, at }: { id: Id; at: Instant },
  loanId: Id,
  day: Day,
  context: RuleContext,
): EntryParts {
  const paidOn = businessDay(context, day, at);
  // A time that has not come yet would replay after entries that are made later, such as a cancellation.
  const paidAt = at < context.now ? at : context.now;
  return { type: "entry", id, loanId, createdBy: context.author.id, paidOn, paidAt };
}

export function aboutLoan(
  { loan, client }: { loan: Loan; client: Client },
  details: AuditFacts["details"],
  entryId?: Id,
): AuditFacts {
  return {
    entity: entryId ? "entry" : "loan",
    entityId: entryId ?? loan.id,
    clientId: client.id,
    loanId: loan.id,
    details: { subject: client.name, ...details },
  };
}
