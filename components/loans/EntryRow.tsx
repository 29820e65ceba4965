import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PendingMark } from "@/components/clients/PendingMark";
import { Column, ListRow, Pill, Row, Text } from "@/components/ui";
import type { MoneyEntry } from "@/shared/records";

interface EntryRowProps {
  entry: MoneyEntry;
  title: string;
  lines: (string | undefined)[];
  action?: ReactNode;
  children?: ReactNode;
}

/** One entry of a loan with what has become of it. It opens the client's copy, where there is one. */
export function EntryRow({ entry, title, lines, action, children }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const hasSlip = "amount" in entry && entry.kind !== "opening";
  return (
    <Column gap={6}>
      <ListRow
        title={title}
        subtitle={lines.filter(Boolean).join("\n")}
        trailing={action}
        onPress={hasSlip ? () => router.push(`/receipts/${entry.loanId}/${entry.id}`) : undefined}
      />
      {entry.voidedAt && (
        <Row wrap>
          <Pill tone="danger" icon="ban-outline" label={t("documents.voided")} />
          <Text variant="small">{entry.voidReason}</Text>
        </Row>
      )}
      {children}
      <PendingMark id={entry.id} />
    </Column>
  );
}
