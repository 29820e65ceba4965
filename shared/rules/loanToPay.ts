import type { Id } from "@/shared/primitives";
import type { BookRecord } from "@/shared/records";
import { loanBroughtBack } from "./comingBack";
import { loanInScope, requireArea } from "./guards";
import type { LoanHeading, RuleContext } from "./types";

interface LoanToPay {
  heading: LoanHeading;
  /** Whatever was deleted of the loan and its client. */
  broughtBack: BookRecord[];
}

/** Reads the loan and its client whole only if the book has no heading for them. */
export async function loanToPay(context: RuleContext, loanId: Id): Promise<LoanToPay> {
  const { book } = context;
  const known = book.knownHeading?.(loanId);
  if (known) {
    requireArea(context, known.areaId);
    return { heading: known, broughtBack: [] };
  }
  const { loan, client } = await loanInScope(context, loanId);
  const cancelled = await book.isCancelled(loanId);
  return {
    heading: { clientId: client.id, areaId: client.areaId, revision: loan.revision, cancelled },
    broughtBack: await loanBroughtBack(book, { loan, client }),
  };
}
