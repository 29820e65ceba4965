import { isOpen } from "@/shared/digest";
import type { BookRecord, LoanFile, RecordOf, RecordType } from "@/shared/records";
import type { BookReader } from "@/shared/rules";

/** One business's records in memory, as the rules read them. */
export class MemoryBook implements BookReader {
  private readonly byType = new Map<RecordType, Map<string, BookRecord>>();

  constructor(records: BookRecord[] = []) {
    this.put(records);
  }

  put(records: BookRecord[]) {
    for (const record of records) {
      if (!this.byType.has(record.type)) this.byType.set(record.type, new Map());
      this.byType.get(record.type).set(record.id, JSON.parse(JSON.stringify(record)));
    }
  }

  all<Type extends RecordType>(type: Type) {
    return [...(this.byType.get(type)?.values() ?? [])] as RecordOf<Type>[];
  }

  file(loanId: string): LoanFile {
    return {
      loan: this.all("loan").find((loan) => loan.id === loanId),
      entries: this.all("entry").filter((entry) => entry.loanId === loanId),
    };
  }

  async business() {
    return this.all("business")[0];
  }
  async members() {
    return this.all("member");
  }
  async get(type, id) {
    return this.byType.get(type)?.get(id) as never;
  }
  async clients(where) {
    return this.all("client").filter((client) => Object.entries(where).every(([field, id]) => client[field] === id));
  }
  async loans(where) {
    return this.all("loan").filter((loan) =>
      where.clientIds ? where.clientIds.includes(loan.clientId) : loan.importId === where.importId,
    );
  }
  async entries(loanIds) {
    const wanted = new Set(loanIds);
    return this.all("entry").filter((entry) => wanted.has(entry.loanId));
  }
  async isCancelled(loanId) {
    return (await this.entries([loanId])).some((entry) => entry.kind === "cancellation" && !entry.voidedAt);
  }
  async waitingHeld() {
    return this.all("held").filter((held) => held.status === "waiting");
  }
  async countClients() {
    return this.all("client").filter((client) => !client.deletedAt).length;
  }
  async countOpenLoans() {
    return this.all("loan").filter((loan) => !loan.deletedAt && isOpen(this.file(loan.id))).length;
  }
}
