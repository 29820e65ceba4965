import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { collectionsCsv, collectionsPdf, loansCsv, movementsCsv, statementPdf } from "@/lib/documents/reports";
import { readCollections, readSummary } from "@/lib/documents/reports/collections";
import { addDays } from "@/shared/days";
import { METHODS } from "@/shared/lending";
import { columnCents, pdfPages } from "@/test/support/documents";
import { busyMonth, MARCH, openOffice, rowsOf, textOf, troubledLoan, VOIDED } from "./office";

const month = { range: MARCH };
const withoutScheduled = (summary) =>
  JSON.parse(JSON.stringify(summary, (key, value) => (key === "scheduled" ? undefined : value)));

describe("collections", () => {
  test("paying 50 and 30 and voiding the 50 makes every total 30, with the void in sight", async () => {
    const office = openOffice();
    const loan = office.lend("Ana", { ratePct: "0" });
    office.pay(loan, 50_00, "2026-03-02", VOIDED);
    office.pay(loan, 30_00, "2026-03-03");

    const rows = await rowsOf(collectionsCsv(office.job(), month));
    expect(rows).toMatchObject([
      { date: "2026-03-02", amount: "0.00", status: "Voided", voidedAmount: "50.00", voidReason: "Wrong client" },
      { date: "2026-03-03", amount: "30.00", toPrincipal: "30.00", status: "Valid" },
    ]);
    expect((await readSummary(office.store, month)).totals).toMatchObject({ collected: 30_00, paymentCount: 1 });
    expect(await rowsOf(loansCsv(office.job(), month))).toMatchObject([{ paid: "30.00" }]);
    const pdf = await textOf(collectionsPdf(office.job(), month));
    expect(pdf.match(/Total [\d. ]+\d/g)).toEqual([
      "Total 1 30.00 30.00 0.00",
      "Total 1 30.00 30.00 0.00",
      "Total 30.00 30.00 0.00",
    ]);
    expect(pdf).toContain("COLLECTED $30.00");
    expect(pdf).toContain("Voided: 50.00");
    expect(await textOf(statementPdf(office.job(), { loanId: loan.loan.id }))).toMatch(/PAID \$30\.00.*Voided: 50\.00/);
  });

  test("account for late charges, transfers, renewals, write-offs, refunds and opening amounts", async () => {
    const { office } = busyMonth();
    const pdf = await textOf(collectionsPdf(office.job(), month));
    for (const words of [
      "COLLECTED $1,165.00 PRINCIPAL $1,100.00 INTEREST $20.00 LATE CHARGES $5.00 CREDIT $40.00",
      "Opening balance $800.00 Lent $4,000.00 Principal repaid -$1,100.00 Renewed or already paid -$700.00",
      "Cancelled or forgiven -$1,000.00 Closing balance $2,000.00",
      "Collected in cash $150.00 Collected by transfer $1,015.00 Handed over in loans $3,300.00 Refunded to clients $40.00",
      "Dora 1 1,015.00 1,000.00 10.00 5.00 0.00 Caio 2 150.00 100.00 10.00 0.00 40.00",
      "20 Mar 2026 Write-off Célia 1,100.00 1,000.00 100.00",
    ]) {
      expect(pdf).toContain(words);
    }
    expect(await rowsOf(collectionsCsv(office.job(), month))).toMatchObject([
      { client: "Ana", amount: "110.00", toPrincipal: "100.00", toInterest: "10.00", tender: "Cash", area: "North" },
      { client: "Bruno", amount: "1015.00", toCharges: "5.00", tender: "Transfer", collector: "Dora" },
      { client: "Bruno", amount: "40.00", toCredit: "40.00" },
    ]);
    expect(await rowsOf(loansCsv(office.job(), month))).toMatchObject([
      { client: "Ana", status: "Renewed", alreadyPaid: "220.00", paid: "110.00", renewed: "700.00" },
      { client: "Ana", status: "Overdue", outstandingPrincipal: "2000.00", renewsLoanId: "loan-1" },
      { client: "Bruno", refunded: "40.00", credit: "0.00" },
      { client: "Célia", status: "Written off", writtenOff: "1100.00", balance: "0.00" },
    ]);
  });

  test("narrow to an area's clients or to what one collector took", async () => {
    const { office } = busyMonth();
    const amounts = async (filter) =>
      (await rowsOf(collectionsCsv(office.job(), { ...month, ...filter }))).map((row) => row.amount);
    expect(await amounts({ areaId: "south" })).toEqual(["1015.00", "40.00"]);
    expect(await amounts({ collectorId: "caio" })).toEqual(["110.00", "40.00"]);
    expect(await amounts({ range: { from: "2026-03-02", to: "2026-03-04" } })).toEqual([]);
  });

  test("agree to the cent on screen, in the PDF and in both CSV files, on any book", async () => {
    const day = fc.integer({ min: -15, max: 30 }).map((offset) => addDays(MARCH.from, offset));
    const entry = fc.record({
      kind: fc.constantFrom(
        "payment",
        "payment",
        "payment",
        "opening",
        "renewal",
        "writeOff",
        "discount",
        "cancellation",
      ),
      amount: fc.integer({ min: 1, max: 600_00 }),
      paidOn: day,
      collectorId: fc.constantFrom("caio", "dora"),
      voided: fc.constantFrom({}, {}, VOIDED),
    });
    const loan = fc.record({
      terms: fc.record({ method: fc.constantFrom(...METHODS), startDate: day }),
      areaId: fc.constantFrom("north", "south"),
      entries: fc.array(entry, { maxLength: 5 }),
    });
    const filter = fc.constantFrom({}, { areaId: "north" }, { collectorId: "dora" });

    const agrees = async (loans, ends, narrowing) => {
      const office = openOffice();
      loans.forEach(({ terms, areaId, entries }, index) => {
        const file = office.lend(
          `Client ${index}`,
          { ...terms, lateCharges: { graceDays: 2, fee: { pct: "3" } } },
          { areaId },
        );
        for (const { kind, amount, paidOn, collectorId, voided } of entries.filter(
          (each) => each.paidOn >= terms.startDate,
        )) {
          if (kind === "payment") office.pay(file, amount, paidOn, { collectorId, ...voided });
          else office.record(file, kind, amount, paidOn, voided);
        }
      });
      const [from, to] = [...ends].sort();
      const selection = { range: { from, to }, ...narrowing };
      const screen = await readSummary(office.store, selection);
      const payments = await rowsOf(collectionsCsv(office.job(), selection));
      const { collected, principal, interest, charges, credit } = screen.totals;

      expect(await readCollections(office.store, selection, () => {})).toMatchObject(withoutScheduled(screen));
      expect(
        ["amount", "toPrincipal", "toInterest", "toCharges", "toCredit"].map((heading) =>
          columnCents(payments, heading),
        ),
      ).toEqual([collected, principal, interest, charges, credit]);
      expect(principal + interest + charges + credit).toBe(collected);
      const loanRows = await rowsOf(loansCsv(office.job(), selection));
      const owed = (heading) => columnCents(loanRows, heading);
      expect(owed("outstandingPrincipal")).toBe(screen.balance.closing);
      expect(owed("outstandingPrincipal") + owed("accruedInterest") + owed("charges")).toBe(owed("payoff"));
    };
    await fc.assert(fc.asyncProperty(fc.array(loan, { maxLength: 6 }), fc.tuple(day, day), filter, agrees), {
      seed: 5,
      numRuns: 100,
    });
  });

  test("number their pages, repeat the headings, lose no row and report rising progress", async () => {
    const office = openOffice();
    for (let client = 0; client < 20; client++) {
      const loan = office.lend(`${"Villalobos ".repeat(client % 10)}${client}`);
      for (let day = 1; day <= 8; day++) office.pay(loan, 110_00, addDays(MARCH.from, day));
    }
    const shares = [];
    const pages = await pdfPages(
      (
        await collectionsPdf(
          office.job((share) => shares.push(share)),
          month,
        )
      ).parts[0],
    );

    expect(pages.length).toBeGreaterThan(3);
    pages.forEach((page, index) => {
      expect(page).toContain("Date Receipt Client Collector Amount Principal Interest");
      expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
    });
    expect(new Set(pages.join(" ").match(/K7Q-\d{4}/g)).size).toBe(160);
    expect(pages.at(-1)).toContain("Total 17,600.00 16,000.00 1,600.00");
    const percents = shares.map((share) => Math.round(share * 100));
    expect(percents).toEqual([...percents].sort((one, other) => one - other));
    expect(percents.at(-1)).toBe(100);
  });
});

test("the loans CSV follows moved dates and visits, and shows no arrears on what an opening amount covers", async () => {
  const { office } = troubledLoan();
  const on = async (to) => (await rowsOf(loansCsv(office.job(), { range: { from: MARCH.from, to } })))[0];
  const arrears = { overdueAmount: "120.00", charges: "10.00", missedVisits: "0", promisesBroken: "0" };
  expect(await on("2026-03-07")).toMatchObject({ ...arrears, alreadyPaid: "0.00", balance: "1000.00" });
  expect(await on("2026-03-08")).toMatchObject({ ...arrears, alreadyPaid: "220.00", balance: "780.00" });
  expect(await on(MARCH.to)).toMatchObject({
    nextDueDate: "2026-04-15",
    lastDueDate: "2026-04-20",
    missedVisits: "1",
    promisesBroken: "1",
  });
});

test("the movements CSV holds all that is not a payment, with the money that came in or went out", async () => {
  const { office } = busyMonth();
  const fuel = { kind: "expense", memberId: "caio", day: "2026-03-21", category: "fuel" };
  office.cashEntries.push(
    { kind: "capitalIn", memberId: "olga", day: "2026-03-01", amount: 9_000_00 },
    { kind: "float", memberId: "caio", day: "2026-03-21", amount: 200_00 },
    { ...fuel, amount: 12_50 },
    { ...fuel, amount: 125_00, ...VOIDED },
  );
  const rows = await rowsOf(movementsCsv(office.job(), month));
  expect(rows).toMatchObject([
    { movement: "Money put in", moneyIn: "9000.00" },
    { movement: "Renewal", client: "Ana", amount: "700.00", moneyOut: "0.00" },
    { movement: "Loan made", client: "Ana", amount: "2000.00", moneyOut: "1300.00", member: "Olga" },
    { movement: "Loan made", client: "Bruno" },
    { movement: "Loan made", client: "Célia" },
    { movement: "Refund", moneyOut: "40.00", tender: "Cash" },
    { movement: "Write-off", principal: "1000.00", interest: "100.00", note: "Left town" },
    { movement: "Float", amount: "200.00", moneyOut: "0.00" },
    { movement: "Expense", category: "Fuel", member: "Caio", moneyOut: "12.50" },
    { status: "Voided", amount: "0.00", voidedAmount: "125.00" },
  ]);
  const paidOut = async (filter) =>
    columnCents(await rowsOf(movementsCsv(office.job(), { ...month, ...filter })), "moneyOut");
  expect(await paidOut({})).toBe(3_352_50);
  expect(await paidOut({ collectorId: "caio" })).toBe(12_50);
  expect(await paidOut({ areaId: "south" })).toBe(1_040_00);
});

test("cents are hidden only in a column that has none", async () => {
  const office = openOffice({ hideZeroCents: true });
  office.pay(office.lend("Ana"), 110_00, "2026-03-02");
  office.pay(office.lend("Bruno"), 50_00, "2026-03-02");
  expect(await textOf(collectionsPdf(office.job(), month))).toMatch(/Ana Caio 110 100\.00 10\.00 .* 50 45\.45 4\.55/);
});

test("a member's own language is for their reports, and never for a client's statement", async () => {
  const job = { ...busyMonth().office.job(), language: "es" };
  expect(await textOf(collectionsPdf(job, month))).toMatch(/COBRADO \$\s1\.165,00/);
  expect((await collectionsCsv(job, month)).parts.join("")).toContain("Bruno;1015,00;");
  expect(await textOf(statementPdf(job, { clientId: "Ana" }))).toContain("LENT $3,000.00");
});

test("a CSV in Portuguese opens right in Excel, with no formula", async () => {
  const office = openOffice({ language: "pt" });
  for (const name of ["Silva; Ana", "João", "=1+1", '@SUM(A1)\n"x"']) {
    office.pay(office.lend(name, { principal: 5_000_00, ratePct: "0" }), 1_234_50, "2026-03-31");
  }
  const file = await collectionsCsv(office.job(), month);
  const lines = file.parts.join("").split("\r\n");
  expect(file.name).toBe("Cobrancas-2026-03-01-2026-03-31.csv");
  expect(lines[0]).toMatch(/^\ufeffdate;client;amount;toPrincipal;toInterest;/);
  expect(lines.slice(1, -1).map((line) => line.split(";1234,50;1234,50;0,00;")[0])).toEqual([
    '2026-03-31;"Silva; Ana"',
    "2026-03-31;João",
    `2026-03-31;"'=1+1"`,
    `2026-03-31;"'@SUM(A1)\n""x"""`,
  ]);
});
