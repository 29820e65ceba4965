import { MAX_INSTALMENTS, percentSchema, type Method } from "@/shared/lending/terms";
import type { Cents, Day } from "@/shared/primitives";
import { tidy, type Cell } from "./cells";
import { INTEREST_FIELDS } from "./fields";
import { readCount, readPercent } from "./numbers";
import type { Answers, Ask } from "./questions";
import type { RowCells } from "./rowCells";
import { periodWithin, readMethod, readRateBasis, readRhythm, type RateBasis, type Rhythm } from "./words";

/** A loan as its row states it. */
export interface LoanRow {
  principal: Cents;
  total?: Cents;
  interest?: Cents;
  instalment?: Cents;
  /** Present when the interest comes from the rate, and not from a sum of money. */
  rate?: { pct: string; basis: RateBasis };
  method: Method;
  count: number;
  spacing: Exclude<Rhythm, "halfMonthly"> | "fifteenthAndLast" | "every15Days";
  startDate: Day;
  firstDueDate?: Day;
  paid?: Cents;
  paidCount?: number;
  balance?: { amount: Cents; is: Answers["balanceIs"] };
}

function readRate(cells: RowCells, ask: Ask): LoanRow["rate"] {
  const rate = cells.read("rate", readPercent, "notRate");
  if (!rate) return undefined;
  const example = tidy(cells.cell("rate") ?? "");
  const isFraction = cells.layout.ratesMayBeFractions && rate.pct !== "0" && ask("rateScale", example) === "fraction";
  const pct = isFraction ? readPercent(Number(example.replace(",", ".")) * 100)?.pct : rate.pct;
  const ownBasis = readRateBasis(rate.rest);
  if (!pct || !percentSchema.safeParse(pct).success || (rate.rest && !ownBasis)) return cells.fail("rate", "notRate");

  const { headings, columns } = cells.layout;
  const basis =
    ownBasis ??
    cells.read("ratePeriod", readRateBasis, "notRatePeriod") ??
    periodWithin(headings[columns.rate ?? -1] ?? "") ??
    ask("ratePeriod", `${pct}%`);
  return { pct, basis };
}

function readInterest(
  cells: RowCells,
  ask: Ask,
): Pick<LoanRow, "total" | "interest" | "instalment" | "rate" | "method"> {
  const sums = {
    total: cells.amount("total"),
    interest: cells.amount("interest"),
    instalment: cells.amount("instalment"),
  };
  const method = cells.read("method", readMethod, "notMethod");
  const hasSum = cells.has("total") || cells.has("interest") || cells.has("instalment");
  if (hasSum && (method ?? "flat") === "flat") return { ...sums, method: "flat" };

  if (!cells.has("rate")) {
    if (hasSum) cells.fail("method", "needsRate");
    else cells.fail(INTEREST_FIELDS.find((field) => cells.layout.columns[field] !== undefined) ?? "rate", "empty");
  }
  const rate = readRate(cells, ask);
  if (rate && rate.basis !== "loan") return { ...sums, rate, method: method ?? ask("method") };
  if (rate && method && method !== "flat") cells.fail("method", "needsRate");
  return { ...sums, rate, method: "flat" };
}

function readSpacing(cells: RowCells, ask: Ask): LoanRow["spacing"] | undefined {
  const rhythm = cells.has("frequency") ? cells.read("frequency", readRhythm, "notFrequency") : ask("frequency");
  if (rhythm !== "halfMonthly") return rhythm;
  const meaning = ask("halfMonthly", tidy(cells.cell("frequency") ?? ""));
  return meaning === "every14Days" ? "biweekly" : meaning;
}

function readInstalmentCount(cell: Cell): number | undefined {
  const count = readCount(cell) ?? 0;
  return count >= 1 && count <= MAX_INSTALMENTS ? count : undefined;
}

export function readLoan(cells: RowCells, ask: Ask): LoanRow | undefined {
  const principal = cells.amount("principal") ?? cells.fail("principal", "empty");
  if (principal === 0) cells.fail("principal", "zero");
  const interest = readInterest(cells, ask);
  const { total, instalment } = interest;
  const count =
    cells.read("count", readInstalmentCount, "notCount") ??
    (total && instalment
      ? (readInstalmentCount(total / instalment) ?? cells.fail("instalment", "instalmentDisagrees"))
      : cells.fail("count", "empty"));
  const spacing = readSpacing(cells, ask);
  const startDate = cells.day("startDate") ?? cells.fail("startDate", "empty");
  const firstDueDate = cells.day("firstDueDate");
  if (startDate && firstDueDate && firstDueDate < startDate) cells.fail("firstDueDate", "beforeStart");

  const paid = cells.amount("paid");
  const paidCount = cells.read("paidCount", readCount, "notCount");
  const amount = cells.amount("balance");
  const { columns } = cells.layout;
  // An empty balance could be a loan paid off or one not begun.
  const onlyBalance = columns.balance !== undefined && (columns.paid ?? columns.paidCount) === undefined;
  if (onlyBalance && amount === undefined) cells.fail("balance", "empty");

  if (cells.problems.length > 0 || !principal || !count || !spacing || !startDate) return undefined;
  const byPeriod = interest.rate && interest.rate.basis !== "loan";
  const balance =
    amount === undefined ? undefined : { amount, is: byPeriod ? ask("balanceIs") : ("everything" as const) };
  return { principal, ...interest, count, spacing, startDate, firstDueDate, paid, paidCount, balance };
}
