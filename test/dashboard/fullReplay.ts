import { addDays } from "@/shared/days";
import { replayFile, type BookFilter } from "@/shared/digest";
import { isOnRouteOf } from "@/shared/permissions";
import type { DayRange } from "@/shared/primitives";
import type { LoanFile } from "@/shared/records";
import type { MemoryBook } from "@/test/support/memoryBook";

export const sum = <Item>(items: Item[], amountOf: (item: Item) => number) =>
  items.reduce((total, item) => total + amountOf(item), 0);

/** Home's figures the slow way: every loan of the server's book replayed, with no summary or daily total. */
export function replayedFigures(
  book: MemoryBook,
  today: string,
  { from, to }: DayRange,
  { areaId, collectorId }: BookFilter,
) {
  const members = book.all("member");
  const clientOf = ({ loan }: LoanFile) => book.all("client").find(({ id }) => id === loan.clientId);
  const inArea = book
    .all("loan")
    .filter((loan) => !loan.deletedAt)
    .map(({ id }) => book.file(id))
    .filter((file) => !areaId || clientOf(file).areaId === areaId);
  const collector = members.find(({ id }) => id === collectorId);
  const onRoute = inArea.filter((file) => !collector || isOnRouteOf(collector, clientOf(file), members));

  const states = onRoute.map((file) => replayFile(file, today));
  const movements = (files: LoanFile[], ...kinds: string[]) =>
    files
      .flatMap((file) => replayFile(file, today).movements)
      .filter(({ event }) => kinds.includes(event.kind) && event.paidOn >= from && event.paidOn <= to);
  const payments = movements(inArea, "payment").filter(
    ({ event }) => !collector || event["collectorId"] === collectorId,
  );
  const lentOn = ({ loan }: LoanFile) => loan.handedOver?.day ?? loan.terms.startDate;
  const principalAfter = (day: string) =>
    sum(
      onRoute,
      (file) => replayFile(file, day).outstandingPrincipal - (lentOn(file) > day ? file.loan.terms.principal : 0),
    );
  const aged = (least: number, most: number) =>
    sum(states, ({ daysLate, overdueAmount }) => (daysLate >= least && daysLate <= most ? overdueAmount : 0));

  return {
    stillDue: sum(states, (state) => state.amountDue),
    paidToday: sum(
      states.flatMap((state) => state.payments),
      ({ event }) => (event.paidOn === today ? event["amount"] : 0),
    ),
    overdue: sum(states, (state) => state.overdueAmount),
    outstanding: sum(states, (state) => state.outstandingPrincipal),
    accrued: sum(states, (state) => state.accruedInterest),
    chargesOwed: sum(states, (state) => state.charges),
    atRisk: sum(states, (state) => (state.daysLate > 30 ? state.outstandingPrincipal : 0)),
    late1: aged(0, 7),
    late8: aged(8, 30),
    late31: aged(31, 60),
    late61: aged(61, 90),
    late91: aged(91, Infinity),
    collected: sum(payments, ({ event }) => event["amount"]),
    byTransfer: sum(payments, ({ event }) => (event["tender"] === "transfer" ? event["amount"] : 0)),
    principal: sum(payments, (payment) => payment.toPrincipal),
    interest: sum(payments, (payment) => payment.toInterest),
    charges: sum(payments, (payment) => payment.toCharges),
    credit: sum(payments, (payment) => payment.toCredit),
    renewedIncome: sum(movements(onRoute, "renewal"), (renewal) => renewal.toInterest + renewal.toCharges),
    opening: principalAfter(addDays(from, -1)),
    lent: sum(onRoute, (file) => (lentOn(file) >= from && lentOn(file) <= to ? file.loan.terms.principal : 0)),
    repaid: sum(movements(onRoute, "payment", "renewal", "opening"), (movement) => movement.toPrincipal),
    lost: sum(movements(onRoute, "writeOff", "discount", "cancellation"), (movement) => movement.toPrincipal),
    closing: principalAfter(to),
    overdueLoans: states.filter((state) => state.status === "overdue").length,
  };
}
