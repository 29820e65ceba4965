import { EventEmitter } from "node:events";
import pg from "pg";
import type { Id } from "@/shared/primitives";
import { CHANGES_CHANNEL, connectionConfig } from "./database";

const RECONNECT_MS = 1000;

export interface Watch {
  /** Whether the business may have changed since the watch began or this last answered. False once the watch is over. */
  changed(): Promise<boolean>;
  stop(): void;
}

/** Hears of every copy's commits on one connection, so that a waiting pull holds none. */
export interface ChangeFeed {
  watch(businessId: Id, forMs: number): Watch;
  /** Ends every watch. */
  close(): Promise<void>;
}

export async function openChangeFeed(databaseUrl: string): Promise<ChangeFeed> {
  const watchers = new EventEmitter().setMaxListeners(0);
  const wakeAll = (): void => watchers.eventNames().forEach((name) => watchers.emit(name));
  const topicOf = (businessId?: Id): string => `business ${businessId}`;
  let client: pg.Client;
  let reconnect: NodeJS.Timeout | undefined;
  let closed = false;

  async function listen(): Promise<void> {
    client = new pg.Client(connectionConfig(databaseUrl))
      .on("notification", ({ payload }) => watchers.emit(topicOf(payload)))
      .on("error", () => {})
      .once("end", () => {
        if (!closed) reconnect = setTimeout(listen, RECONNECT_MS);
      });
    try {
      await client.connect();
      await client.query(`listen ${CHANGES_CHANNEL}`);
      // Whatever was committed while nobody listened.
      wakeAll();
    } catch {
      await client.end();
    }
  }
  await listen();

  function watch(businessId: Id, forMs: number): Watch {
    let heard = false;
    let over = forMs === 0;
    let wake = (): void => {};
    const hear = (): void => {
      heard = true;
      wake();
    };
    const stop = (): void => {
      over = true;
      clearTimeout(timer);
      watchers.off(topicOf(businessId), hear);
      wake();
    };
    const timer = setTimeout(stop, forMs);
    watchers.on(topicOf(businessId), hear);
    return {
      stop,
      async changed() {
        if (!heard && !over && !closed) await new Promise<void>((resolve) => (wake = resolve));
        heard = false;
        return !over && !closed;
      },
    };
  }

  return {
    watch,
    async close() {
      closed = true;
      clearTimeout(reconnect);
      wakeAll();
      await client.end();
    },
  };
}
