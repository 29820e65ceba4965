import { mapInTurns, type Progress } from "@/lib/documents/progress";
import type { Report } from "@/lib/documents/report";
import { INKS, type Pdf } from "./document";
import { shrunkToFit, type Page, type Pen, type Span } from "./page";

// A4's width and Letter's height, so that a page prints whole on either paper.
const PAGE = { width: 595, height: 792 };
const MARGIN = 36;
const FOOT = PAGE.height - MARGIN - 6;
const BOTTOM = FOOT - 12;

export const CONTENT_WIDTH = PAGE.width - 2 * MARGIN;
export const BLOCK_GAP = 14;
/** A title is never left alone at the foot of a page. */
const KEPT_WITH_TITLE = 80;

/** The place reached in a report, moving on to a new page when one is full. */
export class Flow {
  page: Page;
  y = MARGIN;
  private readonly pages: Page[];

  constructor(
    readonly pdf: Pdf,
    private readonly report: Report,
  ) {
    this.page = pdf.addPage(PAGE.width, PAGE.height);
    this.pages = [this.page];
  }

  get span(): Span {
    return { x: MARGIN, y: this.y, width: CONTENT_WIDTH };
  }

  /** Starts a new page unless `height` fits on this one, and says whether it did. */
  makeRoom(height: number): boolean {
    if (this.y + height <= BOTTOM) return false;
    this.page.flush();
    this.page = this.pdf.addPage(PAGE.width, PAGE.height);
    this.pages.push(this.page);
    this.y = MARGIN;
    const { business, title, subtitle } = this.report;
    this.paragraph(`${business} · ${title} · ${subtitle}`, this.pdf.pen("regular", 8, INKS.quiet));
    this.y += 8;
    return true;
  }

  paragraph(text: string, pen: Pen): void {
    this.y += this.page.paragraph(text, pen, this.span);
  }

  title(text: string, size = 11): void {
    this.makeRoom(KEPT_WITH_TITLE);
    this.paragraph(text, this.pdf.pen("bold", size));
    this.y += 5;
  }

  rule(height: number, colour: string): void {
    this.page.fill({ x: MARGIN, y: this.y, width: CONTENT_WIDTH, height }, colour);
  }

  /** Comes last, when the number of pages is known. */
  async numberPages(progress: Progress): Promise<void> {
    const { footnote, pageLabel } = this.report;
    const pen = this.pdf.pen("regular", 8, INKS.quiet);
    const foot = { ...this.span, y: FOOT };
    const finishPage = (page: Page, index: number): void => {
      page.line(footnote, shrunkToFit(footnote, pen, CONTENT_WIDTH * 0.8), foot);
      page.line(pageLabel(index + 1, this.pages.length), pen, foot, "right");
      page.flush();
    };
    await mapInTurns(this.pages, finishPage, progress);
  }
}
