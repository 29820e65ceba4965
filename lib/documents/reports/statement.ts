import { moneyFacts, type DocumentContext } from "@/lib/documents/context";
import { tableOf, type Block, type Report, type Table } from "@/lib/documents/report";
import { present, type Fact } from "@/lib/documents/slip";
import { termFacts } from "@/lib/loans/termFacts";
import { replayToday } from "@/shared/digest";
import type { LoanState } from "@/shared/lending";
import { receiptNumberOf, type Client, type LoanFile } from "@/shared/records";
import { framed, joined, sumOf, summedColumns } from "./frame";
import { historyOf, isVoided, remarkOn, splitColumns } from "./history";
import { scheduleColumns } from "./schedule";

interface Replayed {
  file: LoanFile;
  state: LoanState;
}

function figures(context: DocumentContext, loans: Replayed[]): Block {
  const { t } = context;
  const total = (label: string, cents: (loan: Replayed) => number): Fact =>
    moneyFacts(context)(label, sumOf(loans, cents));
  const paid = ({ state }: Replayed): number =>
    sumOf(state.payments, ({ event }) => ("amount" in event ? event.amount : 0));
  return {
    kind: "figures",
    figures: [
      total(t("reports.balance.lent"), ({ file }) => file.loan.terms.principal),
      total(t("reports.statement.paid"), paid),
      total(t("reports.statement.dueNow"), ({ state }) => state.amountDue),
      total(t("terms.balance"), ({ state }) => state.balance),
    ],
  };
}

function standingFacts(context: DocumentContext, state: LoanState): Fact[] {
  const { t, format } = context;
  const money = moneyFacts(context);
  const { nextDue } = state;
  return present([
    { label: t("reports.status"), value: t(`status.${state.status}`) },
    state.daysLate > 0 && { label: t("reports.statement.daysLate"), value: format.number(state.daysLate) },
    nextDue && {
      label: t("documents.receipt.nextAmount"),
      value: joined([format.day(nextDue.day), format.money(nextDue.amount)]),
    },
    money(t("reports.balance.title"), state.outstandingPrincipal),
    money(t("reports.statement.accrued"), state.accruedInterest),
    state.charges > 0 && money(t("documents.charges"), state.charges),
    state.credit > 0 && money(t("documents.receipt.credit"), state.credit),
    state.payoff > 0 && { ...money(t("reports.statement.payoff"), state.payoff), strong: true },
  ]);
}

function movementsTable(context: DocumentContext, file: LoanFile): Table {
  const { t, format } = context;
  const [lent, ...entries] = historyOf(file);
  let left = lent.principal;
  const later = entries
    .sort((one, other) => Number(one.day > other.day) - Number(one.day < other.day))
    .map((line) => ({ ...line, left: (left -= line.principal) }));
  const lines = [{ ...lent, left: lent.principal }, ...later];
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
      { heading: t("terms.amount"), holds: "figure", cell: ({ amount }) => format.amount(amount) },
      ...splitColumns(context, lines),
      { heading: t("reports.statement.principalLeft"), holds: "figure", cell: (line) => format.amount(line.left) },
    ],
  });
}

function instalmentsTable(context: DocumentContext, { instalments }: LoanState): Table {
  const { t } = context;
  return tableOf({
    title: t("reports.schedule.title"),
    items: instalments,
    columns: [
      ...scheduleColumns(context, instalments),
      summedColumns(context, instalments)(
        t("reports.statement.covered"),
        (row) => row.paidPrincipal + row.paidInterest,
      ),
      { heading: t("reports.status"), holds: "figure", cell: ({ status }) => t(`instalmentStatus.${status}`) },
    ],
  });
}

function loanBlocks(context: DocumentContext, loan: Replayed, alone: boolean): Block[] {
  const { t, format } = context;
  const { file, state } = loan;
  const { terms, renews } = file.loan;
  const renewal = renews && moneyFacts(context)(t("documents.receipt.oldBalance"), renews.balance);
  return present<Block>([
    {
      kind: "heading",
      text: t("reports.statement.loan", { amount: format.money(terms.principal), day: format.day(terms.startDate) }),
    },
    figures(context, [loan]),
    {
      kind: "facts",
      lists: [
        { title: t("reports.statement.terms"), facts: present([...termFacts(terms, t, format), renewal]) },
        { title: t("reports.statement.standing"), facts: standingFacts(context, state) },
      ],
    },
    movementsTable(context, file),
    (alone ? state.status !== "cancelled" : !state.closed) && instalmentsTable(context, state),
  ]);
}

/** The account of one loan, or of all of a client's, newest first. */
export function statementReport(context: DocumentContext, client: Client, files: LoanFile[]): Report {
  const { t, format, today } = context;
  const title = t("reports.statement.title");
  const contact = joined([client.idNumber, client.phone, client.addressText]).replace(/\s+/g, " ");
  const order = ({ loan }: LoanFile): string => loan.terms.startDate + loan.createdAt;
  const loans = files
    .filter(({ loan }) => !loan.deletedAt)
    .sort((one, other) => (order(one) > order(other) ? -1 : 1))
    .map((file) => ({ file, state: replayToday(file, today) }));

  return framed(context, {
    title,
    subtitle: joined([client.name, format.day(today)]),
    fileName: joined([title, today, client.name]),
    blocks: [
      contact !== "" && { kind: "note", text: contact },
      loans.length === 0 && { kind: "note", text: t("reports.statement.noLoans") },
      loans.length > 1 && figures(context, loans),
      ...loans.flatMap((loan) => loanBlocks(context, loan, loans.length === 1)),
    ],
  });
}
