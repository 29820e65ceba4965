import type { Instant } from "@/shared/primitives";

export const CLOCK_WARNING_MS = 10 * 60_000;

export interface SyncStatus {
  /** In the last four, sync tries again by itself, for as long as it takes. */
  state: "synced" | "syncing" | "offline" | "maintenance" | "failing" | "storageFull";
  lastSyncAt?: Instant;
  /** How far this device's clock was ahead of the server's when they last spoke. */
  clockSkewMs: number;
  /** Records brought so far by the full copy that is under way. */
  copied: number;
}

export const SYNC_STARTING: SyncStatus = { state: "syncing", clockSkewMs: 0, copied: 0 };
