import { useSyncExternalStore } from "react";
import type { Book } from "@/lib/store/types";
import { useSession } from "./useSession";

const subscribeToNothing = () => () => {};

/** One stored field of the book, or undefined while none is open. For the shell, which outlives every book. */
export function useOpenBook<Field extends keyof Book>(field: Field): Book[Field] | undefined {
  const store = useSession((session) => session.store);
  return useSyncExternalStore(store?.subscribe ?? subscribeToNothing, () => store?.book()[field]);
}
