import { useInfiniteQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useMemo } from "react";
import type { AuditQuery } from "@/shared/protocol";
import type { AuditEntry } from "@/shared/records";
import { useApi } from "./useApi";
import { useSyncStatus } from "./useSyncStatus";

export interface AuditLog {
  /** Newest first. Undefined until the server has answered once. */
  entries?: AuditEntry[];
  error: unknown;
  /** The error came from `loadMore`. */
  moreFailed: boolean;
  hasMore: boolean;
  isFetching: boolean;
  loadMore(): Promise<unknown>;
  refresh(): Promise<unknown>;
}

/** The server's audit entries, read again when `version` changes, the queue empties or the screen is returned to. */
export function useAuditLog(query: AuditQuery, version?: unknown): AuditLog {
  const api = useApi();
  const { data, error, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ["audit", query],
    queryFn: ({ pageParam }) => api.audit({ ...query, before: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    // A collector who loses an area keeps nothing of its history.
    gcTime: 0,
  });

  const { state, pending } = useSyncStatus();
  const worthReading = useIsFocused() && pending === 0 && state !== "offline";
  useEffect(() => {
    if (worthReading) void refetch();
  }, [worthReading, version, refetch]);

  return {
    entries: useMemo(() => data?.pages.flatMap((page) => page.entries), [data]),
    error,
    moreFailed: isFetchNextPageError,
    hasMore: hasNextPage,
    isFetching,
    loadMore: () => fetchNextPage({ cancelRefetch: false }),
    refresh: () => refetch(),
  };
}
