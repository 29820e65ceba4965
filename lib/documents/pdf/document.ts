import "./legacyEncodings";
import * as fontkit from "@cantoo/fontkit";
import { PDFDocument, type PDFImage } from "@cantoo/pdf-lib";
import { colors, tones } from "@/constants/theme";
import { safeFileName, type OutputFile } from "@/lib/documents/file";
import type { PictureSource } from "@/lib/documents/pictures";
import type { Id } from "@/shared/primitives";
import { Page, type Pen } from "./page";
import { Typeface } from "./typeface";

/** For each weight, the app's font and then a wider one for the characters that it lacks. */
export type FontFiles = Record<"regular" | "bold", Uint8Array[]>;

export interface PdfSupplies {
  fonts: FontFiles;
  picture: PictureSource;
}

export const INKS = {
  text: colors.ink,
  quiet: colors.muted,
  warning: tones.danger.color,
  rule: colors.border,
  tint: colors.card,
};

export interface Pdf {
  pen(weight: keyof FontFiles, size: number, colour?: string): Pen;
  addPage(width: number, height: number): Page;
  image(key: Id | undefined): Promise<PDFImage | undefined>;
  /** Every page must have been flushed. */
  finish(fileName: string): Promise<OutputFile>;
}

export async function openPdf(about: { title: string; business: string }, supplies: PdfSupplies): Promise<Pdf> {
  const pdf = await PDFDocument.create();
  pdf.registerFontkit(fontkit);
  pdf.setTitle(about.title);
  pdf.setAuthor(about.business);
  pdf.setCreator("Ronda");
  const faces = {
    regular: await Typeface.embed(pdf, supplies.fonts.regular),
    bold: await Typeface.embed(pdf, supplies.fonts.bold),
  };

  return {
    pen: (weight, size, colour = INKS.text) => ({ face: faces[weight], size, colour }),
    addPage: (width, height) => new Page(pdf.addPage([width, height])),
    async image(key) {
      const picture = key && (await supplies.picture(key));
      if (!picture) return undefined;
      const embedding = picture.type === "image/png" ? pdf.embedPng(picture.bytes) : pdf.embedJpg(picture.bytes);
      // A damaged picture must not keep a client from their receipt.
      return embedding.catch(() => undefined);
    },
    finish: async (fileName) => ({
      name: safeFileName(fileName, "pdf"),
      type: "application/pdf",
      parts: [await pdf.save()],
    }),
  };
}
