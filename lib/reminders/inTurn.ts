import { Mutex } from "async-mutex";

const turns = new Mutex();

/** A preference is read, added to and written back, so two additions at once would lose one. */
export function inTurn(update: () => Promise<void>): Promise<void> {
  return turns.runExclusive(update);
}
