import { useState, type ReactElement } from "react";
import { useAttempt } from "@/hooks/useAttempt";
import { useBookStore } from "@/hooks/useBookStore";
import { useImportReading, type ChosenFile } from "@/hooks/useImportReading";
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
  const [job, setJob] = useState<ImportJob>();
  const [share, setShare] = useState(0);

  async function showPreview(): Promise<void> {
    if (source.reading) setPreview(await previewOf(source.reading, await destinationOf(store), setShare));
  }

  async function save(chosen: ImportJob): Promise<void> {
    setShare(0);
    setJob(chosen);
    try {
      await saveImport(store, chosen, setShare);
    } catch (failure) {
      // A new preview leaves out the rows that did get in, so trying again carries on.
      setPreview(undefined);
      setJob(undefined);
      await showPreview();
      throw failure;
    }
  }

  if (job) return <SavingStep job={job} share={share} done={!running} onAnother={onLeave} />;
  if (preview) {
    return (
      <PreviewStep
        source={source}
        preview={preview}
        error={error}
        onBack={() => setPreview(undefined)}
        onImport={(choice) => attempt(() => save({ fileName: file.name, ...choice }))}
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
