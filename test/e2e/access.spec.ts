import type { Locator } from "@playwright/test";
import { setUpBook } from "@/test/support/book";
import { expectAccessible } from "./support/axe";
import { receiptOn, shownText, stopCards, syncedPayments } from "./support/collecting";
import { DESK, expect, test } from "./support/fixtures";

/** Tabs on until the control has the focus, and presses it. */
async function pressByKeyboard(control: Locator, key = "Enter") {
  const { keyboard } = control.page();
  await expect(control).toBeEnabled();
  for (let tabs = 0; tabs < 60 && !(await control.evaluate((element) => element.matches(":focus"))); tabs++) {
    await keyboard.press("Tab");
  }
  await expect(control).toBeFocused();
  await keyboard.press(key);
}

test("the keyboard alone takes a payment, and axe finds nothing serious in any section", async ({
  server,
  openDevice,
}) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  await book.save("business.edit", { patch: { tracksCash: true } });
  const loan = await book.loan(await book.client("Inés Muñoz"), { startDate: book.day(-2) });
  await book.loan(await book.client("Rosa Peña"), { startDate: book.day(-5) });
  const page = await openDevice(owner, { viewport: DESK });
  const button = (name: RegExp) => page.getByRole("button", { name }).first();

  await pressByKeyboard(button(/^Route$/));
  await pressByKeyboard(stopCards(page, "Inés Muñoz"));
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(stopCards(page, "Inés Muñoz")).toBeFocused();
  await page.keyboard.press("Enter");
  await pressByKeyboard(button(/^Pay due/), "Space");
  await expectAccessible(page);
  await pressByKeyboard(button(/^Confirm/));
  await expect(receiptOn(page)).toContainText("$220.00");
  await expectAccessible(page);
  await pressByKeyboard(button(/^Done$/));
  await expect(page).toHaveURL("/route");
  expect(await syncedPayments(book, loan, 1)).toMatchObject([{ amount: 220_00 }]);

  // The first row is the business and the last signs out.
  const sections = (await page.getByRole("navigation").getByRole("button").all()).slice(1, -1);
  expect(sections.length).toBeGreaterThan(12);
  const details = [/^Clients$/, /Rosa Peña/, /^New loan/, /^Loans$/, /Rosa Peña/].map(button);
  for (const opener of [...sections, ...details]) {
    const before = page.url();
    await opener.click();
    await expect(page).not.toHaveURL(before);
    await expect(shownText(page, /^Loading/)).toHaveCount(0);
    if (page.url().endsWith("/home")) await expect(page.getByRole("main").locator("svg").first()).toBeAttached();
    await test.step(page.url(), () => expectAccessible(page));
  }
});
