import type { Book, BookStore } from "@/lib/store/types";
import type { Day, Instant } from "@/shared/primitives";
import { inTurn } from "./inTurn";
import { MOST_MESSAGES, type Message } from "./messages";
import type { Reminder } from "./reminders";

export const MOST_REMINDER_MARKS = 2000;
const PREFERENCE = "inboxRead";

export type InboxItem = Reminder | Message;

/** What this user has read on this device. Its size is bounded, whatever the book's. */
export interface ReadMarks {
  /** Each with its due day, after which it is forgotten. */
  reminders: Record<string, Day>;
  /** Stands for more reminders than fit above: all that fall due by `day`, on loans made before `at`. */
  swept?: { day: Day; at: Instant };
  messages: string[];
}

const NONE: ReadMarks = { reminders: {}, messages: [] };

export function isReminder(item: InboxItem): item is Reminder {
  return "seq" in item;
}

export function readMarksOf({ preferences }: Pick<Book, "preferences">): ReadMarks {
  return (preferences[PREFERENCE] as ReadMarks | undefined) ?? NONE;
}

export function isRead(item: InboxItem, { reminders, swept, messages }: ReadMarks): boolean {
  if (!isReminder(item)) return messages.includes(item.id);
  return item.id in reminders || (swept !== undefined && item.day <= swept.day && item.loan.createdAt <= swept.at);
}

export function countUnread(items: readonly InboxItem[], marks: ReadMarks): number {
  return items.reduce((count, item) => (isRead(item, marks) ? count : count + 1), 0);
}

export function withRead(marks: ReadMarks, items: readonly InboxItem[], today: Day, now: Instant): ReadMarks {
  const unread = items.filter((item) => !isRead(item, marks));
  const messageIds = unread.filter((item) => !isReminder(item)).map((message) => message.id);
  // While a message is listed, fewer than twice the list's length can be read after it.
  const messages = [...marks.messages, ...messageIds].slice(-2 * MOST_MESSAGES);
  const reminders = Object.entries(marks.reminders)
    .filter(([, day]) => day >= today)
    .concat(unread.filter(isReminder).map(({ id, day }) => [id, day]));
  if (reminders.length <= MOST_REMINDER_MARKS) return { ...marks, reminders: Object.fromEntries(reminders), messages };

  const day = reminders.reduce((last, [, due]) => (due > last ? due : last), marks.swept?.day ?? today);
  return { reminders: {}, swept: { day, at: now }, messages };
}

export function markRead(store: BookStore, items: readonly InboxItem[]): Promise<void> {
  return inTurn(() =>
    store.setPreference(PREFERENCE, withRead(readMarksOf(store.book()), items, store.today(), store.now())),
  );
}
