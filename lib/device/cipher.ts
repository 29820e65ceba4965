import { fromBase64 } from "@exodus/bytes/base64.js";
import { utf8fromString, utf8toString } from "@exodus/bytes/utf8.js";
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";
import type { Cipher, CipherKeeper } from "@/lib/store/vault";
import { keychain } from "./keychain";

const keyName = (vault: string) => `${vault}-key`;

function cipherOf(key: AESEncryptionKey): Cipher {
  return {
    seal: async (text) => (await aesEncryptAsync(utf8fromString(text), key)).combined("base64"),
    // Android's `fromCombined` takes only bytes, whatever its type says.
    open: async (sealed) => utf8toString(await aesDecryptAsync(AESSealedData.fromCombined(fromBase64(sealed)), key)),
  };
}

/** AES-256-GCM, under keys that are kept in the keychain. */
export const ciphers: CipherKeeper = {
  async find(vault) {
    const encoded = await keychain.get(keyName(vault));
    return encoded ? cipherOf(await AESEncryptionKey.import(encoded, "hex")) : undefined;
  },
  async create(vault) {
    const key = await AESEncryptionKey.generate();
    await keychain.set(keyName(vault), await key.encoded("hex"));
    return cipherOf(key);
  },
  destroy: (vault) => keychain.remove(keyName(vault)),
};
