import type { DocumentContext } from "@/lib/documents/context";
import { tableOf, type Column, type Table } from "@/lib/documents/report";
import { fateText, scheduleLines } from "@/lib/loans/schedule";
import { dayOfEntry, promisesOf } from "@/shared/digest";
import { datedTermsOf } from "@/shared/digest/file";
import type { LoanState } from "@/shared/lending";
import { balanceOf } from "@/shared/lending/account";
import { applyEvent, runLoan, type Run } from "@/shared/lending/run";
import type { Cents, Id } from "@/shared/primitives";
import { receiptNumberOf, type DatesMoved, type Loan, type LoanFile, type Visit } from "@/shared/records";
import { amountColumns, joined, sortedBy } from "./frame";
import { historyOf, isVoided, remarkOn, splitColumns, type HistoryLine } from "./history";
import { scheduleColumns } from "./schedule";

type Owed = Record<"principal" | "balance", Cents>;

/** What was owed once the loan was made, and after each of its entries, by their ids. */
function owedAfterEach(loan: Loan, { movements }: LoanState): Map<Id, Owed> {
  const run: Run = runLoan(datedTermsOf(loan), []);
  const owed = (): Owed => ({ principal: run.account.principal, balance: balanceOf(run.account) });
  const after = new Map([[loan.id, owed()]]);
  for (const { event } of movements) {
    applyEvent(run, event);
    after.set(event.id, owed());
  }
  return after;
}

export function movementsTable(context: DocumentContext, file: LoanFile, state: LoanState): Table {
  const { t, format } = context;
  const after = owedAfterEach(file.loan, state);
  // As in the replay, an opening amount comes before every other entry, whatever day it was entered.
  const lines = sortedBy(historyOf(file), ({ kind, day }) => (kind === "lent" || kind === "opening" ? "" : day));
  const amounts = amountColumns(context, lines);
  const running = (heading: string, part: keyof Owed): Column<HistoryLine> => {
    const column = amounts(heading, ({ id }) => after.get(id)?.[part] ?? 0);
    return { ...column, cell: (line, index) => (isVoided(line) ? "" : column.cell(line, index)) };
  };
  return tableOf({
    title: t("reports.statement.movements"),
    items: lines,
    isVoided,
    withoutTotals: true,
    columns: [
      { heading: t("terms.date"), holds: "code", cell: ({ day }) => format.day(day) },
      {
        heading: t("reports.movement"),
        holds: "words",
        cell: (line) =>
          joined([
            t(`documents.entry.${line.kind}`),
            line.payment && receiptNumberOf(line.payment),
            remarkOn(context, line),
          ]),
      },
      amounts(t("terms.amount"), ({ amount }) => amount),
      ...splitColumns(context, lines),
      running(t("reports.statement.principalLeft"), "principal"),
      running(t("terms.balance"), "balance"),
    ],
  });
}

export function instalmentsTable(context: DocumentContext, state: LoanState): Table {
  const { t, today } = context;
  const instalments = scheduleLines(state, today);
  return tableOf({
    title: t("reports.schedule.title"),
    items: instalments,
    columns: [
      ...scheduleColumns(context, instalments),
      amountColumns(context, instalments)(
        t("reports.statement.covered"),
        (row) => row.paidPrincipal + row.paidInterest,
      ),
      { heading: t("reports.status"), holds: "figure", cell: (line) => fateText(line, t) },
    ],
  });
}

/** Visits and moved dates, which move no money. A collector's notes are left out: the client gets this page. */
export function arrangementsTable({ t, format, today }: DocumentContext, file: LoanFile): Table | undefined {
  const entries = file.entries
    .filter((entry) => entry.kind === "visit" || entry.kind === "datesMoved")
    .filter((entry) => !entry.voidedAt);
  if (entries.length === 0) return undefined;

  const promises = promisesOf(file, today);
  const visitWords = ({ id, outcome }: Visit): string => {
    const promise = promises.find(({ visit }) => visit.id === id);
    return joined([
      t("visits.noPayment"),
      t(`visits.outcome.${outcome}`),
      promise && t("visits.promisedFor", { amount: format.money(promise.amount), day: format.day(promise.day) }),
      promise && t(`visits.promise.${promise.status}`),
    ]);
  };
  const moveWords = ({ dates: [first] }: DatesMoved): string =>
    t("reports.statement.datesMoved", { seq: first.seq, day: format.day(first.dueDate) });

  return tableOf({
    title: t("reports.statement.arrangements"),
    items: sortedBy(entries, dayOfEntry),
    withoutTotals: true,
    columns: [
      { heading: t("terms.date"), holds: "code", cell: (entry) => format.day(dayOfEntry(entry)) },
      {
        heading: t("reports.statement.happened"),
        holds: "words",
        cell: (entry) => (entry.kind === "visit" ? visitWords(entry) : moveWords(entry)),
      },
    ],
  });
}
