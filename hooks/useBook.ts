import { useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";
import type { Book } from "@/lib/store/types";
import { useBookStore } from "./useBookStore";

/** Renders again only when the selected part changes, compared shallowly. */
export function useBook<Part>(select: (book: Book) => Part): Part {
  const store = useBookStore();
  const selectStably = useShallow(select);
  return useSyncExternalStore(store.subscribe, oncePerBook(store.book, selectStably));
}

/** React reads a snapshot several times and expects the same one, also from a selector that builds objects. */
function oncePerBook<Part>(read: () => Book, select: (book: Book) => Part): () => Part {
  let last: { book: Book; part: Part } | undefined;
  return () => {
    const book = read();
    if (last?.book !== book) last = { book, part: select(book) };
    return last.part;
  };
}
