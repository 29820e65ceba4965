import type { WriterLock } from "@/lib/session/parts";

/** A phone runs one copy of the app. */
export const storageLock: WriterLock = { take: async () => true };
