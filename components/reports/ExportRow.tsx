import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column, ListRow, Pill, ProgressBar } from "@/components/ui";
import { useExport } from "@/hooks/useExport";
import { useFormat } from "@/hooks/useFormat";
import { useUpgrade } from "@/hooks/useUpgrade";
import { collectionsCsv, collectionsPdf, loansCsv, movementsCsv } from "@/lib/documents/reports";
import type { Selection } from "@/lib/documents/reports/collections";

const FILES = { collectionsPdf, collectionsCsv, loansCsv, movementsCsv };

export function ExportRow({ file, selection }: { file: keyof typeof FILES; selection: Selection }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { premium, offer } = useUpgrade();
  const { progress, run, cancel } = useExport(file);
  const title = t(`reports.files.${file}`);
  const isCsv = file !== "collectionsPdf";
  const icon = isCsv ? "grid-outline" : "document-text-outline";
  const locked = isCsv && !premium;

  if (progress !== undefined) {
    return (
      <Column>
        <ListRow
          icon={icon}
          title={title}
          subtitle={t("reports.working", { percent: format.percent(progress * 100) })}
          trailing={<Button small variant="secondary" label={t("common.cancel")} onPress={cancel} />}
        />
        <ProgressBar value={progress} label={title} />
      </Column>
    );
  }
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={t(`reports.files.${file}Hint`)}
      trailing={locked ? <Pill tone="promise" icon="star" label={t("reports.files.premium")} /> : undefined}
      onPress={() => (locked ? offer("csv") : void run((job) => FILES[file](job, selection)))}
    />
  );
}
