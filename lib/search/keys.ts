import type { Client } from "@/shared/records";
import { compact, fold } from "./text";

interface SearchKeys {
  name: string;
  idNumber: string;
  phone: string;
}

const known = new WeakMap<Client, SearchKeys>();

/** Worked out once for each version of a client, not once for each key pressed. */
export function keysOf(client: Client): SearchKeys {
  let keys = known.get(client);
  if (!keys) {
    keys = { name: fold(client.name), idNumber: compact(client.idNumber), phone: compact(client.phone) };
    known.set(client, keys);
  }
  return keys;
}
