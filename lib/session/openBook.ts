import type { Connection } from "@/lib/api/connection";
import { createApi } from "@/lib/api/createApi";
import { bookStoreOf } from "@/lib/store/bookStore";
import type { Replica } from "@/lib/store/replica";
import { openReplica } from "@/lib/store/upkeep";
import { SyncEngine } from "@/lib/sync/engine";
import { can } from "@/shared/permissions";
import { vaultNameOf, type Account, type KeptBook } from "./account";
import { identityOf } from "./identity";
import type { DeviceParts } from "./parts";
import { savesBlockedBy } from "./remoteConfig";
import type { Session } from "./types";

export interface OpenBook {
  name: string;
  replica: Replica;
  engine: SyncEngine;
  close(): Promise<void>;
}

interface Surroundings {
  parts: DeviceParts;
  account: Account;
  connection: Connection;
  session: Session;
  onMembershipEnded(): void;
}

/** Opens a book, starts its sync, and moves the session to `ready` as soon as the book can be worked from. */
export async function openBook(book: KeptBook, around: Surroundings): Promise<OpenBook> {
  const { parts, account, connection, session, onMembershipEnded } = around;
  const { businessId } = book;
  const { clock, locator } = parts;
  const name = vaultNameOf(book);
  const identity = identityOf(parts);

  const replica = await openReplica(parts, name, book, () => clock.now());
  const api = createApi(connection, { businessId, deviceId: () => replica.marks.value.device?.id });
  const engine = new SyncEngine({
    replica,
    api,
    clock,
    identity,
    onMembershipEnded,
    onStatus: (sync) => session.setState({ sync }),
  });
  const store = bookStoreOf(replica, {
    newId: identity.newId,
    position: () => locator.lastKnown(),
    blockedBy: () => savesBlockedBy(session.getState().config),
    fetchPicture: (key) => api.picture(key),
    onQueued: () => engine.sendSoon(),
  });

  let stopLocating: (() => void) | undefined;
  const followBook = () => {
    if (!replica.book) return;
    if (session.getState().store !== store) session.setState({ phase: "ready", store, businessId, api });
    if (stopLocating || !can(replica.book.me, "collect")) return;
    // Asked now and only once, so that the question never comes between a collector and a payment.
    stopLocating = locator.follow(!account.remembered.askedForLocation);
    account.remember({ askedForLocation: true }).catch(() => {});
  };
  const unsubscribe = replica.subscribe(followBook);
  if (replica.book) followBook();
  else session.setState({ phase: "copying", businessId, api });
  engine.start();

  return {
    name,
    replica,
    engine,
    close() {
      unsubscribe();
      stopLocating?.();
      engine.stop();
      return replica.db.close();
    },
  };
}
