import type { BookStore, CloseHeading } from "@/lib/store/types";
import type { DayTotal } from "@/shared/digest/types";
import type { Cents, Day, Id } from "@/shared/primitives";
import type { CashEntry, CashLine } from "@/shared/records";
import { handedIn, isOwnCount, judgeClose, type Verdict } from "./count";
import { BAG_SIGN, effectOnBag, sumsOf, total } from "./sums";

/** All the money that has moved, with nothing voided. */
export interface Movements {
  totals: DayTotal[];
  entries: CashEntry[];
  held: CashLine[];
}

export interface JudgedClose extends Verdict {
  close: CloseHeading;
  day: Day;
}

/**
 * Counts are set against the day as it stands now. Against the frozen lines, a payment entered by mistake would be
 * lost twice: once as a short count, and again when it is voided.
 */
export function judgeCloses(store: BookStore, closes: CloseHeading[], movements: Movements): Promise<JudgedClose[]> {
  const byDayAndMember = new Map<string, Cents>();
  const expectedOf = (day: Day, memberId: Id) => byDayAndMember.get(day + memberId) ?? 0;
  const add = (day: Day, memberId: Id, amount: Cents) =>
    byDayAndMember.set(day + memberId, expectedOf(day, memberId) + amount);
  for (const { day, takenBy, netCash } of movements.totals) if (takenBy && netCash) add(day, takenBy, netCash);
  for (const { day, memberId, kind, amount } of movements.entries) add(day, memberId, BAG_SIGN[kind] * amount);
  for (const line of movements.held) add(line.day, line.memberId, effectOnBag(line));

  async function expectedAtClose({ id, day }: CloseHeading): Promise<Cents | undefined> {
    const frozen = (await store.cashRecords({ from: day, to: day })).closes.find((close) => close.id === id);
    return frozen && sumsOf(frozen.lines).expected;
  }

  return Promise.all(
    closes.map(async (close) => {
      const expected = expectedOf(close.day, close.memberId);
      // Frozen lines are heavy, and can change the verdict on no other close.
      const atClose = isOwnCount(close) && handedIn(close) < expected ? await expectedAtClose(close) : undefined;
      return { close, day: close.day, ...judgeClose(close, expected, atClose) };
    }),
  );
}

/**
 * What members are short by at the end of a day, as zero or less. Cash that is over is a float or a payment that was
 * not entered, so it offsets the same member's short days and is never earnings.
 */
export function shortUpTo(closes: readonly JudgedClose[], lastDay: Day): Cents {
  const byMember = new Map<Id, Cents>();
  for (const { close, difference } of closes) {
    if (close.day <= lastDay) byMember.set(close.memberId, (byMember.get(close.memberId) ?? 0) + difference);
  }
  return total(Array.from(byMember.values(), (difference) => Math.min(0, difference)));
}
