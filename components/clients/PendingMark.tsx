import type { ReactElement } from "react";
import { PendingPill } from "@/components/loans/PendingPill";
import { useBook } from "@/hooks/useBook";
import type { Id } from "@/shared/primitives";

/** Shows while a change to the record has not reached the server. */
export function PendingMark({ id }: { id: Id }): ReactElement | null {
  return useBook((book) => book.unsentIds.has(id)) ? <PendingPill /> : null;
}
