import { useState, type ReactElement } from "react";
import type { ChosenFile } from "@/hooks/useImportReading";
import { FileImport } from "./FileImport";
import { StartStep } from "./StartStep";

export function ImportScreen(): ReactElement {
  const [file, setFile] = useState<ChosenFile>();
  return file ? <FileImport file={file} onLeave={() => setFile(undefined)} /> : <StartStep onFile={setFile} />;
}
