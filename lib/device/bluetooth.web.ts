import type { PrinterLink } from "@/lib/printer/link";

/** The web app does not reach Bluetooth printers. Its screens say so, and offer the browser's print dialog. */
export const bluetoothPrinter: PrinterLink | undefined = undefined;
