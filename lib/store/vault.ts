import { AtomicStorage, type KeyValueStorage } from "./atomicStorage";
import { StorageError, type StorageFault } from "./errors";

export interface Cipher {
  /** Gives base64. */
  seal(text: string): Promise<string>;
  open(sealed: string): Promise<string>;
}

/** Holds one key for each vault, on this device only. */
export interface CipherKeeper {
  find(name: string): Promise<Cipher | undefined>;
  create(name: string): Promise<Cipher>;
  destroy(name: string): Promise<void>;
}

export interface VaultParts {
  openStorage(name: string): KeyValueStorage;
  ciphers: CipherKeeper;
}

/** Raise it when stored values change shape, and convert the older ones in `Vault.open`. */
export const FORMAT_VERSION = 1;
const FORMAT_KEY = "format";

async function failingAs<Result>(fault: StorageFault, work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    throw error instanceof StorageError ? error : new StorageError(fault, error);
  }
}

/** JSON values, each encrypted, in a storage of their own. Whatever fails throws a StorageError. */
export class Vault {
  private constructor(
    private readonly storage: AtomicStorage,
    private readonly cipher: Cipher,
  ) {}

  static open({ openStorage, ciphers }: VaultParts, name: string): Promise<Vault> {
    return failingAs("unreadable", async () => {
      const storage = new AtomicStorage(openStorage(name));
      const [[format], found] = await Promise.all([storage.read([FORMAT_KEY]), ciphers.find(name)]);
      if (Number(format) > FORMAT_VERSION) throw new StorageError("newerFormat");
      if (format && found) return new Vault(storage, found);

      // A keychain can fail for a while. A new key would turn that into the loss of everything unsent.
      if ((await storage.keys()).length > 0) throw new StorageError("unreadable");
      return failingAs("unwritable", async () => {
        const cipher = found ?? (await ciphers.create(name));
        await storage.write([[FORMAT_KEY, String(FORMAT_VERSION)]]);
        return new Vault(storage, cipher);
      });
    });
  }

  static erase({ openStorage, ciphers }: VaultParts, name: string): Promise<void> {
    return failingAs("unwritable", async () => {
      await openStorage(name).clear();
      await ciphers.destroy(name);
    });
  }

  read<Value>(keys: readonly string[]): Promise<(Value | undefined)[]> {
    return failingAs("unreadable", async () => {
      const texts = await this.storage.read(keys);
      return Promise.all(texts.map(async (sealed) => sealed && JSON.parse(await this.cipher.open(sealed))));
    });
  }

  /** All or none. An undefined value removes its key. */
  write(values: readonly [key: string, value: unknown][]): Promise<void> {
    const sealed = async ([key, value]: [string, unknown]): Promise<[string, string | undefined]> => [
      key,
      value === undefined ? undefined : await this.cipher.seal(JSON.stringify(value)),
    ];
    return failingAs("unwritable", async () => this.storage.write(await Promise.all(values.map(sealed))));
  }

  keys(prefix: string): Promise<string[]> {
    return failingAs("unreadable", async () => (await this.storage.keys()).filter((key) => key.startsWith(prefix)));
  }

  async removeAllBut(keep: (key: string) => boolean): Promise<void> {
    const keys = (await this.keys("")).filter((key) => key !== FORMAT_KEY && !keep(key));
    await failingAs("unwritable", () => this.storage.remove(keys));
  }

  close(): void {
    this.storage.close();
  }
}
