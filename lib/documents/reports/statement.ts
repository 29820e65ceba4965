import { moneyFacts, type DocumentContext } from "@/lib/documents/context";
import type { Block, Report } from "@/lib/documents/report";
import { present, type Fact } from "@/lib/documents/slip";
import { paidSoFar } from "@/lib/loans/paidSoFar";
import { termFacts } from "@/lib/loans/termFacts";
import { ledgerOf, replayToday, type LedgerLine } from "@/shared/digest";
import type { LoanState } from "@/shared/lending";
import type { Cents } from "@/shared/primitives";
import type { Client, LoanFile } from "@/shared/records";
import { framed, joined, sortedBy, sumOf } from "./frame";
import { statusOf } from "./history";
import { arrangementsTable, instalmentsTable, movementsTable } from "./statementTables";

const SETTLED_WITHOUT_CASH = ["opening", "waiver", "discount", "renewal", "writeOff", "cancellation"] as const;

interface Replayed {
  file: LoanFile;
  state: LoanState;
}

function figures(context: DocumentContext, loans: Replayed[]): Block {
  const { t } = context;
  const total = (label: string, cents: (loan: Replayed) => number): Fact =>
    moneyFacts(context)(label, sumOf(loans, cents));
  return {
    kind: "figures",
    figures: [
      total(t("reports.balance.lent"), ({ file }) => file.loan.terms.principal),
      total(t("reports.statement.paid"), ({ file }) => paidSoFar(file)),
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
    { label: t("reports.status"), value: statusOf(context, state) },
    state.daysLate > 0 && { label: t("reports.statement.daysLate"), value: format.number(state.daysLate) },
    nextDue && money(t("documents.receipt.nextAmount"), nextDue.amount),
    nextDue && { label: t("documents.receipt.nextDate"), value: format.day(nextDue.day) },
    money(t("reports.balance.title"), state.outstandingPrincipal),
    money(t("reports.statement.accrued"), state.accruedInterest),
    state.charges > 0 && money(t("documents.charges"), state.charges),
    state.credit > 0 && money(t("documents.receipt.credit"), state.credit),
    state.payoff > 0 && { ...money(t("reports.statement.payoff"), state.payoff), strong: true },
  ]);
}

/** From what was lent down to the balance, as a sum that the client can check. */
function balanceFacts(context: DocumentContext, { file, state }: Replayed): Fact[] {
  const { t } = context;
  const money = moneyFacts(context);
  const [lent, ...lines] = ledgerOf(file);
  const interestLeft = state.balance - state.outstandingPrincipal - state.charges;
  const whereAny = (label: string, cents: Cents): Fact | false => cents !== 0 && money(label, cents);
  const takenOff = (kind: LedgerLine["kind"]): Cents => -sumOf(lines, (line) => (line.kind === kind ? line.amount : 0));
  return present([
    money(t("reports.balance.lent"), lent.principal),
    money(t("terms.interest"), interestLeft + sumOf(lines, (line) => line.interest)),
    whereAny(t("documents.charges"), state.charges + sumOf(lines, (line) => line.charges)),
    whereAny(t("reports.collections.payments"), takenOff("payment")),
    ...SETTLED_WITHOUT_CASH.map((kind) => whereAny(t(`documents.entry.${kind}`), takenOff(kind))),
    whereAny(
      t("reports.statement.paidOver"),
      sumOf(lines, (line) => line.credit),
    ),
    { ...money(t("terms.balance"), state.balance), strong: true },
  ]);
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
        { title: t("reports.statement.account"), facts: balanceFacts(context, loan) },
        { title: t("reports.statement.standing"), facts: standingFacts(context, state) },
      ],
    },
    movementsTable(context, file, state),
    terms.lateCharges && { kind: "note", text: t("reports.statement.withCharges") },
    arrangementsTable(context, file),
    (alone || !state.closed) && instalmentsTable(context, state),
  ]);
}

/** The account of one loan, or of all of a client's, newest first. */
export function statementReport(context: DocumentContext, client: Client, files: LoanFile[]): Report {
  const { t, format, today } = context;
  const title = t("reports.statement.title");
  const contact = joined([client.idNumber, client.phone, client.addressText]).replace(/\s+/g, " ");
  const loans = sortedBy(files, ({ loan }) => loan.terms.startDate + loan.createdAt)
    .filter(({ loan }) => !loan.deletedAt)
    .reverse()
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
