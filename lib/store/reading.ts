import { cashLineOf, cashLineOfChange, cashLineOfHeld } from "@/shared/cashLines";
import { isWithin } from "@/shared/days";
import type { DayRange, Id } from "@/shared/primitives";
import type { LoanFile } from "@/shared/records";
import { breathe, chunked } from "./chunked";
import { isFile, recordsIn, type Folder } from "./folders";
import { isStray, type LoanCard } from "./loanCard";
import type { Replica } from "./replica";
import type { BookStore, CashRecords, LoanRange } from "./types";

type Line = CashRecords["lines"][number];

const LOANS_PER_TURN = 100;

export function standingFiles(folders: Folder[]): LoanFile[] {
  return folders.filter(isFile).filter(({ loan }) => !loan.deletedAt);
}

function meets({ span, summary }: LoanCard, { from, to, orStillOpen = false }: LoanRange): boolean {
  return span[0] <= to && (span[1] >= from || (orStillOpen && summary !== undefined && !summary.closed));
}

async function cardsMeeting(replica: Replica, range: LoanRange | undefined): Promise<LoanCard[]> {
  const cards = await replica.view(() => replica.shelves.loans.cards());
  return cards.filter((card) => !isStray(card) && (!range || meets(card, range)));
}

async function readInTurns(
  replica: Replica,
  cards: LoanCard[],
  visit: (folders: Folder[], cards: LoanCard[]) => void | Promise<void>,
): Promise<void> {
  for (const [turn, some] of chunked(cards, LOANS_PER_TURN).entries()) {
    if (turn > 0) await breathe();
    await visit(await replica.view(() => replica.shelves.loans.folders.read(some.map(({ id }) => id))), some);
  }
}

export async function scanLoans(
  replica: Replica,
  ...[range, visit]: Parameters<BookStore["scanLoans"]>
): Promise<void> {
  const cards = await cardsMeeting(replica, range);
  let done = 0;
  await readInTurns(replica, cards, (folders) => visit(standingFiles(folders), (done += folders.length), cards.length));
}

/** A card is replaced whenever its loan changes, so an open cash screen reads only the loan that was just paid. */
const lastLinesOf = new WeakMap<LoanCard, DayRange & { lines: Line[] }>();

async function linesOfLoans(replica: Replica, range: DayRange): Promise<Line[]> {
  const found: Line[] = [];
  const unread = (await cardsMeeting(replica, range)).filter((card) => {
    const last = lastLinesOf.get(card);
    if (last?.from !== range.from || last.to !== range.to) return true;
    found.push(...last.lines);
    return false;
  });
  await readInTurns(replica, unread, (folders, cards) =>
    cards.forEach((card, index) => {
      const lines = recordsIn(folders[index])
        .flatMap((record) => cashLineOf(record) ?? [])
        .filter(({ day }) => isWithin(day, range))
        .map((line) => ({ ...line, loanId: card.id, clientId: card.clientId }));
      lastLinesOf.set(card, { ...range, lines });
      found.push(...lines);
    }),
  );
  return found;
}

/** Cash that is in someone's bag but in no record here: held for the Owner, or unsent for a client who has left. */
function linesOfChanges(replica: Replica): Line[] {
  const { shelves, outbox } = replica;
  const notYetPulled = outbox.rejected.all().filter(({ held, change }) => held && !shelves.get("held", change.id));
  const waiting = shelves.all("held").filter(({ status }) => status === "waiting");
  const held = [
    ...notYetPulled.flatMap(({ change }) => cashLineOfChange(change) ?? []),
    ...waiting.flatMap((record) => cashLineOfHeld(record, replica.business().timeZone) ?? []),
  ];
  return [
    ...outbox.queue.all().flatMap(({ change }) => cashLineOfChange(change) ?? []),
    ...held.map((line) => ({ ...line, held: true })),
  ];
}

export async function cashLines(replica: Replica, range: DayRange): Promise<Line[]> {
  const [ofChanges, { entries, lines }] = await replica.view(
    async () => [linesOfChanges(replica), await replica.shelves.cash.within(range)] as const,
  );
  // One movement can be known in several ways. The later in this list is the better informed.
  const known = [
    ...ofChanges.filter(({ day }) => isWithin(day, range)),
    ...lines,
    ...entries.flatMap((entry) => cashLineOf(entry) ?? []),
    ...(await linesOfLoans(replica, range)),
  ];
  return [...new Map<Id, Line>(known.map((line) => [line.id, line])).values()].sort((a, b) => (a.at < b.at ? -1 : 1));
}
