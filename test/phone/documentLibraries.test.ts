import { readFileSync } from "node:fs";
import { printedPaper } from "@/dev/printedPaper";
import { USUAL_PRINT_OPTIONS } from "@/lib/printer/choice";
import { slipEscPos } from "@/lib/printer/escPos";

const slip = {
  business: "Conceição",
  title: "Recibo",
  sections: [[{ label: "Valor", value: "₲ 5.000" }]],
  fileName: "Recibo",
};
const noPicture = async () => undefined;

test("a PDF is made with no Buffer and a TextDecoder that reads only UTF-8", async () => {
  expect(() => new TextDecoder("ascii")).toThrow();
  Object.assign(globalThis, { HermesInternal: {}, Buffer: undefined });
  jest.resetModules();
  const { slipPdf } = jest.requireActual("@/lib/documents/pdf");
  const font = new Uint8Array(
    readFileSync("node_modules/@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf"),
  );
  const { parts } = await slipPdf(slip, { fonts: { regular: [font], bold: [font] }, picture: noPicture });
  expect(new TextDecoder("latin1").decode(parts[0])).toMatch(/^%PDF-[^]*%%EOF\s*$/);
});

test("printer commands are made with the phone's globals", async () => {
  const { lines } = printedPaper(await slipEscPos(slip, noPicture, USUAL_PRINT_OPTIONS));
  expect(lines.map(({ text }) => text.trim())).toEqual(
    expect.arrayContaining(["Conceição", `Valor${"Gs. 5.000".padStart(27)}`]),
  );
});
