import { expect, it } from "vitest";
import { cashLineOfHeld } from "@/shared/cashLines";
import { FREE_CLIENT_LIMIT } from "@/shared/plan";
import { COLLECTOR, openOffice, OWNER, TODAY } from "./office";

it("lets in a held payment with its loan and client, in their author's name, once the plan has room", async () => {
  const { book, client, lend, pay, submit } = openOffice();
  for (let count = 0; count < FREE_CLIENT_LIMIT; count++) await client();
  const payment = await pay((await lend((await client(COLLECTOR)).id, COLLECTOR)).id);
  expect(book.all("held").map((held) => held.reason)).toEqual(["clientLimit", "missing", "missing"]);

  const accept = () => submit(OWNER, "held.decide", { id: payment.id, accept: true });
  expect((await accept()).reason).toBe("clientLimit");
  book.put([{ ...(await book.business()), plan: "premium" }]);
  expect((await accept()).audit.map(({ action, memberId }) => [action, memberId])).toEqual([
    ["client.create", COLLECTOR],
    ["loan.create", COLLECTOR],
    ["payment.take", COLLECTOR],
    ["held.decide", OWNER],
  ]);
  expect(book.all("entry")).toMatchObject([{ id: payment.id, collectorId: COLLECTOR }]);
  expect(await book.waitingHeld()).toEqual([]);
  expect((await accept()).reason).toBe("alreadyDecided");
});

it("holds a collector's back-dated payment, and tells them when it is dismissed", async () => {
  const { book, newLoan, pay, submit } = openOffice();
  const payment = await pay(await newLoan(), COLLECTOR, { paidOn: "2027-03-09" });
  await submit(OWNER, "held.decide", { id: payment.id, accept: false });
  expect(book.all("entry")).toEqual([]);
  const told = book.all("notice").filter((notice) => notice.memberId === COLLECTOR);
  expect(told.map((notice) => notice.topic)).toEqual(["changeRejected", "heldDismissed"]);
});

it("keeps the day of a payment that was taken last night and sent this morning, and brings a future one back", async () => {
  const { book, newLoan, pay } = openOffice();
  const loanId = await newLoan();
  await pay(loanId, COLLECTOR, { paidOn: "2027-03-09" }, { at: "2027-03-10T01:30:00.000Z" });
  await pay(loanId, COLLECTOR, { paidOn: "2028-01-01" }, { at: "2028-01-01T15:00:00.000Z" });
  expect(book.all("entry").map(({ paidOn, flags }) => [paidOn, flags])).toEqual([
    ["2027-03-09", undefined],
    [TODAY, ["futureDate"]],
  ]);
});

it("counts a held payment from a fast clock in the cash of the day that it arrived", async () => {
  const { book, pay } = openOffice();
  await pay("no-such-loan", COLLECTOR, { paidOn: "2028-01-01" }, { at: "2028-01-01T15:00:00.000Z" });
  expect(cashLineOfHeld(book.all("held")[0], "America/Bogota")).toMatchObject({ day: TODAY, amount: 110_00 });
});
