import type { BookStore, CashRecords } from "@/lib/store/types";
import type { Draft } from "@/shared/changes";
import type { Cents, Day, Id } from "@/shared/primitives";
import type { CashClose, CashEntry } from "@/shared/records";
import { isOwnCount, judgeClose, judgeHandIn, judgeOwnCount, type Verdict } from "./count";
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

/** Its verdict is on what was handed in, with the adjustments. */
export interface ClosedDay extends Verdict {
  close: CashClose;
  /** As they were at the close. */
  sums: CashSums;
  atClose: Verdict;
  adjustments: Adjustment[];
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

export type CashDayState = "open" | "closed" | "confirmed" | "counted";

export function stateOf({ closed }: CashDay): CashDayState {
  if (!closed) return "open";
  if (isOwnCount(closed.close)) return "counted";
  return closed.close.confirmed ? "confirmed" : "closed";
}

/** The Owner and the collector may each note the same float, unaware of the other. */
export function doubledFloatOf({ lines, closed }: CashDay): CashEntry | undefined {
  if (closed && closed.difference >= 0) return undefined;
  const floats = lines.flatMap(({ entry }) => (entry?.kind === "float" && !entry.voidedAt ? entry : []));
  return floats.find((one) => floats.some((other) => other.amount === one.amount && other.createdBy !== one.createdBy));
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
    atClose: (isOwnCount(close) ? judgeOwnCount : judgeHandIn)(close.counted, frozen.expected),
    adjustments: adjustmentsSince(close, lines),
    ...judgeClose(close, sums.expected, frozen.expected),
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
