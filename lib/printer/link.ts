export interface Printer {
  id: string;
  name: string;
}

export interface PrinterConnection {
  /** The most bytes that one write may carry. */
  pieceSize: number;
  write(piece: Uint8Array): Promise<void>;
  /** Never fails, even on a link that is already gone. */
  close(): Promise<void>;
}

/** The radio between this device and receipt printers. Its calls fail with a PrinterError. */
export interface PrinterLink {
  /** Reports nearby devices, perhaps more than once each, for a few seconds or until `signal` aborts. */
  scan(onFound: (printer: Printer) => void, signal: AbortSignal): Promise<void>;
  connect(printerId: string): Promise<PrinterConnection>;
}

export type PrinterProblem =
  | "unsupported"
  | "off"
  | "denied"
  /** Android 11 and older look for devices only while location is on. */
  | "locationOff"
  | "noneChosen"
  | "unreachable"
  | "notAPrinter"
  | "dropped";

export class PrinterError extends Error {
  constructor(readonly problem: PrinterProblem) {
    super(`Printer problem: ${problem}`);
  }
}
