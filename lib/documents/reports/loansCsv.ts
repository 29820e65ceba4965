import { nameIn, type DocumentContext } from "@/lib/documents/context";
import type { CsvColumn } from "@/lib/documents/csv";
import type { Progress } from "@/lib/documents/progress";
import { promisesOf, replayFile, replayToday, scopeOf } from "@/shared/digest";
import { visitsOf } from "@/shared/digest/promises";
import type { LoanEvent, LoanState } from "@/shared/lending";
import type { Cents, Day } from "@/shared/primitives";
import type { Client, Loan, LoanFile } from "@/shared/records";
import { forEachLoan, type ReportSource, type Selection } from "./collections";
import { sortedBy, sumOf } from "./frame";
import { statusOf } from "./history";

const BALANCES = [
  "outstandingPrincipal",
  "accruedInterest",
  "charges",
  "overdueAmount",
  "balance",
  "payoff",
  "credit",
] as const;
const MOVED = {
  payment: "paid",
  opening: "alreadyPaid",
  renewal: "renewed",
  writeOff: "writtenOff",
  discount: "discounted",
  waiver: "chargesWaived",
  refund: "refunded",
} as const;

export interface LoanRow extends Omit<LoanState, "instalments" | "payments" | "movements"> {
  loan: Loan;
  client?: Client;
  moved: Partial<Record<LoanEvent["kind"], Cents>>;
  lastDueDate: Day;
  missedVisits: number;
  promisesBroken: number;
}

// Leaves the instalments and payments behind: those of a whole book would not fit a small phone's memory.
function rowOf(file: LoanFile, { instalments, payments, movements, ...balances }: LoanState, day: Day): LoanRow {
  const moved: LoanRow["moved"] = {};
  for (const { event } of movements) if ("amount" in event) moved[event.kind] = (moved[event.kind] ?? 0) + event.amount;
  const missedVisits = visitsOf(file).filter((visit) => visit.day <= day).length;
  const promises = missedVisits > 0 ? promisesOf(file, day) : [];
  const promisesBroken = promises.filter(({ status }) => status === "broken").length;
  const lastDueDate = instalments[instalments.length - 1].dueDate;
  return { ...balances, loan: file.loan, moved, lastDueDate, missedVisits, promisesBroken };
}

/**
 * An opening amount comes off the book on the day it was entered, yet what it covers was never late. Before that day
 * it is therefore still owed, with no arrears or charges on it.
 */
function pastState(file: LoanFile, day: Day): LoanState {
  const later = file.entries.filter((entry) => entry.kind === "opening" && !entry.voidedAt && entry.paidOn > day);
  if (later.length === 0) return replayFile(file, day);

  const entries = file.entries.map((entry) => (later.includes(entry) ? { ...entry, paidOn: day } : entry));
  const state = replayFile({ ...file, entries }, day);
  const early = state.movements.filter((movement) => later.some(({ id }) => id === movement.id));
  const toPrincipal = sumOf(early, (movement) => movement.toPrincipal);
  const toInterest = sumOf(early, (movement) => movement.toInterest);
  const toCredit = sumOf(early, (movement) => movement.toCredit);
  return {
    ...state,
    ...(state.status === "paid" && { status: "active", closed: undefined }),
    movements: state.movements.filter((movement) => !early.includes(movement)),
    outstandingPrincipal: state.outstandingPrincipal + toPrincipal,
    accruedInterest: state.accruedInterest + toInterest,
    balance: state.balance + toPrincipal + toInterest,
    payoff: state.payoff + toPrincipal + toInterest,
    credit: Math.max(0, state.credit - toCredit),
  };
}

/** Every loan that was open or moved money in the period, as it stood at the period's end, oldest first. */
export async function readLoanRows(store: ReportSource, selection: Selection, progress: Progress): Promise<LoanRow[]> {
  const { from, to } = selection.range;
  const today = store.today();
  const scope = scopeOf(selection, store.book().members);
  const rows: LoanRow[] = [];

  await forEachLoan(store, undefined, progress, (file) => {
    const { loan } = file;
    const client = store.client(loan.clientId);
    if ((loan.handedOver?.day ?? loan.terms.startDate) > to || !scope.holds(client ?? {})) return;
    const state = to < today ? pastState(file, to) : replayToday(file, today);
    const open = !state.closed || state.outstandingPrincipal > 0;
    if (!open && state.movements.every(({ event }) => event.paidOn < from)) return;
    rows.push({ ...rowOf(file, state, to < today ? to : today), client });
  });
  return sortedBy(rows, ({ loan }) => loan.terms.startDate + loan.createdAt + loan.id);
}

export function loanColumns(context: DocumentContext): CsvColumn<LoanRow>[] {
  const { areas, members } = context;
  const rated = ({ loan }: LoanRow): Loan["terms"] | undefined =>
    loan.terms.agreedInterest === undefined ? loan.terms : undefined;
  return [
    { heading: "startDate", text: ({ loan }) => loan.terms.startDate },
    { heading: "client", text: ({ client }) => client?.name },
    { heading: "principal", cents: ({ loan }) => loan.terms.principal },
    { heading: "status", text: (row) => statusOf(context, row) },
    ...BALANCES.map((heading) => ({ heading, cents: (row: LoanRow) => row[heading] })),
    { heading: "daysLate", text: ({ daysLate }) => daysLate },
    { heading: "nextDueDate", text: ({ nextDue }) => nextDue?.day },
    { heading: "lastDueDate", text: ({ lastDueDate }) => lastDueDate },
    { heading: "missedVisits", text: ({ missedVisits }) => missedVisits },
    { heading: "promisesBroken", text: ({ promisesBroken }) => promisesBroken },
    ...Object.entries(MOVED).map(([kind, heading]) => ({
      heading,
      cents: ({ moved }: LoanRow) => moved[kind as keyof typeof MOVED] ?? 0,
    })),
    { heading: "method", text: ({ loan }) => loan.terms.method },
    { heading: "ratePct", decimal: (row) => rated(row)?.ratePct },
    { heading: "ratePeriod", text: (row) => rated(row)?.ratePeriod },
    { heading: "agreedInterest", cents: ({ loan }) => loan.terms.agreedInterest ?? 0 },
    { heading: "frequency", text: ({ loan }) => loan.terms.frequency },
    { heading: "count", text: ({ loan }) => loan.terms.count },
    { heading: "collector", text: ({ client }) => nameIn(members, client?.collectorId) },
    { heading: "area", text: ({ client }) => nameIn(areas, client?.areaId) },
    { heading: "idNumber", text: ({ client }) => client?.idNumber },
    { heading: "phone", text: ({ client }) => client?.phone },
    { heading: "loanId", text: ({ loan }) => loan.id },
    { heading: "renewsLoanId", text: ({ loan }) => loan.renews?.loanId },
  ];
}
