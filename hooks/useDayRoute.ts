import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { stopNumbers, stopsOf, type RouteBook, type Stop } from "@/lib/route";
import type { BookFilter } from "@/shared/digest/types";
import { can } from "@/shared/permissions";
import type { Day, Id } from "@/shared/primitives";
import { useBook } from "./useBook";
import { useBookInView } from "./useBookInView";
import { useToday } from "./useToday";

export interface DayRoute extends BookFilter {
  book: RouteBook;
  today: Day;
  /** Those in the chosen area. */
  stops: Stop[];
  /** By client, over the whole route: choosing an area renumbers nobody. */
  numbers: ReadonlyMap<Id, number>;
}

/** Today's route as the screen's address asks for it. A collector always gets their own. */
export function useDayRoute(covered = false): DayRoute {
  const { areaId, ...asked } = useLocalSearchParams<{ areaId?: Id; collectorId?: Id }>();
  const collectorId = useBook(({ me }) => (can(me, "readAll") ? asked.collectorId || undefined : me.id));
  const book = useBookInView(({ clients, loans, members }) => ({ clients, loans, members }), covered);
  const today = useToday();

  const whole = useMemo(() => stopsOf(book, today, collectorId), [book, today, collectorId]);
  const numbers = useMemo(() => stopNumbers(whole), [whole]);
  const stops = useMemo(
    () => (areaId ? whole.filter((stop) => stop.client.areaId === areaId) : whole),
    [whole, areaId],
  );
  return useMemo(
    () => ({ book, today, collectorId, areaId, stops, numbers }),
    [book, today, collectorId, areaId, stops, numbers],
  );
}
