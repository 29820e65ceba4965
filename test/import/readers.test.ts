import fc from "fast-check";
import { expect, test } from "vitest";
import { DATE_ORDERS, readDay } from "@/lib/import/dates";
import { matchHeading } from "@/lib/import/headings";
import { HEADINGS, VAGUE_HEADINGS } from "@/lib/import/headingWords";
import { columnReaders } from "@/lib/import/notation";
import { DECIMAL_MARKS, readAmount, readLength, readPaidCount, readPercent } from "@/lib/import/numbers";
import { addDays } from "@/shared/days";
import { centsSchema, daySchema, MAX_CENTS } from "@/shared/primitives";

const RUNS = { seed: 8, numRuns: 400 };
const locales = fc.constantFrom(
  "en-US",
  "en-GB",
  "en-IN",
  "es-CO",
  "es-MX",
  "es-PE",
  "es-CR",
  "es-PY",
  "es-ES",
  "pt-BR",
  "pt-PT",
);

test("a column of amounts, as any country writes it, is read right or asked about", () => {
  const amounts = fc.array(
    fc.oneof(fc.integer({ min: 0, max: 2_000_000_00 }), fc.integer({ min: 0, max: MAX_CENTS })),
    { minLength: 1, maxLength: 4 },
  );
  const currencies = fc.constantFrom(undefined, "USD", "COP", "MXN", "BRL", "PEN", "CRC", "PYG", "EUR", "INR", "GTQ");
  fc.assert(
    fc.property(
      amounts,
      locales,
      currencies,
      fc.constantFrom(0, 2),
      fc.boolean(),
      (given, locale, currency, decimals, whole) => {
        const cents = given.map((amount) => (whole ? amount - (amount % 100) : amount));
        const style = currency ? "currency" : "decimal";
        const writer = new Intl.NumberFormat(locale, {
          style,
          currency,
          minimumFractionDigits: decimals,
          maximumFractionDigits: 2,
        });
        const cells = cents.map((amount) => writer.format(amount / 100));
        const mark = writer.formatToParts(0.5).find((part) => part.type === "decimal").value;
        const [unaided] = columnReaders([cells], DECIMAL_MARKS, readAmount, undefined);
        const [reader] = unaided.doubt ? columnReaders([cells], DECIMAL_MARKS, readAmount, mark) : [unaided];
        expect(cells.map(reader.read), cells.join(" | ")).toEqual(cents);
      },
    ),
    RUNS,
  );
});

test("a column of dates, as any country writes it, is read right or asked about", () => {
  const days = fc.array(
    fc.integer({ min: 0, max: 15_000 }).map((count) => addDays("2000-01-01", count)),
    { minLength: 1, maxLength: 4 },
  );
  fc.assert(
    fc.property(days, locales, fc.constantFrom("short", "medium", "long", "full"), (given, locale, dateStyle) => {
      const writer = new Intl.DateTimeFormat(locale, { dateStyle, timeZone: "UTC" });
      const cells = given.map((day) => writer.format(new Date(day)));
      const [unaided] = columnReaders([cells], DATE_ORDERS, readDay, undefined);
      const order = locale === "en-US" ? "monthFirst" : "dayFirst";
      const [reader] = unaided.doubt ? columnReaders([cells], DATE_ORDERS, readDay, order) : [unaided];
      expect(cells.map(reader.read), cells.join(" | ")).toEqual(given);
    }),
    RUNS,
  );
});

test("every known heading names its own field, however it is typed", () => {
  const typings = [
    (text) => text,
    (text) => ` ${text.toUpperCase()}: `,
    (text) => text.normalize("NFD"),
    (text) => text.normalize("NFD").replace(/\p{M}/gu, "").replaceAll(" ", "_"),
    (text) => `${text.replaceAll(" ", "\n")} ($)`,
  ];
  for (const [field, list] of [...Object.entries(HEADINGS), ...Object.entries(VAGUE_HEADINGS)]) {
    for (const heading of list.split(",").flatMap((text) => typings.map((type) => type(text.trim())))) {
      expect(matchHeading(heading)?.field, heading).toBe(field);
    }
  }
});

test.each([
  ["N° de cuotas", "count"],
  ["N.º Parcelas", "count"],
  ["# Installments", "count"],
  ["Vlr. cuota", "instalment"],
  ["Cuota diaria", "instalment"],
  ["C.C.", "idNumber"],
  ["CPF/CNPJ", "idNumber"],
  ["startDate", "startDate"],
  ["Juros (% a.m.)", "rate"],
  ["1º Vencimento", "firstDueDate"],
  ["Fecha 1er pago", "firstDueDate"],
  ["Nombre(s)", "name"],
  ["Teléfono 2", "phone"],
  ["Plazo en meses", "term"],
  ["No. de semanas", "term"],
  ["Abono quincenal", "instalment"],
  ["Bi-Weekly Payment", "instalment"],
  ["F. Inicio", "startDate"],
  ["Total c/ juros", "total"],
  ["Int. Rate", "rate"],
  ["Nº Parc.", "count"],
  ["Monto autorizado", "principal"],
  ["Nombre completo del cliente", "name"],
  ["Loan ID", undefined],
  ["Pago pactado", undefined],
  ["Días de mora", undefined],
  ["Día de pago", undefined],
  ["Payment day", undefined],
  ["Pago semana 1", undefined],
  ["Fecha de nacimiento", undefined],
  ["Teléfono del fiador", undefined],
  ["Interest paid", undefined],
  ["Saldo (capital)", undefined],
  ["Fecha (último pago)", undefined],
  ["Start date (dd/mm/yyyy)", "startDate"],
])("the heading %s is %s", (heading, field) => {
  expect(matchHeading(heading)?.field).toBe(field);
});

test("what only looks like an amount or a date is refused", () => {
  for (const text of [
    "-5",
    "(500)",
    "500 mil",
    "5k",
    "1,2,3",
    "12.34.56",
    "1 2",
    "about 500",
    "NaN",
    "10%",
    "1e30",
    "$",
  ]) {
    expect(
      DECIMAL_MARKS.map((mark) => readAmount(text, mark)),
      text,
    ).toEqual([undefined, undefined]);
  }
  for (const text of ["31/02/2026", "13/13/2026", "12/2026", "3 dic", "2026", "500", "1/2/3", "03/12/20266", "ayer"]) {
    expect(
      DATE_ORDERS.map((order) => readDay(text, order)),
      text,
    ).toEqual([undefined, undefined]);
  }
});

test("a spreadsheet's own numbers round half up, whatever noise a formula left", () => {
  expect([1.005, 0.1 + 0.2, 16666.666666666668, -2e-13].map((number) => readAmount(number, ","))).toEqual([
    101, 30, 16666_67, 0,
  ]);
});

test("no text makes a reader throw or give a value outside its kind", () => {
  const scraps = fc.string({
    unit: fc.constantFrom(..."0123456789.,/- '$%e+:", "mar", "R$", "\u00a0", "１"),
    maxLength: 16,
  });
  fc.assert(
    fc.property(fc.oneof(scraps, fc.string({ unit: "binary" }), fc.double()), (cell) => {
      for (const mark of DECIMAL_MARKS) centsSchema.optional().parse(readAmount(cell, mark));
      for (const order of DATE_ORDERS) daySchema.optional().parse(readDay(cell, order));
      expect([readLength(cell)?.number ?? 0, readPaidCount(cell) ?? 0].every(Number.isInteger)).toBe(true);
      expect(readPercent(cell)?.pct ?? "0").toMatch(/^\d+(\.\d{1,4})?$/);
      matchHeading(cell);
    }),
    { ...RUNS, numRuns: 5000 },
  );
});
