import type { AxiosInstance } from "axios";
import type { VaultParts } from "@/lib/store/vault";
import type { Clock } from "@/lib/sync/clock";
import type { Position } from "@/shared/primitives";

export interface Keychain {
  get(name: string): Promise<string | undefined>;
  set(name: string, secret: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface Network {
  /** Calls the listener when the device loses, gains or changes its connection. Returns a function that stops it. */
  onChange(listener: () => void): () => void;
}

export interface Locator {
  /** Starts to follow the device if that is permitted, asking first only with `ask`. Returns a function that stops it. */
  follow(ask: boolean): () => void;
  /** The last position, if it is recent. */
  lastKnown(): Position | undefined;
}

export interface WriterLock {
  /** False when another copy of the app has the store. With `force`, that copy loses it. */
  take(force: boolean, onLost: () => void): Promise<boolean>;
}

/** Everything that a session needs of the device that it runs on. */
export interface DeviceParts extends VaultParts {
  keychain: Keychain;
  http: AxiosInstance;
  clock: Clock;
  network: Network;
  locator: Locator;
  lock: WriterLock;
  randomBytes(count: number): Uint8Array;
  /** What the Owner sees in the list of phones. */
  label: string;
  appVersion: string;
}
