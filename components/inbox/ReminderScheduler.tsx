import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect } from "react";
import { useServices } from "@/context/ServicesContext";
import { useBookStore } from "@/hooks/useBookStore";
import { useReminderDigests } from "@/hooks/useReminderDigests";
import { onNotificationTapped } from "@/lib/device/notifications";
import { keepPushedMessage } from "@/lib/reminders/messages";
import type { PushChannel, PushMessage } from "@/lib/services";

/** Draws nothing. While a book is open, it schedules the digests and files pushed messages in the inbox. */
export function ReminderScheduler(): null {
  const store = useBookStore();
  const { pushChannel } = useServices();
  // The app often starts with no signal.
  const { mutate: register } = useMutation({ mutationFn: (channel: PushChannel) => channel.register(), retry: true });
  const { mutate: keep } = useMutation({ mutationFn: (message: PushMessage) => keepPushedMessage(store, message) });

  useReminderDigests();
  useEffect(() => onNotificationTapped(() => router.navigate("/inbox")), []);
  useEffect(() => {
    if (!pushChannel) return;
    register(pushChannel);
    return pushChannel.onMessage((message) => keep(message));
  }, [pushChannel, register, keep]);
  return null;
}
