import { compareFolded, fold } from "@/lib/search/text";
import type { LoanSummary } from "@/shared/digest";
import type { Id } from "@/shared/primitives";
import type { Client } from "@/shared/records";
import type { Replica } from "./replica";
import type { Book } from "./types";

type Source = { version: number } | (() => unknown);

/** Works a value out again only when the table or the value that it comes from has changed. */
function following<Value>(source: Source, derive: (previous?: Value) => Value): () => Value {
  let last: { from: unknown; value: Value } | undefined;
  return () => {
    const from = "version" in source ? source.version : source();
    if (!last || last.from !== from) last = { from, value: derive(last?.value) };
    return last.value;
  };
}

/** The same for a list, which keeps its identity when the change was to something else. */
function followingList<Item>(source: Source, derive: () => Item[]): () => Item[] {
  return following<Item[]>(source, (previous) => {
    const items = derive();
    return previous?.length === items.length && items.every((item, at) => item === previous[at]) ? previous : items;
  });
}

const standing = ({ deletedAt }: { deletedAt?: string }) => deletedAt === undefined;
/** Puts "Zone 2" before "Zone 10". Loading the collator would slow start-up. */
const sortKey = (name: string) => fold(name).replace(/\d+/g, (digits) => digits.padStart(9, "0"));
const byName = (a: { name: string }, b: { name: string }) => compareFolded(sortKey(a.name), sortKey(b.name));

/** Returns a function that makes the immutable Book which screens read. */
export function snapshotsOf(replica: Replica): () => Book {
  const { shelves, outbox } = replica;
  const { small, clients: clientRows, loans: loanShelf, cash } = shelves;

  const members = followingList(small, () => shelves.all("member").sort(byName));
  const areas = followingList(small, () => shelves.all("area").filter(standing).sort(byName));
  const holidays = followingList(small, () =>
    shelves
      .all("holiday")
      .filter(standing)
      .sort((a, b) => (a.date < b.date ? -1 : 1)),
  );
  const holidayDays = followingList(small, () => holidays().map(({ date }) => date));
  const restWeekdays = followingList(small, () => replica.business().restWeekdays);
  const daysOff = followingList(small, () => [holidayDays(), restWeekdays()]);
  const calendar = following(daysOff, () => ({ holidays: holidayDays(), restWeekdays: restWeekdays() }));
  const held = followingList(small, () => shelves.all("held").filter(({ status }) => status === "waiting"));
  const notices = followingList(small, () => shelves.all("notice"));
  const imports = followingList(small, () => shelves.all("import"));
  const unconfirmedCloses = following(cash.unconfirmed, () => cash.unconfirmed.all());

  const clients = following(clientRows, () => {
    const byId = new Map<Id, Client>();
    for (const client of clientRows.all()) if (standing(client)) byId.set(client.id, client);
    return byId;
  });
  const loans = following(loanShelf.live, () => {
    const byId = new Map<Id, LoanSummary>();
    for (const { id, summary } of loanShelf.live.all()) if (summary) byId.set(id, summary);
    return byId;
  });

  const queued = followingList(outbox, () => outbox.unsent());
  const unsent = following(queued, () => queued().map(({ change }) => change));
  const unsentIds = following(queued, () => {
    const all = new Set<Id>();
    for (const { ids } of queued()) for (const id of ids) all.add(id);
    return all;
  });
  const rejected = following(outbox.rejected, () => outbox.rejected.all());
  const isComplete = () => replica.marks.value.copied === "everything";

  return () => ({
    business: replica.business(),
    me: replica.me(),
    members: members(),
    areas: areas(),
    holidays: holidays(),
    calendar: calendar(),
    clients: clients(),
    loans: loans(),
    held: held(),
    unconfirmedCloses: unconfirmedCloses(),
    notices: notices(),
    imports: imports(),
    unsent: unsent(),
    unsentIds: unsentIds(),
    unsentPictures: outbox.pictures.unsent.size,
    rejected: rejected(),
    complete: isComplete(),
    preferences: replica.preferences.value,
    // A copy's last page can be empty.
    revision: shelves.version + outbox.rejected.version + Number(isComplete()),
  });
}
