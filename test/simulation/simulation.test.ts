import { beforeAll, expect, test } from "vitest";
import { PLANTED_FAULTS } from "./network";
import { simulate, type SeedResult } from "./simulate";

let results: SeedResult[];
beforeAll(async () => {
  results = await simulate([0, 1, 2, 3, 4], { 3: PLANTED_FAULTS.swallowedPayments, 4: PLANTED_FAULTS.skippedEntries });
}, 300_000);

test.each([0, 1, 2])("seed %i ends with every payment exactly once, and every phone in agreement", (seed) => {
  expect(results[seed].failure).toBeUndefined();
  expect(results[seed].tally.payments).toBeGreaterThan(5);
});

test("planted faults are caught", () => {
  expect(results[3].failure).toMatch(/Payment \w+ of phone \d is on the server 0 times/);
  expect(results[4].failure).toMatch(/'entry \w+': null/);
});
