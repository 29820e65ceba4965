import { setUpBook } from "@/test/support/book";
import { expectAccessible } from "./support/axe";
import { tap } from "./support/collecting";
import { button, expectToRead, filterBy, openFromMenu, submit, typeAmount } from "./support/figures";
import { expect, test } from "./support/fixtures";

test("a lender who works alone turns cash on, mends their slips and closes yesterday", async ({
  server,
  openDevice,
}) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  await book.loan(await book.client("Inés"));
  const page = await openDevice(owner);
  const sheet = page.getByRole("dialog");
  await expect(button(page, "Open the route")).toBeVisible();
  await expect(button(page, "Day's cash")).toBeHidden();

  await page.goto("/cash?day=nonsense&memberId=nobody");
  await button(page, "Track cash").click();
  await expectToRead(page, "No money moved on this day");
  await button(page, "Previous day").click();
  await expectToRead(page, "Cash lent -$1,000.00");

  await typeAmount(page, "Add float", "0");
  await tap(page, "Save");
  await expect(sheet.getByRole("textbox", { name: "Amount" })).toHaveAttribute("aria-invalid", "true");
  await sheet.getByRole("textbox", { name: "Amount" }).fill("1200");
  await submit(page, "Save");
  await typeAmount(page, "Add expense", "500");
  await submit(page, "Save");
  await expectToRead(page, "Cash expected -$300.00");

  await button(page, "Void Expense, $500.00").click();
  await sheet.getByRole("textbox", { name: "Reason" }).fill("Not ours");
  await submit(page, "Void");
  await expectToRead(page, "Cash expected $200.00", "Not ours");

  await typeAmount(page, "Count and close", "200");
  await expect(sheet).toContainText("The cash is right");
  await submit(page, "Close the day");
  await typeAmount(page, "Correct the count", "212.50");
  await expect(sheet).toContainText("From the box $12.50");
  await sheet.getByRole("textbox").fill("187.50");
  await submit(page, "Confirm");
  await expectToRead(page, "Closed Expected $200.00 Counted $187.50 Short by $12.50", "Counted $200.00");
  await expectAccessible(page);

  await openFromMenu(page, "Cash book");
  await filterBy(page, "Period", "Yesterday");
  await typeAmount(page, "Add business expense", "5");
  await sheet.getByLabel("Date").fill(book.day(-1));
  await submit(page, "Save");
  await expectToRead(page, "Expenses -$5.00 Short at closes -$12.50 Profit -$17.50", "Expenses by kind Other $5.00");
});
