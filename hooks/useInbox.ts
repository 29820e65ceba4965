import { useMemo } from "react";
import { messagesOf, pushedMessagesOf, type Message } from "@/lib/reminders/messages";
import { countUnread, readMarksOf, type ReadMarks } from "@/lib/reminders/readMarks";
import { remindersOf, type Reminder } from "@/lib/reminders/reminders";
import { useBook } from "./useBook";
import { useSettledBook } from "./useSettledBook";
import { useToday } from "./useToday";

interface Inbox {
  reminders: Reminder[];
  messages: Message[];
  marks: ReadMarks;
  unread: { reminders: number; messages: number };
}

export function useInbox(): Inbox {
  const today = useToday();
  const book = useSettledBook();
  const { notices, pushed, marks } = useBook((current) => ({
    notices: current.notices,
    pushed: pushedMessagesOf(current),
    marks: readMarksOf(current),
  }));
  const reminders = useMemo(() => remindersOf(book, today), [book, today]);
  const messages = useMemo(() => messagesOf(notices, pushed), [notices, pushed]);
  const unread = useMemo(
    () => ({ reminders: countUnread(reminders, marks), messages: countUnread(messages, marks) }),
    [reminders, messages, marks],
  );
  return { reminders, messages, marks, unread };
}
