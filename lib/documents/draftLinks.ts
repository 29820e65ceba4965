// These links open an app on the device itself. A web address would show the client's data to whoever hosts it.

const dialled = (phone: string): string => phone.replace(/[^\d+]/g, "");

/** WhatsApp reads any number as starting with a country code, so one saved without it would open a stranger's chat. */
export function chatNumber(phone: string | undefined): string | undefined {
  return dialled(phone ?? "").match(/^(?:\+|00)(\d{8,15})$/)?.[1];
}

/** With no number that WhatsApp can use, the user picks the chat. */
export function chatLink(phone: string | undefined, text: string): string {
  const number = chatNumber(phone);
  return `whatsapp://send?${number ? `phone=${number}&` : ""}text=${encodeURIComponent(text)}`;
}

export function smsLink(phone: string, text: string): string {
  // Android looks for the body after "?", and iOS after "&".
  return `sms:${dialled(phone)}?&body=${encodeURIComponent(text)}`;
}
