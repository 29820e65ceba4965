import { dayFromNumber } from "@/shared/days";
import type { Cents, Day } from "@/shared/primitives";
import { isUntouched, unpaidOf, type Amounts, type Row } from "./account";
import { balancesOf, type Balances } from "./balances";
import type { LoanEvent } from "./events";
import type { Movement } from "./movement";
import { runLoan, type Run } from "./run";
import type { ScheduledInstalment } from "./schedule";
import type { DatedTerms } from "./terms";

export type InstalmentStatus = "pending" | "partial" | "paid" | "overdue";

export interface Instalment extends ScheduledInstalment, Amounts {
  status: InstalmentStatus;
}

export interface LoanState extends Balances {
  fixedTotal: boolean;
  interestOnly: boolean;
  /** Refunded beyond the credit, as when a payment is voided after its refund. */
  overRefunded: Cents;
  closed?: Run["closed"];
  instalments: Instalment[];
  payments: Movement[];
  /** One for every event that counts, in the order of the replay. */
  movements: Movement[];
}

function instalmentOf(row: Row, isPast: boolean): Instalment {
  const { seq, principalDue, interestDue, paidPrincipal, paidInterest } = row;
  const status = unpaidOf(row) === 0 ? "paid" : isPast ? "overdue" : isUntouched(row) ? "pending" : "partial";
  return { seq, dueDate: dayFromNumber(row.due), principalDue, interestDue, paidPrincipal, paidInterest, status };
}

export function stateOf({ account, rows, movements, closed }: Run): LoanState {
  const cancelled = closed?.by === "cancellation";
  return {
    ...balancesOf(account, cancelled),
    fixedTotal: account.fixedTotal,
    interestOnly: account.runningOn !== undefined,
    overRefunded: Math.max(0, -account.credit),
    closed,
    instalments: rows.map((row) => instalmentOf(row, !cancelled && row.due < account.day)),
    payments: movements.filter((movement) => movement.event.kind === "payment"),
    movements,
  };
}

/** A loan's state on a day. Voided events and those after `asOf` are left out, and their order does not matter. */
export function replayLoan(terms: DatedTerms, events: readonly LoanEvent[], asOf?: Day): LoanState {
  return stateOf(runLoan(terms, events, asOf));
}
