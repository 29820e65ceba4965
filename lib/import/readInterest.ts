import { percentSchema, type Method } from "@/shared/lending/terms";
import { tidy } from "./cells";
import { INTEREST_FIELDS } from "./fields";
import type { LoanRow } from "./loanRow";
import { readPercent } from "./numbers";
import type { Ask } from "./questions";
import { isOnePeriodsInterest, methodBehind } from "./rateBehind";
import type { RowCells } from "./rowCells";
import { periodWithin, readMethod, readRateBasis, type RateBasis } from "./words";

function statedBasis(cells: RowCells, afterFigure: string): RateBasis | undefined {
  const column = readRateBasis(cells.cell("ratePeriod") ?? "");
  return readRateBasis(afterFigure) ?? column ?? periodWithin(cells.heading("rate"));
}

function readRate(cells: RowCells, ask: Ask): LoanRow["rate"] {
  const column = INTEREST_FIELDS.find((field) => cells.hasColumn(field));
  if (column && !cells.has("rate")) return cells.fail(column, "empty");
  const rate = column ? cells.read("rate", readPercent, "notRate") : readPercent(ask("rate") ?? "");
  if (!rate) return undefined;

  const example = tidy(cells.cell("rate") ?? "");
  const mayBeFraction = column && cells.layout.ratesMayBeFractions && rate.pct !== "0";
  const isFraction = mayBeFraction && ask("rateScale", example) === "fraction";
  const pct = isFraction ? readPercent(Number(example.replace(",", ".")) * 100)?.pct : rate.pct;
  if (!pct || !percentSchema.safeParse(pct).success || (rate.rest && !readRateBasis(rate.rest)))
    return cells.fail("rate", "notRate");
  cells.read("ratePeriod", readRateBasis, "notRatePeriod");
  return { pct, basis: statedBasis(cells, rate.rest) ?? ask("ratePeriod", `${pct}%`) };
}

function byRate(loan: LoanRow, method: Method | undefined, cells: RowCells, ask: Ask): LoanRow | undefined {
  const rate = readRate(cells, ask);
  if (rate && rate.basis !== "loan") return { ...loan, rate, method: method ?? ask("method") };
  return rate && method && method !== "flat" ? cells.fail("method", "needsRate") : rate && { ...loan, rate };
}

/** Gives a loan its rate and method, unless its sums of money say all that there is to say. */
export function readInterest(loan: LoanRow, cells: RowCells, ask: Ask): LoanRow | undefined {
  const method = cells.read("method", readMethod, "notMethod");
  if ((loan.total ?? loan.interest ?? loan.instalment) === undefined) return byRate(loan, method, cells, ask);

  const rate = readPercent(cells.cell("rate") ?? "");
  const basis = rate && statedBasis(cells, rate.rest);
  if (rate && basis !== "loan" && percentSchema.safeParse(rate.pct).success) {
    if (isOnePeriodsInterest(loan, rate.pct, basis))
      return byRate({ ...loan, interest: undefined }, method, cells, ask);
    if (!method) return methodBehind(loan, rate.pct, basis);
  }
  if (!method || method === "flat") return loan;
  return cells.has("rate") ? byRate(loan, method, cells, ask) : cells.fail("method", "needsRate");
}
