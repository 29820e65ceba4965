import type { LoanSummary } from "@/shared/digest";
import type { LoanCard } from "./loanCard";
import type { Packing } from "./table";

function rowOf({ group, span, importId }: LoanCard, summary: LoanSummary) {
  const { id, clientId, createdAt, startDate, principal, method, frequency, skipHolidays, ...progress } = summary;
  const { lastActiveOn, count, paidCount, lastDueDate, ...rest } = progress;
  return [
    ...([id, clientId, createdAt, startDate, principal, method, frequency, skipHolidays] as const),
    ...([lastActiveOn, count, paidCount, lastDueDate, rest, span, group ?? "", importId ?? ""] as const),
  ] as const;
}

type CardRow = ReturnType<typeof rowOf>;

function cardOf(row: CardRow): LoanCard {
  const summary: LoanSummary = {
    id: row[0],
    clientId: row[1],
    createdAt: row[2],
    startDate: row[3],
    principal: row[4],
    method: row[5],
    frequency: row[6],
    skipHolidays: row[7],
    lastActiveOn: row[8],
    count: row[9],
    paidCount: row[10],
    lastDueDate: row[11],
    ...row[12],
  };
  return {
    id: row[0],
    clientId: row[1],
    span: row[13],
    group: row[14] || undefined,
    importId: row[15] || undefined,
    summary,
  };
}

/** Cards are most of what start-up decrypts and parses, and as rows they are a third smaller. */
export const cardPacking: Packing<LoanCard, LoanCard | CardRow> = {
  pack: (card) => (card.summary ? rowOf(card, card.summary) : card),
  unpack: (stored) => ("id" in stored ? stored : cardOf(stored)),
};
