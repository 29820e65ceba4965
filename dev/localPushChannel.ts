import type { PushChannel, PushMessage } from "@/lib/services";

/** Delivers messages on this device. The app's handler puts each in the inbox and raises a local notification. */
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
      if (registered) handlers.forEach((handler) => handler({ id: `local-${Date.now()}`, title, body }));
    },
  };
}
