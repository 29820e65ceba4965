import type { BookStore, Picture } from "@/lib/store/types";
import type { BodyOf } from "@/shared/changes";
import { addDays } from "@/shared/days";
import { previewPayment, replayToday } from "@/shared/digest";
import { dueDatesOf, type LoanTerms } from "@/shared/lending";
import { ROUTE_ORDER_STEP } from "@/shared/records";
import { dailyTerms } from "./terms";

/** One white pixel. */
export const TINY_PICTURE: Picture = {
  type: "image/png",
  bytes: new Uint8Array(
    Buffer.from(
      "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGP4DwABAQEAsTj2FAAAAABJRU5ErkJggg==",
      "base64",
    ),
  ),
};

export function clientDraft(store: BookStore, name: string, details: Partial<BodyOf<"client.create">> = {}) {
  const routeOrder = (store.book().clients.size + 1) * ROUTE_ORDER_STEP;
  return { name: "client.create" as const, body: { id: store.newId(), name, routeOrder, ...details } };
}

/** By default 1,000.00 from yesterday, handed over today, in ten daily instalments of 110.00. */
export function loanDraft(store: BookStore, clientId: string, given: Partial<LoanTerms> = {}) {
  const { me, calendar } = store.book();
  const terms = dailyTerms(addDays(store.today(), -1), given);
  const handedOver = { memberId: me.id, day: store.today(), tender: "cash" as const };
  return {
    name: "loan.create" as const,
    body: { id: store.newId(), clientId, terms, dueDates: dueDatesOf(terms, calendar), handedOver },
  };
}

export async function paymentDraft(
  store: BookStore,
  loanId: string,
  amount: number,
  given: Partial<BodyOf<"payment.take">> = {},
) {
  const file = await store.loanFile(loanId);
  const paidOn = given.paidOn ?? store.today();
  const payment = { paidOn, amount, allocation: "both" as const, covers: replayToday(file, paidOn).dueCount, ...given };
  const preview = previewPayment(file, payment);
  const receipt = "receipt" in preview ? preview.receipt : { toPrincipal: 0, toInterest: 0, balance: 0, stillDue: 0 };
  const usual = { collectorId: store.book().me.id, tender: "cash" as const, loanRevision: file.loan.revision };
  return { id: store.newId(), name: "payment.take" as const, body: { loanId, receipt, ...usual, ...payment } };
}
