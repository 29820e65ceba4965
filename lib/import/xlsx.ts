import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import readWorkbook from "read-excel-file/universal";
import { mapInTurns, stage, type Progress } from "@/lib/documents/progress";
import { breathe } from "@/lib/store/chunked";
import { columnLetter, type Cell, type Sheet } from "./cells";
import { FileError, MAX_COLUMNS, MAX_UNPACKED_BYTES } from "./fileError";
import { HEADING_WITHIN, LAST_ROW, MAX_FILLED_ROWS } from "./table";
import { numberFormats, shownText } from "./xlsxShown";

type Parts = Record<string, Uint8Array>;

const SHEET = /^xl\/worksheets\/[^/]+\.xml$/;
const NEEDED = /^xl\/(?:_rels\/workbook\.xml\.rels|(?:workbook|styles|sharedStrings|worksheets\/[^/]+)\.xml)$/i;
const STRINGS = "xl/sharedStrings.xml";
const STYLES = "xl/styles.xml";
const FILLED_CELL = /<c ([^<>]*[^<>/])>(.*?)(?:<\/c>|$)/gs;
const LAST_COLUMN = columnLetter(MAX_COLUMNS - 1).padStart(3);
const SLICE_LENGTH = 60_000;

const sheetOf = (rows: string): Uint8Array => strToU8(`<worksheet><sheetData>${rows}</sheetData></worksheet>`);
/** Some programs put a namespace before every tag. */
const xmlOf = (part?: Uint8Array): string => (part ? strFromU8(part).replace(/<(\/?)\w{1,9}:/g, "<$1") : "");

function unpack(bytes: Uint8Array): Parts {
  let size = 0;
  unzipSync(bytes, {
    filter: (file) => {
      size += file.originalSize;
      return false;
    },
  });
  if (size > MAX_UNPACKED_BYTES) throw new FileError("tooLargeUnpacked");
  return unzipSync(bytes, { filter: ({ name }) => NEEDED.test(name) });
}

function cutBetweenRows(xml: string, length: number): string[] {
  const pieces: string[] = [];
  for (let start = 0, end = 0; end >= 0; start = end) {
    end = xml.indexOf("</row>", start + length);
    pieces.push(xml.slice(start, end < 0 ? undefined : end));
  }
  return pieces;
}

/** Some filled rows of a sheet, as a small sheet that needs no table of shared strings. */
interface Slice {
  path: string;
  sheet: Uint8Array;
  /** The number that each of its rows has in the whole sheet. */
  numbers: number[];
}

function sliceOf(path: string, xml: string, formats: string[], strings: string[]): Slice {
  const numbers: number[] = [];
  const rows: string[] = [];
  for (const [, attributes, content] of xml.matchAll(FILLED_CELL)) {
    const value = /<v\b[^>]*>([^<]+)<\/v>/.exec(content)?.[1];
    if (!value && !content.includes("<is>")) continue;
    const [, column, row] = /\br="([A-Z]+)(\d+)"/.exec(attributes) ?? [];
    if (!row) throw new FileError("notASpreadsheet");
    if (Number(row) > LAST_ROW) throw new FileError("tooManyRows");
    if (column.padStart(3) > LAST_COLUMN) throw new FileError("tooManyColumns");
    if (Number(row) !== numbers[numbers.length - 1]) rows[numbers.push(Number(row)) - 1] = "";

    const type = /\bt="(\w+)"/.exec(attributes)?.[1] ?? "n";
    const style = Number(/\bs="(\d+)"/.exec(attributes)?.[1] ?? 0);
    const shown = value && shownText(type, value, formats[style]);
    const text = type === "s" ? strings[Number(value)] : shown && `<t>${shown}</t>`;
    const rest = text === undefined ? `s="${style}" t="${type}">${content}` : `t="inlineStr"><is>${text}</is>`;
    rows[rows.length - 1] += `<c r="${column}${rows.length}" ${rest}</c>`;
  }
  return { path, numbers, sheet: sheetOf(rows.map((cells) => `<row>${cells}</row>`).join("")) };
}

async function slicesOf(parts: Parts, paths: string[], progress: Progress): Promise<Slice[]> {
  const [styles, shared, ...sheets] = await mapInTurns(
    [STYLES, STRINGS, ...paths],
    (path) => xmlOf(parts[path]),
    stage(progress, 0, 0.1),
  );
  const formats = numberFormats(styles);
  const strings = Array.from(shared.matchAll(/<si ?\/>|<si>(.*?)(?:<\/si>|$)/gs), ([, text = ""]) => text);
  // The styles are read again with each slice, so a workbook with very many gets longer slices.
  const length = Math.max(SLICE_LENGTH, styles.length);
  const pieces = paths.flatMap((path, index) => cutBetweenRows(sheets[index], length).map((xml) => ({ path, xml })));

  const filledRows: Record<string, number> = {};
  return mapInTurns(
    pieces,
    ({ path, xml }) => {
      const slice = sliceOf(path, xml, formats, strings);
      filledRows[path] = (filledRows[path] ?? 0) + slice.numbers.length;
      if (filledRows[path] > MAX_FILLED_ROWS) throw new FileError("tooManyRows");
      return slice;
    },
    stage(progress, 0.1, 1),
  );
}

function toCell(value: unknown): Cell {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? "####";
  return typeof value === "number" ? value : String(value ?? "");
}

/** Fills the gaps between rows, and widens the top ones so that a column with no heading still has its place. */
function squared(rows: Cell[][]): Cell[][] {
  const width = rows.reduce((widest, row) => Math.max(widest, row.length), 0);
  return Array.from(rows, (row = [], index) =>
    index < HEADING_WITHIN ? Array.from({ length: width }, (_, column) => row[column] ?? "") : row,
  );
}

/** The reader holds the screen still for as long as a sheet takes, so it is handed a few rows at a time. */
async function readInSlices(parts: Parts, progress: Progress): Promise<Sheet[]> {
  const paths = Object.keys(parts).filter((path) => SHEET.test(path));
  const slices = await slicesOf(parts, paths, stage(progress, 0, 0.3));
  if (slices.length === 0) throw new FileError("notASpreadsheet");
  const emptied = { ...parts, ...Object.fromEntries([STRINGS, ...paths].map((path) => [path, sheetOf("")])) };

  const sheets = new Map<string, Cell[][]>();
  for (const [index, { path, sheet, numbers }] of slices.entries()) {
    if (numbers.length === 0) continue;
    // Packed with no compression, because the reader inflates large parts in a Worker, which Hermes lacks.
    for (const { sheet: name, data } of await readWorkbook(zipSync({ ...emptied, [path]: sheet }, { level: 0 }))) {
      const rows = sheets.get(name) ?? [];
      for (const [at, row] of data.entries()) rows[numbers[at] - 1] = row.map(toCell);
      sheets.set(name, rows);
    }
    progress(0.3 + (0.7 * index) / slices.length);
    await breathe();
  }
  return Array.from(sheets, ([name, rows]) => ({ name, rows: squared(rows) }));
}

export async function readXlsx(bytes: Uint8Array, progress: Progress): Promise<Sheet[]> {
  try {
    const parts = unpack(bytes);
    await breathe();
    return await readInSlices(parts, progress);
  } catch (error) {
    throw error instanceof FileError ? error : new FileError("notASpreadsheet");
  }
}
