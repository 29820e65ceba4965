import { DIGEST_VERSION } from "@/shared/digest";
import type { Id, Instant } from "@/shared/primitives";
import type { Midnight } from "@/shared/zonedDays";

/** Where this copy of the book stands. It is written in the same transaction as whatever moves it. */
export interface Marks {
  /** Made anew after a wipe, so that receipt numbers can start again from 1. */
  device?: { id: Id; receiptPrefix: string };
  lastReceiptNo: number;
  lastSavedAt?: Instant;

  cursor?: string;
  epoch?: string;
  /** The server's counter that pulls have reached, or 0 between pages. */
  counter: number;
  /** The server's clock when it last answered. */
  serverTime?: Instant;
  lastSyncAt?: Instant;
  /** A recent one, from which start-up tells the day. */
  midnight?: Midnight;
  /** The server was restored, and has not yet been offered everything that it may have lost. */
  resending: boolean;

  /** How much of the first copy has come. */
  copied: "nothing" | "openLoans" | "everything";
  /** A full copy is replacing an older one, so what it brings is being noted. */
  replacing: boolean;

  /** The engine that made the summaries and totals. */
  digestVersion: number;
  totalsStored: boolean;
}

export const FIRST_MARKS: Marks = {
  lastReceiptNo: 0,
  counter: 0,
  resending: false,
  copied: "nothing",
  replacing: false,
  digestVersion: DIGEST_VERSION,
  totalsStored: false,
};
