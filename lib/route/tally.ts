import type { Cents, Id } from "@/shared/primitives";
import type { Stop } from "./stop";

export interface Tally {
  stops: number;
  done: number;
  /** What was due before the day's payments. */
  expected: Cents;
  collected: Cents;
}

export function tallyOf(stops: readonly Stop[]): Tally {
  const tally = { stops: stops.length, done: 0, expected: 0, collected: 0 };
  for (const { done, dues } of stops) {
    if (done) tally.done += 1;
    tally.expected += dues.expected;
    tally.collected += dues.collected;
  }
  return tally;
}

/** In the order in which the route reaches the areas. Clients with no area are under `undefined`. */
export function tallyByArea(stops: readonly Stop[]): Map<Id | undefined, Tally> {
  const byArea = new Map<Id | undefined, Stop[]>();
  for (const stop of stops) {
    const group = byArea.get(stop.client.areaId);
    if (group) group.push(stop);
    else byArea.set(stop.client.areaId, [stop]);
  }
  return new Map(Array.from(byArea, ([areaId, group]) => [areaId, tallyOf(group)]));
}
