import type { OutputFile } from "@/lib/documents/file";
import { stage, type Progress } from "@/lib/documents/progress";
import type { Block, Report } from "@/lib/documents/report";
import type { Fact } from "@/lib/documents/slip";
import { breathe } from "@/lib/store/chunked";
import { INKS, openPdf, type PdfSupplies } from "./document";
import { layOutFacts } from "./facts";
import { BLOCK_GAP, CONTENT_WIDTH, Flow } from "./flow";
import { lineHeight, shrunkToFit, wrap } from "./page";
import { drawTable } from "./table";

const LOGO = { width: 110, height: 52 };
const FIGURE = { height: 44, gap: 8, padding: 9 };
const LIST = { gap: 22, titleHeight: 19 };
const DRAWING_SHARE = 0.92;

async function drawLetterhead(flow: Flow, report: Report): Promise<void> {
  const { pdf, page, span } = flow;
  const logo = await pdf.image(report.logoKey);
  const taken = logo && page.picture(logo, { ...LOGO, x: span.x + span.width - LOGO.width, y: span.y }, "right");
  const width = span.width - (taken ? taken.width + BLOCK_GAP : 0);
  flow.y += page.paragraph(report.business, pdf.pen("bold", 11, INKS.quiet), { ...flow.span, width });
  flow.y += page.paragraph(report.title, pdf.pen("bold", 22), { ...flow.span, width });
  flow.y += page.paragraph(report.subtitle, pdf.pen("regular", 10), { ...flow.span, width }) + 10;
  flow.rule(1.5, INKS.text);
}

function drawFigures(flow: Flow, figures: Fact[]): void {
  flow.makeRoom(FIGURE.height);
  const { pdf, page, span } = flow;
  const width = (CONTENT_WIDTH - FIGURE.gap * (figures.length - 1)) / figures.length;
  figures.forEach(({ label, value }, index) => {
    const box = { x: span.x + index * (width + FIGURE.gap), y: span.y, width, height: FIGURE.height };
    const inner = { x: box.x + FIGURE.padding, width: width - 2 * FIGURE.padding };
    const caption = label.toUpperCase();
    page.fill(box, INKS.tint);
    page.fill({ ...box, width: 2 }, INKS.text);
    page.line(caption, shrunkToFit(caption, pdf.pen("bold", 7, INKS.quiet), inner.width), { ...inner, y: box.y + 7 });
    page.line(value, shrunkToFit(value, pdf.pen("bold", 14), inner.width), { ...inner, y: box.y + 19 });
  });
  flow.y += FIGURE.height;
}

function drawFactLists(flow: Flow, lists: { title?: string; facts: Fact[] }[]): void {
  const width = (CONTENT_WIDTH - LIST.gap * (lists.length - 1)) / lists.length;
  const titleHeight = lists.some(({ title }) => title) ? LIST.titleHeight : 0;
  const laidOut = lists.map(({ facts }) => layOutFacts(flow.pdf, facts, width));
  const height = titleHeight + Math.max(...laidOut.map((list) => list.height));
  flow.makeRoom(height);
  lists.forEach(({ title }, index) => {
    const x = flow.span.x + index * (width + LIST.gap);
    flow.page.line(title ?? "", flow.pdf.pen("bold", 11), { x, y: flow.y, width });
    laidOut[index].draw(flow.page, x, flow.y + titleHeight);
  });
  flow.y += height;
}

function drawNote(flow: Flow, text: string): void {
  const pen = flow.pdf.pen("regular", 9, INKS.quiet);
  flow.makeRoom(wrap(text, pen, CONTENT_WIDTH).length * lineHeight(pen));
  flow.paragraph(text, pen);
}

function drawHeading(flow: Flow, text: string): void {
  flow.y += BLOCK_GAP / 2;
  flow.title(text, 14);
  // A heading sits closer to what follows it than to what came before.
  flow.y -= BLOCK_GAP;
}

function drawBlock(flow: Flow, block: Block, progress: Progress): void | Promise<void> {
  switch (block.kind) {
    case "heading":
      return drawHeading(flow, block.text);
    case "note":
      return drawNote(flow, block.text);
    case "figures":
      return drawFigures(flow, block.figures);
    case "facts":
      return drawFactLists(flow, block.lists);
    case "table":
      return drawTable(flow, block, progress);
  }
}

export async function reportPdf(report: Report, supplies: PdfSupplies, progress: Progress): Promise<OutputFile> {
  const pdf = await openPdf(report, supplies);
  const flow = new Flow(pdf, report);
  await drawLetterhead(flow, report);

  const workOf = (block: Block): number => 1 + (block.kind === "table" ? block.rowCount : 0);
  const allWork = report.blocks.reduce((sum, block) => sum + workOf(block), 0);
  let done = 0;
  for (const block of report.blocks) {
    const share = (DRAWING_SHARE * workOf(block)) / allWork;
    await breathe();
    flow.y += BLOCK_GAP;
    await drawBlock(flow, block, stage(progress, done, done + share));
    done += share;
  }

  await flow.numberPages(stage(progress, DRAWING_SHARE, 1));
  return pdf.finish(report.fileName);
}
