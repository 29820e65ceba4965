import { Mutex } from "async-mutex";
import type { Vault } from "./vault";

/**
 * Transactions over a vault. The work changes what is in memory, and says what to write and how to take it back.
 * Either everything is then written, or memory is put back as it was.
 */
export class Database {
  private readonly turns = new Mutex();
  private readonly writes = new Map<string, () => unknown>();
  private undos: (() => void)[] = [];

  constructor(readonly vault: Vault) {}

  /** Runs between transactions, so it never sees half of one. */
  view<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.turns.runExclusive(work);
  }

  transact<Result>(work: () => Promise<Result> | Result, onWritten?: () => void): Promise<Result> {
    return this.turns.runExclusive(async () => {
      const result = await this.writeOrUndo(work);
      onWritten?.();
      return result;
    });
  }

  /** Sees the writes of the transaction that it is called in. */
  async read<Value>(keys: readonly string[]): Promise<(Value | undefined)[]> {
    if (keys.length === 0) return [];
    const stored = await this.vault.read<Value>(keys);
    return keys.map((key, index) => {
      const written = this.writes.get(key);
      return written ? (written() as Value | undefined) : stored[index];
    });
  }

  /** `value` is called once, at the end, however often the key was written. */
  write(key: string, value: () => unknown): void {
    this.writes.set(key, value);
  }

  remove(key: string): void {
    this.write(key, () => undefined);
  }

  onUndo(undo: () => void): void {
    this.undos.push(undo);
  }

  /** Stops at once, as a crash would, and waits for what was running to fail or finish. */
  async close(): Promise<void> {
    this.vault.close();
    await this.turns.waitForUnlock();
  }

  private async writeOrUndo<Result>(work: () => Promise<Result> | Result): Promise<Result> {
    try {
      const result = await work();
      if (this.writes.size > 0) await this.vault.write([...this.writes].map(([key, value]) => [key, value()]));
      return result;
    } catch (error) {
      for (const undo of this.undos.reverse()) undo();
      throw error;
    } finally {
      this.writes.clear();
      this.undos = [];
    }
  }
}
