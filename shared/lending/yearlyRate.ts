import { daysBetween } from "@/shared/days";
import type { ScheduledInstalment } from "./schedule";
import type { LoanTerms } from "./terms";

const MOST_STEPS = 100;

/**
 * The effective yearly rate, in percent, at which the instalments on their dates are worth the principal. Undefined
 * when there is none, as when the whole principal is due on the day it is lent.
 */
export function trueYearlyRate(
  { principal, startDate }: Pick<LoanTerms, "principal" | "startDate">,
  schedule: readonly ScheduledInstalment[],
): number | undefined {
  const years = schedule.map(({ dueDate }) => daysBetween(startDate, dueDate) / 365);
  // Newton's method on the continuous rate. The worth is convex in it, so steps from 0 never overshoot.
  let rate = 0;
  for (let step = 0; step < MOST_STEPS; step++) {
    let excess = -principal;
    let slope = 0;
    for (let index = 0; index < schedule.length; index++) {
      const worth = (schedule[index].principalDue + schedule[index].interestDue) * Math.exp(-rate * years[index]);
      excess += worth;
      slope += worth * years[index];
    }
    rate += excess / slope;
    if (Math.abs(excess / slope) < 1e-10) {
      const percent = Math.expm1(rate) * 100;
      return Number.isFinite(percent) ? percent : undefined;
    }
  }
  return undefined;
}
