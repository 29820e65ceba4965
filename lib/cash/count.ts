import type { CloseHeading } from "@/lib/store/types";
import type { Cents } from "@/shared/primitives";

/** How a count stands against the cash expected: counted = expected + fromBox + difference. */
export interface Verdict {
  /** Short is negative. */
  difference: Cents;
  /** What went between the business's box and an Owner's own day with no float noted. */
  fromBox: Cents;
}

/** The member's count stands until the Owner says what reached them. */
export function handedIn(close: CloseHeading): Cents {
  return close.confirmed?.received ?? close.counted;
}

/** An Owner's count of their own day. It is told by the close, so that a later change of role leaves it as it was. */
export function isOwnCount(close: CloseHeading): boolean {
  return close.confirmed?.by === close.memberId;
}

export function judgeHandIn(counted: Cents, expected: Cents): Verdict {
  return { difference: counted - expected, fromBox: 0 };
}

/**
 * An Owner keeps the business's box, so what they have beyond the day's cash came out of it, and what they take after
 * the count goes into it. A later line can explain a short count, but cannot make one.
 */
export function judgeOwnCount(counted: Cents, expected: Cents, expectedAtClose: Cents = expected): Verdict {
  const difference = Math.min(0, counted - Math.min(expected, expectedAtClose));
  return { difference, fromBox: counted - expected - difference };
}

export function judgeClose(close: CloseHeading, expected: Cents, expectedAtClose?: Cents): Verdict {
  const counted = handedIn(close);
  return isOwnCount(close) ? judgeOwnCount(counted, expected, expectedAtClose) : judgeHandIn(counted, expected);
}
