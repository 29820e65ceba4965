import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CallButton } from "@/components/clients/ContactButtons";
import { PendingMark } from "@/components/clients/PendingMark";
import { Button, Card, Column, IconButton, Pill, Row, Text, toast } from "@/components/ui";
import { promiseText } from "@/components/visits/promiseText";
import { space } from "@/constants/theme";
import { useBookStore } from "@/hooks/useBookStore";
import { useFormat } from "@/hooks/useFormat";
import { useToday } from "@/hooks/useToday";
import { errorText } from "@/lib/i18n/errorText";
import type { Stop } from "@/lib/route";
import { paymentsOf } from "@/shared/digest";
import { StopNumber } from "./StopNumber";

export type StopAction = "pay" | "noPayment" | "pin";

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

  return (
    <Card
      white
      accessibilityLabel={t("route.stop.collect", { name: client.name, amount: format.money(amountDue) })}
      onPress={() => onAction("pay", stop)}
      actions={<StopActions stop={stop} onAction={onAction} />}
    >
      <Row gap={space.md}>
        <StopNumber stop={stop} number={number} />
        <Column gap={0} grow>
          <Text variant="strong" numberOfLines={2}>
            {client.name}
          </Text>
          {client.addressText ? (
            <Text variant="small" numberOfLines={2}>
              {client.addressText}
            </Text>
          ) : null}
        </Column>
      </Row>
      <Column gap={2}>
        <Row wrap>
          <Text variant="heading" tone={paid ? "success" : "ink"}>
            {paid ? t("route.stop.paid", { amount: format.money(collected) }) : format.money(amountDue)}
          </Text>
          {paid && amountDue > 0 && (
            <Pill tone="danger" label={t("route.stop.stillDue", { amount: format.money(amountDue) })} />
          )}
          {!paid && daysLate > 0 && <Pill tone="danger" label={t("route.stop.late", { count: daysLate })} />}
          {!paid && dueCount > 1 && <Pill tone="muted" label={t("route.stop.instalments", { count: dueCount })} />}
          {!paid && visited && <Pill tone="warning" label={t(`visits.outcome.${visited}`)} />}
          {promise && <Pill tone="promise" icon="calendar" label={promiseText(promise, today, t, format)} />}
          <PendingMark id={loan.id} />
        </Row>
        <Text variant="small">
          {t("route.stop.loan", {
            amount: format.money(loan.principal),
            paid: standing.paidCount,
            all: standing.count,
          })}
        </Text>
      </Column>
    </Card>
  );
});

function StopActions({ stop, onAction }: StopCardProps): ReactElement {
  const { t } = useTranslation();
  const store = useBookStore();
  const { client } = stop;
  const { name } = client;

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
      {stop.standing.collected > 0 ? (
        <Button
          small
          grow
          variant="secondary"
          icon="receipt-outline"
          label={t("route.stop.receipt")}
          accessibilityLabel={t("route.stop.receiptOf", { name })}
          onPress={openReceipt}
        />
      ) : (
        <Button
          small
          grow
          variant="secondary"
          icon="close-circle-outline"
          label={t("visits.noPayment")}
          accessibilityLabel={t("visits.noPaymentFrom", { name })}
          onPress={() => onAction("noPayment", stop)}
        />
      )}
      {client.lat === undefined && (
        <IconButton
          icon="location-outline"
          label={t("clients.pin.actionFor", { name })}
          onPress={() => onAction("pin", stop)}
        />
      )}
      <CallButton client={client} />
      <IconButton
        icon="person-outline"
        label={t("route.stop.openClient", { name })}
        onPress={() => router.push(`/clients/${client.id}`)}
      />
    </>
  );
}
