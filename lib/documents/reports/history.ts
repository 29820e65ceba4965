import type { DocumentContext } from "@/lib/documents/context";
import type { Column } from "@/lib/documents/report";
import { present } from "@/lib/documents/slip";
import { ledgerOf, type LedgerLine } from "@/shared/digest";
import type { LoanState } from "@/shared/lending";
import type { Cents } from "@/shared/primitives";
import type { LoanEntry, LoanFile } from "@/shared/records";
import { joined, amountColumns } from "./frame";

/** A voided entry stays in sight as a line of zeros, so that no sum over the lines can count it. */
export type HistoryLine = LedgerLine & { voidedAmount?: Cents; reason?: string };

export const isVoided = (line: HistoryLine): boolean => line.voidedAmount !== undefined;

function voidedLines({ loan }: LoanFile, entry: LoanEntry): HistoryLine[] {
  if (!entry.voidedAt || !("amount" in entry)) return [];
  const payment = entry.kind === "payment" ? entry : undefined;
  return [
    {
      id: entry.id,
      loanId: loan.id,
      clientId: loan.clientId,
      day: entry.paidOn,
      kind: entry.kind,
      amount: 0,
      principal: 0,
      interest: 0,
      charges: 0,
      credit: 0,
      voidedAmount: entry.amount,
      reason: entry.voidReason,
      payment,
      takenBy: entry.kind === "refund" ? entry.memberId : payment?.collectorId,
      tender: payment?.tender,
    },
  ];
}

function withReason({ entries }: LoanFile, line: LedgerLine): HistoryLine {
  if (line.kind === "payment" || line.kind === "lent") return line;
  const entry = entries.find(({ id }) => id === line.id);
  return entry && "reason" in entry ? { ...line, reason: entry.reason } : line;
}

/** The loan's ledger, and after it the entries that were voided. */
export function historyOf(file: LoanFile): HistoryLine[] {
  if (file.loan.deletedAt) return [];
  const standing = ledgerOf(file).map((line) => withReason(file, line));
  return [...standing, ...file.entries.flatMap((entry) => voidedLines(file, entry))];
}

/** A loan that was renewed or written off owes nothing, but a document must not call it paid. */
export function statusOf({ t }: DocumentContext, { status, closed }: Pick<LoanState, "status" | "closed">): string {
  if (closed?.by === "renewal") return t("loans.status.renewed");
  return closed?.by === "writeOff" ? t("loans.status.writtenOff") : t(`status.${status}`);
}

/** What is worth saying about a line beside its figures. */
export function remarkOn({ t, format }: DocumentContext, { tender, voidedAmount }: HistoryLine): string {
  if (tender !== "transfer" && voidedAmount === undefined) return "";
  return joined([
    tender === "transfer" && t("documents.tender.transfer"),
    voidedAmount !== undefined && t("reports.voidedAmount", { amount: format.amount(voidedAmount) }),
  ]);
}

type Split = Pick<LedgerLine, "principal" | "interest" | "charges" | "credit">;

/** The parts of an amount. Late charges and credit get a column only where there are some. */
export function splitColumns<Item extends Split>(context: DocumentContext, items: readonly Item[]): Column<Item>[] {
  const { t } = context;
  const summed = amountColumns(context, items);
  return present([
    summed(t("terms.principal"), (item) => item.principal),
    summed(t("terms.interest"), (item) => item.interest),
    items.some((item) => item.charges > 0) && summed(t("documents.charges"), (item) => item.charges),
    items.some((item) => item.credit > 0) && summed(t("documents.receipt.credit"), (item) => item.credit),
  ]);
}
