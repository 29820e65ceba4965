import { shallow } from "zustand/vanilla/shallow";
import type { LoanSummary } from "@/shared/digest";
import type { Id } from "@/shared/primitives";
import type { Client } from "@/shared/records";
import type { Replica } from "./replica";
import type { Book } from "./types";

/** Works a value out again only when its source has changed. */
function following<Value>(source: { version: number }, derive: (previous?: Value) => Value): () => Value {
  let last: { version: number; value: Value } | undefined;
  return () => {
    if (last?.version !== source.version) last = { version: source.version, value: derive(last?.value) };
    return last.value;
  };
}

/** The same, and the value keeps its identity when the change was to something else. */
function followingStably<Value>(source: { version: number }, derive: () => Value): () => Value {
  return following<Value>(source, (previous) => {
    const value = derive();
    return previous && shallow(previous, value) ? previous : value;
  });
}

const standing = ({ deletedAt }: { deletedAt?: string }) => deletedAt === undefined;
const byName = (a: { name: string }, b: { name: string }) => a.name.localeCompare(b.name);

/** Returns a function that makes the immutable Book which screens read. */
export function snapshotsOf(replica: Replica): () => Book {
  const { shelves, outbox } = replica;
  const { small, clients: clientRows, loans: loanShelf, cash } = shelves;

  const members = followingStably(small, () => shelves.all("member").sort(byName));
  const areas = followingStably(small, () => shelves.all("area").filter(standing).sort(byName));
  const holidays = followingStably(small, () =>
    shelves
      .all("holiday")
      .filter(standing)
      .sort((a, b) => (a.date < b.date ? -1 : 1)),
  );
  const holidayDays = followingStably(small, () => holidays().map(({ date }) => date));
  const restWeekdays = followingStably(small, () => replica.business().restWeekdays);
  const calendar = followingStably(small, () => ({ holidays: holidayDays(), restWeekdays: restWeekdays() }));
  const held = followingStably(small, () => shelves.all("held").filter(({ status }) => status === "waiting"));
  const notices = followingStably(small, () => shelves.all("notice"));
  const imports = followingStably(small, () => shelves.all("import"));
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

  const queued = following(outbox.queue, () => outbox.unsent());
  const unsent = followingStably(outbox.queue, () => queued().map(({ change }) => change));
  const unsentIds = followingStably(outbox.queue, () => new Set(queued().flatMap(({ ids }) => ids)));
  const rejected = following(outbox.rejected, () => outbox.rejected.all());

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
    complete: replica.marks.value.copied === "everything",
    preferences: replica.preferences.value,
    revision: shelves.version + outbox.rejected.version,
  });
}
