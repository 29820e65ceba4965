import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import readWorkbook from "read-excel-file/universal";
import { columnLetter, type Cell, type Sheet } from "./cells";
import { FileError, MAX_COLUMNS, MAX_UNPACKED_BYTES } from "./fileError";
import { LAST_ROW, MAX_FILLED_ROWS } from "./table";

const BUILT_IN_FORMATS: Record<string, string> = { 9: "0%", 10: "0.00%" };
const FILLED_CELL = /<c ([^<>]*[^<>/])>(.*?)(?:<\/c>|$)/gs;
const LAST_COLUMN = columnLetter(MAX_COLUMNS - 1).padStart(3);

function unpack(bytes: Uint8Array): Record<string, Uint8Array> {
  let size = 0;
  unzipSync(bytes, {
    filter: (file) => {
      size += file.originalSize;
      return false;
    },
  });
  if (size > MAX_UNPACKED_BYTES) throw new FileError("tooLargeUnpacked");
  return unzipSync(bytes, { filter: (file) => /\.(xml|rels)$/.test(file.name) });
}

/** The number format of each cell style, without its literal text. */
function numberFormats(styles: string): string[] {
  const idOf = (tag: string): string => /numFmtId="(\d+)"/.exec(tag)?.[1] ?? "";
  const codes = { ...BUILT_IN_FORMATS };
  for (const tag of styles.match(/<numFmt [^>]*>/g) ?? []) {
    codes[idOf(tag)] = (/formatCode="([^"]*)"/.exec(tag)?.[1] ?? "").replace(/&quot;.*?&quot;|[\\_]./g, "");
  }
  const cellStyles = /<cellXfs.*?<\/cellXfs>/s.exec(styles)?.[0].match(/<xf\b[^>]*>/g) ?? [];
  return cellStyles.map((tag) => codes[idOf(tag)] ?? "");
}

function shownText(attributes: string, value: string, formats: string[]): string | undefined {
  const type = /\bt="(\w+)"/.exec(attributes)?.[1] ?? "n";
  if (type === "e") return value;
  if (type !== "n") return undefined;
  const format = formats[Number(/\bs="(\d+)"/.exec(attributes)?.[1] ?? 0)] ?? "";
  if (format.includes("%")) return `${Number((Number(value) * 100).toFixed(4))}%`;
  if (/^\(?00[0 ()/-]*$/.test(format)) return value.padStart(format.replace(/[^0]/g, "").length, "0");
  return undefined;
}

/**
 * The reader gives a cell's stored value, which loses what the lender sees: 20% becomes 0.2, an ID loses the zeros that
 * its format adds, and #REF! becomes empty. Such cells are turned into their text first.
 */
function asShown(sheet: string, formats: string[]): string {
  let filledRows = 0;
  let lastRow = "";
  return sheet.replace(FILLED_CELL, (cell, attributes: string, content: string) => {
    const value = /<v>([^<]+)<\/v>/.exec(content)?.[1];
    if (!value && !content.includes("<is>")) return cell;
    const [, column = "", row = ""] = /\br="([A-Z]+)(\d+)"/.exec(attributes) ?? [];
    if (row !== lastRow) filledRows++;
    lastRow = row;
    if (filledRows > MAX_FILLED_ROWS || Number(row) > LAST_ROW) throw new FileError("tooManyRows");
    if (column.padStart(3) > LAST_COLUMN) throw new FileError("tooManyColumns");

    const text = value && shownText(attributes, value, formats);
    return text ? `<c r="${column}${row}" t="str"><v>${text}</v></c>` : cell;
  });
}

function toCell(value: unknown): Cell {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? "####";
  return typeof value === "number" ? value : String(value ?? "");
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = unpack(bytes);
    const formats = numberFormats(strFromU8(parts["xl/styles.xml"] ?? new Uint8Array()));
    for (const name of Object.keys(parts)) {
      if (/^xl\/worksheets\/[^/]+\.xml$/.test(name)) parts[name] = strToU8(asShown(strFromU8(parts[name]), formats));
    }
    // Packed with no compression, because the reader inflates large parts in a Worker, which Hermes lacks.
    const sheets = await readWorkbook(zipSync(parts, { level: 0 }));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(toCell)) }));
  } catch (error) {
    throw error instanceof FileError ? error : new FileError("notASpreadsheet");
  }
}
