import { useMemo } from "react";
import { loansToday, loansWithin, todayFiguresOf, type LoansToday, type TodayFigures } from "@/lib/dashboard/today";
import type { RouteBook } from "@/lib/route";
import { scopeOf, type BookFilter } from "@/shared/digest";
import type { Day } from "@/shared/primitives";

/** In two steps, so that a change of period walks no loan, and a change of area sorts none. */
export function useTodayFigures(
  { clients, loans, members }: RouteBook,
  today: Day,
  { areaId, collectorId }: BookFilter,
): { loans: LoansToday; figures: TodayFigures } {
  const all = useMemo(() => loansToday({ clients, loans, members }, today), [clients, loans, members, today]);
  return useMemo(() => {
    const inScope = loansWithin(all, scopeOf({ areaId, collectorId }, members));
    return { loans: inScope, figures: todayFiguresOf(inScope, today) };
  }, [all, areaId, collectorId, members, today]);
}
