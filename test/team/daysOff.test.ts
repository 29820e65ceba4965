import { expect, test } from "vitest";
import { loansDueOnDaysOff } from "@/lib/team/daysOff";
import { bookOf, client, loan } from "@/test/route/book";

test("an interest-only loan clashes with a rest day only by the instalments that it has, which can be moved", () => {
  const book = bookOf([client("ana")], [loan("loan", "ana", { method: "interest_only", skipHolidays: true })]);
  const clashing = (weekday: number, today: string) =>
    loansDueOnDaysOff({ ...book, calendar: { holidays: [], restWeekdays: [weekday] } }, today);
  // Its last date is Saturday 15 May. Running on, it would meet a Sunday on 15 August.
  expect(clashing(6, "2027-02-01")).toEqual(["loan"]);
  expect(clashing(7, "2027-02-01")).toEqual([]);
  expect(clashing(7, "2027-07-20")).toEqual(["loan"]);
});
