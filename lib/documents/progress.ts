import { breathe } from "@/lib/store/chunked";

/** Told the share of the work that is done, from 0 to 1. It stops the work by throwing. */
export type Progress = (share: number) => void;

const TURN_MS = 24;

/** The part of `progress` that one step of the work fills. */
export function stage(progress: Progress, from: number, to: number): Progress {
  return (share) => progress(from + share * (to - from));
}

/** Maps a long list in short turns, between which the screen can draw and answer taps. */
export async function mapInTurns<Item, Result>(
  items: readonly Item[],
  work: (item: Item, index: number) => Result,
  progress: Progress,
): Promise<Result[]> {
  const results: Result[] = [];
  let turnEnds = Date.now() + TURN_MS;
  for (let index = 0; index < items.length; index++) {
    results.push(work(items[index], index));
    if (Date.now() < turnEnds) continue;
    progress(index / items.length);
    await breathe();
    turnEnds = Date.now() + TURN_MS;
  }
  progress(1);
  return results;
}
