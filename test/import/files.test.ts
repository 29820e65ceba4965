import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { describe, expect, test } from "vitest";
import writeWorkbook from "write-excel-file/node";
import { MAX_FILE_BYTES, MAX_ROWS } from "@/lib/import/fileError";
import { readTables } from "@/lib/import/readTables";
import { lines, understand } from "./books";

const CLEAN = lines(
  "Name,ID number,Phone,Principal,Total to repay,Instalments,Frequency,Start date,Amount paid",
  "Rocío Ibáñez,00731,3105550111,300000.00,360000.00,20,daily,2026-03-16,90000.00",
  '"Leão, Zé ""Tico""",00842,021955550112,1750.25,2100.30,6,weekly,2026-02-03,700.10',
  "Rocío Ibáñez,00731,3105550111,50000.00,60000.00,4,biweekly,2026-01-31,0.00",
);

const workbook = async (...sheets) =>
  writeWorkbook(sheets.map((data, index) => ({ sheet: `Sheet ${index}`, data }))).toBuffer();
const date = (day: string) => ({ value: new Date(day), format: "dd/mm/yyyy" });
const padded = (value: number) => ({ value, format: "00000" });
const SHEET = [
  ["Carteira"],
  [],
  [
    "Cliente",
    "CPF",
    "Telefone",
    "Valor Emprestado",
    "Valor Total",
    "Nº de Parcelas",
    "Periodicidade",
    "Data",
    "Total Pago",
  ],
  ["Rocío Ibáñez", padded(731), 3105550111, 300000, 360000, 20, "Diária", date("2026-03-16"), 90000],
  ['Leão, Zé "Tico"', padded(842), "021955550112", 1750.25, 2100.3, 6, "Semanal", date("2026-02-03"), 700.1],
  ["Rocío Ibáñez", padded(731), 3105550111, 50000, 60000, 4, "A cada 14 dias", date("2026-01-31"), 0],
  [null, null, null, 351750.25, 422100.3],
];

test("a clean file gives its clients and loans", async () => {
  const { rows, open, problems } = await understand(CLEAN);
  expect([open, problems]).toEqual([[], []]);
  expect(
    rows.map(({ client, loan }) =>
      [
        client.name,
        client.idNumber,
        client.phone,
        loan.terms.principal,
        loan.total,
        loan.terms.count,
        loan.terms.frequency,
        loan.terms.startDate,
        loan.paid,
      ].join("|"),
    ),
  ).toEqual([
    "Rocío Ibáñez|00731|3105550111|30000000|36000000|20|daily|2026-03-16|9000000",
    'Leão, Zé "Tico"|00842|021955550112|175025|210030|6|weekly|2026-02-03|70010',
    "Rocío Ibáñez|00731|3105550111|5000000|6000000|4|biweekly|2026-01-31|0",
  ]);
});

describe("the same book gives the same result", () => {
  const spellings = {
    "from Excel in Spanish, with a title, empty rows and totals": () =>
      [
        "\ufeffsep=;",
        "Clientes;;;;;;;;",
        ";;;;;;;;",
        "NOMBRE;Cedula;TELÉFONO;Monto prestado;Total a pagar;No. cuotas;Modalidad;Fecha;Abonado",
        "Rocío Ibáñez;00731;3105550111;$ 300.000;$ 360.000;20;DIARIO;16/03/2026;$ 90.000",
        ";;;;;;;;",
        '"Leão, Zé ""Tico""";00842;021955550112;$ 1.750,25;$ 2.100,30;6;Semanal;3/2/26;$ 700,10',
        " Rocío  Ibáñez ;00731;3105550111;$ 50.000;$ 60.000;4;Catorcenal;31-ene-2026; $ -   ",
        "TOTAL;;;351.750,25;422.100,30;;;;90.700,10",
      ].join("\r\n"),
    "with a space after each separator and a name that is not first": () =>
      CLEAN.replace(/,(?! )/g, ", ").replace(/^/gm, "x, "),
    "with tabs, as Unicode text": () => Buffer.from(`\ufeff${CLEAN.replace(/,(?! )/g, "\t")}`, "utf16le"),
    "with its headings repeated and old line ends": () =>
      `${CLEAN}\n${CLEAN.split("\n")[0]}`.replaceAll("\n", "\r").normalize("NFD"),
    "with formulas filled down past the last client": () => lines(CLEAN, ",,,,$ 0.00,#DIV/0!,,,0", ",,,,0,,,,0"),
    "with a sum under every column": () => lines(CLEAN.replace(/^/gm, "x,"), "Total,,2304,28166650334,351750.25"),
    "as the second sheet of a workbook": () => workbook([["Notes"], ["Closed in May"]], SHEET),
  };
  test.each(Object.entries(spellings))("%s", async (_, spell) => {
    const unnumbered = ({ rows, ...rest }) => ({ ...rest, rows: rows.map(({ number, ...row }) => row) });
    expect(unnumbered(await understand(await spell()))).toEqual(unnumbered(await understand(CLEAN)));
  });
});

test("a workbook's percentages and errors are read as the lender sees them", async () => {
  const row = (name: string, paid: number) => [
    name,
    1000,
    { value: 0.075, format: "0.0%" },
    4,
    "monthly",
    date("2026-01-05"),
    paid,
  ];
  const parts = unzipSync(
    await workbook([
      ["Name", "Principal", "Monthly rate", "Instalments", "Frequency", "Date", "Paid"],
      row("Ana", 0),
      row("Bea", 777),
    ]),
  );
  const path = "xl/worksheets/sheet1.xml";
  parts[path] = strToU8(strFromU8(parts[path]).replace(/<c r="G3"[^>]*><v>777/, '<c r="G3" t="e"><f>Z1</f><v>#REF!'));

  const { loans, problems, open } = await understand(zipSync(parts), { method: "flat" });
  expect(loans).toMatchObject([{ terms: { ratePct: "7.5", ratePeriod: "month" }, total: 1300_00 }]);
  expect([open, problems]).toEqual([[], ["3 paid notAmount"]]);
});

test("a long workbook is read in turns, with every row under its own number", async () => {
  const rows = Array.from({ length: 1500 }, (_, row) => (row % 7 === 3 ? [] : [`Ana & <Bea> ${row + 2}`, row + 2]));
  const shares = [];
  const tables = await readTables(
    await workbook([["Name"], ["Cris"]], [["Name", "Phone"], ...rows, ["Last", 1502, "no heading"]]),
    (share) => shares.push(share),
  );
  expect(tables.map(({ name, headings }) => [name, headings])).toEqual([
    ["Sheet 1", ["Name", "Phone", ""]],
    ["Sheet 0", ["Name"]],
  ]);
  expect(tables[0].rows.slice(0, -1).map(({ number, cells }) => [cells[0], number])).toEqual(
    rows.filter((row) => row.length > 0),
  );
  expect(new Set(shares).size).toBeGreaterThan(4);
  expect(shares).toEqual([...shares].sort((one, other) => one - other));
});

describe("a file is refused with its cause", () => {
  const names = (count: number) => lines("Name", ...Array.from({ length: count }, (_, index) => `Client ${index}`));
  function claimingToUnpackTo(size: number) {
    const zip = Buffer.from(zipSync({ "xl/worksheets/sheet1.xml": strToU8("<worksheet/>") }, { level: 0 }));
    zip.writeUInt32LE(size, zip.indexOf("PK\x01\x02") + 24);
    return zip;
  }
  const files = {
    tooLarge: () => new Uint8Array(MAX_FILE_BYTES + 1),
    tooLargeUnpacked: () => claimingToUnpackTo(101 * 1024 * 1024),
    tooManyRows: () => Buffer.from(names(MAX_ROWS + 1)),
    tooManyColumns: () => Buffer.from(`Name,Phone\nAna${",1".repeat(600)}`),
    oldExcel: () => Buffer.from("d0cf11e0a1b11ae1", "hex"),
    notASpreadsheet: () => zipSync({ "letter.xml": strToU8("<p/>") }),
    notUtf8: () => Buffer.from(CLEAN, "latin1"),
    brokenQuotes: () => Buffer.from('Name,Phone\n"Ana,1\nBea,2'),
    noRows: () => Buffer.from("Name,Phone\n,\n"),
  };
  test.each(Object.entries(files))("%s", async (fault, make) => {
    await expect(readTables(make())).rejects.toMatchObject({ fault });
  });

  test("but not at the limit itself", async () => {
    expect((await readTables(Buffer.from(names(MAX_ROWS))))[0].rows).toHaveLength(MAX_ROWS);
  });
});
