import { change, newId } from "@/dev/apiClient";
import { fileOfNewLoan, payInto } from "@/dev/loanChanges";
import type { Change } from "@/shared/changes";
import { addDays, daysBetween } from "@/shared/days";
import { replayFile } from "@/shared/digest";
import { dueDatesOf, NO_HOLIDAYS, type LoanTerms } from "@/shared/lending";
import type { Day, Id, Instant } from "@/shared/primitives";

const QUOTED = { method: "flat", ratePct: "0", ratePeriod: "month", fixedTotal: true } as const;

/** Mostly daily loans at a fifth on top, as street lenders quote them. `age` is in days. */
const PRODUCTS: (Omit<LoanTerms, "startDate" | "skipHolidays"> & { age: number })[] = [
  { ...QUOTED, principal: 500_000_00, agreedInterest: 100_000_00, frequency: "daily", count: 24, age: 11 },
  { ...QUOTED, principal: 1_000_000_00, agreedInterest: 200_000_00, frequency: "daily", count: 40, age: 26 },
  { ...QUOTED, principal: 800_000_00, agreedInterest: 160_000_00, frequency: "weekly", count: 8, age: 35 },
  { ...QUOTED, principal: 300_000_00, agreedInterest: 60_000_00, frequency: "daily", count: 30, age: 6 },
  {
    method: "declining",
    ratePct: "5",
    ratePeriod: "month",
    principal: 3_000_000_00,
    frequency: "biweekly",
    count: 10,
    age: 70,
  },
  { ...QUOTED, principal: 1_500_000_00, agreedInterest: 300_000_00, frequency: "daily", count: 60, age: 47 },
  {
    method: "compound",
    ratePct: "36",
    ratePeriod: "year",
    principal: 4_000_000_00,
    frequency: "monthly",
    count: 12,
    age: 100,
  },
];

/** How many days ago some clients stopped paying, by their place in the book. */
const SILENT_FOR: Record<number, number> = { 3: 2, 8: 5, 12: 38, 16: 14, 21: 1, 25: 66 };

export interface Borrower {
  clientId: Id;
  index: number;
  ownerId: Id;
  collectorId: Id;
  nextReceiptNo(): number;
}

function during(day: Day, index: number): Instant {
  return new Date(Date.parse(`${day}T14:00:00Z`) + index * 13 * 60_000).toISOString();
}

function loanHistory(borrower: Borrower, terms: LoanTerms, today: Day): Change[] {
  const { clientId, index, ownerId, collectorId } = borrower;
  const dueDates = dueDatesOf(terms, NO_HOLIDAYS);
  const handedOver = { memberId: ownerId, day: terms.startDate, tender: "cash" as const };
  const made = change(
    "loan.create",
    { id: newId(), clientId, terms, dueDates, handedOver },
    { at: during(terms.startDate, index) },
  );
  const file = fileOfNewLoan(made, ownerId);

  const missesOne = (seq: number): boolean => seq < terms.count - 1 && (seq + index) % 11 === 7;
  const payments = dueDates
    .filter((day, seq) => daysBetween(day, today) > (SILENT_FOR[index] ?? 0) && !missesOne(seq))
    .map((paidOn) => {
      const amount = replayFile(file, paidOn).amountDue;
      const tender = index % 9 === 4 ? "transfer" : "cash";
      const receiptNo = borrower.nextReceiptNo();
      return payInto(
        file,
        { amount, paidOn, collectorId, tender, receiptPrefix: "DEMO", receiptNo },
        during(paidOn, index),
      );
    });
  return [made, ...payments];
}

/** A running loan paid up to yesterday, and for every fifth client one repaid before it. */
export function historyOf(borrower: Borrower, today: Day): Change[] {
  const { age, ...running } = PRODUCTS[borrower.index % PRODUCTS.length];
  const { age: gap, ...repaid } = PRODUCTS[0];
  const startDate = addDays(today, -age);
  const earlier = { ...repaid, startDate: addDays(startDate, -repaid.count - gap) };
  return [...(borrower.index % 5 === 0 ? [earlier] : []), { ...running, startDate }].flatMap((terms) =>
    loanHistory(borrower, { ...terms, skipHolidays: false }, today),
  );
}
