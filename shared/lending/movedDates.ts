import { addDays, daysBetween } from "@/shared/days";
import type { Day } from "@/shared/primitives";
import { cadenceOf, dateInCadence, onFreeDays } from "./dueDates";
import type { DatesMovedEvent } from "./events";
import type { Instalment, LoanState } from "./replay";
import type { Calendar, LoanTerms } from "./terms";

export type MovedDates = DatesMovedEvent["dates"];

function changed(instalments: readonly Instalment[], dates: readonly Day[]): MovedDates {
  return instalments.flatMap(({ seq, dueDate }, index) =>
    dates[index] === dueDate ? [] : [{ seq, dueDate: dates[index] }],
  );
}

/** Takes the instalments that are not due yet off the calendar's holidays and rest days. */
export function datesOffHolidays(state: LoanState, calendar: Calendar, today: Day): MovedDates {
  const coming = state.closed ? [] : state.instalments.filter((instalment) => instalment.dueDate > today);
  const dates = coming.map((instalment) => instalment.dueDate);
  return changed(coming, onFreeDays(dates, calendar));
}

/** Puts the next instalment on `day`. The later ones follow at the loan's frequency, or keep their custom gaps. */
export function datesShiftedTo(terms: LoanTerms, state: LoanState, calendar: Calendar, day: Day): MovedDates {
  const { nextDue } = state;
  if (!nextDue) return [];
  const coming = state.instalments.slice(nextDue.seq - 1);
  const cadence = { ...cadenceOf(terms), day, seq: nextDue.seq };
  const dates = coming.map(({ seq, dueDate }) =>
    terms.frequency === "custom" ? addDays(dueDate, daysBetween(nextDue.day, day)) : dateInCadence(cadence, seq),
  );
  return changed(coming, terms.skipHolidays ? onFreeDays(dates, calendar) : dates);
}
