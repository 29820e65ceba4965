import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { concatBytes } from "@noble/hashes/utils.js";
import type { Cipher, CipherKeeper } from "@/lib/store/vault";

const ALGORITHM = "AES-GCM";
const IV_BYTES = 12;
const KEYS = "keys";

/** AsyncStorage holds only text, and a key that cannot be exported has none. IndexedDB holds it as it is. */
function withKeys<Result>(
  mode: IDBTransactionMode,
  ask: (keys: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open("ronda-keys");
    opening.onupgradeneeded = () => opening.result.createObjectStore(KEYS);
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      const transaction = opening.result.transaction(KEYS, mode, { durability: "strict" });
      const request = ask(transaction.objectStore(KEYS));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
      opening.result.close();
    };
  });
}

function cipherOf(key: CryptoKey): Cipher {
  return {
    async seal(text) {
      const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES));
      const sealed = await crypto.subtle.encrypt({ name: ALGORITHM, iv }, key, new TextEncoder().encode(text));
      return toBase64(concatBytes(iv, new Uint8Array(sealed)));
    },
    async open(sealed) {
      const bytes = fromBase64(sealed);
      const [iv, body] = [bytes.subarray(0, IV_BYTES), bytes.subarray(IV_BYTES)];
      return new TextDecoder().decode(await crypto.subtle.decrypt({ name: ALGORITHM, iv }, key, body));
    },
  };
}

export const ciphers: CipherKeeper = {
  async find(vault) {
    const key = await withKeys<CryptoKey | undefined>("readonly", (keys) => keys.get(vault));
    return key && cipherOf(key);
  },
  async create(vault) {
    // Otherwise a browser that is short of space may clear the store, unsent payments and all.
    navigator.storage.persist().catch(() => {});
    const key = await crypto.subtle.generateKey({ name: ALGORITHM, length: 256 }, false, ["encrypt", "decrypt"]);
    await withKeys("readwrite", (keys) => keys.put(key, vault));
    return cipherOf(key);
  },
  destroy: (vault) => withKeys("readwrite", (keys) => keys.delete(vault)),
};
