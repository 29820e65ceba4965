import { customRandom } from "nanoid";
import type { DeviceIdentity } from "@/lib/sync/register";
import type { DeviceParts } from "./parts";

/** With no hyphen, which a spreadsheet would read as the start of a formula. */
const ID_ALPHABET = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz";
/** Nothing that is misread on thermal paper, and no vowels to spell words with. */
const PREFIX_ALPHABET = "23456789BCDFGHJKMNPQRSTVWXZ";

export function identityOf({ label, randomBytes }: DeviceParts): DeviceIdentity {
  const id = customRandom(ID_ALPHABET, 16, randomBytes);
  // nanoid would take an argument, such as the one that `map` passes, for a length.
  return { label, newId: () => id(), newReceiptPrefix: customRandom(PREFIX_ALPHABET, 4, randomBytes) };
}
