import axios from "axios";
import { getRandomValues } from "expo-crypto";
import { modelName, osName } from "expo-device";
import { ciphers } from "@/lib/device/cipher";
import { discardOutgoingFiles } from "@/lib/device/files";
import { keychain } from "@/lib/device/keychain";
import { locator } from "@/lib/device/location";
import { network } from "@/lib/device/network";
import { openStorage } from "@/lib/device/storage";
import { storageLock } from "@/lib/device/storageLock";
import { systemClock } from "@/lib/sync/clock";
import { createSession } from "./createSession";
import type { Session } from "./types";

/** The session on this phone or browser. An empty `serverUrl` is the address that the web app was loaded from. */
export function createDeviceSession({ serverUrl, appVersion }: { serverUrl: string; appVersion: string }): Session {
  const session = createSession({
    openStorage,
    ciphers,
    keychain,
    http: axios.create({ baseURL: serverUrl }),
    clock: systemClock,
    network,
    locator,
    lock: storageLock,
    randomBytes: (count) => getRandomValues(new Uint8Array(count)),
    label: [modelName, osName].filter(Boolean).join(", ").slice(0, 80),
    appVersion,
  });
  // Documents that were shared lie unencrypted in the phone's cache, so they go when their book is closed.
  session.subscribe(({ store }, before) => {
    if (before.store && !store) discardOutgoingFiles();
  });
  return session;
}
