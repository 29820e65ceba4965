import { expect, test } from "vitest";
import { loansInTab } from "@/lib/loans/list";
import { paidSoFar } from "@/lib/loans/paidSoFar";
import { scheduleLines } from "@/lib/loans/schedule";
import { replayFile, summaryOf } from "@/shared/digest";
import { entry, fileOf, payment } from "./loans";

const TODAY = "2027-03-15";
const after = (...entries) => fileOf({}, [payment("2027-02-15", 35_000), ...entries]);
const writtenOff = after(entry("writeOff", TODAY, 85_000));

test.each([
  ["paid dueToday pending pending", after()],
  ["paid writtenOff writtenOff writtenOff", writtenOff],
  ["paid writtenOff pending pending", after(entry("writeOff", TODAY, 35_000))],
  ["paid renewed renewed renewed", after(entry("renewal", TODAY, 85_000))],
  ["paid cancelled cancelled cancelled", after(entry("cancellation", TODAY))],
])("the schedule says what became of each instalment: %s", (fates, file) => {
  expect(scheduleLines(replayFile(file, TODAY), TODAY).map((line) => line.fate)).toEqual(fates.split(" "));
});

test("a loan that was written off is not listed as paid", () => {
  const loans = [writtenOff, after(payment(TODAY, 85_000))].map(summaryOf);
  expect(loansInTab(loans, "writtenOff", TODAY)).toEqual([loans[0]]);
  expect(loansInTab(loans, "paid", TODAY)).toEqual([loans[1]]);
});

test("what was refunded or forgiven is not counted as paid", () => {
  expect(paidSoFar(writtenOff)).toBe(35_000);
  expect(paidSoFar(after(payment(TODAY, 90_000), entry("refund", TODAY, 5000)))).toBe(120_000);
});
