import type { Page } from "@playwright/test";
import { addDays, addMonths, startOfMonth } from "@/shared/days";
import { replayFile } from "@/shared/digest";
import { setUpBook } from "@/test/support/book";
import { newEmail } from "@/test/support/server";
import { expectAccessible } from "./support/axe";
import { shownText, stopCards, tap } from "./support/collecting";
import { storedText } from "./support/deviceStorage";
import { expect, signIn, test } from "./support/fixtures";

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });

test("acceptance 7: with the 3rd blocked, no instalment of a daily loan falls on it", async ({
  server,
  openDevice,
}) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const third = addDays(addMonths(startOfMonth(book.today), 1), 2);
  const clientId = await book.client("Inés Muñoz");
  const running = await book.loan(clientId, { count: 40, skipHolidays: true });
  const everyDay = await book.loan(clientId, { count: 40 });
  const dueDates = async (loanId: string) =>
    replayFile(await book.file(loanId)).instalments.map(({ dueDate }) => dueDate);

  const page = await openDevice(owner);
  await page.goto("/calendar");
  await button(page, "Add holiday").click();
  await page.getByRole("dialog").getByLabel("Date").fill(third);
  await page.getByRole("textbox", { name: "Name" }).fill("Town fair");
  await tap(page, "Save holiday");
  await expect(page.getByRole("dialog", { name: "1 loan falls due on a day off" })).toBeVisible();
  await tap(page, "Move due dates");
  await expect.poll(() => dueDates(running)).not.toContain(third);
  expect(await dueDates(everyDay)).toContain(third);
  await expectAccessible(page);

  await page.goto(`/loans/new?clientId=${clientId}`);
  await page.getByRole("textbox", { name: "Amount lent" }).fill("4000");
  await page.getByRole("textbox", { name: "Interest rate" }).fill("10");
  await page.getByRole("textbox", { name: "Number of instalments" }).fill("40");
  await page.getByRole("switch", { name: "Skip holidays" }).check();
  await button(page, "Save loan").click();
  await expect.poll(async () => (await book.records("loan")).length).toBe(3);
  const made = (await book.records("loan")).find(({ terms }) => terms.principal === 4000_00);
  expect(made.dueDates).toEqual(
    Array.from({ length: 41 }, (_, day) => addDays(made.terms.startDate, day + 1)).filter((day) => day !== third),
  );
  const month = new Date(third).toLocaleString("en-US", { month: "short", timeZone: "UTC" });
  const cellsOn = (day: number) =>
    page.getByRole("table", { name: "Schedule" }).getByRole("cell", { name: new RegExp(`^${day} ${month}`) });
  for (const [day, count] of [
    [2, 1],
    [3, 0],
    [4, 1],
  ])
    await expect(cellsOn(day)).toHaveCount(count);
});

test("acceptance 9: a collector in Area A gets nothing of Area B, on screen, over the wire or in storage", async ({
  server,
  openDevice,
}) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const [areaA, areaB] = [await book.area("Area A"), await book.area("Area B")];
  const [alba, bruno] = [
    await book.client("Alba Arce", { areaId: areaA }),
    await book.client("Bruno Brito", { areaId: areaB }),
  ];
  const [albasLoan, brunosLoan] = [await book.loan(alba), await book.loan(bruno)];
  const ofAreaB = ["Bruno Brito", "Area B", bruno, brunosLoan, await book.pay(brunosLoan, 110_00)];
  const collector = await server.addMember(owner, { areaIds: [areaA] });

  const page = await openDevice();
  const replies: string[] = [];
  page.context().on("requestfinished", async (request) => {
    if (request.resourceType() === "xhr" || request.headers().authorization) {
      replies.push(
        await request
          .response()
          .then((reply) => reply.text())
          .catch(() => ""),
      );
    }
  });
  await signIn(page, server, collector.email);
  await expect.poll(() => replies.join()).toContain("Alba Arce");
  await page.goto("/route");
  await expect(stopCards(page)).toHaveText([/Alba Arce/]);
  await page.goto("/clients");
  await expect(shownText(page, "Alba Arce")).toBeVisible();
  await expect(page.getByText("Bruno Brito")).toHaveCount(0);

  await book.save("client.edit", { id: bruno, patch: { phone: "3005550102" } });
  await book.save("client.edit", { id: alba, patch: { name: "Alba Arce Ruiz" } });
  await expect(shownText(page, "Alba Arce Ruiz")).toBeVisible();
  await expect.poll(() => replies.join()).toContain("Alba Arce Ruiz");
  for (const text of [replies.join(), await storedText(page)]) {
    expect(text).toContain("Alba Arce Ruiz");
    expect(ofAreaB.filter((mark) => text.includes(mark))).toEqual([]);
  }

  await book.save("clients.assign", { ids: [alba], areaId: areaB });
  await expect(page.getByText("Alba Arce")).toHaveCount(0);
  await expect.poll(() => storedText(page)).not.toMatch(new RegExp(`Alba Arce|${albasLoan}`));
});

test("the Owner invites a collector, gives them clients, hands their route over and ends their phone's session", async ({
  server,
  openDevice,
}) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  for (const name of ["Inés Muñoz", "João da Conceição"]) await book.loan(await book.client(name));
  const beto = await server.addMember(owner, { name: "Beto Díaz" });
  const email = newEmail("ana");

  const desk = await openDevice(owner);
  await desk.goto("/team");
  await expect(shownText(desk, "2 due loans are on nobody's route")).toBeVisible();
  await button(desk, "Add area").click();
  await desk.getByRole("textbox", { name: "Area name" }).fill("Mercado");
  await tap(desk, "Save area");

  await desk.getByRole("tab", { name: "Team" }).click();
  await button(desk, "Invite a member").click();
  await desk.getByRole("switch", { name: "May register clients and lend" }).click();
  await tap(desk, "Send invitation");
  await expect(desk.getByRole("dialog")).toContainText(/Fill this in.*Type an amount/s);
  await desk.getByRole("textbox", { name: "Name" }).fill("Ana Ríos");
  await desk.getByRole("textbox", { name: "E-mail" }).fill(email.toUpperCase());
  await desk.getByRole("textbox", { name: "Lending limit" }).fill("5000");
  await tap(desk, "Send invitation");
  await expect(button(desk, /Ana Ríos/)).toContainText(/Invited.*Lends up to \$5,000\.00/s);
  await expect.poll(() => server.mailbox.messages(email)).toHaveLength(1);

  const phone = await openDevice({ email });
  await phone.getByRole("button", { name: /^(Accept|Join)/ }).click();
  await phone.waitForURL(/home|route/);
  await phone.goto("/route");
  await expect(button(desk, /Ana Ríos/)).not.toContainText("Invited");
  await expectAccessible(desk);

  await desk.getByRole("tab", { name: "Routes" }).click();
  await button(desk, "Assign them").click();
  await expectAccessible(desk);
  await button(desk, "Assign 2 clients").click();
  await desk.getByRole("radio", { name: "Ana Ríos" }).click();
  await tap(desk, "Assign$");
  await expect(desk.getByRole("alert")).toContainText("Choose an area too");
  await desk.getByRole("radio", { name: "Mercado" }).click();
  await expect(desk.getByRole("dialog")).toContainText("Ana Ríos will also work Mercado");
  await expectAccessible(desk);
  await tap(desk, "Assign$");
  await expect(stopCards(phone)).toHaveCount(2);

  await desk.getByRole("tab", { name: "Routes" }).click();
  await expect(shownText(desk, "0 of 2 stops done")).toBeVisible();
  await expect(shownText(desk, "nobody's route")).toHaveCount(0);
  await expectAccessible(desk);
  await button(desk, "Hand over: Ana Ríos").click();
  await tap(desk, "Hand over route");
  await expect(stopCards(phone)).toHaveCount(0);
  expect(await (await setUpBook(beto)).records("client")).toMatchObject([
    { collectorId: beto.memberId },
    { collectorId: beto.memberId },
  ]);

  await desk.getByRole("tab", { name: "Team" }).click();
  await button(desk, /Ana Ríos/).click();
  await expect(desk.getByRole("dialog")).toContainText("Last sync");
  await expectAccessible(desk);
  await tap(desk, "End session");
  await button(desk, "End session").click();
  await expect(shownText(desk, "Signed out")).toBeVisible();
  await desk.getByRole("radio", { name: "Finance viewer" }).click();
  await tap(desk, "Save");
  await expect(button(desk, /Ana Ríos/)).toContainText("Finance viewer");
  await expect(shownText(phone, "This session was ended from another device.")).toBeVisible({ timeout: 40_000 });

  await button(desk, /Beto Díaz/).click();
  await tap(desk, "Deactivate");
  await desk.getByRole("dialog", { name: "Deactivate Beto Díaz?" }).getByRole("button", { name: "Deactivate" }).click();
  await expect.poll(async () => (await beto.call("GET", "/sync/pull")).status).toBe(403);
  await button(desk, /Beto Díaz/).click();
  await tap(desk, "Reactivate");
  await expect.poll(async () => (await beto.call("GET", "/sync/pull")).status).toBe(200);

  await button(desk, /Olga Owner/).click();
  await desk.getByRole("radio", { name: "Collector" }).click();
  await tap(desk, "Save");
  await expect(desk.getByRole("alert")).toContainText("The business must keep an Owner.");
});
