import { z } from "zod";
import type { Format } from "@/shared/format";
import { loanTermsSchema, type Frequency, type LoanTerms, type Method, type RatePeriod } from "@/shared/lending";
import { remainderOf } from "@/shared/lending/exact";
import type { Cents, Day, Id } from "@/shared/primitives";
import type { ClientDetails, Tender } from "@/shared/records";

/** The ways to give a loan's interest. Each is also the name of the field that holds it. */
export const QUOTES = ["rate", "pctOfWhole", "instalment", "total"] as const;
export type QuoteKind = (typeof QUOTES)[number];

export const FEE_KINDS = ["none", "amount", "pct"] as const;
export const PAID_AS = ["paidCount", "paidAmount"] as const;

/** Terms as the form holds them: numbers are the text that was typed. */
export interface TermValues extends Record<QuoteKind, string> {
  principal: string;
  quote: QuoteKind;
  ratePeriod: RatePeriod;
  method: Method;
  frequency: Frequency;
  count: string;
  customDates: Day[];
  startDate: Day | "";
  firstDueDate: Day | "";
  skipHolidays: boolean;
  fixedTotal: boolean;
  /** 0 for none. */
  cashUnit: Cents;
  chargesLate: boolean;
  graceDays: string;
  feeKind: (typeof FEE_KINDS)[number];
  fee: string;
  lateRate: string;
  lateRatePeriod: RatePeriod;
}

export interface LoanFormValues extends TermValues {
  clientId: Id | "";
  /** What was typed to find the client, and the name of a new one. */
  clientName: string;
  isNewClient: boolean;
  phone: string;
  idNumber: string;
  addressText: string;
  areaId: Id | "";
  underWay: boolean;
  paidAs: (typeof PAID_AS)[number];
  paidCount: string;
  paidAmount: string;
  memberId: Id;
  tender: Tender;
}

export type FormErrors = Partial<Record<keyof LoanFormValues, string>>;

/** A quote turns the fixed total on, and a fee typed as money means nothing as a percentage. */
export function withConsequences(changes: Partial<LoanFormValues>): Partial<LoanFormValues> {
  const { quote, feeKind } = changes;
  return { ...changes, ...(quote && { fixedTotal: quote !== "rate" }), ...(feeKind && { fee: "" }) };
}

export function newClientOf({ clientName, phone, idNumber, addressText, areaId }: LoanFormValues): ClientDetails {
  return { name: clientName, phone, idNumber, addressText, areaId };
}

export const LAST_TERMS = "lastLoanTerms";
export const lastTermsSchema = z.object({ terms: loanTermsSchema, quote: z.enum(QUOTES) });

/** What differs from one loan to the next, so is never carried over. */
export const BLANK_AMOUNTS = { principal: "", instalment: "", total: "", firstDueDate: "", customDates: [] };

export const BLANK_TERMS: Omit<TermValues, "startDate"> = {
  ...BLANK_AMOUNTS,
  quote: "rate",
  rate: "",
  pctOfWhole: "",
  ratePeriod: "month",
  method: "flat",
  frequency: "daily",
  count: "",
  skipHolidays: false,
  fixedTotal: false,
  cashUnit: 0,
  chargesLate: false,
  graceDays: "0",
  feeKind: "amount",
  fee: "",
  lateRate: "",
  lateRatePeriod: "month",
};

/** A loan does not store how it was quoted, so this takes the first way that gives its interest exactly. */
function quoteValues(terms: LoanTerms, format: Format, preferred?: QuoteKind): Partial<TermValues> {
  const { principal, agreedInterest, count } = terms;
  if (agreedInterest === undefined) return { rate: format.typedRate(terms.ratePct) };
  const total = principal + agreedInterest;
  const isPlainPercent = remainderOf(agreedInterest, 10_000, principal) === 0;
  const ways = {
    rate: "",
    pctOfWhole: isPlainPercent ? format.typedRate(String((agreedInterest * 100) / principal)) : "",
    instalment: total % count === 0 && !terms.cashUnit ? format.typed(total / count) : "",
    total: format.typed(total),
  };
  return { ...ways, quote: preferred ?? QUOTES.find((quote) => ways[quote]) };
}

function lateValues({ lateCharges }: LoanTerms, format: Format): Partial<TermValues> {
  if (!lateCharges) return {};
  const { graceDays, fee, interest } = lateCharges;
  return {
    chargesLate: true,
    graceDays: String(graceDays),
    feeKind: "none",
    ...(fee && "pct" in fee && { feeKind: "pct", fee: format.typedRate(fee.pct) }),
    ...(fee && "amount" in fee && { feeKind: "amount", fee: format.typed(fee.amount) }),
    ...(interest && { lateRate: format.typedRate(interest.ratePct), lateRatePeriod: interest.ratePeriod }),
  };
}

export function valuesOfTerms(terms: LoanTerms, format: Format, quote?: QuoteKind): TermValues {
  const { ratePeriod, method, frequency, startDate, skipHolidays } = terms;
  const { customDates = [], firstDueDate = "", fixedTotal = false, cashUnit = 0 } = terms;
  return {
    ...BLANK_TERMS,
    ...{ ratePeriod, method, frequency, startDate, skipHolidays, customDates, firstDueDate, fixedTotal, cashUnit },
    principal: format.typed(terms.principal),
    count: String(terms.count),
    ...quoteValues(terms, format, quote),
    ...lateValues(terms, format),
  };
}
