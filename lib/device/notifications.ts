import { Mutex } from "async-mutex";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { Digest, NotificationPermission } from "@/lib/reminders/digests";

const CHANNEL = "reminders";
const ID_PREFIX = "digest-";

export const needsTapToAsk = false;

const scheduling = new Mutex();

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted";
  return canAskAgain ? "canAsk" : "denied";
}

export async function notificationPermission(): Promise<NotificationPermission> {
  return permissionOf(await Notifications.getPermissionsAsync());
}

/** Android lists it by this name in the system's settings. */
async function nameChannel(name: string): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export async function askForNotifications(channelName: string): Promise<NotificationPermission> {
  // Android 13 shows no prompt until the app has a channel.
  await nameChannel(channelName);
  return permissionOf(await Notifications.requestPermissionsAsync());
}

/** Without permission, nothing is shown. */
export async function showNotification(title: string, body: string): Promise<void> {
  if ((await notificationPermission()) !== "granted") return;
  await Notifications.scheduleNotificationAsync({ content: { title, body }, trigger: null });
}

/** Leaves exactly these digests scheduled, and touches neither those that are already right nor anyone else's. */
export function scheduleDigests(digests: readonly Digest[], channelName: string): Promise<void> {
  return scheduling.runExclusive(async () => {
    const wanted = new Map(digests.map((digest) => [ID_PREFIX + digest.at.toISOString(), digest]));
    for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
      const digest = wanted.get(identifier);
      if (digest && digest.title === content.title && digest.body === content.body) wanted.delete(identifier);
      else if (identifier.startsWith(ID_PREFIX)) await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    if (wanted.size > 0) await nameChannel(channelName);
    for (const [identifier, { at, title, body }] of wanted) {
      // iOS refuses a moment that has passed.
      if (at.getTime() <= Date.now()) continue;
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: { title, body, sound: true },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
      });
    }
  });
}

/** Also reports the tap that started the app. Returns the function that stops listening. */
export function onNotificationTapped(handler: () => void): () => void {
  const handleOnce = () => {
    Notifications.clearLastNotificationResponse();
    handler();
  };
  if (Notifications.getLastNotificationResponse()) handleOnce();
  const subscription = Notifications.addNotificationResponseReceivedListener(handleOnce);
  return () => subscription.remove();
}
