import { useMemo } from "react";
import { openLoansByClient } from "@/lib/clients/debt";
import { searchClients, sortedByName } from "@/lib/search";
import type { LoanSummary } from "@/shared/digest/types";
import type { Id } from "@/shared/primitives";
import type { Client } from "@/shared/records";
import { useBookInView } from "./useBookInView";

interface ClientList {
  shown: Client[];
  total: number;
  /** By client. */
  openLoans: ReadonlyMap<Id, LoanSummary[]>;
}

export function useClientList(query: string, areaId: Id | undefined): ClientList {
  const { clients, loans } = useBookInView(({ clients, loans }) => ({ clients, loans }));
  const sorted = useMemo(() => sortedByName(clients.values()), [clients]);
  const shown = useMemo(
    () => searchClients(areaId ? sorted.filter((client) => client.areaId === areaId) : sorted, query),
    [sorted, areaId, query],
  );
  const openLoans = useMemo(() => openLoansByClient(loans.values()), [loans]);
  return { shown, total: clients.size, openLoans };
}
