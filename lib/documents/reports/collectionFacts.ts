import { moneyFacts, type DocumentContext } from "@/lib/documents/context";
import type { Column } from "@/lib/documents/report";
import { present, type Fact } from "@/lib/documents/slip";
import type { CollectionSummary, Sums } from "./collections";
import { sumOf, amountColumns } from "./frame";
import { splitColumns } from "./history";

// The Reports screen and the PDF both show what is worded here, so they cannot differ.

/** What was collected, and then its parts. */
export function collectedFigures(context: DocumentContext, { totals }: CollectionSummary): Fact[] {
  const { t } = context;
  const money = moneyFacts(context);
  return present([
    money(t("reports.collections.collected"), totals.collected),
    money(t("terms.principal"), totals.principal),
    money(t("terms.interest"), totals.interest),
    totals.charges > 0 && money(t("documents.charges"), totals.charges),
    totals.credit > 0 && money(t("documents.receipt.credit"), totals.credit),
  ]);
}

export function summaryLists(
  context: DocumentContext,
  { totals, balance }: CollectionSummary,
): { title: string; facts: Fact[] }[] {
  const { t } = context;
  const money = moneyFacts(context);
  const settled = totals.settledPrincipal;
  return [
    {
      title: t("reports.balance.title"),
      facts: present([
        money(t("reports.balance.opening"), balance.opening),
        money(t("reports.balance.lent"), balance.lent),
        money(t("reports.balance.repaid"), settled - balance.repaid),
        settled > 0 && money(t("reports.balance.settled"), -settled),
        balance.lost > 0 && money(t("reports.balance.lost"), -balance.lost),
        { ...money(t("reports.balance.closing"), balance.closing), strong: true },
      ]),
    },
    {
      title: t("reports.collections.money"),
      facts: present([
        money(t("reports.collections.inCash"), totals.collected - totals.byTransfer),
        money(t("reports.collections.byTransfer"), totals.byTransfer),
        money(t("reports.collections.handedOver"), totals.handedOver),
        totals.refunded > 0 && money(t("reports.collections.refunded"), totals.refunded),
        totals.renewedIncome > 0 && money(t("reports.collections.renewedIncome"), totals.renewedIncome),
      ]),
    },
  ];
}

type NamedTotals = Sums & { name: string };

export interface TotalsTable {
  title: string;
  items: NamedTotals[];
  columns: Column<NamedTotals>[];
}

export function totalsTables(context: DocumentContext, { byCollector, byDay }: CollectionSummary): TotalsTable[] {
  const { t, format } = context;
  const table = (title: string, heading: string, items: NamedTotals[]): TotalsTable => ({
    title,
    items,
    columns: [
      { heading, holds: "words", cell: ({ name }) => name, total: t("terms.total") },
      {
        heading: t("reports.collections.payments"),
        holds: "figure",
        cell: ({ paymentCount }) => format.number(paymentCount),
        total: format.number(sumOf(items, ({ paymentCount }) => paymentCount)),
      },
      amountColumns(context, items)(t("reports.collections.collected"), ({ collected }) => collected),
      ...splitColumns(context, items),
    ],
  });
  const collectors = byCollector.map((totals) => ({ ...totals, name: totals.member.name }));
  const days = byDay.map((totals) => ({ ...totals, name: format.day(totals.day) }));
  if (days.length === 0) return [];
  return [
    table(t("reports.collections.byCollector"), t("terms.collector"), collectors),
    table(t("reports.collections.byDay"), t("terms.date"), days),
  ];
}
