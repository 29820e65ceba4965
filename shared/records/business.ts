import { z } from "zod";
import { idSchema, languageSchema, nameSchema, type Cents, type Day, type Id, type Instant } from "@/shared/primitives";

export const RECEIPT_FIELDS = ["logo", "collector", "split", "instalments", "balance", "nextDue", "signature"] as const;
export type ReceiptField = (typeof RECEIPT_FIELDS)[number];

export const receiptTemplateSchema = z.object({
  header: z.string().trim().max(300),
  footer: z.string().trim().max(300),
  hiddenFields: z.array(z.enum(RECEIPT_FIELDS)).max(RECEIPT_FIELDS.length),
});
export type ReceiptTemplate = z.infer<typeof receiptTemplateSchema>;
export const STANDARD_RECEIPT: ReceiptTemplate = { header: "", footer: "", hiddenFields: [] };

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const settingsSchema = z.object({
  name: nameSchema,
  currencySymbol: z.string().trim().min(1).max(5),
  language: languageSchema,
  timeZone: z.string().max(64).refine(isTimeZone),
  logoKey: idSchema.optional(),
  receiptTemplate: receiptTemplateSchema,
  reminderLeadDays: z.int().min(0).max(30),
  /** 1 is Monday. At least one day stays free, or no due date could be placed. */
  restWeekdays: z.array(z.int().min(1).max(7)).max(6),
  hideZeroCents: z.boolean(),
  /** Shows floats, expenses and the day's close. Off, a lender never meets them. */
  tracksCash: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export interface Business extends Settings {
  type: "business";
  id: Id;
  plan: "free" | "premium";
  premiumUntil?: Instant;
}

export const NEW_BUSINESS = {
  type: "business",
  plan: "free",
  receiptTemplate: STANDARD_RECEIPT,
  reminderLeadDays: 1,
  restWeekdays: [],
  hideZeroCents: false,
  tracksCash: false,
} satisfies Partial<Business>;

export const ROLES = ["owner", "collector", "viewer"] as const;
export type Role = (typeof ROLES)[number];

/** Records name people by member id (`collectorId`, `createdBy`, `memberId`), which outlives a deleted account. */
export interface Member {
  type: "member";
  id: Id;
  /** Absent until the invitation is accepted. */
  userId?: Id;
  /** A collector is not given colleagues' addresses. */
  email?: string;
  name: string;
  role: Role;
  areaIds: Id[];
  active: boolean;
  /** When set, this collector may register clients, and lend and renew up to this principal. */
  lendingLimit?: Cents;
}

export interface Area {
  type: "area";
  id: Id;
  name: string;
  deletedAt?: Instant;
}

export interface Holiday {
  type: "holiday";
  id: Id;
  date: Day;
  label: string;
  deletedAt?: Instant;
}
