import { expect, type Page } from "@playwright/test";
import { paymentsOf } from "@/shared/digest";
import type { setUpBook } from "@/test/support/book";

type TestBook = Awaited<ReturnType<typeof setUpBook>>;

export const stopCards = (page: Page, name = "") => page.getByRole("button", { name: `Collect from ${name}` });

export const receiptOn = (page: Page) => page.getByRole("article", { name: "Receipt" });

/** Screens underneath stay in the page, hidden. */
export const shownText = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

/** Taps the button of the open sheet whose name starts so. */
export async function tap(page: Page, name: string) {
  await page
    .getByRole("dialog")
    .getByRole("button", { name: new RegExp(`^${name}`) })
    .click();
}

export const amountField = (page: Page) => page.getByRole("dialog").getByRole("textbox").first();

/** Checks the line on what the money will do, confirms, and comes back from the receipt. */
export async function confirmThat(page: Page, effect: string) {
  await expect(page.getByRole("dialog")).toContainText(effect);
  await tap(page, "Confirm");
  await expect(receiptOn(page)).toBeVisible();
  await page.getByRole("button", { name: "Done" }).click();
}

/** Waits until the server has that many payments on the loan, and gives them oldest first. */
export async function syncedPayments(book: TestBook, loanId: string, count: number) {
  await expect.poll(async () => paymentsOf(await book.file(loanId)).length).toBe(count);
  return paymentsOf(await book.file(loanId)).reverse();
}
