import type { BalanceMovement, LoanStanding, Totals } from "@/shared/digest";
import type { Cents, Day } from "@/shared/primitives";

// Home adds these up and the list behind a figure spells them out, so the two cannot disagree.

type LoanMeasure = (standing: LoanStanding, today: Day) => Cents;

export const AT_RISK_AFTER_DAYS = 30;

/** Days since a loan's oldest unpaid instalment fell due. All of its arrears count at that age. */
export const AGES = {
  late1: [1, 7],
  late8: [8, 30],
  late31: [31, 60],
  late61: [61, 90],
  late91: [91, Infinity],
} as const;
export type Age = keyof typeof AGES;

function arrearsAged([least, most]: readonly [number, number]): LoanMeasure {
  return ({ daysLate, overdueAmount }) => (daysLate >= least && daysLate <= most ? overdueAmount : 0);
}

/** Of the stops on today's routes. */
export const ROUTE_FIGURES = {
  dueToday: ({ expected }) => expected,
  paidToday: ({ collected }) => collected,
  stillDue: ({ amountDue }) => amountDue,
  promised: ({ promise }, today) => (promise?.day === today ? promise.amount : 0),
} satisfies Record<string, LoanMeasure>;

/** Of the open loans, as they stand today. */
export const STANDING_FIGURES = {
  overdue: ({ overdueAmount }) => overdueAmount,
  outstanding: ({ outstandingPrincipal }) => outstandingPrincipal,
  accrued: ({ accruedInterest }) => accruedInterest,
  chargesOwed: ({ charges }) => charges,
  atRisk: ({ daysLate, outstandingPrincipal }) => (daysLate > AT_RISK_AFTER_DAYS ? outstandingPrincipal : 0),
  late1: arrearsAged(AGES.late1),
  late8: arrearsAged(AGES.late8),
  late31: arrearsAged(AGES.late31),
  late61: arrearsAged(AGES.late61),
  late91: arrearsAged(AGES.late91),
} satisfies Record<string, LoanMeasure>;

/** Of the period. */
export const TOTAL_FIGURES = [
  "collected",
  "byTransfer",
  "principal",
  "interest",
  "charges",
  "credit",
  "renewedIncome",
  "scheduled",
] as const satisfies (keyof Totals)[];
export const BALANCE_FIGURES = [
  "opening",
  "lent",
  "repaid",
  "lost",
  "closing",
] as const satisfies (keyof BalanceMovement)[];

export type TodayFigure = keyof typeof ROUTE_FIGURES | keyof typeof STANDING_FIGURES;
export type BalanceFigure = (typeof BALANCE_FIGURES)[number];
export type PeriodFigure = (typeof TOTAL_FIGURES)[number] | BalanceFigure;
export type Figure = TodayFigure | PeriodFigure;

export const TODAY_FIGURES: Record<TodayFigure, LoanMeasure> = { ...ROUTE_FIGURES, ...STANDING_FIGURES };
export const FIGURES: Figure[] = [
  ...(Object.keys(TODAY_FIGURES) as TodayFigure[]),
  ...TOTAL_FIGURES,
  ...BALANCE_FIGURES,
];

export function isOfToday(figure: Figure): figure is TodayFigure {
  return figure in TODAY_FIGURES;
}

export function isOfBalance(figure: Figure): figure is BalanceFigure {
  return (BALANCE_FIGURES as Figure[]).includes(figure);
}
