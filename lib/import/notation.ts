import type { Cell } from "./cells";

type Read<Way, Value> = (cell: Cell, way: Way) => Value | undefined;

export interface ColumnReader<Value> {
  read(cell: Cell): Value | undefined;
  /** A cell that reads two ways, when neither the file nor the user has said which. */
  doubt?: Cell;
}

function survey<Way, Value>(cells: readonly Cell[], ways: readonly Way[], read: Read<Way, Value>) {
  const readings = new Map<Cell, (Value | undefined)[]>();
  const proven = new Set<Way>();
  let twofold: Cell | undefined;
  for (const cell of new Set(cells)) {
    const [one, other] = ways.map((way) => read(cell, way));
    readings.set(cell, [one, other]);
    if (one === other) continue;
    if (one !== undefined && other !== undefined) twofold ??= cell;
    else proven.add(ways[one === undefined ? 1 : 0]);
  }
  return { readings, proven, twofold };
}

/**
 * Readers for columns that may be written in either of two ways, as 03/12 or 1.250 may. A cell that reads one way only,
 * such as 14/12, settles its column, or else the columns like it. Where such cells disagree, nothing is settled.
 */
export function columnReaders<Way, Value>(
  columns: readonly (readonly Cell[])[],
  ways: readonly [Way, Way],
  read: Read<Way, Value>,
  answer: Way | undefined,
): ColumnReader<Value>[] {
  const surveys = columns.map((cells) => survey(cells, ways, read));
  const provenInFile = new Set(surveys.flatMap(({ proven }) => [...proven]));
  return surveys.map(({ readings, proven, twofold }) => {
    const evidence = [...(proven.size > 0 ? proven : provenInFile)];
    const settled = evidence.length === 1;
    const index = (settled ? evidence[0] : answer) === ways[1] ? 1 : 0;
    return {
      read: (cell) => readings.get(cell)?.[index] ?? readings.get(cell)?.[1 - index],
      doubt: settled ? undefined : twofold,
    };
  });
}
