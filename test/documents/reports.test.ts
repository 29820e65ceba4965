import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { collectionsCsv, collectionsPdf, loansCsv, routeSheetPdf, statementPdf } from "@/lib/documents/reports";
import { readCollections, readSummary } from "@/lib/documents/reports/collections";
import { simulationMessage, simulationReport } from "@/lib/documents/reports/simulation";
import { slipText } from "@/lib/documents/slipText";
import { addDays } from "@/shared/days";
import { buildSchedule, METHODS, NO_HOLIDAYS } from "@/shared/lending";
import { columnCents, csvRows, pdfPages, pdfText } from "@/test/support/documents";
import { MARCH, openOffice, VOIDED } from "./office";

const month = { range: MARCH };
const withoutScheduled = (summary) =>
  JSON.parse(JSON.stringify(summary, (key, value) => (key === "scheduled" ? undefined : value)));
const textOf = async (file) => pdfText((await file).parts[0]);
const rowsOf = async (file) => csvRows((await file).parts.join(""));

/** Every kind of movement. Each loan is 1,000.00 in ten daily instalments of 110.00 unless it says otherwise. */
function busyMonth() {
  const office = openOffice();
  const brought = office.lend("Ana", { startDate: "2026-02-26" });
  office.record(brought, "opening", 220_00, "2026-02-28");
  office.pay(brought, 110_00, "2026-03-01");
  office.record(brought, "renewal", 700_00, "2026-03-01");
  office.lend("Ana", { principal: 2_000_00 }).loan.renews = { loanId: brought.loan.id, balance: 700_00 };

  const late = office.lend(
    "Bruno",
    { count: 1, lateCharges: { graceDays: 0, fee: { amount: 5_00 } } },
    { areaId: "south" },
  );
  office.pay(late, 1_015_00, "2026-03-05", { collectorId: "dora", tender: "transfer" });
  office.pay(late, 40_00, "2026-03-05");
  office.record(late, "refund", 40_00, "2026-03-06", { memberId: "olga", tender: "cash" });

  const lost = office.lend("Célia");
  office.record(lost, "writeOff", 1_100_00, "2026-03-20");
  return { office, late };
}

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
      { client: "Ana", status: "Paid", alreadyPaid: "220.00", paid: "110.00", renewed: "700.00" },
      { client: "Ana", status: "Overdue", outstandingPrincipal: "2000.00", renewsLoanId: "loan-1" },
      { client: "Bruno", refunded: "40.00", credit: "0.00" },
      { client: "Célia", writtenOff: "1100.00", balance: "0.00" },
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
      expect(columnCents(await rowsOf(loansCsv(office.job(), selection)), "outstandingPrincipal")).toBe(
        screen.balance.closing,
      );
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

describe("a statement", () => {
  test("of a loan follows its principal down, and shows charges, credit and the refund", async () => {
    const { office, late } = busyMonth();
    const text = await textOf(statementPdf(office.job(), { loanId: late.loan.id }));
    expect(text).toContain("K7Q-0002 · Transfer 1,015.00 1,000.00 10.00 5.00 0.00 0.00");
    expect(text).toContain("K7Q-0003 40.00 0.00 0.00 0.00 40.00 0.00 6 Mar 2026 Refund 40.00");
    expect(text).toContain("1 2 Mar 2026 1,000.00 10.00 1,010.00 1,010.00 Paid");
  });

  test("of a client holds each of their loans and nobody else's", async () => {
    const text = await textOf(statementPdf(busyMonth().office.job(), { clientId: "Ana" }));
    expect(text).toContain("LENT $3,000.00 PAID $110.00 DUE NOW $2,200.00 BALANCE $2,200.00");
    expect(text).toMatch(/Loan of \$2,000\.00.*Old balance settled \$700\.00.*Loan of \$1,000\.00/);
    expect(text).toContain("Already paid 220.00 200.00 20.00 800.00");
    expect(text).toContain("Renewal 700.00 700.00 0.00 0.00");
    expect(text).not.toContain("Bruno");
  });
});

test("the route sheet lists one collector's stops in order, with what each owes", async () => {
  const office = openOffice();
  office.lend("Zoe", { startDate: "2026-03-29" }, { addressText: "Calle 4\n# 12", phone: "300 111" });
  office.pay(office.lend("Ana", { startDate: "2026-03-30" }), 60_00, "2026-03-31");
  office.lend("Bruno", {}, { areaId: "south" });
  const text = await textOf(routeSheetPdf(office.job(), "caio"));
  expect(text).toContain("STOPS 2 TO COLLECT $330.00 COLLECTED $60.00");
  expect(text).toContain("1 Zoe Calle 4 # 12 300 111 1 1,100.00 220.00 2 Ana 1,040.00 110.00 60.00 Total");
});

test("a simulation gives its schedule as a PDF, and a long one stays short as a message", async () => {
  const office = openOffice();
  const quote = { principal: 1_200_00, ratePct: "12", ratePeriod: "year", method: "compound", frequency: "monthly" };
  const simulate = (count) => {
    const terms = { ...quote, count, startDate: "2026-03-31", skipHolidays: false };
    return { terms, schedule: buildSchedule(terms, NO_HOLIDAYS) };
  };
  const message = (count) => slipText(simulationMessage(office.context(), simulate(count)));
  const pdf = await textOf(office.job().draw(simulationReport(office.context(), simulate(12)), () => {}));
  expect(pdf).toContain("FIRST INSTALMENT $106.62");
  expect(pdf).toContain("1 30 Apr 2026 94.62 12.00 106.62");
  expect(message(12)).toContain("Instalment 11 · 28 Feb 2027: $106.62");
  expect(message(360).match(/^Instalment \d+/gm)).toEqual([1, 2, 3, 360].map((seq) => `Instalment ${seq}`));
});
