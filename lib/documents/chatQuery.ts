/**
 * The query that makes WhatsApp draft `text`. It reads any number as starting with a country code, so one saved without
 * it would open a stranger's chat: the user then picks the chat instead.
 */
export function chatQuery(phone: string | undefined, text: string): string {
  const international = phone?.replace(/[^\d+]/g, "").match(/^(?:\+|00)(\d{8,15})$/)?.[1];
  return `${international ? `phone=${international}&` : ""}text=${encodeURIComponent(text)}`;
}
