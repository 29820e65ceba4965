import { useServices } from "@/context/ServicesContext";
import { picturesAtHand } from "@/lib/documents/pictures";
import type { Slip } from "@/lib/documents/slip";
import { PRINTER_PREFERENCE, type ChosenPrinter } from "@/lib/printer/choice";
import { PrinterError } from "@/lib/printer/link";
import { sendToPrinter } from "@/lib/printer/send";
import { useBook } from "./useBook";
import { useBookStore } from "./useBookStore";

export interface PrinterControls {
  supported: boolean;
  chosen: ChosenPrinter | undefined;
  remember(printer: ChosenPrinter | null): Promise<void>;
  /** Gives the printer that took the slip, or fails with a PrinterError. */
  print(slip: Slip, printer?: ChosenPrinter): Promise<ChosenPrinter>;
}

export function usePrinter(): PrinterControls {
  const store = useBookStore();
  const link = useServices().printer;
  const chosen = useBook((book) => book.preferences[PRINTER_PREFERENCE] as ChosenPrinter | null) ?? undefined;

  return {
    supported: link !== undefined,
    chosen,
    remember: (printer) => store.setPreference(PRINTER_PREFERENCE, printer),
    async print(slip, printer = chosen) {
      if (!link) throw new PrinterError("unsupported");
      if (!printer) throw new PrinterError("noneChosen");
      const { slipEscPos } = await import("@/lib/printer/escPos");
      await sendToPrinter(link, printer.id, await slipEscPos(slip, picturesAtHand(store), printer));
      return printer;
    },
  };
}
