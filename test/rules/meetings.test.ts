import { describe, expect, it } from "vitest";
import { newId } from "@/dev/apiClient";
import { isOpen, replayFile } from "@/shared/digest";
import { COLLECTOR, handedOverBy, NORTH, openOffice, OWNER, PARTNER, scheduled, SOUTH, TODAY } from "./office";

const reason = "Agreed";

/** An office with 1,000.00 lent today. */
async function withLoan() {
  const office = openOffice();
  const { book, submit } = office;
  const loanId = await office.newLoan();
  const onLoan = { loanId, paidOn: TODAY, reason };
  return {
    ...office,
    loanId,
    clientId: book.file(loanId).loan.clientId,
    state: () => replayFile(book.file(loanId), TODAY),
    cancel: (envelope = {}) => submit(OWNER, "loan.cancel", onLoan, envelope),
    forgive: (by, kind, amount) => submit(by, "loan.forgive", { ...onLoan, kind, amount }),
    refund: (by, amount) => submit(by, "loan.refund", { ...onLoan, amount, memberId: by, tender: "cash" }),
    decide: ({ changeId }, accept) => submit(OWNER, "held.decide", { id: changeId, accept }),
  };
}

describe("two Owners", () => {
  it.each([
    [false, 0],
    [true, 100_00],
  ])("who refund one credit are asked about the second (accepted: %s)", async (accept, overRefunded) => {
    const { loanId, pay, refund, decide, state } = await withLoan();
    await pay(loanId, COLLECTOR, { amount: 1100_00, covers: 0 });
    await refund(OWNER, 100_00);
    const second = await refund(PARTNER, 100_00);
    expect(second.reason).toBe("overCredit");
    expect((await decide(second, accept)).accepted).toBe(true);
    expect(state()).toMatchObject({ credit: 0, overRefunded });
  });

  it("forgive one debt once", async () => {
    const { loanId, pay, forgive, state } = await withLoan();
    await pay(loanId);
    await forgive(OWNER, "discount", 200_00);
    expect((await forgive(PARTNER, "discount", 200_00)).reason).toBe("alreadyDecided");
    expect((await forgive(PARTNER, "writeOff", 900_00)).reason).toBe("overBalance");
    expect(state()).toMatchObject({ payoff: 700_00, credit: 0 });
    await forgive(OWNER, "discount", 200_00);
    await forgive(PARTNER, "writeOff", 500_00);
    expect(state()).toMatchObject({ payoff: 0, credit: 0 });
  });
});

describe.each(["first", "last"])("a payment that arrives %s", (order) => {
  async function meet(payment, other) {
    for (const send of order === "first" ? [payment, other] : [other, payment]) await send();
  }

  it("becomes credit beside a write-off", async () => {
    const { loanId, pay, forgive, state } = await withLoan();
    const payment = () => pay(loanId, COLLECTOR, { covers: 0 }, { at: "2027-03-10T14:00:00.000Z" });
    await meet(payment, () => forgive(OWNER, "writeOff", 1000_00));
    expect(state()).toMatchObject({ payoff: 0, credit: 110_00 });
  });

  it("becomes credit beside a renewal", async () => {
    const { loanId, pay, renew, state } = await withLoan();
    await meet(
      () => pay(loanId, COLLECTOR, { amount: 1000_00, covers: 0 }),
      () => renew(loanId),
    );
    expect(state().credit).toBe(1000_00);
  });

  it("keeps a client who is owed credit from being deleted", async () => {
    const { book, loanId, clientId, pay, cancel, submit } = await withLoan();
    await cancel({ at: "2027-03-10T14:00:00.000Z" });
    await meet(
      () => pay(loanId),
      () => submit(OWNER, "client.delete", { id: clientId }),
    );
    expect(book.all("client")[0].deletedAt).toBeUndefined();
  });

  it("keeps its loan, with what was already paid, from the undoing of an import", async () => {
    const { book, client, lend, pay, submit } = openOffice();
    const importId = newId();
    await submit(OWNER, "import.start", { id: importId, fileName: "book.csv", clientCount: 1, loanCount: 1 });
    const alreadyPaid = { amount: 220_00, day: TODAY };
    const { id } = await lend((await client(OWNER, { importId })).id, OWNER, { importId, alreadyPaid });
    await meet(
      () => pay(id),
      () => submit(OWNER, "import.undo", { id: importId }),
    );
    expect([isOpen(book.file(id)), replayFile(book.file(id)).balance]).toEqual([true, 770_00]);
  });
});

describe("what was deleted", () => {
  it("comes back with every loan before it when it is renewed, so that one balance is owed", async () => {
    const { book, loanId, renew, submit } = await withLoan();
    const second = await renew(loanId, OWNER, 1000_00);
    for (const id of [second.id, loanId]) await submit(OWNER, "loan.delete", { id });
    const third = await renew(second.id, COLLECTOR);
    expect(book.all("loan").filter((loan) => loan.deletedAt)).toEqual([]);
    expect([loanId, second.id, third.id].map((id) => isOpen(book.file(id)))).toEqual([false, false, true]);
  });

  it("comes back with its area", async () => {
    const { book, loanId, clientId, pay, submit } = await withLoan();
    await submit(OWNER, "loan.delete", { id: loanId });
    await submit(OWNER, "client.delete", { id: clientId });
    expect((await submit(OWNER, "area.delete", { id: NORTH })).accepted).toBe(true);
    await pay(loanId, PARTNER);
    expect(book.all("area").filter((area) => area.deletedAt)).toEqual([]);
  });

  it("is no longer cancelled when it is brought in again", async () => {
    const { book, loanId, clientId, cancel, lend, submit } = await withLoan();
    await cancel();
    await submit(OWNER, "loan.delete", { id: loanId });
    await lend(clientId, OWNER, { id: loanId });
    expect(isOpen(book.file(loanId))).toBe(true);
  });
});

describe("a renewed loan", () => {
  it("keeps no credit once its second renewal is deleted", async () => {
    const { loanId, renew, decide, submit, state } = await withLoan();
    await renew(loanId);
    const second = await renew(loanId, COLLECTOR);
    await decide(second, true);
    await submit(OWNER, "loan.delete", { id: second.id });
    expect(state()).toMatchObject({ payoff: 0, credit: 0 });
  });

  it("can be renewed for what an edit left owing", async () => {
    const { loanId, renew, submit, state } = await withLoan();
    await submit(OWNER, "loan.edit", { id: loanId, ...scheduled({ principal: 1500_00 }) });
    await renew(loanId, COLLECTOR);
    expect((await renew(loanId)).reason).toBe("alreadyRenewed");
    await submit(OWNER, "loan.renew", {
      id: newId(),
      loanId,
      balance: 500_00,
      ...scheduled(),
      handedOver: handedOverBy(OWNER),
    });
    expect(state()).toMatchObject({ payoff: 0, credit: 0 });
  });
});

describe("a held payment", () => {
  it("is decided before its loan can be dismissed", async () => {
    const { book, clientId, lend, pay, decide } = await withLoan();
    const loan = await lend(clientId, COLLECTOR, scheduled({ principal: 3000_00 }));
    const payment = await pay(loan.id);
    expect((await decide(loan, false)).reason).toBe("neededByHeld");
    for (const held of [payment, loan]) await decide(held, false);
    expect(await book.waitingHeld()).toEqual([]);
  });

  it.each([true, false])("keeps its mark as a mistake (accepted: %s)", async (accept) => {
    const { book, loanId, clientId, pay, submit, decide } = await withLoan();
    await submit(OWNER, "clients.assign", { ids: [clientId], areaId: SOUTH });
    const payment = await pay(loanId);
    const mark = await submit(COLLECTOR, "payment.requestVoid", { loanId, entryId: payment.id, reason });
    expect(await book.waitingHeld()).toHaveLength(2);
    await decide(accept ? mark : payment, accept);
    expect(await book.waitingHeld()).toEqual([]);
    expect(book.all("entry")).toMatchObject(accept ? [{ id: payment.id, voidRequest: { reason } }] : []);
  });
});

describe("days and times", () => {
  it.each(["before", "after"])(
    "leaves edited terms their dates when a move of the old ones arrives %s",
    async (when) => {
      const { loanId, submit, state } = await withLoan();
      const dates = [{ seq: 1, dueDate: "2027-03-12" }];
      const move = () => submit(PARTNER, "loan.moveDates", { loanId, paidOn: TODAY, dates, loanRevision: 0 });
      const edit = () => submit(OWNER, "loan.edit", { id: loanId, ...scheduled({ frequency: "monthly" }) });
      for (const send of when === "before" ? [move, edit] : [edit, move]) await send();
      expect(state().instalments[0].dueDate).toBe("2027-04-10");
    },
  );

  it("counts a payment from a clock that is hours fast at the time it arrived", async () => {
    const { book, loanId, pay } = await withLoan();
    await pay(loanId, COLLECTOR, {}, { at: "2027-03-10T23:00:00.000Z" });
    expect(book.all("entry")).toMatchObject([{ paidOn: TODAY, paidAt: "2027-03-10T15:00:00.000Z" }]);
  });

  it("holds a payment that a new time zone makes look back-dated, and lets it in on its own day", async () => {
    const { book, loanId, pay, submit, decide } = await withLoan();
    await submit(OWNER, "business.edit", { patch: { timeZone: "America/Sao_Paulo" } });
    const payment = await pay(loanId, COLLECTOR, { paidOn: "2027-03-09" }, { at: "2027-03-10T04:30:00.000Z" });
    expect((await decide(payment, true)).accepted).toBe(true);
    expect(book.all("entry")).toMatchObject([{ paidOn: "2027-03-09" }]);
  });

  it("keeps a collector from changing the cash that they lent on an earlier day", async () => {
    const { clientId, submit } = await withLoan();
    const [id, day, then] = [newId(), "2027-03-09", { at: "2027-03-09T15:00:00.000Z" }];
    const handedOver = { ...handedOverBy(COLLECTOR), day };
    await submit(COLLECTOR, "loan.create", { id, clientId, ...scheduled(), handedOver }, then);
    const edit = (terms, envelope = {}) => submit(COLLECTOR, "loan.edit", { id, ...scheduled(terms) }, envelope);
    expect((await edit({ principal: 2000_00 })).reason).toBe("notAllowed");
    expect((await edit({ count: 20 })).accepted).toBe(true);
    expect((await edit({ principal: 2000_00 }, then)).accepted).toBe(true);
  });
});
