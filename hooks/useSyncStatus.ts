import { useMutation } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { CLOCK_WARNING_MS, type SyncStatus } from "@/lib/sync/types";
import { useSession } from "./useSession";

export interface SyncView extends SyncStatus {
  /** Changes and pictures not yet sent. */
  pending: number;
  clockWrong: boolean;
  syncNow(): Promise<void>;
  isSyncingNow: boolean;
}

const subscribeToNothing = () => () => {};

/** Works in every phase, so that the first copy can show its progress. */
export function useSyncStatus(): SyncView {
  const { sync, store, syncNow } = useSession(({ sync, store, syncNow }) => ({ sync, store, syncNow }));
  const pending = useSyncExternalStore(store?.subscribe ?? subscribeToNothing, () =>
    store ? store.book().unsent.length + store.book().unsentPictures : 0,
  );
  const { mutateAsync, isPending } = useMutation({ mutationFn: () => syncNow() });
  return {
    ...sync,
    pending,
    clockWrong: Math.abs(sync.clockSkewMs) > CLOCK_WARNING_MS,
    syncNow: mutateAsync,
    isSyncingNow: isPending,
  };
}
