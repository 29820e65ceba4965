import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, Card, Column, Pill, Row, Text } from "@/components/ui";
import { space, statusTones } from "@/constants/theme";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { useToday } from "@/hooks/useToday";
import { debtOf } from "@/lib/clients/debt";
import type { LoanSummary } from "@/shared/digest/types";
import type { Client } from "@/shared/records";
import { PendingMark } from "./PendingMark";

interface ClientCardProps {
  client: Client;
  loans?: readonly LoanSummary[];
}

export const ClientCard = memo(function ClientCard({ client, loans = [] }: ClientCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, balance } = debtOf(loans, useToday());
  const areaName = useBook((book) => book.areas.find((area) => area.id === client.areaId)?.name);
  const particulars = [areaName, client.phone ?? client.idNumber].filter(Boolean).join(" · ");

  return (
    <Card white accessibilityLabel={client.name} onPress={() => router.push(`/clients/${client.id}`)}>
      <Row gap={space.md}>
        <Avatar name={client.name} />
        <Column gap={0} grow>
          <Text variant="strong" numberOfLines={2}>
            {client.name}
          </Text>
          {particulars !== "" && <Text variant="small">{particulars}</Text>}
        </Column>
      </Row>
      <Row between wrap>
        <Row wrap>
          <Pill
            label={status ? t(`status.${status}`) : t("clients.noOpenLoan")}
            tone={status ? statusTones[status] : "muted"}
          />
          <PendingMark id={client.id} />
        </Row>
        {status && <Text variant="strong">{format.money(balance)}</Text>}
      </Row>
    </Card>
  );
});
