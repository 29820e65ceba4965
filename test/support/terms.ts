import type { LoanTerms } from "@/shared/lending";

/** By default 1,000.00 in ten daily instalments of 110.00. */
export function dailyTerms(startDate: string, given: Partial<LoanTerms> = {}): LoanTerms {
  return {
    principal: 1000_00,
    ratePct: "1",
    ratePeriod: "day",
    method: "flat",
    frequency: "daily",
    count: 10,
    startDate,
    skipHolidays: false,
    ...given,
  };
}
