import { expect, type Page } from "@playwright/test";
import { tap } from "./collecting";

export const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name });

/** Goes by the drawer, as a user does. It is much quicker than loading the app again. */
export async function openFromMenu(page: Page, screen: string) {
  if (page.viewportSize().width < 1000) await page.getByRole("button", { name: /^Menu/ }).click();
  await page.getByRole("navigation").getByText(screen, { exact: true }).click();
  await expect(page.getByRole("heading", { level: 1, name: screen })).toBeVisible();
}

/** Waits until each passage can be read, whatever the layout and letter case. */
export async function expectToRead(page: Page, ...passages: string[]) {
  const shown = async () =>
    (await page.locator("body").innerText()).replace(/[\s\p{Private_Use}]+/gu, " ").toLowerCase();
  for (const passage of passages) await expect.poll(shown).toContain(passage.toLowerCase());
}

export async function filterBy(page: Page, filter: string, choice: string) {
  await button(page, new RegExp(`^${filter}:`)).click();
  await page.getByRole("radio", { name: choice }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

/** Opens one of the cash sheets and types its amount. */
export async function typeAmount(page: Page, action: string, amount: string) {
  await button(page, action).click();
  await page.getByRole("dialog").getByRole("textbox").first().fill(amount);
}

export async function submit(page: Page, name: string) {
  await tap(page, name);
  await expect(page.getByRole("dialog")).toBeHidden();
}
