import { isPremium } from "@/shared/plan";
import {
  receiptNumberOf,
  STANDARD_RECEIPT,
  type Client,
  type Loan,
  type Payment,
  type ReceiptField,
  type ReceiptFigures,
  type ReceiptTemplate,
} from "@/shared/records";
import { moneyFacts, nameIn, type DocumentContext } from "./context";
import { present, type Fact, type Slip } from "./slip";

/** Whom and what a slip is about. */
export interface Account {
  client: Pick<Client, "name" | "idNumber"> | undefined;
  terms: Pick<Loan["terms"], "principal" | "startDate" | "count">;
}

type Dated = Pick<Payment, "paidOn" | "paidAt" | "voidedAt">;
export type ReceiptedPayment = Omit<Payment, "type" | "kind" | "id" | "loanId" | "createdBy" | "allocation">;

/** A lapsed Premium keeps its template stored, and prints the standard receipt meanwhile. */
export function templateInForce({ business, now }: DocumentContext): ReceiptTemplate {
  return isPremium(business, now) ? business.receiptTemplate : STANDARD_RECEIPT;
}

export function awaitsOwner(payment: ReceiptedPayment): boolean {
  return payment.voidRequest !== undefined && !payment.voidedAt && !payment.keptAt;
}

export function letterhead(
  { business, t }: DocumentContext,
  { header, footer, hiddenFields }: ReceiptTemplate,
): Pick<Slip, "business" | "logoKey" | "header" | "footer"> {
  return {
    business: business.name,
    logoKey: hiddenFields.includes("logo") ? undefined : business.logoKey,
    header,
    footer: footer || t("documents.receipt.thanks"),
  };
}

export function accountFacts({ t, format }: DocumentContext, { client, terms }: Account, entry: Dated): Fact[] {
  const [day, moment] = [format.day(entry.paidOn), format.dateTime(entry.paidAt)];
  return present<Fact>([
    // An entry for an earlier day was not made at the hour when it was typed in.
    { label: t("terms.date"), value: moment.startsWith(day) ? moment : day },
    !!entry.voidedAt && { label: t("documents.receipt.voidedOn"), value: format.dateTime(entry.voidedAt) },
    client && { label: t("terms.client"), value: client.name },
    !!client?.idNumber && { label: t("documents.receipt.idNumber"), value: client.idNumber },
    {
      label: t("terms.loan"),
      value: t("documents.receipt.loanOf", { amount: format.money(terms.principal), day: format.day(terms.startDate) }),
    },
  ]);
}

function instalmentFacts({ t }: DocumentContext, { covered, partFrom }: ReceiptFigures, total: number): Fact[] {
  if (!covered) return [];
  const [first, last] = covered;
  const run = (kind: "paid" | "part", from: number, to: number): Fact | false => {
    const numbers = from === to ? `${from}` : `${from}–${to}`;
    // An interest-only loan goes on past its count.
    const value = to <= total ? t("documents.receipt.ofCount", { numbers, total }) : numbers;
    return from <= to && { label: t(`documents.receipt.${kind}Instalments`, { count: to - from + 1 }), value };
  };
  const firstPart = partFrom ?? last + 1;
  return present([run("paid", first, firstPart - 1), run("part", firstPart, last)]);
}

/** Worded from the figures that the payment keeps, never from a replay, so that a reprint matches the client's copy. */
export function receiptSlip(
  context: DocumentContext,
  account: Account,
  payment: ReceiptedPayment,
  template: ReceiptTemplate = templateInForce(context),
): Slip {
  const { t, format } = context;
  const { toPrincipal, toInterest, toCharges = 0, extra = 0, stillDue, balance, nextDue } = payment.receipt;
  const credit = payment.amount - toPrincipal - toInterest - toCharges;
  const shows = (field: ReceiptField): boolean => !template.hiddenFields.includes(field);
  const money = moneyFacts(context);
  const mistake = awaitsOwner(payment) ? t("documents.receipt.mistake") : undefined;

  const who = present([
    ...accountFacts(context, account, payment),
    shows("collector") && { label: t("terms.collector"), value: nameIn(context.members, payment.collectorId) },
    { label: t("documents.receipt.tender"), value: t(`documents.tender.${payment.tender}`) },
  ]);
  const split = present([
    money(t("terms.principal"), toPrincipal - extra),
    extra > 0 && money(t("documents.receipt.extra"), extra),
    money(t("terms.interest"), toInterest),
    toCharges > 0 && money(t("documents.charges"), toCharges),
    credit > 0 && money(t("documents.receipt.credit"), credit),
  ]);
  const left = present<Fact>([
    stillDue > 0 && shows("balance") && { ...money(t("documents.receipt.stillDue"), stillDue), strong: true },
    shows("balance") && {
      label: t("terms.balance"),
      value: balance > 0 ? format.money(balance) : t("documents.receipt.paidOff"),
      strong: true,
    },
    shows("nextDue") && nextDue && money(t("documents.receipt.nextAmount"), nextDue.amount),
    shows("nextDue") && nextDue && { label: t("documents.receipt.nextDate"), value: format.day(nextDue.day) },
  ]);
  const instalments = shows("instalments") ? instalmentFacts(context, payment.receipt, account.terms.count) : [];

  return {
    ...letterhead(context, template),
    title: t("documents.receipt.title"),
    reference: receiptNumberOf(payment),
    stamp: payment.voidedAt ? t("documents.voided") : mistake,
    headline: money(t("documents.receipt.amount"), payment.amount),
    sections: [who, [...(shows("split") ? split : []), ...instalments], left],
    signature:
      shows("signature") && payment.signatureKey
        ? { key: payment.signatureKey, caption: t("documents.signature.label") }
        : undefined,
    fileName: `${t("documents.receipt.title")} ${receiptNumberOf(payment)}`,
  };
}
