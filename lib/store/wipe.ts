import type { Id } from "@/shared/primitives";
import { Database } from "./database";
import { Outbox } from "./outbox";
import { SENT_PREFIX } from "./sentLog";
import { Vault, type VaultParts } from "./vault";

/**
 * Takes a book off the device, all but its unsent changes and pictures, and says whether any are left. It is safe to
 * repeat. With `resend`, changes count as unsent even if the server once had them.
 */
export async function wipeBook(parts: VaultParts, name: string, resend: boolean): Promise<boolean> {
  const db = new Database(await Vault.open(parts, name));
  const outbox = new Outbox(db);
  const { queue, answers, pictures } = outbox;
  const isQueue = (key: string) => [queue, answers.table].some((table) => key.startsWith(`${table.name}/`));
  await outbox.loadUnsent();

  // Removing comes first, because it works on a full disk.
  if (resend) {
    await db.vault.removeAllBut((key) => isQueue(key) || key.startsWith(SENT_PREFIX) || pictures.holds(key));
    await db.transact(() => outbox.sendAgain());
  }
  await db.vault.removeAllBut((key) => isQueue(key) || pictures.holdsUnsent(key));
  await db.transact(() => outbox.forgetAnswered());

  const anyLeft = queue.size + pictures.unsent.size > 0;
  if (!anyLeft) await Vault.erase(parts, name);
  return anyLeft;
}

/** Makes unsent changes name their author by a new member id, so that the cash still counts as theirs. */
export async function reassignQueue(parts: VaultParts, name: string, formerId: Id, memberId: Id): Promise<void> {
  const db = new Database(await Vault.open(parts, name));
  const { queue } = new Outbox(db);
  await queue.load();
  await db.transact(() => {
    for (const queued of queue.all()) {
      queue.put(JSON.parse(JSON.stringify(queued), (_, value) => (value === formerId ? memberId : value)));
    }
  });
}
