import { chunked } from "./chunked";

/** What is used of AsyncStorage. One `setMany` is one transaction, on the phone and in a browser. */
export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

/** SQLite's limit on the variables of one statement. */
const MAX_KEYS_PER_CALL = 999;
/** Android cannot read a row over 2 MB. */
const MAX_PART_LENGTH = 1_000_000;
/** `setMany` cannot remove, so a write blanks the key and removes it afterwards. */
const REMOVED = "";
const UNDO_KEY = "undo";
const PART_COUNT = /^(\d+):/;

type Entry = [key: string, text: string];

const partKey = (key: string, index: number) => (index === 0 ? key : `${key}#${index}`);

/** Lifts AsyncStorage's limits: any number of texts, of any length, are written all or none. One call at a time. */
export class AtomicStorage {
  private readonly partCounts = new Map<string, number>();
  private mayBeTorn = true;
  private closed = false;

  constructor(private readonly openStorage: KeyValueStorage) {}

  async read(keys: readonly string[]): Promise<(string | undefined)[]> {
    await this.undoTornWrite();
    return this.readWhole(keys);
  }

  /** An undefined text removes its key. */
  async write(texts: readonly [key: string, text: string | undefined][]): Promise<void> {
    await this.undoTornWrite();
    const entries = texts.flatMap(([key, text]) => this.inParts(key, text ?? REMOVED));
    if (entries.length <= MAX_KEYS_PER_CALL) await this.setAll(entries);
    else await this.setAllWithUndo(entries);
    await this.removeBlanks(entries);
  }

  async keys(): Promise<string[]> {
    await this.undoTornWrite();
    return this.storage.getAllKeys();
  }

  /** Not atomic, but it needs no free space. */
  async remove(keys: readonly string[]): Promise<void> {
    for (const some of chunked(keys, MAX_KEYS_PER_CALL)) await this.storage.removeMany(some);
  }

  close(): void {
    this.closed = true;
  }

  private get storage(): KeyValueStorage {
    if (this.closed) throw new Error("The store is closed");
    return this.openStorage;
  }

  /** Too many keys for one transaction: what they held is noted first, and the note is dropped last. */
  private async setAllWithUndo(entries: Entry[]): Promise<void> {
    const before = await this.getAll(entries.map(([key]) => key));
    const undo = entries.map(([key], index): Entry => [key, before[index] ?? REMOVED]);
    this.mayBeTorn = true;
    await this.setAll(this.inParts(UNDO_KEY, JSON.stringify(undo)));
    await this.setAll(entries);
    await this.dropUndo();
  }

  private async undoTornWrite(): Promise<void> {
    if (!this.mayBeTorn) return;
    const [note] = await this.readWhole([UNDO_KEY]);
    if (note) {
      const undo: Entry[] = JSON.parse(note);
      // Removing comes first, because a full disk is the likeliest reason for the tear.
      await this.remove(blankKeys(undo));
      await this.setAll(undo.filter(([, text]) => text !== REMOVED));
      await this.dropUndo();
    }
    this.mayBeTorn = false;
  }

  private async dropUndo(): Promise<void> {
    const blanks = this.inParts(UNDO_KEY, REMOVED);
    await this.setAll(blanks);
    this.mayBeTorn = false;
    await this.removeBlanks(blanks);
  }

  private async removeBlanks(entries: Entry[]): Promise<void> {
    // The write has happened, and a blank that stays behind reads as absent.
    await this.remove(blankKeys(entries)).catch(() => {});
  }

  private inParts(key: string, text: string): Entry[] {
    const needed = Math.ceil(text.length / MAX_PART_LENGTH);
    // Parts that a longer text left behind come out blank.
    const count = Math.max(needed, this.partCounts.get(key) ?? 1);
    if (count === 1) return [[key, text]];
    this.partCounts.set(key, count);
    return Array.from({ length: count }, (_, index) => [
      partKey(key, index),
      (index === 0 && needed > 1 ? `${needed}:` : "") +
        text.slice(index * MAX_PART_LENGTH, (index + 1) * MAX_PART_LENGTH),
    ]);
  }

  private async readWhole(keys: readonly string[]): Promise<(string | undefined)[]> {
    const texts = await this.getAll(keys);
    for (const [index, first] of texts.entries()) {
      const header = first && PART_COUNT.exec(first);
      if (!header) continue;
      const count = Number(header[1]);
      this.partCounts.set(keys[index], count);
      const rest = await this.getAll(Array.from({ length: count - 1 }, (_, part) => partKey(keys[index], part + 1)));
      texts[index] = first.slice(header[0].length) + rest.join("");
    }
    return texts;
  }

  private async getAll(keys: readonly string[]): Promise<(string | undefined)[]> {
    const texts: (string | undefined)[] = [];
    for (const some of chunked(keys, MAX_KEYS_PER_CALL)) {
      const found = await this.storage.getMany(some);
      texts.push(...some.map((key) => found[key] || undefined));
    }
    return texts;
  }

  private async setAll(entries: Entry[]): Promise<void> {
    for (const some of chunked(entries, MAX_KEYS_PER_CALL)) await this.storage.setMany(Object.fromEntries(some));
  }
}

function blankKeys(entries: Entry[]): string[] {
  return entries.filter(([, text]) => text === REMOVED).map(([key]) => key);
}
