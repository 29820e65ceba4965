import { shallow } from "zustand/vanilla/shallow";
import { dayOf } from "@/shared/days";
import type { Day, Id, Instant } from "@/shared/primitives";
import type { Business, Member } from "@/shared/records";
import { dayCountedFrom, startOfDay, type Midnight } from "@/shared/zonedDays";
import { Cell } from "./cell";
import type { Database } from "./database";
import { StorageError } from "./errors";
import { FIRST_MARKS, type Marks } from "./marks";
import { Outbox } from "./outbox";
import { Overlay } from "./overlay";
import { Shelves } from "./shelves";
import { snapshotsOf } from "./snapshot";
import { Table } from "./table";
import { TotalsShelf } from "./totalsShelf";
import type { Book } from "./types";

/** The parts of one user's copy of one business. Saving, sync and reads are functions over it. */
export class Replica {
  readonly marks: Cell<Marks>;
  readonly preferences: Cell<Record<string, unknown>>;
  readonly outbox: Outbox;
  readonly totals: TotalsShelf;
  readonly shelves: Shelves;
  readonly overlay: Overlay;
  /** The keys of what a replacing copy has brought so far, entries aside. */
  readonly brought: Table<string>;
  /** As of the last transaction that was written. Absent until the first copy has brought every open loan. */
  book?: Book;
  private readonly snapshot: () => Book;
  private readonly listeners = new Set<() => void>();

  constructor(
    readonly db: Database,
    private readonly ids: { businessId: Id; memberId: Id },
    private readonly deviceTime: () => number,
  ) {
    this.marks = new Cell(db, "marks", FIRST_MARKS);
    this.preferences = new Cell(db, "preferences", {});
    this.outbox = new Outbox(db);
    this.totals = new TotalsShelf(db, () => this.marks.value.totalsStored);
    this.shelves = new Shelves(db, this.totals, this.outbox.pictures, this.today);
    this.overlay = new Overlay(db, this.shelves);
    this.brought = new Table<string>(db, "brought", (key) => key, 1000);
    this.snapshot = snapshotsOf(this);
  }

  async load(): Promise<void> {
    const { marks, preferences, outbox, shelves, overlay } = this;
    await marks.load();
    await Promise.all([
      preferences.load(),
      outbox.loadUnsent(),
      outbox.rejected.load(),
      shelves.load(),
      overlay.load(),
    ]);
  }

  readonly now = (): Instant => {
    const now = new Date(this.deviceTime()).toISOString();
    const { serverTime = now } = this.marks.value;
    return now < serverTime ? serverTime : now;
  };

  readonly today = (): Day => {
    const [now, timeZone, { midnight }] = [this.now(), this.timeZone(), this.marks.value];
    return (midnight?.timeZone === timeZone && dayCountedFrom(midnight, now)) || dayOf(now, timeZone);
  };

  midnightBefore(instant: Instant): Midnight {
    const [timeZone, { midnight }] = [this.timeZone(), this.marks.value];
    const day = dayOf(instant, timeZone);
    return midnight?.timeZone === timeZone && midnight.day === day
      ? midnight
      : { timeZone, day, at: startOfDay(day, timeZone) };
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  business(): Business {
    return present(this.shelves.get("business", this.ids.businessId));
  }

  me(): Member {
    return present(this.shelves.get("member", this.ids.memberId));
  }

  view<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.db.view(() => work().finally(() => this.shelves.loans.folders.forgetOldest()));
  }

  /** Records, their summaries and totals, the queue and the marks are written together, and only then shown. */
  transact<Result>(work: () => Promise<Result> | Result): Promise<Result> {
    return this.db.transact(
      async () => {
        const result = await work();
        await this.shelves.loans.refresh();
        return result;
      },
      () => this.publish(),
    );
  }

  private timeZone(): string {
    return this.shelves.get("business", this.ids.businessId)?.timeZone ?? "UTC";
  }

  private publish(): void {
    this.shelves.loans.folders.forgetOldest();
    if (this.marks.value.copied === "nothing") return;
    const book = this.snapshot();
    if (shallow(book, this.book)) return;
    this.book = book;
    for (const listener of [...this.listeners]) listener();
  }
}

function present<Found>(record: Found | undefined): Found {
  if (record === undefined) throw new StorageError("unreadable");
  return record;
}
