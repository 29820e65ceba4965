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
