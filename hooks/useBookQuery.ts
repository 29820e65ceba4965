import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import type { BookStore } from "@/lib/store/types";
import { useBook } from "./useBook";
import { useBookStore } from "./useBookStore";

export interface BookQuery<Value> {
  data: Value | undefined;
  error: unknown;
  /** There is nothing to show yet. */
  isLoading: boolean;
  /** `data` is from before the book's last change, or from the previous key. A newer value is on its way. */
  isStale: boolean;
  refetch(): unknown;
}

interface Reading<Value> {
  revision: number;
  value?: Value;
  error?: unknown;
}

/** Reads the store, and again when the book changes: one read at a time, and none while the screen is covered. */
export function useBookQuery<Value>(
  key: readonly unknown[],
  read: (store: BookStore) => Promise<Value>,
  { enabled = true, keepPrevious = false }: { enabled?: boolean; keepPrevious?: boolean } = {},
): BookQuery<Value> {
  const store = useBookStore();
  const watching = useIsFocused() && enabled;
  const revision = useBook((book) => (watching ? book.revision : undefined));

  const { data, isFetching, isPlaceholderData, refetch } = useQuery({
    queryKey: ["book", store.book().me.id, ...key],
    // A failure is kept with its revision too, or it would be tried again without end.
    queryFn: async (): Promise<Reading<Value>> => {
      const { revision: readAt } = store.book();
      try {
        return { revision: readAt, value: await read(store) };
      } catch (error) {
        return { revision: readAt, error };
      }
    },
    enabled,
    gcTime: 0,
    staleTime: Infinity,
    structuralSharing: false,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });

  const behind = data !== undefined && revision !== undefined && data.revision !== revision;
  useEffect(() => {
    if (behind && !isFetching) void refetch({ cancelRefetch: false });
  }, [behind, isFetching, refetch, revision, data]);

  return {
    data: data?.value,
    error: data?.error,
    isLoading: enabled && data === undefined,
    isStale: behind || isPlaceholderData,
    refetch: () => refetch(),
  };
}
