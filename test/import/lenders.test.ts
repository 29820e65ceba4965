// Books as lenders keep them. The people in them are invented.
import { expect, test } from "vitest";
import { lines, understand } from "./books";

test("a weekly book from Mexico needs no help, and its guarantors go to the notes", async () => {
  const { rows, open, problems } = await understand(
    lines(
      "ID,Nombre(s),Apellido Paterno,Apellido Materno,Aval,Tel. aval,Fecha de entrega,Monto,Plazo,Pago semanal,Semanas pagadas",
      '1,Lupe,Ríos,Mar,Pedro Sol,5555550101,23/2/2026,"$5,000.00",14 semanas,$500.00,4/14',
      '2,Lupe,Ríos,Mar,Pedro Sol,N/A,2/3/2026,"$3,000.00",14 semanas,$300.00,3 de 14',
    ),
  );
  expect([open, problems]).toEqual([[], []]);
  expect(rows[1].client).toBe(rows[0].client);
  expect(rows[0].client).toMatchObject({
    name: "Lupe Ríos Mar",
    idNumber: undefined,
    notes: "ID: 1\nAval: Pedro Sol\nTel. aval: 5555550101\nID: 2",
  });
  expect(rows.map((row) => row.loan)).toMatchObject([
    { terms: { count: 14, frequency: "weekly" }, total: 7000_00, paid: 2000_00, overdue: 0 },
    { total: 4200_00, paid: 900_00, overdue: 0 },
  ]);
});

test('"Abono" is the instalment where it makes up the total, and otherwise what is paid', async () => {
  const head = "Nombre,Capital,Total,Cuotas,Cobro,Fecha,Abono";
  const row = "Ana,1000,1200,12,semanal,2026-01-05";
  expect((await understand(lines(`${head},Saldo`, `${row},100,700`))).loans).toMatchObject([{ paid: 500_00 }]);
  expect((await understand(lines(head, `${row},300`))).loans).toMatchObject([{ paid: 300_00 }]);
  expect((await understand(lines(head, `${row},100`))).open).toEqual(["progress"]);
});

test("a term gives the number of instalments only where there is no doubt", async () => {
  const file = (heading: string, ...terms: string[]) =>
    lines(`Name,Principal,Total,Date,${heading},Repayment`, ...terms.map((term) => `Ana,100,120,2026-01-05,${term}`));
  const { loans, problems, open } = await understand(
    file("Duration", "28 days,weekly", "8 weeks,fortnightly", "6 months,monthly", "3 months,weekly", "1 month,daily"),
  );
  expect(loans.map((loan) => loan.terms.count)).toEqual([4, 4, 6]);
  expect([open, problems]).toEqual([[], ["5 term unevenTerm", "6 term unevenTerm"]]);

  expect((await understand(file("Term", "28,weekly"))).open).toEqual(["termUnit"]);
  expect((await understand(file("Term", "28,weekly"), { termUnit: "days" })).loans[0].terms.count).toBe(4);
  expect((await understand(file("Term (days)", "28,weekly"))).loans[0].terms.count).toBe(4);
});

test("a month's interest beside a monthly rate is not taken for the whole loan's", async () => {
  const file = lines(
    "Deudor;Fecha;Capital;Interés mensual;Valor interés;Plazo (meses);Meses pagados",
    "Ana;15/01/2026;$ 2.000.000;5%;$ 100.000;12;2",
  );
  expect((await understand(file, { frequency: "monthly" })).open).toEqual(["method"]);
  expect((await understand(file, { frequency: "monthly", method: "interest_only" })).loans).toMatchObject([
    { total: 3_200_000_00, paid: 200_000_00, overdue: 0 },
  ]);
});

test("a rate and an instalment show the method, and a formula's lost cent leaves nobody overdue", async () => {
  const { loans, problems } = await understand(
    lines(
      "Nome;Data;Valor;Juros (% a.m.);Parcelas;Parcela mensal;1º Vencimento;Valor recebido",
      "Ana;15/12/2025;1.000,00;10%;6;229,61;20/01/2026;688,82",
      "Bia;15/12/2025;1.000,00;10%;6;229,61;20/01/2026;1.377,66",
      "Cida;15/12/2025;1.000,00;10%;6;229,61;20/01/2026;688,00",
      "Duda;15/12/2025;1.000,00;10%;5;300,00;20/01/2026;899,99",
      "Eva;15/12/2025;1.000,00;10%;6;100,00;20/01/2026;300,00",
    ),
  );
  expect(problems).toEqual([]);
  expect(loans[0].dueDates[0]).toBe("2026-01-20");
  expect(loans).toMatchObject([
    { terms: { method: "compound", ratePct: "10" }, total: 1377_64, paid: 688_83, evenedBy: 1, overdue: 0 },
    { paid: 1377_64, evenedBy: -2 },
    { paid: 688_00, overdue: 83 },
    { terms: { method: "flat", fixedTotal: true }, total: 1500_00, paid: 899_99, overdue: 1 },
    { terms: { method: "interest_only" }, total: 1600_00, overdue: 0 },
  ]);
});

test("the instalment that the lender rounded to is the one that Ronda asks for", async () => {
  const { loans } = await understand(
    lines("Cliente,Capital,Total,Cuota diaria,Fecha,Abonos", "Ana,350000,420000,16200,2026-03-19,162000"),
  );
  expect(loans).toMatchObject([
    { terms: { count: 26 }, instalment: 16_200_00, total: 420_000_00, paid: 162_000_00, overdue: 0 },
  ]);
});

test("loans of one payment take a typed count and rate, and those marked as paid owe nothing", async () => {
  const file = lines(
    "CLIENTE;DATA;VALOR;VENCIMENTO;PAGO?",
    "Zé;25/01/2026;R$ 500,00;25/02/2026;Não",
    "Cida;25/01/2026;R$ 1.000,00;09/02/2026;Sim",
  );
  expect((await understand(file)).open).toEqual(["count"]);
  expect((await understand(file, { count: "1" })).open).toEqual(["rate"]);
  const answers = { count: "1", rate: "30", ratePeriod: "month", method: "flat" } as const;
  expect((await understand(file, answers)).open).toEqual(["markedRepaid"]);
  expect((await understand(file, { ...answers, markedRepaid: "repaid" })).loans).toMatchObject([
    { dueDates: ["2026-02-25"], total: 650_00, overdue: 650_00 },
    { dueDates: ["2026-02-09"], total: 1150_00, paid: 1150_00 },
  ]);
  expect((await understand(file, { ...answers, markedRepaid: "stillOwed" })).loans[1].paid).toBe(0);
});

test("the accounting format's dash is a balance of nothing, and rows made ready for later are skipped", async () => {
  const { rows, open, problems } = await understand(
    lines(
      "Nombre;Cel;Capital;%;Total;Cuotas;Modalidad;Fecha;Abonos;Saldo;Estado",
      "Ana;;$ 100,00;20%;$ 120,00;4;Semanal;15/01/2026;; $ -   ;",
      "Bea;3105550101;;20%; $ -   ;4;Semanal;;; $ -   ;CANCELADO",
      ";;;20%; $ -   ;4;Semanal;;; $ -   ;CANCELADO",
    ),
  );
  expect([open, problems]).toEqual([[], []]);
  expect(rows).toMatchObject([{ loan: { paid: 120_00 } }, { client: { name: "Bea" } }]);
  expect(rows[1].loan).toBeUndefined();
});
