import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { callerOf } from "@/dev/apiClient";
import { createLog } from "@/server/log";
import { readSettings } from "@/server/settings";
import { startServer } from "@/server/start";
import { PAGE_BYTES } from "@/server/sync/page";
import { BUSINESS_HEADER, unpackPage } from "@/shared/protocol";
import { change, startTestServer } from "@/test/support/server";
import { lendTo, newArea, newClient, newLoan, newPayment, ofType, PATIENTLY } from "./drafts";

const server = await startTestServer();
afterAll(() => server.stop());

async function teamOfTwoAreas() {
  const owner = await server.newBusiness({ premium: true });
  const areas = [newArea(), newArea()];
  await owner.save(areas);
  const [north, south] = areas.map((area) => area.body.id);
  const [ana, beto] = await Promise.all([north, south].map((id) => server.addMember(owner, { areaIds: [id] })));
  return { owner, north, south, ana, beto };
}
const move = (id: string, areaId: string | null) => change("clients.assign", { ids: [id], areaId });

test("only those who could see a client are told to drop it", async () => {
  const { owner, north, ana, beto } = await teamOfTwoAreas();
  const { clientId } = await lendTo(owner, { areaId: north });
  const cursors = await Promise.all([ana, beto, owner].map(async (member) => (await member.pull()).cursor));
  const dropped = () =>
    Promise.all([ana, beto, owner].map(async (member, index) => (await member.pull(cursors[index])).droppedClientIds));

  await owner.save([move(clientId, null)]);
  expect(await dropped()).toEqual([[clientId], [], []]);
  await owner.save([move(clientId, north)]);
  expect(await dropped()).toEqual([[], [], []]);
  expect((await beto.pull(cursors[2])).records.filter(({ id }) => id === clientId)).toEqual([]);
});

test("following the changes leaves a collector with just what a fresh copy brings", async () => {
  const { owner, north, south, ana } = await teamOfTwoAreas();
  const loans = await Promise.all([north, south, north].map((areaId) => lendTo(owner, { areaId })));
  const clientOf = (record) =>
    record.clientId ?? loans.find(({ loanId }) => loanId === record.loanId)?.clientId ?? record.id;
  const keyOf = ({ type, id }) => `${type === "cashLine" ? "entry" : type} ${id}`;
  const kept = new Map();
  let cursor: string;

  const step = fc.record({ loan: fc.constantFrom(...loans), to: fc.constantFrom(north, south, null, "pay") });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 4 }), async (steps) => {
      for (const { loan, to } of steps) {
        await (to === "pay" ? ana.push([newPayment(ana, loan.loanId)]) : owner.save([move(loan.clientId, to)]));
      }
      const news = await ana.pull(cursor);
      cursor = news.cursor;
      for (const [key, record] of kept) if (news.droppedClientIds.includes(clientOf(record))) kept.delete(key);
      for (const record of news.records) kept.set(keyOf(record), record);
      expect(kept).toEqual(new Map((await ana.pull()).records.map((record) => [keyOf(record), record])));
    }),
    { seed: 7, numRuns: 15, endOnFailure: true },
  );
  expect(ofType([...kept.values()], "held").length).toBeGreaterThan(0);
});

test("a long copy comes in bounded pages of whole loans, and misses none that reopens meanwhile", async () => {
  const owner = await server.newBusiness({ premium: true });
  const { cursor: atTheStart } = await owner.pull();
  const client = newClient();
  const loans = Array.from({ length: 110 }, () => newLoan(owner, client.body.id, { count: 1000 }));
  const paidLoanId = loans.map((loan) => loan.body.id).sort()[0];
  const payments = loans.map(({ body: { id } }) =>
    newPayment(owner, id, id === paidLoanId ? { amount: 1000_00, balance: 0 } : {}),
  );
  await owner.save([client, ...loans]);
  await owner.save(payments);

  const firstPage = async () => unpackPage((await owner.call("GET", "/sync/pull")).body);
  await expect.poll(async () => (await firstPage()).records.map(({ id }) => id), PATIENTLY).not.toContain(paidLoanId);
  const first = await firstPage();
  expect(first).toMatchObject({ counter: 0, more: true, copy: { first: true, openLoansDone: false, last: false } });
  const payoff = payments.find(({ body }) => body.loanId === paidLoanId);
  await owner.save([change("entry.void", { loanId: paidLoanId, entryId: payoff.id, reason: "Mistake" })]);

  const rest = await owner.pull(first.cursor);
  const copy = [first, ...rest.pages.filter((page) => page.copy)];
  expect(new Set(copy.flatMap((page) => ofType(page.records, "loan").map(({ id }) => id))).size).toBe(110);
  for (const { records } of copy) {
    expect(JSON.stringify(records).length).toBeLessThan(PAGE_BYTES * 1.05);
    expect(ofType(records, "entry").map(({ loanId }) => loanId)).toEqual(ofType(records, "loan").map(({ id }) => id));
  }
  expect(rest.pages.at(-1).records).toMatchObject([{ id: payoff.id, voidReason: "Mistake" }]);

  const followed = await owner.pull(atTheStart);
  expect(followed.pages.map((page) => page.counter)).toEqual([0, 0, rest.pages.at(-1).counter]);
  expect(followed.records).toHaveLength(221);
});

test("more pulls than there are connections wait on one server and hear of a payment made on another", async () => {
  const owner = await server.newBusiness();
  const { loanId } = await lendTo(owner);
  const second = await startServer(readSettings(server.env), { log: createLog("error") });
  const headers = { Authorization: `Bearer ${owner.tokens.sessionToken}`, [BUSINESS_HEADER]: owner.businessId };
  const { cursor } = await owner.pull();
  const waiting = Array.from({ length: 25 }, () =>
    callerOf(second)("GET", `/sync/pull?since=${cursor}&wait=25`, undefined, headers),
  );
  expect((await callerOf(second)("GET", "/me", undefined, headers)).status).toBe(200);

  const payment = newPayment(owner, loanId);
  await owner.save([payment]);
  for (const { body } of await Promise.all(waiting))
    expect(unpackPage(body).records).toMatchObject([{ id: payment.id }]);
  await second.close();
});

test("a device that pulls while others push skips nothing", async () => {
  const owner = await server.newBusiness();
  const { loanId } = await lendTo(owner);
  let { cursor } = await owner.pull();
  let pushing = true;
  const payments = Array.from({ length: 60 }, () => newPayment(owner, loanId, { amount: 1 }));
  const queue = [...payments];
  const pushers = Promise.all(
    [1, 2, 3, 4].map(async () => {
      while (queue.length > 0) await owner.save([queue.pop()]);
    }),
  ).finally(() => (pushing = false));

  const seen = [];
  for (let again = true; again;) {
    again = pushing;
    const news = await owner.pull(cursor);
    seen.push(...news.records.map(({ id }) => id));
    cursor = news.cursor;
  }
  await pushers;
  expect(seen.sort()).toEqual(payments.map(({ id }) => id).sort());
});
