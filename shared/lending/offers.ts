import type { Cents } from "@/shared/primitives";
import { unpaidOf } from "./account";
import type { Allocation } from "./events";
import { sumOf } from "./exact";
import type { Instalment, LoanState } from "./replay";

function openInstalments(state: LoanState): Instalment[] {
  return state.closed ? [] : state.instalments.filter((instalment) => instalment.status !== "paid");
}

export function openCount(state: LoanState): number {
  return openInstalments(state).length;
}

/** What pays the `count` oldest open instalments. Late charges come after the due ones, so they join with the last. */
export function amountForInstalments(state: LoanState, count: number): Cents {
  const charges = count >= state.dueCount ? state.charges : 0;
  return sumOf(openInstalments(state).slice(0, count).map(unpaidOf)) + charges;
}

/** The largest payment that makes no credit: the payoff, with all the interest of the instalments that it covers. */
export function mostThatCanBeTaken(state: LoanState, allocation: Allocation, covers: number): Cents {
  if (allocation === "principal_only") return state.outstandingPrincipal;
  const covered = openInstalments(state).slice(0, covers);
  const coveredInterest = sumOf(covered.map((instalment) => instalment.interestDue - instalment.paidInterest));
  // Interest is earned oldest first, so the covered and the earned interest overlap entirely.
  return Math.max(state.payoff, state.outstandingPrincipal + coveredInterest + state.charges);
}
