import { Linking, Share } from "react-native";
import { chatQuery } from "@/lib/documents/chatQuery";

export type ShareOutcome = "shared" | "copied" | "dismissed";

export async function shareText(text: string): Promise<ShareOutcome> {
  const { action } = await Share.share({ message: text });
  return action === Share.dismissedAction ? "dismissed" : "shared";
}

/** Drafts a message in WhatsApp, or offers the phone's other apps where it is not installed. The user sends it. */
export async function openChat(phone: string | undefined, text: string): Promise<void> {
  await Linking.openURL(`whatsapp://send?${chatQuery(phone, text)}`).catch(() => shareText(text));
}
