import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from "react-native-keychain";
import type { Keychain } from "@/lib/session/parts";

/** Never in a backup or on another phone, and readable with no fingerprint prompt. */
const PROTECTION = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

export const keychain: Keychain = {
  async get(service) {
    const found = await getGenericPassword({ service });
    return found ? found.password : undefined;
  },
  async set(service, secret) {
    const stored = await setGenericPassword("ronda", secret, { service, ...PROTECTION });
    if (!stored) throw new Error("The keychain did not store the secret");
  },
  async remove(service) {
    await resetGenericPassword({ service });
  },
};
