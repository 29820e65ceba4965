import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { LANGUAGES } from "@/shared/primitives";

// Runs the config plugins as a native build would, with no SDK.
const config = JSON.parse(
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"], {
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

test("the app has its own name, identifiers and pictures", () => {
  expect(ios.infoPlist.CFBundleDisplayName).toBe("Ronda");
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual(["app.ronda.loanbook", "app.ronda.loanbook"]);
  const [, splash] = config.plugins.find(([name]) => name === "expo-splash-screen");
  const pictures = [config.icon, config.android.adaptiveIcon.foregroundImage, config.web.favicon, splash.image];
  expect(pictures.filter((file) => !existsSync(file))).toEqual([]);
});

test("Android asks only for the permissions in use, and keeps the book out of backups", () => {
  const asked = [...manifest["uses-permission"], ...(manifest["uses-permission-sdk-23"] ?? [])]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  expect([...new Set(asked)].sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "BLUETOOTH",
    "BLUETOOTH_ADMIN",
    "BLUETOOTH_CONNECT",
    "BLUETOOTH_SCAN",
    "INTERNET",
    "VIBRATE",
  ]);
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
});

test("iOS asks only for the permissions in use, each with its reason in every language", () => {
  // The development client adds this one, and takes it out of release builds.
  const debugOnly = "NSLocalNetworkUsageDescription";
  const asked = Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith("UsageDescription") && key !== debugOnly)
    .sort();
  expect(asked).toEqual([
    "NSBluetoothAlwaysUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();

  const reasons = LANGUAGES.map((language) => JSON.parse(readFileSync(config.locales[language], "utf8")).ios);
  for (const key of asked) {
    expect(ios.infoPlist[key]).toBe(reasons[0][key]);
    expect(new Set(reasons.map((reason) => reason[key]).filter(Boolean)).size).toBe(LANGUAGES.length);
  }
});
