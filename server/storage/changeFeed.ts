import { EventEmitter } from "node:events";
import pg from "pg";
import type { Id, Instant } from "@/shared/primitives";
import { CHANGES_CHANNEL, connectionConfig } from "./database";
import { CONFIG_CHANNEL } from "./serverState";

const RECONNECT_MS = 1000;

export interface Watch {
  /** Whether the business may have changed since the watch began or this last answered. False once the watch is over. */
  changed(): Promise<boolean>;
  stop(): void;
}

/** Hears of every copy's commits on one connection, so that a waiting pull holds none. */
export interface ChangeFeed {
  watch(businessId: Id, forMs: number): Watch;
  /** Of the last change of the remote config that this copy heard of. Each one ends every watch. */
  configChangedAt(): Instant | undefined;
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
  let configChangedAt: Instant | undefined;

  function onNotification({ channel, payload }: pg.Notification): void {
    if (channel === CHANGES_CHANNEL) return void watchers.emit(topicOf(payload));
    configChangedAt = payload;
    wakeAll();
  }

  async function listen(): Promise<void> {
    client = new pg.Client(connectionConfig(databaseUrl))
      .on("notification", onNotification)
      .on("error", () => {})
      .once("end", () => {
        if (!closed) reconnect = setTimeout(listen, RECONNECT_MS);
      });
    try {
      await client.connect();
      await client.query(`listen ${CHANGES_CHANNEL}; listen ${CONFIG_CHANNEL}`);
      // Whatever was committed while nobody listened.
      wakeAll();
    } catch {
      await client.end();
    }
  }
  await listen();

  function watch(businessId: Id, forMs: number): Watch {
    const configAtStart = configChangedAt;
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
        return !over && !closed && configChangedAt === configAtStart;
      },
    };
  }

  return {
    watch,
    configChangedAt: () => configChangedAt,
    async close() {
      closed = true;
      clearTimeout(reconnect);
      wakeAll();
      await client.end();
    },
  };
}
