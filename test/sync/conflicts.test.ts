import { afterAll, expect, test } from "vitest";
import { CLOCK_WARNING_MS } from "@/lib/sync/types";
import { paymentsOf } from "@/shared/digest";
import { ALL_TIME } from "@/test/support/agreement";
import type { TestDevice } from "@/test/support/device";
import { clientDraft, loanDraft, paymentDraft, TINY_PICTURE } from "@/test/support/deviceDrafts";
import { newId, startTestServer } from "@/test/support/server";
import { openTeam } from "@/test/support/team";

const server = await startTestServer();
afterAll(() => server.stop());

async function team() {
  const owner = await server.newBusiness();
  return openTeam(server, { owner, collector: await server.addMember(owner) });
}
const payments = async (phone: TestDevice, loanId: string) => paymentsOf(await phone.store.loanFile(loanId)).reverse();

async function paySigned(phone: TestDevice, loanId: string) {
  const signatureKey = newId();
  const draft = await paymentDraft(phone.store, loanId, 110_00, { signatureKey });
  await phone.store.save([draft], { [signatureKey]: TINY_PICTURE });
  return { id: draft.id, signatureKey };
}

test("when two people edit one record both edits stand, and on one field or a loan's terms the later wins", async () => {
  const { owner, collector, ines, meet } = await team();
  const id = await collector.addLoan(ines);
  await meet();
  const editTerms = (phone: TestDevice, given) => {
    const { terms, dueDates } = loanDraft(phone.store, ines, given).body;
    return phone.save("loan.edit", { id, terms, dueDates });
  };
  await collector.save("client.edit", { id: ines, patch: { phone: "300", notes: "Later" } });
  await owner.save("client.edit", { id: ines, patch: { name: "Inés Muñoz", notes: "Earlier" } });
  await editTerms(collector, { count: 5 });
  await editTerms(owner, { principal: 2000_00 });
  await meet();

  for (const phone of [owner, collector]) {
    expect(phone.book.clients.get(ines)).toMatchObject({ name: "Inés Muñoz", phone: "300", notes: "Later" });
    expect(phone.book.loans.get(id)).toMatchObject({ principal: 1000_00, count: 5 });
  }
  const { entries } = await owner.state.api.audit({ clientId: ines });
  expect(entries.flatMap(({ details }) => details.changed?.notes?.[1] ?? []).sort()).toEqual(["Earlier", "Later"]);
});

test("when a payment meets a deleted client and loan, they come back", async () => {
  const { owner, collector, ines, loan, meet } = await team();
  await owner.save("loan.delete", { id: loan });
  await owner.save("client.delete", { id: ines });
  const paymentId = await collector.pay(loan);
  await meet();

  for (const { book } of [owner, collector])
    expect([book.clients.has(ines), book.loans.has(loan)]).toEqual([true, true]);
  expect(owner.book.loans.get(loan).concerns).toEqual([{ kind: "loanDeleted", paymentId }]);
});

test("when a client changes area the old phone drops them, keeping its own unsent changes and cash lines", async () => {
  const { owner, collector, south, ines, loan, meet } = await team();
  const sent = await paySigned(collector, loan);
  await collector.sync();
  const unsent = await collector.pay(loan, 30_00);
  await owner.save("clients.assign", { ids: [ines], areaId: south });
  collector.intercept = (request, deliver) => (request.url === "/sync/push" ? Promise.reject(new Error()) : deliver());
  await meet();

  expect(collector.book).toMatchObject({ clients: new Map(), loans: new Map(), unsent: [{ id: unsent }] });
  expect(await collector.disk.holds("Inés")).toBe(false);
  expect(await collector.store.picture(sent.signatureKey)).toBeUndefined();
  expect(await collector.store.dayTotals(ALL_TIME)).toEqual([]);
  expect(await collector.store.cashLines(ALL_TIME)).toMatchObject([{ id: sent.id }, { id: unsent }]);

  collector.intercept = undefined;
  await meet();
  expect(collector.book.rejected).toMatchObject([{ reason: "outsideYourAreas", held: true }]);
  expect(await collector.store.cashLines(ALL_TIME)).toMatchObject([{ amount: 110_00 }, { amount: 30_00, held: true }]);

  await owner.save("held.decide", { id: unsent, accept: true });
  await meet();
  expect(collector.book.rejected).toEqual([]);
  expect((await collector.store.cashLines(ALL_TIME)).map(({ held }) => held)).toEqual([undefined, undefined]);
});

test("when a collector changes area their phone gets the new clients' whole history and drops the old", async () => {
  const { owner, collector, collectorId, south, bruno, loan, brunosLoan, meet } = await team();
  const [own, earlier] = [await collector.pay(loan), await owner.pay(brunosLoan)];
  await collector.sync();
  await owner.save("member.edit", { id: collectorId, patch: { areaIds: [south] } });
  await meet();

  expect([...collector.book.clients.keys()]).toEqual([bruno]);
  expect(await payments(collector, brunosLoan)).toMatchObject([{ id: earlier }]);
  expect([await collector.disk.holds("Inés"), await collector.disk.holds("North")]).toEqual([false, false]);
  expect(await collector.store.cashLines(ALL_TIME)).toContainEqual(expect.objectContaining({ id: own }));
});

test("when a member is deactivated with changes unsent, they are held and the phone is wiped", async () => {
  const { owner, collector, collectorId, loan, meet } = await team();
  const { id, signatureKey } = await paySigned(collector, loan);
  await owner.save("member.edit", { id: collectorId, patch: { active: false } });
  await meet();

  expect(owner.book.held).toMatchObject([{ id, reason: "memberInactive" }]);
  expect(await owner.store.picture(signatureKey)).toEqual(TINY_PICTURE);
  await collector.state.refreshMe();
  expect(collector.state).toMatchObject({ phase: "noBusiness", ended: "membershipEnded", store: undefined });
  expect([...(await collector.disk.decrypted()).keys()]).toEqual(["ronda account"]);
});

test("when someone else signs in on the phone they get a store of their own, and the queue waits for its author", async () => {
  const { owner, collector: phone, collectorId, loan } = await team();
  const author = phone.email;
  const waiting = await phone.pay(loan);
  const handTo = async (email: string) => {
    await phone.state.signOut();
    await phone.signIn(email);
    await phone.sync();
  };

  await handTo(owner.email);
  expect([phone.book.unsent, await payments(phone, loan)]).toEqual([[], []]);
  await phone.pay(loan, 10_00);
  await phone.sync();
  await handTo(author);
  await phone.pay(loan, 20_00);

  const all = await payments(phone, loan);
  expect(all).toMatchObject([{ id: waiting, collectorId }, { amount: 10_00 }, { amount: 20_00 }]);
  expect(new Set(all.map(({ receiptPrefix }) => receiptPrefix)).size).toBe(3);
});

test("when two devices record the same loan, day and amount, both stand and the Owner is asked", async () => {
  const { owner, collector, loan, meet } = await team();
  const ids = [await owner.pay(loan), await collector.pay(loan)];
  await meet();
  expect(await payments(collector, loan)).toHaveLength(2);
  expect(owner.book.loans.get(loan).concerns).toEqual([{ kind: "duplicate", paymentIds: expect.arrayContaining(ids) }]);
});

test("when two offline phones each add the 20th free client, the second is held until an upgrade", async () => {
  const { owner, collector, north, meet } = await team();
  await owner.store.save(Array.from({ length: 18 }, (_, index) => clientDraft(owner.store, `Client ${index}`)));
  const client = await collector.addClient("Zulema", { areaId: north });
  const loan = await collector.addLoan(client);
  const payment = await collector.pay(loan);
  await meet();

  expect(collector.book.rejected).toMatchObject([
    { reason: "clientLimit", held: true },
    { held: true },
    { held: true },
  ]);
  expect([collector.book.clients.has(client), collector.book.loans.has(loan)]).toEqual([false, false]);
  expect(owner.book.held).toHaveLength(3);

  await server.admin("plan", owner.state.businessId, "premium");
  await collector.store.retryRejected(collector.book.rejected.map(({ change }) => change.id).reverse());
  await meet();
  expect([owner.book.held, collector.book.rejected]).toEqual([[], []]);
  expect(await payments(owner, loan)).toMatchObject([{ id: payment }]);
});

test("when a phone's clock is wrong it cannot hide a payment, and the app and the Owner are told", async () => {
  const { owner, collector, loan, meet } = await team();
  const days = [owner.store.today()];
  for (const daysAhead of [-40, 40]) {
    collector.clockAheadMs = daysAhead * 86_400_000;
    await collector.pay(loan, 100 + daysAhead);
    await meet();
    expect(collector.state.sync.clockSkewMs * Math.sign(daysAhead)).toBeGreaterThan(CLOCK_WARNING_MS);
  }
  days.push(owner.store.today());

  for (const phone of [owner, collector]) {
    expect((await payments(phone, loan)).map(({ paidOn }) => days.includes(paidOn))).toEqual([true, true]);
  }
  expect(owner.book.notices).toMatchObject([{ topic: "futureDate", amount: 140 }]);
});

test("when the server is restored from an old backup, phones send their changes again and a payment waits for its loan", async () => {
  const { owner, collector, north, ines, meet } = await team();
  const backup = await server.backup();
  await owner.save("client.edit", { id: ines, patch: { notes: "Sent before the restore" } });
  const loan = await owner.addLoan(await owner.addClient("Zulema", { areaId: north }));
  await meet();
  const { id, signatureKey } = await paySigned(collector, loan);
  await collector.sync();
  await owner.save("client.edit", { id: ines, patch: { notes: "Still unsent" } });

  await server.restore(backup);
  await meet();
  await meet();
  expect(collector.state).toMatchObject({ phase: "signedOut", ended: "sessionExpired" });
  await collector.signIn();
  await collector.sync();
  expect(collector.book).toMatchObject({ unsent: [{ id }], rejected: [] });
  expect(collector.book.loans.has(loan)).toBe(false);

  await owner.signIn();
  await meet();
  for (const phone of [owner, collector]) {
    expect(await payments(phone, loan)).toMatchObject([{ id }]);
    expect(phone.book.clients.get(ines).notes).toBe("Still unsent");
    expect(phone.book).toMatchObject({ unsent: [], held: [] });
  }
  expect(await owner.store.picture(signatureKey)).toEqual(TINY_PICTURE);
});
