import { setTimeout as sleep } from "node:timers/promises";
import { afterAll, expect, test } from "vitest";
import { paymentsOf } from "@/shared/digest";
import { openDevice, type TestDevice } from "@/test/support/device";
import { paymentDraft, TINY_PICTURE } from "@/test/support/deviceDrafts";
import { startTestServer } from "@/test/support/server";
import { openTeam } from "@/test/support/team";

const server = await startTestServer();
afterAll(() => server.stop());

async function backedUpTeam() {
  const founder = await server.newBusiness();
  const team = await openTeam(server, { owner: founder, collector: await server.addMember(founder) });
  return { ...team, backup: await server.backup() };
}

async function signInAgain(phone: TestDevice) {
  await phone.sync();
  await phone.signIn();
}

test("after a restore, the Owner's phone brings back the payments of a phone that was wiped", async () => {
  const { owner, collector, collectorId, loan, ines, meet, backup } = await backedUpTeam();
  const spare = await openDevice(server, collector);

  collector.position = { lat: 4.6, lng: -74.1 };
  const [wiped, mistake] = [await collector.pay(loan, 10_00), await collector.pay(loan, 20_00)];
  const onLostLoan = await collector.pay(await collector.addLoan(ines), 30_00);
  const resent = await spare.pay(loan, 40_00);
  await spare.sync();
  await meet();
  await owner.save("entry.void", { loanId: loan, entryId: mistake, reason: "Mistake" });
  await meet();
  const standing = async () => paymentsOf(await owner.store.loanFile(loan)).filter(({ voidedAt }) => !voidedAt);
  const before = await standing();
  await collector.state.signOut();

  await server.restore(backup);
  const held = () => owner.book.held.map(({ id }) => id).sort();
  for (const [phone, waiting] of [
    [owner, [wiped, onLostLoan, resent]],
    [spare, [wiped, onLostLoan]],
  ] as const) {
    await signInAgain(phone);
    for (const each of [phone, phone, owner]) await each.sync();
    expect(held()).toEqual([...waiting].sort());
  }
  expect(owner.book.held[0]).toMatchObject({ reason: "lostInRestore", memberId: collectorId });

  await owner.save("held.decide", { id: wiped, accept: true });
  await owner.sync();
  expect(await standing()).toEqual(before);
  const { entries } = await owner.state.api.audit({ loanId: loan, memberId: collectorId });
  expect(entries.map(({ id }) => id).sort()).toEqual([wiped, resent].sort());
});

test("a payment that was dismissed before its phone heard that it was held outlives a restore", async () => {
  const { owner, collector, loan, ines, south, backup, meet } = await backedUpTeam();
  await owner.save("clients.assign", { ids: [ines], areaId: south });
  const id = await collector.pay(loan);
  collector.intercept = (_, deliver) => deliver().then(() => Promise.reject(new Error("Lost")));
  await meet();
  collector.intercept = undefined;
  await owner.save("held.decide", { id, accept: false });
  await meet();

  await server.restore(backup);
  await Promise.all([owner, collector].map(signInAgain));
  await meet();
  const { heldChanges } = JSON.parse(Buffer.from(await owner.state.api.exportBook()).toString());
  expect(heldChanges).toMatchObject([{ id, status: "dismissed" }]);
});

test("the signature of a held payment waits until a restored server has the payment again", async () => {
  const { owner, collector, collectorId, loan } = await backedUpTeam();
  await owner.save("member.edit", { id: collectorId, patch: { role: "viewer" } });
  await owner.sync();
  const backup = await server.backup();
  const signatureKey = collector.store.newId();
  const signed = await paymentDraft(collector.store, loan, 1_00, { signatureKey });
  await collector.store.save([signed], { [signatureKey]: TINY_PICTURE });
  collector.intercept = ({ url }, deliver) => (url === "/media" ? Promise.reject(new Error("Dropped")) : deliver());
  await collector.sync();

  await server.restore(backup);
  await signInAgain(collector);
  collector.intercept = ({ url }, deliver) => sleep(url === "/sync/push" ? 300 : 0).then(deliver);
  await collector.tick(0);
  await Promise.all([collector.sync(), signInAgain(owner)]);
  expect(await owner.state.api.picture(signatureKey)).toEqual(TINY_PICTURE);
});
