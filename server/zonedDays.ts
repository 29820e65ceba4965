import { addDays, dayOf } from "@/shared/days";
import type { Day, Instant } from "@/shared/primitives";

const QUARTER_HOUR_MS = 15 * 60_000;
const FURTHEST_EAST_MS = 14 * 3_600_000;

/** Asks `dayOf`, so that it cannot disagree with it. Every zone's midnight falls on a quarter hour. */
export function startOfDay(day: Day, timeZone: string): Instant {
  for (let time = Date.parse(day) - FURTHEST_EAST_MS; ; time += QUARTER_HOUR_MS) {
    const instant = new Date(time).toISOString();
    if (dayOf(instant, timeZone) >= day) return instant;
  }
}

/** The day's last millisecond. */
export function endOfDay(day: Day, timeZone: string): Instant {
  return new Date(Date.parse(startOfDay(addDays(day, 1), timeZone)) - 1).toISOString();
}
