import type { Cents } from "@/shared/primitives";
import type { LoanFile } from "@/shared/records";

/** Counts what was paid before a loan came into Ronda, and not what was handed back. */
export function paidSoFar({ entries }: LoanFile): Cents {
  return entries.reduce((sum, entry) => {
    if (entry.voidedAt) return sum;
    if (entry.kind === "refund") return sum - entry.amount;
    return entry.kind === "payment" || entry.kind === "opening" ? sum + entry.amount : sum;
  }, 0);
}
