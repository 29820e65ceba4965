import { addDays, addMonths, daysBetween, weekdayOf } from "@/shared/days";
import type { Day } from "@/shared/primitives";
import { FREQUENCY_DAYS } from "./rates";
import type { Calendar, LoanTerms } from "./terms";

export const NO_HOLIDAYS: Calendar = { holidays: [], restWeekdays: [] };

/** Instalment `seq` falls on `day`, and the others every `gap` days from it, or every month when there is no gap. */
export interface Cadence {
  day: Day;
  seq: number;
  gap?: number;
}

/** Custom dates have a cadence only past their end, where their last gap repeats. */
export function cadenceOf({ frequency, startDate, firstDueDate, customDates = [], count }: LoanTerms): Cadence {
  if (frequency === "custom") {
    const day = customDates[count - 1];
    return { day, seq: count, gap: Math.max(1, daysBetween(customDates[count - 2] ?? startDate, day)) };
  }
  const anchor = firstDueDate ? { day: firstDueDate, seq: 1 } : { day: startDate, seq: 0 };
  return frequency === "monthly" ? anchor : { ...anchor, gap: FREQUENCY_DAYS[frequency] };
}

export function dateInCadence(cadence: Cadence, seq: number): Day {
  const periods = seq - cadence.seq;
  return cadence.gap ? addDays(cadence.day, periods * cadence.gap) : addMonths(cadence.day, periods);
}

/** Moves each date to the next day that is no holiday, no rest day, and later than the date before it. */
export function onFreeDays(dates: readonly Day[], calendar: Calendar): Day[] {
  const holidays = new Set(calendar.holidays);
  const restDays = new Set(calendar.restWeekdays);
  if (restDays.size >= 7) throw new RangeError("A week needs at least one working day.");
  let previous = "";
  return dates.map((date) => {
    let day = date > previous ? date : addDays(previous, 1);
    while (holidays.has(day) || restDays.has(weekdayOf(day))) day = addDays(day, 1);
    return (previous = day);
  });
}

export function dueDatesOf(terms: LoanTerms, calendar: Calendar): Day[] {
  const cadence = cadenceOf(terms);
  const dates =
    terms.frequency === "custom"
      ? [...(terms.customDates ?? [])]
      : Array.from({ length: terms.count }, (_, index) => dateInCadence(cadence, index + 1));
  return terms.skipHolidays ? onFreeDays(dates, calendar) : dates;
}
