export const NAME_FIELDS = ["name", "surname", "secondSurname"] as const;
export const CLIENT_FIELDS = [...NAME_FIELDS, "idNumber", "phone", "address", "area", "collector", "notes"] as const;
export const INTEREST_FIELDS = ["total", "interest", "instalment", "rate"] as const;
export const PROGRESS_FIELDS = ["paid", "paidCount", "leftCount", "balance"] as const;
/** Dates and a status are no sign of loans: a list of clients often says when each one joined, and who is active. */
export const LOAN_FIELDS = [
  "principal",
  ...INTEREST_FIELDS,
  "ratePeriod",
  "method",
  "count",
  "term",
  "frequency",
  ...PROGRESS_FIELDS,
] as const;
export const DATE_FIELDS = ["startDate", "firstDueDate", "onlyDueDate"] as const;
export const FIELDS = [...CLIENT_FIELDS, ...LOAN_FIELDS, ...DATE_FIELDS, "status"] as const;
export type Field = (typeof FIELDS)[number];

export const AMOUNT_FIELDS = ["principal", "total", "interest", "instalment", "paid", "balance"] as const;

/** Any number of columns that Ronda has no field for, such as a guarantor, can be added to the client's notes. */
export type ExtraNote = `note${number}`;
export const extraNote = (column: number): ExtraNote => `note${column}`;

/** Any number of columns can be added up as what is paid: one for each week, or principal and interest apart. */
export type Payment = `payment${number}`;
export const payment = (column: number): Payment => `payment${column}`;
export const isPayment = (field: string): field is Payment => field.startsWith("payment");

/** Which column, counted from 0, holds each field. */
export type Columns = Partial<Record<Field | ExtraNote | Payment, number>>;

export const hasAny = (columns: Columns, fields: readonly Field[]): boolean =>
  fields.some((field) => columns[field] !== undefined);
