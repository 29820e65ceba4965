import type { Digest, NotificationPermission } from "@/lib/reminders/digests";

const LAST_SHOWN = "ronda.lastDigest";
const LONGEST_WAIT_MS = 60_000;

/** Browsers ignore or hide a request that no tap led to. */
export const needsTapToAsk = true;

const tapHandlers = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

export async function notificationPermission(): Promise<NotificationPermission> {
  if (!("Notification" in window)) return "unavailable";
  return Notification.permission === "default" ? "canAsk" : Notification.permission;
}

export async function askForNotifications(): Promise<NotificationPermission> {
  await Notification.requestPermission();
  return notificationPermission();
}

export async function showNotification(title: string, body: string): Promise<void> {
  if ((await notificationPermission()) !== "granted") return;
  try {
    new Notification(title, { body }).onclick = () => {
      window.focus();
      tapHandlers.forEach((handler) => handler());
    };
  } catch {
    // A phone's browser lets only the service worker raise one.
    await (await navigator.serviceWorker.getRegistration())?.showNotification(title, { body });
  }
}

/** A page cannot ring while it is closed, so the day's digest is shown at its hour or on the first visit after it. */
export async function scheduleDigests(digests: readonly Digest[]): Promise<void> {
  clearTimeout(timer);
  const now = new Date();
  const next = digests.find(({ at }) => at > now);
  if (next) {
    // Timers stand still while a laptop sleeps, so the clock is looked at again each minute.
    const wait = Math.min(next.at.getTime() - now.getTime(), LONGEST_WAIT_MS);
    timer = setTimeout(() => void scheduleDigests(digests), wait);
  }
  const todays = digests.find(({ at }) => at <= now && at.toDateString() === now.toDateString());
  if (!todays || localStorage.getItem(LAST_SHOWN) === todays.day) return;
  localStorage.setItem(LAST_SHOWN, todays.day);
  await showNotification(todays.title, todays.body);
}

export function onNotificationTapped(handler: () => void): () => void {
  tapHandlers.add(handler);
  // Sent by scripts/notificationTap.js.
  const onMessage = ({ data }: MessageEvent) => data === "notificationTapped" && handler();
  navigator.serviceWorker?.addEventListener("message", onMessage);
  return () => {
    tapHandlers.delete(handler);
    navigator.serviceWorker?.removeEventListener("message", onMessage);
  };
}
