import { describe, expect, test } from "vitest";
import {
  balanceMovement,
  digestLoan,
  isOpen,
  payingHabit,
  previewPayment,
  promisesOf,
  runningOnTotals,
  scopeOf,
  standingOf,
  summaryOf,
  sumTotals,
} from "@/shared/digest";
import { entry, fileOf, payment, plus, visit } from "./loans";

const NOW = "2027-06-01T00:00:00.000Z";
const concernsOf = (...entries) => (summaryOf(fileOf({}, entries)).concerns ?? []).map((concern) => concern.kind);

describe("concerns", () => {
  const first = payment("2027-02-15", 35_000);
  const twin = payment("2027-02-15", 35_000, { receiptPrefix: "BBB" });

  test("one day and amount from two devices is a likely duplicate until the Owner decides", () => {
    expect(concernsOf(first, payment("2027-02-15", 100), twin)).toEqual(["duplicate"]);
    for (const change of [
      { receiptPrefix: "AAA" },
      { amount: 1 },
      { paidOn: "2027-02-16" },
      { keptAt: NOW },
      { voidedAt: NOW },
    ]) {
      expect(concernsOf(first, { ...twin, ...change })).toEqual([]);
    }
  });

  test("credit, requests, flags and a payment after a cancellation each show once", () => {
    expect(concernsOf(payment("2027-01-15", 100_001))).toEqual(["credit"]);
    const disputed = { ...first, flags: ["futureDate"], voidRequest: { at: NOW, reason: "Wrong client" } };
    expect(concernsOf(disputed)).toEqual(["voidRequest", "futureDate"]);
    expect(concernsOf({ ...disputed, keptAt: NOW })).toEqual([]);
    const mistakenPayoff = payment("2027-01-15", 100_001, { voidRequest: disputed.voidRequest });
    expect(concernsOf(mistakenPayoff)).toEqual(["voidRequest"]);
    for (const flags of [undefined, ["loanCancelled"]]) {
      expect(concernsOf(entry("cancellation", "2027-02-01"), { ...first, flags })).toEqual(["loanCancelled"]);
    }
  });

  test("a payment after a cancellation is credit once kept, and the same last payment twice is only credit", () => {
    expect(concernsOf(entry("cancellation", "2027-02-01"), { ...first, keptAt: NOW })).toEqual(["credit"]);
    const twice = ["AAA", "BBB"].map((receiptPrefix) => payment("2027-01-15", 100_000, { receiptPrefix }));
    expect(concernsOf(...twice)).toEqual(["credit"]);
    expect(concernsOf(...twice, entry("refund", "2027-01-16", 100_000))).toEqual([]);
  });
});

describe("promises", () => {
  const promised = fileOf({}, [
    payment("2027-02-14", 5000),
    visit("2027-02-15", { day: "2027-02-18", amount: 30_000 }),
  ]);
  const statusOn = (file, day) => promisesOf(file, day).map((promise) => promise.status);

  test("are kept by enough money after the visit and by the day", () => {
    expect(statusOn(promised, "2027-02-18")).toEqual(["pending"]);
    const short = plus(promised, payment("2027-02-16", 25_000));
    expect(statusOn(plus(short, payment("2027-02-19", 5000)), "2027-02-19")).toEqual(["broken"]);
    expect(statusOn(plus(short, payment("2027-02-18", 5000)), "2027-02-19")).toEqual(["kept"]);
  });

  test("a promise changed before its day is not broken", () => {
    const again = (day) => plus(promised, visit(day, { day: "2027-02-25", amount: 30_000 }));
    expect(statusOn(again("2027-02-17"), "2027-02-20")).toEqual(["replaced", "pending"]);
    expect(statusOn(again("2027-02-18"), "2027-02-20")).toEqual(["broken", "pending"]);
  });

  test("a standing shows the day's visit, and the promise until its day passes", () => {
    const seen = (day) => {
      const { visited, promise } = standingOf(summaryOf(promised), day);
      return [visited, promise?.day];
    };
    expect(["2027-02-15", "2027-02-18", "2027-02-19"].map(seen)).toEqual([
      ["noMoney", "2027-02-18"],
      [undefined, "2027-02-18"],
      [undefined, undefined],
    ]);
  });
});

test("a client's habit counts instalments on time, late and overdue, and what was written off", () => {
  const running = fileOf({}, [payment("2027-02-14", 35_000, { covers: 1 }), payment("2027-03-25", 35_000)]);
  const lost = fileOf({}, [
    visit("2027-01-20", { day: "2027-01-25", amount: 100 }),
    entry("writeOff", "2027-02-15", 110_000),
  ]);
  expect(payingHabit([running, lost], "2027-04-17")).toEqual({
    onTime: 1,
    late: 1,
    overdue: 1,
    worstDaysLate: 10,
    promisesKept: 0,
    promisesBroken: 1,
    writtenOff: 110_000,
    loansPaid: 0,
  });
});

describe("a preview", () => {
  const preview = (file, paidOn, amount, covers = 0) =>
    previewPayment(file, { paidOn, amount, covers, allocation: "both" });

  test("names the instalments covered and what is still due", () => {
    expect(preview(fileOf(), "2027-03-15", 56_000, 2).receipt).toEqual({
      toPrincipal: 40_000,
      toInterest: 16_000,
      covered: [1, 2],
      partFrom: 2,
      stillDue: 14_000,
      balance: 84_000,
      nextDue: { day: "2027-04-15", amount: 35_000 },
    });
  });

  test("dated before the day a loan was brought in, still counts what it had already paid", () => {
    const file = fileOf({}, [entry("opening", "2027-04-20", 70_000)]);
    expect(preview(file, "2027-04-15", 35_000, 1).receipt).toMatchObject({
      covered: [3, 3],
      stillDue: 0,
      balance: 35_000,
    });
  });

  test("says what later instalments fall to", () => {
    const effect = preview(fileOf({ method: "declining" }), "2027-02-15", 50_000, 1);
    expect(effect).toMatchObject({
      laterInstalment: 26_000,
      closes: false,
      receipt: { extra: 15_000, covered: [1, 1] },
    });
  });

  test("refuses nothing, a closed loan, and a back-dated amount that would turn a later payment into credit", () => {
    const file = fileOf({ fixedTotal: true }, [payment("2027-03-01", 100_000)]);
    expect(preview(file, "2027-03-01", 0).refusal).toBe("nothing");
    expect(preview(file, "2027-02-01", 50_000)).toEqual({ refusal: "tooMuch", most: 40_000 });
    expect(preview(plus(file, payment("2027-03-02", 40_000)), "2027-03-02", 1).refusal).toBe("closed");
  });
});

describe("totals", () => {
  const member = (id) => ({ id, userId: id, role: "collector", active: true, areaIds: ["centro"] });
  const members = [member("ana"), member("beto")];
  const file = fileOf({}, [
    payment("2027-02-15", 35_000),
    payment("2027-03-15", 35_000, { collectorId: "beto", tender: "transfer" }),
    payment("2027-03-16", 5000, { voidedAt: NOW }),
    entry("cancellation", "2027-03-20"),
  ]);
  file.loan.handedOver = { memberId: "ana", day: "2027-01-15", tender: "cash" };
  file.loan.renews = { loanId: "earlier", balance: 20_000 };
  const totals = digestLoan(file).totals.map((total) => ({ ...total, areaId: "centro", collectorId: "ana" }));
  const year = { from: "2027-01-01", to: "2027-12-31" };
  const sumFor = (filter) => sumTotals(totals, year, scopeOf(filter, members));

  test("collections go by who took the money, and balances by whose route it is", () => {
    expect(sumFor({})).toMatchObject({ collected: 70_000, paymentCount: 2, handedOver: 80_000, scheduled: 70_000 });
    expect(sumFor({ collectorId: "ana" })).toMatchObject({ collected: 35_000, netCash: -45_000, lent: 100_000 });
    expect(sumFor({ collectorId: "beto" })).toMatchObject({ byTransfer: 35_000, netCash: 0, lent: 0, scheduled: 0 });
    expect(sumFor({ areaId: "norte" })).toMatchObject({ collected: 0, lent: 0 });
    expect(balanceMovement(totals, { ...year, from: "2027-03-01" }, scopeOf({ collectorId: "ana" }, members))).toEqual({
      opening: 75_000,
      lent: 0,
      repaid: 25_000,
      lost: 50_000,
      closing: 0,
    });
  });

  test("an interest-only loan goes on falling due after its last entry", () => {
    const running = digestLoan(
      fileOf({ method: "interest_only" }, [payment("2027-05-20", 40_000, { allocation: "interest_first" })]),
    );
    const range = { from: "2027-06-01", to: "2027-08-31" };
    expect(sumTotals([...running.totals, ...runningOnTotals(running.summary, range)], range).scheduled).toBe(30_000);
  });

  test("a deleted loan counts in none", () => {
    const deleted = { loan: { ...file.loan, deletedAt: NOW }, entries: [] };
    expect(digestLoan(deleted)).toMatchObject({ lines: [], totals: [] });
    expect(isOpen(deleted)).toBe(false);
  });
});
