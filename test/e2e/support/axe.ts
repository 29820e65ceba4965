import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

/** Loads axe once a page and opens no second page, as the app has no frames. That is most of a check's cost. */
export async function expectAccessible(page: Page) {
  const axeSource = (await page.evaluate(() => "axe" in window)) ? ";" : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}
