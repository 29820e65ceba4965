import type { ReceiptTemplate } from "@/shared/records";
import type { DocumentContext } from "./context";
import { receiptSlip, type ReceiptedPayment } from "./receipt";
import type { Slip } from "./slip";

/** Shows the Owner a template before it is saved. */
export function exampleReceipt(context: DocumentContext, template: ReceiptTemplate): Slip {
  const { t, me, now, today } = context;
  const account = {
    client: { name: t("documents.template.exampleClient") },
    terms: { principal: 100_000, startDate: today, count: 10 },
  };
  const payment: ReceiptedPayment = {
    amount: 12_000,
    paidOn: today,
    paidAt: now,
    collectorId: me.id,
    tender: "cash",
    receiptPrefix: "ABC",
    receiptNo: 1,
    receipt: {
      toPrincipal: 10_000,
      toInterest: 2_000,
      covered: [1, 1],
      stillDue: 0,
      balance: 108_000,
      nextDue: { day: today, amount: 12_000 },
    },
  };
  return receiptSlip(context, account, payment, template);
}

export function printerTestPage({ business, now, t, format }: DocumentContext): Slip {
  return {
    business: business.name,
    logoKey: business.logoKey,
    title: t("printer.test.title"),
    reference: format.dateTime(now),
    headline: { label: t("terms.amount"), value: format.money(123_450) },
    sections: [[{ label: t("printer.test.letters"), value: "áéíóú ãõ âêô ç ñ ÁÇÑ" }]],
    footer: t("printer.test.advice"),
    fileName: t("printer.test.title"),
  };
}
