import { Cell } from "@/lib/store/cell";
import { Database } from "@/lib/store/database";
import { StorageError } from "@/lib/store/errors";
import { Vault } from "@/lib/store/vault";
import type { Id } from "@/shared/primitives";
import type { Me, RemoteConfig, Tokens } from "@/shared/protocol";
import type { DeviceParts, Keychain } from "./parts";

/** One user's store for one business. */
export interface KeptBook {
  userId: Id;
  businessId: Id;
  memberId: Id;
  /** `wiping` is written before a wipe begins, so that one cut short is finished at the next start. */
  holds: "book" | "wiping" | "queue";
  /** The server may have been restored since this book last reached it, so a wipe keeps the changes already sent. */
  resend?: boolean;
}

interface Remembered {
  me?: Me;
  businessId?: Id;
  books: KeptBook[];
  config?: RemoteConfig;
  askedForLocation?: boolean;
}

const VAULT_NAME = "ronda";
const TOKENS = "ronda-tokens";

export function vaultNameOf({ userId, businessId }: Pick<KeptBook, "userId" | "businessId">): string {
  return `${VAULT_NAME}-${userId}-${businessId}`;
}

export function worksIn({ memberships }: Me, businessId: Id): boolean {
  return memberships.some((membership) => membership.businessId === businessId);
}

/** What the device remembers apart from any book: who is signed in, and whose books it holds. */
export class Account {
  private constructor(
    private readonly db: Database,
    private readonly cell: Cell<Remembered>,
    private readonly keychain: Keychain,
    public tokens: Tokens | undefined,
  ) {}

  static async open(parts: DeviceParts): Promise<Account> {
    const db = new Database(await Vault.open(parts, VAULT_NAME));
    const cell = new Cell<Remembered>(db, "account", { books: [] });
    await cell.load();
    try {
      // An iPhone's keychain outlives the app, so tokens with no user are from an earlier installation.
      const tokens = cell.value.me && (await parts.keychain.get(TOKENS));
      return new Account(db, cell, parts.keychain, tokens ? JSON.parse(tokens) : undefined);
    } catch (error) {
      throw new StorageError("unreadable", error);
    }
  }

  get remembered(): Readonly<Remembered> {
    return this.cell.value;
  }

  /** Writes nothing when nothing differs, so that a full disk does not stop the app from opening. */
  remember(patch: Partial<Remembered>): Promise<void> {
    return this.db.transact(() => {
      const { value } = this.cell;
      if (JSON.stringify({ ...value, ...patch }) !== JSON.stringify(value)) this.cell.update(patch);
    });
  }

  bookNamed(name: string): KeptBook | undefined {
    return this.remembered.books.find((book) => vaultNameOf(book) === name);
  }

  noteBook(book: KeptBook): Promise<void> {
    const { books } = this.remembered;
    const known = this.bookNamed(vaultNameOf(book));
    return this.remember({ books: known ? books.map((each) => (each === known ? book : each)) : [...books, book] });
  }

  forgetBook(book: KeptBook): Promise<void> {
    return this.remember({ books: this.remembered.books.filter((each) => vaultNameOf(each) !== vaultNameOf(book)) });
  }

  async keepTokens(tokens: Tokens): Promise<void> {
    await this.keychain.set(TOKENS, JSON.stringify(tokens)).catch((error) => {
      throw new StorageError("unwritable", error);
    });
    this.tokens = tokens;
  }

  async dropTokens(): Promise<void> {
    this.tokens = undefined;
    // Tokens that stay behind are never read again, since no user goes with them.
    await this.keychain.remove(TOKENS).catch(() => {});
  }

  close(): Promise<void> {
    return this.db.close();
  }
}
