import type { Keychain } from "@/lib/session/parts";
import { Vault } from "@/lib/store/vault";
import { ciphers } from "./cipher";
import { openStorage } from "./storage";

const open = () => Vault.open({ openStorage, ciphers }, "ronda-secrets");

/** A browser has no keychain, so secrets are sealed under a key that scripts can use but not read. */
export const keychain: Keychain = {
  get: async (name) => (await (await open()).read<string>([name]))[0],
  set: async (name, secret) => (await open()).write([[name, secret]]),
  remove: async (name) => (await open()).write([[name, undefined]]),
};
