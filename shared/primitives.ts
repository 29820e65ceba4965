import { z } from "zod";

/** A whole number of cents. */
export type Cents = number;
/** `YYYY-MM-DD` in the business's time zone, so days compare as text. */
export type Day = string;
/** `Date.toISOString()`, so instants compare as text. */
export type Instant = string;
/** Made by the device that first names the record, and kept for life. */
export type Id = string;

export const MAX_CENTS = 9_999_999_999_999;

const ID_PATTERN = /^[A-Za-z0-9_-]{8,48}$/;

export function isId(value: unknown): value is Id {
  return typeof value === "string" && ID_PATTERN.test(value);
}

export const idSchema = z.string().regex(ID_PATTERN);
export const centsSchema = z.int().min(0).max(MAX_CENTS);
export const amountSchema = z.int().min(1).max(MAX_CENTS);
export const daySchema = z.iso.date().refine((day) => day >= "1970-01-01" && day <= "2199-12-31");
export const instantSchema = z.iso.datetime({ precision: 3 });

export const LANGUAGES = ["en", "es", "pt"] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const positionSchema = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });
export type Position = z.infer<typeof positionSchema>;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const nameSchema = z.string().trim().min(1).max(120);
export const reasonSchema = z.string().trim().min(1).max(500);

/** Both ends included. */
export interface DayRange {
  from: Day;
  to: Day;
}
