import type { Id } from "@/shared/primitives";
import type { Loan, LoanEntry, LoanFile } from "@/shared/records";
import { packRecord, unpackRecord, type Packed } from "@/shared/records/packing";
import type { Database } from "./database";

/** A loan's file as stored. Entries can arrive a page before their loan. */
export interface Folder {
  loan?: Loan;
  entries: LoanEntry[];
}

interface PackedFolder {
  loan?: Loan;
  entries: Packed<LoanEntry>[];
}

export interface FolderEdit {
  before: Folder;
  loan?: Loan;
  entries: Map<Id, LoanEntry>;
}

const NO_FOLDER: Folder = { entries: [] };
/** Enough for the loans that are on screen, or were a moment ago. */
const KEPT_IN_MEMORY = 50;

const keyOf = (loanId: Id) => `loan/${loanId}`;

export function isFile(folder: Folder): folder is LoanFile {
  return folder.loan !== undefined;
}

export function recordsIn({ loan, entries }: Folder): (Loan | LoanEntry)[] {
  return loan ? [loan, ...entries] : entries;
}

function packed({ loan, entries }: Folder): PackedFolder | undefined {
  return loan || entries.length > 0 ? { loan, entries: entries.map(packRecord) } : undefined;
}

function unpacked(stored: PackedFolder | undefined): Folder {
  return stored ? { loan: stored.loan, entries: stored.entries.map(unpackRecord) } : NO_FOLDER;
}

/** Each loan with its history is one stored value, read when it is opened or changed. */
export class Folders {
  private readonly inMemory = new Map<Id, Folder>();
  private readonly edits = new Map<Id, FolderEdit>();

  constructor(
    private readonly db: Database,
    private readonly mayExist: (loanId: Id) => boolean,
  ) {}

  async load(loanIds: Iterable<Id>): Promise<void> {
    const missing = [...new Set(loanIds)].filter((id) => !this.inMemory.has(id));
    const toRead = missing.filter(this.mayExist);
    const stored = await this.db.read<PackedFolder>(toRead.map(keyOf));
    for (const id of missing) this.inMemory.set(id, NO_FOLDER);
    toRead.forEach((id, index) => this.inMemory.set(id, unpacked(stored[index])));
  }

  async read(loanIds: readonly Id[]): Promise<Folder[]> {
    await this.load(loanIds);
    return loanIds.map((id) => this.current(id));
  }

  /** The folder must have been loaded in this transaction. */
  edit(loanId: Id): FolderEdit {
    let edit = this.edits.get(loanId);
    if (!edit) {
      const before = this.current(loanId);
      edit = { before, loan: before.loan, entries: new Map(before.entries.map((entry) => [entry.id, entry])) };
      this.edits.set(loanId, edit);
      this.db.onUndo(() => {
        this.edits.delete(loanId);
        this.inMemory.delete(loanId);
      });
    }
    return edit;
  }

  /** Writes the edited folders, and tells what each held before. */
  writeEdits(): Map<Id, Folder> {
    const befores = new Map<Id, Folder>();
    for (const [id, { before }] of this.edits) {
      const folder = this.current(id);
      this.inMemory.delete(id);
      this.inMemory.set(id, folder);
      this.db.write(keyOf(id), () => packed(folder));
      befores.set(id, before);
    }
    this.edits.clear();
    return befores;
  }

  forgetOldest(): void {
    for (const id of [...this.inMemory.keys()].slice(0, -KEPT_IN_MEMORY)) this.inMemory.delete(id);
  }

  private current(loanId: Id): Folder {
    const edit = this.edits.get(loanId);
    const folder = edit ? { loan: edit.loan, entries: [...edit.entries.values()] } : this.inMemory.get(loanId);
    if (!folder) throw new Error("A loan's folder was used before it was read");
    return folder;
  }
}
