import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { askForNotifications, notificationPermission } from "@/lib/device/notifications";
import type { NotificationPermission } from "@/lib/reminders/digests";

export function useNotificationPermission(): { permission: NotificationPermission | undefined; ask(): void } {
  const { t } = useTranslation();
  const { data, refetch } = useQuery({ queryKey: ["notificationPermission"], queryFn: notificationPermission });
  const { mutate } = useMutation({
    mutationFn: () => askForNotifications(t("inbox.reminders")),
    onSettled: () => refetch(),
  });
  // It may have been changed in the system's settings meanwhile.
  useEffect(() => {
    const returning = AppState.addEventListener("change", (state) => state === "active" && void refetch());
    return () => returning.remove();
  }, [refetch]);
  return { permission: data, ask: mutate };
}
