import { useMemo } from "react";
import { changeTeller } from "@/lib/activity/deeds";
import { useBook } from "./useBook";

export function useChangeTeller(): ReturnType<typeof changeTeller> {
  const book = useBook(({ members, areas, clients, loans, held, rejected }) => ({
    members,
    areas,
    clients,
    loans,
    held,
    rejected,
  }));
  return useMemo(() => changeTeller(book), [book]);
}
