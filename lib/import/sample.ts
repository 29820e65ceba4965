import { isBlank, tidy, type Cell } from "./cells";
import type { Columns, Field } from "./fields";
import { matchHeading } from "./headings";

/** The top of a table, by which its columns are settled. */
export interface Sample {
  headings: readonly string[];
  rows: readonly Cell[][];
  /** Changed in place by each rule. */
  columns: Columns;
}

export function textsOf({ rows }: Sample, column = -1): string[] {
  return rows.map((cells) => tidy(cells[column] ?? "")).filter((text) => !isBlank(text));
}

/** The one column whose heading only hints at a field. */
export function hinting({ headings }: Sample, field: Field): number | undefined {
  const found = headings.map(matchHeading).flatMap((match, at) => (match?.field === field && match.vague ? at : []));
  return found.length === 1 ? found[0] : undefined;
}

export function unusedOf({ headings, columns }: Sample): number[] {
  const used = Object.values(columns);
  return [...headings.keys()].filter((column) => !used.includes(column));
}
