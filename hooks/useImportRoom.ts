import { roomInFreePlan, type Room } from "@/lib/import/room";
import { useBook } from "./useBook";
import { useUpgrade } from "./useUpgrade";

/** How many more clients and open loans the plan allows. Undefined on Premium. */
export function useImportRoom(): Room | undefined {
  const { premium } = useUpgrade();
  return useBook((book) => (premium ? undefined : roomInFreePlan(book.clients.size, book.loans.values())));
}
