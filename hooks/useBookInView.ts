import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import type { Book } from "@/lib/store/types";
import { useBook } from "./useBook";
import { useBookStore } from "./useBookStore";

/**
 * `useBook` for a screen that walks the whole book. It stands still while the screen is covered, so that saving a
 * payment never waits for a list that nobody is looking at.
 */
export function useBookInView<Part>(select: (book: Book) => Part, covered = false): Part {
  const store = useBookStore();
  // Sits out the instant between a sheet closing and the next screen opening. It takes a timer and not
  // `useDeferredValue`, because FlashList breaks when React abandons a render with new data.
  const [justCovered, setJustCovered] = useState(covered);
  if (covered && !justCovered) setJustCovered(true);
  useEffect(() => {
    const timer = covered ? undefined : setTimeout(() => setJustCovered(false));
    return () => clearTimeout(timer);
  }, [covered]);

  const inView = useIsFocused() && !justCovered;
  const [held, setHeld] = useState<Book>();
  if (inView && held) setHeld(undefined);
  if (!inView && !held) setHeld(store.book());
  return useBook((book) => select(held ?? book));
}
