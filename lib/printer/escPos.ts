import { decode, toRGBA8 } from "@cantoo/pdf-lib/upng";
import ReceiptPrinterEncoder, { type ImageOptions } from "@point-of-sale/receipt-printer-encoder";
import type { PictureSource } from "@/lib/documents/pictures";
import { plainSpelling } from "@/lib/documents/plainSpelling";
import { filledSections, type Fact, type Slip } from "@/lib/documents/slip";
import type { Picture } from "@/lib/store/types";
import type { PrintOptions } from "./choice";

const COLUMNS = 32;
const RULE = "-".repeat(COLUMNS);
/** Brings the last line past the tear-off edge. */
const FEED_LINES = 4;
// In dots. Pictures stay small because they are most of what crosses a slow link.
const PICTURE = { width: 288, height: 112 };

// Code page 850, which nearly every printer has, holds all of Latin-1. Control characters are outside both sets, so
// nothing that a user typed can become a command.
const OUTSIDE_LATIN_1 = /[^ -~¡-¬®-ÿ]/gu;
const OUTSIDE_ASCII = /[^ -~]/gu;

function pixelsOf(picture: Picture): { width: number; height: number; data: Uint8Array } | undefined {
  try {
    const png = decode(new Uint8Array(picture.bytes).buffer);
    return { width: png.width, height: png.height, data: new Uint8Array(toRGBA8(png)[0]) };
  } catch {
    // The app makes only PNGs. Any other picture is left out, and the receipt still prints.
    return undefined;
  }
}

function printPicture(encoder: ReceiptPrinterEncoder, picture: Picture, shading: ImageOptions): void {
  const pixels = pixelsOf(picture);
  if (!pixels) return;
  const scale = Math.min(PICTURE.width / pixels.width, PICTURE.height / pixels.height, 1);
  encoder.image(pixels, { ...shading, width: Math.ceil(pixels.width * scale) });
}

function printFact(encoder: ReceiptPrinterEncoder, { label, value, strong = false }: Fact): void {
  encoder.align("left").bold(strong);
  if (label.length + value.length < COLUMNS) encoder.line(label + value.padStart(COLUMNS - label.length));
  else encoder.line(label).align("right").line(value);
  encoder.bold(false);
}

/** The slip as commands for a 58 mm thermal printer. */
export async function slipEscPos(slip: Slip, pictureOf: PictureSource, options: PrintOptions): Promise<Uint8Array> {
  const [logo, signature] = await Promise.all(
    [slip.logoKey, slip.signature?.key].map((key) => (key && options.pictures ? pictureOf(key) : undefined)),
  );
  const encoder = new ReceiptPrinterEncoder({
    language: "esc-pos",
    columns: COLUMNS,
    newline: "\n",
    imageMode: "raster",
  });
  const printable = (text: string): string =>
    text.normalize("NFC").replace(options.plainLetters ? OUTSIDE_ASCII : OUTSIDE_LATIN_1, plainSpelling);
  const centred = (text: string | undefined, bold = false): void => {
    if (!text) return;
    encoder.align("center").bold(bold);
    for (const line of text.split("\n")) encoder.line(printable(line).trim());
    encoder.bold(false);
  };
  const large = (text: string): void => {
    encoder.size(printable(text).length * 2 <= COLUMNS ? 2 : 1, 2);
    centred(text, true);
    encoder.size(1, 1);
  };

  encoder.initialize().codepage("cp850").align("center");
  if (logo) printPicture(encoder, logo, { algorithm: "atkinson" });
  centred(slip.business, true);
  centred(slip.header);
  encoder.line(RULE);
  centred(slip.title.toUpperCase(), true);
  centred(slip.reference);
  if (slip.stamp) large(slip.stamp.toUpperCase());
  if (slip.headline) {
    encoder.newline();
    centred(slip.headline.label);
    large(slip.headline.value);
  }
  for (const facts of filledSections(slip)) {
    encoder.line(RULE);
    for (const fact of facts)
      printFact(encoder, { ...fact, label: printable(fact.label), value: printable(fact.value) });
  }
  if (signature) {
    encoder.line(RULE).align("center");
    // Thin strokes turn grey as they are scaled down, and would drop out at the usual threshold.
    printPicture(encoder, signature, { algorithm: "threshold", threshold: 200 });
    centred(slip.signature?.caption);
  }
  if (slip.footer) encoder.line(RULE);
  centred(slip.footer);
  return encoder.newline(FEED_LINES).encode();
}
