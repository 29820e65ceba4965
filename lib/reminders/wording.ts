import type { Translate } from "@/lib/i18n";
import { daysBetween } from "@/shared/days";
import { standingOf } from "@/shared/digest";
import type { Format } from "@/shared/format";
import type { Day } from "@/shared/primitives";
import type { Member, Notice } from "@/shared/records";
import type { Reminder } from "./reminders";

export function whenDue(due: Day, today: Day, t: Translate, format: Format): string {
  const days = daysBetween(today, due);
  if (days === 0) return t("inbox.when.today");
  return days === 1 ? t("inbox.when.tomorrow") : t("inbox.when.later", { day: format.shortDay(due) });
}

/** The text that is drafted for the client. It names any arrears, or the instalment would pass for all that is owed. */
export function chatDraftOf(
  { loan, seq, day, amount }: Reminder,
  names: { client: string; business: string },
  today: Day,
  t: Translate,
  format: Format,
): string {
  const text = t("inbox.draft", { ...names, seq, amount: format.money(amount), when: whenDue(day, today, t, format) });
  const { overdueAmount } = standingOf(loan, today);
  return overdueAmount > 0 ? `${text} ${t("inbox.draftArrears", { amount: format.money(overdueAmount) })}` : text;
}

export function noticeText(
  notice: Notice,
  members: readonly Member[],
  t: Translate,
  format: Format,
): { title: string; body: string } {
  const { topic, day, reason, byMemberId } = notice;
  const title = t(`inbox.notice.${topic}.title`);
  const body = t(`inbox.notice.${topic}.body`, {
    name: members.find((member) => member.id === byMemberId)?.name ?? t("role.owner"),
    day: day ? format.day(day) : "",
    reason: reason ? t(`refusal.${reason}`) : "",
  });
  return { title, body };
}
