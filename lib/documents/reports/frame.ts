import type { DocumentContext } from "@/lib/documents/context";
import type { Block, Column, Report } from "@/lib/documents/report";
import { present } from "@/lib/documents/slip";
import { formatCents } from "@/shared/format/numbers";
import type { Cents } from "@/shared/primitives";

type Optional<Value> = Value | false | undefined;

export function joined(parts: Optional<string>[], separator: " · " | "\n" = " · "): string {
  return parts.filter(Boolean).join(separator);
}

/** Puts a report's content on the business's letterhead. */
export function framed(
  { business, me, now, t, format }: DocumentContext,
  content: Pick<Report, "title" | "subtitle" | "fileName"> & { blocks: Optional<Block>[] },
): Report {
  return {
    ...content,
    blocks: present(content.blocks),
    business: business.name,
    logoKey: business.logoKey,
    footnote: joined([
      t("reports.amountsIn", { symbol: business.currencySymbol }),
      t("reports.madeOn", { moment: format.dateTime(now), name: me.name }),
    ]),
    pageLabel: (page, pages) => t("reports.page", { page, pages }),
  };
}

export function sumOf<Item>(items: readonly Item[], value: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + value(item), 0);
}

/** Items with the same key keep their order. */
export function sortedBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((one, other) => (one.key < other.key ? -1 : one.key > other.key ? 1 : 0))
    .map(({ item }) => item);
}

/** Makes columns of amounts that end in their sum over `items`. */
export function amountColumns<Item>(
  { business, format }: DocumentContext,
  items: readonly Item[],
): (heading: string, cents: (item: Item) => Cents) => Column<Item> {
  return (heading, cents) => {
    // Cents are hidden in all of a column or in none of it, or its digits would not line up.
    const whole = business.hideZeroCents && items.every((item) => cents(item) % 100 === 0);
    const worded = (amount: Cents): string => formatCents(amount, format.language, whole);
    return { heading, holds: "figure", cell: (item) => worded(cents(item)), total: worded(sumOf(items, cents)) };
  };
}
