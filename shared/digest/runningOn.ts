import type { DayRange } from "@/shared/primitives";
import { comingInstalments } from "./summary";
import type { DayTotal, LoanSummary } from "./types";

/** What has fallen due on an interest-only loan that runs on, and is in no cached total because no entry has followed. */
export function runningOnTotals(summary: LoanSummary, range: DayRange): DayTotal[] {
  if (summary.method !== "interest_only") return [];
  return comingInstalments(summary, range)
    .filter(({ seq }) => seq > summary.count)
    .map(({ day, amount }) => ({ day, scheduled: amount }));
}
