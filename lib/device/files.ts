import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { OutputFile } from "@/lib/documents/file";
import { writeOutgoing } from "./outgoingFiles";

export { discardOutgoingFiles } from "./outgoingFiles";

const APPLE_TYPES = {
  "application/pdf": "com.adobe.pdf",
  "text/csv": "public.comma-separated-values-text",
  "application/json": "public.json",
};

/** Hands a file to the user: on a phone, through the share sheet, which can also save it. */
export async function deliverFile(file: OutputFile): Promise<void> {
  await shareAsync(writeOutgoing(file), { mimeType: file.type, UTI: APPLE_TYPES[file.type], dialogTitle: file.name });
}

export function discardFile(uri: string): void {
  new File(uri).delete();
}

export function readBytes(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}
