import { addDays, startOfMonth, startOfWeek } from "@/shared/days";
import type { Day, DayRange } from "@/shared/primitives";

const monthUpTo = (day: Day): DayRange => ({ from: startOfMonth(day), to: day });

const PRESETS = {
  today: (today) => ({ from: today, to: today }),
  yesterday: (today) => ({ from: addDays(today, -1), to: addDays(today, -1) }),
  last7: (today) => ({ from: addDays(today, -6), to: today }),
  last30: (today) => ({ from: addDays(today, -29), to: today }),
  thisWeek: (today) => ({ from: startOfWeek(today), to: today }),
  thisMonth: monthUpTo,
  lastMonth: (today) => monthUpTo(addDays(startOfMonth(today), -1)),
  thisYear: (today) => ({ from: `${today.slice(0, 4)}-01-01`, to: today }),
} satisfies Record<string, (today: Day) => DayRange>;

export type PeriodPreset = keyof typeof PRESETS;
export const PERIOD_PRESETS = Object.keys(PRESETS) as PeriodPreset[];

/** A preset follows the calendar as days pass. */
export type Period = PeriodPreset | DayRange;

export function rangeOf(period: Period, today: Day): DayRange {
  return typeof period === "string" ? PRESETS[period](today) : period;
}
