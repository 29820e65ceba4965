import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import type { Id } from "@/shared/primitives";

/** An id that every device and the server work out alike from the same parts. */
export function derivedId(...parts: string[]): Id {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(parts)))).slice(0, 24);
}

/** Derived, so that if a restore loses the business, the changes on its founder's phone still name the right member. */
export function founderIdOf(businessId: Id, userId: Id): Id {
  return derivedId(businessId, userId);
}
