import type { Cents } from "@/shared/primitives";
import { percentOf } from "./rates";
import type { LoanTerms } from "./terms";

/** "600,000 in all", "24 instalments of 25,000" or "20% on the whole loan". */
export type Quote = { total: Cents } | { instalment: Cents } | { pctOfWhole: string };

/** The flat loan with a fixed total that a quote stands for. Undefined when it repays less than was lent. */
export function quotedTerms(
  terms: Omit<LoanTerms, "method" | "ratePct" | "ratePeriod">,
  quote: Quote,
): LoanTerms | undefined {
  const agreedInterest =
    "pctOfWhole" in quote
      ? percentOf(terms.principal, quote.pctOfWhole)
      : ("total" in quote ? quote.total : quote.instalment * terms.count) - terms.principal;
  if (agreedInterest < 0) return undefined;
  return { ...terms, method: "flat", ratePct: "0", ratePeriod: "month", agreedInterest, fixedTotal: true };
}
