import { nameIn, type DocumentContext } from "@/lib/documents/context";
import type { CsvColumn } from "@/lib/documents/csv";
import type { Progress } from "@/lib/documents/progress";
import { ledgerOf, replayFile, replayToday, scopeOf } from "@/shared/digest";
import type { LoanEvent, LoanState } from "@/shared/lending";
import type { Cents, Day } from "@/shared/primitives";
import type { Client, Loan, LoanFile } from "@/shared/records";
import type { ReportSource, Selection } from "./collections";
import { sumOf } from "./frame";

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

export interface LoanRow extends Pick<LoanState, (typeof BALANCES)[number] | "status" | "daysLate"> {
  loan: Loan;
  client?: Client;
  moved: Partial<Record<LoanEvent["kind"], Cents>>;
}

// Leaves the instalments and payments behind: those of a whole book would not fit a small phone's memory.
function rowOf(
  loan: Loan,
  client: Client | undefined,
  { instalments, payments, movements, ...balances }: LoanState,
): LoanRow {
  const moved: LoanRow["moved"] = {};
  for (const { event } of movements) if ("amount" in event) moved[event.kind] = (moved[event.kind] ?? 0) + event.amount;
  return { ...balances, loan, client, moved };
}

function pastState(file: LoanFile, day: Day): LoanState {
  const state = replayFile(file, day);
  if (!file.entries.some((entry) => entry.kind === "opening" && entry.paidOn > day)) return state;
  // An opening amount replays first, so it changes the split of payments dated before it. Only the ledger knows how.
  const repaid = ledgerOf(file).filter((line) => line.kind !== "lent" && line.day <= day);
  return { ...state, outstandingPrincipal: file.loan.terms.principal - sumOf(repaid, (line) => line.principal) };
}

/** Every loan that was open or moved money in the period, as it stood at the period's end, oldest first. */
export async function readLoanRows(store: ReportSource, selection: Selection, progress: Progress): Promise<LoanRow[]> {
  const { from, to } = selection.range;
  const today = store.today();
  const scope = scopeOf(selection, store.book().members);
  const rows: LoanRow[] = [];

  await store.scanLoans(undefined, (files, done, count) => {
    for (const file of files) {
      const { loan } = file;
      const client = store.client(loan.clientId);
      if (loan.deletedAt || (loan.handedOver?.day ?? loan.terms.startDate) > to || !scope.holds(client ?? {})) continue;
      const state = to < today ? pastState(file, to) : replayToday(file, today);
      const open = !state.closed || state.outstandingPrincipal > 0;
      if (open || state.movements.some(({ event }) => event.paidOn >= from)) rows.push(rowOf(loan, client, state));
    }
    progress(done / count);
  });
  const order = ({ loan }: LoanRow): string => loan.terms.startDate + loan.createdAt + loan.id;
  return rows.sort((one, other) => (order(one) < order(other) ? -1 : 1));
}

export function loanColumns({ t, areas, members }: DocumentContext): CsvColumn<LoanRow>[] {
  const rated = ({ loan }: LoanRow): Loan["terms"] | undefined =>
    loan.terms.agreedInterest === undefined ? loan.terms : undefined;
  return [
    { heading: "startDate", text: ({ loan }) => loan.terms.startDate },
    { heading: "client", text: ({ client }) => client?.name },
    { heading: "principal", cents: ({ loan }) => loan.terms.principal },
    { heading: "status", text: ({ status }) => t(`status.${status}`) },
    ...BALANCES.map((heading) => ({ heading, cents: (row: LoanRow) => row[heading] })),
    { heading: "daysLate", text: ({ daysLate }) => daysLate },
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
