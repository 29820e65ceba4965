import type { Change } from "@/shared/changes";
import type { Instant } from "@/shared/primitives";
import { Cell } from "./cell";
import { chunked } from "./chunked";
import type { Database } from "./database";

interface Page {
  /** The server's time when the page's last change reached it. */
  lastAt: Instant;
  changes: Change[];
}

const PAGE_SIZE = 100;
export const SENT_PREFIX = "sent/";

/** Changes that the server has, kept in case it is restored from a backup. Only its two ends are read until then. */
export class SentLog {
  private readonly ends: Cell<{ first: number; last: number }>;

  constructor(private readonly db: Database) {
    this.ends = new Cell(db, `${SENT_PREFIX}ends`, { first: 0, last: 0 });
  }

  load(): Promise<void> {
    return this.ends.load();
  }

  async append(changes: readonly Change[], lastAt: Instant): Promise<void> {
    if (changes.length === 0) return;
    const { last } = this.ends.value;
    const [tail] = await this.db.read<Page>([SENT_PREFIX + last]);
    // A page is dropped whole, so it takes changes of one day only: none then outstays its time by more than that.
    const isClosed = tail && tail.lastAt.slice(0, 10) !== lastAt.slice(0, 10);
    const from = isClosed ? last + 1 : last;
    const pages = chunked(tail && !isClosed ? [...tail.changes, ...changes] : changes, PAGE_SIZE);
    pages.forEach((some, index) =>
      this.db.write(SENT_PREFIX + (from + index), (): Page => ({ lastAt, changes: some })),
    );
    if (isClosed || pages.length > 1) this.ends.update({ last: from + pages.length - 1 });
  }

  /** Empties the log, oldest first. */
  async takeAll(): Promise<Change[]> {
    const { first, last } = this.ends.value;
    const keys = Array.from({ length: last - first + 1 }, (_, index) => SENT_PREFIX + (first + index));
    const pages = await this.db.read<Page>(keys);
    for (const key of keys) this.db.remove(key);
    this.ends.update({ first: last });
    return pages.flatMap((page) => page?.changes ?? []);
  }

  async dropBefore(instant: Instant): Promise<void> {
    const { first, last } = this.ends.value;
    for (let index = first; index <= last; index++) {
      const [page] = await this.db.read<Page>([SENT_PREFIX + index]);
      if (!page || page.lastAt >= instant) return;
      this.db.remove(SENT_PREFIX + index);
      this.ends.update({ first: Math.min(index + 1, last) });
    }
  }
}
