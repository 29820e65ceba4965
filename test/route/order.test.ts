import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { byRouteOrder, moveInRoute, nextRouteOrder, reorderDrafts } from "@/lib/route";
import { changeBodies } from "@/shared/changes";

const placed = (positions: number[]) =>
  positions.map((routeOrder, index) => ({ id: `client-${index + 1000}`, routeOrder }));
const inOrder = (clients) => [...clients].sort(byRouteOrder).map(({ id }) => id);

describe("reordering a route", () => {
  it("puts the client where asked and disturbs nobody else, however crowded the positions", () => {
    const positions = fc.array(fc.oneof(fc.nat(4), fc.nat(5000)), { minLength: 2, maxLength: 12 });
    const moves = fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 30, size: "max" });
    const property = fc.property(positions, moves, (start, steps) => {
      let clients = placed(start);
      const expected = inOrder(clients);
      for (const step of steps) {
        const [from, to] = step.map((index) => index % clients.length);
        const changed = moveInRoute(clients, expected[from], expected[to]);
        clients = clients.map((client) => changed.find(({ id }) => id === client.id) ?? client);
        expected.splice(to, 0, ...expected.splice(from, 1));
        expect(inOrder(clients)).toEqual(expected);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it("rewrites one client while there is room", () => {
    const moved = moveInRoute(placed([1024, 2048, 3072]), "client-1002", "client-1001");
    expect(moved).toEqual([{ id: "client-1002", routeOrder: 1536 }]);
  });

  it("splits a long renumbering into changes that the server takes", () => {
    const drafts = reorderDrafts(moveInRoute(placed(Array(2500).fill(0)), "client-1000", "client-1001"));
    expect(drafts.map(({ body }) => changeBodies["route.reorder"].parse(body).order.length)).toEqual([1000, 1000, 499]);
  });

  it("puts a new client last", () => {
    expect(nextRouteOrder(placed([4096, -1024, 10]))).toBe(5120);
  });
});
