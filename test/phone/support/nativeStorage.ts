import { randomBytes } from "node:crypto";
import { cipherOf } from "@/test/support/memoryDisk";

export const databases = new Map<string, Map<string, string>>();
export const secrets = new Map<string, { options: object; password: string }>();

const rows = (name: string) => databases.get(name) ?? databases.set(name, new Map()).get(name);

/** The native half of AsyncStorage. */
export const asyncStorage = {
  getValues: async (name, keys) => keys.map((key) => ({ key, value: rows(name).get(key) ?? null })),
  setValues: async (name, entries) => entries.forEach(({ key, value }) => rows(name).set(key, value)),
  removeValues: async (name, keys) => keys.forEach((key) => rows(name).delete(key)),
  getKeys: async (name) => [...rows(name).keys()],
  clearStorage: async (name) => rows(name).clear(),
};

/** The native half of react-native-keychain. */
export const keychainManager = {
  getGenericPasswordForOptions: async ({ service }) => secrets.get(service) ?? (false as const),
  resetGenericPasswordForOptions: async ({ service }) => secrets.delete(service),
  async setGenericPasswordForOptions(options, _username, password) {
    secrets.set(options.service, { options, password });
    return { service: options.service };
  },
};

/** expo-crypto's AES classes extend native ones, so the package is stood in for whole, as strict as it is on Android. */
export const expoCrypto = {
  AESEncryptionKey: {
    import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
    generate: async () => keyOf(randomBytes(32)),
  },
  AESSealedData: {
    fromCombined(combined) {
      if (typeof combined === "string") throw new Error("Cannot convert a string to a ByteArray");
      return Buffer.from(combined).toString("base64");
    },
  },
  async aesEncryptAsync(bytes, key) {
    const sealed = await key.seal(Buffer.from(bytes).toString());
    return { combined: async (encoding) => (encoding === "base64" ? sealed : Buffer.from(sealed, "base64")) };
  },
  aesDecryptAsync: async (sealed, key) => new Uint8Array(Buffer.from(await key.open(sealed))),
};

function keyOf(bytes: Buffer) {
  return { ...cipherOf(bytes), encoded: async (encoding) => bytes.toString(encoding) };
}
