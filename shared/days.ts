import type { Day, DayRange, Instant } from "@/shared/primitives";

export const FIRST_DAY: Day = "1970-01-01";
export const LAST_DAY: Day = "2199-12-31";

export const DAY_MS = 86_400_000;
const QUARTER_HOUR_MS = 900_000;

// A book names a few thousand days millions of times, so each is converted once.
const numbers = new Map<Day, number>();
const days = new Map<number, Day>();

/** Days since 1970-01-01. */
export function dayNumber(day: Day): number {
  let number = numbers.get(day);
  if (number === undefined) numbers.set(day, (number = Math.round(Date.parse(day) / DAY_MS)));
  return number;
}

export function dayFromNumber(number: number): Day {
  let day = days.get(number);
  if (day === undefined) days.set(number, (day = new Date(number * DAY_MS).toISOString().slice(0, 10)));
  return day;
}

const padded = (number: number, width = 2): string => String(Math.floor(number)).padStart(width, "0");

/** As `toISOString`, which would be most of the cost of unpacking a payment. */
export function instantAt(time: number): Instant {
  const day = Math.floor(time / DAY_MS);
  const ms = time - day * DAY_MS;
  const clock = `${padded(ms / 3_600_000)}:${padded((ms / 60_000) % 60)}:${padded((ms / 1000) % 60)}`;
  return `${dayFromNumber(day)}T${clock}.${padded(ms % 1000, 3)}Z`;
}

export function addDays(day: Day, count: number): Day {
  return dayFromNumber(dayNumber(day) + count);
}

export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(day: Day): number {
  return ((dayNumber(day) + 3) % 7) + 1;
}

export function startOfWeek(day: Day): Day {
  return addDays(day, 1 - weekdayOf(day));
}

/** `YYYY-MM`. */
export function monthOf(day: Day): string {
  return day.slice(0, 7);
}

export function startOfMonth(day: Day): Day {
  return `${monthOf(day)}-01`;
}

function monthStartNumber(day: Day, monthsLater: number): number {
  return Date.UTC(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1 + monthsLater, 1) / DAY_MS;
}

export function endOfMonth(day: Day): Day {
  return dayFromNumber(monthStartNumber(day, 1) - 1);
}

/** Keeps the day of the month, or takes the last day of a month that is too short. */
export function addMonths(day: Day, count: number): Day {
  const sameDay = monthStartNumber(day, count) + Number(day.slice(8)) - 1;
  return dayFromNumber(Math.min(sameDay, monthStartNumber(day, count + 1) - 1));
}

export function isWithin(day: Day, range: DayRange): boolean {
  return day >= range.from && day <= range.to;
}

const zones = new Map<string, { format: Intl.DateTimeFormat; quarters: Map<number, Day> }>();
const MOST_QUARTERS_KEPT = 5000;

/** The day that an instant falls on in a time zone. Midnight is on a quarter hour everywhere, so each is asked once. */
export function dayOf(instant: Instant, timeZone: string): Day {
  let zone = zones.get(timeZone);
  if (!zone) {
    const format = new Intl.DateTimeFormat("en-US", { timeZone, year: "numeric", month: "2-digit", day: "2-digit" });
    zones.set(timeZone, (zone = { format, quarters: new Map() }));
  }
  const quarter = Math.floor(Date.parse(instant) / QUARTER_HOUR_MS);
  let day = zone.quarters.get(quarter);
  if (day === undefined) {
    const [month, date, year] = zone.format.format(quarter * QUARTER_HOUR_MS).split("/");
    if (zone.quarters.size >= MOST_QUARTERS_KEPT) zone.quarters.clear();
    zone.quarters.set(quarter, (day = `${year}-${month}-${date}`));
  }
  return day;
}
