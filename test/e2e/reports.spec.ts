import { addDays, addMonths, startOfMonth } from "@/shared/days";
import { setUpBook } from "@/test/support/book";
import { columnCents, csvRows, pdfText } from "@/test/support/documents";
import { expectAccessible } from "./support/axe";
import { receiptOn } from "./support/collecting";
import { downloadFrom } from "./support/downloads";
import { DESK, expect, goOffline, test } from "./support/fixtures";

const button = (page, name) => page.getByRole("button", { name: new RegExp(`^${name}`) });
const pdfFrom = async (page, name) => pdfText((await downloadFrom(button(page, name))).bytes);
const csvFrom = async (page, name) => csvRows((await downloadFrom(button(page, name))).bytes.toString());

test("acceptance 10: a month's CSV has one row per payment, and agrees with the PDF and the screen", async ({
  server,
  openDevice,
}) => {
  const owner = await server.newBusiness({ premium: true });
  const book = await setUpBook(owner);
  const day = (ofLastMonth) => addDays(addMonths(startOfMonth(book.today), -1), ofLastMonth - 1);
  const running = await book.loan(await book.client("Inés Muñoz", { areaId: await book.area("Centro") }), {
    startDate: day(0),
  });
  await book.pay(running, 110_00, { paidOn: day(1) });
  await book.pay(running, 55_55, { paidOn: day(2) });
  await book.pay(running, 20_00);
  const former = await book.client("Silva, João");
  const closed = await book.loan(former, { startDate: day(2), count: 1 });
  const lastPayment = await book.pay(closed, 1010_00, { paidOn: day(3) });
  await book.save("client.delete", { id: former });

  const page = await openDevice(await server.addMember(owner, { role: "viewer" }), { viewport: DESK });
  await page.goto("/reports");
  await expect(button(page, "Collections CSV")).toBeVisible();
  await goOffline(page);
  await button(page, "Period").click();
  await page.getByRole("radio", { name: "Last month" }).click();
  await expect(page.getByRole("table", { name: "By day" }).getByRole("row").last().getByRole("cell")).toHaveText([
    "Total",
    "3",
    "1,175.55",
    "1,150.50",
    "25.05",
  ]);
  await expectAccessible(page);

  expect(await csvFrom(page, "Collections CSV")).toMatchObject([
    { date: day(1), client: "Inés Muñoz", amount: "110.00", toPrincipal: "100.00", toInterest: "10.00" },
    { date: day(2), client: "Inés Muñoz", amount: "55.55", toPrincipal: "50.50", toInterest: "5.05" },
    { date: day(3), client: "Silva, João", amount: "1010.00", toPrincipal: "1000.00", toInterest: "10.00" },
  ]);
  const pdf = await pdfFrom(page, "Collections PDF");
  expect(pdf).toContain("Total 3 1,175.55 1,150.50 25.05");
  expect(pdf).toContain("Opening balance $1,000.00 Lent $1,000.00 Principal repaid -$1,150.50 Closing balance $849.50");
  await expect(page.getByText("$849.50")).toBeVisible();
  expect(columnCents(await csvFrom(page, "Loans CSV"), "outstandingPrincipal")).toBe(849_50);
  expect(await csvFrom(page, "Other movements CSV")).toMatchObject([{ client: "Silva, João", moneyOut: "1000.00" }]);

  await button(page, "Area").click();
  await page.getByRole("radio", { name: "Centro" }).click();
  expect(columnCents(await csvFrom(page, "Collections CSV"), "amount")).toBe(165_55);

  await page.goto(`/receipts/${closed}/${lastPayment}`);
  await expect(receiptOn(page), "a deleted client is still named").toContainText("Silva, João");
});

test("a free business gets every PDF, and is offered Premium for CSV", async ({ server, openDevice }) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const client = await book.client("Inés Muñoz", { addressText: "Calle 4 # 12" });
  const loan = await book.loan(client);
  const payment = await book.pay(loan, 55_00);
  const page = await openDevice(owner);

  await page.goto("/reports");
  await button(page, "Collections CSV").click();
  await expect(page.getByRole("dialog")).toContainText("Premium");

  for (const path of [`/loans/${loan}`, `/clients/${client}`]) {
    await page.goto(path);
    expect(await pdfFrom(page, "Export statement")).toMatch(/Inés Muñoz.*PAID \$55\.00 .*BALANCE \$1,045\.00/);
  }
  await page.goto("/route");
  expect(await pdfFrom(page, "Route sheet")).toContain("1 Inés Muñoz Calle 4 # 12");

  await test.step("a member's own language reaches their reports, and not the client's receipt", async () => {
    await page.goto("/settings");
    await button(page, "My language").click();
    await page.getByRole("dialog").getByRole("radio", { name: "Español" }).click();
    await expect(button(page, "Mi idioma")).toBeVisible();
    await page.goto("/reports");
    await expect(page.getByText(/Pagos:.1 · Capital:.50,00/).first()).toBeVisible();
    await page.goto(`/receipts/${loan}/${payment}`);
    await expect(receiptOn(page)).toContainText("$55.00Amount paid");
  });
});
