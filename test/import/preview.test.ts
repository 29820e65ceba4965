import { describe, expect, test } from "vitest";
import { rowsThatFit } from "@/lib/import/room";
import { lines, understand } from "./books";

const HEAD = "Name,Principal,Total,Instalments,Frequency,Start date";

describe("nothing is guessed", () => {
  test("day order and decimal mark are asked for when no cell settles them", async () => {
    const file = lines(HEAD, "Ana,500.000,600.000,4,weekly,03/02/2026");
    expect((await understand(file)).open).toEqual(["dateOrder", "decimalMark"]);
    expect((await understand(file, { dateOrder: "dayFirst", decimalMark: "," })).loans[0].terms).toMatchObject({
      principal: 500_000_00,
      startDate: "2026-02-03",
    });
    expect((await understand(file, { dateOrder: "monthFirst", decimalMark: "." })).loans[0].terms).toMatchObject({
      principal: 500_00,
      startDate: "2026-03-02",
    });

    const settled = await understand(lines(file, "Bea,900.000,1.080.000,4,weekly,02/13/2026"));
    expect(settled.open).toEqual([]);
    expect(settled.loans[0].terms).toMatchObject({ principal: 500_000_00, startDate: "2026-03-02" });
    expect(
      (await understand(lines(file, "Bea,1,2,4,weekly,02/13/2026", "Cris,1,2,4,weekly,13/02/2026"))).open,
    ).toContain("dateOrder");
  });

  test("quincenal is not taken for every 14 days", async () => {
    const file = lines(HEAD, "Ana,300,360,3,Quincenal,2026-02-10");
    const datesBy = async (halfMonthly) => (await understand(file, { halfMonthly })).loans[0].dueDates;
    expect((await understand(file)).open).toEqual(["halfMonthly"]);
    expect(await datesBy("fifteenthAndLast")).toEqual(["2026-02-15", "2026-02-28", "2026-03-15"]);
    expect(await datesBy("every15Days")).toEqual(["2026-02-25", "2026-03-12", "2026-03-27"]);
    expect(await datesBy("every14Days")).toEqual(["2026-02-24", "2026-03-10", "2026-03-24"]);
  });

  test("a bare rate leaves its scale, its period, the method and the meaning of the balance open", async () => {
    const file = lines("Nombre,Capital,Interés,Cuotas,Fecha,Saldo", "Ana,1000,0.1,4,2026-01-05,500");
    const answers = { frequency: "monthly", rateScale: "fraction", ratePeriod: "month", method: "declining" } as const;
    expect((await understand(file)).open).toEqual(["frequency", "rateScale", "ratePeriod"]);
    expect((await understand(file, { ...answers, method: undefined })).open).toEqual(["method", "balanceIs"]);
    // Instalments of 350, 325, 300 and 275.
    expect((await understand(file, { ...answers, balanceIs: "principal" })).loans).toMatchObject([
      { total: 1250_00, paid: 675_00 },
    ]);
    expect((await understand(file, { ...answers, balanceIs: "everything" })).loans).toMatchObject([
      { total: 1250_00, paid: 750_00 },
    ]);
  });

  test("figures under an unknown heading may be what is paid, and a needed column is named", async () => {
    expect((await understand(lines(`${HEAD},Lleva`, "Ana,100,120,4,weekly,2026-01-05,60"))).open).toEqual(["progress"]);
    expect((await understand(lines(`${HEAD},Abono,Abono`, "Ana,100,120,4,weekly,2026-01-05,30,30"))).open).toEqual([
      "progress",
    ]);
    expect((await understand(lines("Who,Principal", "Ana,100"))).missing).toEqual(["name", "startDate"]);
  });
});

test("every way of stating interest and progress gives the same loan", async () => {
  for (const [interest, sum] of [
    ["Total a pagar", 1200],
    ["Intereses", 200],
    ["Valor cuota", 100],
    ["Interés", "20%"],
  ]) {
    for (const [progress, figure] of [
      ["Abonado", 300],
      ["Cuotas pagadas", 3],
      ["Saldo", 900],
    ]) {
      const file = lines(
        `Nombre,Capital,${interest},Cuotas,Frecuencia,Fecha,${progress}`,
        `Ana,1000,${sum},12,semanal,2026-02-24,${figure}`,
      );
      const { loans } = await understand(file, { ratePeriod: "loan" });
      expect(loans, file).toMatchObject([
        { terms: { agreedInterest: 200_00, fixedTotal: true }, paid: 300_00, overdue: 100_00, daysLate: 6 },
      ]);
    }
  }
});

test("rest days and past holidays do not show as arrears", async () => {
  const file = lines(`${HEAD},Instalments paid`, "Ana,200,240,24,daily,2026-03-16,10");
  expect((await understand(file)).loans[0].overdue).toBe(30_00);
  expect(
    (await understand(file, {}, { calendar: { restWeekdays: [7], holidays: ["2026-03-23"] } })).loans[0].overdue,
  ).toBe(0);
});

test("each bad row has its number, column and cause, and the good ones stand", async () => {
  const { problems, rows } = await understand(
    lines(
      "My book",
      `${HEAD},Paid,Balance,Instalment,ID number`,
      "Total Gas Ltda,100,120,4,weekly,2026-01-05,30,90,30,77",
      ",x,120,0,often,2026-02-30",
      "",
      "Bea,100,90,4,weekly,2026-01-05",
      "Cris,100,120,4,weekly,2026-01-05,130",
      "Dani,100,120,4,weekly,2026-01-05,30,50",
      "Eva,100,120,4,weekly,2026-01-05,,,45",
      "Fer,100,120,4,weekly,2026-12-05,30",
      "NORTH SIDE",
      "Gil,100,120,4,weekly,2026-01-05,,,,1.23457E+11",
      "Hugo,100,120,4,weekly,2026-01-05,,,,0077",
      "Paz, Inés,100,120,4,weekly,2026-01-05,30,90,30,88",
    ),
  );
  expect(rows.map((row) => row.client.name)).toEqual(["Total Gas Ltda"]);
  expect(problems).toEqual([
    ...["name empty", "principal notAmount", "count notCount", "frequency notFrequency", "startDate notDate"].map(
      (text) => `4 ${text}`,
    ),
    "6 total belowPrincipal",
    "7 paid overTotal",
    "8 balance balanceDisagrees",
    "9 instalment instalmentDisagrees",
    "10 startDate paidBeforeStart",
    "11 name nameOnly",
    "12 idNumber lostDigits",
    "13 idNumber idOfAnother",
    "14 name extraCells",
  ]);
});

test("rows of one person make one client, and namesakes stay apart", async () => {
  const typedIn = { id: "typed-in", name: "Beto Díaz", phone: "+57 310 555 0199" };
  const { rows, problems } = await understand(
    lines(
      "Name,ID number,Phone,Notes",
      "Ana Paz,,3105550101,Corner shop",
      "PAZ ANA,01.234,,Mornings",
      "Ana María Paz,1234,,",
      "Ana Paz,,3105550102,",
      "Ana Paz,,,",
      "beto diaz,,3105550199,",
      "Cris Sol,0,,",
      "Dani Mar,0,,",
    ),
    {},
    { clients: new Map([[typedIn.id, typedIn]]) },
  );
  const clients = [...new Set(rows.map((row) => row.client))];
  expect(rows.map((row) => clients.indexOf(row.client))).toEqual([0, 0, 0, 1, 2, 3, 4]);
  expect(clients[0]).toMatchObject({ idNumber: "01.234", phone: "3105550101", notes: "Corner shop\nMornings" });
  expect(clients[2]).toMatchObject({ id: "typed-in", isNew: false });
  expect(problems).toEqual(["6 name whichClient"]);
});

test("a loan that was typed in by hand is recognised, once", async () => {
  const row = "Ana,100,120,4,weekly,2026-01-05";
  const book = {
    clients: new Map([["ana", { id: "ana", name: "Ana" }]]),
    loans: [{ id: "typed-in", clientId: "ana", principal: 100_00, startDate: "2026-01-05", frequency: "weekly" }],
  };
  expect((await understand(lines(HEAD, row, row), {}, book)).rows).toMatchObject([
    { isNew: false },
    { isNew: true, loan: { sameAsRow: 2 } },
  ]);
});

test("the free plan takes rows from the top, and a repaid loan takes no room", async () => {
  const row = (name: string, paid: number) => `${name},100,120,4,weekly,2026-01-05,${paid}`;
  const { rows } = await understand(
    lines(`${HEAD},Paid`, row("Ana", 120), row("Ana", 0), row("Bea", 0), row("Cris", 0)),
  );
  expect(rowsThatFit(rows, { clients: 9, loans: 1 })).toHaveLength(2);
  expect(rowsThatFit(rows, { clients: 2, loans: 9 })).toHaveLength(3);
  expect(rowsThatFit(rows, { clients: 3, loans: 3 })).toHaveLength(4);
});
