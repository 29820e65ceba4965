import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";
import { FileError, MAX_FILE_BYTES } from "@/lib/import/fileError";
import { bytesOfPicked, releasePicked } from "./pickedFile";

/** Undefined when the user backs out. */
export async function pickSpreadsheet(): Promise<{ name: string; bytes: Uint8Array } | undefined> {
  // Phones give a CSV any of several types, and none when it came through a chat, so the content decides there.
  const type = Platform.OS === "web" ? [".csv", ".tsv", ".txt", ".xlsx", ".xls"] : "*/*";
  const [asset] = (await getDocumentAsync({ type, base64: false, copyToCacheDirectory: true })).assets ?? [];
  if (!asset) return undefined;
  try {
    if ((asset.size ?? 0) > MAX_FILE_BYTES) throw new FileError("tooLarge");
    return { name: asset.name, bytes: await bytesOfPicked(asset) };
  } finally {
    releasePicked(asset);
  }
}
