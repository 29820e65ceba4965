import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, EmptyState, Notice, ProgressBar, Screen, Text } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import type { Preview } from "@/lib/import/preview";
import { rowsOf } from "@/lib/import/problems";
import type { ImportJob } from "@/lib/import/saveImport";
import type { Table } from "@/lib/import/table";
import { totalsOf } from "@/lib/import/totals";
import { wordCounts, wordRows } from "@/lib/import/wording";
import { PlanRoom } from "./PlanRoom";

interface Props {
  job: ImportJob;
  preview: Preview;
  /** How far the saving has got, until it is done. */
  share?: number;
  /** The next one of the workbook that is not in yet. */
  sheet?: Table;
  onSheet(table: Table): void;
  onAnother(): void;
}

export function SavingStep({ job, preview, share, sheet, onSheet, onAnother }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { pending } = useSyncStatus();
  const { newClients, newLoans, newRows } = useMemo(() => totalsOf(job.rows), [job]);
  const badRows = rowsOf(preview.problems);
  const unfitted = preview.rows.slice(job.rows.length).flatMap((row) => (row.isNew ? row.number : []));
  const isWhole = badRows.length + unfitted.length === 0;

  return (
    <Screen title={t("importer.title")} subtitle={job.fileName} narrow>
      {share === undefined ? (
        <EmptyState
          icon="checkmark-circle-outline"
          title={isWhole ? t("importer.done.title") : t("importer.done.partly")}
          message={t("importer.done.message", wordCounts(newClients, newLoans, t))}
          action={{ label: t("importer.done.clients"), onPress: () => router.replace("/clients") }}
        >
          {sheet && (
            <Button
              variant="secondary"
              label={t("importer.done.sheet", { name: sheet.name })}
              onPress={() => onSheet(sheet)}
            />
          )}
          <Button variant="ghost" label={t("importer.done.another")} onPress={onAnother} />
          {pending > 0 && (
            <Text variant="small" align="center">
              {t("importer.done.sending", { number: format.number(pending) })}
            </Text>
          )}
        </EmptyState>
      ) : (
        <Card>
          <Text variant="label">{t("importer.saving.title")}</Text>
          <Text variant="heading">
            {t("importer.saving.rows", {
              done: format.number(Math.round(share * newRows)),
              rows: format.number(newRows),
            })}
          </Text>
          <ProgressBar value={share} label={t("importer.saving.title")} tone="success" />
          <Text variant="small">{t("importer.saving.hint")}</Text>
        </Card>
      )}
      {badRows.length > 0 && (
        <Notice
          tone="warning"
          title={t("importer.done.leftOut", { rows: wordRows(badRows, t) })}
          message={t("importer.preview.problemsHint")}
        />
      )}
      {unfitted.length > 0 && <PlanRoom warning={t("importer.done.leftOut", { rows: wordRows(unfitted, t) })} />}
    </Screen>
  );
}
