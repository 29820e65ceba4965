import { expect, type Page } from "@playwright/test";
import { tap } from "./collecting";

export const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });
export const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();

/** Its first row is the headings, so instalment n is `.nth(n)`. */
export const scheduleRows = (page: Page) => page.getByRole("table", { name: "Schedule" }).getByRole("row");

export async function choose(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole("radio", { name, exact: true }).click();
}

export async function fillIn(page: Page, texts: Record<string, string>) {
  for (const [name, text] of Object.entries(texts)) await field(page, name).fill(text);
}

/** Each label with the figure beside or under it. */
export async function expectFigures(page: Page, figures: Record<string, string>) {
  for (const [label, figure] of Object.entries(figures)) {
    await expect(page.getByText(label, { exact: true }).filter({ visible: true }).locator("..")).toHaveText(
      label + figure,
    );
  }
}

export async function saveLoan(page: Page) {
  await button(page, "Save loan").click();
  await expect(page.getByRole("tab", { name: "Schedule" })).toBeVisible();
}

export async function startAction(page: Page, name: string) {
  await button(page, "More actions").click();
  await tap(page, name);
}

export async function confirmWithReason(page: Page, name: string, reason: string) {
  await field(page, "Reason").fill(reason);
  await tap(page, name);
  await expect(page.getByRole("dialog")).toBeHidden();
}

export async function voidEntry(page: Page, entry: string) {
  await openTab(page, "Payments");
  await button(page, `Void: ${entry}`).first().click();
  await confirmWithReason(page, "Void", "Entered by mistake");
}
