import { sendInvitations } from "@/server/mail/invitations";
import { endAbandonedTransactions } from "@/server/storage/database";
import { deleteExpiredCounts } from "@/server/storage/rateLimits";
import { deleteExpiredSessions } from "@/server/storage/sessions";
import { deleteExpiredCodes } from "@/server/storage/signInCodes";
import { sendLapseNotices } from "./plans";
import type { Services } from "./services";

const EVERY_MS = 60_000;

export type Chore = (services: Services) => Promise<void>;

export interface Chores {
  /** Does one ahead of its turn, without making the caller wait. */
  soon(chore: Chore): void;
  stop(): Promise<void>;
}

async function forgetExpired({ db, clock }: Services): Promise<void> {
  await deleteExpiredCodes(db, clock());
  await deleteExpiredSessions(db, clock());
  await deleteExpiredCounts(db);
}

const freeLocks: Chore = ({ db }) => endAbandonedTransactions(db);

/** Background work. What is due is kept in PostgreSQL, so any copy of the server may do it and a failure only delays it. */
export function startChores(services: Services): Chores {
  const waiting = new Set<Chore>();
  let queue = Promise.resolve();

  function soon(chore: Chore): void {
    if (waiting.has(chore)) return;
    waiting.add(chore);
    queue = queue
      .then(() => (waiting.delete(chore) ? chore(services) : undefined))
      .catch((error: unknown) => services.log.warn({ error, chore: chore.name }, "chore failed"));
  }
  const doAll = (): void => [freeLocks, sendLapseNotices, forgetExpired, sendInvitations].forEach(soon);
  const timer = setInterval(doAll, EVERY_MS);
  doAll();

  return {
    soon,
    stop() {
      clearInterval(timer);
      waiting.clear();
      return queue;
    },
  };
}
