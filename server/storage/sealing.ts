import { createHmac, createSecretKey, hkdfSync, randomBytes } from "node:crypto";
import sodium from "sodium-native";

// XChaCha20-Poly1305: its nonce is long enough to be random for any number of rows, and libsodium seals a short value
// several times faster than node:crypto, which builds a cipher object for each.
const encrypt = sodium.crypto_aead_xchacha20poly1305_ietf_encrypt;
const decrypt = sodium.crypto_aead_xchacha20poly1305_ietf_decrypt;
const NONCE_BYTES = sodium.crypto_aead_xchacha20poly1305_ietf_NPUBBYTES;
const TAG_BYTES = sodium.crypto_aead_xchacha20poly1305_ietf_ABYTES;

/** A sealed value is text: the key's id, a dot, then nonce, ciphertext and tag in base64. */
export interface Sealer {
  keyId: string;
  seal(plain: string | Buffer): string;
  open(sealed: string): string;
  openBytes(sealed: string): Buffer;
  /** The same for the same text, so it can be looked up, but of no use without the key. */
  digest(text: string): string;
}

/** Asking the system for each one would cost more than the sealing. */
function* randomNonces(): Generator<Buffer, never> {
  for (;;) {
    const bytes = randomBytes(NONCE_BYTES * 256);
    for (let start = 0; start < bytes.length; start += NONCE_BYTES) yield bytes.subarray(start, start + NONCE_BYTES);
  }
}

export function createSealer(dataKey: Buffer): Sealer {
  const keyFor = (use: string): Buffer => Buffer.from(hkdfSync("sha256", dataKey, "", `ronda ${use}`, 32));
  const cipherKey = keyFor("sealing");
  const digestKey = createSecretKey(keyFor("digests"));
  const keyId = keyFor("key name").toString("hex", 0, 4);
  const prefix = `${keyId}.`;
  const nonces = randomNonces();

  function openBytes(sealed: string): Buffer {
    const bytes = Buffer.from(sealed.slice(prefix.length), "base64");
    const plain = Buffer.allocUnsafe(bytes.length - NONCE_BYTES - TAG_BYTES);
    decrypt(plain, null, bytes.subarray(NONCE_BYTES), null, bytes.subarray(0, NONCE_BYTES), cipherKey);
    return plain;
  }

  return {
    keyId,
    seal(value) {
      const plain = typeof value === "string" ? Buffer.from(value) : value;
      const nonce = nonces.next().value;
      const bytes = Buffer.allocUnsafe(NONCE_BYTES + plain.length + TAG_BYTES);
      bytes.set(nonce);
      encrypt(bytes.subarray(NONCE_BYTES), plain, null, null, nonce, cipherKey);
      return prefix + bytes.toString("base64");
    },
    open: (sealed) => openBytes(sealed).toString(),
    openBytes,
    digest: (text) => createHmac("sha256", digestKey).update(text).digest("base64url"),
  };
}
