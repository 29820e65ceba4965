import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Columns, Divider, InfoRow, Section, Text } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import type { CashDay } from "@/lib/cash/cashDay";
import { adjustmentRows, outcomeRows, sumRows, transferRows, type StatementRow } from "@/lib/cash/statement";

function Rows({ rows }: { rows: StatementRow[] }): ReactElement[] {
  return rows.map((row, index) => <InfoRow key={index} {...row} />);
}

export function DayStatement({ cashDay }: { cashDay: CashDay }): ReactElement {
  const { t } = useTranslation();
  const wording = { t, format: useFormat() };
  const clients = useBook((book) => book.clients);
  const transfers = transferRows(cashDay, wording);
  const adjustments = adjustmentRows(cashDay, clients, wording);
  const note = cashDay.closed?.close.note;

  return (
    <Columns>
      <Section title={cashDay.closed ? t("cash.sum.atClose") : t("cash.sum.title")} icon="calculator-outline">
        <Rows rows={sumRows(cashDay, wording)} />
        {note !== undefined && <Text tone="muted">{note}</Text>}
        {transfers.length > 0 && (
          <>
            <Divider />
            <Text variant="label">{t("cash.sum.transfers")}</Text>
            <Rows rows={transfers} />
          </>
        )}
      </Section>
      {adjustments.length > 0 && (
        <Section title={t("cash.adjustment.title")} icon="git-compare-outline">
          <Rows rows={adjustments} />
          <Divider />
          <Rows rows={outcomeRows(cashDay, wording)} />
        </Section>
      )}
    </Columns>
  );
}
