import { hash, randomBytes } from "node:crypto";
import type { Id } from "@/shared/primitives";

export function randomId(): Id {
  return randomBytes(15).toString("base64url");
}

export function randomToken(): string {
  return randomBytes(32).toString("base64url");
}

/** For values too random to guess. A guessable one needs the sealer's keyed digest. */
export function hashOf(token: string): string {
  return hash("sha256", token, "base64url");
}
