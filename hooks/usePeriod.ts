import { useMemo, useState } from "react";
import { rangeOf, type Period } from "@/lib/period";
import type { DayRange } from "@/shared/primitives";
import { useToday } from "./useToday";

export type { Period };

export function usePeriod(initial: Period): { period: Period; setPeriod: (period: Period) => void; range: DayRange } {
  const today = useToday();
  const [period, setPeriod] = useState(initial);
  const range = useMemo(() => rangeOf(period, today), [period, today]);
  return { period, setPeriod, range };
}
