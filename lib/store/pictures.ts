import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import type { Change } from "@/shared/changes";
import type { Id } from "@/shared/primitives";
import type { Database } from "./database";
import { Table } from "./table";
import type { Picture } from "./types";

export interface UnsentPicture {
  key: Id;
  changeId: Id;
  /** For a signature, the loan that was paid. */
  loanId?: Id;
}

interface StoredPicture {
  type: Picture["type"];
  base64: string;
}

const PREFIX = "picture/";

export function pictureOf({ id: changeId, name, body }: Change): UnsentPicture | undefined {
  if (name === "payment.take" && body.signatureKey) return { key: body.signatureKey, changeId, loanId: body.loanId };
  if (name === "business.edit" && body.patch.logoKey) return { key: body.patch.logoKey, changeId };
  return undefined;
}

/** Signatures and the logo: those waiting to go up, and those kept so that receipts show them offline. */
export class Pictures {
  readonly unsent: Table<UnsentPicture>;

  constructor(private readonly db: Database) {
    this.unsent = new Table<UnsentPicture>(db, "uploads", ({ key }) => key);
  }

  async find(key: Id): Promise<Picture | undefined> {
    const [stored] = await this.db.read<StoredPicture>([PREFIX + key]);
    return stored && { type: stored.type, bytes: fromBase64(stored.base64) };
  }

  keep(key: Id, { type, bytes }: Picture): void {
    this.db.write(PREFIX + key, (): StoredPicture => ({ type, base64: toBase64(bytes) }));
  }

  forgetUnlessUnsent(key: Id): void {
    if (!this.unsent.get(key)) this.db.remove(PREFIX + key);
  }

  holds(storageKey: string): boolean {
    return storageKey.startsWith(PREFIX) || this.holdsUnsent(storageKey);
  }

  holdsUnsent(storageKey: string): boolean {
    if (storageKey.startsWith(`${this.unsent.name}/`)) return true;
    return storageKey.startsWith(PREFIX) && this.unsent.get(storageKey.slice(PREFIX.length)) !== undefined;
  }
}
