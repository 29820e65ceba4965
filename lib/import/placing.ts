import { can } from "@/shared/permissions";
import type { Id } from "@/shared/primitives";
import type { Area, Client, Member } from "@/shared/records";
import { derivedId } from "@/shared/rules/derivedId";
import { keyOf, wordsOf } from "./cells";
import type { PreviewRow } from "./preview";

export interface NamedCollector {
  key: string;
  name: string;
  /** Set when exactly one member has that e-mail address or those names. */
  memberId?: Id;
}

/** The user's choice of member for each collector's key, with null for nobody. */
export type CollectorChoices = Readonly<Record<string, Id | null>>;

function newClientsOf(rows: readonly PreviewRow[]): PreviewRow["client"][] {
  return [...new Set(rows.map((row) => row.client))].filter((client) => client.isNew);
}

/** The first spelling of each name, by its key. */
function distinct(names: (string | undefined)[]): Map<string, string> {
  const spellings = new Map<string, string>();
  for (const name of new Set(names)) if (name && !spellings.has(keyOf(name))) spellings.set(keyOf(name), name);
  return spellings;
}

export interface Placing {
  collectors: NamedCollector[];
  newAreas: Pick<Area, "id" | "name">[];
  byClient: Map<Id, Pick<Client, "areaId" | "collectorId">>;
}

/** Where the file's new clients go. Clients that the book already has stay where they are. */
export function placingOf(
  rows: readonly PreviewRow[],
  book: { business: { id: Id }; areas: readonly Area[]; members: readonly Member[] },
  choices: CollectorChoices,
): Placing {
  // A collector sees clients only through an area, so a book with no areas gets one named after each collector.
  const clients = newClientsOf(rows).map(({ id, area, collector }) => ({ id, collector, area: area ?? collector }));
  const areaIds = new Map(book.areas.map((area) => [keyOf(area.name), area.id]));
  const newAreas: Placing["newAreas"] = [];
  for (const [key, name] of distinct(clients.map((client) => client.area))) {
    const id = areaIds.get(key) ?? derivedId(book.business.id, "area", key);
    areaIds.set(key, id);
    if (!book.areas.some((area) => area.id === id)) newAreas.push({ id, name });
  }

  const team = book.members.filter((member) => can(member, "collect"));
  const collectors = Array.from(distinct(clients.map((client) => client.collector)), ([key, name]) => {
    const exact = team.filter((member) => keyOf(member.name) === key || member.email === name.toLowerCase());
    const matches =
      exact.length > 0
        ? exact
        : team.filter((member) => key.split(" ").every((word) => wordsOf(member.name).includes(word)));
    const memberId = Object.hasOwn(choices, key)
      ? (choices[key] ?? undefined)
      : matches.length === 1
        ? matches[0].id
        : undefined;
    return { key, name, memberId };
  });
  const memberIds = new Map(collectors.map(({ key, memberId }) => [key, memberId]));

  const names = new Set(clients.flatMap(({ area = "", collector = "" }) => [area, collector]));
  const keys = new Map(Array.from(names, (name) => [name, keyOf(name)]));
  const byClient: Placing["byClient"] = new Map();
  for (const { id, area, collector } of clients) {
    byClient.set(id, {
      areaId: area && areaIds.get(keys.get(area) ?? ""),
      collectorId: collector && memberIds.get(keys.get(collector) ?? ""),
    });
  }
  return { collectors, newAreas, byClient };
}
