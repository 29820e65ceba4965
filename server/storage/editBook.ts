import type { Id } from "@/shared/primitives";
import type { NamedIds } from "./bookQueries";
import type { Db } from "./database";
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
  edit: (book: LockedBook) => Promise<Result>,
  named: NamedIds = {},
): Promise<Edited<Result>> {
  return db.transaction(async (tx) => {
    const [locked] = await tx.rows<{ counter: number; epoch: string; restoredAt: Date | null }>(LOCK, [businessId]);
    if (!locked) throw new NoSuchBusinessError();
    const book = new LockedBook(tx, businessId, locked.restoredAt);
    await book.prefetch(named);
    const result = await edit(book);
    const counter = await writeBook(book, locked.counter);
    if (counter > locked.counter) await tx.announce(businessId);
    return { result, counter, epoch: locked.epoch };
  });
}
