import { chatQuery } from "@/lib/documents/chatQuery";
import type { ShareOutcome } from "./share";

/** Most desktop browsers have no share sheet: there the text is copied. */
export async function shareText(text: string): Promise<ShareOutcome> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return "copied";
  }
  try {
    await navigator.share({ text });
    return "shared";
  } catch (error) {
    if (error instanceof DOMException && error.name === "AbortError") return "dismissed";
    throw error;
  }
}

/** Follows WhatsApp's click-to-chat link, which opens its app or its web page with a draft. The user sends it. */
export async function openChat(phone: string | undefined, text: string): Promise<void> {
  window.open(`https://api.whatsapp.com/send?${chatQuery(phone, text)}`, "_blank", "noopener,noreferrer");
}
