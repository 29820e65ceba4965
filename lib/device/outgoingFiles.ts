import { Directory, File, Paths } from "expo-file-system";
import type { OutputFile } from "@/lib/documents/file";

/** These files are not encrypted, so they are kept only as long as another app may still be reading them. */
const KEPT_MS = 10 * 60_000;

const outgoingFolder = (): Directory => new Directory(Paths.cache, "outgoing");

export function discardOutgoingFiles(): void {
  const folder = outgoingFolder();
  if (folder.exists) folder.delete();
}

/** Writes a file where the share sheet and the print dialog can read it, and returns its address. */
export function writeOutgoing({ name, parts }: OutputFile): string {
  const folder = outgoingFolder();
  folder.create({ idempotent: true });
  for (const earlier of folder.list()) {
    if (earlier instanceof File && (earlier.lastModified ?? 0) < Date.now() - KEPT_MS) earlier.delete();
  }

  const file = new File(folder, name);
  file.create({ overwrite: true });
  for (const part of parts) file.write(part, { append: true });
  return file.uri;
}
