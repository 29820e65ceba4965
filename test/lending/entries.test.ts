import { describe, expect, test } from "vitest";
import { replayFile } from "@/shared/digest";
import { amountForInstalments, datesOffHolidays, datesShiftedTo, NO_HOLIDAYS, unpaidOf } from "@/shared/lending";
import { entry, fileOf, payment, plus } from "./loans";

// Every figure here was worked out by hand, on 1,000.00 lent on 15 January in four monthly instalments of 350.00.

const parts = ({ toPrincipal, toInterest, toCharges, toCredit }) => [toPrincipal, toInterest, toCharges, toCredit];
const lastParts = (file) => parts(replayFile(file).movements.at(-1));

describe("late charges", () => {
  // 3% a month on 350.00 is 0.35 a day.
  const lateCharges = { graceDays: 3, fee: { amount: 1000 }, interest: { ratePct: "3", ratePeriod: "month" } };
  const late = fileOf({ lateCharges });

  test("begin after the grace days, with one fee for each instalment and interest by days", () => {
    const chargesOn = (day) => replayFile(late, day).charges;
    expect(["2027-02-18", "2027-02-19", "2027-02-28", "2027-03-20"].map(chargesOn)).toEqual([0, 1035, 1350, 3120]);
    expect(replayFile(late, "2027-03-01")).toMatchObject({ amountDue: 36_385, payoff: 116_385, balance: 141_385 });
  });

  test("a percentage is of what is unpaid when the grace ends", () => {
    const file = fileOf({ lateCharges: { graceDays: 3, fee: { pct: "5" } } }, [payment("2027-02-18", 15_000)]);
    expect(replayFile(file, "2027-03-01").charges).toBe(1000);
  });

  test("are paid after what is due, and never cause another", () => {
    const file = plus(late, payment("2027-02-28", 35_350, { covers: 2 }));
    expect(lastParts(file)).toEqual([25_000, 10_000, 350, 0]);
    expect(replayFile(file, "2027-03-14")).toMatchObject({ status: "active", charges: 1000, amountDue: 1000 });
  });

  test("join the amount for instalments once every due one is covered", () => {
    const state = replayFile(late, "2027-03-20");
    expect([1, 2, 3].map((count) => amountForInstalments(state, count))).toEqual([35_000, 73_120, 108_120]);
  });

  test("an on-time payment that syncs late removes them, and their waiver then gives no credit", () => {
    const waived = plus(late, entry("waiver", "2027-02-28", 1350));
    expect(replayFile(waived)).toMatchObject({ charges: 0, amountDue: 35_000 });
    expect(replayFile(plus(waived, payment("2027-02-15", 35_000)))).toMatchObject({ amountDue: 0, credit: 0 });
  });

  test("a charge that was both paid and waived is owed back", () => {
    const file = plus(late, payment("2027-02-28", 36_350), entry("waiver", "2027-02-28", 1350));
    expect(replayFile(file)).toMatchObject({ status: "active", credit: 1350 });
  });

  test("are not made on instalments that an opening amount covers", () => {
    const file = plus(late, entry("opening", "2027-04-01", 70_000));
    expect(replayFile(file)).toMatchObject({ status: "active", charges: 0, balance: 70_000 });
  });
});

describe("entries that bring no cash", () => {
  test("an opening amount covers instalments in order, even above the payoff", () => {
    const state = replayFile(fileOf({}, [entry("opening", "2027-01-20", 112_000)]));
    expect(state.instalments.map(unpaidOf)).toEqual([0, 0, 0, 28_000]);
    expect(state).toMatchObject({ outstandingPrincipal: 20_000, payments: [] });
  });

  test("a discount gives up interest first, and a write-off splits like a payment", () => {
    expect(lastParts(fileOf({}, [entry("discount", "2027-02-15", 14_000)]))).toEqual([4000, 10_000, 0, 0]);
    expect(lastParts(fileOf({}, [entry("writeOff", "2027-02-15", 14_000)]))).toEqual([10_000, 4000, 0, 0]);
    const early = fileOf({ fixedTotal: true }, [entry("discount", "2027-01-20", 25_000)]);
    expect(replayFile(early)).toMatchObject({ outstandingPrincipal: 100_000, payoff: 115_000 });
  });

  test.each(["renewal", "writeOff", "discount"])("a payment that syncs after a %s becomes credit", (kind) => {
    const closed = fileOf({}, [entry(kind, "2027-03-01", 115_000)]);
    expect(replayFile(closed)).toMatchObject({ status: "paid", credit: 0, closed: { by: kind } });
    expect(replayFile(plus(closed, payment("2027-02-15", 35_000)))).toMatchObject({ status: "paid", credit: 35_000 });
  });

  test("voiding a payment from before a renewal leaves it owed on the old loan", () => {
    const voided = payment("2027-02-15", 35_000, { voidedAt: "2027-03-02T00:00:00.000Z" });
    expect(replayFile(fileOf({}, [voided, entry("renewal", "2027-03-01", 80_000)])).payoff).toBe(35_000);
  });

  test("a cancelled loan owes nothing from that day, and a later payment stands as credit", () => {
    const file = fileOf({}, [
      payment("2027-02-15", 35_000),
      entry("cancellation", "2027-03-01"),
      payment("2027-03-15", 35_000),
    ]);
    expect(replayFile(file, "2027-02-28").outstandingPrincipal).toBe(75_000);
    const state = replayFile(file, "2027-06-01");
    expect(state).toMatchObject({ status: "cancelled", outstandingPrincipal: 0, amountDue: 0, credit: 35_000 });
    expect(state.instalments.map((row) => row.status)).not.toContain("overdue");
  });
});

test("a refund uses up credit, and one with no credit behind it is shown", () => {
  const refund = entry("refund", "2027-01-20", 3000);
  expect(replayFile(fileOf({}, [payment("2027-01-15", 105_000), refund])).credit).toBe(2000);
  expect(replayFile(fileOf({}, [refund]))).toMatchObject({ credit: 0, overRefunded: 3000 });
});

describe("an interest-only loan", () => {
  const loan = fileOf({ method: "interest_only", count: 2, startDate: "2026-12-31" });
  const rows = (state) => state.instalments.map((row) => [row.dueDate, row.principalDue, row.interestDue]);

  test("asks for the principal with the last, and then goes on adding interest", () => {
    expect(rows(replayFile(loan, "2027-02-28"))).toHaveLength(2);
    const state = replayFile(loan, "2027-04-15");
    expect(rows(state)).toEqual([
      ["2027-01-31", 0, 10_000],
      ["2027-02-28", 100_000, 10_000],
      ["2027-03-31", 0, 10_000],
      ["2027-04-30", 0, 10_000],
    ]);
    expect(state).toMatchObject({ amountDue: 130_000, interestDue: 30_000, payoff: 135_000 });
  });

  test("charges only on the principal that remains, from the day it is paid", () => {
    const file = plus(loan, payment("2027-04-15", 90_000, { allocation: "interest_first" }));
    expect(rows(replayFile(file, "2027-05-01")).slice(3)).toEqual([
      ["2027-04-30", 0, 7000],
      ["2027-05-31", 0, 4000],
    ]);
    const paid = replayFile(plus(file, payment("2027-04-30", 47_000)), "2030-01-01");
    expect([paid.status, paid.credit, paid.instalments.length]).toEqual(["paid", 0, 4]);
  });
});

describe("moved dates", () => {
  const moved = (file, day, dates) => plus(file, entry("datesMoved", day, undefined, { dates }));
  const dueDates = (file) => replayFile(file).instalments.map((row) => row.dueDate);

  test("change when instalments fall due, while interest is earned as before", () => {
    const file = fileOf({}, [payment("2027-02-15", 35_000)]);
    const dates = datesShiftedTo(file.loan.terms, replayFile(file, "2027-03-01"), NO_HOLIDAYS, "2027-03-31");
    const shifted = moved(file, "2027-03-01", dates);
    expect(dueDates(shifted)).toEqual(["2027-02-15", "2027-03-31", "2027-04-30", "2027-05-31"]);
    expect(replayFile(shifted, "2027-03-20")).toMatchObject({ status: "active", amountDue: 0, payoff: 86_613 });
    expect(replayFile(file, "2027-03-20").payoff).toBe(86_613);
  });

  test("leave an instalment that is already due", () => {
    expect(dueDates(moved(fileOf(), "2027-02-20", [{ seq: 1, dueDate: "2027-03-01" }]))[0]).toBe("2027-02-15");
  });

  test("a new holiday slides a daily loan, and moves one date of a weekly one", () => {
    const calendar = { holidays: ["2027-01-17", "2027-01-22"], restWeekdays: [] };
    const offHolidays = (frequency) => datesOffHolidays(replayFile(fileOf({ frequency })), calendar, "2027-01-15");
    expect(offHolidays("daily").map((date) => date.dueDate)).toEqual(["2027-01-18", "2027-01-19", "2027-01-20"]);
    expect(offHolidays("weekly")).toEqual([{ seq: 1, dueDate: "2027-01-23" }]);
  });
});
