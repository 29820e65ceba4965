import { payInto } from "@/dev/loanChanges";
import { paymentsOf, replayFile } from "@/shared/digest";
import { setUpBook } from "@/test/support/book";
import { expectAccessible } from "./support/axe";
import { confirmThat, shownText, stopCards, tap } from "./support/collecting";
import { expect, goOffline, goOnline, test } from "./support/fixtures";

test("payments taken in an area that was lost are held, and the Owner decides them and everything else from one list", async ({
  server,
  openDevice,
}) => {
  const owner = await server.newBusiness();
  const book = await setUpBook(owner);
  const [north, south] = [await book.area("North"), await book.area("South")];
  const ana = await server.addMember(owner, { name: "Ana Ríos", areaIds: [north, south] });
  const anasBook = await setUpBook(ana);
  const lend = async (name: string, areaId: string, count = 10) =>
    book.loan(await book.client(name, { areaId }), { count });
  const [hugo, hilda] = [await lend("Hugo Held", south), await lend("Hilda Held", south)];
  const [mistaken, doubled, overpaid] = [
    await lend("Mila Mistake", north),
    await lend("Dora Double", north),
    await lend("Cris Credit", north, 1),
  ];
  await anasBook.save("payment.requestVoid", {
    loanId: mistaken,
    entryId: await anasBook.pay(mistaken, 500_00),
    reason: "Typed 500 for 50",
  });
  await anasBook.pay(doubled, 110_00, { receiptPrefix: "ANA" });
  await book.pay(doubled, 110_00);
  await book.pay(overpaid, 30_00);
  const [{ id, type, kind, paidAt, createdBy, ...taken }] = paymentsOf(await book.file(overpaid));
  await book.save("payment.take", { ...taken, amount: 1010_00, covers: 1, loanRevision: 0, receiptPrefix: "DSK" });
  await book.save("business.edit", { patch: { tracksCash: true } });
  await anasBook.save("cash.close", { memberId: ana.memberId, day: book.day(-1), lines: [], counted: 75_00 });

  const phone = await openDevice(ana);
  await phone.goto("/route");
  await goOffline(phone);
  await book.save("member.edit", { id: ana.memberId, patch: { areaIds: [north] } });
  for (const name of ["Hugo Held", "Hilda Held"]) {
    await stopCards(phone, name).click();
    await tap(phone, "Pay due");
    await confirmThat(phone, "$110.00");
  }
  await phone.goto(`/loans/${hugo}`);
  await phone.getByRole("tab", { name: "History" }).click();
  await expect(shownText(phone, "This is what the device knows.")).toBeVisible();
  await expect(shownText(phone, /^(Ana Ríos|Olga Owner) · /)).toHaveText([/^Ana Ríos/, /^Olga Owner/]);
  await expectAccessible(phone);
  await phone.goto("/sync-status");
  await expect(shownText(phone, "Waiting to be sent · 2")).toBeVisible();
  await expectAccessible(phone);
  await phone.getByRole("button", { name: "Menu" }).click();
  await phone.getByRole("button", { name: "Sign out" }).click();
  await expect(phone.getByRole("dialog", { name: "Sign out?" })).toContainText("2 changes have not been sent");
  await tap(phone, "Back");
  await goOnline(phone);
  await phone.goto("/sync-status");
  await expect(shownText(phone, "This client is outside your areas.")).toHaveCount(2);
  await expect(shownText(phone, "Held for the Owner to decide")).toHaveCount(2);
  await expectAccessible(phone);

  const desk = await openDevice(owner, { viewport: { width: 1280, height: 1800 } });
  await desk.goto("/decisions");
  const card = (name: string) => desk.getByRole("group", { name });
  const decide = (name: string, action: string) => card(name).getByRole("button", { name: action }).click();
  await expect(card("Held change: Hugo Held")).toContainText(/\$110\.00.*no longer in the areas of Ana Ríos/s);
  await expect(card("Mila Mistake")).toContainText("Typed 500 for 50");
  await expectAccessible(desk);
  await decide("Hugo Held", "Accept");
  await expect(card("Hugo Held")).toHaveCount(0);
  await decide("Hilda Held", "Dismiss");
  await tap(desk, "Dismiss");
  await decide("Mila Mistake", "Void payment");
  await tap(desk, "Void$");
  await decide("Cris Credit", "Refund $30.00");
  await tap(desk, "Refund credit");
  await decide("Dora Double", "They are separate payments");
  await expect(card(":")).toHaveText([/Cash to confirm.*\$75\.00/s]);

  const standing = async (loanId: string) => paymentsOf(await book.file(loanId)).filter(({ voidedAt }) => !voidedAt);
  await expect.poll(async () => (await standing(doubled)).filter(({ keptAt }) => keptAt)).toHaveLength(2);
  expect(await standing(hugo)).toMatchObject([{ amount: 110_00, collectorId: ana.memberId }]);
  expect([await standing(hilda), await standing(mistaken)]).toEqual([[], []]);
  expect(replayFile(await book.file(overpaid))).toMatchObject({ status: "paid", credit: 0 });
  await expect(shownText(phone, "Not accepted · 1")).toBeVisible();
  await expect(shownText(phone, "The Owner dismissed this change.")).toBeVisible();

  const beto = await server.addMember(owner, { name: "Beto Díaz" });
  for (const [index, loanId] of [hilda, mistaken].entries()) {
    const facts = {
      amount: 40_00,
      paidOn: book.today,
      collectorId: beto.memberId,
      receiptPrefix: "BET",
      receiptNo: index + 1,
    };
    await beto.push([payInto(await book.file(loanId), facts, new Date().toISOString())]);
  }
  await desk.getByRole("button", { name: "Accept all" }).click();
  await expect(desk.getByRole("dialog", { name: "2 payments taken by Beto Díaz" })).toContainText("$80.00");
  await tap(desk, "Accept all");
  await expect.poll(async () => [await standing(hilda), await standing(mistaken)].flat()).toHaveLength(2);

  await phone.clock.setSystemTime(Date.now() + 3 * 3_600_000);
  await phone.reload();
  await expect(shownText(phone, "It is 3 hours ahead.")).toBeVisible();

  await decide("Cash to confirm", "Check and confirm");
  await expect(desk).toHaveURL(new RegExp(`/cash\\?.*${book.day(-1)}`));
  await desk.goto("/activity");
  await expect(shownText(desk, "Areas: from North, South to North")).toBeVisible();
  await expectAccessible(desk);
  await desk.getByRole("button", { name: "Person: Everyone" }).click();
  await desk.getByRole("radio", { name: "Ana Ríos" }).click();
  await expect(shownText(desk, /^Ana Ríos · /)).toHaveCount(6);
  await expect(shownText(desk, "Invitation accepted")).toHaveCount(1);
  await expect(shownText(desk, /^Olga Owner · /)).toHaveCount(0);
});
