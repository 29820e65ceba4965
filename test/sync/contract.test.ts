import { afterAll, describe, expect, test, vi } from "vitest";
import type { PullPage } from "@/shared/protocol";
import { openDevice, type TestDevice } from "@/test/support/device";
import { paymentDraft, TINY_PICTURE } from "@/test/support/deviceDrafts";
import { MemoryServer } from "@/test/support/memoryServer";
import { change, newId, startTestServer } from "@/test/support/server";
import { openTeam } from "@/test/support/team";

const real = await startTestServer();
afterAll(() => real.stop());

const backends = {
  async "the in-memory server"() {
    const server = new MemoryServer();
    const setMaintenance = async (on: boolean) => (server.config.maintenance = on);
    return { server, people: server, setMaintenance };
  },
  async "the real server"() {
    const owner = await real.newBusiness();
    const setMaintenance = (on: boolean) => real.admin("maintenance", on ? "on" : "off");
    return { server: real, people: { owner, collector: await real.addMember(owner) }, setMaintenance };
  },
};

async function pagesSince(device: TestDevice, since?: string) {
  const pages: PullPage[] = [];
  do pages.push(await device.state.api.pull({ since: pages.at(-1)?.cursor ?? since }));
  while (pages.at(-1).more);
  const records = pages.flatMap((page) => page.records);
  return { pages, records, last: pages.at(-1), keys: records.map(({ type, id }) => `${type} ${id}`) };
}

describe.each(Object.keys(backends))("%s", (name) => {
  async function business() {
    const { server, people, setMaintenance } = await backends[name]();
    const team = await openTeam(server, people);
    const payment = await team.collector.pay(team.loan);
    await team.collector.sync();
    await team.owner.sync();
    return { ...team, server, payment, setMaintenance };
  }

  test("a change sent twice is applied once, and a pull of its counter brings it", async () => {
    const { owner, ines } = await business();
    const { api } = owner.state;
    const { last } = await pagesSince(owner);
    const rename = change("client.edit", { id: ines, patch: { name: "Inés Muñoz" } });
    const pushed = await api.push([rename]);
    await api.push([change("client.edit", { id: ines, patch: { name: "Inés Rojas" } })]);

    expect((await api.push([rename])).results).toEqual([{ id: rename.id, status: "accepted" }]);
    const news = await pagesSince(owner, last.cursor);
    expect(news.records).toMatchObject([{ id: ines, name: "Inés Rojas" }]);
    expect(last.counter).toBeLessThan(pushed.counter);
    expect(news.last.counter).toBeGreaterThanOrEqual(pushed.counter);
    expect(news.last.epoch).toBe(pushed.epoch);
    expect((await api.audit({ clientId: ines })).entries.filter(({ id }) => id === rename.id)).toHaveLength(1);
  });

  test("each change gets its own answer, and refused cash is held", async () => {
    const { owner, collector, ines, loan, brunosLoan, payment } = await business();
    const { body } = await paymentDraft(owner.store, brunosLoan, 50_00, { collectorId: collector.book.me.id });
    const changes = [
      change("client.pin", { id: ines, lat: 400, lng: 0 }),
      change("entry.void", { loanId: loan, entryId: payment, reason: "Mine now" }),
      change("payment.take", { ...body, receiptPrefix: "TEST", receiptNo: 1 }),
      change("client.pin", { id: ines, lat: 4, lng: -74 }),
    ];

    expect((await collector.state.api.push(changes)).results).toMatchObject([
      { status: "rejected", reason: "malformed", held: false },
      { status: "rejected", reason: "notAllowed", held: false },
      { status: "rejected", reason: "outsideYourAreas", held: true },
      { status: "accepted" },
    ]);
    expect((await pagesSince(owner)).keys).toContain(`held ${changes[2].id}`);
  });

  test("a full copy is marked, brings open loans first, and holds only what the member may see", async () => {
    const { owner, collector, ines, bruno, loan, brunosLoan, payment } = await business();
    await owner.pay(brunosLoan, 1010_00);
    await owner.sync();

    const { pages, keys, last } = await pagesSince(owner);
    expect(pages[0].copy.first).toBe(true);
    expect(last.copy).toMatchObject({ openLoansDone: true, last: true });
    expect(pages.map(({ counter }) => counter > 0)).toEqual(pages.map((page) => page === last));
    expect(keys.indexOf(`loan ${loan}`)).toBeLessThan(keys.indexOf(`loan ${brunosLoan}`));

    const theirs = await pagesSince(collector);
    expect(theirs.keys).toEqual(expect.arrayContaining([`client ${ines}`, `loan ${loan}`, `entry ${payment}`]));
    expect(JSON.stringify(theirs.pages)).not.toMatch(new RegExp(`Bruno|South|${bruno}|${brunosLoan}`));
  });

  test("a client who changes area leaves a cash line behind, or comes with the whole history", async () => {
    const { owner, collector, north, south, ines, bruno, brunosLoan, payment } = await business();
    const earlier = await owner.pay(brunosLoan);
    await owner.sync();
    const { last } = await pagesSince(collector);
    await owner.save("clients.assign", { ids: [ines], areaId: south });
    await owner.save("clients.assign", { ids: [bruno], areaId: north });
    await owner.sync();

    const news = await pagesSince(collector, last.cursor);
    expect(news.last).toMatchObject({ droppedClientIds: [ines] });
    expect(news.last.copy).toBeUndefined();
    expect(news.keys.sort()).toEqual([
      `cashLine ${payment}`,
      `client ${bruno}`,
      `entry ${earlier}`,
      `loan ${brunosLoan}`,
    ]);
  });

  test("a new scope starts a full copy, and a former member may push but not pull", async () => {
    const { owner, collector, south, ines } = await business();
    const { id } = collector.book.me;
    const { api } = collector.state;
    const { last } = await pagesSince(collector);
    await owner.state.api.push([change("member.edit", { id, patch: { areaIds: [south] } })]);
    expect((await api.pull({ since: last.cursor })).copy.first).toBe(true);

    await owner.state.api.push([change("member.edit", { id, patch: { active: false } })]);
    await expect(api.pull({})).rejects.toMatchObject({ code: "membershipEnded" });
    const { results } = await api.push([change("client.pin", { id: ines, lat: 4, lng: -74 })]);
    expect(results).toMatchObject([{ status: "rejected", reason: "memberInactive" }]);
  });

  test("open devices send a payment and its signature, and get them, with nobody asking", async () => {
    const { server, owner, collector, loan } = await business();
    const desk = await openDevice(server, owner, { live: true });
    const phone = await openDevice(server, collector, { live: true });
    const signatureKey = newId();
    const draft = await paymentDraft(phone.store, loan, 20_00, { signatureKey });
    await phone.store.save([draft], { [signatureKey]: TINY_PICTURE });

    await vi.waitFor(async () => {
      expect((await desk.store.loanFile(loan)).entries.map(({ id }) => id)).toContain(draft.id);
      expect(await desk.store.picture(signatureKey)).toEqual(TINY_PICTURE);
      expect(phone.book).toMatchObject({ unsent: [], unsentPictures: 0 });
    }, 20_000);
    await Promise.all([desk.stop(), phone.stop()]);
  });

  test("a receipt prefix is given to one device, and maintenance stops pushes but not pulls", async () => {
    const { owner, collector, setMaintenance } = await business();
    const { api } = collector.state;
    const device = { id: newId(), receiptPrefix: "AAA", label: "Phone" };
    await api.registerDevice(device);
    await api.registerDevice(device);
    await expect(owner.state.api.registerDevice({ ...device, id: newId() })).rejects.toMatchObject({
      code: "prefixTaken",
    });
    await expect(api.picture(newId())).rejects.toMatchObject({ code: "notFound" });

    await setMaintenance(true);
    try {
      await expect(api.push([])).rejects.toMatchObject({ code: "maintenance" });
      expect((await api.config()).maintenance).toBe(true);
      expect((await pagesSince(collector)).records).not.toEqual([]);
    } finally {
      await setMaintenance(false);
    }
  });
});
