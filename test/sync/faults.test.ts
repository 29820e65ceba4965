import { expect, test, vi } from "vitest";
import { change } from "@/dev/apiClient";
import { ALL_TIME } from "@/test/support/agreement";
import { openDevice } from "@/test/support/device";
import { clientDraft, paymentDraft, TINY_PICTURE } from "@/test/support/deviceDrafts";
import { MemoryServer } from "@/test/support/memoryServer";
import { openTeam } from "@/test/support/team";

const lost = () => Promise.reject(new Error("Lost"));
const fromAProxy = (config, status: number, headers = {}) => ({ status, statusText: "", data: "<p>", headers, config });

async function team() {
  const server = new MemoryServer();
  const opened = await openTeam(server, server);
  for (const phone of [opened.owner, opened.collector]) await phone.tick(0);
  const onServer = () => server.sync.book.all("entry").map(({ id }) => id);
  const on = (url: string, carry) => (request, deliver) => (request.url === url ? carry(request, deliver) : deliver());
  return { ...opened, server, onServer, on };
}

test("Sync: when the server stores a payment and the reply is lost, the retry leaves one payment and one audit entry", async () => {
  const { server, collector, loan, onServer, on } = await team();
  const id = await collector.pay(loan);
  collector.intercept = on("/sync/push", (_, deliver) => deliver().then(lost));
  await collector.sync();
  expect(collector.book.unsent).toHaveLength(1);
  expect((await collector.store.loanFile(loan)).entries).toHaveLength(1);

  collector.intercept = undefined;
  await collector.tick();
  expect([collector.book.unsent, onServer()]).toEqual([[], [id]]);
  expect(server.sync.audit.filter(({ action }) => action === "payment.take")).toHaveLength(1);
});

test("Sync: a refused change between two payments holds up neither, and shows why it did not arrive", async () => {
  const { owner, collector, collectorId, ines, loan, meet, onServer } = await team();
  await owner.save("member.edit", { id: collectorId, patch: { lendingLimit: null } });
  const first = await collector.pay(loan);
  await collector.save("client.edit", { id: ines, patch: { name: "Renamed" } });
  await collector.save("client.pin", { id: ines, lat: 4, lng: -74 });
  const second = await collector.pay(loan, 20_00);
  await meet();

  expect(onServer()).toEqual([first, second]);
  expect(collector.book.clients.get(ines)).toMatchObject({ name: "Inés", lat: 4 });
  expect(collector.book.rejected).toMatchObject([
    { change: { name: "client.edit" }, reason: "notAllowed", held: false },
  ]);
  await collector.store.forgetRejected([collector.book.rejected[0].change.id]);
  expect(collector.book.rejected).toEqual([]);
});

test("Sync: when the server fails ten times and then recovers, the payment arrives, after growing pauses", async () => {
  const { collector, loan, onServer, on } = await team();
  let failures = 0;
  collector.intercept = on("/sync/push", (request, deliver) =>
    failures++ < 10 ? fromAProxy(request, 502) : deliver(),
  );
  collector.timers.clear();
  const id = await collector.pay(loan);
  const pauses = [];
  for (let tries = 0; tries < 10; tries++) {
    await collector.tick();
    pauses.push(...[...collector.timers].map(({ ms }) => ms));
  }
  expect(collector.state.sync.state).toBe("failing");
  expect(pauses.slice(0, 5)).toEqual(pauses.slice(0, 5).sort((a, b) => a - b));
  expect([pauses[0] <= 1000, pauses[9] >= 15_000, pauses[9] <= 30_000]).toEqual([true, true, true]);

  await collector.tick();
  expect([onServer(), collector.state.sync.state]).toEqual([[id], "synced"]);
});

test("a reply that does not count a payment as accepted leaves it pending", async () => {
  const { collector, loan, on } = await team();
  await collector.pay(loan);
  collector.intercept = on("/sync/push", (request, deliver) => {
    request.data = JSON.stringify({ changes: [], brief: true });
    return deliver();
  });
  await collector.sync();
  expect([collector.book.unsent.length, collector.state.sync.state]).toEqual([1, "failing"]);
});

test("Sync: offline after signing in, a client never opened on this phone is found and can pay", async () => {
  const { server, ines } = await team();
  const phone = await openDevice(server, server.collector);
  phone.setOnline(false);
  await phone.restart();
  const [{ loan }] = await phone.store.loanFilesOf(phone.book.clients.get(ines).id);
  const id = await phone.pay(loan.id);
  expect(phone.book.unsent).toMatchObject([{ id }]);
});

test("Sync: signing out with two payments unsent wipes the book and loses neither", async () => {
  const { collector, loan, onServer } = await team();
  collector.setOnline(false);
  const ids = [await collector.pay(loan), await collector.pay(loan, 20_00)];
  expect(collector.book.unsent).toHaveLength(2);
  await collector.state.signOut();
  await collector.restart();
  expect([collector.state.phase, await collector.disk.holds("Inés"), collector.disk.secrets.size]).toEqual([
    "signedOut",
    false,
    0,
  ]);

  collector.setOnline(true);
  await collector.signIn();
  await collector.tick(0);
  expect(onServer()).toEqual(ids);
});

test("Sync: a void that a collector pushes straight to the API is rejected", async () => {
  const { server, collector, loan } = await team();
  const entryId = await collector.pay(loan);
  await collector.sync();
  const { results } = await collector.state.api.push([change("entry.void", { loanId: loan, entryId, reason: "No" })]);
  expect(results).toMatchObject([{ status: "rejected", reason: "notAllowed" }]);
  expect(server.sync.book.all("entry")[0].voidedAt).toBeUndefined();
});

test("a payment goes the moment the signal is back, and a hotspot's login page is not taken for the server", async () => {
  const { collector, loan, onServer } = await team();
  collector.intercept = async (request) => fromAProxy(request, 200);
  const id = await collector.pay(loan);
  await collector.sync();
  expect([collector.state.sync.state, collector.book.unsent.length]).toEqual(["offline", 1]);
  collector.intercept = async (request) => fromAProxy(request, 401);
  await collector.sync();
  expect(collector.state.phase).toBe("ready");

  collector.intercept = undefined;
  collector.setOnline(true);
  await collector.tick(0);
  expect(onServer()).toEqual([id]);
  await collector.tick(250);
  expect(collector.state.sync.state).toBe("synced");
});

test("a payment does not wait for its signature, and signatures and the logo are at hand for receipts printed offline", async () => {
  const { owner, collector, collectorId, north, south, loan, meet, onServer, on } = await team();
  const [signatureKey, logoKey] = [owner.store.newId(), owner.store.newId()];
  await owner.store.save([{ name: "business.edit", body: { patch: { logoKey } } }], { [logoKey]: TINY_PICTURE });
  const draft = await paymentDraft(collector.store, loan, 110_00, { signatureKey });
  await collector.store.save([draft], { [signatureKey]: TINY_PICTURE });
  collector.intercept = on("/media", lost);
  await meet();
  expect([onServer(), collector.book.unsentPictures]).toEqual([[draft.id], 1]);
  expect(await owner.store.picture(signatureKey)).toBeUndefined();

  collector.intercept = undefined;
  await collector.sync();
  await owner.save("member.edit", { id: collectorId, patch: { areaIds: [north, south] } });
  await meet();
  collector.setOnline(false);
  expect(await collector.store.picture(signatureKey)).toEqual(TINY_PICTURE);
  expect(await owner.store.picture(signatureKey)).toEqual(TINY_PICTURE);
  expect(await collector.store.picture(logoKey)).toEqual(TINY_PICTURE);
});

test("pushes shrink to fit a proxy's limit, and a change that never fits holds up nothing", async () => {
  const { server, owner, on } = await team();
  owner.intercept = on("/sync/push", (request, deliver) =>
    request.data.length > 900 ? fromAProxy(request, 413) : deliver(),
  );
  await owner.addClient("Wordy", { notes: "x".repeat(1000) });
  await owner.store.save(Array.from({ length: 12 }, (_, index) => clientDraft(owner.store, `Client ${index}`)));
  await owner.sync();
  expect(server.sync.book.all("client")).toHaveLength(14);
  expect(owner.book).toMatchObject({ unsent: [], rejected: [{ change: { body: { name: "Wordy" } } }] });
});

test("the old copy stays usable until a new one is whole, and a dismissed payment leaves the day's cash", async () => {
  const { owner, collector, collectorId, south, ines, bruno, loan, meet, on } = await team();
  await owner.save("member.edit", { id: collectorId, patch: { areaIds: [south] } });
  const id = await collector.pay(loan);
  collector.intercept = on("/sync/pull", ({ params }, deliver) =>
    params.since.endsWith("closed") ? lost() : deliver(),
  );
  await meet();
  await collector.restart();
  expect([...collector.book.clients.keys()]).toEqual([ines, bruno]);
  expect(await collector.store.loanFilesOf(ines)).toHaveLength(1);

  collector.intercept = undefined;
  await meet();
  expect([...collector.book.clients.keys()]).toEqual([bruno]);
  await owner.save("held.decide", { id, accept: false });
  await meet();
  expect(collector.book.rejected).toMatchObject([{ reason: "dismissed", held: false }]);
  expect((await collector.store.cashLines(ALL_TIME)).filter(({ memberId }) => memberId === collectorId)).toEqual([]);
});

test("maintenance refuses saves, also offline after a restart, and what was queued goes when it ends", async () => {
  const { server, collector, loan, onServer } = await team();
  const id = await collector.pay(loan);
  Object.assign(server.config, { maintenance: true, message: "Back at six" });
  await collector.tick(200);
  await collector.tick(0);
  expect(collector.state.sync.state).toBe("maintenance");
  await collector.restart();
  expect(collector.state.config.message).toBe("Back at six");
  await expect(collector.pay(loan)).rejects.toMatchObject({ reason: "maintenance" });

  server.config.maintenance = false;
  await collector.sync();
  expect([onServer(), collector.state.config.maintenance]).toEqual([[id], false]);
});

test("below the minimum version saves are refused, and the queue still goes", async () => {
  const { server, collector, loan, onServer } = await team();
  const id = await collector.pay(loan);
  server.config.minVersion = "1.10.0";
  await collector.state.refreshConfig();
  await expect(collector.pay(loan)).rejects.toMatchObject({ reason: "updateRequired" });
  await collector.tick(200);
  expect(onServer()).toEqual([id]);
});

test("accepted changes are kept for 30 days by the server's clock, whatever the phone's says", async () => {
  const { collector, loan } = await team();
  await collector.pay(loan);
  await collector.sync();
  const keptAfter = async (days: number) => {
    vi.setSystemTime(Date.now() + days * 86_400_000);
    await collector.sync();
    await collector.tick();
    return collector.disk.holds("payment.take");
  };
  collector.clockAheadMs = 400 * 86_400_000;
  try {
    expect([await keptAfter(29), await keptAfter(2)]).toEqual([true, false]);
  } finally {
    vi.useRealTimers();
  }
});
