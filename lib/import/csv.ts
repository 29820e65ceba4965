import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import Papa from "papaparse";
import type { Cell } from "./cells";
import { FileError, MAX_COLUMNS } from "./fileError";
import { findHeading, HEADING_WITHIN, LAST_ROW, MAX_FILLED_ROWS } from "./table";

const DELIMITERS = [",", ";", "\t", "|"];

/** Titles and decimal commas mislead a count of separators, so the one that reveals the most headings wins. */
function delimiterOf(text: string): string {
  const top = text.slice(0, 50_000);
  const scores = DELIMITERS.map(
    (delimiter) => findHeading(Papa.parse<string[]>(top, { delimiter, preview: HEADING_WITHIN }).data).known,
  );
  const best = Math.max(...scores);
  if (best > 0) return DELIMITERS[scores.indexOf(best)];
  return Papa.parse(top, { delimitersToGuess: DELIMITERS, preview: HEADING_WITHIN, skipEmptyLines: true }).meta
    .delimiter;
}

export function readCsv(bytes: Uint8Array): Cell[][] {
  const text = legacyHookDecode(bytes).replace(/\r\n?/g, "\n");
  if (text.includes("\ufffd")) throw new FileError("notUtf8");

  const delimiter = delimiterOf(text);
  // A quote only opens a cell when nothing comes before it, and people type a space after the separator.
  const spaceBeforeQuote = new RegExp(`("[^"]*")|([${delimiter}]) +(?=")`, "g");
  // A spreadsheet that was formatted to its last row saves a million empty ones.
  let end = text.length;
  while (end > 0 && ` \n${delimiter}`.includes(text[end - 1])) end--;
  const rows: Cell[][] = [];
  let filled = 0;
  Papa.parse<string[]>(text.slice(0, end).replace(spaceBeforeQuote, "$1$2"), {
    delimiter,
    newline: "\n",
    step: ({ data, errors }) => {
      if (errors.length > 0) throw new FileError("brokenQuotes", rows.length + 1);
      if (data.slice(MAX_COLUMNS).some(Boolean)) throw new FileError("tooManyColumns");
      if (data.some(Boolean)) filled++;
      if (filled > MAX_FILLED_ROWS || rows.length > LAST_ROW) throw new FileError("tooManyRows");
      rows.push(data.slice(0, MAX_COLUMNS));
    },
  });
  return rows;
}
