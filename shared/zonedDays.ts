import { addDays, DAY_MS, dayOf } from "@/shared/days";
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

export interface Midnight {
  timeZone: string;
  day: Day;
  /** When that day began. */
  at: Instant;
}

const MOST_DAYS_COUNTED = 60;
/** More than any zone moves its clocks. */
const NEAR_MIDNIGHT_MS = 3 * 3_600_000;

/** `dayOf` without loading the time zone, which is slow. Undefined where a change of the clocks could matter. */
export function dayCountedFrom({ day, at }: Midnight, instant: Instant): Day | undefined {
  const elapsed = Date.parse(instant) - Date.parse(at);
  const days = Math.floor((elapsed - NEAR_MIDNIGHT_MS) / DAY_MS);
  const isSure = days === Math.floor((elapsed + NEAR_MIDNIGHT_MS) / DAY_MS) && Math.abs(days) <= MOST_DAYS_COUNTED;
  return isSure ? addDays(day, days) : undefined;
}
