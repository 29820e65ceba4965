import { beforeEach, describe, expect, test, vi } from "vitest";
import { readCashBook } from "@/lib/cash/cashBook";
import { cashDayOf, closeDraft, doubledFloatOf, readCashOfDay } from "@/lib/cash/cashDay";
import { cashCloseId, type CashEntryKind } from "@/shared/records";
import { openDevice, type TestDevice } from "@/test/support/device";
import { MemoryServer } from "@/test/support/memoryServer";
import { openTeam } from "@/test/support/team";

const [MONDAY, TUESDAY, WEDNESDAY] = ["2026-03-02", "2026-03-03", "2026-03-04"];

const itIs = (day: string) => vi.setSystemTime(`${day}T15:00:00.000Z`);
const cashBookOf = ({ store }: TestDevice, from: string, to = from) => readCashBook(store, { from, to });

/** Today's cash of a member, as the Owner's phone handles it. */
function dayOf(phone: TestDevice, memberId = phone.book.me.id) {
  const day = phone.store.today();
  const read = async () => cashDayOf(await readCashOfDay(phone.store, day), memberId, day);
  return {
    read,
    note: (kind: CashEntryKind, amount: number, more = {}) =>
      phone.save("cash.record", { kind, amount, memberId, day, ...more }),
    async count(counted: number) {
      await phone.store.save([closeDraft(await read(), counted)]);
      await phone.save("cash.confirm", { id: cashCloseId(memberId, day), received: counted });
    },
  };
}

beforeEach(() => {
  itIs(MONDAY);
  return () => vi.useRealTimers();
});

describe("a lender who works alone puts in 5,000, lends 1,000 and collects 110, of which 10 is interest", () => {
  let phone: TestDevice, loan: string, day: ReturnType<typeof dayOf>;
  beforeEach(async () => {
    const server = new MemoryServer();
    phone = await openDevice(server, server.owner);
    day = dayOf(phone);
    await day.note("capitalIn", 5000_00);
    loan = await phone.addLoan(await phone.addClient("Inés"));
    await phone.pay(loan);
  });

  test.each([
    ["what was collected", 110_00, 1000_00],
    ["an empty pocket", 0, 890_00],
    ["the whole box", 4110_00, 5000_00],
  ])("counting %s, with no float, makes no money", async (_, counted, fromBox) => {
    await day.count(counted);
    expect((await day.read()).closed).toMatchObject({ difference: 0, fromBox });
    expect(await cashBookOf(phone, MONDAY)).toMatchObject({ closing: 4110_00, profit: 10_00 });
  });

  test("a payment and a loan after the count leave the day neither short nor over", async () => {
    await day.note("float", 1000_00);
    await day.count(110_00);
    await phone.pay(loan, 110_00, { covers: 1 });
    expect((await day.read()).closed).toMatchObject({ difference: 0, fromBox: -110_00 });
    expect(await cashBookOf(phone, MONDAY)).toMatchObject({ closing: 4220_00, profit: 20_00 });
    await phone.addLoan(await phone.addClient("Bruno"));
    expect(await cashBookOf(phone, MONDAY)).toMatchObject({ closing: 3220_00, profit: 20_00 });
  });

  test("a short count is a loss, and is not lost again as the expenses that explain it", async () => {
    await day.note("float", 1000_00);
    await day.count(80_00);
    const result = { closing: 4080_00, profit: -20_00 };
    expect(await cashBookOf(phone, MONDAY)).toMatchObject({ ...result, parts: { short: -30_00 } });
    await day.note("expense", 5_00, { category: "fuel" });
    await day.note("expense", 21_00, { category: "food" });
    expect(await cashBookOf(phone, MONDAY)).toMatchObject({
      ...result,
      parts: { short: -4_00 },
      spending: [
        { category: "food", amount: 21_00 },
        { category: "fuel", amount: 5_00 },
      ],
    });
  });
});

describe("a collector's count", () => {
  let team: Awaited<ReturnType<typeof openTeam>>;
  const today = () => dayOf(team.owner, team.collectorId);
  beforeEach(async () => {
    const server = new MemoryServer();
    team = await openTeam(server, server);
  });

  test("is over by a float that nobody noted, which is no profit", async () => {
    await team.collector.pay(team.loan);
    await team.meet();
    await today().count(610_00);
    expect(await cashBookOf(team.owner, MONDAY)).toMatchObject({ closes: [{ difference: 500_00 }], profit: 10_00 });
  });

  test("makes good an earlier short one, and no more", async () => {
    await today().note("float", 100_00);
    await today().count(70_00);
    for (const day of [TUESDAY, WEDNESDAY]) {
      itIs(day);
      await today().count(20_00);
    }
    const books = await Promise.all([MONDAY, TUESDAY, WEDNESDAY].map((day) => cashBookOf(team.owner, day)));
    expect(books.map(({ profit }) => profit)).toEqual([-30_00, 20_00, 10_00]);
  });

  test("is warned of a float that the Owner and the collector both noted", async () => {
    await today().note("float", 200_00);
    expect(doubledFloatOf(await today().read())).toBeUndefined();
    await dayOf(team.collector).note("float", 200_00);
    await team.meet();
    const { id } = doubledFloatOf(await today().read());
    await team.owner.save("cash.void", { id, reason: "Noted twice" });
    expect(doubledFloatOf(await today().read())).toBeUndefined();
  });
});
