import { toBase64 } from "@exodus/bytes/base64.js";
import type { BleManager, Characteristic, Device } from "react-native-ble-plx";
import { PrinterError, type Printer, type PrinterConnection, type PrinterLink } from "@/lib/printer/link";
import { asPrinterError, readyRadio } from "./bluetoothRadio";

const SCAN_MS = 10_000;
const CONNECT_TIMEOUT_MS = 6_000;
const MTU = { least: 23, wanted: 185, header: 3 };
/** A write with no response has no flow control, so it is paced to what a small printer's buffer takes. */
const UNANSWERED_BYTES_PER_MS = 4;

/** Services that receipt printers are known to take their data on. */
const PRINTING_SERVICE = /^(000018f0|0000ff00|0000ffe0|e7810a71|49535343)-/;
/** Services of the Bluetooth standard itself: a write there would, for one, rename the device. */
const STANDARD_SERVICE = /^000018[0-5]/;

let open: { printerId: string; connection: PrinterConnection } | undefined;

async function findInlet(device: Device): Promise<Characteristic> {
  await device.discoverAllServicesAndCharacteristics();
  const services = (await device.services()).filter(({ uuid }) => !STANDARD_SERVICE.test(uuid));
  const writable = (await Promise.all(services.map((service) => service.characteristics())))
    .flat()
    .filter((characteristic) => characteristic.isWritableWithResponse || characteristic.isWritableWithoutResponse);
  const inlet = writable.find(({ serviceUUID }) => PRINTING_SERVICE.test(serviceUUID)) ?? writable[0];
  if (!inlet) throw new PrinterError("notAPrinter");
  return inlet;
}

async function writeTo(inlet: Characteristic, piece: Uint8Array): Promise<void> {
  if (inlet.isWritableWithResponse) {
    await inlet.writeWithResponse(toBase64(piece));
  } else {
    await inlet.writeWithoutResponse(toBase64(piece));
    await new Promise((resolve) => setTimeout(resolve, piece.length / UNANSWERED_BYTES_PER_MS));
  }
}

async function openConnection(radio: BleManager, printerId: string): Promise<PrinterConnection> {
  const close = async (): Promise<void> => {
    open = undefined;
    await radio.cancelDeviceConnection(printerId).catch(() => undefined);
  };
  try {
    const device = await radio.connectToDevice(printerId, { timeout: CONNECT_TIMEOUT_MS });
    const inlet = await findInlet(device);
    // A printer that refuses larger packets still takes the smallest.
    const { mtu } = await device.requestMTU(MTU.wanted).catch(() => ({ mtu: MTU.least }));
    const pieceSize = Math.min(mtu || MTU.least, MTU.wanted) - MTU.header;
    return { pieceSize, write: (piece) => writeTo(inlet, piece), close };
  } catch (error) {
    await close();
    throw asPrinterError(error);
  }
}

function listen(radio: BleManager, onFound: (printer: Printer) => void, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const end = (error?: unknown): void => {
      clearTimeout(timer);
      if (error) reject(asPrinterError(error));
      else resolve();
    };
    const timer = setTimeout(() => end(), SCAN_MS);
    signal.addEventListener("abort", () => end());
    radio
      .startDeviceScan(null, null, (error, device) => {
        const name = device?.name ?? device?.localName;
        if (error) end(error);
        else if (device && name) onFound({ id: device.id, name });
      })
      .catch(end);
  });
}

/** Bluetooth Low Energy printers. The link stays open between receipts, so only the first waits to connect. */
export const bluetoothPrinter: PrinterLink | undefined = {
  async scan(onFound, signal) {
    const radio = await readyRadio("scan");
    // A connected printer stops announcing itself.
    await open?.connection.close();
    if (signal.aborted) return;
    try {
      await listen(radio, onFound, signal);
    } finally {
      await radio.stopDeviceScan().catch(() => undefined);
    }
  },

  async connect(printerId) {
    const radio = await readyRadio("connect");
    const kept = open;
    if (kept?.printerId === printerId && (await radio.isDeviceConnected(printerId).catch(() => false))) {
      return kept.connection;
    }
    await kept?.connection.close();
    open = { printerId, connection: await openConnection(radio, printerId) };
    return open.connection;
  },
};
