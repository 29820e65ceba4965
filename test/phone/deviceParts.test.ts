import * as Location from "expo-location";
import { addNetworkStateListener } from "expo-network";
import { ciphers } from "@/lib/device/cipher";
import { currentPosition, locator } from "@/lib/device/location";
import { network } from "@/lib/device/network";
import { openStorage } from "@/lib/device/storage";
import { Vault } from "@/lib/store/vault";
import { databases, keychainManager, secrets } from "./support/nativeStorage";

jest.mock("react-native", () => {
  const actual = jest.requireActual("react-native");
  const { asyncStorage, keychainManager } = jest.requireActual("./support/nativeStorage");
  Object.assign(actual.NativeModules, { RNAsyncStorage: asyncStorage, RNKeychainManager: keychainManager });
  return actual;
});
jest.mock("expo-crypto", () => jest.requireActual("./support/nativeStorage").expoCrypto);
jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));
jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const parts = { openStorage, ciphers };
const location = jest.mocked(Location);

function permit(granted: boolean) {
  for (const ask of [location.getForegroundPermissionsAsync, location.requestForegroundPermissionsAsync]) {
    ask.mockReset().mockResolvedValue({ granted } as never);
  }
}

afterEach(() => jest.useRealTimers());

test("values are sealed under a key that stays in this phone's keychain, and erasing takes both", async () => {
  await (await Vault.open(parts, "book")).write([["client", { name: "Conceição 🌻" }]]);
  expect(await (await Vault.open(parts, "book")).read(["client", "absent"])).toEqual([
    { name: "Conceição 🌻" },
    undefined,
  ]);
  expect(Buffer.from(databases.get("book").get("client"), "base64").toString()).not.toContain("Concei");
  expect(secrets.get("book-key").options).toMatchObject({
    accessible: "AccessibleAfterFirstUnlockThisDeviceOnly",
    storage: "KeystoreAESGCM_NoAuth",
  });

  await Vault.erase(parts, "book");
  expect([secrets.size, databases.get("book").size]).toEqual([0, 0]);
});

test("a keychain that fails to give or take a key stops the store from opening", async () => {
  jest.spyOn(keychainManager, "setGenericPasswordForOptions").mockResolvedValueOnce(false as never);
  await expect(Vault.open(parts, "book")).rejects.toMatchObject({ fault: "unwritable" });

  await (await Vault.open(parts, "book")).write([["payment", 1]]);
  jest.spyOn(keychainManager, "getGenericPasswordForOptions").mockResolvedValueOnce(false);
  await expect(Vault.open(parts, "book")).rejects.toMatchObject({ fault: "unreadable" });
  expect(await (await Vault.open(parts, "book")).read(["payment"])).toEqual([1]);
});

test("a position is left out when it is denied, slow to come or old, and following never nags", async () => {
  jest.useFakeTimers();
  permit(false);
  expect(await currentPosition()).toBeUndefined();
  permit(true);
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const waiting = currentPosition();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(await waiting).toBeUndefined();

  permit(true);
  location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 4.6097123, longitude: -74.08 } } as never);
  const stop = locator.follow(false);
  expect(locator.lastKnown()).toBeUndefined();
  await jest.advanceTimersByTimeAsync(1);
  expect(locator.lastKnown()).toEqual({ lat: 4.60971, lng: -74.08 });
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(location.getCurrentPositionAsync.mock.lastCall[0]).toMatchObject({ mayShowUserSettingsDialog: false });

  stop();
  await jest.advanceTimersByTimeAsync(10 * 60_000);
  expect(locator.lastKnown()).toBeUndefined();
});

test("sync hears of a lost or changed network, and not of the same one again", () => {
  const listener = jest.fn();
  network.onChange(listener);
  const [report] = jest.mocked(addNetworkStateListener).mock.lastCall;
  for (const type of ["CELLULAR", "CELLULAR", "NONE", "WIFI", "WIFI"])
    report({ type, isConnected: type !== "NONE" } as never);
  expect(listener).toHaveBeenCalledTimes(3);
});
