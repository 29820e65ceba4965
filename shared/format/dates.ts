import type { Day, DayRange, Instant, Language } from "@/shared/primitives";

const MONTHS: Record<Language, string[]> = {
  en: "January February March April May June July August September October November December".split(" "),
  es: "enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre".split(" "),
  pt: "janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro".split(" "),
};

const WEEKDAYS: Record<Language, string[]> = {
  en: "Monday Tuesday Wednesday Thursday Friday Saturday Sunday".split(" "),
  es: "lunes martes miércoles jueves viernes sábado domingo".split(" "),
  pt: "segunda-feira terça-feira quarta-feira quinta-feira sexta-feira sábado domingo".split(" "),
};

export interface DateFormat {
  /** 31 Mar 2026 */
  day(day: Day): string;
  /** 31 Mar */
  shortDay(day: Day): string;
  /** Tuesday, 31 March */
  longDay(day: Day): string;
  /** 31/03/2026 */
  numericDay(day: Day): string;
  /** March 2026 */
  month(day: Day): string;
  /** 1 is Monday. */
  weekday(weekday: number): string;
  shortWeekday(weekday: number): string;
  range(range: DayRange): string;
  /** 20:30, in the business's zone. */
  time(instant: Instant): string;
  dateTime(instant: Instant): string;
}

export function createDateFormat(language: Language, timeZone: string): DateFormat {
  const of = language === "en" ? " " : " de ";
  const monthName = (day: Day): string => MONTHS[language][Number(day.slice(5, 7)) - 1];
  const weekday = (number: number): string => WEEKDAYS[language][number - 1];
  const shortDay = (day: Day): string => `${Number(day.slice(8))} ${monthName(day).slice(0, 3)}`;
  const fullDay = (day: Day): string => `${shortDay(day)} ${day.slice(0, 4)}`;

  // Slow to make, and most screens show no time.
  let zoneClock: Intl.DateTimeFormat | undefined;
  function wallClock(instant: Instant): { day: Day; time: string } {
    zoneClock ??= new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    });
    const [month, date, year, hour, minute] = zoneClock.format(new Date(instant)).match(/\d+/g) ?? [];
    return { day: `${year}-${month}-${date}`, time: `${hour}:${minute}` };
  }

  return {
    day: fullDay,
    shortDay,
    longDay: (day) => `${weekday(new Date(day).getUTCDay() || 7)}, ${Number(day.slice(8))}${of}${monthName(day)}`,
    numericDay: (day) => day.split("-").reverse().join("/"),
    month: (day) => monthName(day) + of + day.slice(0, 4),
    weekday,
    shortWeekday: (number) => weekday(number).slice(0, 3),
    range({ from, to }) {
      if (from === to) return fullDay(to);
      return `${from.slice(0, 4) === to.slice(0, 4) ? shortDay(from) : fullDay(from)} – ${fullDay(to)}`;
    },
    time: (instant) => wallClock(instant).time,
    dateTime(instant) {
      const { day, time } = wallClock(instant);
      return `${fullDay(day)}, ${time}`;
    },
  };
}
