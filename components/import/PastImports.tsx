import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmSheet, ListRow, Pill, Section, toast } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { useSave } from "@/hooks/useSave";
import { latestFirst } from "@/lib/import/saveImport";
import { wordCounts } from "@/lib/import/wording";
import type { ImportBatch } from "@/shared/records";

export function PastImports(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { save, error, clearError } = useSave();
  const imports = useBook((book) => latestFirst(book.imports));
  const [undoing, setUndoing] = useState<ImportBatch>();
  if (imports.length === 0) return null;

  const undoingOf = (batch: ImportBatch): string => t("importer.past.undoFile", { name: batch.fileName });
  function close(): void {
    setUndoing(undefined);
    clearError();
  }
  async function undo({ id }: ImportBatch): Promise<void> {
    if (!(await save({ name: "import.undo", body: { id } }))) return;
    toast(t("activity.action.import.undo"));
    close();
  }

  return (
    <Section title={t("importer.past.title")} icon="time-outline">
      {imports.map((batch) => (
        <ListRow
          key={batch.id}
          title={batch.fileName}
          subtitle={[
            format.dateTime(batch.createdAt),
            ...Object.values(wordCounts(batch.clientCount, batch.loanCount, t)),
          ].join(" · ")}
          trailing={
            batch.undoneAt ? (
              <Pill label={t("importer.past.undone")} tone="muted" />
            ) : (
              <Button
                small
                variant="secondary"
                label={t("importer.past.undo")}
                accessibilityLabel={undoingOf(batch)}
                onPress={() => setUndoing(batch)}
              />
            )
          }
        />
      ))}
      {undoing && (
        <ConfirmSheet
          visible
          danger
          title={undoingOf(undoing)}
          message={t("importer.past.undoMessage")}
          confirmLabel={t("importer.past.confirm")}
          error={error}
          onConfirm={() => undo(undoing)}
          onClose={close}
        />
      )}
    </Section>
  );
}
