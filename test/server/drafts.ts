import sharp from "sharp";
import { expect } from "vitest";
import { dayOf } from "@/shared/days";
import { dueDatesOf, NO_HOLIDAYS, type LoanTerms } from "@/shared/lending";
import { ERROR_STATUS, type ErrorCode } from "@/shared/protocol";
import { zoneAtMidday } from "@/test/support/midday";
import { change, newId, type Actor } from "@/test/support/server";

export const timeZone = zoneAtMidday();
let receiptNo = 0;

function now() {
  const at = new Date().toISOString();
  return { at, day: dayOf(at, timeZone) };
}

export const newArea = () => change("area.save", { id: newId(), name: "Centro" });

export const newClient = (details = {}) =>
  change("client.create", { id: newId(), name: "Inés Muñoz", routeOrder: 1, ...details });

/** 1,000.00 with no interest, in ten daily instalments. */
export function newLoan(lender: Actor, clientId: string, given: Partial<LoanTerms> = {}) {
  const { at, day } = now();
  const terms: LoanTerms = {
    principal: 1000_00,
    ratePct: "0",
    ratePeriod: "day",
    method: "flat",
    frequency: "daily",
    count: 10,
    startDate: day,
    skipHolidays: false,
    ...given,
  };
  const handedOver = { memberId: lender.memberId, day, tender: "cash" as const };
  return change(
    "loan.create",
    { id: newId(), clientId, terms, dueDates: dueDatesOf(terms, NO_HOLIDAYS), handedOver },
    { at },
  );
}

export function newPayment(collector: Actor, loanId: string, { amount = 100_00, balance = 1, ...rest } = {}) {
  const { at, day } = now();
  const receipt = { toPrincipal: amount, toInterest: 0, balance, stillDue: 0 };
  const taken = { collectorId: collector.memberId, receiptPrefix: "TEST", receiptNo: ++receiptNo, receipt, ...rest };
  return change(
    "payment.take",
    { loanId, amount, paidOn: day, allocation: "interest_first", covers: 0, tender: "cash", loanRevision: 0, ...taken },
    { at },
  );
}

/** A client with a loan. */
export async function lendTo(owner: Actor, details = {}) {
  const client = newClient(details);
  const loan = newLoan(owner, client.body.id);
  await owner.save([client, loan]);
  return { clientId: client.body.id, loanId: loan.body.id };
}

export function picture(format: "png" | "jpeg" = "png", side = 40) {
  return sharp({ create: { width: side, height: side, channels: 3, background: "#123456" } })
    .toFormat(format)
    .toBuffer();
}

export function upload(actor: Actor, key: string, bytes: Buffer) {
  const form = new FormData();
  form.set("key", key);
  form.set("file", new Blob([bytes], { type: "image/png" }), "picture.png");
  return actor.call("POST", "/media", form);
}

export async function expectError(pending: Promise<{ status: number; body: unknown }>, error: ErrorCode) {
  const { status, body } = await pending;
  expect({ status, body }).toEqual({ status: ERROR_STATUS[error], body: { error, message: expect.any(String) } });
}

export const ofType = (records, type: string) => records.filter((record) => record.type === type);

/** A server's clock that a test can move on. */
export function movableClock() {
  let aheadMs = 0;
  return Object.assign(() => new Date(Date.now() + aheadMs), {
    advance: ({ days = 0, minutes = 0 }) => void (aheadMs += (days * 24 * 60 + minutes) * 60_000),
  });
}

export const PATIENTLY = { timeout: 30_000 };
