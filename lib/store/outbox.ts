import type { Change } from "@/shared/changes";
import type { Id } from "@/shared/primitives";
import type { Database } from "./database";
import { pictureOf, Pictures } from "./pictures";
import { SentLog } from "./sentLog";
import { Table } from "./table";
import type { RejectedChange } from "./types";

export interface Queued {
  /** Changes go up in this order. */
  turn: number;
  change: Change;
  /** The keys of the records that it lays over the server's. */
  laid: string[];
  /** What shows "pending sync" because of it. */
  ids: Id[];
  /** The server's counter once it had the change. It stays queued until a pull has come that far. */
  acceptedAt?: number;
}

/** Everything on its way to the server. */
export class Outbox {
  readonly queue: Table<Queued>;
  readonly rejected: Table<RejectedChange>;
  readonly sent: SentLog;
  readonly pictures: Pictures;
  private firstTurn = 0;
  private lastTurn = 0;

  constructor(db: Database) {
    this.queue = new Table<Queued>(db, "queue", ({ change }) => change.id, 50);
    this.rejected = new Table<RejectedChange>(db, "rejected", ({ change }) => change.id, 50);
    this.sent = new SentLog(db);
    this.pictures = new Pictures(db);
  }

  /** Reads what outlives a wipe. */
  async loadUnsent(): Promise<void> {
    await Promise.all([this.queue.load(), this.sent.load(), this.pictures.unsent.load()]);
    for (const { turn } of this.queue.all()) {
      this.firstTurn = Math.min(this.firstTurn, turn);
      this.lastTurn = Math.max(this.lastTurn, turn);
    }
  }

  unsent(): Queued[] {
    return this.queue
      .all()
      .filter(({ acceptedAt }) => acceptedAt === undefined)
      .sort((a, b) => a.turn - b.turn);
  }

  add(change: Change, laid: string[] = [], ids: Id[] = []): void {
    this.queue.put({ turn: ++this.lastTurn, change, laid, ids });
  }

  /** Puts changes that the server once had before everything else, in their first order, with their pictures. */
  async sendAgain(): Promise<void> {
    for (const change of (await this.sent.takeAll()).reverse()) {
      const { laid = [], ids = [change.id] } = this.queue.get(change.id) ?? {};
      this.queue.put({ turn: --this.firstTurn, change, laid, ids });
      const picture = pictureOf(change);
      if (picture) this.pictures.unsent.put(picture);
    }
  }
}
