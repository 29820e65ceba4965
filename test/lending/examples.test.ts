import { expect, test } from "vitest";
import { buildSchedule, replayLoan, termsProblem } from "@/shared/lending";
import examples from "./examples.json";

test.each(examples)("$name", ({ terms, calendar, events, asOf, expected }) => {
  const dueDates = buildSchedule(terms, calendar).map((instalment) => instalment.dueDate);
  expect(termsProblem(terms, dueDates)).toBeUndefined();
  expect(replayLoan({ ...terms, dueDates }, events, asOf)).toMatchObject(expected);
});
