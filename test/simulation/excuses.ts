import { unpackRecord } from "@/shared/records/packing";
import type { Phone, World } from "./world";

async function storedOn({ disk }: Phone) {
  const stored = [...(await disk.decrypted())];
  return (name: RegExp) => stored.flatMap(([key, text]) => (name.test(key) ? text : []));
}

const prefixIn = (marks: string): string => JSON.parse(marks).device?.receiptPrefix;

/** Before a restore, notes which standing and held payments each of the founder's copies has. */
export async function noteOwnersCopies({ phones, auditor: { userId }, ownersCopies }: World) {
  for (const under of await Promise.all(phones.map(storedOn))) {
    const ofOwner = (key: string) => under(new RegExp(`${userId}.* ${key}`));
    const records = [
      ...ofOwner("loan/").flatMap((text) => JSON.parse(text).entries.map(unpackRecord)),
      ...ofOwner("small/\\d").flatMap((text) => JSON.parse(text)),
    ];
    const standing = records.filter(({ kind, voidedAt, status }) => (kind && !voidedAt) || status === "waiting");
    for (const marks of ofOwner("marks$")) ownersCopies.set(prefixIn(marks), new Set(standing.map(({ id }) => id)));
  }
}

/**
 * The payments whose last copy was on a wiped phone: the last restore left the server without them, and no phone still
 * has them to send. The phone that took one, and each Owner's phone that had it, has lost its receipt prefix, as only a
 * wipe makes it do.
 */
export async function excusedPayments({ shown, lostInRestore, phones, ownersCopies }: World) {
  const readers = await Promise.all(phones.map(storedOn));
  const under = (name: RegExp) => readers.flatMap((read) => read(name));
  const prefixes = under(/ marks$/).map(prefixIn);
  const keptIds = new Set<string>();
  for (const text of under(/ (queue|answers|sent|rejected)\//)) {
    JSON.parse(text, (_, value) => (value?.name === "payment.take" ? keptIds.add(value.id) : value));
  }
  // Not those that were refused, because their sender was no longer an Owner.
  for (const text of under(/ (queue|sent)\//)) {
    JSON.parse(text, (key, value) => (key === "payments" ? value.map(({ id }) => keptIds.add(id)) : value));
  }
  const isExcused = ({ id, body }) =>
    lostInRestore.has(id) &&
    !keptIds.has(id) &&
    !prefixes.some((prefix) => prefix === body.receiptPrefix || ownersCopies.get(prefix)?.has(id));
  return new Set(shown.flatMap(({ change }) => (isExcused(change) ? change.id : [])));
}
