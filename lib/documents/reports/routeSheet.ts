import { moneyFacts, nameIn, type DocumentContext } from "@/lib/documents/context";
import { tableOf, type Report, type Table } from "@/lib/documents/report";
import { stopNumbers, tallyOf, type Stop } from "@/lib/route";
import type { Id } from "@/shared/primitives";
import { framed, joined, summedColumns } from "./frame";

/** In points: room for an amount written by hand. */
const HANDWRITING = { width: 76, height: 24 };

function stopsTable(context: DocumentContext, stops: Stop[]): Table {
  const { t, format, today } = context;
  const numbers = stopNumbers(stops);
  const summed = summedColumns(context, stops);
  const promised = ({ standing: { promise } }: Stop): string | false =>
    promise?.day === today && t("reports.routeSheet.promised", { amount: format.amount(promise.amount) });
  return tableOf({
    items: stops,
    minRowHeight: HANDWRITING.height,
    columns: [
      { heading: t("reports.number"), holds: "code", cell: ({ client }) => String(numbers.get(client.id)) },
      {
        heading: t("terms.client"),
        holds: "words",
        cell: (stop) => joined([stop.client.name, promised(stop)], "\n"),
        total: t("terms.total"),
      },
      {
        heading: t("reports.routeSheet.contact"),
        holds: "words",
        cell: ({ client }) => joined([client.addressText?.replace(/\s+/g, " "), client.phone], "\n"),
      },
      {
        heading: t("reports.routeSheet.late"),
        holds: "figure",
        cell: ({ standing }) => String(standing.daysLate || ""),
      },
      summed(t("terms.balance"), ({ standing }) => standing.balance),
      summed(t("reports.routeSheet.expected"), ({ standing }) => standing.expected),
      {
        heading: t("reports.collections.collected"),
        holds: "figure",
        minWidth: HANDWRITING.width,
        cell: ({ standing }) => (standing.collected > 0 ? format.amount(standing.collected) : ""),
      },
    ],
  });
}

/** Today's stops on paper, for a round without the phone. */
export function routeSheetReport(context: DocumentContext, stops: Stop[], collectorId: Id | undefined): Report {
  const { t, format, today, members } = context;
  const money = moneyFacts(context);
  const { expected, collected } = tallyOf(stops);
  const title = t("reports.routeSheet.title");
  const collector = nameIn(members, collectorId);
  return framed(context, {
    title,
    subtitle: joined([format.day(today), collector]),
    fileName: joined([title, today, collector]),
    blocks: [
      {
        kind: "figures",
        figures: [
          { label: t("reports.routeSheet.stops"), value: format.number(stops.length) },
          money(t("reports.routeSheet.expected"), expected),
          money(t("reports.collections.collected"), collected),
        ],
      },
      stops.length > 0 ? stopsTable(context, stops) : { kind: "note", text: t("reports.routeSheet.none") },
    ],
  });
}
