import { isOpen } from "@/shared/digest";
import { seesArea } from "@/shared/permissions";
import type { PullPage, PushReply, PushResult } from "@/shared/protocol";
import type { AuditEntry, BookRecord, Member } from "@/shared/records";
import { applyChange, recordsOfRefusal } from "@/shared/rules";
import { COLLECTOR_READS, viewOf } from "@/shared/visibility";
import { MemoryBook } from "./memoryBook";

const RECORD_TYPES = Object.keys(COLLECTOR_READS) as BookRecord["type"][];
const scopeOf = ({ role, areaIds }: Member) => [role, ...areaIds].join(".");
const loanIdOf = (record: BookRecord) =>
  record.type === "loan" ? record.id : record.type === "entry" ? record.loanId : undefined;

/** Push and pull for one business, in memory, on the shared rules. */
export class MemorySync {
  readonly book = new MemoryBook();
  readonly audit: AuditEntry[] = [];
  private counter = 0;
  private readonly stamps = new Map<string, number>();
  private readonly moves: { clientId: string; fromAreaId?: string; stamp: number }[] = [];
  private readonly waiting = new Set<() => void>();
  private turn: Promise<unknown> = Promise.resolve();

  /** Writes records with no rule asked, as the server's own commands do. */
  put(records: BookRecord[]) {
    const stamp = ++this.counter;
    for (const record of records) {
      const before = record.type === "client" && this.book.all("client").find(({ id }) => id === record.id);
      if (before && before.areaId !== record.areaId) {
        this.moves.push({ clientId: record.id, fromAreaId: before.areaId, stamp });
      }
      this.book.put([record]);
      this.stamps.set(record.type + record.id, stamp);
    }
    for (const wake of this.waiting) wake();
  }

  push(memberId: string, changes: { id: string }[]): Promise<PushReply> {
    return this.inTurn(async () => {
      const results = [];
      for (const change of changes) results.push(await this.judge(change, await this.book.get("member", memberId)));
      return { results, ...this.mark() };
    });
  }

  async pull(memberId: string, since = "", wait = 0): Promise<PullPage> {
    if (wait > 0 && since.endsWith(`~${this.counter}`)) await this.nextWrite(wait * 1000);
    return this.inTurn(async () => {
      const member: Member = await this.book.get("member", memberId);
      const [scope, stamp, midCopy] = since.split("~");
      if (scope !== scopeOf(member)) return this.copy(member, this.counter, true);
      return midCopy ? this.copy(member, Number(stamp), false) : this.news(member, Number(stamp));
    });
  }

  private async judge(change: { id: string }, author: Member): Promise<PushResult> {
    const { id } = change;
    if (this.audit.some((entry) => entry.id === id)) return { id, status: "accepted" };
    const held = this.book.all("held").find((each) => each.id === id);
    if (held?.status === "dismissed") return { id, status: "rejected", reason: "dismissed", held: false };

    const submission = { book: this.book, author, now: new Date().toISOString() };
    const outcome = await applyChange(change, submission);
    if (outcome.accepted === true) {
      this.audit.push(...outcome.audit);
      this.put(held ? [...outcome.records, { ...held, status: "accepted" }] : outcome.records);
      return { id, status: "accepted" };
    }
    const records = await recordsOfRefusal(outcome, submission);
    this.put(records);
    return { id, status: "rejected", reason: outcome.reason, held: records.some(({ type }) => type === "held") };
  }

  /** In two pages: everything but the closed loans, then those. */
  private async copy(member: Member, began: number, first: boolean): Promise<PullPage> {
    const loanIds = this.book.all("loan").map(({ id }) => id);
    const closed = new Set(loanIds.filter((id) => !isOpen(this.book.file(id))));
    return {
      ...this.mark(),
      counter: first ? 0 : began,
      records: await this.visible(member, (record) => closed.has(loanIdOf(record)) !== first),
      droppedClientIds: [],
      cursor: `${scopeOf(member)}~${began}${first ? "~closed" : ""}`,
      more: first || this.counter > began,
      copy: { first, openLoansDone: true, last: !first },
    };
  }

  private async news(member: Member, after: number): Promise<PullPage> {
    const moves = this.moves.filter(({ stamp }) => stamp > after);
    const isNew = (record: BookRecord, clientId?: string) =>
      this.stamps.get(record.type + record.id) > after || moves.some((move) => move.clientId === clientId);
    const left = this.book
      .all("client")
      .filter(({ areaId }) => !seesArea(member, areaId))
      .filter(({ id }) => moves.some((move) => move.clientId === id && seesArea(member, move.fromAreaId)));
    return {
      ...this.mark(),
      records: await this.visible(member, isNew),
      droppedClientIds: left.map(({ id }) => id),
      cursor: `${scopeOf(member)}~${this.counter}`,
      more: false,
    };
  }

  private async visible(member: Member, wanted: (record: BookRecord, clientId?: string) => boolean) {
    const records: BookRecord[] = [];
    for (const record of RECORD_TYPES.flatMap((type) => this.book.all(type))) {
      const loan = await this.book.get("loan", loanIdOf(record));
      const client = record.type === "client" ? record : await this.book.get("client", loan?.clientId);
      const seen = viewOf(record, member, record.type === "area" ? record.id : client?.areaId);
      if (seen && wanted(record, client?.id)) records.push(seen);
    }
    return records;
  }

  private mark() {
    return { epoch: "only", counter: this.counter, serverTime: new Date().toISOString() };
  }

  private inTurn<Result>(work: () => Promise<Result>) {
    return (this.turn = this.turn.then(work, work));
  }

  private nextWrite(ms: number) {
    return new Promise<void>((resolve) => {
      const wake = () => {
        clearTimeout(timer);
        this.waiting.delete(wake);
        resolve();
      };
      const timer = setTimeout(wake, ms);
      timer.unref?.();
      this.waiting.add(wake);
    });
  }
}
