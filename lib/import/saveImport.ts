import type { Progress } from "@/lib/documents/progress";
import { nextRouteOrder } from "@/lib/route/order";
import type { Book, BookStore } from "@/lib/store/types";
import { grantDraft, grantsNeeded } from "@/lib/team/assignments";
import type { Draft } from "@/shared/changes";
import type { Id } from "@/shared/primitives";
import { ROUTE_ORDER_STEP, type ImportBatch } from "@/shared/records";
import { derivedId } from "@/shared/rules/derivedId";
import { placingOf, type CollectorChoices } from "./placing";
import type { PreviewRow } from "./preview";
import { totalsOf } from "./totals";

const ROWS_PER_SAVE = 100;
/** The preference that holds the id of an import from its first save until its last. */
const UNFINISHED = "unfinishedImport";

export interface ImportJob {
  fileName: string;
  rows: readonly PreviewRow[];
  collectors: CollectorChoices;
}

/** Saves the new rows a batch at a time. After an interruption, the same file's preview leaves out those already in. */
export async function saveImport(
  store: BookStore,
  { fileName, rows, collectors }: ImportJob,
  progress: Progress,
): Promise<void> {
  const book = store.book();
  const today = store.today();
  // The same file continues the same import, so that one undo takes it all back.
  const importId = derivedId("import", rows.map((row) => (row.loan ?? row.client).id).join());
  const { newClients: clientCount, newLoans: loanCount } = totalsOf(rows);
  const { newAreas, byClient } = placingOf(rows, book, collectors);

  let drafts: Draft[] = [
    ...newAreas.map((body): Draft => ({ name: "area.save", body })),
    ...grantsNeeded([...byClient.values()], book.members).map(grantDraft),
  ];
  if (!book.imports.some(({ id, undoneAt }) => id === importId && !undoneAt)) {
    drafts.unshift({
      name: "import.start",
      body: { id: importId, fileName: fileName.slice(-255), clientCount, loanCount },
    });
  }

  const firstOrder = nextRouteOrder(book.clients.values());
  const created = new Set<Id>();
  const waiting = rows.filter((row) => row.isNew);
  if (waiting.length > ROWS_PER_SAVE) await store.setPreference(UNFINISHED, importId);
  for (const [index, { client, loan }] of waiting.entries()) {
    const { isNew, area, collector, ...details } = client;
    if (isNew && !created.has(client.id)) {
      const routeOrder = firstOrder + created.size * ROUTE_ORDER_STEP;
      drafts.push({ name: "client.create", body: { ...details, ...byClient.get(client.id), routeOrder, importId } });
      created.add(client.id);
    }
    if (loan) {
      const { id, terms, dueDates, paid } = loan;
      const alreadyPaid = paid > 0 ? { amount: paid, day: today } : undefined;
      drafts.push({ name: "loan.create", body: { id, clientId: client.id, terms, dueDates, alreadyPaid, importId } });
    }
    if ((index + 1) % ROWS_PER_SAVE === 0 || index + 1 === waiting.length) {
      await store.save(drafts);
      drafts = [];
      progress((index + 1) / waiting.length);
    }
  }
  if (unfinishedImportOf(store.book())) await forgetUnfinished(store);
}

export const latestFirst = (imports: readonly ImportBatch[]): ImportBatch[] =>
  [...imports].sort((one, other) => other.createdAt.localeCompare(one.createdAt));

/** The import that this device began and did not finish. */
export function unfinishedImportOf({ imports, preferences }: Book): ImportBatch | undefined {
  return imports.find(({ id, undoneAt }) => id === preferences[UNFINISHED] && !undoneAt);
}

export const forgetUnfinished = (store: BookStore): Promise<void> => store.setPreference(UNFINISHED, null);
