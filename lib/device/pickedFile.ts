import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";

export function bytesOfPicked(asset: DocumentPickerAsset): Promise<Uint8Array> {
  return new File(asset.uri).bytes();
}

/** The picker leaves a copy in the app's cache, where a whole loan book would lie unencrypted. */
export function releasePicked(asset: DocumentPickerAsset): void {
  new File(asset.uri).delete();
}
