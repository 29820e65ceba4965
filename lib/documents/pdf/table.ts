import { mapInTurns, stage, type Progress } from "@/lib/documents/progress";
import type { Table, TableRow } from "@/lib/documents/report";
import { fitColumns } from "./columnWidths";
import { INKS, type Pdf } from "./document";
import { CONTENT_WIDTH, type Flow } from "./flow";
import { lineHeight, widthOf, wrap, type Pen } from "./page";

const SIZE = 8;
const PADDING = { across: 5, down: 2.5 };
const WIDEST_HEADING = 52;

type Pens = Record<NonNullable<TableRow["look"]> | "plain" | "heading", Pen>;

function pensAt(pdf: Pdf, size: number): Pens {
  return {
    plain: pdf.pen("regular", size),
    voided: pdf.pen("regular", size, INKS.warning),
    total: pdf.pen("bold", size),
    heading: pdf.pen("bold", size, INKS.quiet),
  };
}

async function measure(table: Table, rows: TableRow[], pens: Pens, progress: Progress): Promise<number[]> {
  // A long heading wraps rather than take room from the names.
  const longest = table.columns.map(({ heading }) => {
    const words = heading.split(" ").map((word) => widthOf(word, pens.heading));
    return Math.max(...words, Math.min(widthOf(heading, pens.heading), WIDEST_HEADING));
  });
  const measureRow = ({ cells, look }: TableRow): void => {
    const pen = pens[look ?? "plain"];
    for (let index = 0; index < cells.length; index++) {
      longest[index] = Math.max(longest[index], widthOf(cells[index], pen));
    }
  };
  await mapInTurns(rows, measureRow, progress);
  return longest.map((width) => width + 2 * PADDING.across);
}

/** Draws a table over as many pages as it takes, with its headings on each. */
export async function drawTable(flow: Flow, table: Table, progress: Progress): Promise<void> {
  const { columns } = table;
  const rows = await table.rows(stage(progress, 0, 0.2));
  const needs = await measure(table, rows, pensAt(flow.pdf, SIZE), stage(progress, 0.2, 0.35));
  const { widths, scale } = fitColumns(columns, needs, CONTENT_WIDTH);
  const pens = pensAt(flow.pdf, SIZE * scale);
  const inset = PADDING.across * scale;

  const layOut = (cells: string[], pen: Pen, minHeight = 0) => {
    const wrapped = cells.map((cell, index) => wrap(cell, pen, widths[index] - 2 * inset));
    const lineCount = wrapped.reduce((most, lines) => Math.max(most, lines.length), 1);
    return { wrapped, pen, height: Math.max(minHeight, lineCount * lineHeight(pen) + 2 * PADDING.down) };
  };
  const draw = ({ wrapped, pen, height }: ReturnType<typeof layOut>): void => {
    let x = flow.span.x + inset;
    for (let index = 0; index < wrapped.length; index++) {
      const alignment = columns[index].holds === "figure" ? "right" : "left";
      let y = flow.y + PADDING.down;
      for (const line of wrapped[index]) {
        flow.page.line(line, pen, { x, y, width: widths[index] - 2 * inset }, alignment);
        y += lineHeight(pen);
      }
      x += widths[index];
    }
    flow.y += height;
  };

  const headings = layOut(
    columns.map(({ heading }) => heading),
    pens.heading,
  );
  const drawHeadings = (): void => {
    flow.page.fill({ ...flow.span, height: headings.height }, INKS.tint);
    draw(headings);
  };
  const drawRow = ({ cells, look }: TableRow, index: number): void => {
    const row = layOut(cells, pens[look ?? "plain"], table.minRowHeight);
    // The totals are never alone on a page.
    const rowsKeptTogether = rows[index + 1]?.look === "total" ? 2 : 1;
    if (flow.makeRoom(row.height * rowsKeptTogether)) drawHeadings();
    if (look === "total") flow.rule(0.8, INKS.text);
    else flow.rule(0.3, INKS.rule);
    draw(row);
  };

  if (table.title) flow.title(table.title);
  flow.makeRoom(3 * headings.height);
  drawHeadings();
  await mapInTurns(rows, drawRow, stage(progress, 0.35, 1));
}
