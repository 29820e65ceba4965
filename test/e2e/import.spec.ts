import type { Page } from "@playwright/test";
import writeWorkbook from "write-excel-file/node";
import { setUpBook } from "@/test/support/book";
import { expectAccessible } from "./support/axe";
import { shownText, tap } from "./support/collecting";
import { downloadFrom } from "./support/downloads";
import { DESK, expect, test } from "./support/fixtures";

const button = (page: Page, name: string) => page.getByRole("button", { name });

async function choose(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose a file").click();
  await (await chooser).setFiles({ name, mimeType: "application/octet-stream", buffer });
}

test("a lender on the free plan matches a column, answers a question, imports what fits, undoes it and takes the data out", async ({
  server,
  openDevice,
}) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const ana = await server.addMember(owner, { name: "Ana Ríos" });
  const rows = Array.from(
    { length: 22 },
    (_, row) => `Rocío Ibáñez ${row};00${row + 1};$ 300.000;$ 360.000;20;Diario;${book.day(-9)};$ 90.000;Centro;ana`,
  );
  const text = [
    "Cartera",
    "Nombre;Cédula;Capital;Total a pagar;Cuotas;Modalidad;Fecha;Lleva;Zona;Cobrador",
    `Luz Mala;0099;trescientos;360.000;20;Diario;${book.day(-9)};0;;`,
    ...rows,
    "TOTAL;;6600000",
  ].join("\r\n");

  const page = await openDevice(owner);
  await page.goto("/import");
  await expect(shownText(page, "Room left: 20 clients and 20 loans.")).toBeVisible();
  await choose(page, "cartera.csv", Buffer.from(text, "latin1"));
  await expect(page.getByRole("alert")).toContainText('Save it as "CSV UTF-8"');
  await expectAccessible(page);

  async function preview() {
    await choose(page, "cartera.csv", Buffer.from(text));
    await expect(shownText(page, "Match it if it is one of these: Lleva.")).toBeVisible();
    await button(page, "See the preview").click();
    await expect(shownText(page, "Answer the questions above to continue.")).toBeVisible();
    await expectAccessible(page);
    await button(page, "H · Lleva: Not used").click();
    await page.getByRole("radio", { name: "Amount paid" }).click();
    await page.getByRole("radio", { name: "Comma: $300,000.00" }).click();
    await button(page, "See the preview").click();
  }
  await preview();
  await expect(shownText(page, "The free plan has room for 20 of these 22 rows")).toBeVisible();
  await expect(shownText(page, "$6,600,000.00")).toBeVisible();
  await button(page, "Mark days off").click();
  await page.getByRole("checkbox", { name: "Sunday" }).click();
  await expect(page.getByRole("checkbox", { name: "Sunday" })).toBeChecked();
  await tap(page, "Done");
  await page.getByRole("tab", { name: "Problems" }).click();
  await expect(shownText(page, "Row 3, column C (Capital)")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("tab", { name: "To import" }).click();
  await expectAccessible(page);
  expect(await book.records("client")).toEqual([]);
  await button(page, "Import 20 rows").click();
  await expect(shownText(page, "Added 20 clients and 20 loans.")).toBeVisible();
  for (const rows of ["Row 3", "Rows 24, 25"]) await expect(shownText(page, `${rows}: left out`)).toBeVisible();
  await expectAccessible(page);

  const anasBook = await setUpBook(ana);
  await expect
    .poll(async () => (await anasBook.records("entry")).map((entry) => "amount" in entry && entry.amount))
    .toEqual(Array(20).fill(90_000_00));
  expect(await anasBook.records("client")).toContainEqual(
    expect.objectContaining({ idNumber: "001", collectorId: ana.memberId }),
  );
  expect((await book.records("loan"))[0].dueDates.map((day) => new Date(day).getUTCDay())).not.toContain(0);

  await button(page, "Import another file").click();
  await preview();
  await expect(page.getByRole("tab", { name: "Already in" })).toContainText("20");
  await expect(page.getByRole("button", { name: /^Import \d/ })).toHaveCount(0);

  await page.goto("/import");
  await button(page, "Undo the import of cartera.csv").click();
  await tap(page, "Undo import");
  await expect(shownText(page, /^Undone$/)).toBeVisible();

  await page.goto("/settings");
  const { clients } = JSON.parse((await downloadFrom(button(page, "Download all data"))).bytes.toString());
  expect(clients).toEqual(Array(20).fill(expect.objectContaining({ deletedAt: expect.any(String) })));
});

test("a 5,000-row workbook is imported with its progress shown, and appears on a second device", async ({
  server,
  openDevice,
}) => {
  test.slow();
  const owner = await server.newBusiness({ premium: true });
  const book = await setUpBook(owner);
  const rows = Array.from({ length: 5000 }, (_, row) => [
    `Cliente ${row + 1}`,
    String(row + 1).padStart(11, "0"),
    1000,
    1200,
    row % 5 === 0 ? 8 : 24,
    row % 5 === 0 ? "Semanal" : "Diária",
    { value: new Date(book.day(-(row % 20))), format: "dd/mm/yyyy" },
    50 * (row % 12),
    `Bairro ${row % 10}`,
  ]);
  const headings = [
    "Nome",
    "CPF",
    "Valor emprestado",
    "Valor total",
    "Parcelas",
    "Periodicidade",
    "Data",
    "Total pago",
    "Bairro",
  ];
  const long = { timeout: 150_000 };

  const desk = await openDevice(owner, { viewport: DESK });
  await desk.goto("/import");
  await choose(desk, "carteira.xlsx", await writeWorkbook([headings, ...rows]).toBuffer());
  await button(desk, "See the preview").click(long);
  await expect(shownText(desk, "$5,000,000.00")).toBeVisible(long);
  await button(desk, "Import 5,000 rows").click();
  await expect(desk.getByRole("progressbar", { name: "Importing" })).toBeVisible();
  await expect(shownText(desk, /^[1-9][\d,]* of 5,000 rows$/)).toBeVisible();
  await expect(shownText(desk, "Added 5,000 clients and 5,000 loans.")).toBeVisible(long);
  await expect(shownText(desk, "Still to send")).toHaveCount(0, long);

  const phone = await openDevice(owner);
  await phone.goto("/clients");
  await phone.getByRole("searchbox").or(phone.getByRole("textbox")).fill("00000005000");
  await shownText(phone, "Cliente 5000").click();
  await expect(shownText(phone, "$850.00").first()).toBeVisible();
  await phone.goto("/loans");
  await expect(phone.getByRole("tab").first()).toContainText(/5,?000/);
});
