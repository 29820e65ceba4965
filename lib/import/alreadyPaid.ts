import { scheduleTotals, type ScheduledInstalment } from "@/shared/lending";
import type { Cents } from "@/shared/primitives";
import { amountOf, type LoanRow } from "./loanRow";
import type { Fault } from "./problems";

/** Lenders' sheets often round to whole units. */
export const ROUNDING = 100;

/** How far a row's sums may be from the engine's. By a rate, each instalment is rounded. */
export const slackOf = (row: LoanRow): Cents => (row.rate ? ROUNDING * row.count : ROUNDING);

/** What it takes, paying instalments in order, to repay this much principal. */
function paidForPrincipal(schedule: ScheduledInstalment[], principal: Cents): Cents {
  let left = principal;
  let paid = 0;
  for (const { principalDue, interestDue } of schedule) {
    if (left === 0) break;
    const part = Math.min(left, principalDue);
    paid += part + Math.round(interestDue * (part < principalDue ? part / principalDue : 1));
    left -= part;
  }
  return paid;
}

function statedPaid(row: LoanRow, schedule: ScheduledInstalment[], total: Cents): Cents | Fault {
  const { paidCount, balance } = row;
  if (paidCount !== undefined && paidCount > row.count) return { field: "paidCount", cause: "overCount" };
  const byCount = paidCount === undefined ? undefined : scheduleTotals(schedule.slice(0, paidCount)).total;
  const stated = row.paid ?? byCount;
  // An amount far below the instalments counted is more likely the last payment than all of them.
  if (!balance && stated !== undefined && (byCount ?? 0) - stated > amountOf(schedule[0]))
    return { field: "paid", cause: "countDisagrees" };
  if (!balance || (stated ?? 0) > total + slackOf(row)) return stated ?? 0;

  if (balance.is === "principal") {
    if (balance.amount > row.principal) return { field: "balance", cause: "overPrincipal" };
    if (stated === undefined && row.method === "interest_only")
      return { field: "balance", cause: "balanceSaysNothing" };
    return stated ?? paidForPrincipal(schedule, row.principal - balance.amount);
  }
  if (balance.amount > total + (row.rate ? slackOf(row) : 0)) return { field: "balance", cause: "overTotal" };
  const paid = Math.max(0, total - balance.amount);
  // A count of instalments leaves out one that is part-paid, which the balance shows.
  const slack = row.paid === undefined ? amountOf(schedule[0]) : ROUNDING;
  return Math.abs((stated ?? paid) - paid) > slack
    ? { field: "balance", cause: "balanceDisagrees" }
    : (row.paid ?? paid);
}

/**
 * A sheet multiplies an instalment that it never rounded: 3 of 229.607… is 688.82, where the client paid 3 of 229.61.
 * Taken as written, that would leave a client who is up to date overdue by a cent.
 */
function toWholeInstalments(paid: Cents, schedule: ScheduledInstalment[], total: Cents): Cents {
  const first = amountOf(schedule[0]);
  if (first * schedule.length === total) return paid;
  const slack = Math.min(first / 100, Math.max(schedule.length, first / 1000));
  let whole = 0;
  for (const instalment of schedule) {
    if (whole >= paid - slack) break;
    whole += amountOf(instalment);
  }
  return Math.abs(whole - paid) <= slack ? whole : paid;
}

export interface AlreadyPaid {
  paid: Cents;
  /** What evening it out to whole instalments added to the row's own figure. */
  evenedBy: Cents;
}

export function alreadyPaid(row: LoanRow, schedule: ScheduledInstalment[], total: Cents): AlreadyPaid | Fault {
  const stated = row.repaid ? total : statedPaid(row, schedule, total);
  if (typeof stated !== "number") return stated;
  const paid = toWholeInstalments(stated, schedule, total);
  return paid > total ? { field: "paid", cause: "overTotal" } : { paid, evenedBy: paid - stated };
}
