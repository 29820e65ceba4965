import type { Fact } from "@/lib/documents/slip";
import { INKS, type Pdf } from "./document";
import { lineHeight, widthOf, wrap, type Page } from "./page";

const SIZE = 9;
const COLUMN_GAP = 10;
const ROW_GAP = 3;
/** A label gives way to its value down to this share of the line. */
const LABEL_SHARE = 0.35;

export interface FactList {
  height: number;
  draw(page: Page, x: number, y: number): void;
}

/** Labels on the left and values on the right, either of which may wrap. */
export function layOutFacts(pdf: Pdf, facts: Fact[], width: number): FactList {
  const rows = facts.map(({ label, value, strong }) => {
    const valuePen = pdf.pen(strong ? "bold" : "regular", SIZE);
    const labelPen = strong ? valuePen : pdf.pen("regular", SIZE, INKS.quiet);
    const room = width - COLUMN_GAP;
    const labelWidth = Math.min(
      widthOf(label, labelPen),
      Math.max(room - widthOf(value, valuePen), room * LABEL_SHARE),
    );
    const valueWidth = room - labelWidth;
    const lines = Math.max(wrap(label, labelPen, labelWidth).length, wrap(value, valuePen, valueWidth).length);
    return { label, value, labelPen, valuePen, labelWidth, valueWidth, height: lines * lineHeight(valuePen) + ROW_GAP };
  });

  return {
    height: rows.reduce((sum, row) => sum + row.height, 0),
    draw(page, x, top) {
      let y = top;
      for (const row of rows) {
        page.paragraph(row.label, row.labelPen, { x, y, width: row.labelWidth });
        page.paragraph(row.value, row.valuePen, { x: x + width - row.valueWidth, y, width: row.valueWidth }, "right");
        y += row.height;
      }
    },
  };
}
