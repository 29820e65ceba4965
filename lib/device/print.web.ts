import { colors, fonts } from "@/constants/theme";
import { picturesAtHand, pictureUri } from "@/lib/documents/pictures";
import { filledSections, present, type Fact, type Slip } from "@/lib/documents/slip";
import type { BookStore } from "@/lib/store/types";
import type { Id } from "@/shared/primitives";

const PRINT_STYLES = `
  @media screen { .slip { display: none } }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: none !important }
    body > :not(.slip) { display: none !important }
  }
  .slip { max-width: 80mm; margin: auto; font: 10pt/1.5 ${fonts.regular}, sans-serif; text-align: center }
  .slip div { white-space: pre-line; overflow-wrap: anywhere }
  .slip img { max-width: 100%; max-height: 20mm }
  .slip .part:not(:empty) { padding: 2.5mm 0; border-bottom: 0.5pt solid ${colors.border} }
  .slip .fact { display: flex; flex-wrap: wrap; column-gap: 4mm }
  .slip .value { flex: auto; text-align: right }
  .slip .strong { font-family: ${fonts.semibold}, sans-serif }
  .slip .large { font: 17pt/1.3 ${fonts.heavy}, sans-serif }`;

function block(className: string, ...content: (Node | string | undefined)[]): HTMLElement {
  const element = Object.assign(document.createElement("div"), { className });
  element.append(...present(content));
  return element;
}

function factLine({ label, value, strong }: Fact): HTMLElement {
  return block(strong ? "fact strong" : "fact", label, block("value", value));
}

async function imageOf(key: Id | undefined, store: BookStore): Promise<HTMLElement | undefined> {
  const picture = key && (await picturesAtHand(store)(key));
  if (!picture) return undefined;
  const image = Object.assign(new Image(), { src: pictureUri(picture) });
  return image.decode().then(
    () => image,
    () => undefined,
  );
}

/** Opens the browser's print dialog. Browsers on phones print only the page itself, so the slip takes its place there. */
export async function printSlip(slip: Slip, store: BookStore): Promise<void> {
  const [logo, signature] = await Promise.all([imageOf(slip.logoKey, store), imageOf(slip.signature?.key, store)]);
  const { title, reference, stamp, headline } = slip;
  const paper = block(
    "slip",
    Object.assign(document.createElement("style"), { textContent: PRINT_STYLES }),
    block("part", logo, block("large", slip.business), slip.header),
    block("part", block("strong", title.toUpperCase()), reference, block("large", stamp?.toUpperCase())),
    headline && block("part", headline.label, block("large", headline.value)),
    ...filledSections(slip).map((facts) => block("part", ...facts.map(factLine))),
    signature && block("part", signature, block("", slip.signature?.caption)),
    block("part", slip.footer),
  );
  document.querySelector("body > .slip")?.remove();
  document.body.append(paper);
  // Some browsers return, and announce the end of printing, while their dialog is still reading the page. The user's
  // next touch or key is the sure sign that it has closed.
  for (const event of ["pointerdown", "keydown"]) {
    window.addEventListener(event, () => paper.remove(), { once: true, capture: true });
  }
  window.print();
}
