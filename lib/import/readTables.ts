import { stage, type Progress } from "@/lib/documents/progress";
import type { Sheet } from "./cells";
import { FileError, MAX_FILE_BYTES } from "./fileError";
import { matchHeadings } from "./headings";
import { tableOf, type Table } from "./table";

const ZIP = [0x50, 0x4b, 0x03, 0x04];
/** The container of .xls files, and of any workbook with a password. */
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];

async function readSheets(bytes: Uint8Array, progress: Progress): Promise<Sheet[]> {
  const startsWith = (mark: number[]): boolean => mark.every((byte, index) => bytes[index] === byte);
  if (startsWith(COMPOUND_FILE)) throw new FileError("oldExcel");
  if (startsWith(ZIP)) return (await import("./xlsx")).readXlsx(bytes, progress);
  return [{ name: "", rows: (await import("./csv")).readCsv(bytes) }];
}

/** The tables of a CSV or xlsx file, the one most like a loan book first. Throws a FileError. */
export async function readTables(bytes: Uint8Array, progress: Progress = () => {}): Promise<Table[]> {
  if (bytes.length > MAX_FILE_BYTES) throw new FileError("tooLarge");
  const sheets = await readSheets(bytes, stage(progress, 0, 0.9));
  const tables: Table[] = [];
  for (const sheet of sheets) {
    const table = await tableOf(sheet, () => progress(0.95));
    if (table.rows.length > 0) tables.push(table);
  }
  if (tables.length === 0) throw new FileError("noRows");
  const known = (table: Table): number => Object.keys(matchHeadings(table.headings)).length;
  return tables.sort((one, other) => known(other) - known(one));
}
