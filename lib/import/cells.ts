import { fold } from "@/lib/search/text";

/** A spreadsheet's own numbers stay numbers, since they have no decimal mark to doubt. Its dates become ISO text. */
export type Cell = string | number;

export interface Sheet {
  name: string;
  rows: Cell[][];
}

/** On Android, `normalize` is a slow call into Java. */
const normalised = (text: string, form: "NFC" | "NFKC"): string => (/[^ -~]/.test(text) ? text.normalize(form) : text);

/** The text as it should be stored: one line, with no stray spaces or control characters. */
export function tidy(cell: Cell): string {
  return normalised(String(cell), "NFC")
    .replace(/[\u200b\u200e\u200f\u202a-\u202e]/g, "")
    .replace(/[\s\u0000-\u001f]+/g, " ")
    .trim();
}

/** Lower case with no accents, and with full-width and other look-alike characters made plain. */
export function plain(cell: Cell): string {
  return fold(normalised(tidy(cell), "NFKC"));
}

export function wordsOf(cell: Cell): string[] {
  return plain(cell).match(/[\p{L}\p{N}]+|[%#]/gu) ?? [];
}

/** Equal for two spellings of one name. */
export function keyOf(cell: Cell): string {
  return wordsOf(cell).join(" ") || tidy(cell);
}

/** A dash or "N/A" stands for an empty cell in many books. */
export function isBlank(cell: Cell): boolean {
  return typeof cell === "string" && /^(?:[ \-–—]*|n\/a)$/i.test(tidy(cell));
}

const LONGEST_LIST = 12;

export function listed(items: readonly Cell[]): string {
  const shown = items.slice(0, LONGEST_LIST).join(", ");
  return items.length > LONGEST_LIST ? `${shown} (+${items.length - LONGEST_LIST})` : shown;
}

/** A spreadsheet's name for a column: A, B, … Z, AA. */
export function columnLetter(column: number): string {
  const letter = String.fromCharCode(65 + (column % 26));
  return column < 26 ? letter : columnLetter(Math.floor(column / 26) - 1) + letter;
}
