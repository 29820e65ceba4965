import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type LocationOptions,
} from "expo-location";
import { AppState } from "react-native";
import type { Locator } from "@/lib/session/parts";
import type { Position } from "@/shared/primitives";

const BETWEEN_FIXES_MS = 60_000;
/** An older position would place a payment at the stop before. */
const FRESH_MS = 2 * BETWEEN_FIXES_MS;
const FIX_TIMEOUT_MS = 20_000;

let last: { position: Position; at: number } | undefined;

/** Five decimals are about a metre. */
const rounded = (degrees: number) => Math.round(degrees * 1e5) / 1e5;

async function locate(ask: boolean, options: LocationOptions): Promise<Position | undefined> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { granted } = await (ask ? requestForegroundPermissionsAsync() : getForegroundPermissionsAsync());
    if (!granted) return undefined;
    // In a browser these go to the Geolocation API, which would otherwise be told that a fix of any age will do.
    const fresh = { ...options, maximumAge: 0 };
    const { coords } = await Promise.race([
      getCurrentPositionAsync(fresh),
      new Promise<never>((_, giveUp) => (timer = setTimeout(giveUp, FIX_TIMEOUT_MS))),
    ]);
    last = { position: { lat: rounded(coords.latitude), lng: rounded(coords.longitude) }, at: Date.now() };
    return last.position;
  } catch {
    return undefined;
  } finally {
    clearTimeout(timer);
  }
}

/** Where the user stands now. Undefined when permission is denied, location is off, or no fix comes. */
export function currentPosition(): Promise<Position | undefined> {
  return locate(true, { accuracy: Accuracy.High });
}

/** Keeps a position at hand while the app is in front, so that a save never waits for one. */
export const locator: Locator = {
  follow(ask) {
    const quietly = { accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false };
    const look = () => AppState.currentState === "active" && void locate(false, quietly);
    void locate(ask, quietly);
    const timer = setInterval(look, BETWEEN_FIXES_MS);
    const returning = AppState.addEventListener("change", look);
    return () => {
      clearInterval(timer);
      returning.remove();
    };
  },
  lastKnown: () => (last && Math.abs(Date.now() - last.at) < FRESH_MS ? last.position : undefined),
};
