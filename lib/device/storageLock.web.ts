import type { WriterLock } from "@/lib/session/parts";

/** A page that is being reloaded, or a tab that has just lost the lock, needs a moment to let go. */
const LETTING_GO_MS = 1500;

let held = false;

function ask(options: LockOptions, onLost: () => void): Promise<void> {
  return new Promise((answered) => {
    const holdForEver = (lock: Lock | null) => {
      held = lock !== null;
      answered();
      return held ? new Promise(() => {}) : undefined;
    };
    navigator.locks.request("ronda", options, holdForEver).catch(() => {
      held = false;
      answered();
      onLost();
    });
  });
}

/** Each tab has its own copy of the book in memory, so two that wrote would overwrite each other's payments. */
export const storageLock: WriterLock = {
  async take(force, onLost) {
    if (!held) await ask({ ifAvailable: true }, onLost);
    if (held) return true;
    if (force) await ask({ steal: true }, onLost);
    await new Promise((resolve) => setTimeout(resolve, LETTING_GO_MS));
    if (!held) await ask({ ifAvailable: true }, onLost);
    return held;
  },
};
