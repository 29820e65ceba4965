import type { ColumnLayout } from "@/lib/documents/report";

/** In points, enough for the longest amount in a remark. Sooner than squeeze words further, the table is set smaller. */
const NARROWEST_WORDS = 86;

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/**
 * Shares `room` among columns whose longest cells need `needs`. Codes and figures get all that they need, at the
 * returned scale of the type, and words wrap in what is left.
 */
export function fitColumns(
  columns: ColumnLayout[],
  needs: number[],
  room: number,
): { widths: number[]; scale: number } {
  const wanted = needs.map((need, index) => Math.max(need, columns[index].minWidth ?? 0));
  const least = wanted.map((width, index) =>
    columns[index].holds === "words" ? Math.min(width, NARROWEST_WORDS) : width,
  );

  if (sum(wanted) <= room) return { scale: 1, widths: wanted.map((width) => (width * room) / sum(wanted)) };
  if (sum(least) >= room)
    return { scale: room / sum(least), widths: least.map((width) => (width * room) / sum(least)) };
  const granted = (room - sum(least)) / (sum(wanted) - sum(least));
  return { scale: 1, widths: least.map((width, index) => width + (wanted[index] - width) * granted) };
}
