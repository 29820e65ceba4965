import type { Id } from "@/shared/primitives";
import type { BookRecord, LoanEntry, RecordOf, RecordType } from "@/shared/records";
import type { Db } from "./database";
import { recordFrom } from "./recordRows";

export interface StoredRow {
  type: RecordType;
  id: Id;
  areaId: Id | null;
  liveSince: number | null;
  cancelled: boolean;
  body: string;
}

export interface Slot<Type extends RecordType = RecordType> {
  record: RecordOf<Type>;
  /** As the transaction found it. Absent for a new record. */
  stored?: StoredRow;
  changed: boolean;
}

/** The records that one transaction has read or made. */
export class RecordCache {
  /** In the order that they were first changed. */
  readonly changed: Slot[] = [];
  /** An id with no slot was sought and is not in the book. */
  private readonly byType = new Map<RecordType, Map<Id, unknown>>();
  private readonly entriesByLoan = new Map<Id, Slot[]>();

  constructor(private readonly db: Db) {}

  slot<Type extends RecordType>(type: Type, id: Id): Slot<Type> | undefined {
    return this.ofType(type).get(id);
  }

  slots<Type extends RecordType>(type: Type): Slot<Type>[] {
    return [...this.ofType(type).values()].filter((slot) => slot !== undefined);
  }

  all<Type extends RecordType>(type: Type): RecordOf<Type>[] {
    return this.slots(type).map(({ record }) => record);
  }

  entriesOf(loanId: Id): LoanEntry[] {
    return this.entriesByLoan.get(loanId)?.map(({ record }) => record as LoanEntry) ?? [];
  }

  isNew(type: RecordType, id: Id): boolean {
    const slot = this.slot(type, id);
    return slot !== undefined && !slot.stored;
  }

  wasSought(type: RecordType, id: Id): boolean {
    return this.ofType(type).has(id);
  }

  markSought(type: RecordType, ids: Id[]): void {
    const slots = this.ofType(type);
    for (const id of ids) if (!slots.has(id)) slots.set(id, undefined);
  }

  /** What the transaction has already read or changed stands over the row. */
  remember(stored: StoredRow): void {
    if (!this.slot(stored.type, stored.id))
      this.add({ record: recordFrom(this.db, stored.body), stored, changed: false });
  }

  put(record: BookRecord): void {
    const slot = this.slot(record.type, record.id) ?? this.add({ record, changed: false });
    if (!slot.changed) this.changed.push(slot);
    slot.record = record;
    slot.changed = true;
  }

  private add(slot: Slot): Slot {
    const { record } = slot;
    this.ofType(record.type).set(record.id, slot);
    if (record.type === "entry") {
      const entries = this.entriesByLoan.get(record.loanId);
      if (entries) entries.push(slot);
      else this.entriesByLoan.set(record.loanId, [slot]);
    }
    return slot;
  }

  private ofType<Type extends RecordType>(type: Type): Map<Id, Slot<Type> | undefined> {
    let slots = this.byType.get(type);
    if (!slots) this.byType.set(type, (slots = new Map()));
    return slots as Map<Id, Slot<Type> | undefined>;
  }
}
