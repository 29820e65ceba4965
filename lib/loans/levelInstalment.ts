import type { ScheduledInstalment } from "@/shared/lending";
import type { Cents } from "@/shared/primitives";

/** The amount of every instalment, if they are alike but for the cents of rounding that the last one takes. */
export function levelInstalment(schedule: readonly ScheduledInstalment[]): Cents | undefined {
  const amounts = schedule.map(({ principalDue, interestDue }) => principalDue + interestDue);
  const slack = (index: number): Cents => (index === amounts.length - 1 ? amounts.length : 0);
  return amounts.every((amount, index) => Math.abs(amount - amounts[0]) <= slack(index)) ? amounts[0] : undefined;
}
