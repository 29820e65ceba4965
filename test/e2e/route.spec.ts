import type { Page } from "@playwright/test";
import { byRouteOrder } from "@/lib/route";
import { createFormat } from "@/shared/format";
import { setUpBook } from "@/test/support/book";
import { expectAccessible } from "./support/axe";
import { amountField, confirmThat, receiptOn, shownText, stopCards, tap } from "./support/collecting";
import { DESK, expect, goOffline, goOnline, test } from "./support/fixtures";

const press = (page: Page, name: string) => page.getByRole("button", { name }).click();
const tab = (page: Page, name: string) => page.getByRole("tab", { name });

test("a collector works a round with no signal", async ({ server, openDevice }) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const [centro, norte] = [await book.area("Centro"), await book.area("Norte")];
  const collector = await server.addMember(owner, { role: "collector", areaIds: [centro, norte] });
  for (const name of ["Ana", "Beto", "Caro", "Dani", "Elsa", "Fito", "Gema", "Hugo", "Inés", "Juan", "Katy", "Lola"]) {
    await book.loan(await book.client(name, { areaId: name < "I" ? centro : norte }));
  }
  const page = await openDevice(collector);
  await page.goto("/route");
  await expect(tab(page, "To visit")).toContainText("12");
  await expectAccessible(page);
  await goOffline(page);

  await test.step("no payment takes two more taps, and may carry a promise", async () => {
    await press(page, "No payment from Ana");
    await page.getByRole("radio", { name: "Not home" }).click();
    await tap(page, "Save visit");
    await expect(tab(page, "Done")).toContainText("1");

    await press(page, "No payment from Beto");
    await tap(page, "Save visit");
    await expect(page.getByRole("dialog")).toContainText("Choose what happened.");
    await page.getByRole("radio", { name: "No money" }).click();
    await page.getByRole("switch", { name: "Promised to pay" }).click();
    await page.getByLabel("Promised day").fill(book.day(2));
    await page.getByLabel("Promised amount").fill("330");
    await tap(page, "Save visit");
    await expect(tab(page, "Done")).toContainText("2");
  });

  await test.step("after a receipt, the next stop is where the last one was", async () => {
    await stopCards(page, "Elsa").evaluate((card) => card.scrollIntoView());
    const place = await stopCards(page, "Fito").boundingBox();
    await press(page, "Collect: Fito");
    await tap(page, "Another amount");
    await amountField(page).fill("60");
    await confirmThat(page, "Pays part of instalment 1; $50.00 is still due.");
    await expect.poll(() => stopCards(page, "Gema").boundingBox()).toEqual(place);
  });

  await test.step("done stops show what happened and what is still due", async () => {
    await tab(page, "Done").click();
    await expect(stopCards(page, "Ana")).toContainText("Not home");
    await expect(stopCards(page, "Beto")).toContainText("Promised $330.00");
    await expect(stopCards(page, "Fito")).toContainText(/Paid \$60.00.*\$50.00 still due.*pending sync/);
    await press(page, "By area");
    await expect(shownText(page, "of $1,320.00 expected")).toBeVisible();
    await expect(shownText(page, "$60.00 of $880.00")).toBeVisible();
    await expect(shownText(page, "$0.00 of $440.00")).toBeVisible();
    await press(page, "Receipt of Fito");
    await expect(receiptOn(page)).toContainText("$60.00");
  });

  await test.step("the payment that replaces a mistake is priced as if the mistake had not been made", async () => {
    await press(page, "Mark as a mistake");
    await page.getByRole("textbox", { name: "Reason" }).fill("It was 110");
    await press(page, "Ask the Owner to void it");
    await press(page, "Done");
    await expect(stopCards(page, "Fito")).toContainText("A mistake awaits the Owner");
    await press(page, "Collect: Fito");
    await tap(page, "Pay due");
    await tap(page, "Confirm");
    await expect(receiptOn(page)).toContainText(/\$110\.00.*Balance\s*\$990\.00/s);
    await press(page, "Done");
  });

  await goOnline(page);
  await expect(stopCards(page, "Fito")).not.toContainText("pending sync");
  expect(await book.records("entry")).toContainEqual(
    expect.objectContaining({ outcome: "noMoney", promise: { day: book.day(2), amount: 330_00 } }),
  );

  await page.getByLabel("Search the route").fill("ines");
  await press(page, 'Look under "To visit"');
  await expect(stopCards(page)).toHaveText([/^9Inés/]);
});

test("the Owner sees everyone's route or one collector's, and an empty one names the next due date", async ({
  server,
  openDevice,
}) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const [centro, norte] = [await book.area("Centro"), await book.area("Norte")];
  await server.addMember(owner, { role: "collector", name: "Luis", areaIds: [centro] });
  await server.addMember(owner, { role: "collector", name: "Rosa", areaIds: [norte] });
  const ana = await book.client("Ana");
  await Promise.all([book.loan(ana), book.loan(ana)]);
  const loanId = await book.loan(await book.client("Beto", { areaId: centro }), { frequency: "weekly" });
  const promise = { day: book.today, amount: 50_00 };
  await book.save("visit.record", { loanId, day: book.day(-1), outcome: "comeLater", promise });
  await book.loan(await book.client("Caro", { areaId: norte }), { frequency: "weekly" });
  const page = await openDevice(owner, { viewport: DESK });
  await page.goto("/route");
  await expect(stopCards(page)).toHaveText([/^1Ana/, /^1Ana/, /Beto.*Promised \$50.00 for today/]);
  await press(page, "No payment from Beto");
  await page.getByRole("radio", { name: "Come back later" }).click();
  await tap(page, "Save visit");
  await expect(stopCards(page)).toHaveCount(2);
  await page.getByRole("button", { name: "No payment from Ana" }).first().click();
  await page.getByRole("radio", { name: "Not home" }).click();
  await tap(page, "Save visit");
  await expect(shownText(page, "Still to go back to today")).toBeVisible();
  await press(page, 'Look under "Done"');
  await expect(stopCards(page, "Ana")).toHaveText([/Not home/, /Not home/]);

  await press(page, "Collector:");
  await page.getByRole("radio", { name: "Luis" }).click();
  await expect(stopCards(page)).toHaveText([/^1Beto/]);

  await press(page, "Collector:");
  await page.getByRole("radio", { name: "Rosa" }).click();
  const nextDue = createFormat((await book.records("business"))[0]).longDay(book.day(6));
  await expect(shownText(page, `The next instalment falls due on ${nextDue}.`)).toBeVisible();
});

test("the route is reordered, pinned and paid from the map, offline", async ({ server, openDevice }) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  for (const [name, lat] of [["Ana", 4.6], ["Beto", 4.61], ["Caro", 4.61], ["Dani"]] as const) {
    const id = await book.client(name);
    await book.loan(id);
    if (lat) await book.save("client.pin", { id, lat, lng: -74.08 });
  }
  const page = await openDevice(owner, {
    permissions: ["geolocation"],
    geolocation: { latitude: 4.605, longitude: -74.07 },
  });
  await page.goto("/route");
  await goOffline(page);

  await test.step("by buttons, by a typed place and by dragging", async () => {
    const place = (number: number, name: string) => page.getByRole("button", { name: `Place ${number}: move ${name}` });
    await press(page, "Change the order");
    const handle = (name: string) => page.getByRole("img", { name: `Drag ${name}` });
    await handle("Ana").hover();
    const [from, target] = [await handle("Ana").boundingBox(), await handle("Caro").boundingBox()];
    // A press in the frames before the rows are measured lifts nothing.
    await expect(async () => {
      await page.mouse.up();
      await handle("Ana").hover();
      await page.mouse.down();
      await expect
        .poll(async () => (await handle("Ana").boundingBox()).width, { timeout: 3000 })
        .toBeGreaterThan(from.width);
    }).toPass({ timeout: 30_000 });
    // The others make way only as it passes them.
    await expect(async () => {
      await page.mouse.move(target.x + 20, target.y + 20, { steps: 10 });
      await page.mouse.move(target.x + 20, target.y + 24);
      expect((await handle("Caro").boundingBox()).y).toBeLessThan(target.y - 40);
    }).toPass({ timeout: 15_000 });
    await page.mouse.up();
    await expect(place(3, "Ana")).toBeVisible();

    await press(page, "Move Beto down");
    await expect(place(2, "Beto")).toBeVisible();
    await place(4, "Dani").click();
    await page.getByLabel("New place").fill("1");
    await tap(page, "Move");
    await expect(place(1, "Dani")).toBeVisible();
    await press(page, "Done");
  });

  await press(page, "More for Dani");
  await tap(page, "Pin position");
  await tap(page, "Pin here");
  await press(page, "Show map");
  await expect(page.getByRole("button", { name: /^Stop / })).toHaveText(["1", "2+1", "4"]);
  await test.step("a drag that starts on a point moves the map and opens nothing", async () => {
    const point = page.getByRole("button", { name: "Stop 1: Dani" });
    const { x, y } = await point.boundingBox();
    await point.hover();
    await page.mouse.down();
    await page.mouse.move(x - 100, y, { steps: 8 });
    await page.mouse.up();
    await expect.poll(async () => (await point.boundingBox()).x).toBeLessThan(x - 50);
    await press(page, "Show the whole route");
  });
  await press(page, "Stop 1: Dani");
  await tap(page, "Pay due");
  await confirmThat(page, "Pays instalment 1.");
  await expect(page.getByRole("button", { name: /^Stop / })).toHaveText(["2+1", "4"]);
  await press(page, "Stop 2 and 1 more");
  await press(page, "Beto");
  await expect(page.getByRole("dialog", { name: "Beto" })).toBeVisible();

  await goOnline(page);
  await expect
    .poll(async () => (await book.records("client")).sort(byRouteOrder))
    .toMatchObject([{ name: "Dani", lat: 4.605, lng: -74.07 }, { name: "Caro" }, { name: "Beto" }, { name: "Ana" }]);
});
