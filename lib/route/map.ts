import type { Position } from "@/shared/primitives";
import type { Stop } from "./stop";

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** In metres east and south of the first pinned client. */
export interface PlacedStop extends Point {
  stop: Stop;
}

export interface Viewport {
  centre: Point;
  metresPerPixel: number;
}

/** In pixels. It holds several stops where their buttons would cover each other. */
export interface Marker extends Point {
  stops: PlacedStop[];
}

/** On a sphere of the earth's mean radius, 6,371 km. */
const METRES_PER_DEGREE = 111_195;
/** A phone's position is good to a few metres, so a closer view would only show its error. */
const CLOSEST = 0.25;
const FARTHEST = 200_000;
/** Keeps points off the edges, and above and below clear of the map's own buttons. */
const MARGIN: Point = { x: 32, y: 76 };

/** Metres east and south. Over the length of a route the earth is as good as flat. */
export function offsetFrom(origin: Position, { lat, lng }: Position): Point {
  const metresEast = METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return { x: (lng - origin.lng) * metresEast, y: (origin.lat - lat) * METRES_PER_DEGREE };
}

/** Leaves out clients with no position. */
export function placeStops(stops: readonly Stop[]): PlacedStop[] {
  const placed: PlacedStop[] = [];
  let origin: Position | undefined;
  for (const stop of stops) {
    const { lat, lng } = stop.client;
    if (lat === undefined || lng === undefined) continue;
    origin ??= { lat, lng };
    placed.push({ stop, ...offsetFrom(origin, { lat, lng }) });
  }
  return placed;
}

export function zoomed({ centre, metresPerPixel }: Viewport, factor: number): Viewport {
  return { centre, metresPerPixel: Math.min(FARTHEST, Math.max(CLOSEST, metresPerPixel / factor)) };
}

export function panned({ centre, metresPerPixel }: Viewport, by: Point): Viewport {
  return { centre: { x: centre.x - by.x * metresPerPixel, y: centre.y - by.y * metresPerPixel }, metresPerPixel };
}

/** The closest view that shows all the points, of which there is at least one. */
export function viewportAround(points: readonly Point[], size: Size): Viewport {
  const span = (axis: keyof Point, pixels: number): { middle: number; scale: number } => {
    const values = points.map((point) => point[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return { middle: (least + most) / 2, scale: (most - least) / Math.max(1, pixels - 2 * MARGIN[axis]) };
  };
  const [across, down] = [span("x", size.width), span("y", size.height)];
  return zoomed(
    { centre: { x: across.middle, y: down.middle }, metresPerPixel: Math.max(across.scale, down.scale) },
    1,
  );
}

export function toScreen(point: Point, { centre, metresPerPixel }: Viewport, size: Size): Point {
  return {
    x: size.width / 2 + (point.x - centre.x) / metresPerPixel,
    y: size.height / 2 + (point.y - centre.y) / metresPerPixel,
  };
}

/** The markers in view, at least `spacing` pixels apart, so their number is bound by the screen and not by the book. */
export function markersOf(stops: readonly PlacedStop[], viewport: Viewport, size: Size, spacing: number): Marker[] {
  const markers: Marker[] = [];
  for (const stop of stops) {
    const { x, y } = toScreen(stop, viewport, size);
    if (x < 0 || y < 0 || x > size.width || y > size.height) continue;
    const near = markers.find((marker) => Math.abs(marker.x - x) < spacing && Math.abs(marker.y - y) < spacing);
    if (near) near.stops.push(stop);
    else markers.push({ x, y, stops: [stop] });
  }
  return markers;
}

/** The longest round distance (1, 2 or 5 times a power of ten) that fits in `pixels`. */
export function scaleBar({ metresPerPixel }: Viewport, pixels: number): { metres: number; pixels: number } {
  const most = metresPerPixel * pixels;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * (most >= 5 * power ? 5 : most >= 2 * power ? 2 : 1);
  return { metres, pixels: metres / metresPerPixel };
}
