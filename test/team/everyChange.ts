import type { BodyOf, ChangeName } from "@/shared/changes";
import { dueDatesOf, NO_HOLIDAYS, type LoanTerms } from "@/shared/lending";
import { cashCloseId } from "@/shared/records";
import { setUpBook } from "@/test/support/book";
import { change, newEmail, newId, type Actor } from "@/test/support/server";

let serial = 0;

/** For each kind of change, a maker of one that is sound in every way but, perhaps, its author's right to make it. */
export async function soundChanges(owner: Actor, areaId: string) {
  const book = await setUpBook(owner);
  const { today } = book;
  const reason = "A reason";
  const terms: LoanTerms = {
    principal: 100_00,
    ratePct: "1",
    ratePeriod: "day",
    method: "flat",
    frequency: "daily",
    count: 2,
    startDate: today,
    skipHolidays: false,
  };
  const scheduled = () => ({ id: newId(), terms, dueDates: dueDatesOf(terms, NO_HOLIDAYS) });
  const handedOver = (memberId: string) => ({ memberId, day: today, tender: "cash" as const });
  const made = async (name: ChangeName, by: string) => book.save(name, await bodies[name](by));
  const onLoan = async (by: string) => ({ loanId: await made("loan.create", by), paidOn: today });
  async function onPayment(by: string) {
    const body = await bodies["payment.take"](by);
    return { loanId: body.loanId, entryId: await book.save("payment.take", body) };
  }

  const bodies: { [Name in ChangeName]: (by: string) => Promise<BodyOf<Name>> } = {
    "business.edit": async () => ({ patch: { reminderLeadDays: ++serial % 30 } }),
    "area.save": async () => ({ id: newId(), name: "Market" }),
    "area.delete": async (by) => ({ id: await made("area.save", by) }),
    "holiday.add": async () => ({ id: newId(), date: book.day(100), label: "Fair" }),
    "holiday.delete": async (by) => ({ id: await made("holiday.add", by) }),
    "member.invite": async () => ({ id: newId(), name: "New", email: newEmail(), role: "collector", areaIds: [] }),
    "member.edit": async (by) => ({ id: by, patch: { name: `Renamed ${++serial}` } }),
    "route.handOver": async (by) => ({
      fromMemberId: await made("member.invite", by),
      toMemberId: await made("member.invite", by),
    }),
    async "held.decide"(by) {
      const stray = change("payment.take", { ...(await bodies["payment.take"](by)), loanId: newId() });
      await owner.push([stray]);
      return { id: stray.id, accept: false };
    },
    "client.create": async () => ({ id: newId(), name: "Client", areaId, routeOrder: 0 }),
    "client.edit": async (by) => ({ id: await made("client.create", by), patch: { phone: "555" } }),
    "client.delete": async (by) => ({ id: await made("client.create", by) }),
    "client.pin": async (by) => ({ id: await made("client.create", by), lat: 4, lng: -74 }),
    "clients.assign": async (by) => ({ ids: [await made("client.create", by)], collectorId: by }),
    "route.reorder": async (by) => ({ order: [{ id: await made("client.create", by), routeOrder: 5 }] }),
    "import.start": async () => ({ id: newId(), fileName: "book.csv", clientCount: 0, loanCount: 0 }),
    "import.undo": async (by) => ({ id: await made("import.start", by) }),
    "loan.create": async (by) => ({
      ...scheduled(),
      clientId: await made("client.create", by),
      handedOver: handedOver(by),
    }),
    "loan.edit": async (by) => ({ ...scheduled(), id: await made("loan.create", by) }),
    "loan.delete": async (by) => ({ id: await made("loan.create", by) }),
    "loan.renew": async (by) => ({
      ...scheduled(),
      loanId: await made("loan.create", by),
      balance: 100_00,
      handedOver: handedOver(by),
    }),
    "loan.cancel": async (by) => ({ ...(await onLoan(by)), reason }),
    "loan.forgive": async (by) => ({ ...(await onLoan(by)), kind: "discount", amount: 1_00, reason }),
    async "loan.refund"(by) {
      const overpayment = { ...(await bodies["payment.take"](by)), amount: 200_00 };
      await book.save("payment.take", overpayment);
      return { loanId: overpayment.loanId, paidOn: today, amount: 1_00, memberId: by, tender: "cash" };
    },
    "loan.moveDates": async (by) => ({ ...(await onLoan(by)), dates: [{ seq: 2, dueDate: book.day(9) }] }),
    "payment.take": async (by) => ({
      ...(await onLoan(by)),
      amount: 51_00,
      allocation: "both",
      covers: 1,
      collectorId: by,
      tender: "cash",
      loanRevision: 0,
      receiptPrefix: "ROLE",
      receiptNo: ++serial,
      receipt: { toPrincipal: 50_00, toInterest: 1_00, balance: 51_00, stillDue: 0 },
    }),
    "payments.recover": async (by) => ({
      payments: [{ id: newId(), memberId: by, at, body: await bodies["payment.take"](by) }],
    }),
    "payment.requestVoid": async (by) => ({ ...(await onPayment(by)), reason }),
    "payment.keep": onPayment,
    "entry.void": async (by) => ({ ...(await onPayment(by)), reason }),
    "visit.record": async (by) => ({ loanId: await made("loan.create", by), day: today, outcome: "notHome" }),
    "cash.record": async (by) => ({ memberId: by, day: today, kind: "expense", amount: 5_00 }),
    "cash.void": async (by) => ({ id: await made("cash.record", by), reason }),
    "cash.close": async (by) => ({ memberId: by, day: book.day(-++serial), lines: [], counted: 0 }),
    async "cash.confirm"(by) {
      const close = await bodies["cash.close"](by);
      await book.save("cash.close", close);
      return { id: cashCloseId(by, close.day), received: 0 };
    },
  };
  // Dated from the start, so that a run across midnight back-dates nothing.
  const at = new Date().toISOString();
  return async (name: ChangeName, by: string) => change(name, await bodies[name](by), { at });
}
