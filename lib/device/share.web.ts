import { chatLink, smsLink } from "@/lib/documents/draftLinks";
import { i18n } from "@/lib/i18n";
import { toast } from "@/lib/overlays";

/** Most desktop browsers have no share sheet: there the text is copied. */
export async function shareText(text: string): Promise<void> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return toast(i18n.t("documents.copied"));
  }
  await navigator.share({ text }).catch((error: DOMException) => {
    if (error.name !== "AbortError") throw error;
  });
}

/** A browser does not say whether an app took the link, so the text is copied as well. */
async function openDraft(link: string, text: string): Promise<void> {
  const copying = navigator.clipboard.writeText(text);
  window.open(link, "_self");
  await copying.then(
    () => toast(i18n.t("documents.alsoCopied")),
    () => undefined,
  );
}

export function openChat(phone: string | undefined, text: string): Promise<void> {
  return openDraft(chatLink(phone, text), text);
}

export function openSms(phone: string, text: string): Promise<void> {
  return openDraft(smsLink(phone, text), text);
}
