import { replayFile } from "@/shared/digest";
import { setUpBook } from "@/test/support/book";
import { expectAccessible } from "./support/axe";
import { amountField, confirmThat, receiptOn, stopCards, syncedPayments, tap } from "./support/collecting";
import { expect, test } from "./support/fixtures";

test("acceptance 4: a payment takes three taps from the Route, also for a client with two loans", async ({
  server,
  openDevice,
}) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const areaId = await book.area("Centro");
  const collector = await server.addMember(owner, { role: "collector", areaIds: [areaId] });
  const client = await book.client("Inés Muñoz", { areaId });
  const behind = await book.loan(client, { principal: 500_00, startDate: book.day(-3) });
  const onTime = await book.loan(client);
  const page = await openDevice(collector);
  await page.goto("/route");

  await stopCards(page, "Inés Muñoz, $110.00").click();
  await tap(page, "Pay due");
  await tap(page, "Confirm");

  await expect(receiptOn(page)).toContainText("$110.00");
  expect(await syncedPayments(book, onTime, 1)).toMatchObject([
    { amount: 110_00, paidOn: book.today, tender: "cash", collectorId: collector.memberId },
  ]);

  await page.getByRole("button", { name: "Done" }).click();
  await stopCards(page, "Inés Muñoz, $165.00").click();
  await tap(page, "More options");
  await expect(page.getByRole("dialog")).not.toContainText(/Payment date|Taken by|Renew/);
  await tap(page, "One instalment");
  await confirmThat(page, "Pays instalment 1; $110.00 is still due.");
  expect(await syncedPayments(book, behind, 1)).toMatchObject([{ amount: 55_00, covers: 1 }]);
});

test("acceptance 5: 200,000 above the amount due lowers the principal and every later instalment", async ({
  server,
  openDevice,
}) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const terms = {
    principal: 1_000_000_00,
    method: "declining",
    frequency: "weekly",
    ratePct: "2",
    ratePeriod: "week",
    count: 5,
  } as const;
  async function lend(name: string, startDate: string) {
    const client = await book.client(name);
    return { client, loan: await book.loan(client, { ...terms, startDate }) };
  }
  async function expectLoan(loan: string, payments: number, principal: number, instalments: number[]) {
    await syncedPayments(book, loan, payments);
    const state = replayFile(await book.file(loan), book.today);
    expect(state.outstandingPrincipal / 100).toBe(principal);
    expect(state.instalments.map((row) => (row.principalDue + row.interestDue) / 100)).toEqual(instalments);
  }
  const [once, twice, fresh] = [
    await lend("Ana", book.day(-7)),
    await lend("Beto", book.day(-7)),
    await lend("Caro", book.today),
  ];
  await expectLoan(once.loan, 0, 1_000_000, [220_000, 216_000, 212_000, 208_000, 204_000]);
  const page = await openDevice(owner);
  await page.goto("/route");

  await test.step("as one payment", async () => {
    await stopCards(page, "Ana").click();
    await tap(page, "Another amount");
    await amountField(page).fill("420000");
    await expect(page.getByRole("radio", { name: "Lower the principal" })).toBeChecked();
    await confirmThat(
      page,
      "Pays instalment 1; $200,000.00 lowers the principal, later instalments fall to $162,000.00.",
    );
    await expectLoan(once.loan, 1, 600_000, [220_000, 162_000, 159_000, 156_000, 153_000]);
  });

  await test.step("as two", async () => {
    await stopCards(page, "Beto").click();
    await tap(page, "Pay due");
    await confirmThat(page, "Pays instalment 1.");
    await page.getByRole("tab", { name: "Done" }).click();
    await stopCards(page, "Beto").click();
    await tap(page, "Lower the principal");
    await amountField(page).fill("200000");
    await confirmThat(page, "$200,000.00 lowers the principal, later instalments fall to $162,000.00.");
    await expectLoan(twice.loan, 2, 600_000, [220_000, 162_000, 159_000, 156_000, 153_000]);
  });

  await test.step("on a loan made today, from the client's page", async () => {
    await page.goto(`/clients/${fresh.client}`);
    await page.getByRole("button", { name: "Pay", exact: true }).click();
    await tap(page, "Lower the principal");
    await amountField(page).fill("200000");
    await confirmThat(page, "$200,000.00 lowers the principal, later instalments fall to $176,000.00.");
    await expect(page.getByRole("group", { name: "Has paid" })).toContainText("$200,000.00");
    await expectLoan(fresh.loan, 1, 800_000, [176_000, 172_800, 169_600, 166_400, 163_200]);
  });
});

test("Quick Pay's folded options each do what the line before Confirm says", async ({ server, openDevice }) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const luis = await server.addMember(owner, { role: "collector", name: "Luis" });
  const client = await book.client("Ana");
  const loan = await book.loan(client, { startDate: book.day(-3) });
  const page = await openDevice(owner);
  const pay = page.getByRole("button", { name: "Pay", exact: true });
  async function openOptions() {
    await pay.click();
    await tap(page, "More options");
  }
  await page.goto(`/clients/${client}`);

  await test.step("a day finished on paper", async () => {
    await openOptions();
    await expectAccessible(page);
    await page.getByLabel("Payment date").fill(book.day(-2));
    await tap(page, "Taken by");
    await page.getByRole("radio", { name: "Luis" }).click();
    await tap(page, "Pay due");
    await confirmThat(page, "Pays instalment 1.");
  });

  await test.step("interest only, by transfer", async () => {
    await openOptions();
    await tap(page, "Interest only");
    await page.getByRole("radio", { name: "Transfer" }).click();
    await confirmThat(page, "Pays only interest, on instalments 2 and 3; $200.00 is still due.");
  });

  await test.step("three instalments, signed", async () => {
    await openOptions();
    await page.getByRole("group", { name: "Instalments" }).getByRole("button").last().click();
    await page.getByRole("switch", { name: "Client's signature" }).click();
    const pad = page.locator("canvas");
    await expect(pad).toBeInViewport({ ratio: 1 });
    await pad.dragTo(pad, { sourcePosition: { x: 30, y: 30 }, targetPosition: { x: 200, y: 90 }, steps: 5 });
    await confirmThat(page, "Pays instalments 2 to 4.");
  });

  await test.step("the next instalment, early", async () => {
    await pay.click();
    await tap(page, "Next instalment");
    await confirmThat(page, "Pays instalment 5.");
  });

  await test.step("an amount for the next instalments", async () => {
    await pay.click();
    await tap(page, "Another amount");
    await amountField(page).fill("220");
    await page.getByRole("radio", { name: "Next instalment" }).click();
    await confirmThat(page, "Pays instalments 6 and 7.");
  });

  await test.step("principal only", async () => {
    await openOptions();
    await page.getByRole("radio", { name: "Principal only" }).click();
    await tap(page, "Another amount");
    await amountField(page).fill("300.01");
    await expect(page.getByRole("dialog")).toContainText(
      "more than the principal left. The most you can take is $300.00",
    );
    await amountField(page).fill("150");
    await confirmThat(page, "$150.00 lowers the principal, later instalments fall to $55.00.");
  });

  await test.step("renewing opens the loan form", async () => {
    await openOptions();
    await tap(page, "Renew");
    await expect(page).toHaveURL(`/loans/new?renews=${loan}`);
    await page.getByRole("button", { name: "Back" }).click();
  });

  await test.step("paying off", async () => {
    await openOptions();
    await tap(page, "Pay off");
    await confirmThat(page, "Pays off the loan.");
    await expect(page.getByRole("group", { name: "Balance" })).toHaveText(["Balance$0.00"]);
    await expect(pay).toHaveCount(0);
  });

  expect(await syncedPayments(book, loan, 7)).toMatchObject([
    { amount: 110_00, paidOn: book.day(-2), collectorId: luis.memberId },
    {
      amount: 20_00,
      allocation: "interest_first",
      tender: "transfer",
      paidOn: book.today,
      collectorId: owner.memberId,
    },
    { amount: 310_00, covers: 3, tender: "cash", signatureKey: expect.any(String) },
    { amount: 110_00, covers: 1 },
    { amount: 220_00, covers: 2 },
    { amount: 150_00, allocation: "principal_only" },
    { amount: 150_00, receipt: { balance: 0 } },
  ]);
});
