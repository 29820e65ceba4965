import { Mutex } from "async-mutex";
import { Connection, type ConfigNews } from "@/lib/api/connection";
import { createApi } from "@/lib/api/createApi";
import type { Api } from "@/lib/api/types";
import { StorageError } from "@/lib/store/errors";
import { Lane } from "@/lib/sync/lane";
import { SYNC_STARTING } from "@/lib/sync/types";
import type { Id } from "@/shared/primitives";
import type { Me } from "@/shared/protocol";
import { Account, vaultNameOf, worksIn, type KeptBook } from "./account";
import { ClosedBooks } from "./closedBooks";
import { openBook, type OpenBook } from "./openBook";
import type { DeviceParts } from "./parts";
import { configFor } from "./remoteConfig";
import type { Session, SessionEnd, SessionState } from "./types";

/** Someone with no business is probably waiting for an invitation. */
const REVIEW_MS = { withoutBusiness: 15_000, otherwise: 5 * 60_000 };

/** Moves the session between its phases. Everything here but `move` is called inside a move, one at a time. */
export class Phases {
  readonly api: Api;
  /** Keeps `me` fresh, and settles the books that are not open. */
  readonly review: Lane;
  book?: OpenBook;
  private stored?: { account: Account; closedBooks: ClosedBooks };
  private readonly connection: Connection;
  private readonly moves = new Mutex();

  constructor(
    private readonly parts: DeviceParts,
    private readonly session: Session,
    onConfigNews: (news: ConfigNews) => void,
  ) {
    const current = () => this.stored?.account.tokens;
    this.connection = new Connection(
      parts.http,
      {
        current,
        replace: async (old, renewed) => (current() === old ? this.account.keepTokens(renewed) : undefined),
        refused: (tokens, why) => this.moveUnasked(async () => (current() === tokens ? this.leave(why) : undefined)),
      },
      onConfigNews,
    );
    this.api = createApi(this.connection);
    this.review = new Lane(parts.clock, (signal) => this.reviewMemberships(signal));
  }

  get account(): Account {
    return this.opened().account;
  }

  get closedBooks(): ClosedBooks {
    return this.opened().closedBooks;
  }

  move<Result>(work: () => Promise<Result>): Promise<Result> {
    // A review can hold the turn while it waits for the network, and what it learns may be out of date after this.
    this.review.restart();
    return this.moves.runExclusive(() => this.orFail(work));
  }

  settled(): Promise<void> {
    return this.moves.waitForUnlock();
  }

  async begin(force: boolean): Promise<void> {
    await this.end({ phase: "starting", failure: undefined });
    const lose = () => this.moveUnasked(() => this.end({ phase: "otherTab" }));
    if (!(await this.parts.lock.take(force, lose))) return this.session.setState({ phase: "otherTab" });

    const account = await Account.open(this.parts);
    this.stored = { account, closedBooks: new ClosedBooks(this.parts, account, this.connection) };
    const { me, config } = account.remembered;
    this.session.setState({ config: configFor(this.parts.appVersion, config) });
    await this.closedBooks.finishWipes();
    if (me && account.tokens) await this.enter(me);
    else this.session.setState({ phase: "signedOut", me: undefined });
  }

  async end(state: Partial<SessionState>): Promise<void> {
    await this.closeBook(state);
    await this.stored?.account.close();
    this.stored = undefined;
  }

  /** Opens the business that is asked for, or the one last used, or any. */
  async enter(me: Me, wanted: Id | undefined = this.account.remembered.businessId): Promise<void> {
    const { parts, account, connection, session } = this;
    const membership = me.memberships.find(({ businessId }) => businessId === wanted) ?? me.memberships.at(0);
    await account.remember({ me, businessId: membership?.businessId });
    if (!membership) return this.closeBook({ phase: "noBusiness", me });

    const { businessId, memberId } = membership;
    const book: KeptBook = { userId: me.user.id, businessId, memberId, holds: "book" };
    if (this.book?.name === vaultNameOf(book)) return session.setState({ me });
    // Someone who was left with no business and has one again need no longer be told.
    if (session.getState().phase === "noBusiness") session.setState({ ended: undefined });
    await this.closeBook({ phase: "starting", me });
    await this.closedBooks.beforeOpening(book);
    const onMembershipEnded = () => this.moveUnasked(() => this.loseMembership(businessId, "membershipEnded"));
    this.book = await openBook(book, { parts, account, connection, session, onMembershipEnded });
  }

  /** The review that follows sends what is unsent, and wipes the book. */
  async loseMembership(businessId: Id, ended?: SessionEnd): Promise<void> {
    const { me } = this.session.getState();
    if (!me) return;
    this.session.setState({ ended });
    await this.enter({ ...me, memberships: me.memberships.filter((each) => each.businessId !== businessId) });
  }

  /** An expired session keeps its books for the same user's next sign-in. Any other ending wipes them. */
  async leave(ended?: SessionEnd): Promise<void> {
    const { me, books } = this.account.remembered;
    const fate: Partial<KeptBook> = ended === "sessionExpired" ? { resend: true } : { holds: "wiping" };
    await this.account.remember({
      me: undefined,
      books: books.map((book) => (book.userId === me?.user.id ? { ...book, ...fate } : book)),
    });
    await this.closeBook({ phase: "signedOut", me: undefined, ended });
    await this.closedBooks.finishWipes();
    await this.account.dropTokens();
  }

  private async closeBook(state: Partial<SessionState>): Promise<void> {
    const closing = this.book?.close();
    this.book = undefined;
    this.session.setState({ store: undefined, businessId: undefined, api: this.api, sync: SYNC_STARTING, ...state });
    await closing;
  }

  private async reviewMemberships(signal: AbortSignal): Promise<number | undefined> {
    const unlessOvertaken = (work: () => Promise<void>) =>
      this.moves.runExclusive(async () => (signal.aborted ? undefined : this.orFail(work)));
    await this.settled();
    if (!this.session.getState().me || this.session.getState().phase === "otherTab") return undefined;
    try {
      const me = await this.api.me(signal);
      await unlessOvertaken(() => this.follow(me));
    } finally {
      await unlessOvertaken(() => this.settleClosedBooks(signal));
    }
    return this.book ? REVIEW_MS.otherwise : REVIEW_MS.withoutBusiness;
  }

  private async follow(me: Me): Promise<void> {
    const { businessId: openId, phase } = this.session.getState();
    if (phase === "failed") return;
    if (openId && !worksIn(me, openId)) this.session.setState({ ended: "membershipEnded" });
    await this.enter(me);
  }

  private async settleClosedBooks(signal: AbortSignal): Promise<void> {
    const { me, books } = this.account.remembered;
    const failures: unknown[] = [];
    for (const book of books) {
      if (book.userId !== me?.user.id || vaultNameOf(book) === this.book?.name) continue;
      try {
        const rejoined = await this.closedBooks.settle(book, me, signal);
        if (rejoined) await this.follow(rejoined);
      } catch (error) {
        failures.push(error);
      }
    }
    if (failures.length > 0) throw failures[0];
  }

  /** If it fails, whatever the server said that caused it will be said again. */
  private moveUnasked(work: () => Promise<void>): void {
    this.move(work).catch(() => {});
  }

  /** A move that breaks half-way must not leave the splash screen up for ever. */
  private async orFail<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      return await work();
    } catch (error) {
      const failure = error instanceof StorageError ? error.fault : "unreadable";
      if (this.session.getState().phase === "starting") this.session.setState({ phase: "failed", failure });
      throw error;
    }
  }

  private opened(): { account: Account; closedBooks: ClosedBooks } {
    if (!this.stored) throw new StorageError("unreadable");
    return this.stored;
  }
}
