import { NotoSans_400Regular } from "@expo-google-fonts/noto-sans/400Regular";
import { NotoSans_700Bold } from "@expo-google-fonts/noto-sans/700Bold";
import { Outfit_400Regular } from "@expo-google-fonts/outfit/400Regular";
import { Outfit_700Bold } from "@expo-google-fonts/outfit/700Bold";
import { Asset } from "expo-asset";
import type { FontFiles } from "@/lib/documents/pdf/document";
import { readBytes } from "./files";

async function readAssets(modules: number[]): Promise<Uint8Array[]> {
  const assets = await Asset.loadAsync(modules);
  return Promise.all(assets.map((asset) => readBytes(asset.localUri ?? asset.uri)));
}

/** The bundled fonts that PDFs embed. Outfit lacks symbols such as ₡ ₲ ₹, which Noto Sans has. */
export async function readFontFiles(): Promise<FontFiles> {
  const [regular, bold] = await Promise.all([
    readAssets([Outfit_400Regular, NotoSans_400Regular]),
    readAssets([Outfit_700Bold, NotoSans_700Bold]),
  ]);
  return { regular, bold };
}
