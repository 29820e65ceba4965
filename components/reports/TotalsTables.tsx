import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Column, EmptyState, InfoRow, Section, Table, Text } from "@/components/ui";
import { useDocumentContext } from "@/hooks/useDocumentContext";
import { useWide } from "@/hooks/useWide";
import { totalsTables, type TotalsTable } from "@/lib/documents/reports/collectionFacts";
import type { CollectionSummary } from "@/lib/documents/reports/collections";

const ROWS_SHOWN = 31;

function TotalsGrid({ title, items, columns }: TotalsTable): ReactElement {
  return (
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
      pageSize={ROWS_SHOWN}
    />
  );
}

/** A phone would cut a table's figures short, so there the parts go under what was collected. */
function TotalsList({ items, columns: [, count, collected, ...split] }: TotalsTable): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(ROWS_SHOWN);
  return (
    <>
      {items.slice(0, shown).map((item, index) => (
        <Column key={index} gap={0}>
          <InfoRow strong label={item.name} value={collected.cell(item, index)} />
          <Text variant="small">
            {[count, ...split].map(({ heading, cell }) => `${heading}:\u00a0${cell(item, index)}`).join(" · ")}
          </Text>
        </Column>
      ))}
      {shown < items.length && (
        <Button small variant="secondary" label={t("common.showMore")} onPress={() => setShown(shown + ROWS_SHOWN)} />
      )}
    </>
  );
}

export function TotalsTables({ summary }: { summary: CollectionSummary }): ReactElement {
  const { t } = useTranslation();
  const tables = totalsTables(useDocumentContext("member"), summary);
  const wide = useWide();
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
      {tables.map((table) => (
        <Section key={table.title} title={table.title}>
          {wide ? <TotalsGrid {...table} /> : <TotalsList {...table} />}
        </Section>
      ))}
    </>
  );
}
