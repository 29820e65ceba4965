import { memo } from "react";
import { useTranslation } from "react-i18next";
import { PaymentRow } from "@/components/loans/PaymentRow";
import { Section, Text } from "@/components/ui";
import type { ClientHistory } from "@/lib/clients/history";
import { LatestFirst } from "./LatestFirst";

export const PaymentHistory = memo(function PaymentHistory({ payments }: Pick<ClientHistory, "payments">) {
  const { t } = useTranslation();
  return (
    <Section title={t("clients.payments.title")} icon="receipt-outline">
      {payments.length === 0 && <Text tone="muted">{t("clients.payments.none")}</Text>}
      <LatestFirst items={payments} renderItem={(line) => <PaymentRow key={line.payment.id} {...line} />} />
    </Section>
  );
});
