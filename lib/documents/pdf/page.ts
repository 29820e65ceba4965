import type { PDFFont, PDFImage, PDFPage } from "@cantoo/pdf-lib";
import { strToU8, zlibSync } from "fflate";
import type { Typeface } from "./typeface";

export interface Pen {
  face: Typeface;
  size: number;
  /** `#RRGGBB`. */
  colour: string;
}

export type Alignment = "left" | "centre" | "right";

/** In points from the page's top left corner. */
export interface Span {
  x: number;
  y: number;
  width: number;
}
export type Box = Span & { height: number };

const LINE_SPACING = 1.3;
const BASELINE = 1;
const ALIGNMENT_SHARE = { left: 0, centre: 0.5, right: 1 };

const round = (points: number): number => Math.round(points * 100) / 100;
const rgb = (colour: string): string =>
  [1, 3, 5].map((at) => (parseInt(colour.slice(at, at + 2), 16) / 255).toFixed(3)).join(" ");

export const lineHeight = (pen: Pen): number => pen.size * LINE_SPACING;
export const widthOf = (text: string, pen: Pen): number => pen.face.shape(text).width * pen.size;
export const wrap = (text: string, pen: Pen, width: number): string[] => pen.face.wrap(text, width / pen.size);

/** The pen made just small enough for the text to stay on one line. */
export function shrunkToFit(text: string, pen: Pen, width: number): Pen {
  return { ...pen, size: pen.size * Math.min(1, width / widthOf(text, pen)) };
}

/**
 * Draws on one page from the top down. What is drawn is compressed at each `flush`, so that a report of a thousand
 * pages holds only one of them as text.
 */
export class Page {
  private operators: string[] = [];
  private readonly fontNames = new Map<PDFFont, string>();
  private state: { colour?: string; font?: PDFFont; size?: number } = {};

  constructor(private readonly sheet: PDFPage) {}

  line(text: string, pen: Pen, span: Span, alignment: Alignment = "left"): void {
    const { runs, width } = pen.face.shape(text);
    if (runs.length === 0) return;
    this.setColour(pen.colour);
    const x = span.x + (span.width - width * pen.size) * ALIGNMENT_SHARE[alignment];
    let shown = "";
    for (const { font, codes } of runs) shown += `${this.fontChange(font, pen.size)}<${codes}>Tj `;
    this.operators.push(`BT ${round(x)} ${round(-span.y - pen.size * BASELINE)} Td ${shown}ET`);
  }

  /** Returns the height that the wrapped text took. */
  paragraph(text: string, pen: Pen, span: Span, alignment: Alignment = "left"): number {
    const lines = wrap(text, pen, span.width);
    lines.forEach((line, index) => this.line(line, pen, { ...span, y: span.y + index * lineHeight(pen) }, alignment));
    return lines.length * lineHeight(pen);
  }

  fill({ x, y, width, height }: Box, colour: string): void {
    this.setColour(colour);
    this.operators.push(`${round(x)} ${round(-y - height)} ${round(width)} ${round(height)} re f`);
  }

  /** Fits the picture in the box, keeping its shape, and returns the room that it took. */
  picture(image: PDFImage, box: Box, alignment: Alignment = "left"): { width: number; height: number } {
    const { width, height } = image.scaleToFit(box.width, box.height);
    const x = box.x + (box.width - width) * ALIGNMENT_SHARE[alignment];
    const name = this.sheet.node.newXObject("Picture", image.ref).asString();
    this.operators.push(`q ${round(width)} 0 0 ${round(height)} ${round(x)} ${round(-box.y - height)} cm ${name} Do Q`);
    return { width, height };
  }

  /** For a page that is as long as what is on it. Comes before the first `flush`. */
  cutAt(height: number): void {
    this.sheet.setHeight(Math.ceil(height));
  }

  flush(): void {
    const { context } = this.sheet.doc;
    const content = `q 1 0 0 1 0 ${this.sheet.getHeight()} cm\n${this.operators.join("\n")}\nQ\n`;
    const packed = zlibSync(strToU8(content), { level: 1 });
    this.sheet.node.addContentStream(context.register(context.stream(packed, { Filter: "FlateDecode" })));
    this.operators = [];
    this.state = {};
  }

  private setColour(colour: string): void {
    if (this.state.colour !== colour) this.operators.push(`${rgb(colour)} rg`);
    this.state.colour = colour;
  }

  private fontChange(font: PDFFont, size: number): string {
    if (this.state.font === font && this.state.size === size) return "";
    Object.assign(this.state, { font, size });
    if (!this.fontNames.has(font))
      this.fontNames.set(font, this.sheet.node.newFontDictionary("F", font.ref).asString());
    return `${this.fontNames.get(font)} ${round(size)} Tf `;
  }
}
