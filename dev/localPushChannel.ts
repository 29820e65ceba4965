import { showNotification } from "@/lib/device/notifications";
import type { PushChannel, PushMessage } from "@/lib/services";

/** Raises a local notification, and hands the message to the app, which files it in the inbox. */
export function createLocalPushChannel(): PushChannel & { send(title: string, body: string): void } {
  const handlers = new Set<(message: PushMessage) => void>();
  let registered = false;
  return {
    async register() {
      registered = true;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    send(title, body) {
      if (!registered) return;
      void showNotification(title, body);
      handlers.forEach((handler) => handler({ id: `local-${Date.now()}`, title, body }));
    },
  };
}
