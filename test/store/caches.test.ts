import fc from "fast-check";
import { expect, test } from "vitest";
import { Vault } from "@/lib/store/vault";
import { Dice } from "@/test/simulation/dice";
import { WORK } from "@/test/simulation/work";
import { isExpected } from "@/test/simulation/world";
import { ALL_TIME, assertCachesAreTrue } from "@/test/support/agreement";
import { openDevice, TestDevice } from "@/test/support/device";
import { MemoryServer } from "@/test/support/memoryServer";

const DAY_MS = 86_400_000;

async function smallBook(dice = new Dice("")) {
  const server = new MemoryServer({ plan: "premium" });
  const phone = await openDevice(server, server.owner, { randomBytes: dice.bytes });
  const loans = [];
  for (const name of ["North", "South"]) {
    const areaId = await phone.save("area.save", { id: phone.store.newId(), name });
    loans.push(await phone.addLoan(await phone.addClient(`Client in the ${name}`, { areaId })));
  }
  await phone.pay(loans[0]);
  await phone.pay(loans[1], 1010_00);
  await phone.sync();
  return { server, phone, open: loans[0], paid: loans[1] };
}

test("summaries and day totals equal a fresh replay after any work, syncs, restarts and failed writes", async () => {
  const others = {
    pay: (phone, dice) =>
      phone.book.loans.size && phone.pay(dice.pick([...phone.book.loans.keys()]), dice.between(1, 400_00)),
    sync: (phone) => phone.sync(),
    restart: (phone) => phone.restart(),
    daysPass: (phone) => (phone.clockAheadMs += 20 * DAY_MS) && phone.tick(),
  };
  const step = fc.record({
    name: fc.oneof(fc.constantFrom(...Object.keys(WORK)), fc.constantFrom("pay", "sync", ...Object.keys(others))),
    on: fc.nat(1),
    diskFull: fc.nat(6).map((roll) => roll === 6),
  });
  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.array(step, { minLength: 15, maxLength: 25 }), async (seed, steps) => {
      const dice = new Dice(String(seed));
      const { server, phone: first } = await smallBook(dice);
      const phones = [first, await openDevice(server, server.owner)];
      for (const { name, on, diskFull } of steps) {
        phones[on].disk.full = diskFull;
        try {
          await (others[name] ?? WORK[name].run)(phones[on], dice);
        } catch (error) {
          if (!isExpected(error)) throw error;
        }
      }
      for (const phone of phones) await assertCachesAreTrue(phone.store);
    }),
    { seed: 2, numRuns: 25 },
  );
});

test("caches that another version of the engine made are rebuilt, also if the app is closed half-way", async () => {
  const { phone, open } = await smallBook();
  phone.clockAheadMs = 10 * DAY_MS;
  await phone.tick();
  const summary = phone.book.loans.get(open);
  await phone.stop();

  const vault = await Vault.open(phone.disk.powerOn(), [...phone.disk.keys.keys()].at(-1));
  const [marks, live, archive] = await vault.read<any>(["marks", "live/0", "archive/0"]);
  const outdated = (cards) => cards.map((card) => ({ ...card, summary: { shape: "older" } }));
  await vault.write([
    ["marks", { ...marks, digestVersion: 0 }],
    ["live/0", outdated(live)],
    ["archive/0", outdated(archive)],
    ["totals/groups", ["|"]],
    ["totals/|/", { 2001: { "": { lent: 1 } } }],
  ]);

  for (let start = 0; start < 2; start++) {
    await phone.restart();
    expect([...phone.book.loans.values()]).toEqual([summary]);
  }
  await phone.pay(open);
  await assertCachesAreTrue(phone.store);

  await phone.restart();
  phone.disk.read.clear();
  await phone.store.dayTotals(ALL_TIME);
  expect([...phone.disk.read.keys()].filter((key) => !key.startsWith("totals/"))).toEqual([]);
  await assertCachesAreTrue(phone.store);
});

test("a first copy can be worked from once it has the open loans, and goes on from there after a restart", async () => {
  const { server, open, paid } = await smallBook();
  const phone = new TestDevice(server);
  phone.intercept = (request, deliver) => (request.params?.since ? Promise.reject(new Error("Lost")) : deliver());
  await phone.signIn(server.owner.email);
  await phone.sync();
  await phone.restart();
  expect(phone.book.complete).toBe(false);
  expect(await phone.store.loanFile(paid)).toBeUndefined();
  await phone.pay(open);

  const cursors = [];
  phone.intercept = (request, deliver) => (
    request.url === "/sync/pull" && cursors.push(request.params.since),
    deliver()
  );
  await phone.sync();
  expect(cursors).not.toContain(undefined);
  expect(phone.book.complete).toBe(true);
  expect(await phone.store.allLoans()).toHaveLength(2);
  await phone.restart();
  await assertCachesAreTrue(phone.store);
});

test("a closed loan leaves memory after a few days, and comes back when its payment is voided", async () => {
  const { phone, paid } = await smallBook();
  const { clientId } = phone.book.loans.get(paid);
  phone.clockAheadMs = 10 * DAY_MS;
  await phone.tick();
  await phone.restart();
  expect(phone.book.loans.has(paid)).toBe(false);

  const [{ entries }] = await phone.store.loanFilesOf(clientId);
  await phone.restart();
  await phone.save("entry.void", { loanId: paid, entryId: entries[0].id, reason: "Wrong client" });
  expect(phone.book.loans.get(paid)).not.toHaveProperty("closed", "paid");
  await phone.restart();
  await phone.save("loan.delete", { id: paid });
  expect(await phone.store.loanFilesOf(clientId)).toEqual([]);
  await assertCachesAreTrue(phone.store);
});

test("screens are told that a first copy is complete, even by a last page with nothing in it", async () => {
  const server = new MemoryServer();
  const phone = new TestDevice(server);
  phone.intercept = (request, deliver) => (request.params?.since ? Promise.reject(new Error("Lost")) : deliver());
  await phone.signIn(server.owner.email);
  await phone.sync();
  const partial = phone.book;
  phone.intercept = undefined;
  await phone.sync();
  expect([partial.complete, phone.book.complete]).toEqual([false, true]);
  expect(phone.book.revision).toBeGreaterThan(partial.revision);
});
