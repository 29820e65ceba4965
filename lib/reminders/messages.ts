import type { PushMessage } from "@/lib/services";
import type { Book, BookStore } from "@/lib/store/types";
import type { Instant } from "@/shared/primitives";
import type { Notice } from "@/shared/records";
import { inTurn } from "./inTurn";

export const MOST_MESSAGES = 200;
export const MOST_PUSHED = 50;
const LONGEST_TEXT = 1000;
const PREFERENCE = "pushedMessages";

export type PushedMessage = PushMessage & { type: "pushed"; at: Instant };
export type Message = Notice | PushedMessage;

const NONE: readonly PushedMessage[] = [];

export function pushedMessagesOf({ preferences }: Pick<Book, "preferences">): readonly PushedMessage[] {
  return (preferences[PREFERENCE] as PushedMessage[] | undefined) ?? NONE;
}

/** Newest first. A notice that was also pushed is listed once. */
export function messagesOf(notices: readonly Notice[], pushed: readonly PushedMessage[]): Message[] {
  const byId = new Map([...pushed, ...notices].map((message) => [message.id, message]));
  return Array.from(byId.values())
    .sort((a, b) => (a.at + a.id < b.at + b.id ? 1 : -1))
    .slice(0, MOST_MESSAGES);
}

export function keepPushedMessage(store: BookStore, { id, title, body, loanId }: PushMessage): Promise<void> {
  return inTurn(async () => {
    const kept = pushedMessagesOf(store.book());
    if (kept.some((message) => message.id === id)) return;
    const text = { title: title.slice(0, LONGEST_TEXT), body: body.slice(0, LONGEST_TEXT) };
    const message: PushedMessage = { type: "pushed", id, ...text, loanId, at: store.now() };
    await store.setPreference(PREFERENCE, [message, ...kept].slice(0, MOST_PUSHED));
  });
}
