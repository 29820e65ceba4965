import { previewOf, type Destination } from "@/lib/import/preview";
import type { Answers } from "@/lib/import/questions";
import { readBook } from "@/lib/import/readBook";
import { readTables } from "@/lib/import/readTables";
import { NO_HOLIDAYS } from "@/shared/lending";

/** A Monday. */
export const TODAY = "2026-03-30";

/** Takes a file as far as the app would with these answers. */
export async function understand(file: string | Uint8Array, answers: Answers = {}, book: Partial<Destination> = {}) {
  const [table] = await readTables(typeof file === "string" ? Buffer.from(file) : file);
  const reading = await readBook(table, table.columns, answers);
  const { rows, problems } = await previewOf(reading, {
    businessId: "business",
    today: TODAY,
    calendar: NO_HOLIDAYS,
    clients: new Map(),
    loans: [],
    ...book,
  });
  return {
    rows,
    missing: reading.missing,
    open: reading.questions.map(({ topic }) => topic).filter((topic) => !answers[topic]),
    problems: problems.map(({ row, field, cause }) => `${row} ${field} ${cause}`),
    loans: rows.map((row) => row.loan),
  };
}

export const lines = (...rows: string[]) => rows.join("\n");
