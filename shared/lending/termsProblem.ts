import { LAST_DAY } from "@/shared/days";
import { MAX_CENTS, type Day } from "@/shared/primitives";
import { dueDatesOf, NO_HOLIDAYS } from "./dueDates";
import { sumOf } from "./exact";
import { partsOf } from "./schedule";
import { MAX_INSTALMENTS, percentSchema, type LoanTerms } from "./terms";

export type TermsProblem =
  | "principal"
  | "count"
  | "rate"
  | "total"
  | "quote"
  | "firstDueDate"
  | "customDates"
  | "tooLong"
  | "cashUnit"
  | "lateCharges"
  | "dueDates";

const isWholeUpTo = (value: number, most: number): boolean => Number.isInteger(value) && value >= 1 && value <= most;
const rises = (dates: readonly Day[]): boolean => dates.every((date, index) => index === 0 || date > dates[index - 1]);

function datesProblem(terms: LoanTerms, dueDates?: readonly Day[]): TermsProblem | undefined {
  const { count, startDate, firstDueDate = startDate, customDates = [] } = terms;
  if (firstDueDate < startDate) return "firstDueDate";
  if (terms.frequency === "custom") {
    if (customDates.length !== count || customDates[0] < startDate || !rises(customDates)) return "customDates";
  }
  const plain = dueDatesOf(terms, NO_HOLIDAYS);
  if (dueDates) {
    // The calendar that placed them may have changed since, so any later day is believed.
    const fits = (date: Day, index: number): boolean =>
      terms.skipHolidays ? date >= plain[index] : date === plain[index];
    if (dueDates.length !== count || !rises(dueDates) || !dueDates.every(fits)) return "dueDates";
  }
  return (dueDates ?? plain)[count - 1] > LAST_DAY ? "tooLong" : undefined;
}

function amountsProblem(terms: LoanTerms): TermsProblem | undefined {
  const total = terms.principal + sumOf(partsOf(terms).interests);
  if (total > MAX_CENTS) return "total";
  return terms.cashUnit && terms.cashUnit * terms.count > total ? "cashUnit" : undefined;
}

/** The first limit or rule that the terms break, or the due dates stored with them. */
export function termsProblem(terms: LoanTerms, dueDates?: readonly Day[]): TermsProblem | undefined {
  const { method, agreedInterest, lateCharges } = terms;
  if (!isWholeUpTo(terms.principal, MAX_CENTS)) return "principal";
  if (!isWholeUpTo(terms.count, MAX_INSTALMENTS)) return "count";
  if (!percentSchema.safeParse(terms.ratePct).success) return "rate";
  if (agreedInterest !== undefined && (method !== "flat" || agreedInterest < 0)) return "quote";
  if (terms.fixedTotal && method === "interest_only") return "quote";
  if (lateCharges && !lateCharges.fee && !lateCharges.interest) return "lateCharges";
  return datesProblem(terms, dueDates) ?? amountsProblem(terms);
}
