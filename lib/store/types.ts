import type { Change, Draft } from "@/shared/changes";
import type { DayTotal, LoanSummary } from "@/shared/digest/types";
import type { Calendar } from "@/shared/lending/terms";
import type { Day, DayRange, Id, Instant } from "@/shared/primitives";
import type { PictureType } from "@/shared/protocol";
import type {
  Area,
  Business,
  CashClose,
  CashEntry,
  CashLine,
  Client,
  HeldChange,
  Holiday,
  ImportBatch,
  LoanFile,
  Member,
  Notice,
} from "@/shared/records";
import type { Refusal } from "@/shared/rules/refusal";

export interface Picture {
  type: PictureType;
  bytes: Uint8Array;
}

/** A close without its frozen lines, which are most of its weight. */
export type CloseHeading = Omit<CashClose, "lines">;

export interface RejectedChange {
  change: Change;
  reason: Refusal;
  held: boolean;
}

/**
 * What is kept in memory: the server's records with this device's changes on top, and nothing deleted. A field keeps
 * its identity until its content changes.
 */
export interface Book {
  business: Business;
  me: Member;
  members: readonly Member[];
  areas: readonly Area[];
  holidays: readonly Holiday[];
  calendar: Calendar;
  clients: ReadonlyMap<Id, Client>;
  /** Open loans, and closed ones that have a concern or were active in the last few days. */
  loans: ReadonlyMap<Id, LoanSummary>;
  /** Those still waiting for the Owner. */
  held: readonly HeldChange[];
  unconfirmedCloses: readonly CloseHeading[];
  notices: readonly Notice[];
  imports: readonly ImportBatch[];
  unsent: readonly Change[];
  /** Ids of the clients, loans, entries and other records that unsent changes touch. */
  unsentIds: ReadonlySet<Id>;
  unsentPictures: number;
  rejected: readonly RejectedChange[];
  /** False while a first copy is still bringing closed loans. */
  complete: boolean;
  /** Small values of this user on this device: last terms used, printer, what was read. */
  preferences: Readonly<Record<string, unknown>>;
  /** Rises whenever any record changes, loaded or not, and when the copy completes. */
  revision: number;
}

export interface CashRecords {
  /** All money through members' hands, voided lines and waiting held changes included. */
  lines: (CashLine & { loanId?: Id; clientId?: Id; held?: boolean })[];
  entries: CashEntry[];
  closes: CashClose[];
}

/** The loans that began by `to` and have moved since `from`. */
export interface LoanRange extends DayRange {
  /** Also those that have not moved since, but are open. */
  orStillOpen?: boolean;
}

/** One user's copy of one business on this device. */
export interface BookStore {
  book(): Book;
  subscribe(listener: () => void): () => void;
  /** Never before the last server time seen. */
  now(): Instant;
  today(): Day;
  newId(): Id;

  /**
   * Checks, applies and queues the drafts in order, with the pictures that they name by key, in one atomic write.
   * Throws a RefusalError or the storage's error, and has then saved nothing.
   */
  save(drafts: readonly Draft[], pictures?: Readonly<Record<Id, Picture>>): Promise<Change[]>;
  retryRejected(changeIds: readonly Id[]): Promise<void>;
  forgetRejected(changeIds: readonly Id[]): Promise<void>;
  setPreference(name: string, value: unknown): Promise<void>;

  /** Also a deleted one, whose payments still need a name in reports. */
  client(clientId: Id): Client | undefined;
  /** Also a deleted one, which the other reads leave out. */
  loanFile(loanId: Id): Promise<LoanFile | undefined>;
  loanFilesOf(clientId: Id): Promise<LoanFile[]>;
  /** Summaries of every loan, closed ones included. */
  allLoans(): Promise<LoanSummary[]>;
  /** Hands over, a few at a time so that screens stay live, each loan that may have an entry or its start in the range. */
  scanLoans(
    range: LoanRange | undefined,
    visit: (files: LoanFile[], done: number, total: number) => void | Promise<void>,
  ): Promise<void>;
  dayTotals(range: DayRange): Promise<DayTotal[]>;
  /** Rows that add up to everything before the day. A row may stand for a month or a year, and then bears its first day. */
  totalsBefore(day: Day): Promise<DayTotal[]>;
  /** Reads loan files, so it is for a day or a few. */
  cashLines(range: DayRange): Promise<CashRecords["lines"]>;
  cashRecords(range: DayRange): Promise<Omit<CashRecords, "lines">>;
  /** Cheap over any range. */
  cashHeadings(range: DayRange): Promise<{ entries: CashEntry[]; closes: CloseHeading[] }>;
  /** From the device if it is there, else fetched and kept. Undefined when it cannot be had now. */
  picture(key: Id): Promise<Picture | undefined>;
}
