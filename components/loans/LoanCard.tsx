import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PendingMark } from "@/components/clients/PendingMark";
import { Button, Card, Column, InsetAmounts, Pill, Row, Text, type InsetAmount } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { useToday } from "@/hooks/useToday";
import type { Translate } from "@/lib/i18n";
import { takesPayments } from "@/lib/mistakes";
import { standingOf, type LoanSummary } from "@/shared/digest";
import type { Format } from "@/shared/format";
import type { Balances } from "@/shared/lending";
import type { Id } from "@/shared/primitives";
import { LoanProgress } from "./LoanProgress";
import { statusPill } from "./statusPill";

interface LoanCardProps {
  summary: LoanSummary;
  showClient?: boolean;
  onPay?: (loanId: Id) => void;
}

/** The balance, and what is due or else what comes next. */
export function owedAmounts(owed: Balances, t: Translate, format: Format): InsetAmount[] {
  const { balance, amountDue, nextDue, status } = owed;
  const due: InsetAmount =
    amountDue === 0 && nextDue
      ? { label: t("loans.card.nextOn", { day: format.shortDay(nextDue.day) }), value: format.money(nextDue.amount) }
      : {
          label: t("loans.card.dueNow"),
          value: format.money(amountDue),
          tone: status === "overdue" ? "danger" : "ink",
        };
  return [{ label: t("terms.balance"), value: format.money(balance) }, due];
}

export const LoanCard = memo(function LoanCard({ summary, showClient, onPay }: LoanCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const standing = standingOf(summary, useToday());
  const name = useBook((book) => (showClient ? book.clients.get(summary.clientId)?.name : undefined));
  const status = statusPill(standing, summary.closedBy, t);
  const lent = { amount: format.money(summary.principal), day: format.day(summary.startDate) };
  const pay = onPay && takesPayments(summary) && (
    <Button small grow icon="cash-outline" label={t("loans.pay")} onPress={() => onPay(summary.id)} />
  );

  return (
    <Card white edge={status.tone} onPress={() => router.push(`/loans/${summary.id}`)} actions={pay}>
      <Column gap={2}>
        <Row wrap align="flex-start">
          <Text variant="title" style={styles.name}>
            {name ?? lent.amount}
          </Text>
          <Pill {...status} />
        </Row>
        <Text variant="small">{name ? t("loans.card.lentOn", lent) : lent.day}</Text>
      </Column>
      {!summary.closed && <InsetAmounts amounts={owedAmounts(standing, t, format)} />}
      <LoanProgress frequency={summary.frequency} closedBy={summary.closedBy} standing={standing} />
      {standing.credit > 0 && (
        <Pill tone="warning" label={t("loans.card.credit", { amount: format.money(standing.credit) })} />
      )}
      <PendingMark id={summary.id} />
    </Card>
  );
});

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
