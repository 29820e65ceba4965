// The ways in which lenders write down what is paid. The people are invented.
import { expect, test } from "vitest";
import { lines, understand } from "./books";

/** Loans of 1,200 in 12 weekly instalments of 100, with these columns added. */
const book = (headings: string, ...rows: string[]) =>
  lines(
    `Name,Principal,Total,Instalments,Frequency,Date,${headings}`,
    ...rows.map((row, index) => `Ana ${index},1000,1200,12,weekly,2026-01-05,${row}`),
  );
const paidIn = async (file: string, answers = {}) =>
  (await understand(file, answers)).loans.map((loan) => loan.paid / 100);

test.each([
  "Abono 1,Abono 2,Abono 3",
  "Sem1,Sem2,Sem3",
  "1st payment,2nd payment,3rd payment",
  "12/01/2026,19/01/2026,26/01/2026",
  "jan/26,fev/26,mar/26",
  "Principal paid,Penalty,Interest paid",
])("the columns %s are added up once the user agrees", async (headings) => {
  const file = book(headings, "100,,150.50", ",,");
  expect((await understand(file)).open).toEqual(["payments"]);
  expect(await paidIn(file, { payments: "addUp" })).toEqual([250.5, 0]);
  expect(await paidIn(file, { payments: "leaveOut" })).toEqual([0, 0]);
});

test("a tick is an instalment, and a cross is asked about", async () => {
  const file = book("1,2,3", "✓,x,ok", "100,x,50", "100,soon,");
  expect((await understand(file)).open).toEqual(["payments", "cross"]);
  expect(await paidIn(file, { payments: "addUp", cross: "missed" })).toEqual([200, 150]);
  expect(await understand(file, { payments: "addUp", cross: "instalmentPaid" })).toMatchObject({
    loans: [{ paid: 300_00 }],
    problems: ["3 payment7 marksAmongAmounts", "4 payment7 notAmount"],
  });
});

test("ticks under unknown headings are not passed over", async () => {
  expect((await understand(book("Lun,Vie", "ok,ok"))).open).toEqual(["progress"]);
});

test("instalments left are taken from the count", async () => {
  expect(await understand(book("Cuotas pendientes", "5", "0", "13"))).toMatchObject({
    loans: [{ paid: 700_00 }, { paid: 1200_00 }],
    problems: ["4 leftCount overCount"],
  });
  expect((await understand(book("Cuotas pendientes", ""))).problems).toEqual(["2 leftCount empty"]);
});

test("two columns that disagree on what is paid make a bad row", async () => {
  expect((await understand(book("Paid,Instalments paid", "450,5", "100,5"))).problems).toEqual([
    "3 paid countDisagrees",
  ]);
  const ofPrincipal = book("Principal paid,Interest paid,Balance", "500,100,500");
  expect((await understand(ofPrincipal, { payments: "addUp" })).problems).toEqual(["2 balance balanceDisagrees"]);
});

test('an "Abono" that could be the instalment is asked about, unless a balance bears it out', async () => {
  const noCount = lines("Cliente,Fecha,Préstamo,Total,Cobro,Abono", "Ana,2026-01-05,2000,2800,semanal,200");
  expect((await understand(noCount, { count: "14" })).open).toEqual(["progress"]);
  const [head, row] = ["Cliente,Fecha,Préstamo,%,Cuotas,Cobro,Abono", "Ana,2026-01-05,500,20,4,semanal,200"];
  expect((await understand(lines(head, row), { ratePeriod: "loan" })).open).toEqual(["progress"]);
  expect((await understand(lines(`${head},Saldo`, `${row},400`), { ratePeriod: "loan" })).loans).toMatchObject([
    { total: 600_00, paid: 200_00 },
  ]);
});

test.each([
  ["Réditos;Cuotas", "RD$300;8/13", { terms: { count: 13 }, total: 1300_00, paid: 800_00 }],
  ["Parcelamento;Pagas", "10x de R$ 130,00;6", { terms: { count: 10 }, total: 1300_00, paid: 780_00 }],
  ["Parcelas;Pagas", "20x60;3", { terms: { count: 20 }, total: 1200_00, paid: 180_00 }],
  ["INTERES S/.;N° CUOTAS;A CUENTA", "S/. 60.00;10;S/. 45.00", { total: 1060_00, paid: 45_00 }],
  ["Juros a.m.;Parcelas;Parcela;Recebido", "8%;3;413,33;413,33", { total: 1240_00, paid: 413_33 }],
])("%s over %s needs no help", async (headings, row, loan) => {
  const file = lines(`Cliente;Capital;Fecha;Periodo;${headings}`, `Ana;1000;2025-01-06;mensual;${row}`);
  expect(await understand(file)).toMatchObject({ open: [], problems: [], loans: [loan] });
});
