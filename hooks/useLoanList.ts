import { useMemo } from "react";
import { loansInTab, type LoanTab } from "@/lib/loans/list";
import { clientMatcher } from "@/lib/search";
import { scopeOf, type BookFilter, type LoanSummary } from "@/shared/digest";
import { useBookInView } from "./useBookInView";
import { useBookQuery, type BookQuery } from "./useBookQuery";
import { useToday } from "./useToday";

export interface LoanList {
  loans: LoanSummary[];
  isFiltered: boolean;
  isLoading: boolean;
  failure?: Pick<BookQuery<unknown>, "error" | "refetch">;
}

/** Open loans are in memory. Closed ones are read only when their tab is opened. */
export function useLoanList(tab: LoanTab, search: string, { areaId, collectorId }: BookFilter): LoanList {
  const today = useToday();
  const query = search.trim();
  const { loans, clients, members } = useBookInView(({ loans, clients, members }) => ({ loans, clients, members }));
  const wantsClosed = tab !== "open" && tab !== "overdue";
  const { data, error, isLoading, refetch } = useBookQuery(["allLoans"], (store) => store.allLoans(), {
    enabled: wantsClosed,
  });
  const source = wantsClosed ? data : loans;
  const inTab = useMemo(() => loansInTab([...(source?.values() ?? [])], tab, today), [source, tab, today]);

  const isFiltered = Boolean(query || areaId || collectorId);
  const matching = useMemo(() => {
    if (!isFiltered) return inTab;
    const matches = clientMatcher(query);
    const scope = scopeOf({ areaId, collectorId }, members);
    return inTab.filter((loan) => {
      const client = clients.get(loan.clientId);
      return client && scope.holds(client) && matches(client);
    });
  }, [inTab, isFiltered, query, areaId, collectorId, clients, members]);

  return { loans: matching, isFiltered, isLoading, failure: wantsClosed && error ? { error, refetch } : undefined };
}
