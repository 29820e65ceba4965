import { createHash } from "node:crypto";

/** Every choice of a run comes from its seed. */
export class Dice {
  private rolls = 0;

  constructor(readonly seed: string) {}

  readonly bytes = (outputLength: number) =>
    createHash("shake128", { outputLength }).update(`${this.seed} ${this.rolls++}`).digest();

  /** Both ends included. */
  between(least: number, most: number) {
    return least + (this.bytes(6).readUIntBE(0, 6) % (most - least + 1));
  }

  chance(percent: number) {
    return this.between(1, 100) <= percent;
  }

  pick<Item>(items: readonly Item[]): Item | undefined {
    return items[this.between(0, items.length - 1)];
  }

  some<Item>(items: readonly Item[]) {
    return items.filter(() => this.chance(50));
  }

  weighted<Name extends string>(table: Record<Name, { weight: number }>): Name {
    return this.pick((Object.keys(table) as Name[]).flatMap((name) => Array(table[name].weight).fill(name)));
  }
}
