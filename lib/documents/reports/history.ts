import type { DocumentContext } from "@/lib/documents/context";
import type { Column } from "@/lib/documents/report";
import { present } from "@/lib/documents/slip";
import { ledgerOf, type LedgerLine } from "@/shared/digest";
import type { Cents } from "@/shared/primitives";
import type { LoanEntry, LoanFile } from "@/shared/records";
import { joined, summedColumns } from "./frame";

/** A voided entry stays in sight as a line of zeros, so that no sum over the lines can count it. */
export type HistoryLine = LedgerLine & { voidedAmount?: Cents };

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
      payment,
      takenBy: entry.kind === "refund" ? entry.memberId : payment?.collectorId,
      tender: payment?.tender,
    },
  ];
}

/** The loan's ledger, and after it the entries that were voided. */
export function historyOf(file: LoanFile): HistoryLine[] {
  if (file.loan.deletedAt) return [];
  return [...ledgerOf(file), ...file.entries.flatMap((entry) => voidedLines(file, entry))];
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
  const summed = summedColumns(context, items);
  return present([
    summed(t("terms.principal"), (item) => item.principal),
    summed(t("terms.interest"), (item) => item.interest),
    items.some((item) => item.charges > 0) && summed(t("documents.charges"), (item) => item.charges),
    items.some((item) => item.credit > 0) && summed(t("documents.receipt.credit"), (item) => item.credit),
  ]);
}
