import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { rangeOf } from "@/lib/period";
import { createFormat } from "@/shared/format";
import { LANGUAGES, MAX_CENTS } from "@/shared/primitives";

const formatIn = (language, settings = {}) =>
  createFormat({ language, currencySymbol: "$", timeZone: "America/Bogota", hideZeroCents: false, ...settings });
const [en, es, pt] = [formatIn("en"), formatIn("es"), formatIn("pt", { currencySymbol: "R$" })];
const seeded = { seed: 31, numRuns: 1000 };

describe("reading what is typed", () => {
  test.each([
    ["12,50", 12_50],
    ["12.5", 12_50],
    ["1.250,75", 1250_75],
    ["1,250.75", 1250_75],
    ["50000", 50000_00],
    ["50 000", 50000_00],
    ["1.000.000", 1000000_00],
    ["1,000,000", 1000000_00],
    ["R$\u00a01.234,50", 1234_50],
    [",5", 50],
    ["7.", 7_00],
    ["0", 0],
  ])("%s is the same amount in every language", (text, cents) => {
    expect([en, es, pt].map((format) => format.readAmount(text))).toEqual([cents, cents, cents]);
  });

  test.each(["", ".", "abc", "-5", "1e5", "5k", "1.2.3", "12,34,56", "1.250.75", "0.125", "1234.567", "100000000000"])(
    "%j is no amount",
    (text) => {
      for (const format of [en, es, pt]) expect(format.readAmount(text)).toBeUndefined();
    },
  );

  test("one mark before three digits is a thousand only where the language groups with it", () => {
    expect([en.readAmount("1,250"), es.readAmount("1.250")]).toEqual([1250_00, 1250_00]);
    expect([en.readAmount("1.250"), es.readAmount("1,250")]).toEqual([undefined, undefined]);
  });

  test("a rate takes either decimal mark", () => {
    expect(["2.5", "2,50", " 2,5 %", "02.5"].map(pt.readRate)).toEqual(Array(4).fill("2.5"));
    expect(["1.250", "10", "0", ",3333"].map(es.readRate)).toEqual(["1.25", "10", "0", "0.3333"]);
    expect(["", "%", "-1", "1.2.3", "0.12345"].map(en.readRate)).toEqual(Array(5).fill(undefined));
  });

  test("any amount that is shown or prefilled reads back as itself", () => {
    const settings = fc.record({
      currencySymbol: fc.constantFrom("$", "R$", "S/", "Bs.", "₲", "KSh"),
      hideZeroCents: fc.boolean(),
    });
    const cents = fc.oneof(
      fc.integer({ min: 0, max: MAX_CENTS }),
      fc.nat(2000).map((units) => units * 100_00),
    );
    fc.assert(
      fc.property(fc.constantFrom(...LANGUAGES), settings, cents, (language, given, amount) => {
        const format = formatIn(language, given);
        for (const show of [format.money, format.amount, format.typed])
          expect(format.readAmount(show(amount))).toBe(amount);
      }),
      seeded,
    );
  });
});

describe("showing", () => {
  test("money", () => {
    expect([en, es, pt].map((format) => format.money(1234_50))).toEqual(["$1,234.50", "$ 1.234,50", "R$ 1.234,50"]);
    expect([5, -5000_00, MAX_CENTS].map(en.money)).toEqual(["$0.05", "-$5,000.00", "$99,999,999,999.99"]);
    expect([5000_00, 5000_10, 0].map(formatIn("es", { currencySymbol: "₲", hideZeroCents: true }).money)).toEqual([
      "₲ 5.000",
      "₲ 5.000,10",
      "₲ 0",
    ]);
    expect([950_00, 1500_00, 999_999_00].map(en.compact)).toEqual(["950", "1.5k", "1M"]);
  });

  test("percentages", () => {
    expect([es.percent("2.5"), en.percent("0.3333"), en.percent(1234.567), en.percent(-0.001)]).toEqual([
      "2,5%",
      "0.3333%",
      "1,234.57%",
      "0%",
    ]);
  });

  test("days, and times in the business's zone", () => {
    expect([en, es, pt].map((format) => format.longDay("2026-03-01"))).toEqual([
      "Sunday, 1 March",
      "domingo, 1 de marzo",
      "domingo, 1 de março",
    ]);
    expect(en.dateTime("2026-04-01T01:30:00.000Z")).toBe("31 Mar 2026, 20:30");
    expect(es.dateTime("2026-04-01T05:00:00.000Z")).toBe("1 abr 2026, 00:00");
    expect(en.range({ from: "2025-12-30", to: "2026-01-02" })).toBe("30 Dec 2025 – 2 Jan 2026");
  });
});

test("period presets cross months, years and leap days", () => {
  expect(rangeOf("lastMonth", "2028-03-31")).toEqual({ from: "2028-02-01", to: "2028-02-29" });
  expect(rangeOf("lastMonth", "2026-01-01")).toEqual({ from: "2025-12-01", to: "2025-12-31" });
  expect(rangeOf("thisWeek", "2026-03-01")).toEqual({ from: "2026-02-23", to: "2026-03-01" });
  expect(rangeOf("last7", "2026-03-01")).toEqual({ from: "2026-02-23", to: "2026-03-01" });
});
