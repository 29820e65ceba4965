import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PendingMark } from "@/components/clients/PendingMark";
import { Button, Card, Column, IconButton, Pill, Row, Text, toast } from "@/components/ui";
import { promiseText } from "@/components/visits/promiseText";
import { space } from "@/constants/theme";
import { useBookStore } from "@/hooks/useBookStore";
import { useFormat } from "@/hooks/useFormat";
import { useToday } from "@/hooks/useToday";
import { errorText } from "@/lib/i18n/errorText";
import { hasMistake, takesPayments } from "@/lib/mistakes";
import type { Stop } from "@/lib/route";
import { brokenPromiseDay } from "@/lib/route/visit";
import { paymentsOf } from "@/shared/digest";
import { StopNumber } from "./StopNumber";

export type StopAction = "pay" | "noPayment" | "more";

interface StopCardProps {
  stop: Stop;
  number?: number;
  onAction(action: StopAction, stop: Stop): void;
}

export const StopCard = memo(function StopCard({ stop, number, onAction }: StopCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { client, loan, standing } = stop;
  const { amountDue, collected, daysLate, dueCount, promise, visited } = standing;
  const paid = collected > 0;
  const brokenOn = brokenPromiseDay(stop, today);
  const asked = format.money(amountDue || (promise?.amount ?? 0));

  return (
    <Card
      white
      accessibilityLabel={t("route.stop.collect", { name: client.name, amount: asked })}
      onPress={() => onAction("pay", stop)}
      actions={<StopActions stop={stop} onAction={onAction} />}
    >
      <Row gap={10} align="flex-start">
        <StopNumber stop={stop} number={number} />
        <Column gap={space.xs} grow>
          <Row wrap align="flex-start" style={styles.line}>
            <Column gap={0} style={styles.who}>
              <Text variant="strong">{client.name}</Text>
              {client.addressText ? (
                <Text variant="small" numberOfLines={2}>
                  {client.addressText}
                </Text>
              ) : null}
            </Column>
            {paid ? (
              <Text variant="title" tone="success">
                {t("route.stop.paid", { amount: format.money(collected) })}
              </Text>
            ) : (
              <Text variant="heading">{asked}</Text>
            )}
          </Row>
          <Row wrap style={styles.line}>
            <Text variant="small" style={styles.loan}>
              {t("route.stop.loan", {
                amount: format.money(loan.principal),
                paid: standing.paidCount,
                all: standing.count,
              })}
            </Text>
            {paid && amountDue > 0 && (
              <Pill tone="danger" label={t("route.stop.stillDue", { amount: format.money(amountDue) })} />
            )}
            {!paid && daysLate > 0 && <Pill tone="danger" label={t("route.stop.late", { count: daysLate })} />}
            {!paid && dueCount > 1 && <Pill tone="muted" label={t("route.stop.instalments", { count: dueCount })} />}
            {!paid && visited && <Pill tone="warning" label={t(`visits.outcome.${visited}`)} />}
            {promise && <Pill tone="promise" icon="calendar" label={promiseText(promise, today, t, format)} />}
            {brokenOn && (
              <Pill
                tone="danger"
                icon="calendar"
                label={t("visits.brokePromise", { day: format.shortDay(brokenOn) })}
              />
            )}
            {hasMistake(loan) && <Pill tone="warning" icon="flag-outline" label={t("route.stop.mistake")} />}
            <PendingMark id={loan.id} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
});

function StopActions({ stop, onAction }: StopCardProps): ReactElement {
  const { t } = useTranslation();
  const store = useBookStore();
  const { name } = stop.client;

  async function openReceipt(): Promise<void> {
    try {
      const file = await store.loanFile(stop.id);
      const payment = file && paymentsOf(file).find(({ voidedAt }) => !voidedAt);
      if (payment) router.push(`/receipts/${stop.id}/${payment.id}`);
    } catch (error) {
      toast(errorText(error, t), "danger");
    }
  }

  return (
    <>
      {takesPayments(stop.loan) && (
        <Button
          small
          grow
          variant={stop.done ? "secondary" : "primary"}
          label={t("route.stop.pay")}
          accessibilityLabel={`${t("route.stop.pay")}: ${name}`}
          onPress={() => onAction("pay", stop)}
        />
      )}
      {stop.standing.collected > 0 ? (
        <Button
          small
          grow
          variant="secondary"
          label={t("route.stop.receipt")}
          accessibilityLabel={t("route.stop.receiptOf", { name })}
          onPress={openReceipt}
        />
      ) : (
        <Button
          small
          grow
          variant="secondary"
          label={t("visits.noPayment")}
          accessibilityLabel={t("visits.noPaymentFrom", { name })}
          onPress={() => onAction("noPayment", stop)}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={t("route.stop.more", { name })}
        onPress={() => onAction("more", stop)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: 6, rowGap: space.xs },
  who: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  loan: { width: "100%" },
});
