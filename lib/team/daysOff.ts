import type { Progress } from "@/lib/documents/progress";
import type { Book, BookStore } from "@/lib/store/types";
import type { Draft } from "@/shared/changes";
import { addDays, weekdayOf } from "@/shared/days";
import { comingInstalments, replayToday, standingOf, type LoanSummary } from "@/shared/digest";
import { datesOffHolidays, type Calendar } from "@/shared/lending";
import type { Day, Id } from "@/shared/primitives";

const LOANS_PER_SAVE = 50;

/** A payment changes one summary, and the rest need not be gone through again. */
const verdicts = new WeakMap<LoanSummary, { calendar: Calendar; today: Day; clashes: boolean }>();

/** Open loans that skip holidays and yet have a coming instalment on one, because the calendar changed after them. */
export function loansDueOnDaysOff({ loans, calendar }: Pick<Book, "loans" | "calendar">, today: Day): Id[] {
  const holidays = calendar.holidays.filter((day) => day > today).sort();
  const { restWeekdays } = calendar;
  if (holidays.length + restWeekdays.length === 0) return [];
  const from = restWeekdays.length > 0 ? addDays(today, 1) : holidays[0];
  // An interest-only loan runs on without end, but only the instalments that it has by now can be moved.
  const until = (loan: LoanSummary): Day =>
    loan.lastDueDate > today ? loan.lastDueDate : (standingOf(loan, today).nextDue?.day ?? today);
  const isOff = ({ day }: { day: Day }): boolean => holidays.includes(day) || restWeekdays.includes(weekdayOf(day));
  function clashes(loan: LoanSummary): boolean {
    let verdict = verdicts.get(loan);
    if (verdict?.calendar !== calendar || verdict.today !== today) {
      verdict = { calendar, today, clashes: comingInstalments(loan, { from, to: until(loan) }).some(isOff) };
      verdicts.set(loan, verdict);
    }
    return verdict.clashes;
  }
  return [...loans.values()]
    .filter((loan) => loan.skipHolidays && !loan.closed && clashes(loan))
    .map((loan) => loan.id);
}

/** Moves them a batch at a time. Those that an interruption leaves are still found by `loansDueOnDaysOff`. */
export async function moveOffDaysOff(store: BookStore, progress: Progress): Promise<void> {
  const today = store.today();
  const ids = loansDueOnDaysOff(store.book(), today);
  for (let done = 0; done < ids.length; done += LOANS_PER_SAVE) {
    progress(done / ids.length);
    const files = await Promise.all(ids.slice(done, done + LOANS_PER_SAVE).map((id) => store.loanFile(id)));
    const drafts = files.flatMap((file): Draft[] => {
      const dates = file ? datesOffHolidays(replayToday(file, today), store.book().calendar, today) : [];
      return file && dates.length > 0
        ? [
            {
              name: "loan.moveDates",
              body: { loanId: file.loan.id, loanRevision: file.loan.revision, paidOn: today, dates },
            },
          ]
        : [];
    });
    if (drafts.length > 0) await store.save(drafts);
  }
}
