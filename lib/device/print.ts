import { printAsync } from "expo-print";
import type { OutputFile } from "@/lib/documents/file";
import { writeOutgoing } from "./outgoingFiles";

/** Opens the system's print dialog, which reaches Wi-Fi printers. */
export async function printPdf(file: OutputFile): Promise<void> {
  try {
    await printAsync({ uri: writeOutgoing(file) });
  } catch (error) {
    // iOS reports a dialog that the user closed as a failure.
    if ((error as { code?: string }).code !== "ERR_PRINT_INCOMPLETE") throw error;
  }
}
