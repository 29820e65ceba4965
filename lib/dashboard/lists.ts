import type { BookStore, LoanRange } from "@/lib/store/types";
import { addDays, isWithin } from "@/shared/days";
import {
  addLine,
  balanceMovement,
  digestLoan,
  ledgerOf,
  runningOnTotals,
  scopeOf,
  sumTotals,
  type BookFilter,
  type DayTotal,
  type LedgerLine,
  type LoanStanding,
} from "@/shared/digest";
import type { Cents, Day, DayRange, Id } from "@/shared/primitives";
import type { LoanFile } from "@/shared/records";
import {
  isOfBalance,
  isOfToday,
  ROUTE_FIGURES,
  TODAY_FIGURES,
  type Figure,
  type PeriodFigure,
  type TodayFigure,
} from "./figures";
import { loansMeasuredBy, loansToday } from "./today";

/** One loan's or one movement's share of a figure. */
export interface FigureRow {
  id: Id;
  loanId: Id;
  clientName: string;
  amount: Cents;
  about: { standing: LoanStanding } | { line: LedgerLine } | { principal: Cents; startDate: Day };
}

export interface FigureQuery extends BookFilter, DayRange {
  figure: Figure;
}

type Visit = (file: LoanFile) => void;
type OnProgress = (share: number) => void;

/** These are not made of movements within the period, so they are listed loan by loan. */
const BY_LOAN: Figure[] = ["opening", "closing", "scheduled"];

const largestFirst = (a: FigureRow, b: FigureRow): number => b.amount - a.amount;

function todayRows(store: BookStore, figure: TodayFigure, filter: BookFilter, today: Day): FigureRow[] {
  const book = store.book();
  const rows = loansMeasuredBy(figure, loansToday(book, today, scopeOf(filter, book.members)))
    .map(({ id, client, standing }) => {
      const amount = TODAY_FIGURES[figure](standing, today);
      return { id, loanId: id, clientName: client.name, amount, about: { standing } };
    })
    .filter((row) => row.amount > 0);
  return figure in ROUTE_FIGURES ? rows : rows.sort(largestFirst);
}

function eachLoan(store: BookStore, range: LoanRange, visit: Visit, onProgress?: OnProgress): Promise<void> {
  return store.scanLoans(range, (files, done, total) => {
    files.forEach(visit);
    onProgress?.(done / total);
  });
}

async function periodRows(
  store: BookStore,
  figure: PeriodFigure,
  query: FigureQuery,
  onProgress?: OnProgress,
): Promise<FigureRow[]> {
  const scope = scopeOf(query, store.book().members);
  const rows: FigureRow[] = [];

  function addRow({ loan }: LoanFile, id: Id, totals: DayTotal[], about: FigureRow["about"]): void {
    const { name = "", areaId, collectorId } = store.client(loan.clientId) ?? {};
    for (const total of totals) {
      total.areaId = areaId;
      total.collectorId = collectorId;
    }
    const amount = isOfBalance(figure)
      ? balanceMovement(totals, query, scope)[figure]
      : sumTotals(totals, query, scope)[figure];
    if (amount !== 0) rows.push({ id, loanId: loan.id, clientName: name, amount, about });
  }

  function addLoan(file: LoanFile): void {
    const { principal, startDate } = file.loan.terms;
    const { summary, totals } = digestLoan(file);
    addRow(file, file.loan.id, [...totals, ...runningOnTotals(summary, query)], { principal, startDate });
  }

  function addMovements(file: LoanFile): void {
    for (const line of ledgerOf(file)) {
      if (!isWithin(line.day, query)) continue;
      const total: DayTotal = { day: line.day, takenBy: line.takenBy };
      addLine(total, line);
      addRow(file, line.id, [total], { line });
    }
  }

  if (BY_LOAN.includes(figure)) {
    const to = figure === "opening" ? addDays(query.from, -1) : query.to;
    await eachLoan(store, { from: query.from, to, orStillOpen: true }, addLoan, onProgress);
    return rows.sort(largestFirst);
  }
  await eachLoan(store, query, addMovements, onProgress);
  const dayOfRow = ({ about }: FigureRow): Day => ("line" in about ? about.line.day : "");
  return rows.sort((a, b) => (dayOfRow(a) === dayOfRow(b) ? largestFirst(a, b) : dayOfRow(a) < dayOfRow(b) ? 1 : -1));
}

/** The rows that add up to one of Home's figures. Unlike Home, a period's list reads loan files. */
export async function readFigureRows(
  store: BookStore,
  query: FigureQuery,
  today: Day,
  onProgress?: OnProgress,
): Promise<FigureRow[]> {
  const { figure } = query;
  return isOfToday(figure) ? todayRows(store, figure, query, today) : periodRows(store, figure, query, onProgress);
}
