import { setUpBook } from "@/test/support/book";
import { expect, goOffline, goOnline, test } from "./support/fixtures";

test.afterEach(async ({ server }) => {
  await server.admin("maintenance", "off");
  await server.admin("message", "");
  await server.admin("min-version", "0.0.0");
});

test("acceptance 11: maintenance blocks saving a client and shows its message", async ({ server, openDevice }) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const page = await openDevice(owner);
  const message = page.getByText("Back at noon.");
  const save = page.getByRole("button", { name: "Save client" });
  await page.getByRole("button", { name: "Add your first client" }).click();

  await server.admin("message", "Back at noon.");
  await server.admin("maintenance", "on");
  await expect(message).toBeVisible();

  await goOffline(page);
  await page.reload();
  await page.getByLabel("Name", { exact: true }).fill("Inés Muñoz");
  await save.click();
  await expect(page.getByRole("alert")).toContainText("Nothing can be saved during maintenance.");
  await expect(message).toBeVisible();
  await expect(page.getByText("pending sync")).toHaveCount(0);

  await server.admin("maintenance", "off");
  await goOnline(page);
  await expect(message).toBeHidden();
  expect(await book.records("client")).toEqual([]);
  await save.click();
  await expect.poll(() => book.records("client")).toMatchObject([{ name: "Inés Muñoz" }]);
});

test("a version below the minimum asks for an update", async ({ server, openDevice }) => {
  const owner = await server.newBusiness();
  const page = await openDevice(owner);
  await server.admin("min-version", "99.0.0");
  await expect(page.getByText("This version is out of date")).toBeVisible();

  const reloaded = page.waitForEvent("load");
  await page.getByRole("button", { name: "Update now" }).click();
  await reloaded;
  await expect(page.getByRole("heading", { name: "Home" })).toBeVisible();
});
