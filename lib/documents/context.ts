import { translator, type Translate } from "@/lib/i18n";
import type { Book, BookStore } from "@/lib/store/types";
import { createFormat, type Format } from "@/shared/format";
import type { Cents, Day, Id, Instant, Language } from "@/shared/primitives";
import type { Fact } from "./slip";

/** What every document is worded from. */
export interface DocumentContext extends Pick<Book, "business" | "me" | "members" | "areas"> {
  now: Instant;
  today: Day;
  t: Translate;
  format: Format;
}

// A format is slow to tell its first time of day, and a receipt is worded again at each render.
const formats = new WeakMap<Book["business"], Partial<Record<Language, Format>>>();

function formatOf(business: Book["business"], language: Language): Format {
  const known = formats.get(business) ?? {};
  formats.set(business, known);
  return (known[language] ??= createFormat({ ...business, language }));
}

export function documentContext(
  store: Pick<BookStore, "book" | "now" | "today">,
  language: Language = store.book().business.language,
): DocumentContext {
  const { business, me, members, areas } = store.book();
  const wording = { t: translator(language), format: formatOf(business, language) };
  return { business, me, members, areas, now: store.now(), today: store.today(), ...wording };
}

export function moneyFacts({ format }: DocumentContext): (label: string, cents: Cents) => Fact {
  return (label, cents) => ({ label, value: format.money(cents) });
}

/** A member's or an area's name, or nothing when there is none. */
export function nameIn(records: readonly { id: Id; name: string }[], id: Id | undefined): string {
  return records.find((record) => record.id === id)?.name ?? "";
}
