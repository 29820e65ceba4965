import { readFile } from "node:fs/promises";
import { setUpBook } from "@/test/support/book";
import { startTestServer } from "@/test/support/server";
import { amountField, receiptOn, stopCards, syncedPayments, tap } from "./support/collecting";
import { expect, signIn, test } from "./support/fixtures";

test("a bad amount or a refused write saves nothing and keeps what was typed, and Confirm twice pays once", async ({
  server,
  openDevice,
}) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const loan = await book.loan(await book.client("Ana"));
  const page = await openDevice(owner);
  const sheet = page.getByRole("dialog", { name: "Ana" });
  await page.goto("/route");
  await stopCards(page, "Ana").click();
  await expect(sheet.getByRole("button", { name: "Confirm" })).toBeDisabled();
  await tap(page, "Another amount");

  for (const [typed, reason] of [
    ["0", "The amount must be more than zero."],
    ["1 010.01", "The most you can take is $1,010.00."],
    ["1.2.3", "1,250.75"],
    ["-5", "1,250.75"],
  ]) {
    await amountField(page).fill(typed);
    await tap(page, "Confirm");
    await expect(sheet.getByRole("alert").first()).toContainText(reason);
    await expect(amountField(page)).toHaveValue(typed);
  }

  const freeStorage = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("The disk is full", "QuotaExceededError");
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await amountField(page).fill("60");
  await tap(page, "Confirm");
  await expect(sheet.getByRole("alert")).toContainText("could not store the change");
  await expect(amountField(page)).toHaveValue("60");
  await expect(receiptOn(page)).toBeHidden();

  await freeStorage.evaluate((free) => free());
  await amountField(page).fill("70");
  await sheet.getByRole("button", { name: "Confirm $70.00" }).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(receiptOn(page)).toContainText("$70.00");
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("tab", { name: "Done" }).click();
  await expect(stopCards(page, "Ana")).toContainText("Paid $70.00");
  expect(await syncedPayments(book, loan, 1)).toMatchObject([{ amount: 70_00, receiptNo: 1 }]);
});

for (const [language, another] of [
  ["es", "Otro monto"],
  ["pt", "Outro valor"],
] as const) {
  test(`amounts are read as people type them in ${language}`, async ({ server, openDevice }) => {
    const owner = await server.newBusiness({ language, currencySymbol: "R$" });
    const book = await setUpBook(owner);
    const loan = await book.loan(await book.client("Ana"), { principal: 100_000_00 });
    const page = await openDevice(owner);
    const confirm = page.getByRole("button", { name: "Confirmar" });
    await page.goto("/route");
    await page.getByRole("button", { name: /^Cobrar (a|de) Ana/ }).click();
    await tap(page, another);

    await amountField(page).pressSequentially("12,50");
    await expect(confirm).toHaveText("Confirmar R$ 12,50");
    await amountField(page).fill("1.250,75");
    await expect(confirm).toHaveText("Confirmar R$ 1.250,75");
    await amountField(page).clear();
    await amountField(page).pressSequentially("50000");
    await expect(confirm).toHaveText("Confirmar R$ 50.000,00");
    await confirm.click();
    expect(await syncedPayments(book, loan, 1)).toMatchObject([{ amount: 50_000_00 }]);
  });
}

test("at 20:30 in Bogotá an instalment due that day is not overdue, and its payment bears that day", async ({
  openDevice,
}) => {
  const evening = new Date("2026-03-31T20:30:00-05:00");
  const server = await startTestServer({ webRoot: process.env.E2E_WEB_ROOT, clock: () => evening });
  try {
    const owner = await server.newBusiness({ timeZone: "America/Bogota", premium: true });
    const book = await setUpBook(owner);
    await book.loan(await book.client("Ana"), { startDate: "2026-03-30" });
    // Where the phone thinks it is, it is already April.
    const page = await openDevice(undefined, { baseURL: server.url, timezoneId: "UTC" });
    await page.clock.setSystemTime(evening);
    await page.reload();
    await signIn(page, server, owner.email);

    await page.goto("/route");
    await expect(stopCards(page, "Ana, $110.00")).not.toContainText("late");
    await stopCards(page, "Ana").click();
    await tap(page, "Pay due");
    await tap(page, "Confirm");
    await expect(receiptOn(page)).toContainText(/Date31 Mar 2026,? 20:3/);

    await page.goto("/reports");
    const download = page.waitForEvent("download");
    await page.getByRole("button", { name: /Collections.*CSV/ }).click();
    expect(await readFile(await (await download).path(), "utf8")).toContain("2026-03-31,Ana,110.00");
  } finally {
    await server.stop();
  }
});
