import { useQuery } from "@tanstack/react-query";
import { pictureUri } from "@/lib/documents/pictures";
import type { Id } from "@/shared/primitives";
import { useBookStore } from "./useBookStore";

/** A payment can arrive before its signature, so a missing picture is asked for again. */
const ASK_AGAIN_MS = 5_000;

/** Undefined while it is being read, and null while this device cannot get it. */
export function usePictureUri(key: Id): string | null | undefined {
  const store = useBookStore();
  return useQuery({
    queryKey: ["picture", key],
    queryFn: async () => {
      const picture = await store.picture(key).catch(() => undefined);
      return picture ? pictureUri(picture) : null;
    },
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    refetchInterval: ({ state }) => (state.data ? false : ASK_AGAIN_MS),
  }).data;
}
