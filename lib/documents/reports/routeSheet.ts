import { moneyFacts, nameIn, type DocumentContext } from "@/lib/documents/context";
import { tableOf, type Report, type Table } from "@/lib/documents/report";
import { stopNumbers, tallyOf, type Stop } from "@/lib/route";
import type { Id } from "@/shared/primitives";
import { framed, joined, amountColumns } from "./frame";

/** In points: room for an amount written by hand. */
const HANDWRITING = { width: 76, height: 24 };

function stopsTable(context: DocumentContext, stops: Stop[]): Table {
  const { t, format, areas } = context;
  const numbers = stopNumbers(stops);
  const summed = amountColumns(context, stops);
  const news = ({ standing: { promise, visited } }: Stop): string =>
    joined([
      visited && t(`visits.outcome.${visited}`),
      promise && t("visits.promisedFor", { amount: format.amount(promise.amount), day: format.day(promise.day) }),
    ]);
  const whichLoan = ({ client, loan }: Stop, index: number): string | false =>
    [stops[index - 1], stops[index + 1]].some((beside) => beside?.client.id === client.id) &&
    t("reports.statement.loan", { amount: format.amount(loan.principal), day: format.day(loan.startDate) });
  const severalAreas = stops.some(({ client }) => client.areaId !== stops[0].client.areaId);
  const place = ({ client }: Stop): string =>
    joined([severalAreas && nameIn(areas, client.areaId), client.addressText?.replace(/\s+/g, " ")]);
  return tableOf({
    items: stops,
    minRowHeight: HANDWRITING.height,
    columns: [
      { heading: t("reports.number"), holds: "code", cell: ({ client }) => String(numbers.get(client.id)) },
      {
        heading: t("terms.client"),
        holds: "words",
        cell: (stop, index) => joined([stop.client.name, whichLoan(stop, index), news(stop)], "\n"),
        total: t("terms.total"),
      },
      {
        heading: t("reports.routeSheet.contact"),
        holds: "words",
        cell: (stop) => joined([place(stop), stop.client.phone], "\n"),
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
