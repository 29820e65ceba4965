import fc from "fast-check";
import { expect, test } from "vitest";
import { buildSchedule, NO_HOLIDAYS, quotedTerms, termsProblem, trueYearlyRate } from "@/shared/lending";
import { roundOf } from "@/shared/lending/exact";
import { holds, TERMS } from "./loans";

const scheduleOf = (changes) => buildSchedule({ ...TERMS, ...changes }, NO_HOLIDAYS);
const amountsOf = (changes) => scheduleOf(changes).map((row) => row.principalDue + row.interestDue);
const halfUp = (top, bottom) => Number((2n * top + bottom) / (2n * bottom));

test("rounding equals exact arithmetic on both sides of 2^53", () => {
  const upTo = (max) => fc.integer({ min: 1, max });
  holds(upTo(1e13), fc.oneof(upTo(2000), upTo(1e9)), upTo(4e8), (a, b, divisor) => {
    const exact = halfUp(BigInt(a) * BigInt(b), BigInt(divisor));
    fc.pre(Number.isSafeInteger(exact));
    expect(roundOf(a, b, divisor)).toBe(exact);
  });
});

test("the compound payment equals its formula in exact arithmetic", () => {
  const principals = fc.oneof(fc.integer({ min: 10_000, max: 1e8 }), fc.integer({ min: 1e11, max: 1e12 }));
  holds(
    principals,
    fc.integer({ min: 1, max: 200_000 }),
    fc.integer({ min: 2, max: 400 }),
    (principal, rate, count) => {
      const [grown, flat] = [BigInt(1_000_000 + rate) ** BigInt(count), 1_000_000n ** BigInt(count)];
      const level = halfUp(BigInt(principal) * BigInt(rate) * grown, 1_000_000n * (grown - flat));
      expect(amountsOf({ method: "compound", principal, count, ratePct: (rate / 10_000).toFixed(4) })[0]).toBe(level);
    },
  );
});

test("100.00 over 360 is 0.27 each, then 3.07", () => {
  expect(amountsOf({ principal: 10_000, ratePct: "0", count: 360 }).slice(-2)).toEqual([27, 307]);
});

test("a cash unit rounds through the principal, and the last instalment takes the remainder", () => {
  expect(amountsOf({ count: 3, cashUnit: 1000 })).toEqual([43_000, 43_000, 44_000]);
  expect(amountsOf({ count: 3, cashUnit: 1000, method: "declining" })).toEqual([43_000, 40_000, 37_070]);
  // Rounding 150.00 up to 200.00 would leave nothing for the last.
  expect(amountsOf({ principal: 60_000, ratePct: "0", cashUnit: 10_000 })).toEqual([10_000, 10_000, 10_000, 30_000]);
});

test("the three ways to quote a loan give the same terms", () => {
  const basics = { ...TERMS, principal: 50_000_000, count: 24 };
  for (const quote of [{ pctOfWhole: "20" }, { instalment: 2_500_000 }, { total: 60_000_000 }]) {
    expect(quotedTerms(basics, quote)).toMatchObject({ method: "flat", agreedInterest: 10_000_000, fixedTotal: true });
  }
  expect(quotedTerms(basics, { instalment: 2_000_000 })).toBeUndefined();
});

test.each([
  ["principal", { principal: 0 }],
  ["count", { count: 1201 }],
  ["rate", { ratePct: "1000.0001" }],
  ["rate", { ratePct: "1.00001" }],
  ["total", { principal: 9_000_000_000_000 }],
  ["total", { principal: 9_000_000_000_000, count: 1200, method: "compound", ratePct: "1000", ratePeriod: "day" }],
  ["quote", { method: "declining", agreedInterest: 100 }],
  ["firstDueDate", { firstDueDate: "2027-01-14" }],
  ["customDates", { frequency: "custom" }],
  ["customDates", { frequency: "custom", count: 2, customDates: ["2027-02-01", "2027-02-01"] }],
  ["customDates", { frequency: "custom", count: 1, customDates: ["2027-01-14"] }],
  ["tooLong", { startDate: "2199-11-01" }],
  ["cashUnit", { cashUnit: 100_000 }],
  ["lateCharges", { lateCharges: { graceDays: 2 } }],
  [undefined, { count: 1200, ratePct: "1000" }],
])("names the broken limit: %s", (problem, changes) => {
  expect(termsProblem({ ...TERMS, ...changes })).toBe(problem);
});

test("stored due dates may lie later than the terms give only when holidays are skipped", () => {
  const terms = { ...TERMS, count: 1 };
  expect(termsProblem(terms, ["2027-02-16"])).toBe("dueDates");
  expect(termsProblem({ ...terms, skipHolidays: true }, ["2027-02-16"])).toBeUndefined();
  expect(termsProblem({ ...terms, skipHolidays: true }, ["2027-02-14"])).toBe("dueDates");
});

test("the true yearly rate compounds over the real dates", () => {
  const rateOf = (changes) => trueYearlyRate(TERMS, scheduleOf(changes));
  expect(rateOf({ ratePct: "0" })).toBe(0);
  expect(rateOf({ count: 1, firstDueDate: "2028-01-15" })).toBeCloseTo(10, 6);
  const weekly = { method: "declining", ratePct: "1", ratePeriod: "week", frequency: "weekly" };
  expect(rateOf(weekly)).toBeCloseTo((1.01 ** (365 / 7) - 1) * 100, 6);
  expect(rateOf({ count: 1, firstDueDate: TERMS.startDate })).toBeUndefined();
});
