import { customRandom } from "nanoid";
import type { DeviceIdentity } from "@/lib/sync/register";
import type { DeviceParts } from "./parts";

/** With no hyphen, which a spreadsheet would read as the start of a formula. */
const ID_ALPHABET = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz";
/** Nothing that is misread on thermal paper, and no vowels to spell words with. */
const PREFIX_ALPHABET = "23456789BCDFGHJKMNPQRSTVWXZ";

/** Ids that begin alike lie together in the server's indexes, so a push touches a few pages and not one for each payment. */
function minuteCode(time: number): string {
  const base = ID_ALPHABET.length;
  return [3, 2, 1, 0].map((power) => ID_ALPHABET.at(Math.floor(time / 60_000 / base ** power) % base)).join("");
}

export function identityOf({ label, randomBytes, clock }: DeviceParts): DeviceIdentity {
  const random = customRandom(ID_ALPHABET, 12, randomBytes);
  const newReceiptPrefix = customRandom(PREFIX_ALPHABET, 4, randomBytes);
  return { label, newId: () => minuteCode(clock.now()) + random(), newReceiptPrefix };
}
