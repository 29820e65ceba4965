import type { WriterLock } from "@/lib/session/parts";

/** A page that is being reloaded, or a tab that has just lost the lock, needs a moment to let go. */
const LETTING_GO_MS = 1500;

let held = false;

/** Each tab has its own copy of the book in memory, so two that wrote would overwrite each other's payments. */
export const storageLock: WriterLock = {
  take: async (force, onLost) =>
    held ||
    new Promise((answer) => {
      const options = force ? { steal: true } : { signal: AbortSignal.timeout(LETTING_GO_MS) };
      const holdForEver = () => {
        held = true;
        setTimeout(() => answer(held), force ? LETTING_GO_MS : 0);
        return new Promise(() => {});
      };
      navigator.locks.request("ronda", options, holdForEver).catch(() => {
        if (held) onLost();
        held = false;
        answer(false);
      });
    }),
};
