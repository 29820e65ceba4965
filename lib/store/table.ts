import type { Database } from "./database";
import { StorageError } from "./errors";

/** How rows are written, where that is not as they are. */
export interface Packing<Row, Stored = unknown> {
  pack(row: Row): Stored;
  unpack(stored: Stored): Row;
}

/**
 * Rows by key, read whole into memory and stored in pages. A row stays on the page that it was first put on, so
 * changing it rewrites one page, and adding many fills pages one after another.
 */
export class Table<Row> {
  /** Rises with every change. */
  version = 0;
  private pages: Row[][] = [];
  private index?: Map<string, { row: Row; page: number }>;
  private firstWithRoom = 0;
  private isLoaded = false;

  constructor(
    private readonly db: Database,
    readonly name: string,
    private readonly keyOf: (row: Row) => string,
    private readonly pageSize = 100,
    private readonly packing?: Packing<Row>,
  ) {}

  async load(): Promise<void> {
    if (this.isLoaded) return;
    const [count = 0] = await this.db.read<number>([`${this.name}/pages`]);
    const stored = await this.db.read<Row[]>(Array.from({ length: count }, (_, page) => `${this.name}/${page}`));
    this.pages = stored.map((rows) => {
      if (!rows) throw new StorageError("unreadable");
      return this.packing ? rows.map(this.packing.unpack) : rows;
    });
    this.index = undefined;
    this.isLoaded = true;
    this.version += 1;
  }

  get loaded(): boolean {
    return this.isLoaded;
  }

  get size(): number {
    return this.places.size;
  }

  get(key: string): Row | undefined {
    return this.places.get(key)?.row;
  }

  all(): Row[] {
    return ([] as Row[]).concat(...this.pages);
  }

  put(row: Row): void {
    const key = this.keyOf(row);
    this.change(key, row, this.places.get(key)?.page ?? this.pageWithRoom());
  }

  delete(key: string): void {
    const place = this.places.get(key);
    if (!place) return;
    this.change(key, undefined, place.page);
    while (this.pages.length > 1 && this.pages.at(-1)?.length === 0) this.resize(this.pages.length - 1);
  }

  clear(): void {
    for (const key of [...this.places.keys()]) this.delete(key);
  }

  /** Made when a row is first asked for by key, which start-up does not do for the large tables. */
  private get places(): Map<string, { row: Row; page: number }> {
    if (!this.index) {
      const index = (this.index = new Map());
      this.pages.forEach((rows, page) => rows.forEach((row) => index.set(this.keyOf(row), { row, page })));
    }
    return this.index;
  }

  private change(key: string, row: Row | undefined, page: number): void {
    const before = this.get(key);
    this.place(key, row, page);
    this.db.onUndo(() => this.place(key, before, page));
    this.db.write(`${this.name}/${page}`, () =>
      this.packing ? this.pages[page]?.map(this.packing.pack) : this.pages[page],
    );
  }

  private place(key: string, row: Row | undefined, page: number): void {
    const rows = this.pages[page];
    const before = this.places.get(key);
    const index = before ? rows.indexOf(before.row) : rows.length;
    if (row === undefined) {
      rows.splice(index, 1);
      this.places.delete(key);
      this.firstWithRoom = Math.min(this.firstWithRoom, page);
    } else {
      rows[index] = row;
      this.places.set(key, { row, page });
    }
    this.version += 1;
  }

  private pageWithRoom(): number {
    if (!this.isLoaded) throw new Error(`The table ${this.name} was written before it was read`);
    while (this.pages[this.firstWithRoom]?.length >= this.pageSize) this.firstWithRoom += 1;
    if (this.firstWithRoom === this.pages.length) this.resize(this.pages.length + 1);
    return this.firstWithRoom;
  }

  /** Only empty pages are added or taken away. */
  private resize(count: number): void {
    const setCount = (length: number) => {
      this.pages = Array.from({ length }, (_, page) => this.pages[page] ?? []);
      this.firstWithRoom = Math.min(this.firstWithRoom, length);
    };
    const before = this.pages.length;
    setCount(count);
    this.db.onUndo(() => setCount(before));
    this.db.write(`${this.name}/pages`, () => this.pages.length);
  }
}
