import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { InfoRow, Section, Text } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import type { ImportReading } from "@/hooks/useImportReading";
import type { PreviewRow } from "@/lib/import/preview";
import { totalsOf } from "@/lib/import/totals";
import { listed } from "@/lib/import/cells";
import { wordRows } from "@/lib/import/wording";
import { DaysOffCheck } from "./DaysOffCheck";

interface Props {
  rows: readonly PreviewRow[];
  source: ImportReading;
  onDaysOff(): void;
}

export function PreviewTotals({ rows, source: { table, columns }, onDaysOff }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const totals = useMemo(() => totalsOf(rows), [rows]);
  const hasDailyArrears = rows.some(({ loan }) => loan?.terms.frequency === "daily" && loan.overdue > 0);
  const unused = table.headings.filter((heading, column) => heading && !Object.values(columns).includes(column));
  return (
    <Section title={t("importer.preview.totals")} icon="calculator-outline">
      <InfoRow label={t("importer.preview.clients")} value={format.number(totals.clients)} />
      {totals.loans > 0 && (
        <>
          <InfoRow label={t("importer.preview.loans")} value={format.number(totals.loans)} />
          <InfoRow label={t("importer.field.principal")} value={format.money(totals.principal)} />
          <InfoRow label={t("importer.field.total")} value={format.money(totals.total)} />
          <InfoRow label={t("importer.field.paid")} value={format.money(totals.paid)} />
          <InfoRow strong label={t("importer.field.balance")} value={format.money(totals.total - totals.paid)} />
          <InfoRow
            label={t("importer.preview.overdue", { loans: t("activity.loans", { count: totals.overdueLoans }) })}
            value={format.money(totals.overdue)}
            tone={totals.overdue > 0 ? "danger" : undefined}
          />
        </>
      )}
      {hasDailyArrears && <DaysOffCheck onDone={onDaysOff} />}
      {totals.evenedBy !== 0 && (
        <Text variant="small">{t("importer.preview.evened", { amount: format.money(Math.abs(totals.evenedBy)) })}</Text>
      )}
      {table.totalRows.length > 0 && (
        <Text variant="small">{t("importer.preview.totalRows", { rows: wordRows(table.totalRows, t) })}</Text>
      )}
      {unused.length > 0 && (
        <Text variant="small">{t("importer.preview.unusedColumns", { columns: listed(unused) })}</Text>
      )}
    </Section>
  );
}
