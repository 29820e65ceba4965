import { PermissionsAndroid, Platform, type Permission } from "react-native";
import { BleError, BleErrorCode, BleManager, State } from "react-native-ble-plx";
import { PrinterError, type PrinterProblem } from "@/lib/printer/link";

type Purpose = "scan" | "connect";

/** Long enough to answer iOS's question about Bluetooth, during which its state is unknown. */
const STATE_TIMEOUT_MS = 30_000;

const STATE_PROBLEMS: Partial<Record<State, PrinterProblem>> = {
  [State.Unsupported]: "unsupported",
  [State.Unauthorized]: "denied",
};

const ERROR_PROBLEMS: Partial<Record<BleErrorCode, PrinterProblem>> = {
  [BleErrorCode.BluetoothUnsupported]: "unsupported",
  [BleErrorCode.BluetoothUnauthorized]: "denied",
  [BleErrorCode.BluetoothPoweredOff]: "off",
  [BleErrorCode.LocationServicesDisabled]: "locationOff",
};

export function asPrinterError(error: unknown): PrinterError {
  if (error instanceof PrinterError) return error;
  return new PrinterError((error instanceof BleError && ERROR_PROBLEMS[error.errorCode]) || "unreachable");
}

/** Android 12 brought permissions for nearby devices. Before it, looking for devices counted as locating the user. */
function permissionsFor(purpose: Purpose): Permission[] {
  if (Platform.OS !== "android") return [];
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  if (Platform.Version >= 31) return [BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
  return purpose === "scan" ? [ACCESS_FINE_LOCATION] : [];
}

function settledState(radio: BleManager): Promise<State> {
  return new Promise((resolve) => {
    const settle = (state: State): void => {
      clearTimeout(timer);
      watching.remove();
      resolve(state);
    };
    const timer = setTimeout(() => settle(State.Unknown), STATE_TIMEOUT_MS);
    const watching = radio.onStateChange((state) => {
      if (state !== State.Unknown && state !== State.Resetting) settle(state);
    }, true);
  });
}

/** The radio, once it is allowed and on. */
export async function readyRadio(purpose: Purpose): Promise<BleManager> {
  const permissions = permissionsFor(purpose);
  if (permissions.length > 0) {
    const answers = await PermissionsAndroid.requestMultiple(permissions);
    if (permissions.some((name) => answers[name] !== PermissionsAndroid.RESULTS.GRANTED))
      throw new PrinterError("denied");
  }
  // The library keeps one manager. It is first made here, not at start-up, because that is when iOS asks permission.
  const radio = new BleManager();
  const state = await settledState(radio);
  if (state !== State.PoweredOn) throw new PrinterError(STATE_PROBLEMS[state] ?? "off");
  return radio;
}
