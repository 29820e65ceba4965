import { useState, type ReactElement } from "react";
import { useAttempt } from "@/hooks/useAttempt";
import { useBookStore } from "@/hooks/useBookStore";
import { useImportReading, type ChosenFile } from "@/hooks/useImportReading";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import type { CollectorChoices } from "@/lib/import/placing";
import { destinationOf, previewOf, type Preview } from "@/lib/import/preview";
import { saveImport, type ImportJob } from "@/lib/import/saveImport";
import { ColumnsStep } from "./ColumnsStep";
import { PreviewStep } from "./PreviewStep";
import { SavingStep } from "./SavingStep";

/** Takes one file from its columns, through the preview, into the book. */
export function FileImport({ file, onLeave }: { file: ChosenFile; onLeave(): void }): ReactElement {
  const store = useBookStore();
  const source = useImportReading(file);
  const { attempt, running, error } = useAttempt();
  const [preview, setPreview] = useState<Preview>();
  const [collectors, setCollectors] = useState<CollectorChoices>({});
  const [job, setJob] = useState<ImportJob>();
  const [waiting, setWaiting] = useState(file.tables);
  const [share, setShare] = useState(0);
  useLeaveGuard(job ? running : source.hasChoices);

  async function showPreview(): Promise<void> {
    setShare(0);
    if (source.reading) setPreview(await previewOf(source.reading, await destinationOf(store), setShare));
  }

  async function save(rows: ImportJob["rows"]): Promise<void> {
    const fileName = file.tables.length > 1 ? `${file.name} · ${source.table.name}` : file.name;
    const chosen = { fileName, rows, collectors };
    setShare(0);
    setJob(chosen);
    try {
      await saveImport(store, chosen, setShare);
      setWaiting(waiting.filter((table) => table !== source.table));
    } catch (failure) {
      // A new preview leaves out the rows that did get in, so trying again carries on.
      backToColumns();
      await showPreview();
      throw failure;
    }
  }

  function backToColumns(): void {
    setPreview(undefined);
    setJob(undefined);
  }

  if (job && preview) {
    return (
      <SavingStep
        job={job}
        preview={preview}
        share={running ? share : undefined}
        sheet={waiting[0]}
        onSheet={(table) => {
          source.chooseTable(table);
          backToColumns();
        }}
        onAnother={onLeave}
      />
    );
  }
  if (preview) {
    return (
      <PreviewStep
        source={source}
        preview={preview}
        collectors={collectors}
        share={running ? share : undefined}
        error={error}
        onCollectors={setCollectors}
        onDaysOff={() => attempt(showPreview)}
        onBack={backToColumns}
        onImport={(rows) => attempt(() => save(rows))}
      />
    );
  }
  return (
    <ColumnsStep
      file={file}
      source={source}
      share={running ? share : undefined}
      error={error}
      onBack={onLeave}
      onContinue={() => attempt(showPreview)}
    />
  );
}
