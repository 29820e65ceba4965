import { afterAll, expect, test } from "vitest";
import { paymentsOf } from "@/shared/digest";
import { openDevice } from "@/test/support/device";
import { startTestServer } from "@/test/support/server";
import { openTeam } from "@/test/support/team";

const server = await startTestServer();
afterAll(() => server.stop());

test("after a restore, the Owner's phone brings back the payments of a phone that was wiped", async () => {
  const founder = await server.newBusiness();
  const people = { owner: founder, collector: await server.addMember(founder) };
  const { owner, collector, collectorId, loan, ines, meet } = await openTeam(server, people);
  const spare = await openDevice(server, people.collector);
  const backup = await server.backup();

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
    await phone.sync();
    await phone.signIn();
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
