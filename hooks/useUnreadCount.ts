import { useInbox } from "./useInbox";

export function useUnreadCount(): number {
  const { unread } = useInbox();
  return unread.reminders + unread.messages;
}
