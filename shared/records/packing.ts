import { DAY_MS, dayFromNumber, dayNumber, instantAt } from "@/shared/days";
import type { Allocation } from "@/shared/lending/events";
import type { Cents, Id } from "@/shared/primitives";
import type { BookRecord } from "./index";
import type { Payment, ReceiptFigures, Tender } from "./loan";

/**
 * An ordinary payment as it is stored and sent, at under half the size of the object. What a loan's payments have in
 * common comes first, where it compresses as one run. Nulls at the end are left off. Stored rows outlive versions of
 * the app, so a field can only be added at the end.
 */
export type PaymentRow = [
  id: Id,
  loanId: Id,
  collectorId: Id,
  createdByAnother: Id | null,
  receiptPrefix: string,
  allocation: Allocation,
  tender: Tender,
  amount: Cents,
  toPrincipal: Cents,
  toInterest: Cents,
  stillDue: Cents,
  covers: number | null,
  nextDueAmount: Cents | null,
  daysToNextDue: number | null,
  coveredAfterFirst: number | null,
  paidOnDayNumber: number,
  firstCovered: number | null,
  balance: Cents,
  receiptNo: number,
  msFromPaidOnInUtc: number,
  lat?: number | null,
  lng?: number | null,
  partFrom?: number | null,
  signatureKey?: Id | null,
  toCharges?: Cents | null,
  extra?: Cents | null,
];

export type Packed<Whole extends BookRecord = BookRecord> = Whole | PaymentRow;

const FIELDS_IN_ROW = new Set<string>([
  ...(["type", "kind", "id", "loanId", "collectorId", "createdBy", "allocation", "tender"] satisfies (keyof Payment)[]),
  ...(["amount", "covers", "paidOn", "paidAt", "receiptPrefix", "receiptNo", "receipt"] satisfies (keyof Payment)[]),
  ...(["lat", "lng", "signatureKey"] satisfies (keyof Payment)[]),
]);

/** A payment with any other field, such as a voided one, stays an object. */
function fitsInRow(record: BookRecord): record is Payment {
  if (record.type !== "entry" || record.kind !== "payment") return false;
  for (const field in record) if (!FIELDS_IN_ROW.has(field)) return false;
  return true;
}

function rowOf(payment: Payment): PaymentRow {
  const { receipt, createdBy, collectorId } = payment;
  const { covered, nextDue } = receipt;
  const day = dayNumber(payment.paidOn);
  const row: PaymentRow = [
    payment.id,
    payment.loanId,
    collectorId,
    createdBy === collectorId ? null : createdBy,
    payment.receiptPrefix,
    payment.allocation,
    payment.tender,
    payment.amount,
    receipt.toPrincipal,
    receipt.toInterest,
    receipt.stillDue,
    payment.covers ?? null,
    nextDue ? nextDue.amount : null,
    nextDue ? dayNumber(nextDue.day) - day : null,
    covered ? covered[1] - covered[0] : null,
    day,
    covered ? covered[0] : null,
    receipt.balance,
    payment.receiptNo,
    Date.parse(payment.paidAt) - day * DAY_MS,
    payment.lat ?? null,
    payment.lng ?? null,
    receipt.partFrom ?? null,
    payment.signatureKey ?? null,
    receipt.toCharges ?? null,
    receipt.extra ?? null,
  ];
  while (row[row.length - 1] === null) row.pop();
  return row;
}

/** Reads by index, since destructuring would make an iterator for each of half a million rows. */
function paymentOf(row: PaymentRow): Payment {
  const day = row[15];
  const receipt: ReceiptFigures = { toPrincipal: row[8], toInterest: row[9], balance: row[17], stillDue: row[10] };
  if (row[12] !== null && row[13] !== null) receipt.nextDue = { day: dayFromNumber(day + row[13]), amount: row[12] };
  if (row[16] !== null && row[14] !== null) receipt.covered = [row[16], row[16] + row[14]];
  const payment: Payment = {
    type: "entry",
    kind: "payment",
    id: row[0],
    loanId: row[1],
    collectorId: row[2],
    createdBy: row[3] ?? row[2],
    receiptPrefix: row[4],
    allocation: row[5],
    tender: row[6],
    amount: row[7],
    paidOn: dayFromNumber(day),
    receiptNo: row[18],
    paidAt: instantAt(day * DAY_MS + row[19]),
    receipt,
  };
  if (row[11] !== null) payment.covers = row[11];
  if (typeof row[20] === "number") payment.lat = row[20];
  if (typeof row[21] === "number") payment.lng = row[21];
  if (typeof row[22] === "number") receipt.partFrom = row[22];
  if (typeof row[23] === "string") payment.signatureKey = row[23];
  if (typeof row[24] === "number") receipt.toCharges = row[24];
  if (typeof row[25] === "number") receipt.extra = row[25];
  return payment;
}

export function packRecord<Whole extends BookRecord>(record: Whole): Packed<Whole> {
  return fitsInRow(record) ? rowOf(record) : record;
}

export function unpackRecord<Whole extends BookRecord>(packed: Packed<Whole>): Whole {
  return Array.isArray(packed) ? (paymentOf(packed) as Whole) : packed;
}
