import { encode } from "@cantoo/pdf-lib/upng";
import Papa from "papaparse";
import { extractText } from "unpdf";

/** The text of each page, as a PDF reader gives it, with single spaces. */
export async function pdfPages(bytes: Uint8Array) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((page) => page.replace(/\s+/g, " "));
}

export async function pdfText(bytes: Uint8Array) {
  return (await pdfPages(bytes)).join(" ");
}

export function csvRows(text: string) {
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

/** The sum of a CSV column, in cents. */
export function columnCents(rows: Record<string, string>[], heading: string) {
  return rows.reduce((sum, row) => sum + Number(row[heading].replace(/[.,]/, "")), 0);
}

/** A black ring on a clear ground. */
export function ringPicture(width, height) {
  const pixels = new Uint8Array(width * height * 4);
  for (let at = 0; at < width * height; at++) {
    const radius = Math.hypot((at % width) / width - 0.5, Math.floor(at / width) / height - 0.5);
    if (radius > 0.35 && radius < 0.48) pixels[at * 4 + 3] = 255;
  }
  return { type: "image/png", bytes: new Uint8Array(encode([pixels.buffer], width, height, 0)) };
}
