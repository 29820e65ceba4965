import { describe, expect, it } from "vitest";
import { newId } from "@/dev/apiClient";
import { cashLineOf } from "@/shared/cashLines";
import { isOpen, replayFile } from "@/shared/digest";
import { COLLECTOR, handedOverBy, openOffice, OWNER, scheduled, SOUTH, TODAY } from "./office";

describe("a collector who may lend", () => {
  it.each([
    ["above the limit", scheduled({ principal: 2000_01 }), "overLendingLimit"],
    ["from nobody's cash", { handedOver: undefined }, "notAllowed"],
    ["from the Owner's cash", { handedOver: handedOverBy(OWNER) }, "notAllowed"],
    ["from yesterday's cash", { handedOver: { ...handedOverBy(COLLECTOR), day: "2027-03-09" } }, "notAllowed"],
    ["with an amount already paid", { alreadyPaid: { amount: 500_00, day: TODAY } }, "notAllowed"],
    ["with a date missing", { dueDates: ["2027-03-11"] }, "badTerms"],
  ])("cannot lend %s", async (_, body, reason) => {
    const { client, lend } = openOffice();
    const clientId = (await client()).id;
    expect((await lend(clientId, COLLECTOR, body)).reason).toBe(reason);
    expect((await lend(clientId, COLLECTOR, scheduled({ principal: 2000_00 }))).accepted).toBe(true);
  });

  it("keeps clients within their areas, and cannot rewrite a loan that the Owner paid out", async () => {
    const { client, submit, newLoan } = openOffice();
    expect((await client(COLLECTOR, { areaId: SOUTH })).reason).toBe("outsideYourAreas");
    expect((await client(COLLECTOR, { areaId: undefined })).reason).toBe("outsideYourAreas");
    const { id } = await client(COLLECTOR);
    expect((await submit(COLLECTOR, "client.edit", { id, patch: { areaId: null } })).reason).toBe("outsideYourAreas");
    expect(
      (await submit(COLLECTOR, "loan.edit", { id: await newLoan(), ...scheduled({ principal: 10_00 }) })).reason,
    ).toBe("notAllowed");
  });
});

describe("a renewal", () => {
  it("closes the old loan and hands over only the difference", async () => {
    const { book, newLoan, renew } = openOffice();
    const old = await newLoan();
    expect((await renew(old, OWNER, 999_99)).reason).toBe("renewalTooSmall");
    const { id } = await renew(old, OWNER, 5000_00);
    expect(isOpen(book.file(old))).toBe(false);
    expect(cashLineOf(book.file(id).loan)).toMatchObject({ kind: "lent", amount: 4000_00 });
  });

  it("is undone as a whole, and comes back as a whole when a late payment meets it", async () => {
    const { book, newLoan, renew, submit, pay } = openOffice();
    const old = await newLoan();
    const renewal = await renew(old);
    const open = () => [old, renewal.id].map((id) => isOpen(book.file(id)));
    const undo = () => submit(OWNER, "entry.void", { loanId: old, entryId: renewal.changeId, reason: "Wrong client" });

    await undo();
    expect(open()).toEqual([true, false]);
    await pay(renewal.id);
    expect(open()).toEqual([false, true]);
    expect((await undo()).reason).toBe("loanHasPayments");
  });

  it("reopens the old loan when the new one is deleted", async () => {
    const { book, newLoan, renew, submit } = openOffice();
    const old = await newLoan();
    await submit(OWNER, "loan.delete", { id: (await renew(old)).id });
    expect(replayFile(book.file(old), TODAY).outstandingPrincipal).toBe(1000_00);
  });

  it("made twice is held, and once accepted leaves the client the balance that was kept back twice", async () => {
    const { book, newLoan, renew, submit } = openOffice();
    const old = await newLoan();
    await renew(old);
    const second = await renew(old, COLLECTOR);
    expect(book.all("held")).toMatchObject([{ id: second.changeId, reason: "alreadyRenewed" }]);
    await submit(OWNER, "held.decide", { id: second.changeId, accept: true });
    expect(replayFile(book.file(old)).credit).toBe(1000_00);
  });
});

describe("editing a loan", () => {
  it("replaces the opening amount and says what changed", async () => {
    const { book, client, lend, submit } = openOffice();
    const { id } = await lend((await client()).id, OWNER, { alreadyPaid: { amount: 220_00, day: TODAY } });
    const edit = await submit(OWNER, "loan.edit", {
      id,
      ...scheduled({ principal: 2000_00 }),
      alreadyPaid: { amount: 440_00, day: TODAY },
    });
    expect(edit.audit[0].details.changed).toEqual({ principal: [1000_00, 2000_00], alreadyPaid: [220_00, 440_00] });
    expect(replayFile(book.file(id)).balance).toBe(2200_00 - 440_00);
  });

  it("moves the hand-over with a corrected start date, but never past the day it was entered", async () => {
    const { book, newLoan, submit } = openOffice();
    const id = await newLoan();
    await submit(OWNER, "loan.edit", { id, ...scheduled({ startDate: "2027-02-01" }) });
    expect(book.file(id).loan.handedOver.day).toBe("2027-02-01");
    await submit(OWNER, "loan.edit", { id, ...scheduled({ startDate: "2027-04-01" }) });
    expect(book.file(id).loan.handedOver.day).toBe(TODAY);
  });

  it("waits until no payment stands", async () => {
    const { newLoan, pay, submit } = openOffice();
    const id = await newLoan();
    const payment = await pay(id);
    expect((await submit(OWNER, "loan.edit", { id, ...scheduled() })).reason).toBe("loanHasPayments");
    await submit(OWNER, "entry.void", { loanId: id, entryId: payment.id, reason: "Typed twice" });
    expect((await submit(OWNER, "loan.edit", { id, ...scheduled() })).accepted).toBe(true);
  });
});

it("undoes an import but keeps a client who has borrowed since", async () => {
  const { book, client, lend, submit } = openOffice();
  const importId = newId();
  await submit(OWNER, "import.start", { id: importId, fileName: "book.csv", clientCount: 2, loanCount: 2 });
  const [stays, goes] = [(await client(OWNER, { importId })).id, (await client(OWNER, { importId })).id];
  for (const clientId of [stays, goes]) await lend(clientId, OWNER, { importId });
  const later = await lend(stays);
  await submit(OWNER, "import.undo", { id: importId });
  const standing = (type) =>
    book
      .all(type)
      .filter((record) => !record.deletedAt)
      .map((record) => record.id);
  expect([standing("client"), standing("loan")]).toEqual([[stays], [later.id]]);
});
