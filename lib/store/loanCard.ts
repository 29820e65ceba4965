import { addDays, FIRST_DAY, LAST_DAY } from "@/shared/days";
import { dayOfEntry, type LoanSummary } from "@/shared/digest";
import type { Day, Id } from "@/shared/primitives";
import type { Folder } from "./folders";

/** What is known of a loan without reading its folder. */
export interface LoanCard {
  id: Id;
  /** Absent while only entries have come. */
  clientId?: Id;
  importId?: Id;
  /** Under which area and collector its share of the totals is counted. Absent until its loan and client are here. */
  group?: string;
  /** The first and the last day on which anything happened. */
  span: [from: Day, to: Day];
  /** Absent if the loan or its client is deleted, or not here. */
  summary?: LoanSummary;
}

/** A closed loan stays in memory this long, so that the Route can still show its last payment as done. */
const RECENT_DAYS = 3;

export function spanOf({ loan, entries }: Folder): LoanCard["span"] {
  let [from, to] = [LAST_DAY, FIRST_DAY];
  for (const day of [loan?.terms.startDate, loan?.handedOver?.day, ...entries.map(dayOfEntry)]) {
    if (day && day < from) from = day;
    if (day && day > to) to = day;
  }
  return [from, to];
}

export function isStray(card: LoanCard): boolean {
  return card.group === undefined;
}

/** Whether start-up reads the card. Strays are read too, so that they can be found without the archive. */
export function isLive(card: LoanCard, today: Day): boolean {
  const { summary } = card;
  if (!summary) return isStray(card);
  return !summary.closed || Boolean(summary.concerns?.length) || summary.lastActiveOn >= addDays(today, -RECENT_DAYS);
}
