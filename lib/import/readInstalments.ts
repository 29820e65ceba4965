import { addMonths } from "@/shared/days";
import { MAX_INSTALMENTS } from "@/shared/lending/terms";
import { tidy } from "./cells";
import type { LoanRow } from "./loanRow";
import { readLength, readOutOf } from "./numbers";
import type { Ask } from "./questions";
import type { RowCells } from "./rowCells";
import { readRhythm, readTermUnit, rhythmWithin, termUnitWithin, type Rhythm, type TermUnit } from "./words";

type Instalments = Pick<LoanRow, "count" | "spacing" | "startDate" | "firstDueDate">;

/** How many of a term's units make one instalment. A month of daily ones is 24, 26 or 30, so it is not listed. */
const UNITS_PER_INSTALMENT: Record<Exclude<TermUnit, "instalments">, Partial<Record<Rhythm, number>>> = {
  days: { daily: 1, weekly: 7, biweekly: 14, halfMonthly: 15, monthly: 30 },
  weeks: { weekly: 1, biweekly: 2 },
  halfMonths: { halfMonthly: 1 },
  months: { halfMonthly: 0.5, monthly: 1 },
};

const asCount = (count: number): number | undefined =>
  Number.isInteger(count) && count >= 1 && count <= MAX_INSTALMENTS ? count : undefined;

function rhythmOf(cells: RowCells, ask: Ask): Rhythm | undefined {
  if (cells.has("frequency")) return cells.read("frequency", readRhythm, "notFrequency");
  return rhythmWithin(cells.heading("instalment")) ?? ask("frequency");
}

function countIn(field: "count" | "term", cells: RowCells, ask: Ask): number | undefined {
  const length = cells.read(field, readLength, "notCount");
  if (!length) return undefined;
  const unitOfColumn = (): TermUnit =>
    field === "count" ? "instalments" : (termUnitWithin(cells.heading(field)) ?? ask("termUnit", `${length.number}`));
  const unit = length.unit ? readTermUnit(length.unit) : unitOfColumn();
  if (!unit) return cells.fail(field, "notCount");
  if (unit === "instalments") return asCount(length.number) ?? cells.fail(field, "notCount");

  const rhythm = rhythmOf(cells, ask);
  if (!rhythm) return undefined;
  return asCount(length.number / (UNITS_PER_INSTALMENT[unit][rhythm] ?? NaN)) ?? cells.fail(field, "unevenTerm");
}

function countOf(cells: RowCells, ask: Ask): number | undefined {
  if (cells.has("count")) return countIn("count", cells, ask);
  const outOf = readOutOf(cells.cell("paidCount") ?? "");
  if (outOf !== undefined) return asCount(outOf) ?? cells.fail("paidCount", "notCount");
  const [total, instalment] = [cells.amount("total"), cells.amount("instalment")];
  // The last instalment may be a smaller one, but what rounding leaves over makes no further one.
  if (total && instalment)
    return asCount(Math.ceil(total / instalment - 0.1)) ?? cells.fail("instalment", "instalmentDisagrees");
  if (cells.has("term")) return countIn("term", cells, ask);

  const bySums = cells.hasColumn("total") && cells.hasColumn("instalment");
  const column = (["count", "term"] as const).find((field) => cells.hasColumn(field));
  if (column || bySums) return cells.fail(column ?? (total ? "instalment" : "total"), "empty");
  return asCount(Number(ask("count")));
}

function spacingOf(cells: RowCells, ask: Ask): Instalments["spacing"] | undefined {
  const rhythm = rhythmOf(cells, ask);
  if (rhythm !== "halfMonthly") return rhythm;
  const meaning = ask("halfMonthly", tidy(cells.cell("frequency") ?? ""));
  return meaning === "every14Days" ? "biweekly" : meaning;
}

/** How many instalments a row has, and when they fall due. */
export function readInstalments(cells: RowCells, ask: Ask): Instalments | undefined {
  const count = countOf(cells, ask);
  const isSingle = (count ?? 1) === 1 && cells.has("onlyDueDate");
  const spacing = isSingle ? "once" : spacingOf(cells, ask);
  const startDate = cells.day("startDate") ?? cells.fail("startDate", "empty");
  const dueField = isSingle ? "onlyDueDate" : "firstDueDate";
  const firstDueDate = cells.day(dueField);
  if (startDate && firstDueDate && firstDueDate < startDate) cells.fail(dueField, "beforeStart");
  if (!count || !spacing || !startDate) return undefined;

  // A calendar month earns one month's interest, whether it has 28 days or 31.
  const isMonth = isSingle && firstDueDate === addMonths(startDate, 1);
  return { count, spacing: isMonth ? "monthly" : spacing, startDate, firstDueDate };
}
