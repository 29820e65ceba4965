import type { Book } from "@/lib/store/types";
import { addDays } from "@/shared/days";
import { comingInstalments, type LoanSummary } from "@/shared/digest";
import { can, isOnRouteOf } from "@/shared/permissions";
import type { Cents, Day } from "@/shared/primitives";

export type ReminderBook = Pick<Book, "business" | "me" | "members" | "clients" | "loans">;

/** Worked out from the loan and never stored, so it goes by itself when its instalment is paid. */
export interface Reminder {
  /** Names the instalment, so that it is one reminder however many days it is shown. */
  id: string;
  loan: LoanSummary;
  seq: number;
  day: Day;
  amount: Cents;
}

/** The Owner is reminded of every open loan, a collector of those on their route, and a viewer of none. */
export function loansToRemindOf({ me, members, clients, loans }: ReminderBook): LoanSummary[] {
  const isOwner = can(me, "manage");
  return Array.from(loans.values()).filter((loan) => {
    const client = !loan.closed && clients.get(loan.clientId);
    return client && (isOwner || isOnRouteOf(me, client, members));
  });
}

/** A summary keeps its identity until its loan changes, so after a payment only that loan is worked out again. */
export function oncePerLoan<Value>(
  workOut: (loan: LoanSummary, from: Day, to: Day) => Value,
): (loan: LoanSummary, from: Day, to: Day) => Value {
  const known = new WeakMap<LoanSummary, { from: Day; to: Day; value: Value }>();
  return (loan, from, to) => {
    let last = known.get(loan);
    if (last?.from !== from || last.to !== to) known.set(loan, (last = { from, to, value: workOut(loan, from, to) }));
    return last.value;
  };
}

const remindersOfLoan = oncePerLoan((loan, from, to) =>
  comingInstalments(loan, { from, to }).map(({ seq, day, amount }) => ({
    id: `${loan.id}:${seq}`,
    loan,
    seq,
    day,
    amount,
  })),
);

/** The unpaid instalments due from today to the end of the lead days, in no order. */
export function remindersOf(book: ReminderBook, today: Day): Reminder[] {
  const to = addDays(today, book.business.reminderLeadDays);
  return loansToRemindOf(book).flatMap((loan) => remindersOfLoan(loan, today, to));
}

/** By day, and within a day in the order of the route. */
export function soonestFirst(reminders: readonly Reminder[], clients: Book["clients"]): Reminder[] {
  const placeOf = ({ loan }: Reminder) => clients.get(loan.clientId)?.routeOrder ?? 0;
  return [...reminders].sort((a, b) => (a.day === b.day ? placeOf(a) - placeOf(b) : a.day < b.day ? -1 : 1));
}
