import { openLoansOf, stopsOf, type RouteBook, type Stop } from "@/lib/route";
import { WHOLE_BOOK, type Scope } from "@/shared/digest";
import type { Cents, Day } from "@/shared/primitives";
import { ROUTE_FIGURES, TODAY_FIGURES, type TodayFigure } from "./figures";

export interface LoansToday {
  /** In route order. */
  stops: Stop[];
  open: Stop[];
}

export type TodayFigures = Record<TodayFigure, { amount: Cents; loans: number }>;

export function loansWithin({ stops, open }: LoansToday, scope: Scope): LoansToday {
  const inScope = ({ client }: Stop) => scope.holds(client);
  return { stops: stops.filter(inScope), open: open.filter(inScope) };
}

export function loansToday(book: RouteBook, today: Day, scope: Scope = WHOLE_BOOK): LoansToday {
  return loansWithin({ stops: stopsOf(book, today), open: openLoansOf(book, today) }, scope);
}

export function loansMeasuredBy(figure: TodayFigure, { stops, open }: LoansToday): Stop[] {
  return figure in ROUTE_FIGURES ? stops : open;
}

export function todayFiguresOf(loans: LoansToday, today: Day): TodayFigures {
  const figures = {} as TodayFigures;
  for (const figure of Object.keys(TODAY_FIGURES) as TodayFigure[]) {
    const measure = TODAY_FIGURES[figure];
    const sum = (figures[figure] = { amount: 0, loans: 0 });
    for (const { standing } of loansMeasuredBy(figure, loans)) {
      const amount = measure(standing, today);
      sum.amount += amount;
      if (amount > 0) sum.loans += 1;
    }
  }
  return figures;
}

export function nextDueDay({ open }: LoansToday): Day | undefined {
  let first: Day | undefined;
  for (const { standing } of open) {
    const day = standing.nextDue?.day;
    if (day && (!first || day < first)) first = day;
  }
  return first;
}
