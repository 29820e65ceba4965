import type { Loan, LoanEntry, Refund, Settlement } from "@/shared/records";
import { nameIn, type DocumentContext } from "./context";
import { accountFacts, letterhead, templateInForce, type Account } from "./receipt";
import { present, type Fact, type Slip } from "./slip";

const VOUCHER_KINDS: LoanEntry["kind"][] = ["refund", "renewal", "writeOff", "discount", "waiver"];

export function hasVoucher(entry: LoanEntry): entry is Refund | Settlement {
  return VOUCHER_KINDS.includes(entry.kind);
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
  const renewal: Fact[] = opened
    ? [
        { label: t("documents.receipt.newLoan"), value: format.money(opened.terms.principal) },
        { label: t("documents.receipt.oldBalance"), value: format.money(entry.amount) },
      ]
    : [];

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
      renewal,
    ],
    fileName: `${title} ${entry.paidOn} ${account.client?.name ?? ""}`,
  };
}
