import { nameIn, type DocumentContext } from "@/lib/documents/context";
import type { CsvColumn } from "@/lib/documents/csv";
import type { Cents, Day, Id } from "@/shared/primitives";
import type { CashEntry, CashEntryKind } from "@/shared/records";
import type { ClientLine, Selection } from "./collections";
import { sortedBy } from "./frame";

const AMOUNTS = ["amount", "moneyIn", "moneyOut", "principal", "interest", "charges", "credit"] as const;
/** A float only changes hands inside the business. */
const SPENDING: CashEntryKind[] = ["expense", "overhead", "capitalOut"];

/** Something other than a payment that moved a loan's money or the business's own. */
export interface MovementRow extends Partial<Omit<ClientLine, "kind">> {
  id: Id;
  day: Day;
  movement: string;
  moneyIn?: Cents;
  moneyOut?: Cents;
  category?: string;
}

function loanRow({ t }: DocumentContext, line: ClientLine): MovementRow {
  const moneyOut = line.kind === "refund" ? line.amount : line.handedOver;
  return { ...line, movement: t(`documents.entry.${line.kind}`), moneyOut };
}

function cashRow({ t }: DocumentContext, entry: CashEntry): MovementRow {
  const { id, day, kind, category, voidedAt } = entry;
  const amount = voidedAt ? 0 : entry.amount;
  return {
    id,
    day,
    movement: t(`cash.kind.${kind}`),
    amount,
    moneyIn: kind === "capitalIn" ? amount : 0,
    moneyOut: SPENDING.includes(kind) ? amount : 0,
    takenBy: entry.memberId,
    category: category && t(`cash.category.${category}`),
    reason: entry.voidReason ?? entry.note,
    voidedAmount: voidedAt ? entry.amount : undefined,
  };
}

export function movementRows(
  context: DocumentContext,
  { areaId, collectorId }: Selection,
  lines: readonly ClientLine[],
  entries: readonly CashEntry[],
): MovementRow[] {
  // The business's own money belongs to no area.
  const selected = entries.filter(({ memberId }) => !areaId && (!collectorId || memberId === collectorId));
  const rows = [...selected.map((entry) => cashRow(context, entry)), ...lines.map((line) => loanRow(context, line))];
  return sortedBy(rows, ({ day }) => day);
}

export function movementColumns({ t, areas, members }: DocumentContext): CsvColumn<MovementRow>[] {
  return [
    { heading: "date", text: ({ day }) => day },
    { heading: "movement", text: ({ movement }) => movement },
    { heading: "client", text: ({ client }) => client?.name },
    ...AMOUNTS.map((heading) => ({ heading, cents: (row: MovementRow) => row[heading] ?? 0 })),
    { heading: "tender", text: ({ tender }) => tender && t(`documents.tender.${tender}`) },
    { heading: "member", text: ({ takenBy }) => nameIn(members, takenBy) },
    { heading: "area", text: ({ client }) => nameIn(areas, client?.areaId) },
    { heading: "category", text: ({ category }) => category },
    { heading: "note", text: ({ reason }) => reason },
    { heading: "status", text: (row) => t(row.voidedAmount === undefined ? "reports.valid" : "documents.voided") },
    { heading: "voidedAmount", cents: ({ voidedAmount }) => voidedAmount ?? 0 },
    { heading: "loanId", text: ({ loanId }) => loanId },
  ];
}
