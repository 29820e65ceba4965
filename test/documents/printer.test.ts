import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { printedPaper } from "@/dev/printedPaper";
import { USUAL_PRINT_OPTIONS } from "@/lib/printer/choice";
import { slipEscPos } from "@/lib/printer/escPos";
import { PrinterError } from "@/lib/printer/link";
import { sendToPrinter } from "@/lib/printer/send";

const slipOf = (value) => ({
  business: value,
  title: "Recibo",
  headline: { label: "Valor", value },
  sections: [[{ label: "Cliente", value }]],
  footer: value,
  fileName: "",
});
const bytesOf = (value, options = {}) =>
  slipEscPos(slipOf(value), async () => undefined, { ...USUAL_PRINT_OPTIONS, ...options });
const factLine = (bytes) => printedPaper(bytes).lines.find(({ text }) => text.startsWith("Cliente")).text;

describe("the commands", () => {
  test.each([
    ["Conceição Muñoz", "Conceição Muñoz"],
    ["Conceição".normalize("NFD"), "Conceição"],
    ["R$ 1.234,50", "R$ 1.234,50"],
    ["₲ 5.000", "Gs. 5.000"],
    ["₡ 5.000", "CRC 5.000"],
    ["₹5,000", "Rs5,000"],
    ["€ 12,50", "EUR 12,50"],
    ["1–3 of 24", "1-3 of 24"],
  ])("print %s as %s, at the right edge of 32 columns", async (value, printed) => {
    expect(factLine(await bytesOf(value))).toBe(`Cliente${printed.padStart(25)}`);
  });

  test("leave accents out for a printer that cannot print them", async () => {
    const bytes = await bytesOf("Conceição Muñoz", { plainLetters: true });
    expect(factLine(bytes)).toMatch(/Conceicao Munoz$/);
    expect(Math.max(...bytes)).toBeLessThan(0x80);
  });

  test("keep any text as text, within the paper's width", async () => {
    const piece = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.constantFrom("\x1bp\x00", "\x1dV\x00", "\n", " ", "W".repeat(40)),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(piece), async (pieces) => {
        const value = pieces.join("");
        // The decoder throws on any command that receipts do not use.
        for (const { text, columns } of printedPaper(await bytesOf(value)).lines) {
          expect(columns).toBeLessThanOrEqual(32);
          if (!value.normalize("NFKD").includes("?")) expect(text).not.toContain("?");
        }
      }),
      { seed: 58, numRuns: 150 },
    );
  });
});

/** Takes 20 bytes a write, and fails the writes whose numbers are given. */
function smallPrinter(failingWrites = []) {
  const printer = { received: [], connections: 0, writes: 0 };
  const write = async (piece) => {
    await Promise.resolve();
    if (piece.length > 20 || failingWrites.includes(++printer.writes)) throw new Error("GATT error 133");
    printer.received.push(...piece);
  };
  const connect = async () => {
    printer.connections++;
    return { pieceSize: 20, write, close: async () => {} };
  };
  return Object.assign(printer, { connect });
}

describe("sending", () => {
  test("delivers two receipts whole and in order to a printer that takes 20 bytes a write", async () => {
    const jobs = [await bytesOf("Conceição Muñoz"), await bytesOf("João")];
    const printer = smallPrinter();
    await Promise.all(jobs.map((job) => sendToPrinter(printer, "id", job)));
    expect(printer.received).toEqual([...jobs[0], ...jobs[1]]);
  });

  test("connects again to a printer that slept", async () => {
    const [job, printer] = [await bytesOf("Ana"), smallPrinter([1])];
    await sendToPrinter(printer, "id", job);
    expect(printer).toMatchObject({ received: [...job], connections: 2 });
  });

  test("reports a link that drops midway, and prints nothing twice", async () => {
    const printer = smallPrinter([4]);
    await expect(sendToPrinter(printer, "id", await bytesOf("Ana"))).rejects.toEqual(new PrinterError("dropped"));
    expect(printer.received).toHaveLength(60);
  });

  test("gives up on a printer that never answers", async () => {
    await expect(sendToPrinter(smallPrinter([1, 2]), "id", await bytesOf("Ana"))).rejects.toEqual(
      new PrinterError("unreachable"),
    );
  });
});
