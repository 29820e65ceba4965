import { setUpBook } from "@/test/support/book";
import { stopCards, syncedPayments, tap } from "./support/collecting";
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
  // Forward is undone, which makes two moves.
  await page.evaluate(async () => {
    const moved = () => new Promise((done) => navigation.addEventListener("currententrychange", done, { once: true }));
    history.forward();
    await moved().then(moved);
  });
  await expect(page).toHaveURL("/clients");
  await expect(page.getByRole("dialog")).toBeVisible();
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
    () => button("Sign out").click(),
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

test("a typed date that is not allowed or not whole holds back the save", async ({ server, openDevice }) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const loan = await book.loan(await book.client("Inés Muñoz"), { startDate: book.day(-3) });
  const page = await openDevice(owner);
  const date = page.locator("input[type=date]");
  await page.goto("/route");
  await stopCards(page).click();
  await tap(page, "Pay due");
  await tap(page, "More options");

  await date.fill(book.day(-9));
  await tap(page, "Confirm");
  await expect(page.getByRole("alert")).toContainText("or later");
  await expect(date).toHaveValue(book.day(-9));
  await date.press("Backspace");
  await tap(page, "Confirm");
  await expect(page.getByRole("alert")).toHaveText("Enter the day, month and year.");

  await date.fill(book.day(-1));
  await tap(page, "Confirm");
  expect(await syncedPayments(book, loan, 1)).toMatchObject([{ paidOn: book.day(-1) }]);
});
