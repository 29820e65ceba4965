import { Mutex } from "async-mutex";
import { PrinterError, type PrinterLink } from "./link";

const ATTEMPTS = 2;
const oneJobAtATime = new Mutex();

async function sendOnce(link: PrinterLink, printerId: string, bytes: Uint8Array): Promise<void> {
  const connection = await link.connect(printerId);
  for (let sent = 0; sent < bytes.length; sent += connection.pieceSize) {
    try {
      await connection.write(bytes.subarray(sent, sent + connection.pieceSize));
    } catch {
      await connection.close();
      throw new PrinterError(sent === 0 ? "unreachable" : "dropped");
    }
  }
}

/**
 * Sends a job whole and in order. A printer that slept since the last job is connected again, but a job that was cut
 * short is not repeated unasked: part of it is already on paper.
 */
export function sendToPrinter(link: PrinterLink, printerId: string, bytes: Uint8Array): Promise<void> {
  return oneJobAtATime.runExclusive(async () => {
    for (let attempt = 1; ; attempt++) {
      try {
        return await sendOnce(link, printerId, bytes);
      } catch (error) {
        const nothingSent = error instanceof PrinterError && error.problem === "unreachable";
        if (!nothingSent || attempt === ATTEMPTS) throw error;
      }
    }
  });
}
