import { decode } from "@cantoo/pdf-lib/upng";
import { setUpBook } from "@/test/support/book";
import { pdfText, ringPicture } from "@/test/support/documents";
import { expectAccessible } from "./support/axe";
import { receiptOn, shownText, stopCards, syncedPayments, tap } from "./support/collecting";
import { downloadFrom } from "./support/downloads";
import { expect, goOffline, goOnline, test } from "./support/fixtures";

const button = (page, name) => page.getByRole("button", { name, exact: true });

async function pictureOn(page, name) {
  const uri = await receiptOn(page).getByAltText(name).getAttribute("src");
  return decode(new Uint8Array(Buffer.from(uri.split(",")[1], "base64")).buffer);
}

test("a receipt signed offline is handed over, reaches the Owner, and says when it is voided", async ({
  server,
  openDevice,
}) => {
  const owner = await server.newBusiness({ currencySymbol: "₲" });
  const book = await setUpBook(owner);
  const areaId = await book.area("Centro");
  const loanId = await book.loan(await book.client("Conceição Muñoz", { areaId, phone: "+595 981 123456" }), {
    count: 1,
  });
  const collector = await server.addMember(owner, { role: "collector", areaIds: [areaId] });
  const page = await openDevice(collector, { permissions: ["clipboard-read", "clipboard-write"] });
  await page.goto("/route");
  await stopCards(page).click();
  await goOffline(page);

  await tap(page, "Pay due");
  await tap(page, "More options");
  await page.getByRole("switch", { name: "Client's signature" }).click();
  const pad = page.getByRole("img", { name: "Client's signature" });
  await pad.hover({ position: { x: 40, y: 100 } });
  await page.mouse.down();
  for (const x of [90, 140, 190, 240]) await pad.hover({ position: { x, y: x % 100 } });
  await page.mouse.up();
  await expect(page.getByText("Signature taken")).toBeVisible();
  await tap(page, "Confirm");

  await expect(receiptOn(page)).toContainText("₲1,010.00");
  await expect(page.getByRole("status").getByText("pending sync", { exact: true })).toBeVisible();
  const signature = await pictureOn(page, "Client's signature");
  await expectAccessible(page);
  const pdf = await downloadFrom(button(page, "PDF"));
  expect(pdf.name).toMatch(/^Receipt-\w+-0001\.pdf$/);
  expect(await pdfText(pdf.bytes)).toMatch(/₲1,010\.00.*Conceição Muñoz.*Paid in full Client's signature/);

  await button(page, "Share").click();
  const copied = () => page.evaluate(() => navigator.clipboard.readText());
  await tap(page, "Text");
  await expect(page.getByText("Text copied.")).toBeVisible();
  expect(await copied()).toContain("\nAmount paid: ₲1,010.00\n");
  // The links are noted and not followed: they belong to other apps.
  const links = await page.evaluateHandle(() => {
    const noted: string[] = [];
    window.open = (link) => (noted.push(String(link)), null);
    return noted;
  });
  await tap(page, "SMS");
  await expect(page.getByText("If no app opens")).toBeVisible();
  await tap(page, "WhatsApp");
  await expect.poll(copied).toContain("*Amount paid: ₲1,010.00*");
  expect(await links.jsonValue(), "a draft goes to an app on the device, never to a web address").toEqual([
    expect.stringMatching(/^sms:\+595981123456\?&body=/),
    `whatsapp://send?phone=595981123456&text=${encodeURIComponent(await copied())}`,
  ]);
  await tap(page, "Close");

  await button(page, "Mark as a mistake").click();
  await page.getByRole("textbox", { name: "Reason" }).fill("Wrong client");
  await tap(page, "Ask the Owner");
  await expect(shownText(page, "Awaiting the Owner")).toBeVisible();

  await goOnline(page);
  await expect(shownText(page, "Backed up")).toBeVisible();
  const [{ id: entryId }] = await syncedPayments(book, loanId, 1);
  const desk = await openDevice(owner);
  await desk.goto(`/receipts/${loanId}/${entryId}`);
  expect((await pictureOn(desk, "Client's signature")).data.join()).toBe(signature.data.join());
  await expect(button(desk, "Mark as a mistake")).toBeHidden();

  await book.save("entry.void", { loanId, entryId, reason: "Wrong client" });
  await expect(receiptOn(page)).toContainText("Voided");
  await button(page, "Done").click();
  await expect(stopCards(page)).toBeVisible();

  await page.goto(`/receipts/${loanId}/${await book.pay(loanId, 10_00)}`);
  await expect(receiptOn(page)).toContainText("₲10.00");
  await expect(button(page, "PDF"), "a collector exports only their own receipts").toBeHidden();
});

test("printing names each problem, offers other ways, and remembers the printer", async ({ server, openDevice }) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const loan = await book.loan(await book.client("Conceição Muñoz"));
  const payment = await book.pay(loan, 110_00);
  const page = await openDevice(owner);
  const sheet = page.getByRole("dialog", { name: "Print" });
  const paperAfter = async (action) => {
    const [paper] = await Promise.all([
      page.waitForEvent("console", (line) => line.text().includes("Thank you")),
      action(),
    ]);
    return paper.text();
  };
  const choose = async (name) => {
    await tap(page, "Look for printers");
    await tap(page, name);
  };

  await page.goto(`/receipts/${loan}/${payment}`);
  await button(page, "Print").click();
  await expect(sheet).toContainText("No Bluetooth printer has been chosen");
  for (const [printer, message] of [
    ["Printer with Bluetooth off", "Bluetooth is off"],
    ["Printer with Bluetooth denied", "not allowed to use Bluetooth"],
    ["Printer out of range", "does not answer"],
    ["Printer that loses its link", "The link dropped"],
  ]) {
    await choose(printer);
    await expect(sheet.getByRole("alert")).toContainText(message);
  }
  await expectAccessible(page);
  expect(await pdfText((await downloadFrom(sheet.getByRole("button", { name: /^PDF/ }))).bytes)).toContain("$110.00");
  // The dialog cannot be driven, so the page is printed to a PDF in its place.
  await page.evaluate(() => void (window.print = () => console.info("print dialog")));
  await Promise.all([
    page.waitForEvent("console", (line) => line.text() === "print dialog"),
    tap(page, "Wi-Fi printer"),
  ]);
  expect(await pdfText(await page.pdf())).toMatch(/Amount paid \$110\.00 .*Conceição Muñoz.* Keep this receipt\.$/);

  const first = await paperAfter(() => choose("Console printer"));
  expect(first).toContain("Client           Conceição Muñoz");
  await page.reload();
  expect(await paperAfter(() => button(page, "Print").click())).toBe(first);
});

test("the Owner's logo is scaled down, and their template is previewed live and needs Premium", async ({
  server,
  openDevice,
}) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const loan = await book.loan(await book.client("Ana"));
  const payment = await book.pay(loan, 110_00);
  const page = await openDevice(owner);
  const chooseLogo = async (bytes) => {
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, "Choose a logo")]);
    await chooser.setFiles({ name: "logo.png", mimeType: "image/png", buffer: Buffer.from(bytes) });
  };

  await page.goto("/settings");
  await page.getByRole("button", { name: /logo/i }).click();
  await chooseLogo("not a picture");
  await expect(page.getByRole("alert")).toContainText("could not be read as a picture");
  await chooseLogo(ringPicture(960, 480).bytes);
  await expect(button(page, "Remove")).toBeVisible();
  await tap(page, "Save");

  await page.getByRole("button", { name: /^Receipt template/ }).click();
  await page.getByRole("textbox", { name: "Header" }).fill("NIT 900.123");
  await page.getByRole("checkbox", { name: "Balance" }).click();
  await expect(receiptOn(page)).toContainText("NIT 900.123");
  await expect(receiptOn(page)).not.toContainText("Balance");
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toContainText("Premium");
  await tap(page, "Close");
  await server.admin("plan", owner.businessId, "premium");
  await expect(button(page, "See Premium")).toBeHidden();
  await button(page, "Save").click();
  await expect.poll(async () => (await book.records("business"))[0].receiptTemplate.header).toBe("NIT 900.123");

  await page.goto(`/receipts/${loan}/${payment}`);
  await expect(receiptOn(page)).toContainText("NIT 900.123");
  expect(await pictureOn(page, "Logo")).toMatchObject({ width: 320, height: 160 });
  await server.admin("plan", owner.businessId, "free");
  await expect(receiptOn(page)).toContainText("Balance");
  await expect(receiptOn(page)).not.toContainText("NIT 900.123");
});
