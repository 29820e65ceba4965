import { afterAll, expect, test, vi } from "vitest";
import { createBusiness } from "@/dev/apiClient";
import { DEVICE_HEADER } from "@/shared/protocol";
import { change, newEmail, newId, startTestServer } from "@/test/support/server";
import { expectError, lendTo, newPayment, ofType, PATIENTLY, picture, upload } from "./drafts";

const server = await startTestServer({ env: { PUBLIC_URL: "https://ronda.example.com" } });
afterAll(() => server.stop());

const invitation = (email: string) =>
  change("member.invite", { id: newId(), email, name: "Ana", role: "collector", areaIds: [] });

test.concurrent("setting up twice makes one business, and its id gives a stranger nothing", async () => {
  const [owner, stranger] = await Promise.all([server.newBusiness(), server.signIn()]);
  expect((await createBusiness(owner, { id: owner.businessId })).me.memberships).toHaveLength(1);
  await expect(createBusiness(stranger, { id: owner.businessId })).rejects.toThrow("403");
  await expectError(stranger.call("POST", `/invitations/${owner.businessId}/accept`), "notFound");
});

test.concurrent(
  "an invitation is mailed once in the business's language, and accepted beside a business of one's own",
  async () => {
    const [owner, ana] = await Promise.all([
      server.newBusiness({ name: "Crédito\r\nBcc: x@example.com", language: "es" }),
      server.newBusiness(),
    ]);
    const invite = invitation(ana.email);
    await owner.save([invite]);
    const letters = () => server.mailbox.messages(ana.email).filter((message) => !message.code);
    await vi.waitFor(() => expect(letters()).toHaveLength(1), PATIENTLY);
    expect(letters()[0].text).toMatch(/como cobrador[^]*https:\/\/ronda\.example\.com/);
    expect(server.mailbox.messages("x@example.com")).toEqual([]);

    await owner.save([invite, change("member.edit", { id: invite.body.id, patch: { name: "Ana María" } })]);
    expect((await ana.call("GET", "/me")).body.invitations).toMatchObject([
      { businessId: owner.businessId, role: "collector" },
    ]);
    await ana.call("POST", `/invitations/${owner.businessId}/accept`);
    const { body } = await ana.call("POST", `/invitations/${owner.businessId}/accept`);
    expect([body.memberships.length, body.invitations.length, letters().length]).toEqual([2, 0, 1]);
  },
);

test.concurrent("a declined invitation can no longer be accepted", async () => {
  const [owner, ana] = await Promise.all([server.newBusiness(), server.signIn()]);
  await owner.save([invitation(ana.email)]);
  expect((await ana.call("POST", `/invitations/${owner.businessId}/decline`)).body.invitations).toEqual([]);
  await expectError(ana.call("POST", `/invitations/${owner.businessId}/accept`), "notFound");
});

test.concurrent(
  "the Owner sees when a phone last synced and ends its session, even while it waits on a pull",
  async () => {
    const [owner, rival] = await Promise.all([server.newBusiness(), server.newBusiness()]);
    const ana = await server.addMember(owner);
    const device = { id: newId(), receiptPrefix: "ANA1", label: "Moto E" };
    await ana.call("POST", "/devices", device);
    await expectError(owner.call("POST", "/devices", device), "prefixTaken");
    const { body: page } = await ana.call("GET", "/sync/pull", undefined, { [DEVICE_HEADER]: device.id });
    expect((await owner.call("GET", "/devices")).body).toEqual([
      { ...device, memberId: ana.memberId, lastSyncAt: expect.any(String), signedIn: true },
    ]);

    await expectError(rival.call("DELETE", `/devices/${device.id}`), "notFound");
    const waiting = ana.call("GET", `/sync/pull?since=${page.cursor}&wait=25`);
    await owner.call("DELETE", `/devices/${device.id}`);
    await expectError(waiting, "sessionEnded");
    await expectError(server.call("POST", "/auth/refresh", ana.tokens), "sessionEnded");
    expect((await owner.call("GET", "/devices")).body[0].signedIn).toBe(false);
  },
);

test.concurrent(
  "deleting an account keeps the member's name on the book, and never leaves a business with no Owner",
  async () => {
    const owner = await server.newBusiness();
    await expectError(owner.call("DELETE", "/me"), "lastOwner");
    const partner = await server.addMember(owner, { role: "owner" });
    expect((await owner.call("DELETE", "/me")).status).toBe(204);

    await expectError(owner.call("GET", "/me"), "sessionEnded");
    expect(await server.sql("select from users where id = $1", [owner.userId])).toEqual([]);
    expect(ofType((await partner.pull()).records, "member")).toContainEqual({
      type: "member",
      id: owner.memberId,
      name: "Olga Owner",
      role: "owner",
      areaIds: [],
      active: false,
    });
    expect((await partner.call("GET", "/audit")).body.entries[0]).toMatchObject({
      memberId: owner.memberId,
      details: { changed: { active: [true, false] } },
    });
    expect((await server.signIn(owner.email)).me).toMatchObject({ memberships: [], invitations: [] });
  },
);

test.concurrent("deleting a business leaves no row of it, and tells its phones to wipe", async () => {
  const [owner, neighbour] = await Promise.all([server.newBusiness(), server.newBusiness()]);
  const viewer = await server.addMember(owner, { role: "viewer" });
  await Promise.all([lendTo(owner), lendTo(neighbour), upload(owner, newId(), await picture())]);
  await owner.call("POST", "/devices", { id: newId(), receiptPrefix: "OWN", label: "" });
  await owner.call("POST", "/billing/purchase", { proof: "dev-premium" });

  await expectError(viewer.call("DELETE", "/business"), "forbidden");
  const waiting = viewer.call("GET", `/sync/pull?since=${(await viewer.pull()).cursor}&wait=25`);
  await owner.call("DELETE", "/business");
  await expectError(waiting, "membershipEnded");
  const tables = await server.sql(
    "select table_name from information_schema.columns where column_name = 'business_id'",
  );
  expect(tables.length).toBeGreaterThan(5);
  for (const { table_name } of tables) {
    expect(await server.sql(`select * from ${table_name} where business_id = $1`, [owner.businessId])).toEqual([]);
  }
  expect(ofType((await neighbour.pull()).records, "loan")).toHaveLength(1);
});

test.concurrent("on the free plan the Owner downloads every record, audit entry and picture", async () => {
  const owner = await server.newBusiness();
  const { loanId } = await lendTo(owner);
  const [signatureKey, signature] = [newId(), await picture()];
  await owner.save([
    invitation(newEmail()),
    ...Array.from({ length: 1001 }, () => newPayment(owner, loanId, { amount: 1 })),
  ]);
  await upload(owner, signatureKey, signature);

  const { body, headers } = await owner.call("GET", "/export");
  expect(headers.get("Content-Disposition")).toMatch(/^attachment; filename=ronda-[\d-]+\.json$/);
  const { format, version, exportedAt, audit, media, devices, ...lists } = body;
  const byId = (a, b) => (a.id < b.id ? -1 : 1);
  expect(Object.values(lists).flat().sort(byId)).toEqual((await owner.pull()).records.sort(byId));
  expect([audit.length, new Set(audit.map(({ id }) => id)).size]).toEqual([1005, 1005]);
  expect(media).toEqual([
    { key: signatureKey, type: "image/png", memberId: owner.memberId, base64: signature.toString("base64") },
  ]);
});

test.concurrent("what is done by asking the server is audited like a change", async () => {
  const owner = await server.newBusiness();
  const ana = await server.addMember(owner, { name: "Ana" });
  const device = { id: newId(), receiptPrefix: "ANA1", label: "Phone" };
  await ana.call("POST", "/devices", device);
  await owner.call("DELETE", `/devices/${device.id}`);
  await owner.call("POST", "/billing/purchase", { proof: `dev-${newId()}` });
  expect((await owner.call("GET", "/audit")).body.entries.reverse()).toMatchObject([
    { action: "business.create", memberId: owner.memberId },
    { action: "member.invite" },
    { action: "member.join", memberId: ana.memberId },
    { action: "member.endSession", memberId: owner.memberId, details: { subject: "Ana" } },
    { action: "business.upgrade", memberId: owner.memberId },
  ]);
});
