/* global __dirname */
const path = require("node:path");
const reasons = require("./assets/locales/en.json").ios;
const { version } = require("./package.json");

const APP_ID = "app.ronda.loanbook";
const LANGUAGES = ["en", "es", "pt"];
const INK = "#111111";
const PAPER = "#ECEAE4";

/** @type {(context: import("expo/config").ConfigContext) => import("expo/config").ExpoConfig} */
module.exports = ({ projectRoot }) => {
  // dev/ is a second project root with this same config.
  const asset = (name) => path.relative(projectRoot, path.join(__dirname, "assets", name));

  return {
    name: "Ronda",
    slug: "ronda",
    scheme: "ronda",
    version,
    platforms: ["android", "ios", "web"],
    icon: asset("icon.png"),
    userInterfaceStyle: "light",
    backgroundColor: PAPER,
    primaryColor: INK,
    locales: Object.fromEntries(LANGUAGES.map((language) => [language, asset(`locales/${language}.json`)])),
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APP_ID,
      // The book's key never leaves the phone, so a backed-up copy could not be read.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: asset("adaptive-icon.png"),
        monochromeImage: asset("adaptive-icon.png"),
        backgroundColor: INK,
      },
      blockedPermissions: ["SYSTEM_ALERT_WINDOW", "READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE"].map(
        (name) => `android.permission.${name}`,
      ),
    },
    web: { output: "single", favicon: asset("favicon.png"), themeColor: PAPER },
    plugins: [
      ["expo-router", { sitemap: false }],
      ["expo-splash-screen", { image: asset("splash.png"), imageWidth: 120, backgroundColor: PAPER }],
      ["expo-localization", { supportedLocales: LANGUAGES }],
      ["expo-notifications", { icon: asset("notification-icon.png"), color: INK }],
      [
        "expo-image-picker",
        {
          photosPermission: reasons.NSPhotoLibraryUsageDescription,
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      [
        "expo-location",
        {
          locationWhenInUsePermission: reasons.NSLocationWhenInUseUsageDescription,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        "react-native-ble-plx",
        { neverForLocation: true, bluetoothAlwaysPermission: reasons.NSBluetoothAlwaysUsageDescription },
      ],
    ],
  };
};
