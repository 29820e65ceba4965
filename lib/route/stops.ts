import type { Book } from "@/lib/store/types";
import { scopeOf } from "@/shared/digest";
import type { BookFilter } from "@/shared/digest/types";
import { isOnRouteOf } from "@/shared/permissions";
import type { Day, Id } from "@/shared/primitives";
import type { Client, Member } from "@/shared/records";
import { byRouteOrder } from "./order";
import { stopFor, type Stop } from "./stop";

export type RouteBook = Pick<Book, "clients" | "loans" | "members">;

function belongsToDay({ loan, dues, done, day }: Stop): boolean {
  if (loan.closed) return dues.collected > 0;
  return done || dues.amountDue > 0 || loan.promise?.day === day;
}

function oldestFirst({ loan: one }: Stop, { loan: other }: Stop): number {
  return one.startDate + one.id < other.startDate + other.id ? -1 : 1;
}

/** The first test is also `byRouteOrder`'s. It spares a call in each of a large sort's 50,000 comparisons. */
function inRouteOrder(one: Stop, other: Stop): number {
  return (
    one.client.routeOrder - other.client.routeOrder || byRouteOrder(one.client, other.client) || oldestFirst(one, other)
  );
}

function stopsWhere({ clients, loans }: RouteBook, day: Day, includes: (client: Client) => boolean): Stop[] {
  const stops: Stop[] = [];
  loans.forEach((loan) => {
    if (loan.closed && loan.lastActiveOn < day) return;
    const client = clients.get(loan.clientId);
    if (!client || !includes(client)) return;
    const stop = stopFor(loan, client, day);
    if (belongsToDay(stop)) stops.push(stop);
  });
  return stops.sort(inRouteOrder);
}

/** Every open loan as it stands on the day, due or not, in no order. */
export function openLoansOf({ clients, loans }: Omit<RouteBook, "members">, day: Day): Stop[] {
  const open: Stop[] = [];
  loans.forEach((loan) => {
    const client = !loan.closed && clients.get(loan.clientId);
    if (client) open.push(stopFor(loan, client, day));
  });
  return open;
}

/** Whose route a client is on depends only on their area and collector, and few such pairs exist. */
function oncePerPlacing<Answer>(ask: (client: Client) => Answer): (client: Client) => Answer {
  const answers = new Map<Id | undefined, Map<Id | undefined, Answer>>();
  return (client) => {
    let inArea = answers.get(client.areaId);
    if (!inArea) answers.set(client.areaId, (inArea = new Map()));
    let answer = inArea.get(client.collectorId);
    if (answer === undefined) inArea.set(client.collectorId, (answer = ask(client)));
    return answer;
  };
}

function onRouteOfAny(collectors: readonly Member[], members: readonly Member[]): (client: Client) => boolean {
  return oncePerPlacing((client) => collectors.some((collector) => isOnRouteOf(collector, client, members)));
}

function onRouteOf(collectorId: Id | undefined, members: readonly Member[]): (client: Client) => boolean {
  if (collectorId === undefined) return () => true;
  const collectors = members.filter((member) => member.id === collectorId);
  return onRouteOfAny(collectors, members);
}

/**
 * The loans that are due, overdue or promised on the day, and those already paid or visited on it, in route order.
 * With no collector, everyone's.
 */
export function stopsOf(book: RouteBook, day: Day, collectorId?: Id): Stop[] {
  return stopsWhere(book, day, onRouteOf(collectorId, book.members));
}

/** Each collector's stops, with one walk over the loans however many collectors there are. */
export function stopsOfEach(book: RouteBook, day: Day, collectors: readonly Member[]): Stop[][] {
  const routes = collectors.map((): Stop[] => []);
  const routesOf = oncePerPlacing((client) =>
    routes.filter((_, at) => isOnRouteOf(collectors[at], client, book.members)),
  );
  for (const stop of stopsOf(book, day)) for (const route of routesOf(stop.client)) route.push(stop);
  return routes;
}

/** Stops still to visit that are on no member's route. */
export function unroutedStops(book: RouteBook, day: Day): Stop[] {
  const isRouted = onRouteOfAny(book.members, book.members);
  return stopsWhere(book, day, (client) => !isRouted(client)).filter((stop) => !stop.done);
}

/** The number that each client bears on the list, the map and the printed sheet. Their loans share it. */
export function stopNumbers(stops: readonly Stop[]): Map<Id, number> {
  const numbers = new Map<Id, number>();
  for (const { client } of stops) if (!numbers.has(client.id)) numbers.set(client.id, numbers.size + 1);
  return numbers;
}

/** The first day after `day` on which an instalment falls due on this route. */
export function nextDueDay(book: RouteBook, day: Day, filter: BookFilter): Day | undefined {
  const { holds } = scopeOf(filter, book.members);
  let first: Day | undefined;
  for (const { client, standing } of openLoansOf(book, day)) {
    const next = standing.nextDue?.day;
    if (next && (!first || next < first) && holds(client)) first = next;
  }
  return first;
}
