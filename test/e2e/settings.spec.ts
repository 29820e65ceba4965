import { setUpBook } from "@/test/support/book";
import { DESK, expect, test } from "./support/fixtures";

test("settings apply at once and reach the server, until the business and account are deleted", async ({
  server,
  openDevice,
}) => {
  const owner = await server.newBusiness({ name: "Norte" });
  const book = await setUpBook(owner);
  const page = await openDevice(owner, { viewport: DESK });
  const button = (name) => page.getByRole("button", { name });
  await button("Settings").click();

  await expect(button("Cash book")).toHaveCount(0);
  await page.getByRole("switch", { name: "Track the day's cash" }).press("Space");
  await expect(button("Cash book")).toBeVisible();
  await page.getByRole("switch", { name: "Hide cents on whole amounts" }).click();
  await button("Increase Reminder days").click();
  await button(/^Time zone/).click();
  await page.getByRole("searchbox").fill("são");
  await page.getByRole("radio", { name: "Sao Paulo" }).click();

  await button(/Name, currency and logo/).click();
  await page.getByLabel("Business name").fill("Crédito Bom");
  await page.getByLabel("Currency symbol").fill("R$");
  await page.keyboard.press("Escape");
  await button("Keep editing").click();
  await button("Save").click();

  await page.getByRole("radio", { name: "Português" }).click();
  await expect(page.getByText("Os valores aparecem assim: R$ 50.000", { exact: true })).toBeVisible();
  await button(/^Meu idioma/).click();
  await page.getByRole("dialog").getByRole("radio", { name: "English" }).click();
  await expect(page.getByText("Amounts look like R$50,000", { exact: true })).toBeVisible();
  await expect
    .poll(() => book.records("business"))
    .toMatchObject([
      {
        name: "Crédito Bom",
        currencySymbol: "R$",
        language: "pt",
        timeZone: "America/Sao_Paulo",
        reminderLeadDays: 2,
        tracksCash: true,
        hideZeroCents: true,
      },
    ]);
  await page.reload();

  async function deleteForGood(what, typed) {
    await button(what).click();
    await page.getByLabel("Type it to confirm").fill(typed);
    await button("Delete for good").click();
  }

  await deleteForGood("Delete account", owner.email);
  await expect(page.getByRole("alert")).toContainText("You are the only Owner");
  await page.keyboard.press("Escape");
  await deleteForGood("Delete business", "Norte");
  await expect(page.getByRole("alert")).toHaveText("Type “Crédito Bom”.");
  await page.keyboard.press("Escape");
  await deleteForGood("Delete business", "Crédito Bom");
  await expect(page).toHaveURL("/setup");
  await deleteForGood("Delete account", owner.email);
  await expect(page).toHaveURL("/sign-in");
  expect((await owner.call("GET", "/me")).status).toBe(401);
});
