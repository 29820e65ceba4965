import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";
import type { DeviceParts } from "@/lib/session/parts";
import type { KeyValueStorage } from "@/lib/store/atomicStorage";
import type { Cipher } from "@/lib/store/vault";

export const MAX_VALUE_LENGTH = 2_000_000;
const MAX_KEYS_PER_CALL = 999;

export function cipherOf(key: Buffer): Cipher {
  return {
    async seal(text) {
      const iv = randomBytes(12);
      const cipher = createCipheriv("aes-256-gcm", key, iv);
      return Buffer.concat([iv, cipher.update(text, "utf8"), cipher.final(), cipher.getAuthTag()]).toString("base64");
    },
    async open(sealed) {
      const bytes = Buffer.from(sealed, "base64");
      const decipher = createDecipheriv("aes-256-gcm", key, bytes.subarray(0, 12)).setAuthTag(bytes.subarray(-16));
      return decipher.update(bytes.subarray(12, -16)).toString() + decipher.final().toString();
    },
  };
}

/** A phone's storage and keychain in memory, with Android's limits and real AES-GCM. It outlives the app. */
export class MemoryDisk {
  readonly stores = new Map<string, Map<string, string>>();
  readonly keys = new Map<string, Buffer>();
  readonly secrets = new Map<string, string>();
  /** Refuses any write that would leave a store larger. */
  full = false;
  failsToRead = false;
  /** Counted down by each write. At zero the power goes, with that write made or not. */
  powerCut?: { writesLeft: number; lastWriteLands: boolean };
  /** How many characters were read and written under each key since these were last cleared. */
  readonly read = new Map<string, number>();
  readonly written = new Map<string, number>();
  /** Whether a value has had to be stored in more parts than would fit in one row. */
  passedTheCap = false;
  private run = { alive: false };

  get poweredOn() {
    return this.run.alive;
  }

  cutPower() {
    this.run.alive = false;
    this.powerCut = undefined;
  }

  /** For one run of the app. Whatever an earlier run still tries fails. */
  powerOn(): Pick<DeviceParts, "openStorage" | "ciphers" | "keychain"> {
    this.run.alive = false;
    const run = (this.run = { alive: true });
    const reading = async <Result>(read: () => Result) => {
      if (!run.alive || this.failsToRead) throw new Error("The disk cannot be read");
      return read();
    };
    const writing = async (write: () => unknown) => {
      const cut = run.alive && this.powerCut && this.powerCut.writesLeft-- === 0 && this.powerCut;
      if (cut) this.cutPower();
      if (run.alive || (cut && cut.lastWriteLands)) write();
      if (!run.alive) throw new Error("The power is off");
    };
    return {
      openStorage: (name) => this.storage(name, reading, writing),
      ciphers: {
        find: (name) => reading(() => (this.keys.has(name) ? cipherOf(this.keys.get(name)) : undefined)),
        create: (name) => writing(() => this.keys.set(name, randomBytes(32))).then(() => cipherOf(this.keys.get(name))),
        destroy: (name) => writing(() => this.keys.delete(name)),
      },
      keychain: {
        get: (name) => reading(() => this.secrets.get(name)),
        set: (name, secret) => writing(() => this.secrets.set(name, secret)),
        remove: (name) => writing(() => this.secrets.delete(name)),
      },
    };
  }

  /** Everything that someone with the phone and its keys could read, by "store key". */
  async decrypted() {
    const texts = new Map<string, string>();
    for (const [name, values] of this.stores) {
      for (const [key, value] of values) {
        if (!value || key === "format" || key === "undo" || key.includes("#")) continue;
        const [, count = 1, first] = /^(?:(\d+):)?(.*)$/.exec(value);
        const parts = Array.from({ length: Number(count) }, (_, part) => (part ? values.get(`${key}#${part}`) : first));
        texts.set(`${name} ${key}`, await cipherOf(this.keys.get(name)).open(parts.join("")));
      }
    }
    return texts;
  }

  async holds(text: string) {
    return [...(await this.decrypted()).values()].some((value) => value.includes(text));
  }

  private storage(name: string, reading, writing): KeyValueStorage {
    if (!this.stores.has(name)) this.stores.set(name, new Map());
    const values = this.stores.get(name);
    const count = (tally: Map<string, number>, key: string) =>
      tally.set(key, (tally.get(key) ?? 0) + (values.get(key)?.length ?? 0));
    const few = (keys: string[]) => {
      if (keys.length > MAX_KEYS_PER_CALL) throw new Error("Too many SQL variables");
      return keys;
    };
    const setMany = (entries: Record<string, string>) => {
      const keys = few(Object.keys(entries));
      if (keys.some((key) => entries[key].length > MAX_VALUE_LENGTH)) throw new Error("The row is too big");
      const growth = keys.reduce((sum, key) => sum + entries[key].length - (values.get(key)?.length ?? 0), 0);
      if (this.full && growth > 0) throw new Error("The disk is full");
      for (const key of keys) {
        values.set(key, entries[key]);
        count(this.written, key);
        this.passedTheCap ||= key.endsWith("#2");
      }
    };
    const getMany = (keys: string[]) => {
      for (const key of few(keys)) count(this.read, key);
      return Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null]));
    };
    return {
      getMany: (keys) => reading(() => getMany(keys)),
      getAllKeys: () => reading(() => [...values.keys()]),
      setMany: (entries) => writing(() => setMany(entries)),
      removeMany: (keys) => writing(() => few(keys).forEach((key) => values.delete(key))),
      clear: () => writing(() => values.clear()),
    };
  }
}
