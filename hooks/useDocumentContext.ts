import { documentContext, type DocumentContext } from "@/lib/documents/context";
import { useBook } from "./useBook";
import { useBookStore } from "./useBookStore";
import { useFormat } from "./useFormat";

/** For a document shown on screen, which follows the book as it changes. */
export function useDocumentContext(): DocumentContext {
  const records = useBook(({ business, me, members, areas, clients }) => ({ business, me, members, areas, clients }));
  return { ...documentContext(useBookStore()), ...records, format: useFormat() };
}
