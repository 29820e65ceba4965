import type { Locator } from "@playwright/test";
import { readFile } from "node:fs/promises";

/** Taps the button and gives the file that the browser saves. */
export async function downloadFrom(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent("download"), button.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
