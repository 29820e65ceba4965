import type { Connection } from "@/lib/api/connection";
import { createApi } from "@/lib/api/createApi";
import { isApiError } from "@/lib/api/errors";
import type { Replica } from "@/lib/store/replica";
import { openReplica } from "@/lib/store/upkeep";
import { Vault } from "@/lib/store/vault";
import { reassignQueue, wipeBook } from "@/lib/store/wipe";
import { checkEpoch, pushChanges, pushPictures } from "@/lib/sync/push";
import type { Me } from "@/shared/protocol";
import { founderIdOf } from "@/shared/rules/derivedId";
import { vaultNameOf, worksIn, type Account, type KeptBook } from "./account";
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
    const anyLeft = await wipeBook(this.parts, vaultNameOf(book), Boolean(book.resend));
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

  /**
   * Sends the book's queue. If its member has lost the job it is then wiped, whether or not that worked. If it
   * was only a restore that had lost the member, the book stays whole and their memberships are returned.
   */
  async settle(book: KeptBook, me: Me, signal: AbortSignal): Promise<Me | void> {
    const name = vaultNameOf(book);
    if (book.holds === "wiping") return this.wipe(book);
    const isMember = worksIn(me, book.businessId);
    const mustGo = !isMember && book.holds === "book";
    if (this.settled.has(name) && !mustGo) return;

    let failure: unknown;
    try {
      const rejoined = !isMember && (await this.rejoin(book, signal));
      if (rejoined && worksIn(rejoined, book.businessId)) return rejoined;
      await this.sendQueue(book, signal);
    } catch (error) {
      failure = error;
    }
    if (signal.aborted) return;
    // A restore lost the invitation, and the Owner's phone has yet to bring it back.
    const isUnknown = isApiError(failure, "notFound");
    const isDeleted = isApiError(failure, "membershipEnded");
    const isUnanswered = failure !== undefined && !isUnknown && !isDeleted;
    // After a restore, this may be all that is left of the business.
    if (isUnanswered && book.resend) throw failure;

    const resend = isUnknown || isUnanswered;
    if (mustGo || (!failure && book.holds === "queue")) await this.wipe({ ...book, resend });
    else if (!failure) await this.account.noteBook({ ...book, resend: undefined });
    if (isUnanswered) throw failure;
    if (!isUnknown) this.settled.add(name);
  }

  /** Gives a restored server back the user's acceptance or, if they founded it, the business. */
  private async rejoin(book: KeptBook, signal: AbortSignal): Promise<Me> {
    const { businessId, memberId, userId } = book;
    const api = createApi(this.connection);
    try {
      return await api.rejoin(businessId, memberId, signal);
    } catch (error) {
      const isLostFounder = isApiError(error, "notFound") && memberId === founderIdOf(businessId, userId);
      const copy = isLostFounder && book.resend && (await this.whileOpen(book, async (replica) => replica.book));
      if (!copy) throw error;
      const { id, name, currencySymbol, language, timeZone } = copy.business;
      return api.createBusiness({ id, name, currencySymbol, language, timeZone, ownerName: copy.me.name }, signal);
    }
  }

  private sendQueue(book: KeptBook, signal: AbortSignal): Promise<void> {
    return this.whileOpen(book, async (replica) => {
      const api = createApi(this.connection, { ...book, deviceId: () => replica.marks.value.device?.id });
      await checkEpoch(replica, api, signal);
      await pushChanges(replica, api, signal);
      await pushPictures(replica, api, signal);
    });
  }

  private async whileOpen<Result>(book: KeptBook, work: (replica: Replica) => Promise<Result>): Promise<Result> {
    const replica = await openReplica(this.parts, vaultNameOf(book), book, () => this.parts.clock.now());
    try {
      return await work(replica);
    } finally {
      await replica.db.close();
    }
  }
}
