import { filledSections, type Fact, type Slip } from "./slip";

export type Message = Omit<Slip, "fileName">;

/** Chat apps show text between asterisks in bold. An SMS or an e-mail would show the asterisks. */
export function slipText(slip: Message, style: "chat" | "plain" = "chat"): string {
  const bold = (text: string): string => (style === "chat" ? `*${text}*` : text);
  const factLine = ({ label, value, strong }: Fact): string =>
    strong ? bold(`${label}: ${value}`) : `${label}: ${value}`;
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
