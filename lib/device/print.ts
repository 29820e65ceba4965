import { printAsync } from "expo-print";
import { makePdf } from "@/lib/documents/makePdf";
import type { Slip } from "@/lib/documents/slip";
import type { BookStore } from "@/lib/store/types";
import { writeOutgoing } from "./outgoingFiles";

/** Opens the system's print dialog, which reaches Wi-Fi printers. */
export async function printSlip(slip: Slip, store: BookStore): Promise<void> {
  try {
    await printAsync({ uri: writeOutgoing(await makePdf(slip, store)) });
  } catch (error) {
    // iOS reports a dialog that the user closed as a failure.
    if ((error as { code?: string }).code !== "ERR_PRINT_INCOMPLETE") throw error;
  }
}
