import { setUpBook } from "@/test/support/book";
import { zoneAtMidday } from "@/test/support/midday";
import { expectAccessible } from "./support/axe";
import { button, expectToRead, openFromMenu } from "./support/figures";
import { expect, test } from "./support/fixtures";

test("a collector is reminded once of their own instalments, and hears of the Owner's decisions", async ({
  server,
  openDevice,
}) => {
  const timeZone = zoneAtMidday();
  const owner = await server.newBusiness({ name: "Crédito Sol", ownerName: "Olga", timeZone });
  const book = await setUpBook(owner);
  const areaId = await book.area("North");
  const ana = await server.addMember(owner, { role: "collector", areaIds: [areaId] });
  const lend = async (name: string, details = {}) =>
    book.loan(await book.client(name, { areaId, ...details }), { startDate: book.today });
  const inesLoan = await lend("Inés", { phone: "+57 300 555 0101" });
  const brunosLoan = await lend("Bruno");
  await lend("Carla");
  await lend("Olga's own", { collectorId: owner.memberId });

  const page = await openDevice(ana, { timezoneId: timeZone });
  const tab = (name: string) => page.getByRole("tab", { name });
  await openFromMenu(page, "Inbox");

  await test.step("with no permission the inbox has them, and each opens its loan or a chat", async () => {
    await expect(tab("Reminders")).toHaveText("Reminders3");
    await expectAccessible(page);
    await button(page, /^Bruno New.*due tomorrow \$110\.00/).click();
    await expect(page).toHaveURL(`/loans/${brunosLoan}`);
    await button(page, "Back").click();

    const opened = await page.evaluateHandle(() => {
      const addresses: string[] = [];
      window.open = (address) => (addresses.push(String(address)), null);
      return addresses;
    });
    await button(page, "Remind Inés by chat").click();
    const { searchParams } = new URL((await opened.jsonValue())[0]);
    expect(searchParams.get("phone")).toBe("573005550101");
    expect(searchParams.get("text")).toMatch(/^Hello Inés.*Crédito Sol.*\$110\.00, is due tomorrow/);
    await expect(tab("Reminders")).toHaveText("Reminders1");
  });

  await test.step("with permission, one digest rings, and what was read stays read", async () => {
    const rung: string[] = [];
    await page.exposeFunction("noteNotification", (text: string) => rung.push(text));
    await page.addInitScript(() => {
      window.Notification = new Proxy(Notification, {
        construct(Real, [title, options]) {
          window["noteNotification"](`${title}: ${options.body}`);
          return new Real(title, options);
        },
      });
    });
    await page.context().grantPermissions(["notifications"]);
    await page.reload();
    await expect(tab("Reminders")).toHaveText("Reminders1");
    await expect.poll(() => rung).toEqual(["Crédito Sol: 3 instalments are due tomorrow."]);
    await page.reload();
    await button(page, "Mark all as read").click();
    await expect(tab("Reminders")).toHaveText("Reminders");

    const entryId = await book.pay(inesLoan, 110_00, { covers: 1, collectorId: ana.memberId });
    await expect(button(page, /^Inés/)).toBeHidden();
    await book.save("entry.void", { loanId: inesLoan, entryId, reason: "Wrong client" });
    await expect(button(page, /^Inés No\. 1/)).toBeVisible();
    expect(rung).toHaveLength(1);
  });

  await expect(tab("Messages")).toHaveText("Messages1");
  await tab("Messages").click();
  await expectToRead(page, "Payment voided $110.00 Olga voided a payment that you took.");
  await button(page, "Payment voided").click();
  await expect(page).toHaveURL(`/loans/${inesLoan}`);

  await test.step("a tap that only the service worker hears, as in a phone's browser, opens the inbox", async () => {
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 60_000 });
    await page
      .context()
      .serviceWorkers()[0]
      .evaluate(() => {
        const tap = { notification: { close() {} }, waitUntil: (work: Promise<unknown>) => work.catch(() => {}) };
        self.dispatchEvent(Object.assign(new Event("notificationclick"), tap));
      });
    await expect(page).toHaveURL("/inbox");
  });
});
