import { afterAll, expect, test } from "vitest";
import { openDevice, TestDevice } from "@/test/support/device";
import { TINY_PICTURE } from "@/test/support/deviceDrafts";
import { MemoryServer } from "@/test/support/memoryServer";
import { change, newEmail, newId, startTestServer } from "@/test/support/server";

const server = await startTestServer();
afterAll(() => server.stop());

const SETTINGS = {
  name: "Préstamos Sol",
  ownerName: "Sol",
  currencySymbol: "$",
  language: "es",
  timeZone: "UTC",
} as const;
const losingReplyTo = (url: string) => async (request, deliver) => {
  const response = await deliver();
  if (request.url === url) throw new Error("Lost");
  return response;
};

async function ownerWithUnsentPayment() {
  const owner = await server.newBusiness();
  const phone = await openDevice(server, owner);
  const loan = await phone.addLoan(await phone.addClient("Inés"));
  await phone.sync();
  const id = await phone.pay(loan);
  const arrived = async () =>
    (await owner.pull()).records.some((record) => record.type === "entry" && record.id === id);
  return { owner, phone, arrived };
}

test("a new user makes one business with its logo, though the first reply is lost", async () => {
  const phone = await openDevice(server, { email: newEmail() });
  expect(phone.state.phase).toBe("noBusiness");
  phone.intercept = losingReplyTo("/businesses");
  await expect(phone.state.createBusiness(SETTINGS, TINY_PICTURE)).rejects.toMatchObject({ code: "offline" });
  phone.intercept = undefined;
  await phone.state.createBusiness(SETTINGS, TINY_PICTURE);
  expect(phone.state.phase).toBe("copying");
  await phone.sync();

  expect(phone.state.me.memberships).toHaveLength(1);
  expect(await phone.state.api.picture(phone.book.business.logoKey)).toEqual(TINY_PICTURE);
  expect(JSON.parse(Buffer.from(await phone.state.api.exportBook()).toString()).business.name).toBe(SETTINGS.name);
});

test("a lost reply to a token's renewal signs nobody out", async () => {
  const { owner, phone, arrived } = await ownerWithUnsentPayment();
  await server.sql("update sessions set token_expires_at = 'epoch' where user_id = $1", [owner.userId]);
  const tokens = [...phone.disk.secrets.values()];
  phone.intercept = losingReplyTo("/auth/refresh");
  await phone.sync();
  phone.intercept = undefined;
  await phone.restart();
  await phone.tick(0);

  await server.signInAgain(owner);
  expect([phone.state.phase, await arrived()]).toEqual(["ready", true]);
  expect([...phone.disk.secrets.values()]).not.toEqual(tokens);
});

test("an expired session keeps the book and its queue for the same user's next sign-in", async () => {
  const { owner, phone } = await ownerWithUnsentPayment();
  await server.expireSessions(owner.userId);
  await phone.sync();
  expect(phone.state).toMatchObject({ phase: "signedOut", ended: "sessionExpired", store: undefined });

  await phone.signIn();
  expect([phone.state.ended, phone.book.clients.size, phone.book.unsent.length]).toEqual([undefined, 1, 1]);
  await phone.sync();
  expect(phone.book).toMatchObject({ unsent: [], rejected: [] });
});

test("a phone whose session the Owner has ended wipes its book and keeps its queue", async () => {
  const { owner, phone, arrived } = await ownerWithUnsentPayment();
  const [lost] = await phone.state.api.devices();
  await (await openDevice(server, owner)).state.api.endDevice(lost.id);
  await phone.sync();
  expect([phone.state.ended, await phone.disk.holds("Inés"), await arrived()]).toEqual(["sessionEnded", false, false]);

  await phone.signIn();
  await phone.sync();
  expect(await arrived()).toBe(true);
});

test("someone in two businesses has a book for each, and the closed one's queue is still sent", async () => {
  const { owner, phone, arrived } = await ownerWithUnsentPayment();
  const other = await server.newBusiness();
  await other.save([
    change("member.invite", { id: newId(), email: owner.email, name: "Olga", role: "viewer", areaIds: [] }),
  ]);
  await phone.state.refreshMe();
  await phone.state.acceptInvitation(phone.state.me.invitations[0].businessId);
  await phone.sync();
  expect([phone.book.me.role, phone.book.clients.size, await arrived()]).toEqual(["viewer", 0, true]);

  phone.setOnline(false);
  await phone.state.switchBusiness(owner.businessId);
  await phone.restart();
  expect([phone.book.me.role, phone.book.clients.size]).toEqual(["owner", 1]);
});

test("deleting the business, and then the account, leaves nothing of either behind", async () => {
  const { owner, phone } = await ownerWithUnsentPayment();
  const desk = await openDevice(server, owner);
  await desk.addClient("Bruno");
  await desk.sync();
  await phone.state.deleteBusiness();
  await desk.sync();
  expect(phone.state).toMatchObject({ phase: "noBusiness", ended: undefined });
  for (const { disk } of [phone, desk]) expect([...disk.keys.keys()]).toEqual(["ronda"]);
  await phone.state.deleteAccount();
  expect([phone.state.phase, await phone.disk.holds(phone.email), phone.disk.secrets.size]).toEqual([
    "signedOut",
    false,
    0,
  ]);
});

test("deleting an account wipes the book from the user's other phones too", async () => {
  const { owner } = await ownerWithUnsentPayment();
  const viewer = await server.addMember(owner, { role: "viewer" });
  const phone = await openDevice(server, viewer);
  expect(await phone.disk.holds("Inés")).toBe(true);
  await viewer.call("DELETE", "/me");
  await phone.sync();
  expect([phone.state.phase, await phone.disk.holds("Inés")]).toEqual(["signedOut", false]);
});

test("a sign-out that the battery cuts short at any write either did not happen or is finished, and loses nothing", async () => {
  const phases = new Set();
  for (let writesLeft = 0; writesLeft < 7; writesLeft++) {
    const memory = new MemoryServer();
    const phone = await openDevice(memory, memory.owner);
    const loan = await phone.addLoan(await phone.addClient("Inés"));
    await phone.sync();
    await phone.pay(loan);
    phone.disk.powerCut = { writesLeft, lastWriteLands: false };
    await Promise.allSettled([phone.state.signOut()]);
    await phone.restart();

    phases.add(phone.state.phase);
    expect(await phone.disk.holds("Inés")).toBe(phone.state.phase === "ready");
    await phone.signIn();
    await phone.sync();
    expect(memory.sync.book.all("entry")).toHaveLength(1);
  }
  expect(phases).toEqual(new Set(["ready", "signedOut"]));
});

test("a keychain that fails at start-up gives an error and a retry, and never a reset", async () => {
  const memory = new MemoryServer();
  const phone = await openDevice(memory, memory.owner);
  await phone.addClient("Inés");
  const [name, key] = [...phone.disk.keys].at(-1);
  phone.disk.keys.delete(name);
  await phone.restart();
  await phone.sync();
  expect(phone.state).toMatchObject({ phase: "failed", failure: "unreadable" });

  phone.disk.keys.set(name, key);
  await phone.state.retry();
  expect(phone.book.unsent).toHaveLength(1);
});

test("an app that loses the store to another tab can save no more, until it takes it back", async () => {
  const memory = new MemoryServer();
  let lose: () => void;
  const phone = new TestDevice(memory, { lock: { take: async (force, onLost) => ((lose = onLost), force) } });
  await phone.state.start();
  expect([phone.state.phase, phone.disk.stores.size]).toEqual(["otherTab", 0]);
  await phone.state.takeOver();
  await phone.signIn(memory.owner.email);
  await phone.sync();

  const { store } = phone;
  lose();
  await phone.sync();
  expect(phone.state.phase).toBe("otherTab");
  await expect(store.setPreference("printer", "none")).rejects.toMatchObject({ fault: "unwritable" });
  await phone.state.takeOver();
  expect(phone.book.preferences).toEqual({});
});

test("a reply that comes after sign-out opens nothing", async () => {
  const memory = new MemoryServer();
  const phone = await openDevice(memory, memory.owner);
  phone.intercept = async ({ url }, deliver) => {
    if (url === "/me") await phone.state.signOut();
    return deliver();
  };
  await phone.state.refreshMe();
  expect(phone.state).toMatchObject({ phase: "signedOut", me: undefined });
});
