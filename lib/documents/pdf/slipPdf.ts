import type { OutputFile } from "@/lib/documents/file";
import { filledSections, type Slip } from "@/lib/documents/slip";
import { INKS, openPdf, type PdfSupplies } from "./document";
import { layOutFacts } from "./facts";
import { shrunkToFit, type Pen } from "./page";

// About 95 mm: it fills a phone's screen with no zooming, and prints at a receipt's size.
const PAGE_WIDTH = 270;
const MARGIN = 22;
const COLUMN = { x: MARGIN, width: PAGE_WIDTH - 2 * MARGIN };

/** The slip on one page that is as long as it needs. */
export async function slipPdf(slip: Slip, supplies: PdfSupplies): Promise<OutputFile> {
  const pdf = await openPdf(slip, supplies);
  const [logo, signature] = await Promise.all([pdf.image(slip.logoKey), pdf.image(slip.signature?.key)]);
  const page = pdf.addPage(PAGE_WIDTH, PAGE_WIDTH);
  const quiet = pdf.pen("regular", 9, INKS.quiet);

  let y = MARGIN;
  const centred = (text: string | undefined, pen: Pen): void => {
    if (text) y += page.paragraph(text, pen, { ...COLUMN, y }, "centre");
  };
  const rule = (colour: string = INKS.rule, height = 0.5): void => {
    page.fill({ ...COLUMN, y: y + 6, height }, colour);
    y += 14;
  };

  if (logo) y += page.picture(logo, { ...COLUMN, y, height: 48 }, "centre").height + 6;
  centred(slip.business, pdf.pen("bold", 14));
  centred(slip.header, quiet);
  rule();
  centred(slip.title.toUpperCase(), pdf.pen("bold", 9));
  centred(slip.reference, quiet);
  if (slip.stamp) {
    rule(INKS.warning, 1.5);
    centred(slip.stamp.toUpperCase(), pdf.pen("bold", 13, INKS.warning));
    rule(INKS.warning, 1.5);
  }
  if (slip.headline) {
    y += 8;
    centred(slip.headline.label, quiet);
    centred(slip.headline.value, shrunkToFit(slip.headline.value, pdf.pen("bold", 24), COLUMN.width));
  }
  for (const facts of filledSections(slip)) {
    rule();
    const list = layOutFacts(pdf, facts, COLUMN.width);
    list.draw(page, COLUMN.x, y);
    y += list.height - 2;
  }
  if (signature) {
    rule();
    y += page.picture(signature, { ...COLUMN, y, height: 64 }, "centre").height;
    centred(slip.signature?.caption, quiet);
  }
  if (slip.footer) rule();
  centred(slip.footer, quiet);

  page.cutAt(y + MARGIN);
  page.flush();
  return pdf.finish(slip.fileName);
}
