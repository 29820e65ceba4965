import type { BookStore, CashRecords, CloseHeading } from "@/lib/store/types";
import type { Draft } from "@/shared/changes";
import type { Cents, Day, Id } from "@/shared/primitives";
import type { CashClose, CashEntry } from "@/shared/records";
import { effectOnBag, passesThroughBag, sumsOf, type CashSums } from "./sums";

export type DayLine = CashRecords["lines"][number] & { entry?: CashEntry };
type ClosedLine = CashClose["lines"][number];

/** A line that is no longer what the close froze. */
export interface Adjustment {
  cause: "added" | "removed" | "changed";
  line: ClosedLine & Partial<DayLine>;
  /** On the cash expected. */
  effect: Cents;
}

export interface ClosedDay {
  close: CashClose;
  /** As they were at the close. */
  sums: CashSums;
  /** Counted − expected, at the close. Short is negative. */
  countDifference: Cents;
  adjustments: Adjustment[];
  /** Handed in − expected, with the adjustments. */
  difference: Cents;
}

/** One member's money on one day. */
export interface CashDay {
  memberId: Id;
  day: Day;
  /** Newest first, with the voided ones. */
  lines: DayLine[];
  /** As the lines stand now. */
  sums: CashSums;
  closed?: ClosedDay;
}

export type CashDayState = "open" | "closed" | "confirmed";

export function stateOf({ closed }: CashDay): CashDayState {
  if (!closed) return "open";
  return closed.close.confirmed ? "confirmed" : "closed";
}

/** The member's count stands until the Owner says what reached them. */
export function handedIn(close: CloseHeading): Cents {
  return close.confirmed?.received ?? close.counted;
}

function adjustmentsSince(close: CashClose, lines: readonly DayLine[]): Adjustment[] {
  const frozen = new Map(close.lines.map((line) => [line.id, line]));
  const current = new Map(lines.map((line) => [line.id, line]));
  const adjustments: Adjustment[] = [];
  for (const before of close.lines) {
    const now = current.get(before.id);
    if (!now || now.voided) {
      adjustments.push({ cause: "removed", line: { ...now, ...before }, effect: 0 - effectOnBag(before) });
    } else if (now.amount !== before.amount) {
      adjustments.push({ cause: "changed", line: now, effect: effectOnBag(now) - effectOnBag(before) });
    }
  }
  for (const line of lines) {
    if (!line.voided && !frozen.has(line.id)) adjustments.push({ cause: "added", line, effect: effectOnBag(line) });
  }
  return adjustments;
}

export function cashDayOf(records: CashRecords, memberId: Id, day: Day): CashDay {
  const isTheirs = (record: { memberId: Id; day: Day }) => record.memberId === memberId && record.day === day;
  const entries = new Map(records.entries.map((entry) => [entry.id, entry]));
  const lines = records.lines
    .filter((line) => isTheirs(line) && passesThroughBag(line.kind))
    .map((line) => ({ ...line, entry: entries.get(line.id) }))
    .sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
  const sums = sumsOf(lines.filter((line) => !line.voided));

  const close = records.closes.find(isTheirs);
  if (!close) return { memberId, day, lines, sums };
  const frozen = sumsOf(close.lines);
  const closed = {
    close,
    sums: frozen,
    countDifference: close.counted - frozen.expected,
    adjustments: adjustmentsSince(close, lines),
    difference: handedIn(close) - sums.expected,
  };
  return { memberId, day, lines, sums, closed };
}

/** Everyone's money on a day, as far as this device may see it. */
export async function readCashOfDay(store: BookStore, day: Day): Promise<CashRecords> {
  const range = { from: day, to: day };
  const [lines, records] = await Promise.all([store.cashLines(range), store.cashRecords(range)]);
  return { lines, ...records };
}

/** Freezes the lines that the count was checked against. */
export function closeDraft({ memberId, day, lines }: CashDay, counted: Cents, note?: string): Draft {
  const standing = lines.filter((line) => !line.voided);
  return {
    name: "cash.close",
    body: {
      memberId,
      day,
      counted,
      note,
      lines: standing.map(({ id, kind, amount, tender }) => ({ id, kind, amount, tender })),
    },
  };
}
