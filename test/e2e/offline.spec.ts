import type { Page } from "@playwright/test";
import { setUpBook } from "@/test/support/book";
import { receiptOn, shownText, stopCards, syncedPayments, tap } from "./support/collecting";
import { expect, goOffline, goOnline, test } from "./support/fixtures";

const pendingBadge = (page: Page) => page.getByRole("button", { name: /^\W*1 pending sync$/ });

test("acceptance 6: an offline payment outlives closing the app, and reaches a second device after reconnecting", async ({
  server,
  openDevice,
}) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const areaId = await book.area("Centro");
  const collector = await server.addMember(owner, { areaIds: [areaId] });
  const loan = await book.loan(await book.client("Inés Muñoz", { areaId }));
  const desk = await openDevice(owner);
  await desk.goto(`/loans/${loan}`);
  const phone = await openDevice(collector);

  await goOffline(phone);
  await phone.goto("/route");
  await stopCards(phone, "Inés Muñoz").click();
  await tap(phone, "Pay due");
  await tap(phone, "Confirm");
  await expect(receiptOn(phone)).toContainText("$110.00");
  await expect(pendingBadge(phone)).toBeVisible();

  const reopened = await phone.context().newPage();
  await phone.close();
  await reopened.goto(`/loans/${loan}`);
  await expect(shownText(reopened, "$990.00").first()).toBeVisible();
  await expect(pendingBadge(reopened)).toBeVisible();
  await expect(shownText(desk, "$1,100.00").first()).toBeVisible();
  await expect(shownText(desk, "$990.00")).toHaveCount(0);

  await goOnline(reopened);
  await expect(shownText(desk, "$990.00").first()).toBeVisible({ timeout: 60_000 });
  await expect(pendingBadge(reopened)).toBeHidden();
  expect(await syncedPayments(book, loan, 1)).toMatchObject([{ amount: 110_00, collectorId: collector.memberId }]);
});

test("a browser keeps the book sealed, lets one tab write at a time, and adds a position where permitted", async ({
  server,
  openDevice,
}) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const loan = await book.loan(await book.client("Zulema Quintero"));
  const geolocation = { latitude: 4.60971, longitude: -74.08175 };
  const first = await openDevice(owner, { geolocation, permissions: ["geolocation"] });
  await first.goto("/route");
  await expect(stopCards(first, "Zulema")).toBeVisible();

  const second = await first.context().newPage();
  await second.goto("/route");
  await second.getByRole("button", { name: "Use it here" }).click();
  await expect(first.getByText("Ronda is open in another tab")).toBeVisible();
  await stopCards(second, "Zulema").click();
  await tap(second, "Pay due");
  await tap(second, "Confirm");
  expect(await syncedPayments(book, loan, 1)).toMatchObject([{ lat: 4.60971, lng: -74.08175 }]);

  const stored = await second.evaluate(async () => {
    const done = (request: IDBRequest) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const values = [JSON.stringify(localStorage)];
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const table of database.objectStoreNames) {
        values.push(...(await done(database.transaction(table).objectStore(table).getAll())));
      }
    }
    return values.map((value: unknown) => (value instanceof CryptoKey ? `key ${value.extractable}` : String(value)));
  });
  expect(new Set(stored.filter((value) => value.startsWith("key ")))).toEqual(new Set(["key false"]));
  const readable = stored.map((value) => value + Buffer.from(value, "base64").toString()).join();
  expect(readable).not.toMatch(/Quintero|example\.com|refreshToken/);
});
