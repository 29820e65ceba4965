import type { OutputFile } from "@/lib/documents/file";

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

/** Hands a file to the user: in a browser, as a download. */
export async function deliverFile({ name, type, parts }: OutputFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob(parts as BlobPart[], { type }));
  link.download = name;
  link.click();
  setTimeout(() => discardFile(link.href), DOWNLOAD_STARTS_WITHIN_MS);
}

/** A browser leaves the app no copies to discard: what was downloaded is the user's. */
export function discardOutgoingFiles(): void {}

export function discardFile(uri: string): void {
  URL.revokeObjectURL(uri);
}

export async function readBytes(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Could not read ${uri}: status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
