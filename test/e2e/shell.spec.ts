import { setUpBook } from "@/test/support/book";
import { DESK, expect, test } from "./support/fixtures";

test("moving about keeps the user's place, and asks before dropping typed text", async ({ server, openDevice }) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  for (let number = 10; number < 28; number++) await book.client(`Client ${number}`);
  const page = await openDevice(owner);
  const button = (name) => page.getByRole("button", { name, exact: true });
  const name = page.getByLabel("Name", { exact: true });

  await button("Menu").click();
  await button("Clients").click();
  await page.getByText("Client 11").hover();
  const last = page.getByRole("button", { name: /Client 27/ });
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(last).toBeInViewport({ timeout: 500 });
  }).toPass();
  await last.click();
  await button("Back").click();
  await expect(last).toBeInViewport();

  await button("Menu").click();
  await page.evaluate(() => history.back());
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(page).toHaveURL("/clients");
  await expect(last).toBeInViewport();

  await button("Add client").click();
  await name.fill("Half a na");
  await page.setViewportSize(DESK);
  for (const leave of [
    () => button("Back").click(),
    () => page.evaluate(() => history.back()),
    () => button("Loans").click(),
  ]) {
    await leave();
    await button("Keep editing").click();
    await expect(name).toHaveValue("Half a na");
    await expect(page).toHaveURL("/clients/new");
  }
  await button("Loans").click();
  await button("Discard").click();
  await expect(page).toHaveURL("/loans");
  await page.goBack();
  await expect(page.getByRole("heading", { name: "Home" })).toBeVisible();

  await page.goto("/no/such/page");
  await button("Go to Home").click();
  await expect(page).toHaveURL("/home");

  const secondTab = await page.context().newPage();
  await secondTab.goto("/settings");
  await secondTab.getByRole("button", { name: "Use it here" }).click();
  await expect(secondTab.getByRole("heading", { name: "Settings" })).toBeVisible();
  await expect(page.getByText("Ronda is open in another tab")).toBeVisible();
});

test("an amount is shown as understood while it is typed, pasted or corrected", async ({ server, openDevice }) => {
  const page = await openDevice(await server.newBusiness({ language: "pt", currencySymbol: "R$" }));
  await page.goto("/simulator");
  const amount = page.getByRole("textbox").first();
  const expectRead = (text) => expect(page.getByText(text, { exact: true }).first()).toBeVisible();

  await amount.pressSequentially("500000");
  await expect(amount).toHaveValue("500 000");
  await amount.press("Home");
  await page.keyboard.type("12");
  await expectRead("R$ 12.500.000,00");
  await amount.fill("1.250,75");
  await expectRead("R$ 1.250,75");
  await amount.fill("1,250");
  await expect(amount).toHaveAttribute("aria-invalid", "true");
  await expect(amount).toHaveValue("1,250");
});
