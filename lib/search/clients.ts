import type { Client } from "@/shared/records";
import { keysOf } from "./keys";
import { compact, compareFolded, fold, isSamePhone } from "./text";

/** Matches words of the name in any order, or part of the ID or phone however it is spaced. A blank query matches all. */
export function clientMatcher(query: string): (client: Client) => boolean {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  const number = compact(query);

  return (client) => {
    const { name, idNumber, phone } = keysOf(client);
    if (words.every((word) => name.includes(word))) return true;
    return number !== "" && (idNumber.includes(number) || phone.includes(number) || isSamePhone(phone, number));
  };
}

/** Keeps the order given. */
export function searchClients(clients: Iterable<Client>, query: string): Client[] {
  return Array.from(clients).filter(clientMatcher(query));
}

/** Alphabetical and blind to accents. Comparing folded names avoids a call into the collator for every pair. */
export function sortedByName(clients: Iterable<Client>): Client[] {
  return Array.from(clients, (client) => ({ client, name: keysOf(client).name }))
    .sort((one, other) => compareFolded(one.name, other.name))
    .map(({ client }) => client);
}
