import type { Page } from "@playwright/test";
import { setUpBook } from "@/test/support/book";
import { columnCents, csvRows, pdfText } from "@/test/support/documents";
import { confirmThat, stopCards, syncedPayments, tap } from "./support/collecting";
import { downloadFrom } from "./support/downloads";
import { button, expectToRead, filterBy, openFromMenu, submit, typeAmount } from "./support/figures";
import { DESK, expect, goOffline, goOnline, test } from "./support/fixtures";

/*
 * Every loan is flat, in ten daily instalments of 11% of its principal: 10% principal and 1% interest.
 *
 *          lent     due today   what happens               principal left
 * Inés     100,000  11,000      pays Ana in cash            90,000
 * Bruno    200,000  22,000      pays Ana by transfer       180,000
 * Carla    100,000  -           renews 91,000 for 200,000  200,000   (paid 11,000 yesterday; 90,000 + 1,000 left)
 * Diego    300,000  33,000      pays Luis in cash          270,000
 * Elsa      50,000  11,000      promises                    50,000   (5,500 of it since yesterday)
 * Fito      80,000   8,800      entered by mistake, voided  80,000
 * Gema      60,005   6,600.55   pays Luis, syncs late       54,004.50
 *          890,005  92,400.55                              924,004.50
 *
 * Collected    11,000 + 22,000 + 33,000 + 6,600.55 = 72,600.55, of which 66,000.50 principal and 6,600.05 interest
 * Ana's bag    200,000 + 11,000 − 109,000 − 10,000 = 92,000; she counts 87,000
 * Luis's bag   20,000 + 33,000 + 8,800 = 61,800 at the close; − 8,800 + 6,600.55 = 59,600.55, as counted
 * Cash book    (1,000,000 − 890,005 + 11,000) + 500,000 + 72,600.55 − 109,000 − 10,000 − 5,000 = 569,595.55
 * Profit       6,600.05 + 1,000 − 10,000 − 5,000 = −7,399.95
 */

async function collect(page: Page, client: string, { transfer = false } = {}) {
  await stopCards(page, client).click();
  await tap(page, "Pay due");
  if (transfer) {
    await tap(page, "More options");
    await page.getByRole("radio", { name: "Transfer" }).click();
  }
  await confirmThat(page, "instalment 1");
}

async function openDayOf(page: Page, member: string) {
  await openFromMenu(page, "Day's cash");
  await button(page, member).click();
}

test("a full day", async ({ server, openDevice }) => {
  const owner = await server.newBusiness({ premium: true, ownerName: "Olga" });
  const book = await setUpBook(owner);
  const [north, south] = [await book.area("North"), await book.area("South")];
  const collectors = [
    await server.addMember(owner, { role: "collector", name: "Ana Ruiz", areaIds: [north], lendingLimit: 500_000_00 }),
    await server.addMember(owner, { role: "collector", name: "Luis Mora", areaIds: [south] }),
  ];
  const lend = async (name: string, areaId: string, principal: number, daysAgo = 1) =>
    book.loan(await book.client(name, { areaId }), { principal, startDate: book.day(-daysAgo) });
  await book.save("business.edit", { patch: { tracksCash: true } });
  await book.save("cash.record", {
    kind: "capitalIn",
    memberId: owner.memberId,
    day: book.day(-2),
    amount: 1_000_000_00,
  });
  await lend("Inés", north, 100_000_00);
  await lend("Bruno", north, 200_000_00);
  await book.pay(await lend("Carla", north, 100_000_00, 2), 11_000_00, { paidOn: book.day(-1) });
  await lend("Diego", south, 300_000_00);
  await lend("Elsa", south, 50_000_00, 2);
  const fitos = await lend("Fito", south, 80_000_00);
  await lend("Gema", south, 60_005_00);

  const [olga, ana, luis] = await Promise.all([
    openDevice(owner, { viewport: DESK }),
    ...collectors.map((person) => openDevice(person)),
  ]);

  await test.step("the Owner puts money in and hands Ana her float", async () => {
    await openFromMenu(olga, "Cash book");
    await typeAmount(olga, "Put money in", "500000");
    await submit(olga, "Save");
    await openDayOf(olga, "Ana Ruiz");
    await typeAmount(olga, "Add float", "200000");
    await submit(olga, "Save");
    await button(ana, "Day's cash").click();
    await expectToRead(ana, "Cash expected $200,000.00");
    await Promise.all([goOffline(ana), goOffline(luis)]);
  });

  await test.step("Ana, offline, takes cash and a transfer, renews a loan, buys fuel and counts short", async () => {
    await openFromMenu(ana, "Route");
    await collect(ana, "Inés");
    await collect(ana, "Bruno", { transfer: true });
    await stopCards(ana, "Carla").click();
    await tap(ana, "More options");
    await tap(ana, "Renew this loan");
    await ana.getByRole("textbox", { name: "Amount lent" }).fill("200000");
    await expectToRead(ana, "Cash to hand over $109,000.00");
    await button(ana, "Save loan").click();
    await expect(button(ana, "More actions")).toBeVisible();

    await ana.goto("/cash");
    await typeAmount(ana, "Add expense", "10000");
    await ana.getByRole("radio", { name: "Fuel" }).click();
    await submit(ana, "Save");
    await typeAmount(ana, "Count and close", "87000");
    await expect(ana.getByRole("dialog")).toContainText("Short by $5,000.00");
    await submit(ana, "Close the day");
    await expectToRead(ana, "To confirm Expected $92,000.00 Counted $87,000.00 Short by $5,000.00");
  });

  await test.step("Luis, offline, notes his float, collects, takes a promise and picks a wrong client", async () => {
    await button(luis, "Day's cash").click();
    await typeAmount(luis, "Add float", "20000");
    await submit(luis, "Save");
    await openFromMenu(luis, "Route");
    await collect(luis, "Diego");
    await button(luis, "No payment from Elsa").click();
    await luis.getByRole("radio", { name: "No money" }).click();
    await luis.getByRole("switch", { name: "Promised to pay" }).click();
    await luis.getByLabel("Promised day").fill(book.today);
    await luis.getByLabel("Promised amount").fill("5500");
    await submit(luis, "Save visit");
    await collect(luis, "Fito");

    await goOnline(luis);
    await syncedPayments(book, fitos, 1);
    await goOffline(luis);
    await collect(luis, "Gema");
  });

  await test.step("the Owner confirms Ana's hand-in, and Ana prints it", async () => {
    await goOnline(ana);
    await button(olga, "Confirm hand-in").click();
    await submit(olga, "Confirm");
    const sum = "Float received $200,000.00 Cash collected $11,000.00 Cash lent -$109,000.00 Expenses -$10,000.00";
    const close = [sum, "Cash expected $92,000.00 Counted $87,000.00 Short by $5,000.00", "Transfers in $22,000.00"];
    for (const page of [olga, ana]) await expectToRead(page, "Handed in $87,000.00 Short by $5,000.00", ...close);

    await button(ana, "Print or share the close").click();
    const slip = await pdfText((await downloadFrom(button(ana, "PDF"))).bytes);
    for (const passage of close) expect(slip).toContain(passage);
  });

  await test.step("after Luis's day is closed, a void and a late payment only adjust it", async () => {
    await button(olga, "Back").click();
    await button(olga, "Luis Mora").click();
    await typeAmount(olga, "Count and close", "59600.55");
    await submit(olga, "Close the day");
    const close =
      "Cash collected $41,800.00 Cash lent $0.00 Expenses $0.00 Cash expected $61,800.00 Counted $59,600.55 Short by $2,199.45";
    await expectToRead(olga, close);

    await button(olga, /^Fito/).click();
    await olga.getByRole("tab", { name: /^Payments/ }).click();
    await button(olga, /^Void: Payment/).click();
    await olga.getByRole("textbox", { name: "Reason" }).fill("Wrong client");
    await submit(olga, "Void");
    await button(olga, "Back").click();
    await goOnline(luis);
    await openFromMenu(luis, "Day's cash");
    for (const page of [olga, luis]) {
      await expectToRead(
        page,
        "Payment · Fito, voided -$8,800.00 Payment · Gema, came later +$6,600.55",
        "Expected now $59,600.55 Handed in $59,600.55 Difference $0.00",
        close,
      );
    }
  });

  await test.step("the cash book agrees", async () => {
    await openFromMenu(olga, "Cash book");
    await filterBy(olga, "Period", "Today");
    await expectToRead(
      olga,
      "Money at the start $120,995.00 Put in +$500,000.00 Taken out $0.00 Collected +$72,600.55 Lent -$109,000.00",
      "Spent -$10,000.00 Short or over at closes -$5,000.00 Money at the end $569,595.55",
      "Interest collected +$6,600.05 Earned in renewals +$1,000.00 Expenses -$10,000.00",
      "Short at closes -$5,000.00 Profit -$7,399.95",
    );
  });

  await test.step("the dashboard agrees", async () => {
    await openFromMenu(olga, "Home");
    await filterBy(olga, "Period", "Today");
    await expectToRead(
      olga,
      "Today's dues $92,400.55 78% collected · 5 of 6 stops done Paid today $72,600.55 Still due $19,800.00",
      "$5,500.00 Overdue 1 loan $72,600.55 Collected 4 payments $880,005.00 Opening balance",
      "$924,004.50 Outstanding principal 7 loans $1,800.00 Accrued interest",
      "$5,500.00 Promised for today",
      "To principal $66,000.50 To interest $6,600.05 Paid by transfer $22,000.00 Earned in renewals $1,000.00",
      "New loans +$200,000.00 Repaid or renewed -$156,000.50 Closing balance $924,004.50",
    );
    await expect(olga.getByRole("group", { name: "Ana Ruiz" })).toContainText(/Collected.?\$33,000\.00/);
    await expect(olga.getByRole("group", { name: "Luis Mora" })).toContainText(/\$39,600\.55Fell due.?\$53,900\.55/);
  });

  await test.step("the PDF and the CSV agree", async () => {
    await openFromMenu(olga, "Reports");
    await filterBy(olga, "Period", "Today");
    const file = async (name: RegExp) => (await downloadFrom(button(olga, name))).bytes;
    const pdf = await pdfText(await file(/^Collections PDF/));
    expect(pdf).toContain("Total 4 72,600.55 66,000.50 6,600.05");
    expect(pdf).toContain("Ana Ruiz 2 33,000.00 30,000.00 3,000.00");
    expect(pdf).toContain("Luis Mora 2 39,600.55 36,000.50 3,600.05");
    expect(pdf).toContain("Opening balance $880,005.00 Lent $200,000.00 Principal repaid -$66,000.50");
    expect(pdf).toContain("Renewed or already paid -$90,000.00 Closing balance $924,004.50");
    expect(pdf).toContain("in cash $50,600.55 Collected by transfer $22,000.00 Handed over in loans $109,000.00");

    const payments = csvRows((await file(/^Collections CSV/)).toString());
    const columns = ["amount", "toPrincipal", "toInterest", "voidedAmount"];
    expect(columns.map((heading) => columnCents(payments, heading))).toEqual([
      72_600_55, 66_000_50, 6_600_05, 8_800_00,
    ]);
    expect(columnCents(csvRows((await file(/^Loans CSV/)).toString()), "outstandingPrincipal")).toBe(924_004_50);
  });
});
