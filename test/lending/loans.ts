import fc from "fast-check";
import { addDays } from "@/shared/days";
import { replayFile } from "@/shared/digest";
import {
  ALLOCATIONS,
  amountForInstalments,
  datesShiftedTo,
  dueDatesOf,
  FREQUENCIES,
  METHODS,
  NO_HOLIDAYS,
  RATE_PERIODS,
  termsProblem,
} from "@/shared/lending";

/** 1,000.00 at 10% a month, flat, in four instalments of 350.00 on the 15th from February. */
export const TERMS = {
  principal: 100_000,
  ratePct: "10",
  ratePeriod: "month",
  method: "flat",
  frequency: "monthly",
  count: 4,
  startDate: "2027-01-15",
  skipHolidays: false,
};
export const CALENDAR = { holidays: ["2027-01-20", "2027-02-15", "2027-03-03"], restWeekdays: [7] };

let entryCount = 0;

/** Entries of one day replay in the order in which they were made. */
export function entry(kind, paidOn, amount?, more = {}) {
  const id = `entry-${String(++entryCount).padStart(8, "0")}`;
  const made = { type: "entry", id, loanId: "loan", kind, paidOn, paidAt: `${paidOn}T15:00:00.000Z`, ...more };
  return amount === undefined ? made : { ...made, amount };
}

export const payment = (paidOn, amount, more = {}) =>
  entry("payment", paidOn, amount, {
    allocation: "both",
    collectorId: "ana",
    tender: "cash",
    receiptPrefix: "AAA",
    ...more,
  });

export const visit = (day, promise?) => ({
  type: "entry",
  kind: "visit",
  id: `visit-${++entryCount}`,
  day,
  at: `${day}T12:00:00.000Z`,
  outcome: "noMoney",
  promise,
});

export function fileOf(changes = {}, entries = [], calendar = NO_HOLIDAYS) {
  const terms = { ...TERMS, ...changes };
  const createdAt = "2027-01-15T12:00:00.000Z";
  return { loan: { id: "loan", clientId: "client", createdAt, terms, dueDates: dueDatesOf(terms, calendar) }, entries };
}

export const plus = (file, ...entries) => ({ ...file, entries: [...file.entries, ...entries] });

const sometimes = (arbitrary) => fc.oneof(fc.constant(undefined), fc.constant(undefined), arbitrary);
const percent = fc.oneof(
  fc.constantFrom("0", "3", "10", "20"),
  fc.nat(300_000).map((millionths) => (millionths / 10_000).toFixed(4)),
);

const lateCharges = fc.record({
  graceDays: fc.nat(5),
  fee: fc.oneof(
    fc.constant(undefined),
    fc.record({ amount: fc.integer({ min: 1, max: 5000 }) }),
    fc.record({ pct: percent }),
  ),
  interest: fc.option(fc.record({ ratePct: percent, ratePeriod: fc.constantFrom("month", "year") }), {
    nil: undefined,
  }),
});

export const anyTerms = fc
  .record({
    principal: fc.oneof(...[300, 100_000_000, 500_000_000_000].map((max) => fc.integer({ min: 1, max }))),
    ratePct: percent,
    ratePeriod: fc.constantFrom(...RATE_PERIODS),
    method: fc.constantFrom(...METHODS),
    frequency: fc.constantFrom(...FREQUENCIES),
    gaps: fc.array(fc.integer({ min: 1, max: 45 }), { minLength: 1, maxLength: 30, size: "max" }),
    skipHolidays: fc.boolean(),
    firstGap: sometimes(fc.nat(40)),
    agreedShare: sometimes(fc.nat(60)),
    fixedTotal: sometimes(fc.constant(true)),
    cashUnit: sometimes(fc.constantFrom(5, 100, 10_000)),
    lateCharges: sometimes(lateCharges),
  })
  .map(({ gaps, firstGap, agreedShare, ...drawn }) => {
    const terms = { ...drawn, count: gaps.length, startDate: TERMS.startDate };
    let day = addDays(terms.startDate, -1);
    if (terms.frequency === "custom") terms.customDates = gaps.map((gap) => (day = addDays(day, gap)));
    else if (firstGap !== undefined) terms.firstDueDate = addDays(terms.startDate, firstGap);
    if (terms.method === "flat" && agreedShare !== undefined) {
      terms.agreedInterest = Math.round((terms.principal * agreedShare) / 100);
    }
    return terms;
  })
  .filter((terms) => !termsProblem(terms));

const RARE_KINDS = ["opening", "renewal", "writeOff", "discount", "waiver", "refund", "datesMoved", "cancellation"];

export const anyStep = fc.record({
  kind: fc.oneof({ weight: 4, arbitrary: fc.constant("payment") }, fc.constantFrom(...RARE_KINDS)),
  wait: fc.oneof(fc.nat(2), fc.nat(45)),
  size: fc.constantFrom("cent", "due", "due", "instalments", "instalments", "small", "small", "share", "payoff"),
  thousandths: fc.integer({ min: 1, max: 1100 }),
  allocation: fc.constantFrom(...ALLOCATIONS),
  covers: fc.nat(4),
});

/** Sizes the entry from what the loan owes that day, as a person would. */
export function entryFor(file, day, { kind, size, thousandths, allocation, covers }) {
  const state = replayFile(file, day);
  if (kind === "cancellation") return entry(kind, day);
  if (kind === "datesMoved") {
    const dates = datesShiftedTo(file.loan.terms, state, CALENDAR, addDays(day, 1 + (thousandths % 60)));
    return entry(kind, day, undefined, { dates });
  }
  const sizes = {
    cent: 1,
    due: state.amountDue,
    instalments: amountForInstalments(state, covers),
    small: (state.payoff * thousandths) / 10_000,
    share: (state.payoff * thousandths) / 1000,
    payoff: state.payoff - (thousandths % 3),
  };
  const amount = Math.max(1, Math.round(sizes[size]));
  return kind === "payment" ? payment(day, amount, { allocation, covers }) : entry(kind, day, amount);
}

/** A loan of any terms with entries of every kind, and the day of the last. */
export const anyHistory = fc.tuple(anyTerms, fc.array(anyStep, { maxLength: 12 })).map(([terms, steps]) => {
  let file = fileOf(terms, [], CALENDAR);
  let day = terms.startDate;
  for (const step of steps) file = plus(file, entryFor(file, (day = addDays(day, step.wait)), step));
  return { file, day };
});

export const holds = (...args) =>
  fc.assert(fc.property(...args), {
    seed: Number(process.env.SEED ?? 20270115),
    numRuns: Number(process.env.RUNS ?? 400),
    endOnFailure: true,
  });
