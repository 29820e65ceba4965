import { setUpBook } from "@/test/support/book";
import { change, newId } from "@/test/support/server";
import { DESK, expect, goOffline, goOnline, signIn, test } from "./support/fixtures";

const newAddress = () => `${newId().toLowerCase()}@example.com`;

test("acceptance 1: after a new sign-in and setup, Home asks for the first client", async ({ openDevice }) => {
  const page = await openDevice({ email: newAddress() });
  await expect(page.getByRole("heading", { name: "Business Setup" })).toBeVisible();

  await page.getByRole("button", { name: "Create business" }).click();
  await expect(page.getByRole("alert")).toHaveText(["Fill this in.", "Fill this in."]);

  await page.getByLabel("Business name").fill("Créditos La Esquina");
  await page.getByLabel("Your name").fill("Marta Ríos");
  await page.getByRole("button", { name: "₡" }).click();
  const choosing = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /logo/i }).click();
  await (await choosing).setFiles("assets/icon.png");
  await expect(page.getByRole("img", { name: /logo/i })).toBeVisible();
  await page.getByRole("button", { name: "Create business" }).click();

  await expect(page.getByRole("button", { name: "Add your first client" })).toBeVisible();
  await expect(page.getByText("Advertisement")).toBeVisible();

  await page.goto("/settings");
  await page.getByRole("button", { name: /Créditos La Esquina · ₡/ }).click();
  await expect(page.getByRole("img", { name: /logo/i })).toBeVisible();
});

test("sign-in says why it was refused, cancelled or out of reach", async ({ server, openDevice }) => {
  const email = newAddress();
  const page = await openDevice();
  const ask = page.getByRole("button", { name: "Sign in" });
  const proceed = page.getByRole("button", { name: "Continue" });
  const alert = page.getByRole("alert");

  await page.getByLabel("E-mail").fill("marta.example.com");
  await ask.click();
  await expect(alert).toContainText("Type an e-mail address");

  await goOffline(page);
  await page.getByLabel("E-mail").fill(` ${email.toUpperCase()} `);
  await ask.click();
  await expect(alert).toContainText("Could not reach the server");
  await goOnline(page);

  await ask.click();
  await page.getByRole("button", { name: "Cancel" }).click();
  await expect(alert).toContainText("Sign-in was cancelled.");
  await expect(page.getByLabel("E-mail")).toHaveValue(email);

  await ask.click();
  await page.getByLabel("Code").fill("12");
  await proceed.click();
  await expect(alert).toHaveText("Type all 6 digits.");

  const code = server.mailbox.latestCode(email);
  await page.getByLabel("Code").fill(code === "000000" ? "111111" : "000000");
  await proceed.click();
  await expect(alert).toContainText("That code is not right.");

  await page.getByLabel("Code").fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await proceed.click();
  await expect(page).toHaveURL("/setup");
});

test("an invited person joins two businesses, and each role has its own menu", async ({ server, openDevice }) => {
  const email = newAddress();
  const north = await server.newBusiness({ name: "Norte" });
  const south = await server.newBusiness({ name: "Sur" });
  await (await setUpBook(south)).client("Inés Muñoz");
  const invite = (owner, role) =>
    owner.save([change("member.invite", { id: newId(), email, name: "Ana Lima", role, areaIds: [] })]);
  await invite(north, "collector");

  const page = await openDevice({ email }, { viewport: DESK });
  const menu = page.getByRole("navigation");
  await page.getByRole("button", { name: "Accept" }).click();
  await expect(menu.getByRole("button")).toContainText([
    "Norte",
    "Home",
    "Route",
    "Clients",
    "Loans",
    "Simulator",
    "Inbox",
    "Sync",
    "Settings",
    "Sign out",
  ]);
  await expect(menu.getByRole("button")).toHaveCount(10);
  await page.goto("/reports");
  await expect(page).toHaveURL("/home");

  await invite(south, "viewer");
  await menu.getByRole("button", { name: "Your businesses: Norte" }).click();
  await page.getByRole("button", { name: "Accept" }).click();
  await expect(menu.getByRole("button", { name: "Reports" })).toBeVisible();
  await expect(menu.getByRole("button", { name: "Route" })).toHaveCount(0);
  await menu.getByRole("button", { name: "Clients" }).click();
  await expect(page.getByText("Inés Muñoz")).toBeVisible();

  await menu.getByRole("button", { name: "Your businesses: Sur" }).click();
  await page.getByRole("dialog").getByRole("button", { name: /Norte/ }).click();
  await expect(menu.getByRole("button", { name: "Route" })).toBeVisible();
  await expect(page).toHaveURL("/home");

  await menu.getByRole("button", { name: "Settings" }).click();
  await menu.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page).toHaveURL("/sign-in");
  await signIn(page, server, south.email);
  await expect(page).toHaveURL("/home");
  await expect(menu.getByRole("button", { name: "Routes and Team" })).toBeVisible();
});

test("acceptance 12: signing in on a new device restores all clients and loans", async ({ server, openDevice }) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const names = ["Ana Silva", "Bruno Díaz", "Conceição Muñoz"];
  const loans = [];
  for (const name of names) loans.push(await book.loan(await book.client(name)));
  await book.pay(loans[0], 110_00);

  const page = await openDevice(owner, { viewport: DESK });
  await expect(page.getByRole("heading", { name: "Home" })).toBeVisible();
  await goOffline(page);

  for (const list of ["/clients", "/loans"]) {
    await page.goto(list);
    for (const name of names) await expect(page.getByText(name)).toBeVisible();
  }
  await page.goto(`/loans/${loans[0]}`);
  await expect(page.getByText("$990.00").first()).toBeVisible();
});
