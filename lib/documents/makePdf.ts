import { readFontFiles } from "@/lib/device/fontFiles";
import type { BookStore } from "@/lib/store/types";
import type { OutputFile } from "./file";
import { picturesAtHand } from "./pictures";
import type { Progress } from "./progress";
import type { Report } from "./report";
import type { Slip } from "./slip";

/** Loads the PDF libraries and fonts, which no screen needs until now, and draws the document. */
export async function makePdf(
  content: Slip | Report,
  store: BookStore,
  progress: Progress = () => {},
): Promise<OutputFile> {
  const [{ reportPdf, slipPdf }, fonts] = await Promise.all([import("./pdf"), readFontFiles()]);
  const supplies = { fonts, picture: picturesAtHand(store) };
  return "blocks" in content ? reportPdf(content, supplies, progress) : slipPdf(content, supplies);
}
