import { useEffect, useRef, useState } from "react";
import { useServices } from "@/context/ServicesContext";
import type { Printer } from "@/lib/printer/link";

export interface PrinterScan {
  phase: "idle" | "scanning" | "ended";
  found: Printer[];
  error?: unknown;
}

/** Looks for printers when asked, and stops when its screen goes. */
export function usePrinterScan(): PrinterScan & { start(): void } {
  const link = useServices().printer;
  const [scan, setScan] = useState<PrinterScan>({ phase: "idle", found: [] });
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  function start(): void {
    running.current = new AbortController();
    setScan({ phase: "scanning", found: [] });
    const add = (printer: Printer): void =>
      setScan((now) =>
        now.found.some(({ id }) => id === printer.id) ? now : { ...now, found: [...now.found, printer] },
      );
    const end = (error?: unknown): void => setScan((now) => ({ ...now, phase: "ended", error }));
    link?.scan(add, running.current.signal).then(() => end(), end);
  }

  return { ...scan, start };
}
