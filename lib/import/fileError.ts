export const MAX_ROWS = 20_000;
export const MAX_COLUMNS = 500;
export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;

export type FileFault =
  | "tooLarge"
  | "tooLargeUnpacked"
  | "tooManyRows"
  | "tooManyColumns"
  | "oldExcel"
  | "notASpreadsheet"
  | "notUtf8"
  | "brokenQuotes"
  | "noRows";

/** Why a file cannot be read at all. */
export class FileError extends Error {
  readonly fault: FileFault;
  readonly row?: number;

  constructor(fault: FileFault, row?: number) {
    super(`File not read: ${fault}`);
    this.fault = fault;
    this.row = row;
  }
}
