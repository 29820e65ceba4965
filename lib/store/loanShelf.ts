import { digestLoan } from "@/shared/digest";
import type { Day, Id } from "@/shared/primitives";
import type { Client } from "@/shared/records";
import { cardPacking } from "./cardPacking";
import type { Database } from "./database";
import { Folders, isFile, type Folder } from "./folders";
import { isLive, spanOf, type LoanCard } from "./loanCard";
import { Table } from "./table";
import { groupOf, TotalsDifference } from "./totalsDifference";
import type { TotalsShelf } from "./totalsShelf";

/** Loan folders, and the caches worked out from them: a card for each loan, and its share of the day totals. */
export class LoanShelf {
  readonly folders: Folders;
  readonly live: Table<LoanCard>;
  /** While the caches are rebuilt, the loans that have not been replayed yet. */
  readonly uncounted = new Set<Id>();
  private readonly archive: Table<LoanCard>;
  private readonly changedClients = new Set<Id>();

  constructor(
    private readonly db: Database,
    private readonly totals: TotalsShelf,
    private readonly clientOf: (id: Id) => Client | undefined,
    private readonly today: () => Day,
  ) {
    this.live = new Table<LoanCard>(db, "live", ({ id }) => id, 100, cardPacking);
    this.archive = new Table<LoanCard>(db, "archive", ({ id }) => id, 200, cardPacking);
    this.folders = new Folders(db, (id) => !this.archive.loaded || this.cardOf(id) !== undefined);
  }

  async cards(): Promise<LoanCard[]> {
    await this.archive.load();
    return this.live.all().concat(this.archive.all());
  }

  async idsOfClients(clientIds: Iterable<Id>): Promise<Id[]> {
    const wanted = new Set<Id | undefined>(clientIds);
    if (wanted.size === 0) return [];
    return (await this.cards()).filter(({ clientId }) => wanted.has(clientId)).map(({ id }) => id);
  }

  noteClient(id: Id, before: Client | undefined, after: Client | undefined): void {
    const standing = (client?: Client) => client && `${groupOf(client)}${Boolean(client.deletedAt)}`;
    if (standing(before) !== standing(after)) this.changedClients.add(id);
  }

  /** Brings the caches up to date with what the transaction has changed so far, and with the loans named. */
  async refresh(loanIds: readonly Id[] = []): Promise<void> {
    const befores = this.folders.writeEdits();
    const ids = [...new Set([...befores.keys(), ...loanIds, ...(await this.idsOfClients(this.changedClients))])];
    this.changedClients.clear();
    if (ids.length === 0) return;

    // A payment on an open loan passes both of these without reading the archive.
    if (ids.some((id) => !this.live.get(id))) await this.archive.load();
    const difference = new TotalsDifference();
    const today = this.today();
    const folders = await this.folders.read(ids);
    const cards = ids.map((id, index) =>
      this.replay(id, befores.get(id) ?? folders[index], folders[index], difference),
    );
    if (cards.some((card) => card && !isLive(card, today))) await this.archive.load();
    ids.forEach((id, index) => this.file(id, cards[index], today));
    await this.totals.apply(difference);
  }

  async archiveQuietLoans(): Promise<void> {
    await this.archive.load();
    const today = this.today();
    for (const card of this.live.all()) if (!isLive(card, today)) this.file(card.id, card, today);
  }

  private cardOf(id: Id): LoanCard | undefined {
    return this.live.get(id) ?? this.archive.get(id);
  }

  private replay(id: Id, before: Folder, folder: Folder, difference: TotalsDifference): LoanCard | undefined {
    const digest = isFile(folder) ? digestLoan(folder) : undefined;
    if (this.uncounted.delete(id)) this.db.onUndo(() => this.uncounted.add(id));
    else if (isFile(before)) {
      const { totals } = (before === folder && digest) || digestLoan(before);
      difference.add(totals, this.cardOf(id)?.group ?? groupOf(undefined), -1);
    }

    const { loan, entries } = folder;
    if (!loan || !digest) return entries.length > 0 ? { id, span: spanOf(folder) } : undefined;
    const client = this.clientOf(loan.clientId);
    difference.add(digest.totals, groupOf(client), 1);
    return {
      id,
      clientId: loan.clientId,
      importId: loan.importId,
      group: client && groupOf(client),
      span: spanOf(folder),
      summary: client && !client.deletedAt && !loan.deletedAt ? digest.summary : undefined,
    };
  }

  private file(id: Id, card: LoanCard | undefined, today: Day): void {
    const home = card && (isLive(card, today) ? this.live : this.archive);
    for (const table of [this.live, this.archive]) {
      if (card && table === home) table.put(card);
      else table.delete(id);
    }
  }
}
