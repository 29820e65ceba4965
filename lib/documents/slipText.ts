import { filledSections, type Fact, type Slip } from "./slip";

// Chat apps show text between asterisks in bold.
const bold = (text: string): string => `*${text}*`;

function factLine({ label, value, strong }: Fact): string {
  return strong ? bold(`${label}: ${value}`) : `${label}: ${value}`;
}

/** The slip as a message for a chat app. */
export function slipText(slip: Omit<Slip, "fileName">): string {
  const paragraphs = [
    [bold(slip.business), slip.header],
    [
      [slip.title, slip.reference].filter(Boolean).join(" "),
      slip.stamp && bold(slip.stamp.toUpperCase()),
      slip.headline && factLine({ ...slip.headline, strong: true }),
    ],
    ...filledSections(slip).map((facts) => facts.map(factLine)),
    [slip.footer],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join("\n"))
    .filter(Boolean)
    .join("\n\n");
}
