import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, EmptyState, ProgressBar, Screen, Text } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { totalsOf } from "@/lib/import/preview";
import type { ImportJob } from "@/lib/import/saveImport";
import { wordCounts } from "@/lib/import/wording";

interface Props {
  job: ImportJob;
  share: number;
  done: boolean;
  onAnother(): void;
}

export function SavingStep({ job, share, done, onAnother }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { pending } = useSyncStatus();
  const { newClients, newLoans, newRows } = useMemo(() => totalsOf(job.rows), [job]);

  return (
    <Screen title={t("importer.title")} subtitle={job.fileName} narrow>
      {done ? (
        <EmptyState
          icon="checkmark-circle-outline"
          title={t("importer.done.title")}
          message={t("importer.done.message", wordCounts(newClients, newLoans, t))}
          action={{ label: t("importer.done.clients"), onPress: () => router.replace("/clients") }}
        >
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
    </Screen>
  );
}
