import type { Database } from "./database";

/** One small stored object. */
export class Cell<Value extends object> {
  constructor(
    private readonly db: Database,
    private readonly key: string,
    public value: Readonly<Value>,
  ) {}

  async load(): Promise<void> {
    const [stored] = await this.db.read<Value>([this.key]);
    if (stored) this.value = stored;
  }

  update(patch: Partial<Value>): void {
    const before = this.value;
    this.value = { ...before, ...patch };
    this.db.write(this.key, () => this.value);
    this.db.onUndo(() => (this.value = before));
  }
}
