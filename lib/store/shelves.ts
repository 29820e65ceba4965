import type { Day, Id } from "@/shared/primitives";
import type { BookRecord, Client, Loan, LoanEntry, RecordOf } from "@/shared/records";
import { CashShelf, type CashRecord } from "./cashShelf";
import type { Database } from "./database";
import { LoanShelf } from "./loanShelf";
import { pictureOf, type Pictures } from "./pictures";
import { recordKey, type RecordName } from "./recordKey";
import { Table } from "./table";
import type { TotalsShelf } from "./totalsShelf";

type SmallRecord = Exclude<BookRecord, Client | Loan | LoanEntry | CashRecord>;
/** An entry is found through its loan. */
export type RecordAddress = LoanEntry | { type: Exclude<BookRecord["type"], "entry">; id: Id };

function isCash<Name extends RecordName>(name: Name): name is Name & Pick<CashRecord, "type"> {
  return name.type === "cashEntry" || name.type === "cashClose" || name.type === "cashLine";
}

/** Where each type of record is kept. Clients and the small records are in memory; the rest is read when needed. */
export class Shelves {
  readonly small: Table<SmallRecord>;
  readonly clients: Table<Client>;
  readonly loans: LoanShelf;
  readonly cash: CashShelf;
  /** Rises with every record put or removed. */
  version = 0;

  constructor(
    db: Database,
    totals: TotalsShelf,
    private readonly pictures: Pictures,
    today: () => Day,
  ) {
    this.small = new Table<SmallRecord>(db, "small", recordKey, 200);
    this.clients = new Table<Client>(db, "clients", ({ id }) => id, 200);
    this.loans = new LoanShelf(db, totals, (id) => this.clients.get(id), today);
    this.cash = new CashShelf(db);
  }

  async load(): Promise<void> {
    await Promise.all([this.small, this.clients, this.loans.live, this.cash.unconfirmed].map((table) => table.load()));
  }

  get<Type extends SmallRecord["type"]>(type: Type, id: Id): RecordOf<Type> | undefined {
    return this.small.get(recordKey({ type, id })) as RecordOf<Type> | undefined;
  }

  all<Type extends SmallRecord["type"]>(type: Type): RecordOf<Type>[] {
    return this.small.all().filter((record) => record.type === type) as RecordOf<Type>[];
  }

  async find(address: RecordAddress): Promise<BookRecord | undefined> {
    if (address.type === "entry") {
      const [{ entries }] = await this.loans.folders.read([address.loanId]);
      return entries.find(({ id }) => id === address.id);
    }
    if (address.type === "loan") return (await this.loans.folders.read([address.id]))[0].loan;
    if (address.type === "client") return this.clients.get(address.id);
    return isCash(address) ? this.cash.find(address) : this.small.get(recordKey(address));
  }

  /** Reads, all at once, whatever putting or removing these records will need. */
  async prepare(addresses: readonly RecordAddress[]): Promise<void> {
    const loanIds = new Set<Id>();
    for (const address of addresses) {
      if (address.type === "entry") loanIds.add(address.loanId);
      else if (address.type === "loan") loanIds.add(address.id);
      else if (isCash(address)) await this.cash.table.load();
    }
    await this.loans.folders.load(loanIds);
  }

  put(record: BookRecord): void {
    this.version += 1;
    if (record.type === "entry") this.loans.folders.edit(record.loanId).entries.set(record.id, record);
    else if (record.type === "loan") this.loans.folders.edit(record.id).loan = record;
    else if (record.type === "client") {
      this.loans.noteClient(record.id, this.clients.get(record.id), record);
      this.clients.put(record);
    } else if (isCash(record)) this.cash.put(record);
    else this.small.put(record);
  }

  remove(address: RecordAddress): void {
    this.version += 1;
    if (address.type === "entry") {
      this.loans.folders.edit(address.loanId).entries.delete(address.id);
      if (address.kind === "payment" && address.signatureKey) this.pictures.forgetUnlessUnsent(address.signatureKey);
    } else if (address.type === "loan") this.loans.folders.edit(address.id).loan = undefined;
    else if (address.type === "client") {
      this.loans.noteClient(address.id, this.clients.get(address.id), undefined);
      this.clients.delete(address.id);
    } else if (isCash(address)) this.cash.remove(address);
    else {
      const held = address.type === "held" ? this.get("held", address.id) : undefined;
      const signature = held && pictureOf(held.change);
      if (signature) this.pictures.forgetUnlessUnsent(signature.key);
      this.small.delete(recordKey(address));
    }
  }
}
