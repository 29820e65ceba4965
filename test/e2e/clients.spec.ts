import type { Page } from "@playwright/test";
import { setUpBook } from "@/test/support/book";
import { expectAccessible } from "./support/axe";
import { shownText, tap } from "./support/collecting";
import { expect, test } from "./support/fixtures";

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name });
const field = (page: Page, name: string) => page.getByRole("textbox", { name });

test("the Owner adds, finds, edits and deletes a client", async ({ server, openDevice }) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  await book.loan(await book.client("Inés Muñoz", { idNumber: "1.020.304", phone: "300 123 4567" }));
  await book.client("Beto Ruiz");
  const page = await openDevice(owner);
  const listed = button(page, /Muñoz|Ruiz|Souza/);
  const search = page.getByLabel("Search name, ID or phone");
  const saved = async () => (await book.records("client")).find(({ name }) => name === "Inês Souza");
  await page.goto("/clients");

  await test.step("adding warns of a repeated ID or phone, and makes an area in place", async () => {
    await button(page, "Add client").click();
    await button(page, "Save client").click();
    await expect(field(page, "Name")).toHaveAttribute("aria-invalid", "true");
    await field(page, "Name").fill("Inês Souza");
    await field(page, "ID number").fill("1020304");
    await field(page, "Phone").fill("3001234567");
    await expect(shownText(page, "Inés Muñoz already has this ID number.")).toBeVisible();
    await expect(shownText(page, "Inés Muñoz already has this phone number.")).toBeVisible();
    await field(page, "Phone").fill("011 5550 100");
    await button(page, "New area").click();
    await field(page, "Area name").fill("Mercado");
    await tap(page, "Add area");
    await expect(button(page, "Area: Mercado")).toBeVisible();
    await button(page, "Save client").click();
    await expect(button(page, "New loan")).toBeVisible();
    await expect.poll(saved).toMatchObject({ idNumber: "1020304", areaId: expect.any(String) });
  });

  await test.step("an edit leaves alone what someone else changed meanwhile", async () => {
    await button(page, "Edit client").click();
    await field(page, "ID number").clear();
    await book.save("client.edit", { id: (await saved()).id, patch: { notes: "Opens at six" } });
    await field(page, "Address").fill("Stall 14");
    await button(page, "Save client").click();
    await expect.poll(saved).toMatchObject({ addressText: "Stall 14", notes: "Opens at six" });
    expect(await saved()).not.toHaveProperty("idNumber");
    await button(page, "Back").click();
  });

  await test.step("search is blind to accents and spacing", async () => {
    await search.fill("ines");
    await expect(listed).toHaveCount(2);
    await expect(button(page, "Beto")).toHaveCount(0);
    await search.fill("3001234567");
    await expect(listed).toHaveText([/Inés Muñoz/]);
  });

  await test.step("deleting is blocked by an active loan", async () => {
    await listed.click();
    await button(page, "Delete client").click();
    await expect(page.getByRole("dialog")).toContainText("A client with an active loan cannot be deleted.");
    await tap(page, "Close");
    await button(page, "Back").click();

    await search.clear();
    await button(page, "Area:").click();
    await page.getByRole("radio", { name: "Mercado" }).click();
    await expect(listed).toHaveText([/Inês Souza/]);
    await listed.click();
    await button(page, "Delete client").click();
    await tap(page, "Delete");
    await expect(search).toBeVisible();
    await expect(button(page, "Souza")).toHaveCount(0);
    await expect.poll(saved).toHaveProperty("deletedAt");
  });
});

test("a client's page shows how they pay, and gives a viewer no control that writes", async ({
  server,
  openDevice,
}) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const client = await book.client("Ana", { phone: "+57 300 123 4567" });
  const loanId = await book.loan(client, { startDate: book.day(-5) });
  const promise = (on: number) =>
    book.save("visit.record", {
      loanId,
      day: book.day(on),
      outcome: "noMoney",
      promise: { day: book.day(on + 1), amount: 110_00 },
    });
  await book.pay(loanId, 110_00, { paidOn: book.day(-4) });
  await promise(-3);
  await book.pay(loanId, 110_00, { paidOn: book.day(-2), covers: 1 });
  await promise(-2);
  const page = await openDevice(await server.addMember(owner, { role: "viewer" }));
  await page.goto(`/clients/${client}`);

  const row = (label: string) => shownText(page, label).locator("..");
  await expect(page.getByRole("group", { name: "Has paid" })).toContainText("$220.00");
  await expect(row("Paid on time")).toHaveText("Paid on time1");
  await expect(row("Paid late")).toHaveText("Paid late1");
  await expect(row("Overdue now")).toHaveText("Overdue now2");
  await expect(row("Promises broken")).toContainText("1 of 2");
  await expect(shownText(page, /^(Kept|Broken)$/)).toHaveText(["Broken", "Kept"]);
  await expect(button(page, /TEST-\d+/)).toHaveCount(2);
  await expect(button(page, "Export statement")).toBeVisible();
  await expect(button(page, /^(Pay|New loan|Edit client|Delete client|Pin position)$/)).toHaveCount(0);
  await expectAccessible(page);

  // The addresses are noted and not followed: they belong to other apps.
  const opened = await page.evaluateHandle(() => {
    const addresses: string[] = [];
    window.open = (address) => (addresses.push(String(address)), null);
    window.navigation.addEventListener("navigate", (event) => {
      addresses.push(event.destination.url);
      event.preventDefault();
    });
    return addresses;
  });
  await button(page, "Message").click();
  await button(page, "Call").click();
  await expect
    .poll(() => opened.jsonValue())
    .toEqual([expect.stringMatching(/573001234567.*Ana/), "tel:+573001234567"]);
});

test("a collector adds clients only once allowed to lend, and only in their own areas", async ({
  server,
  openDevice,
}) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const areaIds = [await book.area("Centro"), await book.area("Norte")];
  await book.area("Sur");
  const collector = await server.addMember(owner, { role: "collector", areaIds });
  const page = await openDevice(collector);
  await page.goto("/clients/new");
  await expect(shownText(page, "Only the Owner, or a collector whom the Owner lets lend")).toBeVisible();

  await book.save("member.edit", { id: collector.memberId, patch: { lendingLimit: 500_00 } });
  await field(page, "Name").fill("Ana");
  await button(page, "Save client").click();
  await expect(shownText(page, "Choose one of your areas.")).toBeVisible();
  await expect(button(page, /New area|^Collector:/)).toHaveCount(0);
  await button(page, "Area:").click();
  await expect(page.getByRole("radio")).toHaveCount(2);
  await page.getByRole("radio", { name: "Norte" }).click();
  await button(page, "Save client").click();
  await expect.poll(() => book.records("client")).toMatchObject([{ name: "Ana", areaId: areaIds[1] }]);

  await button(page, "Pin position").click();
  await tap(page, "Pin here");
  await expect(page.getByRole("dialog").getByRole("alert")).toContainText("Your position could not be read.");
  await expect(button(page, "Delete client")).toHaveCount(0);
});
