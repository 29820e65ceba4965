import { useMutation } from "@tanstack/react-query";
import { useContext, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { SessionContext } from "@/context/SessionContext";
import { needsTapToAsk, scheduleDigests } from "@/lib/device/notifications";
import { digestsOf, type Digest } from "@/lib/reminders/digests";
import { loansToRemindOf } from "@/lib/reminders/reminders";
import { useBookStore } from "./useBookStore";
import { useFormat } from "./useFormat";
import { useNotificationPermission } from "./useNotificationPermission";
import { useSettledBook } from "./useSettledBook";
import { useToday } from "./useToday";

const ASKED = "askedForNotifications";
/** Keeps the work out of start-up. */
const DELAY_MS = 500;

/** Keeps the device's notifications in step with the book. If the system refuses, the inbox still has every reminder. */
export function useReminderDigests(): void {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useContext(SessionContext);
  const store = useBookStore();
  const book = useSettledBook();
  const today = useToday();
  const { permission, ask } = useNotificationPermission();
  const { mutate: schedule } = useMutation({
    mutationFn: (digests: Digest[]) => scheduleDigests(digests, t("inbox.reminders")),
  });
  const { mutate: askOnce } = useMutation({
    mutationFn: () => store.setPreference(ASKED, true),
    onSuccess: () => ask(),
  });

  useEffect(() => {
    const timer = setTimeout(() => {
      if (permission === "granted") schedule(digestsOf(book, today, t, format));
      // Asked unprompted only once, when there is first something to be reminded of. After that the inbox offers it.
      const mayAsk = permission === "canAsk" && !needsTapToAsk && !store.book().preferences[ASKED];
      if (mayAsk && loansToRemindOf(book).length > 0) askOnce();
    }, DELAY_MS);
    return () => clearTimeout(timer);
  }, [book, today, permission, t, format, store, schedule, askOnce]);

  // On leaving the book, and not on unmounting, which also happens when Android closes the app.
  useEffect(
    () => session?.subscribe((now, before) => before.store === store && now.store !== store && schedule([])),
    [session, store, schedule],
  );
}
