import fc from "fast-check";
import { describe, expect, it } from "vitest";
import type { Stop } from "@/lib/route";
import { markersOf, panned, placeStops, scaleBar, toScreen, viewportAround } from "@/lib/route/map";
import { client } from "./book";

const SIZE = { width: 328, height: 420 };
const at = (...positions) => placeStops(positions.map((position) => ({ client: client("one", position) }) as Stop));

describe("the route map", () => {
  it("measures in metres, with north up, and leaves out clients with no position", () => {
    const placed = at({}, { lat: 60, lng: 0 }, { lat: 60.001, lng: 0.001 });
    expect(placed).toHaveLength(2);
    expect(placed[1].x).toBeCloseTo(55.597);
    expect(placed[1].y).toBeCloseTo(-111.195);
  });

  it("shows every stop once, and no point on top of another", () => {
    const nearby = fc.record({
      lat: fc.nat(900).map((n) => 4.6 + n / 1e5),
      lng: fc.nat(900).map((n) => -74 - n / 1e5),
    });
    const anywhere = fc.record({ lat: fc.integer({ min: -90, max: 90 }), lng: fc.integer({ min: -180, max: 180 }) });
    const routes = fc.oneof(
      fc.array(nearby, { minLength: 1, maxLength: 80, size: "max" }),
      fc.array(anywhere, { minLength: 1 }),
    );
    const property = fc.property(routes, (positions) => {
      const placed = at(...positions);
      const markers = markersOf(placed, viewportAround(placed, SIZE), SIZE, 44);
      expect(markers.flatMap(({ stops }) => stops)).toHaveLength(placed.length);
      for (const one of markers) {
        expect(markers.filter(({ x, y }) => Math.abs(x - one.x) < 44 && Math.abs(y - one.y) < 44)).toHaveLength(1);
      }
    });
    fc.assert(property, { seed: 1 });
  });

  it("moves with the finger, and has a round scale", () => {
    const viewport = { centre: { x: 0, y: 0 }, metresPerPixel: 4 };
    expect(toScreen({ x: 0, y: 0 }, panned(viewport, { x: 10, y: -20 }), SIZE)).toEqual({ x: 174, y: 190 });
    expect(scaleBar(viewport, 100)).toEqual({ metres: 200, pixels: 50 });
  });
});
