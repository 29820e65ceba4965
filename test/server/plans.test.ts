import { afterAll, expect, test, vi } from "vitest";
import { change, startTestServer } from "@/test/support/server";
import { expectError, lendTo, movableClock, newClient, newLoan, newPayment, ofType, PATIENTLY } from "./drafts";

const clock = movableClock();
const inDays = (days: number) => new Date(clock().getTime() + days * 86_400_000).toISOString();
const purchaseVerifier = {
  async verify(proof: string) {
    if (proof === "store is down") throw new Error("No answer");
    return proof.startsWith("paid") ? { purchaseId: proof, premiumUntil: inDays(30) } : undefined;
  },
};
const server = await startTestServer({ clock, purchaseVerifier });
afterAll(() => server.stop());

const buy = (owner, proof: string) => owner.call("POST", "/billing/purchase", { proof });

test("Premium needs the verifier's word, pays for one business, and never shortens a plan", async () => {
  const [owner, other] = await Promise.all([server.newBusiness(), server.newBusiness({ premium: true })]);
  await expectError(buy(owner, "trust me"), "purchaseRefused");
  await expectError(buy(owner, "store is down"), "unavailable");
  await owner.save([change("business.edit", { patch: { plan: "premium" } })]);
  expect(ofType((await owner.pull()).records, "business")[0].plan).toBe("free");

  const { body } = await buy(owner, "paid once");
  expect(ofType((await owner.pull()).records, "business")[0]).toMatchObject({
    plan: "premium",
    premiumUntil: body.premiumUntil,
  });
  await expectError(buy(other, "paid once"), "purchaseRefused");
  expect((await buy(other, "paid apart")).body).toEqual({ plan: "premium" });
});

test("the free plan counts open loans by replay, whatever the receipts said", async () => {
  const owner = await server.newBusiness();
  const { clientId, loanId } = await lendTo(owner);
  const others = Array.from({ length: 19 }, () => newLoan(owner, clientId));
  await owner.save(others);
  const lendAgain = async () => (await owner.push([newLoan(owner, clientId)]))[0];

  await owner.save([newPayment(owner, loanId, { amount: 500_00, balance: 0 })]);
  expect(await lendAgain()).toMatchObject({ reason: "loanLimit", held: true });
  const lastHalf = newPayment(owner, loanId, { amount: 500_00, balance: 500_00 });
  await owner.save([lastHalf]);
  expect(await lendAgain()).toMatchObject({ status: "accepted" });

  const payoff = newPayment(owner, others[0].body.id, { amount: 1000_00, balance: 0 });
  await owner.save([payoff]);
  const results = await owner.push([
    change("entry.void", { loanId: others[0].body.id, entryId: payoff.id, reason: "Mistake" }),
    newLoan(owner, clientId),
  ]);
  expect(results).toMatchObject([{ status: "accepted" }, { reason: "loanLimit" }]);
  expect(await lendAgain()).toMatchObject({ reason: "loanLimit" });
});

test("the admin commands change the remote config and a plan with no restart, and explain bad words", async () => {
  const owner = await server.newBusiness();
  await server.admin("maintenance", "on");
  await server.admin("message", "Back", "at noon");
  await server.admin("min-version", "1.2.0");
  await server.admin("contact", "sales@example.com");
  expect((await server.call("GET", "/config")).body).toEqual({
    maintenance: true,
    message: "Back at noon",
    minVersion: "1.2.0",
    premiumContact: "sales@example.com",
  });
  for (const [method, path] of [
    ["POST", "/sync/push"],
    ["POST", "/media"],
    ["POST", "/businesses"],
    ["POST", "/billing/purchase"],
    ["DELETE", "/business"],
    ["DELETE", "/me"],
  ]) {
    await expectError(owner.call(method, path, {}), "maintenance");
  }
  await server.admin("maintenance", "off");
  await owner.save([newClient()]);

  await server.admin("plan", owner.businessId, "premium", "2150-03-31");
  expect(await server.admin("businesses")).toContain(
    `${owner.businessId}  "Test Lending"  premium until 2150-04-01T04:59:59.999Z`,
  );
  await expect(server.admin("min-version", "latest")).rejects.toThrow("min-version X.Y.Z");
  await expect(server.admin("plan", "no-such-business", "free")).rejects.toThrow("No business has the id");
});

test("the Owner is told once that Premium is about to lapse, and a lapse hides nothing and limits no payment", async () => {
  const owner = await server.newBusiness();
  await buy(owner, "paid for a month");
  const { loanId } = await lendTo(owner);
  await owner.save(Array.from({ length: 45 }, () => newClient()));
  const comeBackIn = async (days: number) => {
    clock.advance({ days });
    await server.restart();
    await server.signInAgain(owner);
  };
  const notices = async () => ofType((await owner.pull()).records, "notice");

  expect(await notices()).toEqual([]);
  await comeBackIn(24);
  await vi.waitFor(async () => expect(await notices()).toMatchObject([{ topic: "premiumLapsing" }]), PATIENTLY);
  await comeBackIn(7);
  expect(await notices()).toHaveLength(1);
  expect(await owner.push([newClient(), newPayment(owner, loanId)])).toMatchObject([
    { reason: "clientLimit" },
    { status: "accepted" },
  ]);
  expect(ofType((await owner.pull()).records, "client")).toHaveLength(46);
});
