import type { DocumentContext } from "@/lib/documents/context";
import type { Block, Column, Report } from "@/lib/documents/report";
import { present } from "@/lib/documents/slip";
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

/** Makes columns of amounts that end in their sum over `items`. */
export function summedColumns<Item>(
  { format }: DocumentContext,
  items: readonly Item[],
): (heading: string, cents: (item: Item) => Cents) => Column<Item> {
  return (heading, cents) => ({
    heading,
    holds: "figure",
    cell: (item) => format.amount(cents(item)),
    total: format.amount(sumOf(items, cents)),
  });
}
