import { setUpBook } from "@/test/support/book";
import { expectAccessible } from "./support/axe";
import { receiptOn, stopCards } from "./support/collecting";
import { button, expectToRead, filterBy } from "./support/figures";
import { expect, test } from "./support/fixtures";

test("Home grows from empty to figures that filter, answer a touch and open their lists", async ({
  server,
  openDevice,
}) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const page = await openDevice(owner);
  await expect(button(page, "Add your first client")).toBeVisible();
  await expect(button(page, "Import a spreadsheet")).toBeVisible();

  const [north, south] = [await book.area("North"), await book.area("South")];
  const ana = await server.addMember(owner, { role: "collector", name: "Ana Ruiz", areaIds: [north] });
  const ines = await book.client("Inés", { areaId: north });
  await expectToRead(page, "No loans yet");
  const loan = await book.loan(ines, { startDate: book.day(-4) });
  await book.pay(loan, 110_00, { paidOn: book.day(-3), collectorId: ana.memberId });
  await book.pay(loan, 55_00, { collectorId: ana.memberId });
  await book.loan(await book.client("Bruno", { areaId: south }), { principal: 150_00, startDate: book.day(-40) });
  await expectToRead(
    page,
    "Today's dues $495.00",
    "$330.00 Overdue 2 loans",
    "$150.00 Opening balance",
    "15% Over 30 days late",
  );

  await test.step("each chart answers a touch", async () => {
    const touch = async (name: string | RegExp, across: number, down = 0.5) => {
      const chart = page.getByRole("img", { name });
      const { width, height } = await chart.boundingBox();
      await chart.click({ position: { x: width * across, y: height * down } });
    };
    await filterBy(page, "Period", "Last 7 days");
    await expect(page.getByRole("img", { name: "To interest: 9.1%" }).locator("svg path").first()).toBeVisible();
    await expectAccessible(page);
    await touch(/^To interest/, 0.9);
    await expect(page.getByRole("img", { name: "To principal: 90.9%" })).toBeVisible();

    await touch("Arrears by age", 0.58);
    await expectToRead(page, "$165.00 31 to 60 days late · 1 loan");
    await button(page, /^Arrears.*previous bar/).press("Enter");
    await expectToRead(page, "$0.00 8 to 30 days late · 0 loans");

    await touch("Collected per day", 0.58);
    await button(page, /^\$110\.00.*1 payment/).click();
    await button(page, /^Inés/).click();
    await expect(receiptOn(page)).toContainText("$110.00");
    await button(page, "Done").click();
    await button(page, "Back").click();
  });

  await test.step("a filter holds for the figures and their lists", async () => {
    await filterBy(page, "Area", "South");
    await button(page, /^\$165\.00 Overdue 1 loan/).click();
    await expectToRead(page, "$165.00 1 item", "South Bruno 0 of 10 paid · 39 days late $165.00");
    await button(page, "Back").click();
    await filterBy(page, "Area", "All areas");
    await filterBy(page, "Collector", "Ana Ruiz");
    await expectToRead(page, "Today's dues $330.00", "$850.00 Outstanding principal 1 loan");
  });

  await test.step("a collector sees their own day, one tap from the Route", async () => {
    const phone = await openDevice(ana);
    await expectToRead(
      phone,
      "Today's dues $330.00",
      "Paid today $55.00 Still due $275.00",
      "$165.00 Collected 2 payments",
    );
    await expect(button(phone, "Outstanding principal")).toBeHidden();
    await button(phone, "Open the route").click();
    await phone.getByRole("tab", { name: "Done" }).click();
    await expect(stopCards(phone)).toHaveText([/Inés/]);
  });
});
