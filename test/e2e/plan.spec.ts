import { setUpBook } from "@/test/support/book";
import { DESK, expect, test } from "./support/fixtures";

test("acceptance 8: the 21st client of a free business opens the upgrade sheet", async ({ server, openDevice }) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  for (let number = 1; number <= 20; number++) await book.client(`Client ${number}`);
  const page = await openDevice(owner, { viewport: DESK });
  const open = (name) => page.getByRole("navigation").getByRole("button", { name }).click();
  const upgrade = page.getByRole("dialog", { name: "Upgrade to Premium" });
  await expect(page.getByText("Advertisement")).toBeVisible();

  await open("Clients");
  await page.getByRole("button", { name: "Add client" }).click();
  await expect(upgrade).toContainText("The free plan holds 20 clients.");
  await upgrade.getByRole("button", { name: "Restore purchase" }).click();
  await expect(upgrade.getByRole("alert")).toContainText("no Premium purchase");

  await test.step("buying lifts the limit, and keeps what was typed", async () => {
    await page.goto("/clients/new");
    await page.getByLabel("Name", { exact: true }).fill("Client 21");
    await page.getByRole("button", { name: "Save client" }).click();
    await upgrade.getByRole("button", { name: "Get Premium" }).click();
    await expect(upgrade).toBeHidden();
    await page.getByRole("button", { name: "Save client" }).click();
    await expect.poll(async () => (await book.records("client")).length).toBe(21);
    await open("Home");
    await expect(page.getByRole("heading", { name: "Home" })).toBeVisible();
    await expect(page.getByText("Advertisement")).toHaveCount(0);
  });

  await test.step("a lost subscription is restored", async () => {
    await server.admin("plan", owner.businessId, "free");
    await open("Settings");
    await expect(page.getByText("21 of 20")).toBeVisible();
    await page.getByRole("button", { name: "Restore purchase" }).click();
    await expect(page.getByText(/No limits and no ads, until/)).toBeVisible();
    expect(await book.records("business")).toMatchObject([{ plan: "premium" }]);
  });

  await test.step("a subscription that the store renewed goes on by itself", async () => {
    await server.admin("plan", owner.businessId, "premium", book.day(-1));
    await expect.poll(async () => (await book.records("business"))[0].premiumUntil > book.day(20)).toBe(true);
  });
});
