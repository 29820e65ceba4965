import type { Change } from "@/shared/changes";
import type { Id } from "@/shared/primitives";
import { Answers, type Answer } from "./answers";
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
}

/** Everything on its way to the server. */
export class Outbox {
  /** An accepted change stays here until a pull has brought its records. */
  readonly queue: Table<Queued>;
  readonly answers: Answers;
  readonly rejected: Table<RejectedChange>;
  readonly sent: SentLog;
  readonly pictures: Pictures;
  private firstTurn = 0;
  private lastTurn = 0;

  constructor(db: Database) {
    this.queue = new Table<Queued>(db, "queue", ({ change }) => change.id, 50);
    this.answers = new Answers(db);
    this.rejected = new Table<RejectedChange>(db, "rejected", ({ change }) => change.id, 50);
    this.sent = new SentLog(db);
    this.pictures = new Pictures(db);
  }

  /** Reads what outlives a wipe. */
  async loadUnsent(): Promise<void> {
    await Promise.all([this.queue.load(), this.answers.table.load(), this.sent.load(), this.pictures.unsent.load()]);
    for (const { turn } of this.queue.all()) {
      this.firstTurn = Math.min(this.firstTurn, turn);
      this.lastTurn = Math.max(this.lastTurn, turn);
    }
  }

  /** Rises whenever `unsent` may answer differently. */
  get version(): number {
    return this.queue.version + this.answers.table.version;
  }

  unsent(): Queued[] {
    return this.queue
      .all()
      .filter(({ change }) => !this.answers.accepts(change.id))
      .sort((a, b) => a.turn - b.turn);
  }

  add(change: Change, laid: string[] = [], ids: Id[] = []): void {
    this.queue.put({ turn: ++this.lastTurn, change, laid, ids });
  }

  /** Moves what the server had by the counter to the sent log, and gives those of them that leave the queue. */
  async retire(counter: number): Promise<Queued[]> {
    const answers = this.answers.take(counter);
    for (const answer of answers) await this.sent.append(this.changesOf(answer), answer.serverTime);
    return this.unqueue(answers);
  }

  /** Leaves only unsent changes in the queue. */
  forgetAnswered(): void {
    this.unqueue(this.answers.take(Infinity));
  }

  /** Puts changes that the server once had before everything else, in their first order, with their pictures. */
  async sendAgain(): Promise<void> {
    const answered = this.answers.take(Infinity).flatMap((answer) => this.changesOf(answer));
    for (const change of [...(await this.sent.takeAll()), ...answered].reverse()) {
      const { laid = [], ids = [change.id] } = this.queue.get(change.id) ?? {};
      this.queue.put({ turn: --this.firstTurn, change, laid, ids });
      const picture = pictureOf(change);
      if (picture) this.pictures.unsent.put(picture);
    }
  }

  private changesOf({ kept }: Answer): Change[] {
    return kept.flatMap((each) => (typeof each === "string" ? (this.queue.get(each)?.change ?? []) : each));
  }

  private unqueue(answers: Answer[]): Queued[] {
    const kept = answers.flatMap((answer) => answer.kept);
    const accepted = kept.flatMap((each) => (typeof each === "string" && this.queue.get(each)) || []);
    for (const { change } of accepted) this.queue.delete(change.id);
    return accepted;
  }
}
