import { setUpBook } from "@/test/support/book";
import { expectAccessible } from "./support/axe";
import { confirmThat, shownText, tap } from "./support/collecting";
import { DESK, expect, goOffline, goOnline, test } from "./support/fixtures";
import {
  button,
  confirmWithReason,
  expectFigures,
  fillIn,
  openTab,
  saveLoan,
  scheduleRows,
  startAction,
  voidEntry,
} from "./support/lending";

test("the Owner waives, discounts, moves dates, writes off and cancels, and can void each", async ({
  server,
  openDevice,
}) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const lateCharges = { graceDays: 0, fee: { amount: 5_00 } };
  const loanId = await book.loan(await book.client("Inés Muñoz"), { startDate: book.day(-3), lateCharges });
  await book.pay(loanId, 110_00, { paidOn: book.day(-2) });
  const page = await openDevice(owner, { viewport: DESK });
  await page.goto(`/loans/${loanId}`);
  const expectPayoff = (payoff: string) => expectFigures(page, { "To pay off today": payoff });
  await expectFigures(page, {
    "Outstanding principal": "$900.00",
    "Accrued interest": "$20.00",
    "Late charges": "$5.00",
  });
  await expectPayoff("$925.00");
  await expect(scheduleRows(page)).toContainText(["Paid", "Overdue", "Pending"]);
  await expectAccessible(page);

  await test.step("void a payment", async () => {
    await voidEntry(page, "Payment $110.00");
    await expect(shownText(page, "Voided")).toBeVisible();
    await expectFigures(page, { "Paid so far": "$0.00", "Late charges": "$10.00", "Due now": "$340.00" });
  });

  await test.step("waive the late charges", async () => {
    await startAction(page, "Waive late charges");
    await confirmWithReason(page, "Waive late charges", "She was ill");
    await expectPayoff("$1,030.00");
  });

  await test.step("give a discount", async () => {
    await startAction(page, "Give a discount");
    await fillIn(page, { Amount: "2000" });
    await expect(shownText(page, "Enter more than zero and at most $1,030.00.")).toBeVisible();
    await fillIn(page, { Amount: "30" });
    await confirmWithReason(page, "Give a discount", "Good client");
    await expectFigures(page, { "Accrued interest": "$0.00", "Due now": "$300.00" });
  });

  await test.step("move the coming dates", async () => {
    const dateOf = (seq: number) => scheduleRows(page).nth(seq).getByRole("cell").nth(1);
    await openTab(page, "Schedule");
    const inFourDays = await dateOf(7).textContent();
    await startAction(page, "Move dates");
    await page.getByLabel("New date for instalment 4").fill(book.day(4));
    await expect(shownText(page, "7 instalments move")).toBeVisible();
    await confirmWithReason(page, "Move dates", "Travelling");
    await expect(dateOf(4)).toHaveText(inFourDays);
  });

  await test.step("write it off, and take that back", async () => {
    await startAction(page, "Write off");
    await confirmWithReason(page, "Write off", "Moved away");
    await expect(shownText(page, /^\$1,000.00 was written off on .*: Moved away$/)).toBeVisible();
    await expect(scheduleRows(page).filter({ hasText: "Written off" })).toHaveCount(10);
    await expect(button(page, "Pay")).toBeHidden();
    await voidEntry(page, "Write-off $1,000.00");
    await expectPayoff("$1,000.00");
  });

  await test.step("cancel it, export it and read its history", async () => {
    await startAction(page, "Cancel loan");
    await expect(shownText(page, "$1,000.00 of principal will count as a loss")).toBeVisible();
    await confirmWithReason(page, "Cancel loan", "Settled in court");
    await expectFigures(page, { Balance: "$0.00" });
    const download = page.waitForEvent("download");
    await button(page, "Export statement").click();
    expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
    await openTab(page, "History");
    await expect(shownText(page, /Moved away/)).toBeVisible();
    await expect.poll(async () => (await book.file(loanId)).entries.length).toBe(6);
    await page.goto("/loans?status=cancelled");
    await expect(button(page, /Inés Muñoz.*Cancelled/)).toBeVisible();
  });
});

test("two phones take the same last payment, and the Owner refunds the credit or voids one", async ({
  server,
  openDevice,
}) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const loanId = await book.loan(await book.client("Inés Muñoz"), { principal: 100_00, ratePct: "0", count: 1 });
  const page = await openDevice(owner);
  await page.goto(`/loans/${loanId}`);
  await goOffline(page);
  await button(page, "Pay").click();
  await tap(page, "Pay due");
  await confirmThat(page, "loan");
  await book.pay(loanId, 100_00);
  await goOnline(page);

  const credit = shownText(page, "$100.00 is owed back to the client");
  await expect(credit).toBeVisible();
  await button(page, "Refund credit").click();
  await tap(page, "Refund credit");
  await expect(credit).toBeHidden();
  await voidEntry(page, "Refund $100.00");
  await expect(credit).toBeVisible();
  await voidEntry(page, "Payment $100.00");
  await expect(credit).toBeHidden();
  await expectFigures(page, { Balance: "$0.00", "Paid so far": "$100.00" });
});

test("a collector marks a mistake and renews within their limit, and a viewer only reads", async ({
  server,
  openDevice,
}) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const areaId = await book.area("Centro");
  const collector = await server.addMember(owner, { role: "collector", areaIds: [areaId], lendingLimit: 500_000_00 });
  const loanId = await book.loan(await book.client("Inés Muñoz", { areaId }), {
    principal: 200_000_00,
    ratePct: "0",
    count: 2,
  });
  await book.pay(loanId, 100_000_00, { collectorId: collector.memberId });
  const page = await openDevice(collector);
  await page.goto(`/loans/${loanId}`);

  await openTab(page, "Payments");
  await button(page, "Mark as a mistake").click();
  await confirmWithReason(page, "Ask the Owner to void it", "Wrong amount");
  await expect(shownText(page, "Awaiting the Owner")).toBeVisible();
  await expect(button(page, /^Void/)).toBeHidden();

  await startAction(page, "Renew");
  await fillIn(page, { "Amount lent": "500001" });
  await expect(shownText(page, "You can lend up to $500,000.00.")).toBeVisible();
  await fillIn(page, { "Amount lent": "500000" });
  await expectFigures(page, { "Cash to hand over": "$400,000.00" });
  await saveLoan(page);
  await expect(shownText(page, "$100,000.00 was kept back")).toBeVisible();
  const renewed = page.url();
  await button(page, "Open the earlier loan").click();
  await expect(shownText(page, /^Renewed$/)).toBeVisible();

  const desk = await openDevice(await server.addMember(owner, { role: "viewer" }), { viewport: DESK });
  await desk.goto(renewed);
  await expectFigures(desk, { Balance: "$500,000.00" });
  await expect(button(desk, /^(Pay|More actions)$/)).toBeHidden();
  await button(desk, "Open the earlier loan").click();
  await expect(shownText(desk, "Awaiting the Owner")).toBeVisible();
  await expect(button(desk, /^(Void|Mark as)/)).toBeHidden();
});
