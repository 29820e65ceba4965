export const CLIENT_FIELDS = ["name", "surname", "idNumber", "phone", "address", "area", "collector", "notes"] as const;
export const INTEREST_FIELDS = ["total", "interest", "instalment", "rate"] as const;
export const PROGRESS_FIELDS = ["paid", "paidCount", "balance"] as const;
export const LOAN_FIELDS = [
  "principal",
  ...INTEREST_FIELDS,
  "ratePeriod",
  "method",
  "count",
  "frequency",
  "startDate",
  "firstDueDate",
  ...PROGRESS_FIELDS,
] as const;
export const FIELDS = [...CLIENT_FIELDS, ...LOAN_FIELDS] as const;
export type Field = (typeof FIELDS)[number];

export const AMOUNT_FIELDS = ["principal", "total", "interest", "instalment", "paid", "balance"] as const;
export const DATE_FIELDS = ["startDate", "firstDueDate"] as const;

/** Which column, counted from 0, holds each field. */
export type Columns = Partial<Record<Field, number>>;
