import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, FIRST_DAY, LAST_DAY } from "@/shared/days";
import {
  balanceMovement,
  comingInstalments,
  digestLoan,
  duesOf,
  replayFile,
  replayToday,
  standingOf,
  summaryOf,
  sumTotals,
} from "@/shared/digest";
import { unpaidOf } from "@/shared/lending";
import { anyHistory, CALENDAR, fileOf, holds, payment } from "./loans";

const stored = (file) => JSON.parse(JSON.stringify(summaryOf(file)));

test("a stored summary equals a full replay on every later day", () => {
  holds(anyHistory, fc.oneof(fc.nat(3), fc.nat(60), fc.nat(1500)), ({ file, day }, wait) => {
    const today = addDays(day, wait);
    const { count, paidCount, collected, expected, ...balances } = standingOf(stored(file), today);
    const { instalments, payments, ...state } = replayFile(file, today);
    expect(state).toMatchObject(balances);
    expect(duesOf(stored(file), today)).toEqual({ amountDue: state.amountDue, collected, expected });
    expect([count, paidCount]).toEqual([instalments.length, instalments.filter((row) => row.status === "paid").length]);
    const todays = payments.filter(({ event }) => event.paidOn === today);
    expect(collected).toBe(todays.reduce((sum, { event }) => sum + event.amount, 0));
    expect(expected >= state.amountDue && expected <= state.amountDue + collected).toBe(true);
  });
});

test("a summary knows the coming instalments", () => {
  holds(anyHistory, fc.nat(60), ({ file, day }, ahead) => {
    const range = { from: day, to: addDays(day, ahead) };
    const { instalments, closed } = replayFile(file, range.to);
    const coming = instalments.filter(
      (row) => !closed && unpaidOf(row) && row.dueDate >= day && row.dueDate <= range.to,
    );
    expect(comingInstalments(stored(file), range)).toEqual(
      coming.map((row) => ({ seq: row.seq, day: row.dueDate, amount: unpaidOf(row) })),
    );
  });
});

test("opening + lent − repaid − lost is the outstanding principal", () => {
  holds(anyHistory, fc.nat(100), ({ file, day }, back) => {
    const { totals } = digestLoan(file);
    const { closing } = balanceMovement(totals, { from: addDays(day, -back), to: day });
    expect(closing).toBe(replayFile(file, day).outstandingPrincipal);
    const { collected, principal, interest, charges, credit } = sumTotals(totals, { from: FIRST_DAY, to: LAST_DAY });
    expect(principal + interest + charges + credit).toBe(collected);
  });
});

test("a loan that owes only a late fee stays open", () => {
  const file = fileOf({ count: 1, lateCharges: { graceDays: 0, fee: { amount: 500 } } }, [
    payment("2027-02-16", 110_000),
  ]);
  expect(standingOf(stored(file), "2027-06-01")).toMatchObject({ status: "active", amountDue: 500, payoff: 500 });
});

test("a slow clock hides no payment", () => {
  const file = fileOf({}, [payment("2027-02-17", 35_000, { covers: 1 })]);
  const owed = { status: "active", amountDue: 0, balance: 105_000 };
  expect(standingOf(stored(file), "2027-02-16")).toMatchObject({ ...owed, collected: 35_000 });
  expect(replayToday(file, "2027-02-16")).toMatchObject(owed);
});

test("a day's expected amount is what was due before its payments, and starts again at midnight", () => {
  const summary = stored(fileOf({}, [payment("2027-03-15", 30_000), payment("2027-03-15", 10_000)]));
  expect(standingOf(summary, "2027-03-15")).toMatchObject({ expected: 70_000, collected: 40_000, amountDue: 30_000 });
  expect(standingOf(summary, "2027-03-16")).toMatchObject({ expected: 30_000, collected: 0, overdueAmount: 30_000 });
});

test("a daily loan's summary is a few hundred bytes", () => {
  const file = fileOf({ frequency: "daily", count: 60, skipHolidays: true }, [payment("2027-01-16", 2000)], CALENDAR);
  expect(JSON.stringify(summaryOf(file)).length).toBeLessThan(550);
});
