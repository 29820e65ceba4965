import { addMonths, endOfMonth, monthOf } from "@/shared/days";
import type { Day } from "@/shared/primitives";

export const DATE_PRESETS = ["middleAndEnd", "monthEnd"] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

/** The first `count` paydays after the start. */
export function presetDates(preset: DatePreset, startDate: Day, count: number): Day[] {
  return Array.from({ length: count + 1 }, (_, months) => addMonths(startDate, months))
    .flatMap((day) => (preset === "monthEnd" ? [endOfMonth(day)] : [`${monthOf(day)}-15`, endOfMonth(day)]))
    .filter((day) => day > startDate)
    .slice(0, count);
}
