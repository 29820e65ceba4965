import { expect, test } from "vitest";
import { addDays } from "@/shared/days";
import { paymentsOf } from "@/shared/digest";
import { assertCachesAreTrue } from "@/test/support/agreement";
import { openDevice, type TestDevice } from "@/test/support/device";
import { clientDraft, loanDraft, paymentDraft } from "@/test/support/deviceDrafts";
import { MemoryServer } from "@/test/support/memoryServer";

async function ownerWithALoan(business = {}) {
  const server = new MemoryServer(business);
  const phone = await openDevice(server, server.owner);
  const client = await phone.addClient("Inés");
  const loan = await phone.addLoan(client);
  await phone.sync();
  return { server, phone, client, loan, payments: async () => paymentsOf(await phone.store.loanFile(loan)).reverse() };
}

test("a payment is pending, with its receipt number and position, until it is sent, across a restart", async () => {
  const { phone, client, loan, payments } = await ownerWithALoan();
  const before = phone.book;
  const first = await phone.pay(loan);
  for (const part of ["clients", "members", "calendar", "business"]) expect(phone.book[part]).toBe(before[part]);

  await phone.restart();
  phone.position = { lat: 4.6, lng: -74.1 };
  const second = await phone.pay(loan, 5_00);
  expect(await payments()).toMatchObject([{ receiptNo: 1 }, { receiptNo: 2, lat: 4.6, lng: -74.1 }]);
  expect((await payments())[0]).not.toHaveProperty("lat");
  expect(phone.book.unsentIds).toEqual(new Set([first, second, loan, client]));

  await phone.sync();
  expect(phone.book).toMatchObject({ unsent: [], unsentIds: new Set() });
  expect(await payments()).toHaveLength(2);
});

test("Paying: tapping Confirm twice makes one payment, even if the first has synced in between", async () => {
  const { phone, loan, payments } = await ownerWithALoan();
  const draft = await paymentDraft(phone.store, loan, 110_00);
  const [first, second] = await Promise.all([phone.store.save([draft]), phone.store.save([draft])]);
  await phone.sync();
  expect([second, await phone.store.save([draft])]).toEqual([first, first]);
  expect(await payments()).toMatchObject([{ receiptNo: 1 }]);
});

test("Paying: when storage refuses the write there is an error, and nothing shows or is sent as saved", async () => {
  const { server, phone, loan, payments } = await ownerWithALoan();
  const before = phone.book;
  phone.disk.full = true;
  await expect(phone.pay(loan)).rejects.toMatchObject({ fault: "unwritable" });
  expect(phone.book).toBe(before);
  expect(await payments()).toEqual([]);

  phone.disk.full = false;
  const id = await phone.pay(loan, 20_00);
  await phone.sync();
  expect(server.sync.book.all("entry")).toMatchObject([{ id, receiptNo: 1 }]);
  await assertCachesAreTrue(phone.store);
});

test("one refused draft takes back the others of its save, which the plan's limits count", async () => {
  const { phone, client } = await ownerWithALoan();
  const { store } = phone;
  const loans = Array.from({ length: 20 }, () => loanDraft(store, client));
  await expect(store.save([clientDraft(store, "Bruno"), ...loans])).rejects.toMatchObject({ reason: "loanLimit" });
  await store.save(loans.slice(1));
  expect([phone.book.clients.size, phone.book.loans.size, phone.book.unsent.length]).toEqual([1, 20, 19]);
  await assertCachesAreTrue(store);
});

test("payments keep their order while the phone's clock is behind the server's", async () => {
  const { phone, loan, payments } = await ownerWithALoan();
  phone.clockAheadMs = -3_600_000;
  const ids = [];
  for (let count = 0; count < 8; count++) ids.push(await phone.pay(loan, 1_00));
  expect((await payments()).map(({ id }) => id)).toEqual(ids);
});

test("a clock set back while offline cannot date a payment before its loan was made", async () => {
  const { phone, client } = await ownerWithALoan();
  phone.clockAheadMs = 5 * 86_400_000;
  const startDate = phone.store.today();
  const loan = await phone.addLoan(client, { startDate });
  phone.clockAheadMs = 0;
  await phone.pay(loan);
  expect((await phone.store.loanFile(loan)).entries).toMatchObject([{ paidOn: startDate }]);
});

test("a close keeps its lines, and is listed until the Owner confirms it", async () => {
  const { phone } = await ownerWithALoan();
  const day = phone.store.today();
  const lines = [{ id: "line-of-cash", kind: "collected" as const, amount: 5_00, tender: "cash" as const }];
  await phone.save("cash.close", { memberId: phone.book.me.id, day, lines, counted: 5_00 });
  await phone.restart();
  await phone.save("cash.confirm", { id: phone.book.unconfirmedCloses[0].id, received: 4_00 });

  expect(phone.book.unconfirmedCloses).toEqual([]);
  const { closes } = await phone.store.cashRecords({ from: day, to: day });
  expect(closes).toMatchObject([{ lines, confirmed: { received: 4_00 } }]);
  expect((await phone.store.cashHeadings({ from: addDays(day, 1), to: addDays(day, 9) })).closes).toEqual([]);
});

test("start-up reads no history, and neither a value nor a payment's work grows with the book or its queue", async () => {
  const { phone, loan } = await ownerWithALoan({ plan: "premium" });
  const total = (tally: Map<string, number>) => [...tally.values()].reduce((sum, length) => sum + length, 0);
  async function costsAfterImporting(rows: number, { store, disk }: TestDevice = phone) {
    const clients = Array.from({ length: rows }, (_, row) => clientDraft(store, `Client ${row}`));
    await store.save(clients.flatMap((client) => [client, loanDraft(store, client.body.id)]));
    disk.read.clear();
    await phone.restart();
    expect([...disk.read.keys()].filter((key) => /^(loan|archive|totals|cash)\/|^sent\/\d/.test(key))).toEqual([]);

    disk.read.clear();
    disk.written.clear();
    await phone.pay(loan, 1_00);
    const values = [...disk.stores.values()].flatMap((stored) => [...stored.values()]);
    const longest = Math.max(...values.map(({ length }) => length));
    return { keys: disk.read.size + disk.written.size, written: total(disk.written), longest };
  }

  const small = await costsAfterImporting(200);
  const large = await costsAfterImporting(1000);
  expect(large.keys).toBeLessThanOrEqual(small.keys);
  expect(large.written / small.written).toBeLessThan(1.1);
  expect(large.longest / small.longest).toBeLessThan(1.1);
});
