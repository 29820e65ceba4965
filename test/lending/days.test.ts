import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, addMonths, dayOf, daysBetween, endOfMonth, instantAt, startOfWeek, weekdayOf } from "@/shared/days";
import { dayCountedFrom, startOfDay } from "@/shared/zonedDays";

test("days cross months, years and leap days", () => {
  expect([addDays("2028-02-28", 2), addDays("2027-01-01", -1)]).toEqual(["2028-03-01", "2026-12-31"]);
  expect(daysBetween("2028-01-01", "2029-01-01")).toBe(366);
  expect([weekdayOf("2027-01-17"), startOfWeek("2027-01-17")]).toEqual([7, "2027-01-11"]);
  expect([-2, 1, 13].map((count) => addMonths("2027-01-31", count))).toEqual([
    "2026-11-30",
    "2027-02-28",
    "2028-02-29",
  ]);
  expect(endOfMonth("2027-12-05")).toBe("2027-12-31");
});

test.each([
  ["2027-04-01T01:30:00.000Z", "America/Bogota", "2027-03-31"],
  ["2027-04-01T04:59:59.999Z", "America/Bogota", "2027-03-31"],
  ["2027-04-01T05:00:00.000Z", "America/Bogota", "2027-04-01"],
  ["2027-03-31T18:14:59.999Z", "Asia/Kathmandu", "2027-03-31"],
  ["2027-03-31T18:15:00.000Z", "Asia/Kathmandu", "2027-04-01"],
])("%s in %s is %s", (instant, zone, day) => {
  expect(dayOf(instant, zone)).toBe(day);
});

test("a day counted from a known midnight is the time zone's own, across every change of the clocks", () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf("timeZone"), ...Array(50).fill("Antarctica/Troll"));
  const cases = fc.tuple(zones, fc.nat(365), fc.integer({ min: -90 * 1440, max: 90 * 1440 }));
  const answered = fc.sample(fc.noBias(cases), { seed: 7, numRuns: 600 }).filter(([timeZone, days, minutes]) => {
    const day = addDays("2027-01-01", days);
    const at = startOfDay(day, timeZone);
    const instant = instantAt(Date.parse(at) + minutes * 60_000);
    const counted = dayCountedFrom({ timeZone, day, at }, instant);
    expect([undefined, dayOf(instant, timeZone)]).toContain(counted);
    return counted;
  });
  expect(answered.length).toBeGreaterThan(250);
});
