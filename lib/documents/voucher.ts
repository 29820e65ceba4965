import { replayFile } from "@/shared/digest";
import { unpaidOf } from "@/shared/lending";
import type { Loan, LoanEntry, Refund, Settlement } from "@/shared/records";
import { moneyFacts, nameIn, type DocumentContext } from "./context";
import { accountFacts, letterhead, templateInForce, type Account } from "./receipt";
import { present, type Fact, type Slip } from "./slip";

const VOUCHER_KINDS: LoanEntry["kind"][] = ["refund", "renewal", "writeOff", "discount", "waiver"];

export function hasVoucher(entry: LoanEntry): entry is Refund | Settlement {
  return VOUCHER_KINDS.includes(entry.kind);
}

/** How the cash was worked out, and what the client has now agreed to pay. */
function renewalSections(context: DocumentContext, entry: Refund | Settlement, opened: Loan): Fact[][] {
  const { t, format } = context;
  const money = moneyFacts(context);
  const { principal, count, frequency } = opened.terms;
  const { balance, instalments } = replayFile({ loan: opened, entries: [] });
  return [
    [money(t("documents.receipt.newLoan"), principal), money(t("documents.receipt.oldBalance"), entry.amount)],
    [
      { ...money(t("reports.simulation.total"), balance), strong: true },
      { label: t("reports.schedule.title"), value: `${count} · ${t(`loans.frequency.${frequency}`)}` },
      money(t("reports.simulation.first"), unpaidOf(instalments[0])),
      { label: t("reports.schedule.dueDate"), value: format.day(instalments[0].dueDate) },
    ],
  ];
}

/** The client's proof of money that moved without a payment. `opened` is the loan that a renewal began. */
export function voucherSlip(
  context: DocumentContext,
  account: Account,
  entry: Refund | Settlement,
  opened?: Loan,
): Slip {
  const { t, format, members } = context;
  const title = t(`documents.entry.${entry.kind}`);
  const tender = entry.kind === "refund" ? entry.tender : opened?.handedOver?.tender;

  return {
    ...letterhead(context, templateInForce(context)),
    title,
    stamp: entry.voidedAt && t("documents.voided"),
    headline: opened
      ? { label: t("documents.receipt.handedOver"), value: format.money(opened.terms.principal - entry.amount) }
      : { label: t("terms.amount"), value: format.money(entry.amount) },
    sections: [
      present([
        ...accountFacts(context, account, entry),
        { label: t("documents.receipt.recordedBy"), value: nameIn(members, entry.createdBy) },
        tender && { label: t("documents.receipt.tender"), value: t(`documents.tender.${tender}`) },
      ]),
      ...(opened ? renewalSections(context, entry, opened) : []),
    ],
    fileName: `${title} ${entry.paidOn} ${account.client?.name ?? ""}`,
  };
}
