import { documentContext, type DocumentContext } from "@/lib/documents/context";
import { useBook } from "./useBook";
import { useBookStore } from "./useBookStore";
import { useLanguage } from "./useLanguage";

/** For a document shown on screen. A client reads it in the business's language, and a member in their own. */
export function useDocumentContext(reader: "client" | "member" = "client"): DocumentContext {
  const records = useBook(({ business, me, members, areas }) => ({ business, me, members, areas }));
  const ownLanguage = useLanguage();
  return { ...documentContext(useBookStore(), reader === "member" ? ownLanguage : undefined), ...records };
}
