import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Columns, EmptyState, InfoRow, Section, StatCard, StatGrid, Table, type IconName } from "@/components/ui";
import type { Tone } from "@/constants/theme";
import { useDocumentContext } from "@/hooks/useDocumentContext";
import { collectedFigures, summaryLists, totalsTables } from "@/lib/documents/reports/collectionFacts";
import type { CollectionSummary } from "@/lib/documents/reports/collections";

interface Props {
  summary: CollectionSummary;
}

/** For collected, principal and interest. */
const MAIN_LOOKS: { icon: IconName; tone: Tone }[] = [
  { icon: "cash-outline", tone: "success" },
  { icon: "wallet-outline", tone: "ink" },
  { icon: "trending-up", tone: "info" },
];
const OTHER_LOOK = { icon: "alert-circle-outline", tone: "warning" } as const;
const DAYS_SHOWN = 31;

export function CollectedCards({ summary }: Props): ReactElement {
  const context = useDocumentContext();
  const { t, format } = context;
  return (
    <StatGrid>
      {collectedFigures(context, summary).map(({ label, value }, index) => (
        <StatCard key={label} label={label} value={value} {...(MAIN_LOOKS[index] ?? OTHER_LOOK)} />
      ))}
      <StatCard
        label={t("reports.collections.payments")}
        value={format.number(summary.totals.paymentCount)}
        icon="receipt-outline"
        tone="muted"
      />
    </StatGrid>
  );
}

export function SummaryLists({ summary }: Props): ReactElement {
  return (
    <Columns>
      {summaryLists(useDocumentContext(), summary).map(({ title, facts }) => (
        <Section key={title} title={title}>
          {facts.map((fact) => (
            <InfoRow key={fact.label} {...fact} />
          ))}
        </Section>
      ))}
    </Columns>
  );
}

export function TotalsTables({ summary }: Props): ReactElement {
  const { t } = useTranslation();
  const tables = totalsTables(useDocumentContext(), summary);
  if (tables.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="receipt-outline"
          title={t("reports.collections.none")}
          message={t("reports.collections.noneHint")}
        />
      </Card>
    );
  }
  return (
    <>
      {tables.map(({ title, items, columns }) => (
        <Section key={title} title={title}>
          <Table
            label={title}
            columns={columns.map(({ heading, holds, cell }) => ({
              title: heading,
              cell,
              align: holds === "figure" ? "right" : "left",
            }))}
            rows={items}
            keyOf={(_, index) => index}
            totals={columns.map(({ total }) => total ?? "")}
            pageSize={DAYS_SHOWN}
          />
        </Section>
      ))}
    </>
  );
}
