import type { Connection } from "@/lib/api/connection";
import { createApi } from "@/lib/api/createApi";
import { isApiError } from "@/lib/api/errors";
import { openReplica } from "@/lib/store/upkeep";
import { Vault } from "@/lib/store/vault";
import { reassignQueue, wipeBook } from "@/lib/store/wipe";
import { checkEpoch, pushChanges, pushPictures } from "@/lib/sync/push";
import { vaultNameOf, type Account, type KeptBook } from "./account";
import type { DeviceParts } from "./parts";

/** Looks after the books on this device that are not open: sends what they still hold, and wipes them. */
export class ClosedBooks {
  private readonly settled = new Set<string>();

  constructor(
    private readonly parts: DeviceParts,
    private readonly account: Account,
    private readonly connection: Connection,
  ) {}

  private async wipe(book: KeptBook): Promise<void> {
    await this.account.noteBook({ ...book, holds: "wiping" });
    const anyLeft = await wipeBook(this.parts, vaultNameOf(book), Boolean(book.resendCash));
    await (anyLeft ? this.account.noteBook({ ...book, holds: "queue" }) : this.account.forgetBook(book));
  }

  /** One that fails stays marked. It is tried again at the next start, and before it is opened. */
  async finishWipes(): Promise<void> {
    for (const book of this.account.remembered.books) {
      if (book.holds === "wiping") await this.wipe(book).catch(() => {});
    }
  }

  async erase(which: (book: KeptBook) => boolean): Promise<void> {
    for (const book of this.account.remembered.books.filter(which)) {
      await Vault.erase(this.parts, vaultNameOf(book));
      await this.account.forgetBook(book);
    }
  }

  async beforeOpening(book: KeptBook): Promise<void> {
    const name = vaultNameOf(book);
    const known = this.account.bookNamed(name);
    // Someone invited anew, after a restore lost them or they deleted their account, is another member.
    const formerId = known?.memberId === book.memberId ? undefined : known?.memberId;
    if (known && (known.holds === "wiping" || formerId)) await this.wipe(known);
    if (formerId) await reassignQueue(this.parts, name, formerId, book.memberId);
    await this.account.noteBook(book);
    this.settled.delete(name);
  }

  /** Sends the book's queue. If its member has lost the job it is then wiped, whether or not that worked. */
  async settle(book: KeptBook, isMember: boolean, signal: AbortSignal): Promise<void> {
    const name = vaultNameOf(book);
    if (book.holds === "wiping") return this.wipe(book);
    const mustGo = !isMember && book.holds === "book";
    if (this.settled.has(name) && !mustGo) return;

    const failure = await this.sendQueue(book, signal).catch((error: unknown) => error);
    if (signal.aborted) return;
    // A former member may still push. One who may not was lost in a restore, or their business is deleted.
    const isUnknown = isApiError(failure, "membershipEnded");
    const resendCash = isUnknown ? book.resendCash : Boolean(failure);
    if (mustGo || (!failure && book.holds === "queue")) await this.wipe({ ...book, resendCash });
    else if (!failure) await this.account.noteBook({ ...book, resendCash: undefined });
    if (failure && !isUnknown) throw failure;
    this.settled.add(name);
  }

  private async sendQueue(book: KeptBook, signal: AbortSignal): Promise<void> {
    const replica = await openReplica(this.parts, vaultNameOf(book), book, () => this.parts.clock.now());
    const api = createApi(this.connection, { ...book, deviceId: () => replica.marks.value.device?.id });
    try {
      await checkEpoch(replica, api, signal);
      await pushChanges(replica, api, signal);
      await pushPictures(replica, api, signal);
    } finally {
      await replica.db.close();
    }
  }
}
