import { memo } from "react";
import { useTranslation } from "react-i18next";
import { PaymentRow } from "@/components/loans/PaymentRow";
import { Section, Text } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import type { ClientHistory } from "@/lib/clients/history";
import type { Id } from "@/shared/primitives";
import { LatestFirst } from "./LatestFirst";

export const PaymentHistory = memo(function PaymentHistory({
  payments,
  loans,
}: Pick<ClientHistory, "payments" | "loans">) {
  const { t } = useTranslation();
  const format = useFormat();

  function nameOf(loanId: Id): string | undefined {
    const loan = loans.length > 1 ? loans.find(({ id }) => id === loanId) : undefined;
    return loan && t("pay.loan", { amount: format.money(loan.principal), day: format.day(loan.startDate) });
  }

  return (
    <Section title={t("clients.payments.title")} icon="receipt-outline">
      {payments.length === 0 && <Text tone="muted">{t("clients.payments.none")}</Text>}
      <LatestFirst
        items={payments}
        renderItem={(line) => <PaymentRow key={line.payment.id} {...line} loanName={nameOf(line.payment.loanId)} />}
      />
    </Section>
  );
});
