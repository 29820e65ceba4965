import type { Connection } from "@/lib/api/connection";
import { createApi } from "@/lib/api/createApi";
import { isApiError } from "@/lib/api/errors";
import { openReplica, RESEND_MS } from "@/lib/store/upkeep";
import { Vault } from "@/lib/store/vault";
import { wipeBook } from "@/lib/store/wipe";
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
    const known = this.account.bookNamed(vaultNameOf(book));
    // Someone who deleted their account and was invited again is a new member, with a new scope.
    if (known && (known.holds === "wiping" || known.memberId !== book.memberId)) await this.wipe(known);
    await this.account.noteBook(book);
    this.settled.delete(vaultNameOf(book));
  }

  /** Sends the book's queue. If its member has lost the job it is then wiped, whether or not that worked. */
  async settle(book: KeptBook, isMember: boolean, signal: AbortSignal): Promise<void> {
    const name = vaultNameOf(book);
    if (book.holds === "wiping") return this.wipe(book);
    const mustGo = !isMember && book.holds === "book";
    if (this.settled.has(name) && !mustGo) return;

    const failure = await this.sendQueue(book, signal).catch((error: unknown) => error);
    if (signal.aborted) return;
    if (mustGo || (!failure && book.holds === "queue")) await this.wipe({ ...book, resendCash: Boolean(failure) });
    if (isApiError(failure, "membershipEnded")) await this.awaitReturn(name);
    else if (failure) throw failure;
    else this.settled.add(name);
  }

  /** A restored server knows a member again once the Owner's phone has resent the invitation. A deleted business never will. */
  private async awaitReturn(name: string): Promise<void> {
    const book = this.account.bookNamed(name);
    if (!book) return;
    const now = this.parts.clock.now();
    const { unknownSince = now } = book;
    if (now - unknownSince > RESEND_MS) await this.erase((each) => each === book);
    else await this.account.noteBook({ ...book, unknownSince });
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
