import { z } from "zod";
import { amountSchema, centsSchema, daySchema, type Day } from "@/shared/primitives";

export const MAX_INSTALMENTS = 1200;
export const MAX_RATE_PCT = 1000;
export const MAX_GRACE_DAYS = 365;

export const METHODS = ["flat", "declining", "compound", "interest_only"] as const;
export const RATE_PERIODS = ["day", "week", "month", "year"] as const;
export const FREQUENCIES = ["daily", "weekly", "biweekly", "monthly", "custom"] as const;

export type Method = (typeof METHODS)[number];
export type RatePeriod = (typeof RATE_PERIODS)[number];
export type Frequency = (typeof FREQUENCIES)[number];

/** A decimal string, because a float cannot hold most rates exactly. */
export const percentSchema = z
  .string()
  .regex(/^\d{1,4}(\.\d{1,4})?$/)
  .refine((percent) => Number(percent) <= MAX_RATE_PCT);

export const lateChargesSchema = z.object({
  graceDays: z.int().min(0).max(MAX_GRACE_DAYS),
  fee: z.union([z.object({ amount: amountSchema }), z.object({ pct: percentSchema })]).optional(),
  interest: z.object({ ratePct: percentSchema, ratePeriod: z.enum(RATE_PERIODS) }).optional(),
});
export type LateCharges = z.infer<typeof lateChargesSchema>;

export const loanTermsSchema = z.object({
  principal: amountSchema,
  ratePct: percentSchema,
  ratePeriod: z.enum(RATE_PERIODS),
  method: z.enum(METHODS),
  frequency: z.enum(FREQUENCIES),
  count: z.int().min(1).max(MAX_INSTALMENTS),
  startDate: daySchema,
  skipHolidays: z.boolean(),
  firstDueDate: daySchema.optional(),
  customDates: z.array(daySchema).max(MAX_INSTALMENTS).optional(),
  /** Replaces the rate on a flat loan quoted as a total or by its instalment. */
  agreedInterest: centsSchema.optional(),
  fixedTotal: z.boolean().optional(),
  /** Instalments are rounded to a multiple of this many cents. */
  cashUnit: amountSchema.optional(),
  lateCharges: lateChargesSchema.optional(),
});
export type LoanTerms = z.infer<typeof loanTermsSchema>;

/** A loan stores its due dates, so a later calendar edit cannot rewrite its past. */
export type DatedTerms = LoanTerms & { dueDates: Day[] };

export interface Calendar {
  holidays: readonly Day[];
  /** 1 is Monday and 7 is Sunday. */
  restWeekdays: readonly number[];
}
