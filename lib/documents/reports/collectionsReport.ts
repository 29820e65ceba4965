import { nameIn, type DocumentContext } from "@/lib/documents/context";
import { tableOf, type Column, type Report, type Table } from "@/lib/documents/report";
import { receiptNumberOf } from "@/shared/records";
import { collectedFigures, summaryLists, totalsTables } from "./collectionFacts";
import type { ClientLine, Collections, Selection } from "./collections";
import { framed, joined, amountColumns } from "./frame";
import { isVoided, remarkOn, splitColumns } from "./history";

/** Says which part of the book a file holds, so that two exports do not get one name. */
export function selectionFileName({ areas, members }: DocumentContext, title: string, selection: Selection): string {
  const { range, areaId, collectorId } = selection;
  return joined([title, range.from, range.to, nameIn(areas, areaId), nameIn(members, collectorId)]);
}

function moneyColumns(context: DocumentContext, lines: ClientLine[]): Column<ClientLine>[] {
  return [
    amountColumns(context, lines)(context.t("terms.amount"), ({ amount }) => amount),
    ...splitColumns(context, lines),
  ];
}

function paymentsTable(context: DocumentContext, payments: ClientLine[]): Table {
  const { t, format, members } = context;
  return tableOf({
    title: t("reports.collections.payments"),
    items: payments,
    isVoided,
    columns: [
      { heading: t("terms.date"), holds: "code", cell: ({ day }) => format.day(day), total: t("terms.total") },
      {
        heading: t("documents.receipt.title"),
        holds: "code",
        cell: ({ payment }) => (payment ? receiptNumberOf(payment) : ""),
      },
      {
        heading: t("terms.client"),
        holds: "words",
        cell: (line) => joined([line.client?.name, remarkOn(context, line)], "\n"),
      },
      { heading: t("terms.collector"), holds: "words", cell: ({ takenBy }) => nameIn(members, takenBy) },
      ...moneyColumns(context, payments),
    ],
  });
}

function othersTable(context: DocumentContext, others: ClientLine[]): Table {
  const { t, format } = context;
  return tableOf({
    title: t("reports.collections.others"),
    items: others,
    isVoided,
    // A refund and a write-off do not add up to anything.
    withoutTotals: true,
    columns: [
      { heading: t("terms.date"), holds: "code", cell: ({ day }) => format.day(day) },
      {
        heading: t("reports.movement"),
        holds: "words",
        cell: (line) => joined([t(`documents.entry.${line.kind}`), remarkOn(context, line)]),
      },
      { heading: t("terms.client"), holds: "words", cell: ({ client }) => client?.name ?? "" },
      ...moneyColumns(context, others),
    ],
  });
}

export function collectionsReport(context: DocumentContext, selection: Selection, collections: Collections): Report {
  const { t, format, areas, members } = context;
  const { range, areaId, collectorId } = selection;
  const { payments } = collections;
  const others = collections.others.filter(({ kind }) => kind !== "lent");
  const title = t("reports.collections.title");
  return framed(context, {
    title,
    subtitle: joined([format.range(range), nameIn(areas, areaId), nameIn(members, collectorId)]),
    fileName: selectionFileName(context, title, selection),
    blocks: [
      { kind: "figures", figures: collectedFigures(context, collections) },
      { kind: "facts", lists: summaryLists(context, collections) },
      collectorId !== undefined && { kind: "note", text: t("reports.balance.ofRoute") },
      ...totalsTables(context, collections).map(tableOf),
      payments.length > 0 ? paymentsTable(context, payments) : { kind: "note", text: t("reports.collections.none") },
      others.length > 0 && othersTable(context, others),
    ],
  });
}
