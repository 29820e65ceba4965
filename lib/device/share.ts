import { Linking, Share } from "react-native";
import { chatLink, smsLink } from "@/lib/documents/draftLinks";

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

/** Drafts a message in WhatsApp, or offers the phone's other apps where it is not installed. The user sends it. */
export async function openChat(phone: string | undefined, text: string): Promise<void> {
  await Linking.openURL(chatLink(phone, text)).catch(() => shareText(text));
}

export async function openSms(phone: string, text: string): Promise<void> {
  await Linking.openURL(smsLink(phone, text)).catch(() => shareText(text));
}
