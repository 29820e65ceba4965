import type { Change } from "@/shared/changes";
import type { Id, Position } from "@/shared/primitives";
import { RefusalError, type Refusal } from "@/shared/rules";
import { isFile } from "./folders";
import { cashLines, scanLoans, standingFiles } from "./reading";
import type { Replica } from "./replica";
import { requeueRejected, saveDrafts } from "./saving";
import type { BookStore, Picture } from "./types";
import { finishRebuild } from "./upkeep";

export interface StoreSurroundings {
  newId(): Id;
  /** Answers at once, with whatever is known. */
  position(): Position | undefined;
  /** Why nothing may be saved just now. */
  blockedBy(): Refusal | undefined;
  fetchPicture(key: Id): Promise<Picture>;
  onQueued(): void;
}

/** A second tap can come after the first one's change has been sent and has left the queue. */
const SAVES_REMEMBERED = 200;

/** The replica as screens use it. */
export function bookStoreOf(replica: Replica, around: StoreSurroundings): BookStore {
  const { shelves, outbox, totals } = replica;
  const { loans, cash } = shelves;
  let savedLately: Change[] = [];

  const save: BookStore["save"] = async (drafts, pictures = {}) => {
    const blockedBy = around.blockedBy();
    if (blockedBy) throw new RefusalError(blockedBy);
    const named = drafts.map((draft) => ({ ...draft, id: draft.id ?? around.newId() }));

    const changes = await replica.transact(async () => {
      const before = savedLately;
      const saved = (id: Id) => outbox.queue.get(id)?.change ?? before.find((change) => change.id === id);
      const fresh = new Map(named.filter(({ id }) => !saved(id)).map((draft) => [draft.id, draft]));
      const made = await saveDrafts(replica, [...fresh.values()], pictures, around.position());
      savedLately = [...before, ...made].slice(-SAVES_REMEMBERED);
      replica.db.onUndo(() => (savedLately = before));
      return named.flatMap(({ id }) => saved(id) ?? []);
    });
    around.onQueued();
    return changes;
  };

  const fromCaches = async <Result>(read: () => Promise<Result>): Promise<Result> => {
    await finishRebuild(replica);
    return replica.view(read);
  };

  return {
    book() {
      if (!replica.book) throw new Error("The book's first copy has not come yet");
      return replica.book;
    },
    subscribe: replica.subscribe,
    now: replica.now,
    today: replica.today,
    newId: around.newId,

    save,
    retryRejected: (changeIds) => requeueRejected(replica, changeIds).then(around.onQueued),
    forgetRejected: (changeIds) => replica.transact(() => changeIds.forEach((id) => outbox.rejected.delete(id))),
    setPreference: (name, value) => replica.transact(() => replica.preferences.update({ [name]: value })),

    client: (clientId) => shelves.clients.get(clientId),
    loanFile: (loanId) => replica.view(async () => (await loans.folders.read([loanId])).find(isFile)),
    loanFilesOf: (clientId) =>
      replica.view(async () => standingFiles(await loans.folders.read(await loans.idsOfClients([clientId])))),
    allLoans: () => fromCaches(async () => (await loans.cards()).flatMap(({ summary }) => summary ?? [])),
    scanLoans: (range, visit) => scanLoans(replica, range, visit),
    dayTotals: (range) => fromCaches(() => totals.days(range)),
    totalsBefore: (day) => fromCaches(() => totals.before(day)),
    cashLines: (range) => cashLines(replica, range),
    cashHeadings: (range) =>
      replica.view(async () => {
        const { entries, closes } = await cash.within(range);
        return { entries, closes };
      }),
    cashRecords: (range) =>
      replica.view(async () => {
        const { entries, closes } = await cash.within(range);
        return { entries, closes: await cash.withLines(closes) };
      }),
    async picture(key) {
      const kept = await replica.view(() => outbox.pictures.find(key));
      if (kept) return kept;
      const fetched = await around.fetchPicture(key).catch(() => undefined);
      // A full disk need not keep a picture off the screen.
      if (fetched) await replica.transact(() => outbox.pictures.keep(key, fetched)).catch(() => {});
      return fetched;
    },
  };
}
