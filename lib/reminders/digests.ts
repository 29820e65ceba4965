import type { Translate } from "@/lib/i18n";
import { addDays } from "@/shared/days";
import { comingInstalments } from "@/shared/digest";
import type { Format } from "@/shared/format";
import type { Day } from "@/shared/primitives";
import { loansToRemindOf, oncePerLoan, type ReminderBook } from "./reminders";
import { whenDue } from "./wording";

/** iOS keeps only 64 scheduled notifications for an app. A month reaches the next instalment of a monthly loan. */
export const DIGEST_DAYS = 32;
const RINGS_AT = "08:00:00";

/** One morning's notification. It can be read on a locked phone, so it names no client and no amount. */
export interface Digest {
  day: Day;
  at: Date;
  title: string;
  body: string;
}

export type NotificationPermission = "granted" | "canAsk" | "denied" | "unavailable";

const dueDaysOf = oncePerLoan((loan, from, to) => comingInstalments(loan, { from, to }).map(({ day }) => day));

/** Each instalment counts in one digest: that of the day on which it comes within the lead days. */
export function digestsOf(book: ReminderBook, today: Day, t: Translate, format: Format): Digest[] {
  const { reminderLeadDays, name } = book.business;
  const from = addDays(today, reminderLeadDays);
  const to = addDays(from, DIGEST_DAYS - 1);
  const counts = new Map<Day, number>();
  for (const loan of loansToRemindOf(book)) {
    for (const due of dueDaysOf(loan, from, to)) counts.set(due, (counts.get(due) ?? 0) + 1);
  }
  return Array.from(counts, ([due, count]) => {
    const day = addDays(due, -reminderLeadDays);
    const body = t("inbox.digest", { count, when: whenDue(due, day, t, format) });
    // With no zone named, this is the morning where the phone is.
    return { day, at: new Date(`${day}T${RINGS_AT}`), title: name, body };
  }).sort((a, b) => a.at.getTime() - b.at.getTime());
}
