import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import type { Picture } from "@/lib/store/types";
import { discardFile, readBytes } from "./files";

/** At four bytes a pixel, a logo this size is within the server's limit even if it does not compress at all. */
const LOGO_SIDE = 320;

/** The image as a PNG whose longer side is at most `side` pixels. Drawing it anew also drops a photo's location. */
export async function scaledPicture(uri: string, side: number): Promise<Picture> {
  const editing = ImageManipulator.manipulate(uri);
  const { width, height } = await editing.renderAsync();
  const scale = side / Math.max(width, height);
  const scaled = (length: number): number => Math.max(1, Math.round(length * scale));
  if (scale < 1) editing.resize({ width: scaled(width), height: scaled(height) });
  const image = await editing.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.PNG });
  const bytes = await readBytes(saved.uri);
  // A signature must not stay behind in the cache, which is not encrypted.
  discardFile(saved.uri);
  return { type: "image/png", bytes };
}

/** Undefined when the user chooses nothing. Fails on a file that is not an image. */
export async function pickLogo(): Promise<Picture | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
  return assets?.[0] && scaledPicture(assets[0].uri, LOGO_SIDE);
}
