import type { Printer } from "./link";

/** The device preference that remembers the printer. */
export const PRINTER_PREFERENCE = "printer";

/** Ways round what the cheapest printers get wrong. */
export interface PrintOptions {
  /** For a printer that ignores the choice of code page. */
  plainLetters: boolean;
  pictures: boolean;
}

export type ChosenPrinter = Printer & PrintOptions;

export const USUAL_PRINT_OPTIONS: PrintOptions = { plainLetters: false, pictures: true };
