import Constants from "expo-constants";
import { Platform } from "react-native";

export const APP_VERSION = Constants.expoConfig?.version ?? "0.0.0";

/** The web app is served beside its API. A phone app is told the address when it is built. */
export function serverUrl(): string {
  if (Platform.OS === "web") return "";
  const url = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!url) throw new Error("Set EXPO_PUBLIC_SERVER_URL to the server's address before building the phone app.");
  return url;
}
