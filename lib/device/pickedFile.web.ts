import type { DocumentPickerAsset } from "expo-document-picker";

export async function bytesOfPicked(asset: DocumentPickerAsset): Promise<Uint8Array> {
  return new Uint8Array(await new Response(asset.file).arrayBuffer());
}

export function releasePicked(asset: DocumentPickerAsset): void {
  URL.revokeObjectURL(asset.uri);
}
