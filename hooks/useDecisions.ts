import { useMemo } from "react";
import { decisionsOf, type Decision } from "@/lib/decisions";
import { can } from "@/shared/permissions";
import { useBook } from "./useBook";

/** Empty for anyone but an Owner. */
export function useDecisions(): Decision[] {
  const book = useBook(({ me, held, loans, unconfirmedCloses }) =>
    can(me, "manage") ? { held, loans, unconfirmedCloses } : undefined,
  );
  return useMemo(() => (book ? decisionsOf(book) : []), [book]);
}
