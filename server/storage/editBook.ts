import type { Id } from "@/shared/primitives";
import type { NamedIds } from "./bookQueries";
import type { Db } from "./database";
import { updateLoanFlags } from "./loanFlags";
import { LockedBook } from "./lockedBook";
import { writeBook } from "./writeBook";

export class NoSuchBusinessError extends Error {}

export interface Edited<Result> {
  result: Result;
  counter: number;
  epoch: string;
}

const LOCK = {
  name: "lock-business",
  text: `
    select counter, epoch, restored_at as "restoredAt"
    from businesses b join server_state on single where b.id = $1 for no key update of b`,
};

/** The one way in which a book is written: lock it, let `edit` read and put, then store it all in the same transaction. */
export function editBook<Result>(
  db: Db,
  businessId: Id,
  edit: (book: LockedBook, counter: number) => Promise<Result>,
  named: NamedIds = {},
  whileReading?: () => void,
): Promise<Edited<Result>> {
  return db.transaction(async (tx) => {
    const book = new LockedBook(tx, businessId);
    // PostgreSQL runs them in the order sent, so the reads see whatever the lock's last holder wrote.
    const [[locked]] = await Promise.all([
      tx.rows<{ counter: number; epoch: string; restoredAt: Date | null }>(LOCK, [businessId]),
      book.prefetch(named),
      Promise.resolve().then(whileReading),
    ]);
    if (!locked) throw new NoSuchBusinessError();
    book.restoredAt = locked.restoredAt;
    const result = await edit(book, locked.counter);
    const counter = await writeBook(book, locked.counter);
    if (counter > locked.counter) await tx.announce(businessId);
    return { result, counter, epoch: locked.epoch };
  });
}

/**
 * Flags as closed those of the loans that are. No phone waits for this, and nothing depends on it: a repaid loan that
 * stays flagged open, as when two phones finish it between them, only comes early in a full copy.
 */
export async function closePaidLoans(db: Db, businessId: Id, loanIds: Id[]): Promise<void> {
  await editBook(db, businessId, (book, counter) => updateLoanFlags(book, loanIds, counter), { loanIds });
}
