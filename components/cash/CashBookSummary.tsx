import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Columns, Divider, InfoRow, Notice, Section, StatCard, StatGrid, Text } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import { FLOWS, PROFIT_PARTS, type CashBook } from "@/lib/cash/cashBook";
import { signed } from "@/lib/cash/statement";

const HIDDEN_AT_ZERO = ["refunded", "miscounted", "held", "charges", "renewed", "lost", "short"];

export function CashBookSummary({ cashBook }: { cashBook: CashBook }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { opening, flows, closing, parts, profit, spending } = cashBook;
  const profitTone = profit < 0 ? "danger" : "success";

  return (
    <>
      <StatGrid>
        <StatCard
          label={t("cashBook.profit")}
          value={format.money(profit)}
          icon={profit < 0 ? "trending-down" : "trending-up"}
          tone={profitTone}
        />
        <StatCard label={t("cashBook.closing")} value={format.money(closing)} icon="wallet" tone="info" />
      </StatGrid>
      <Columns>
        <Section title={t("cashBook.money")} icon="swap-vertical">
          <InfoRow label={t("cashBook.opening")} value={format.money(opening)} />
          {FLOWS.filter((flow) => flows[flow] !== 0 || !HIDDEN_AT_ZERO.includes(flow)).map((flow) => (
            <InfoRow key={flow} label={t(`cashBook.flow.${flow}`)} value={signed(flows[flow], format)} />
          ))}
          <Divider />
          <InfoRow label={t("cashBook.closing")} value={format.money(closing)} strong />
          <Text variant="small" tone="muted">
            {t("cashBook.moneyHint")}
          </Text>
          {closing < 0 && <Notice tone="warning" message={t("cashBook.belowZero")} />}
        </Section>
        <>
          <Section title={t("cashBook.profitParts")} icon="trending-up">
            {PROFIT_PARTS.filter((part) => parts[part] !== 0 || !HIDDEN_AT_ZERO.includes(part)).map((part) => (
              <InfoRow key={part} label={t(`cashBook.part.${part}`)} value={signed(parts[part], format)} />
            ))}
            <Divider />
            <InfoRow label={t("cashBook.profit")} value={format.money(profit)} tone={profitTone} strong />
            <Text variant="small" tone="muted">
              {t("cashBook.profitHint")} {flows.miscounted !== parts.short && t("cashBook.overHint")}
            </Text>
          </Section>
          {spending.length > 0 && (
            <Section title={t("cashBook.spending")} icon="receipt-outline">
              {spending.map(({ category, amount }) => (
                <InfoRow key={category} label={t(`cash.category.${category}`)} value={format.money(amount)} />
              ))}
            </Section>
          )}
        </>
      </Columns>
    </>
  );
}
