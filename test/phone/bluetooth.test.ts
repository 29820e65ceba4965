import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from "react-native";
import { sendToPrinter } from "@/lib/printer/send";

// Only the native half of the library is replaced: its JavaScript runs as it does on a phone.
const full = (short) => `0000${short}-0000-1000-8000-00805f9b34fb`;
const nativeError = (errorCode) => new Error(JSON.stringify({ errorCode }));
const [DEVICE_NAME, FIRMWARE, STATUS, INLET] = [1, 2, 3, 4];
const JOB = Uint8Array.from({ length: 500 }, (_, index) => index % 251);

let air;
NativeModules.BlePlx = {
  createClient() {},
  addListener() {},
  removeListeners() {},
  state: async () => air.state,
  async startDeviceScan() {
    air.scanning = true;
    for (const event of air.scanEvents) DeviceEventEmitter.emit("ScanEvent", event);
  },
  stopDeviceScan: async () => (air.scanning = false),
  isDeviceConnected: async () => air.connected,
  async connectToDevice(id) {
    if (air.outOfRange) throw nativeError(200);
    air.connections++;
    air.connected = true;
    return { id, mtu: null };
  },
  async cancelDeviceConnection(id) {
    if (!air.connected) throw nativeError(205);
    air.connected = false;
    return { id };
  },
  async requestMTUForDevice(id) {
    if (air.mtu === 23) throw nativeError(206);
    return { id, mtu: air.mtu };
  },
  discoverAllServicesAndCharacteristicsForDevice: async (id) => ({ id }),
  servicesForDevice: async () => Object.keys(air.services).map((id) => ({ id, uuid: full(id) })),
  characteristicsForService: async (id) => air.services[id].map((each) => ({ ...each, serviceUUID: full(id) })),
  async writeCharacteristic(id, base64, withResponse) {
    const piece = [...Buffer.from(base64, "base64")];
    if (air.writes.length === air.dropsAfter) air.connected = false;
    if (!air.connected || piece.length > air.mtu - 3) throw nativeError(401);
    air.writes.push({ id, piece, withResponse });
    return { id };
  },
  ScanEvent: "ScanEvent",
  StateChangeEvent: "StateChangeEvent",
};
const { bluetoothPrinter } = jest.requireActual("@/lib/device/bluetooth");

const print = () => sendToPrinter(bluetoothPrinter, "66:22:AB", JOB);
const received = () => air.writes.flatMap(({ piece }) => piece);
const answerPermissions = (answer) =>
  jest
    .spyOn(PermissionsAndroid, "requestMultiple")
    .mockImplementation(async (names) => Object.fromEntries(names.map((name) => [name, answer])));

async function scan() {
  const [found, stop] = [[], new AbortController()];
  const note = (printer) => {
    found.push(printer);
    stop.abort();
  };
  await bluetoothPrinter.scan(note, stop.signal);
  return found;
}

beforeEach(() => {
  answerPermissions("granted").mockClear();
  air = {
    state: "PoweredOn",
    mtu: 23,
    connections: 0,
    writes: [],
    scanEvents: [
      { id: "nameless", name: null },
      { id: "66:22:AB", name: null, localName: "MPT-II" },
    ].map((device) => [null, device]),
    services: {
      "1800": [{ id: DEVICE_NAME, isWritableWithResponse: true }],
      fee7: [{ id: FIRMWARE, isWritableWithResponse: true }],
      "18f0": [{ id: STATUS }, { id: INLET, isWritableWithResponse: true, isWritableWithoutResponse: true }],
    },
  };
});

test("a scan lists the devices that have a name, and then stops", async () => {
  expect(await scan()).toEqual([{ id: "66:22:AB", name: "MPT-II" }]);
  expect(air.scanning).toBe(false);
});

test.each([
  [23, 25],
  [104, 5],
  [517, 3],
])("with packets of %i bytes a job reaches the printing characteristic in %i writes", async (mtu, writes) => {
  air.mtu = mtu;
  await print();
  expect(received()).toEqual([...JOB]);
  expect(air.writes).toMatchObject(Array(writes).fill({ id: INLET, withResponse: true }));
});

test("a printer of an unknown make that answers no write still gets the job", async () => {
  air.services = { "1800": air.services["1800"], abf0: [{ id: INLET, isWritableWithoutResponse: true }] };
  await print();
  expect(received()).toEqual([...JOB]);
  expect(air.writes[0]).toMatchObject({ id: INLET, withResponse: false });
});

test("the link is kept between receipts, and made again after the printer was off", async () => {
  await print();
  await print();
  expect(air.connections).toBe(1);
  air.connected = false;
  await print();
  expect([air.connections, received().length]).toEqual([2, 3 * JOB.length]);
});

test("printing waits while the radio is starting", async () => {
  air.state = "Unknown";
  const printing = print();
  await new Promise((resolve) => setTimeout(resolve));
  expect(air.connections).toBe(0);
  DeviceEventEmitter.emit("StateChangeEvent", "PoweredOn");
  await printing;
  expect(received()).toEqual([...JOB]);
});

test.each([
  ["off", { state: "PoweredOff" }],
  ["denied", { state: "Unauthorized" }],
  ["unsupported", { state: "Unsupported" }],
  ["unreachable", { outOfRange: true }],
  ["notAPrinter", { services: { "180d": [{ id: 9, isWritableWithResponse: true }] } }],
  ["dropped", { dropsAfter: 3 }],
])("the problem is named when it is %s", async (problem, trouble) => {
  Object.assign(air, trouble);
  await expect(print()).rejects.toMatchObject({ problem });
  expect(air.connected).toBeFalsy();
});

test("a scan that needs location says so", async () => {
  air.scanEvents = [[JSON.stringify({ errorCode: 601 }), null]];
  await expect(scan()).rejects.toMatchObject({ problem: "locationOff" });
});

test.each([
  [30, ["android.permission.ACCESS_FINE_LOCATION"]],
  [31, ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]],
])("only Android is asked for permissions, and at API level %i for %j", async (version, names) => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  const asking = answerPermissions("never_ask_again");
  const problem = await scan().then(
    () => undefined,
    (error) => error.problem,
  );
  expect([problem, asking.mock.calls]).toEqual(Platform.OS === "android" ? ["denied", [[names]]] : [undefined, []]);
});
