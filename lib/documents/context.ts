import { translator, type Translate } from "@/lib/i18n";
import type { Book, BookStore } from "@/lib/store/types";
import { createFormat, type Format } from "@/shared/format";
import type { Cents, Day, Id, Instant } from "@/shared/primitives";
import type { Fact } from "./slip";

/** What every document is worded from. */
export interface DocumentContext extends Pick<Book, "business" | "me" | "members" | "areas" | "clients"> {
  now: Instant;
  today: Day;
  t: Translate;
  format: Format;
}

export function documentContext(store: Pick<BookStore, "book" | "now" | "today">): DocumentContext {
  const { business, me, members, areas, clients } = store.book();
  const wording = { t: translator(business.language), format: createFormat(business) };
  return { business, me, members, areas, clients, now: store.now(), today: store.today(), ...wording };
}

export function moneyFacts({ format }: DocumentContext): (label: string, cents: Cents) => Fact {
  return (label, cents) => ({ label, value: format.money(cents) });
}

/** A member's or an area's name, or nothing when there is none. */
export function nameIn(records: readonly { id: Id; name: string }[], id: Id | undefined): string {
  return records.find((record) => record.id === id)?.name ?? "";
}
