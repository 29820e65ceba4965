import { chunked } from "@/lib/store/chunked";
import type { Draft } from "@/shared/changes";
import { MAX_CLIENTS_PER_CHANGE } from "@/shared/changes/clients";
import type { Id } from "@/shared/primitives";
import { ROUTE_ORDER_STEP, type Client } from "@/shared/records";

type Placed = Pick<Client, "id" | "routeOrder">;

/** Two offline phones can hand out the same position; the id then settles it the same way on both. */
export function byRouteOrder(one: Placed, other: Placed): number {
  return one.routeOrder - other.routeOrder || (one.id < other.id ? -1 : one.id > other.id ? 1 : 0);
}

/** The position that puts a new client at the end. */
export function nextRouteOrder(clients: Iterable<Placed>): number {
  let last = 0;
  for (const { routeOrder } of clients) if (routeOrder > last) last = routeOrder;
  return last + ROUTE_ORDER_STEP;
}

/**
 * The new positions that make one client take another's place: just before them when moving up, just after when
 * moving down. Clients who owe nothing today keep their order too, so `clients` is all of them.
 */
export function moveInRoute(clients: Iterable<Placed>, movedId: Id, targetId: Id): Placed[] {
  const route = Array.from(clients).sort(byRouteOrder);
  const from = route.findIndex(({ id }) => id === movedId);
  const to = route.findIndex(({ id }) => id === targetId);
  if (from < 0 || to < 0 || from === to) return [];
  route.splice(to, 0, ...route.splice(from, 1));
  if (to === 0) return [{ id: movedId, routeOrder: route[1].routeOrder - ROUTE_ORDER_STEP }];

  // Where the gap has run out, the clients that follow are spread out too, as few as make room.
  const floor = route[to - 1].routeOrder;
  let end = to + 1;
  while (end < route.length && route[end].routeOrder - floor <= end - to) end += 1;
  const step = end < route.length ? Math.floor((route[end].routeOrder - floor) / (end - to + 1)) : ROUTE_ORDER_STEP;
  return route.slice(to, end).map(({ id }, index) => ({ id, routeOrder: floor + step * (index + 1) }));
}

export function reorderDrafts(order: readonly Placed[]): Draft[] {
  return chunked(order, MAX_CLIENTS_PER_CHANGE).map((part) => ({ name: "route.reorder", body: { order: part } }));
}
