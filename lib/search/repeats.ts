import type { Client } from "@/shared/records";
import { keysOf } from "./keys";
import { compact, isSamePhone } from "./text";

export interface Repeats {
  idNumber?: Client;
  phone?: Client;
}

/** Who else already has this ID or this phone. Families share phones, so it is grounds for a warning only. */
export function findRepeats(
  clients: Iterable<Client>,
  entered: Partial<Pick<Client, "id" | "idNumber" | "phone">>,
): Repeats {
  const idNumber = compact(entered.idNumber);
  const phone = compact(entered.phone);
  const repeats: Repeats = {};
  if (!idNumber && !phone) return repeats;

  for (const client of clients) {
    if (client.id === entered.id) continue;
    const keys = keysOf(client);
    if (idNumber && keys.idNumber === idNumber) repeats.idNumber ??= client;
    if (isSamePhone(keys.phone, phone)) repeats.phone ??= client;
  }
  return repeats;
}
