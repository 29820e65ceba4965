import { PrinterError, type PrinterLink, type PrinterProblem } from "@/lib/printer/link";
import { printedPaper } from "./printedPaper";

/** The smallest that a real printer takes. */
const PIECE_SIZE = 20;
const JOB_ENDS_AFTER_MS = 100;
const DROPS_AFTER_BYTES = 100;

/** One that works, and one for each way of failing, so that every message can be seen with no hardware. */
const PRINTERS: { id: string; name: string; problem?: PrinterProblem }[] = [
  { id: "working", name: "Console printer" },
  { id: "unreachable", name: "Printer out of range", problem: "unreachable" },
  { id: "dropped", name: "Printer that loses its link", problem: "dropped" },
  { id: "off", name: "Printer with Bluetooth off", problem: "off" },
  { id: "denied", name: "Printer with Bluetooth denied", problem: "denied" },
];

function printToConsole(job: number[]): void {
  const { lines, pictures } = printedPaper(job);
  console.info([`Printed, with ${pictures.length} picture(s):`, ...lines.map(({ text }) => text)].join("\n"));
}

/** Stands in for Bluetooth printers where there are none, and writes their paper to the console. */
export function createLocalPrinter(): PrinterLink {
  return {
    async scan(onFound) {
      for (const { id, name } of PRINTERS) onFound({ id, name });
    },
    async connect(printerId) {
      const problem = PRINTERS.find(({ id }) => id === printerId)?.problem;
      if (problem && problem !== "dropped") throw new PrinterError(problem);
      const job: number[] = [];
      let jobEnd: ReturnType<typeof setTimeout> | undefined;
      return {
        pieceSize: PIECE_SIZE,
        async write(piece) {
          clearTimeout(jobEnd);
          if (problem && job.length >= DROPS_AFTER_BYTES) throw new PrinterError(problem);
          job.push(...piece);
          jobEnd = setTimeout(() => printToConsole(job), JOB_ENDS_AFTER_MS);
        },
        close: async () => clearTimeout(jobEnd),
      };
    },
  };
}
