import { describe, expect, test } from "vitest";
import { routeSheetPdf, statementPdf } from "@/lib/documents/reports";
import { simulationMessage, simulationReport } from "@/lib/documents/reports/simulation";
import { slipText } from "@/lib/documents/slipText";
import { buildSchedule, NO_HOLIDAYS } from "@/shared/lending";
import { busyMonth, openOffice, textOf, troubledLoan } from "./office";

describe("a statement", () => {
  test("of a loan follows its principal down, and shows charges, credit and the refund", async () => {
    const { office, late } = busyMonth();
    const text = await textOf(statementPdf(office.job(), { loanId: late.loan.id }));
    expect(text).toContain("K7Q-0002 · Transfer 1,015.00 1,000.00 10.00 5.00 0.00 0.00");
    expect(text).toContain("K7Q-0003 40.00 0.00 0.00 0.00 40.00 0.00 0.00 6 Mar 2026 Refund 40.00");
    expect(text).toContain("1 2 Mar 2026 1,000.00 10.00 1,010.00 1,010.00 Paid");
  });

  test("of a client holds each of their loans and nobody else's", async () => {
    const text = await textOf(statementPdf(busyMonth().office.job(), { clientId: "Ana" }));
    expect(text).toContain("LENT $3,000.00 PAID $330.00 DUE NOW $2,200.00 BALANCE $2,200.00");
    expect(text).toMatch(/Loan of \$2,000\.00.*Old balance settled \$700\.00.*Loan of \$1,000\.00/);
    expect(text).toContain("Already paid 220.00 200.00 20.00 800.00");
    expect(text).toContain("Renewal 700.00 700.00 0.00 0.00");
    expect(text).toContain("Status Renewed");
    expect(text).not.toContain("Bruno");
  });

  test("adds up to its balance, and tells of visits and moved dates but not of a collector's notes", async () => {
    const { office, loanId } = troubledLoan();
    const text = await textOf(statementPdf(office.job(), { loanId }));
    expect(text).toContain("PAID $330.00 DUE NOW $115.00 BALANCE $775.00");
    expect(text).toContain(
      "Lent $1,000.00 Interest $100.00 Late charges $10.00 Payments -$110.00 Already paid -$220.00 Charges waived -$5.00 Balance $775.00",
    );
    expect(text).toContain("K7Q-0001 110.00 100.00 10.00 0.00 700.00 780.00");
    expect(text).toContain("5 Mar 2026 Due dates moved, starting with instalment 5 to 15 Apr 2026");
    expect(text).toContain("No money · Promised $50.00 for 12 Mar 2026 · Broken");
    expect(text).not.toContain("rude");
  });

  test("does not call a written-off loan or its instalments paid", async () => {
    const text = await textOf(statementPdf(busyMonth().office.job(), { clientId: "Célia" }));
    expect(text).toContain("Write-off -$1,100.00 Balance $0.00 Where it stands Status Written off");
    expect(text).not.toContain("Paid");
  });
});

test("the route sheet lists everyone's stops or one collector's, in order, with what each owes", async () => {
  const office = openOffice();
  office.lend("Zoe", { startDate: "2026-03-29" }, { addressText: "Calle 4\n# 12", phone: "300 111" });
  office.pay(office.lend("Ana", { startDate: "2026-03-30" }), 60_00, "2026-03-31");
  office.visit(office.lend("Bruno", {}, { areaId: "south" }), "2026-03-31", "notHome");
  office.lend("Bruno", { principal: 500_00 });
  expect(await textOf(routeSheetPdf(office.job()))).toMatch(
    /3 Bruno Loan of 1,000.00, 1 Mar 2026 Not home South .* 3 Bruno Loan of 500.00/,
  );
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
