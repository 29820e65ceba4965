import type { Id } from "@/shared/primitives";
import type { BookRecord } from "@/shared/records";
import type { Database } from "./database";
import type { Queued } from "./outbox";
import { recordKey, type RecordName } from "./recordKey";
import type { RecordAddress, Shelves } from "./shelves";
import { Table } from "./table";

/** One record that this device has changed: the server's version, if it has one, and each change's on top of it. */
interface Stack {
  key: string;
  server?: BookRecord;
  layers: { changeId: Id; record: BookRecord }[];
}

/**
 * Shows this device's changes on top of the server's records. The shelves always hold the top of each stack, so that
 * reads, summaries and totals need not know about it.
 */
export class Overlay {
  private readonly stacks: Table<Stack>;

  constructor(
    db: Database,
    private readonly shelves: Shelves,
  ) {
    this.stacks = new Table<Stack>(db, "overlay", ({ key }) => key, 50);
  }

  load(): Promise<void> {
    return this.stacks.load();
  }

  async lay(changeId: Id, records: readonly BookRecord[]): Promise<string[]> {
    await this.shelves.prepare(records);
    for (const record of records) {
      const key = recordKey(record);
      const stack = this.stacks.get(key) ?? { key, server: await this.shelves.find(record), layers: [] };
      this.stacks.put({ ...stack, layers: [...stack.layers, { changeId, record }] });
      this.shelves.put(record);
    }
    return records.map(recordKey);
  }

  /** Takes away the changes' layers, because the server has refused them or its own versions have come. */
  async lift(changes: readonly Queued[]): Promise<void> {
    const lifted = new Set(changes.map(({ change }) => change.id));
    const stacks = [...new Set(changes.flatMap(({ laid }) => laid))].flatMap((key) => this.stacks.get(key) ?? []);
    await this.shelves.prepare(stacks.map(({ layers }) => layers[0].record));
    for (const stack of stacks) {
      const layers = stack.layers.filter(({ changeId }) => !lifted.has(changeId));
      if (layers.length > 0) this.stacks.put({ ...stack, layers });
      else this.stacks.delete(stack.key);

      const top = layers.at(-1)?.record ?? stack.server;
      if (top) this.shelves.put(top);
      else this.shelves.remove(stack.layers[0].record);
    }
  }

  serverHas(record: BookRecord): void {
    const stack = this.stackOf(record);
    if (stack) this.stacks.put({ ...stack, server: record });
    else this.shelves.put(record);
  }

  /** The record leaves the device, with whatever lay on it. The changes themselves stay queued. */
  drop(address: RecordAddress): void {
    this.stacks.delete(recordKey(address));
    this.shelves.remove(address);
  }

  /** The server's version, without this device's changes. */
  beneath(record: BookRecord): BookRecord | undefined {
    const stack = this.stackOf(record);
    return stack ? stack.server : record;
  }

  isOnlyHere(name: RecordName): boolean {
    const stack = this.stackOf(name);
    return stack !== undefined && stack.server === undefined;
  }

  private stackOf(name: RecordName): Stack | undefined {
    return this.stacks.size === 0 ? undefined : this.stacks.get(recordKey(name));
  }
}
