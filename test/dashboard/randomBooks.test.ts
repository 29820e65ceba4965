import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { readCashBook } from "@/lib/cash/cashBook";
import { cashDayOf, readCashOfDay } from "@/lib/cash/cashDay";
import { FIGURES } from "@/lib/dashboard/figures";
import { readFigureRows } from "@/lib/dashboard/lists";
import { periodFiguresOf, readSnapshot } from "@/lib/dashboard/period";
import { loansToday, todayFiguresOf } from "@/lib/dashboard/today";
import { addDays, FIRST_DAY, startOfMonth } from "@/shared/days";
import { scopeOf, type BookFilter } from "@/shared/digest";
import type { DayRange } from "@/shared/primitives";
import { openDevice, type TestDevice } from "@/test/support/device";
import { MemoryBook } from "@/test/support/memoryBook";
import { change, newId, startTestServer } from "@/test/support/server";
import { replayedFigures, sum } from "./fullReplay";
import { randomLender } from "./randomBook";

const DAY_MS = 86_400_000;
/** A minute before midnight in Bogotá. Each book ends 65 days later, on the last night of March. */
const START = Date.parse("2026-01-26T04:59:00.000Z");

let now = START;
let server: Awaited<ReturnType<typeof startTestServer>>;
const seenAboveZero = new Set<string>();

beforeAll(async () => {
  server = await startTestServer({ clock: () => new Date(now) });
});
afterAll(() => server.stop());

async function homeOf({ store }: TestDevice, range: DayRange, filter: BookFilter) {
  const snapshot = await readSnapshot(store, range, store.today());
  const { book, today } = snapshot;
  const ofToday = todayFiguresOf(loansToday(book, today, scopeOf(filter, book.members)), today);
  const period = periodFiguresOf(snapshot, filter);
  const amounts = Object.fromEntries(Object.entries(ofToday).map(([figure, { amount }]) => [figure, amount]));
  return {
    ...period,
    figures: { ...amounts, ...period.totals, ...period.balance, overdueLoans: ofToday.overdue.loans },
  };
}

describe.each([1, 2, 3])("the book of seed %i", (seed) => {
  let phone: TestDevice;
  let owner, ana;
  let filters: BookFilter[];
  const ranges = (today = phone.store.today()) => [
    { from: startOfMonth(today), to: today },
    { from: addDays(today, -50), to: addDays(today, -9) },
    { from: "2025-01-01", to: today },
  ];

  async function expectFullReplay(device: TestDevice) {
    await device.sync();
    await server.signInAgain(owner);
    const book = new MemoryBook((await owner.pull()).records);
    for (const range of ranges()) {
      for (const filter of filters) {
        const { figures, spans, collectors } = await homeOf(device, range, filter);
        const replayed = replayedFigures(book, device.store.today(), range, filter);
        expect(figures).toMatchObject(replayed);
        expect(sum(spans, (span) => span.collected)).toBe(replayed.collected);
        expect(sum(collectors, (result) => result.collected)).toBe(replayed.collected);
        for (const figure of Object.keys(replayed)) if (replayed[figure] > 0) seenAboveZero.add(figure);
      }
    }
  }

  beforeAll(async () => {
    now = START;
    owner = await server.newBusiness({ timeZone: "America/Bogota" });
    await server.admin("plan", owner.businessId, "premium");
    const areaIds = [newId(), newId()];
    await owner.save(areaIds.map((id) => change("area.save", { id, name: id })));
    ana = await server.addMember(owner, { role: "collector", areaIds });
    const luis = await server.addMember(owner, { role: "collector", areaIds: [areaIds[1]] });
    filters = [
      {},
      { areaId: areaIds[0] },
      { collectorId: luis.memberId },
      { areaId: areaIds[1], collectorId: ana.memberId },
    ];

    phone = await openDevice(server, owner, { now: () => now });
    const act = randomLender(phone, { areaIds, memberIds: [owner, ana, luis].map(({ memberId }) => memberId) }, seed);
    for (let step = 1; step <= 65 * 4 + 3; step++) {
      now += step % 4 === 0 ? DAY_MS : 10;
      await act();
    }
  }, 120_000);

  test("Home equals a full replay: as built, after voids, past midnight, and on a new phone", async () => {
    expect(phone.store.today()).toBe("2026-03-31");
    await expectFullReplay(phone);

    const payments = (await phone.store.cashLines(ranges()[0])).filter(
      (line) => line.kind === "collected" && !line.voided,
    );
    for (const { id, loanId } of payments.slice(-5))
      await phone.save("entry.void", { loanId, entryId: id, reason: "Test" });
    await expectFullReplay(phone);

    now += 120_000;
    expect(phone.store.today()).toBe("2026-04-01");
    await expectFullReplay(phone);
    await expectFullReplay(await openDevice(server, owner, { now: () => now }));
  });

  test("the list behind each figure adds up to it", async () => {
    for (const [index, filter] of filters.slice(0, 3).entries()) {
      const range = ranges()[(index + 1) % 3];
      const { figures } = await homeOf(phone, range, filter);
      for (const figure of FIGURES) {
        const rows = await readFigureRows(phone.store, { figure, ...range, ...filter }, phone.store.today());
        expect(
          sum(rows, (row) => row.amount),
          figure,
        ).toBe(figures[figure]);
      }
    }
  });

  test("the cash book equals every line and every day's close, a held change included", async () => {
    const { store } = phone;
    const allTime = { from: FIRST_DAY, to: store.today() };
    const { memberId, day } = (await store.cashHeadings(allTime)).closes.find(
      (close) => close.memberId !== ana.memberId,
    );
    await server.signInAgain(ana);
    await ana.push([change("cash.record", { kind: "expense", memberId, day, amount: 12_34 })]);
    await phone.sync();

    const whole = await readCashBook(store, allTime);

    expect(whole.flows.held).toBe(-12_34);
    for (const { close, difference } of whole.closes) {
      expect(difference).toBe(
        cashDayOf(await readCashOfDay(store, close.day), close.memberId, close.day).closed.difference,
      );
    }
    const signs = { capitalIn: 1, collected: 1, float: 0 };
    const moved = sum(await store.cashLines(allTime), (line) =>
      line.voided ? 0 : (signs[line.kind] ?? -1) * line.amount,
    );
    expect(whole.closing).toBe(moved + sum(whole.closes, ({ difference }) => difference));

    const [early, late] = await Promise.all([
      readCashBook(store, { from: FIRST_DAY, to: "2026-03-09" }),
      readCashBook(store, { from: "2026-03-10", to: allTime.to }),
    ]);
    expect(late).toMatchObject({ opening: early.closing, closing: whole.closing, profit: whole.profit - early.profit });
  });
});

test("the books had something in every figure that was compared", () => {
  const compared = Object.keys(
    replayedFigures(new MemoryBook(), "2026-01-01", { from: "2026-01-01", to: "2026-01-01" }, {}),
  );
  expect([...seenAboveZero].sort()).toEqual(compared.sort());
});
