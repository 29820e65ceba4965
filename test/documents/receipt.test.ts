import { describe, expect, test } from "vitest";
import { printedPaper } from "@/dev/printedPaper";
import { chatLink, smsLink } from "@/lib/documents/draftLinks";
import { safeFileName } from "@/lib/documents/file";
import { slipText } from "@/lib/documents/slipText";
import { voucherSlip } from "@/lib/documents/voucher";
import { USUAL_PRINT_OPTIONS } from "@/lib/printer/choice";
import { slipEscPos } from "@/lib/printer/escPos";
import { RECEIPT_FIELDS } from "@/shared/records";
import { pdfText } from "@/test/support/documents";
import { openOffice, VOIDED } from "./office";

const factsOf = (slip) => Object.fromEntries(slip.sections.flat().map(({ label, value }) => [label, value]));
const INSTALMENTS_OF_25_000 = { principal: 200_000_00, agreedInterest: 50_000_00, fixedTotal: true };

describe("a receipt", () => {
  test("names the instalments covered and what is still due, and reads the same next week", () => {
    const office = openOffice();
    const loan = office.lend("Inés Muñoz", INSTALMENTS_OF_25_000);
    const payment = office.pay(loan, 40_000_00, "2026-03-03");
    const first = office.receipt(loan, payment);

    expect(first.headline.value).toBe("$40,000.00");
    expect(factsOf(first)).toMatchObject({
      Client: "Inés Muñoz",
      Collector: "Caio",
      Principal: "$32,000.00",
      Interest: "$8,000.00",
      "Instalment paid": "1 of 10",
      "Part of instalment": "2 of 10",
      "Still due": "$10,000.00",
      Balance: "$210,000.00",
      "Next instalment": "$25,000.00",
      "Next due date": "4 Mar 2026",
    });

    office.pay(loan, 25_000_00, "2026-03-02");
    office.pay(loan, 90_000_00, "2026-03-10");
    expect(office.receipt(loan, payment)).toEqual(first);
  });

  test("is dated by the business's day, with no hour when it was entered later", () => {
    const office = openOffice();
    const loan = office.lend("Ana");
    const paidAt = "2026-04-01T01:30:00.000Z";
    const dateOf = (paidOn) => factsOf(office.receipt(loan, office.pay(loan, 10_00, paidOn, { paidAt }))).Date;
    expect([dateOf("2026-03-30"), dateOf("2026-03-31")]).toEqual(["30 Mar 2026", "31 Mar 2026, 20:30"]);
  });

  test("accounts for late charges, a transfer and the end of the loan", () => {
    const office = openOffice();
    const loan = office.lend("Ana", { count: 1, lateCharges: { graceDays: 0, fee: { amount: 5_00 } } });
    const facts = factsOf(office.receipt(loan, office.pay(loan, 1_015_00, "2026-03-09", { tender: "transfer" })));
    expect(facts).toMatchObject({
      Interest: "$10.00",
      "Late charges": "$5.00",
      "Paid by": "Transfer",
      Balance: "Paid in full",
    });
    expect(facts).not.toHaveProperty("Next instalment");
  });

  test.each(["en", "es", "pt"])("says the same as a PDF, a printout and a message in %s", async (language) => {
    const office = openOffice({ language, currencySymbol: "R$" });
    const loan = office.lend("Maria da Conceição Muñoz de Albuquerque Fernández y Villalobos");
    const slip = office.receipt(loan, office.pay(loan, 150_00, "2026-03-03", VOIDED));
    const paper = printedPaper(await slipEscPos(slip, office.store.picture, USUAL_PRINT_OPTIONS));
    const printed = paper.lines
      .map(({ text }) => text)
      .join(" ")
      .replace(/ +/g, " ");
    const facts = [slip.headline, ...slip.sections.flat()].map(({ label, value }) => `${label} ${value}`);

    for (const output of [await pdfText(await office.slipPdf(slip)), printed, slipText(slip).replaceAll(": ", " ")]) {
      for (const words of [slip.business, "K7Q-0001", slip.stamp.toUpperCase(), ...facts])
        expect(output).toContain(words);
    }
  });

  test.each(["₡", "₲", "₹", "₱₦€"])("keeps %s and the largest amount whole in its PDF", async (currencySymbol) => {
    const office = openOffice({ currencySymbol, language: "es" });
    const loan = office.lend("Nguyễn", { principal: 99_999_999_999_99, ratePct: "0" });
    const text = await pdfText(
      await office.slipPdf(office.receipt(loan, office.pay(loan, 99_999_999_999_99, "2026-03-02"))),
    );
    expect(text).toContain(`Monto pagado ${currencySymbol} 99.999.999.999,99`);
    expect(text).toContain("Nguyễn");
  });

  test("carries its pictures, and is still made when one is missing or damaged", async () => {
    const office = openOffice({ logoKey: "logo" });
    const loan = office.lend("Ana");
    const slip = office.receipt(loan, office.pay(loan, 110_00, "2026-03-02", { signatureKey: "signature" }));
    const print = async () => printedPaper(await slipEscPos(slip, office.store.picture, USUAL_PRINT_OPTIONS));
    expect(await pdfText(await office.slipPdf(slip))).toContain("Client's signature");
    expect((await print()).pictures).toMatchObject([
      { width: 112, height: 112 },
      { width: 272, height: 112 },
    ]);
    for (const { width, height, blackDots } of (await print()).pictures)
      expect(blackDots / width / height).toBeCloseTo(0.34, 1);

    delete office.pictures.logo;
    office.pictures.signature.bytes = office.pictures.signature.bytes.slice(0, 4);
    expect(await pdfText(await office.slipPdf(slip))).toMatch(/Next due date 3 Mar 2026 Thank you/);
    expect((await print()).pictures).toEqual([]);
  });

  test("follows the template while Premium lasts, and is the standard one after", () => {
    const receiptTemplate = { header: "NIT 900.123", footer: "Dios le pague", hiddenFields: RECEIPT_FIELDS };
    const office = openOffice({ receiptTemplate, logoKey: "logo" });
    const loan = office.lend("Ana");
    const payment = office.pay(loan, 50_00, "2026-03-02", { signatureKey: "signature" });

    const custom = office.receipt(loan, payment);
    expect(custom).toMatchObject({
      header: "NIT 900.123",
      footer: "Dios le pague",
      logoKey: undefined,
      signature: undefined,
    });
    expect(Object.keys(factsOf(custom))).toEqual(["Date", "Client", "Loan", "Paid by"]);

    office.business.premiumUntil = "2026-03-15T00:00:00.000Z";
    const lapsed = office.receipt(loan, payment);
    expect(lapsed).toMatchObject({ header: "", logoKey: "logo", signature: { key: "signature" } });
    expect(factsOf(lapsed).Balance).toBe("$1,050.00");
  });

  test("is stamped as a mistake only until the Owner decides", () => {
    const office = openOffice();
    const loan = office.lend("Ana");
    const marked = office.pay(loan, 50_00, "2026-03-02", { voidRequest: { reason: "Wrong client" } });
    const stamps = [{}, { keptAt: VOIDED.voidedAt }, VOIDED].map(
      (answer) => office.receipt(loan, { ...marked, ...answer }).stamp,
    );
    expect(stamps).toEqual(["Marked as a mistake", undefined, "Voided"]);
  });
});

test("a renewal's slip shows the cash handed over and the new instalments", () => {
  const office = openOffice();
  const old = office.lend("Ana", { principal: 100_000_00, ratePct: "0" });
  const renewal = office.record(old, "renewal", 100_000_00, "2026-03-05");
  const opened = office.lend("Ana", { principal: 500_000_00 }).loan;
  const slip = voucherSlip(office.context(), { client: { name: "Ana" }, terms: old.loan.terms }, renewal, opened);
  expect(slip.headline).toEqual({ label: "Handed to the client", value: "$400,000.00" });
  expect(factsOf(slip)).toMatchObject({
    "New loan": "$500,000.00",
    "Old balance settled": "$100,000.00",
    "Total to repay": "$550,000.00",
    Instalments: "10 · Daily",
    "First instalment": "$55,000.00",
  });
});

test("a chat is addressed only to a number that has its country code, and an SMS to any", () => {
  expect(chatLink("+57 (300) 123-4567", "A & B?")).toBe("whatsapp://send?phone=573001234567&text=A%20%26%20B%3F");
  expect(chatLink("0055 11 91234 5678", "Oi")).toBe("whatsapp://send?phone=5511912345678&text=Oi");
  expect(chatLink("300 123 4567", "Hola")).toBe("whatsapp://send?text=Hola");
  expect(smsLink("300 123 4567", "A & B?")).toBe("sms:3001234567?&body=A%20%26%20B%3F");
});

test("a client's name cannot steer where a file goes", () => {
  expect(safeFileName("Extrato ../../João: <Silva>", "pdf")).toBe("Extrato-Joao-Silva.pdf");
});
