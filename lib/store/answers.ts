import type { Change } from "@/shared/changes";
import type { Id, Instant } from "@/shared/primitives";
import type { Database } from "./database";
import { Table } from "./table";

/** What the server kept of one push. */
export interface Answer {
  /** The server's counter once it had the changes. */
  counter: number;
  serverTime: Instant;
  /** In the order sent. An accepted change is still queued, so its id is enough. A held one is here whole. */
  kept: (Id | Change)[];
}

type NumberedAnswer = Answer & { turn: number };

/**
 * Answers that no pull has caught up with yet. They are stored apart from the queue, so that hearing of 500 payments
 * writes their ids and not the payments again.
 */
export class Answers {
  readonly table: Table<NumberedAnswer>;
  private accepted?: { version: number; ids: ReadonlySet<Id | Change> };

  constructor(db: Database) {
    this.table = new Table<NumberedAnswer>(db, "answers", ({ turn }) => String(turn), 5);
  }

  add(answer: Answer): void {
    const lastTurn = Math.max(0, ...this.table.all().map(({ turn }) => turn));
    if (answer.kept.length > 0) this.table.put({ ...answer, turn: lastTurn + 1 });
  }

  /** Removes the answers up to the counter, and gives them oldest first. */
  take(counter: number): Answer[] {
    const taken = this.table.all().filter((answer) => answer.counter <= counter);
    for (const { turn } of taken) this.table.delete(String(turn));
    return taken.sort((a, b) => a.turn - b.turn);
  }

  accepts(changeId: Id): boolean {
    const { version } = this.table;
    if (this.accepted?.version !== version) {
      this.accepted = { version, ids: new Set(this.table.all().flatMap(({ kept }) => kept)) };
    }
    return this.accepted.ids.has(changeId);
  }
}
