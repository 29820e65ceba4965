import { setUpBook } from "@/test/support/book";
import { expectAccessible } from "./support/axe";
import { shownText, tap } from "./support/collecting";
import { DESK, expect, test } from "./support/fixtures";
import { button, choose, expectFigures, field, fillIn, saveLoan, scheduleRows, startAction } from "./support/lending";

test("acceptance 2: a flat daily loan has sixty instalments of 16,666.67 + 3,333.33", async ({
  server,
  openDevice,
}) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const clientId = await book.client("Inés Muñoz");
  const page = await openDevice(owner);
  await page.goto(`/loans/new?clientId=${clientId}`);
  await button(page, "Save loan").click();
  await expect(shownText(page, "Fill this in.")).toHaveCount(3);
  await expect(field(page, "Amount lent")).toBeFocused();
  await expectAccessible(page);

  await fillIn(page, { "Amount lent": "1000000", "Interest rate": "10", "Number of instalments": "1201" });
  await expect(shownText(page, "Enter a whole number from 1 to 1,200.")).toBeVisible();
  await fillIn(page, { "Number of instalments": "60" });
  await choose(page, "Per month", "Flat", "Daily");
  await expect(scheduleRows(page)).toHaveCount(61);
  await saveLoan(page);
  await expect(scheduleRows(page).filter({ hasText: "16,666.67 + 3,333.33" })).toHaveCount(59);
  await expect(scheduleRows(page).nth(60)).toContainText("16,666.47 + 3,333.53");

  await test.step("until it has a payment it can be edited and deleted", async () => {
    await startAction(page, "Edit loan");
    await fillIn(page, { "Number of instalments": "30" });
    await saveLoan(page);
    await expect(scheduleRows(page)).toHaveCount(31);
    await expectFigures(page, { Balance: "$1,100,000.00" });
    await startAction(page, "Cancel loan");
    await tap(page, "Delete loan");
    await expect(page.getByRole("dialog", { name: "Delete loan" })).toBeVisible();
    await tap(page, "Delete loan");
    await expect(page).toHaveURL(`/clients/${clientId}`);
    await expect
      .poll(() => book.records("loan"))
      .toMatchObject([{ terms: { count: 30 }, deletedAt: expect.any(String) }]);
  });

  await test.step("the next loan starts from the last terms", async () => {
    await button(page, "New loan").first().click();
    await expect(field(page, "Number of instalments")).toHaveValue("30");
    await expect(field(page, "Interest rate")).toHaveValue("10");
    await expect(field(page, "Amount lent")).toHaveValue("");
  });
});

test("acceptance 3: 1,200 at 12% a year over twelve months is 106.62", async ({ server, openDevice }) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  await book.client("Inés Muñoz");
  const page = await openDevice(owner, { viewport: DESK });
  await page.goto("/simulator");
  await fillIn(page, { "Amount lent": "1200", "Interest rate": "12", "Number of instalments": "12" });
  await choose(page, "Per year", "Compound", "Monthly");
  await expectFigures(page, { "Each instalment": "$106.62", "Total to repay": "$1,279.42" });
  await expect(scheduleRows(page).nth(1).getByRole("cell")).toContainText(["94.62", "12.00", "106.62"]);

  await test.step("sharing the simulation saves nothing", async () => {
    await button(page, "Share simulation").click();
    const download = page.waitForEvent("download");
    await tap(page, "PDF");
    expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
    await tap(page, "Close");
    expect(await book.records("loan")).toEqual([]);
  });

  await test.step("it becomes a loan, with custom dates and the folded options", async () => {
    await button(page, "Make this loan").click();
    await field(page, "Client").fill("ines");
    await button(page, /Inés Muñoz$/).click();
    await choose(page, "Custom dates");
    await button(page, "The 15th and the last day").click();
    await button(page, /^Remove /)
      .first()
      .click();
    await page.getByLabel("Date to add").fill(book.day(200));
    await button(page, "Add").click();
    await button(page, /^More options/).click();
    await page.getByRole("switch", { name: "Late charges" }).click();
    await fillIn(page, { "Grace days": "3", "Fee for each late instalment": "15", "Late interest": "2.5" });
    await choose(page, "10", "Transfer");
    await saveLoan(page);
    await expect(scheduleRows(page).nth(1).getByRole("cell").last()).toHaveText(/^\d+0\.00$/);
    const lateCharges = { graceDays: 3, fee: { amount: 15_00 }, interest: { ratePct: "2.5", ratePeriod: "month" } };
    await expect
      .poll(() => book.records("loan"))
      .toMatchObject([
        {
          terms: { count: 6, method: "compound", cashUnit: 10_00, lateCharges },
          dueDates: expect.arrayContaining([book.day(200)]),
          handedOver: { memberId: owner.memberId, day: book.today, tender: "transfer" },
        },
      ]);
  });
});

test("loans under way are copied from a notebook, one after another", async ({ server, openDevice }) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const page = await openDevice(owner);
  await page.goto("/loans/new?underWay=1");
  await expect(button(page, "Save and add another")).toBeVisible();

  await field(page, "Client").fill("Rosa Díaz");
  await button(page, /as a new client/).click();
  await button(page, "ID and address").click();
  await fillIn(page, { Phone: "3005550101", "ID number": "00123", Address: "Calle 5" });
  await choose(page, "Instalment");
  await fillIn(page, { "Amount lent": "500000", "Each instalment": "25000", "Number of instalments": "24" });
  await page.getByLabel("Start date").fill(book.day(-12));
  await fillIn(page, { "Instalments already paid": "10" });
  await expectFigures(page, { "Still to pay": "$350,000.00", "Overdue today": "$25,000.00" });
  await button(page, "Save and add another").click();

  await expect(field(page, "Client")).toBeFocused();
  await expect(field(page, "Amount lent")).toHaveValue("");
  await expect(page.getByLabel("Start date")).toHaveValue("");
  await expect.poll(() => book.records("client")).toMatchObject([{ idNumber: "00123", addressText: "Calle 5" }]);
  await field(page, "Client").fill("Luis Mora");
  await button(page, /as a new client/).click();
  await fillIn(page, { Phone: "3005550101" });
  await expect(shownText(page, /Rosa Díaz.* phone/)).toBeVisible();
  await page.getByLabel("Start date").fill(book.day(-12));
  await choose(page, "Rate", "Per week", "Interest only", "Weekly", "As an amount");
  await fillIn(page, {
    "Amount lent": "1000",
    "Interest rate": "5",
    "Number of instalments": "4",
    "Amount already paid": "50",
  });
  await saveLoan(page);
  await expectFigures(page, { Balance: "$1,150.00", "Paid so far": "$50.00" });
  await expect
    .poll(async () => (await book.records("loan")).map((loan) => loan.handedOver))
    .toEqual([undefined, undefined]);

  await test.step("the list finds them by status and by client", async () => {
    await button(page, "Back").click();
    await expect(button(page, / lent on /)).toHaveCount(2);
    await page.getByRole("tab", { name: "Overdue" }).click();
    await expect(button(page, / lent on /)).toHaveText([/Rosa Díaz.*Overdue 1 day.*10 of 24 paid/]);
    await page.getByRole("searchbox").fill("luis");
    await expect(shownText(page, "No loan matches")).toBeVisible();
    await page.getByRole("tab", { name: "Open" }).click();
    await expect(button(page, / lent on /)).toHaveText([/Luis Mora/]);
    await expectAccessible(page);
  });
});
