import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { awaitsOwner } from "@/lib/documents/receipt";
import type { Movement } from "@/shared/lending";
import { receiptNumberOf, type Payment } from "@/shared/records";
import { EntryRow } from "./EntryRow";

interface PaymentRowProps {
  payment: Payment;
  /** Where the replay put the money. A voided payment has none. */
  split?: Pick<Movement, "toPrincipal" | "toInterest" | "toCharges" | "toCredit">;
  /** Which loan it went to, in a list of several. */
  loanName?: string;
  action?: ReactNode;
}

export function PaymentRow({ payment, split, loanName, action }: PaymentRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const collector = useBook((book) => book.members.find((member) => member.id === payment.collectorId)?.name);
  const transfer = payment.tender === "transfer" && t("documents.tender.transfer");
  const facts = [format.day(payment.paidOn), receiptNumberOf(payment), collector, transfer];
  const parts = [
    split?.toPrincipal && `${t("terms.principal")} ${format.amount(split.toPrincipal)}`,
    split?.toInterest && `${t("terms.interest")} ${format.amount(split.toInterest)}`,
    split?.toCharges && `${t("documents.charges")} ${format.amount(split.toCharges)}`,
    split?.toCredit && `${t("documents.receipt.credit")} ${format.amount(split.toCredit)}`,
  ];

  return (
    <EntryRow
      entry={payment}
      title={format.money(payment.amount)}
      lines={[facts, parts, [loanName]].map((line) => line.filter(Boolean).join(" · "))}
      action={action}
    >
      {awaitsOwner(payment) && <Pill tone="warning" icon="flag-outline" label={t("loans.payment.awaitingOwner")} />}
    </EntryRow>
  );
}
