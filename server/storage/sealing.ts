import { createCipheriv, createDecipheriv, createHmac, createSecretKey, hkdfSync, randomBytes } from "node:crypto";

const CIPHER = "aes-256-gcm";
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** A sealed value is text: the key's id, a dot, then nonce, tag and ciphertext in base64. */
export interface Sealer {
  keyId: string;
  seal(plain: string | Buffer): string;
  open(sealed: string): string;
  openBytes(sealed: string): Buffer;
  /** The same for the same text, so it can be looked up, but of no use without the key. */
  digest(text: string): string;
}

export function createSealer(dataKey: Buffer): Sealer {
  const keyFor = (use: string): Buffer => Buffer.from(hkdfSync("sha256", dataKey, "", `ronda ${use}`, 32));
  const cipherKey = createSecretKey(keyFor("sealing"));
  const digestKey = createSecretKey(keyFor("digests"));
  const keyId = keyFor("key id").toString("hex", 0, 4);
  const prefix = `${keyId}.`;

  function openBytes(sealed: string): Buffer {
    const bytes = Buffer.from(sealed.slice(prefix.length), "base64");
    const decipher = createDecipheriv(CIPHER, cipherKey, bytes.subarray(0, NONCE_BYTES), { authTagLength: TAG_BYTES });
    decipher.setAuthTag(bytes.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
    const plain = decipher.update(bytes.subarray(NONCE_BYTES + TAG_BYTES));
    decipher.final();
    return plain;
  }

  return {
    keyId,
    seal(plain) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, cipherKey, nonce);
      const ciphertext = cipher.update(plain);
      cipher.final();
      return prefix + Buffer.concat([nonce, cipher.getAuthTag(), ciphertext]).toString("base64");
    },
    open: (sealed) => openBytes(sealed).toString(),
    openBytes,
    digest: (text) => createHmac("sha256", digestKey).update(text).digest("base64url"),
  };
}
