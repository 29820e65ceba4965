import fc from "fast-check";
import { expect, test } from "vitest";
import { translator } from "@/lib/i18n";
import { presetDates } from "@/lib/loans/datePresets";
import { valuesOfTerms } from "@/lib/loans/formValues";
import { readLoanForm } from "@/lib/loans/readForm";
import { createFormat } from "@/shared/format";
import { NO_HOLIDAYS } from "@/shared/lending";
import { LANGUAGES } from "@/shared/primitives";
import { anyTerms, fileOf, holds, TERMS } from "./loans";

function read(typed, { terms = TERMS, language = "en", ...context } = {}) {
  const format = createFormat({ language, currencySymbol: "$", timeZone: "UTC", hideZeroCents: false });
  const me = { role: "owner", active: true };
  return readLoanForm(
    { ...valuesOfTerms(terms, format), clientId: "client", ...typed },
    { purpose: { kind: "create" }, me, calendar: NO_HOLIDAYS, t: translator(language), format, ...context },
  );
}

test("opening a loan in the form and saving it changes nothing, in any language", () => {
  const plain = (terms) =>
    JSON.parse(JSON.stringify(terms, (key, value) => (/pct/i.test(key) ? Number(value) : value)));
  holds(anyTerms, fc.constantFrom(...LANGUAGES), (drawn, language) => {
    const unused = {
      ...(drawn.agreedInterest !== undefined && { ratePct: "0", ratePeriod: "month" }),
      ...(drawn.method === "interest_only" && { cashUnit: undefined }),
    };
    const terms = { ...drawn, ...unused };
    const { proposed, errors } = read({}, { terms, language });
    expect(errors).toEqual({});
    expect(plain(proposed.terms)).toEqual(plain(terms));
  });
});

test.each(["es", "pt"])("reads amounts and rates as they are typed in %s", (language) => {
  const termsOf = (principal, rate) => read({ principal, rate }, { language }).proposed.terms;
  expect(termsOf("1.250,75", "2.5")).toMatchObject({ principal: 125_075, ratePct: "2.5" });
  expect(termsOf("50000", "2,5")).toMatchObject({ principal: 5_000_000, ratePct: "2.5" });
});

test.each([
  [{ count: "1201" }, { count: "Enter a whole number from 1 to 1,200." }],
  [{ principal: "1.2.3" }, { principal: expect.stringContaining("1,250.75") }],
  [{ underWay: true, startDate: "" }, { startDate: "Fill this in." }],
  [{ rate: "1001" }, { rate: "Enter a rate from 0 to 1,000%, with up to 4 decimals." }],
  [{ principal: "90000000000" }, { principal: "The total to repay cannot pass $99,999,999,999.99." }],
  [{ quote: "instalment", instalment: "200" }, { instalment: "That repays less than the amount lent." }],
  [{ chargesLate: true, feeKind: "none" }, { feeKind: "Choose a fee, late interest, or both." }],
  [{ underWay: true, paidAs: "paidCount", paidCount: "5" }, { paidCount: "Enter a whole number from 0 to 4." }],
  [
    { underWay: true, paidAs: "paidAmount", paidAmount: "1400.01" },
    { paidAmount: "That is more than the $1,400.00 to repay in all." },
  ],
])("says which limit %j breaks, beside its field", (typed, errors) => {
  expect(read(typed).errors).toEqual(errors);
});

test("a collector's limit and a renewal's balance bound the amount, but not a simulation's", () => {
  const me = { role: "collector", active: true, lendingLimit: 50_000 };
  expect(read({}, { me }).errors).toEqual({ principal: "You can lend up to $500.00." });
  expect(read({}, { me, purpose: { kind: "simulate" } }).errors).toEqual({});
  expect(read({}, { purpose: { kind: "renew", file: fileOf(), balance: 100_001 } }).errors.principal).toContain(
    "$1,000.01",
  );
});

test("a collector cannot back-date a loan by way of the simulator", () => {
  const context = { me: { role: "collector", active: true, lendingLimit: 100_000 }, today: "2027-01-16" };
  expect(read({}, { ...context, purpose: { kind: "simulate" } }).errors).toEqual({});
  expect(read({}, context).errors).toEqual({ startDate: expect.stringContaining("16 Jan 2027") });
});

test("a quoted instalment is not rounded to the cash unit of the last loan", () => {
  const { schedule } = read({ quote: "instalment", instalment: "325", cashUnit: 100_00 }).proposed;
  expect(schedule.map((row) => row.principalDue + row.interestDue)).toEqual([325_00, 325_00, 325_00, 325_00]);
});

test("the 15th and the last day follow each month's length", () => {
  expect(presetDates("middleAndEnd", "2027-01-15", 4)).toEqual([
    "2027-01-31",
    "2027-02-15",
    "2027-02-28",
    "2027-03-15",
  ]);
  expect(presetDates("monthEnd", "2027-01-31", 2)).toEqual(["2027-02-28", "2027-03-31"]);
});
