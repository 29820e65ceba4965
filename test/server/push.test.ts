import { afterAll, expect, test } from "vitest";
import { receiptNumberOf } from "@/shared/records";
import { change, newId, startTestServer } from "@/test/support/server";
import { expectError, lendTo, newArea, newClient, newLoan, newPayment, ofType } from "./drafts";

const server = await startTestServer();
afterAll(() => server.stop());

const owner = await server.newBusiness({ premium: true });
const area = newArea();
const areaId = area.body.id;
await owner.save([area]);
const ana = await server.addMember(owner, { areaIds: [areaId] });

const recordOf = async (type: string, id: string) =>
  ofType((await owner.pull()).records, type).find((record) => record.id === id);
const auditOf = async (query: string, reader = owner) => (await reader.call("GET", `/audit?${query}`)).body;

test("one payment sent many times at once is stored and audited once", async () => {
  const { loanId } = await lendTo(owner, { areaId });
  const payment = newPayment(ana, loanId);
  await Promise.all(Array.from({ length: 8 }, () => ana.save([payment, payment])));
  expect((await auditOf(`loanId=${loanId}`, ana)).entries).toMatchObject([
    { id: payment.id, userId: ana.userId },
    { action: "loan.create" },
  ]);
});

test("a held payment is judged afresh when sent again, as it was first sent and only for its author", async () => {
  const { clientId, loanId } = await lendTo(owner);
  const payment = newPayment(ana, loanId);
  expect(await ana.push([payment])).toMatchObject([{ reason: "outsideYourAreas", held: true }]);
  const { cursor } = await owner.pull();
  expect(await ana.push([payment])).toMatchObject([{ reason: "outsideYourAreas", held: true }]);
  expect((await owner.pull(cursor)).records).toEqual([]);
  expect(await owner.push([payment])).toMatchObject([{ reason: "alreadyExists" }]);

  await owner.save([change("clients.assign", { ids: [clientId], areaId })]);
  await ana.save([{ ...payment, body: { ...payment.body, amount: 1 } }]);
  expect(await recordOf("entry", payment.id)).toMatchObject({ amount: 100_00 });
  expect(await recordOf("held", payment.id)).toMatchObject({ status: "accepted" });
});

test("the Owner's decision stands when the change is sent again", async () => {
  const client = newClient({ areaId });
  const loan = newLoan(ana, client.body.id);
  const [kept, dropped] = [newPayment(ana, loan.body.id), newPayment(ana, loan.body.id)];
  expect((await ana.push([client, loan, kept, dropped])).map((result) => result.held)).toEqual([
    true,
    true,
    true,
    true,
  ]);
  await owner.save([
    change("held.decide", { id: kept.id, accept: true }),
    change("held.decide", { id: dropped.id, accept: false }),
  ]);

  const results = await ana.push([client, loan, kept, dropped]);
  expect(results.map((result) => result.reason ?? result.status)).toEqual([
    "accepted",
    "accepted",
    "accepted",
    "dismissed",
  ]);
  expect((await auditOf(`clientId=${client.body.id}`)).entries).toHaveLength(3);
  expect(ofType((await ana.pull()).records, "entry").map(({ id }) => id)).toContain(kept.id);
});

test("a payment recovered for a member whom the book has lost gives way to the one that its author sends", async () => {
  const [inSight, outOfSight] = await Promise.all([lendTo(owner, { areaId }), lendTo(owner)]);
  const sent = [inSight, outOfSight].map(({ loanId }) => newPayment(ana, loanId));
  const memberId = newId();
  const payments = sent.map(({ id, at, body }) => ({ id, at, memberId, body: { ...body, collectorId: memberId } }));
  await owner.save([change("payments.recover", { payments })]);

  expect(await ana.push(sent)).toMatchObject([{ status: "accepted" }, { reason: "outsideYourAreas", held: true }]);
  expect(await recordOf("entry", sent[0].id)).toMatchObject({ collectorId: ana.memberId });
  expect(await recordOf("held", sent[0].id)).toMatchObject({ status: "accepted" });
  expect(await recordOf("held", sent[1].id)).toMatchObject({ memberId: ana.memberId, change: sent[1] });
});

test("a payment is flagged while a cancellation stands, in the same push or a later one", async () => {
  const { loanId } = await lendTo(owner);
  const [first, second, third, fourth] = [1, 2, 3, 4].map(() => newPayment(owner, loanId));
  const cancel = change("loan.cancel", { loanId, paidOn: first.body.paidOn, reason: "Moved away" });
  await owner.save([cancel, first]);
  await owner.save([second, change("entry.void", { loanId, entryId: cancel.id, reason: "Came back" }), third]);
  await owner.save([fourth]);
  const flags = await Promise.all(
    [first, second, third, fourth].map(async ({ id }) => (await recordOf("entry", id)).flags),
  );
  expect(flags).toEqual([["loanCancelled"], ["loanCancelled"], undefined, undefined]);
});

test("a payment meets what earlier changes in its own push did to its loan and client", async () => {
  const [edited, deleted, moved] = await Promise.all([1, 2, 3].map(() => lendTo(owner, { areaId })));
  const payments = [edited, deleted, moved].map(({ loanId }) => newPayment(owner, loanId));
  const { terms, dueDates } = newLoan(owner, edited.clientId, { count: 5 }).body;
  await owner.save([
    change("loan.edit", { id: edited.loanId, terms, dueDates }),
    change("loan.delete", { id: deleted.loanId }),
    change("client.delete", { id: deleted.clientId }),
    change("clients.assign", { ids: [moved.clientId], areaId: null }),
    ...payments,
  ]);
  const flags = await Promise.all(payments.map(async ({ id }) => (await recordOf("entry", id)).flags));
  expect(flags).toEqual([["loanEdited"], ["loanDeleted"], undefined]);
  expect((await recordOf("client", deleted.clientId)).deletedAt).toBeUndefined();
  expect((await ana.pull()).records.map(({ id }) => id)).not.toContain(payments[2].id);

  const [stale, fresh] = [0, 1].map((loanRevision) => newPayment(ana, edited.loanId, { loanRevision }));
  await ana.save([stale, fresh]);
  expect((await recordOf("entry", stale.id)).flags).toEqual(["loanEdited"]);
  expect((await recordOf("entry", fresh.id)).flags).toBeUndefined();
});

test("a payment on a repaid loan brings back its deleted client", async () => {
  const { clientId, loanId } = await lendTo(owner, { areaId });
  await owner.save([newPayment(owner, loanId, { amount: 1000_00 }), change("client.delete", { id: clientId })]);
  await ana.save([newPayment(ana, loanId)]);
  expect((await recordOf("client", clientId)).deletedAt).toBeUndefined();
});

test("a payment's audit entry stays as it was, in its place, when it is voided and its client moves", async () => {
  const { clientId, loanId } = await lendTo(owner, { areaId, name: "Rosa" });
  const at = new Date().toISOString();
  const changes = Array.from({ length: 70 }, (_, turn) => ({
    ...(turn % 3 ? newPayment(ana, loanId, { amount: 1_00 }) : change("client.pin", { id: clientId, lat: 4, lng: 5 })),
    ...{ at, position: { lat: 4.6, lng: -74.1 } },
  }));
  await owner.save(changes);
  const paid = changes[1];
  await owner.save([
    change("entry.void", { loanId, entryId: paid.id, reason: "Mistake" }),
    change("clients.assign", { ids: [clientId], areaId: null }),
  ]);

  for (const query of [`clientId=${clientId}`, `memberId=${owner.memberId}`, ""]) {
    const first = await auditOf(query);
    const entries = [...first.entries, ...(await auditOf(`${query}&before=${first.next}`)).entries].slice(2, 72);
    expect(entries.map(({ id }) => id)).toEqual(changes.map(({ id }) => id).reverse());
    expect(entries.at(-2)).toEqual({
      ...{ id: paid.id, action: "payment.take", memberId: owner.memberId, userId: owner.userId, lat: 4.6, lng: -74.1 },
      ...{ at, receivedAt: expect.any(String), entity: "entry", entityId: paid.id, clientId, loanId },
      details: { subject: "Rosa", amount: 1_00, day: paid.body.paidOn, receipt: receiptNumberOf(paid.body) },
    });
  }
});

test("any text is kept as typed, NUL and half characters included, and a malformed change holds up no other", async () => {
  const text = "a\u0000b\ud800c\n\\'\"{},$1\u2028😀";
  const { clientId, loanId } = await lendTo(owner, { name: text, notes: text });
  const odd = [
    { id: newId() },
    [newId(), text, {}, [], null],
    { id: newId(), name: 7, body: null },
    { ...newPayment(owner, `${loanId}\u0000`) },
    { ...change("route.reorder", { order: [null, 3, { id: text }], ids: [{}] }) },
    { ...newPayment(owner, loanId), v: 2 },
  ];
  const results = await owner.push([
    ...odd,
    { ...newPayment(owner, loanId), at: "0000-01-01T00:00:00.000Z" },
    newPayment(owner, loanId),
  ]);
  expect(results.slice(0, odd.length).map((result) => result.reason)).toEqual(odd.map(() => "malformed"));
  expect(results.at(-1).status).toBe("accepted");
  expect(await recordOf("client", clientId)).toMatchObject({ name: text, notes: text });
  expect((await owner.call("POST", "/devices", { id: newId(), receiptPrefix: "NUL", label: text })).status).toBe(204);
});

test("two businesses may use the same ids without meeting", async () => {
  const other = await server.newBusiness();
  const client = newClient({ name: "Ours" });
  await owner.save([client]);
  await other.save([{ ...client, body: { ...client.body, name: "Theirs" } }]);
  expect((await recordOf("client", client.body.id)).name).toBe("Ours");
  expect(ofType((await other.pull()).records, "client")).toMatchObject([{ name: "Theirs" }]);
});

test("the audit log pages newest first, by person and by the business's days, within the reader's areas", async () => {
  const { clientId } = await lendTo(owner, { areaId });
  await owner.save([change("business.edit", { patch: { timeZone: "America/Bogota" } })]);
  const pin = (at: string) => change("client.pin", { id: clientId, lat: 4, lng: -74 }, { at });
  const lateOnThe31st = Array.from({ length: 60 }, () => pin("2025-04-01T04:59:59.999Z"));
  await ana.save([pin("2025-03-31T04:59:59.999Z"), ...lateOnThe31st, pin("2025-04-01T05:00:00.000Z")]);
  await owner.save([pin("2025-03-31T05:00:00.000Z")]);

  const query = `memberId=${ana.memberId}&from=2025-03-31&to=2025-03-31`;
  const first = await auditOf(query);
  const second = await auditOf(`${query}&before=${first.next}`);
  expect([...first.entries, ...second.entries].map(({ id }) => id)).toEqual(
    lateOnThe31st.map(({ id }) => id).reverse(),
  );
  expect(second.next).toBeUndefined();

  const hidden = await lendTo(owner);
  await expectError(ana.call("GET", "/audit"), "forbidden");
  await expectError(ana.call("GET", `/audit?loanId=${hidden.loanId}`), "forbidden");
  expect((await auditOf(`loanId=${hidden.loanId}&clientId=${clientId}`, ana)).entries).toEqual([]);
});
