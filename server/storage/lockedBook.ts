import { isOpen } from "@/shared/digest";
import type { Id } from "@/shared/primitives";
import type {
  AuditEntry,
  BookRecord,
  Business,
  Client,
  HeldChange,
  Loan,
  LoanEntry,
  Member,
  RecordOf,
  RecordType,
} from "@/shared/records";
import type { BookReader, LoanHeading } from "@/shared/rules";
import { filesOf } from "@/shared/rules/loanFiles";
import * as queries from "./bookQueries";
import type { Db, Statement } from "./database";
import { LoanHeadings } from "./loanHeadings";
import { RecordCache, type Slot, type StoredRow } from "./recordCache";

/**
 * One business's book while a transaction holds its lock. Nobody else can write, so each thing is read once; what is
 * put stays in memory, where later rules see it, until the whole batch is written.
 */
export class LockedBook implements BookReader {
  readonly cache: RecordCache;
  readonly audit: AuditEntry[] = [];
  restoredAt: Date | null = null;
  private readonly headings: LoanHeadings;
  private readonly acceptedIds = new Set<Id>();
  private readonly asked = new Set<string>();
  private readonly replayed = new Map<Id, boolean>();

  constructor(
    readonly tx: Db,
    readonly businessId: Id,
  ) {
    this.cache = new RecordCache(tx);
    this.headings = new LoanHeadings(tx, businessId);
  }

  /** Reads the settings, the team, and what a batch of changes names. */
  async prefetch({ paidLoanIds = [], ...named }: queries.NamedIds): Promise<void> {
    await Promise.all([this.headings.read(paidLoanIds), this.readWhole(named)]);
    const loanIds = paidLoanIds.filter((id) => !this.headings.of(id) && !this.cache.wasSought("loan", id));
    if (loanIds.length > 0) await this.readWhole({ loanIds });
  }

  put(records: BookRecord[], audit: AuditEntry[] = []): void {
    for (const record of records) {
      this.cache.put(record);
      this.headings.follow(record);
      if (record.type === "loan") this.replayed.delete(record.id);
      if (record.type === "entry") this.replayed.delete(record.loanId);
    }
    for (const entry of audit) {
      this.audit.push(entry);
      this.acceptedIds.add(entry.id);
    }
  }

  /** Known for the changes that were prefetched. */
  hasAccepted(changeId: Id): boolean {
    return this.acceptedIds.has(changeId);
  }

  async business(): Promise<Business> {
    return this.cache.all("business")[0];
  }

  async members(): Promise<Member[]> {
    return this.cache.all("member");
  }

  async get<Type extends RecordType>(type: Type, id: Id): Promise<RecordOf<Type> | undefined> {
    if (!this.cache.wasSought(type, id)) {
      await this.load(queries.BY_ID, type, id);
      this.cache.markSought(type, [id]);
    }
    return this.cache.slot(type, id)?.record;
  }

  async clients(where: { areaId: Id } | { collectorId: Id } | { importId: Id }): Promise<Client[]> {
    const [[field, id]] = Object.entries(where) as [keyof typeof queries.BY_FIELD, Id][];
    await this.loadOnce(queries.BY_FIELD[field], "client", id);
    return this.cache.all("client").filter((client) => client[field] === id);
  }

  async loans(where: { clientIds: Id[] } | { importId: Id }): Promise<Loan[]> {
    if ("importId" in where) {
      await this.loadOnce(queries.BY_FIELD.importId, "loan", where.importId);
      return this.cache.all("loan").filter((loan) => loan.importId === where.importId);
    }
    await this.load(queries.LOANS_OF_CLIENTS, where.clientIds);
    const clientIds = new Set(where.clientIds);
    return this.cache.all("loan").filter((loan) => clientIds.has(loan.clientId));
  }

  async entries(loanIds: Id[]): Promise<LoanEntry[]> {
    const unread = loanIds.filter((id) => !this.cache.isNew("loan", id) && this.isFirstAsking(`entries ${id}`));
    if (unread.length > 0) await this.load(queries.ENTRIES_OF_LOANS, unread);
    return loanIds.flatMap((id) => this.cache.entriesOf(id));
  }

  async isCancelled(loanId: Id): Promise<boolean> {
    const isCancellation = (entry: LoanEntry): boolean => entry.kind === "cancellation";
    if (this.cache.entriesOf(loanId).some(isCancellation)) {
      return (await this.entries([loanId])).some((entry) => isCancellation(entry) && !entry.voidedAt);
    }
    await this.get("loan", loanId);
    return this.cache.slot("loan", loanId)?.stored?.cancelled ?? false;
  }

  knownHeading(loanId: Id): LoanHeading | undefined {
    return this.headings.of(loanId);
  }

  async waitingHeld(): Promise<HeldChange[]> {
    await this.loadOnce(queries.LIVE, "held", "", null);
    return this.cache.all("held").filter((held) => held.status === "waiting");
  }

  countClients(enough: number): Promise<number> {
    return this.countLive("client", enough, async (slots) => slots.filter(({ record }) => !record.deletedAt).length);
  }

  countOpenLoans(enough: number): Promise<number> {
    return this.countLive("loan", enough, async (slots) => {
      const mayBeOpen = slots.filter(
        ({ record, stored, changed }) => changed || stored?.liveSince || this.cache.entriesOf(record.id).length > 0,
      );
      return (await this.openAmong(mayBeOpen.map(({ record }) => record))).size;
    });
  }

  /** By replay, since the stored flag errs towards open. */
  async openAmong(loans: Loan[]): Promise<Set<Id>> {
    const unknown = loans.filter((loan) => !loan.deletedAt && !this.replayed.has(loan.id));
    for (const file of await filesOf(this, unknown)) this.replayed.set(file.loan.id, isOpen(file));
    return new Set(loans.filter((loan) => this.replayed.get(loan.id)).map((loan) => loan.id));
  }

  private async readWhole({ changeIds = [], loanIds = [], clientIds = [] }: queries.NamedIds): Promise<void> {
    const values = [this.businessId, ...[changeIds, loanIds, clientIds].map((ids) => ids.join())];
    for (const row of await this.tx.rows<StoredRow | { type: "accepted"; id: Id }>(queries.PREFETCH, values)) {
      if (row.type === "accepted") this.acceptedIds.add(row.id);
      else this.cache.remember(row);
    }
    this.cache.markSought("held", changeIds);
    this.cache.markSought("loan", loanIds);
    this.cache.markSought("client", clientIds);
  }

  /** Reads live records a few at a time, so that a large book whose Premium has lapsed is not read whole. */
  private async countLive<Type extends "client" | "loan">(
    type: Type,
    enough: number,
    count: (slots: Slot<Type>[]) => Promise<number>,
  ): Promise<number> {
    let after = "";
    for (;;) {
      const counted = await count(this.cache.slots(type));
      if (counted >= enough || this.asked.has(`all live ${type}`)) return counted;
      const rows = await this.load(queries.LIVE, type, after, enough);
      if (rows.length < enough) this.asked.add(`all live ${type}`);
      else after = rows[rows.length - 1].id;
    }
  }

  private isFirstAsking(question: string): boolean {
    return this.asked.size < this.asked.add(question).size;
  }

  private async loadOnce(statement: Statement, ...values: unknown[]): Promise<void> {
    if (this.isFirstAsking([statement.name, ...values].join(" "))) await this.load(statement, ...values);
  }

  private async load(statement: Statement, ...values: unknown[]): Promise<StoredRow[]> {
    const rows = await this.tx.rows<StoredRow>(statement, [this.businessId, ...values]);
    for (const row of rows) this.cache.remember(row);
    return rows;
  }
}
