import {
  MAX_GRACE_DAYS,
  MAX_INSTALMENTS,
  quotedTerms,
  termsProblem,
  type LateCharges,
  type LoanTerms,
  type Quote,
  type TermsProblem,
} from "@/shared/lending";
import type { FieldReader } from "./fieldReader";
import type { TermValues } from "./formValues";

/** An interest-only instalment has no principal to round, and its total depends on when the principal is paid. */
export function isInterestOnly({ quote, method }: TermValues): boolean {
  return quote === "rate" && method === "interest_only";
}

/** A quoted instalment is kept exactly, also when the last loan's terms had a cash unit. */
export function mayRound(values: TermValues): boolean {
  return values.quote !== "instalment" && !isInterestOnly(values);
}

function readLateCharges(values: TermValues, read: FieldReader): LateCharges {
  const amount = values.feeKind === "amount" && read.amount("fee");
  const pct = values.feeKind === "pct" && read.percent("fee");
  const ratePct = values.lateRate.trim() && read.percent("lateRate");
  const charges: LateCharges = { graceDays: read.whole("graceDays", 0, MAX_GRACE_DAYS) ?? 0 };
  if (amount) charges.fee = { amount };
  if (pct) charges.fee = { pct };
  if (ratePct) charges.interest = { ratePct, ratePeriod: values.lateRatePeriod };
  return charges;
}

function readOptions(values: TermValues, read: FieldReader): Partial<LoanTerms> {
  const options: Partial<LoanTerms> = {};
  if (values.frequency === "custom") options.customDates = values.customDates;
  else if (values.firstDueDate) options.firstDueDate = values.firstDueDate;
  if (values.fixedTotal && !isInterestOnly(values)) options.fixedTotal = true;
  if (values.cashUnit && mayRound(values)) options.cashUnit = values.cashUnit;
  if (values.chargesLate) options.lateCharges = readLateCharges(values, read);
  return options;
}

function readInterest({ quote }: TermValues, read: FieldReader): Quote | { rate: string } | undefined {
  const value = quote === "rate" || quote === "pctOfWhole" ? read.percent(quote) : read.amount(quote);
  return value === undefined ? undefined : ({ [quote]: value } as Quote | { rate: string });
}

function fieldOf(problem: TermsProblem, values: TermValues): keyof TermValues {
  switch (problem) {
    case "total":
      return "principal";
    case "quote":
      return values.quote;
    case "lateCharges":
      return values.feeKind === "none" ? "feeKind" : "fee";
    case "count":
    case "tooLong":
    case "dueDates":
      return values.frequency === "custom" ? "customDates" : "count";
    default:
      return problem;
  }
}

export function readTerms(values: TermValues, read: FieldReader): LoanTerms | undefined {
  const { method, ratePeriod, frequency, skipHolidays } = values;
  const principal = read.amount("principal");
  const interest = readInterest(values, read);
  const count =
    frequency === "custom"
      ? values.customDates.length || read.breaks("customDates", "customDates")
      : read.whole("count", 1, MAX_INSTALMENTS);
  const startDate = read.required("startDate");
  const options = readOptions(values, read);
  if (!principal || !interest || !count || !startDate) return undefined;

  const basics = { principal, frequency, count, startDate, skipHolidays };
  const priced: LoanTerms | undefined =
    "rate" in interest ? { ...basics, method, ratePct: interest.rate, ratePeriod } : quotedTerms(basics, interest);
  if (!priced) return read.breaks(values.quote, "quote");
  // A quote turns the switch on, but the lender has the last word.
  const { fixedTotal, ...withoutSwitch } = priced;
  const terms = { ...withoutSwitch, ...options };
  const problem = termsProblem(terms);
  return problem ? read.breaks(fieldOf(problem, values), problem) : terms;
}
