import { describe, expect, it } from "vitest";
import { historyOf } from "@/lib/clients/history";
import { takesPayments, withoutMistakes } from "@/lib/mistakes";
import { nextDueDay, stopNumbers, stopsOf, stopsOfEach, tallyByArea, tallyOf, unroutedStops } from "@/lib/route";
import { awaitsReturn, brokenPromiseDay } from "@/lib/route/visit";
import { summaryOf } from "@/shared/digest";
import { entry, payment, visit } from "@/test/lending/loans";
import { bookOf, client, loan, member } from "./book";

const DUE_DAY = "2027-02-15";
const ids = (stops) => stops.map(({ id }) => id);
const stopsOn = (day, ...entries) => stopsOf(bookOf([client("ana")], [loan("loan", "ana", {}, entries)]), day);

describe("a day's stops", () => {
  it("holds a loan from its due day until it is paid", () => {
    expect(stopsOn("2027-02-14")).toEqual([]);
    expect(stopsOn(DUE_DAY)).toMatchObject([{ done: false, standing: { amountDue: 350_00, daysLate: 0 } }]);
    expect(stopsOn("2027-02-20")).toMatchObject([{ done: false, standing: { daysLate: 5 } }]);
    expect(stopsOn("2027-02-20", payment(DUE_DAY, 350_00))).toEqual([]);
  });

  it("is done for the day after any payment or a visit, and back the next day", () => {
    expect(stopsOn(DUE_DAY, payment(DUE_DAY, 1))).toMatchObject([{ done: true, standing: { amountDue: 349_99 } }]);
    expect(stopsOn(DUE_DAY, visit(DUE_DAY))).toMatchObject([{ done: true }]);
    expect(stopsOn("2027-02-16", visit(DUE_DAY), payment(DUE_DAY, 1))).toMatchObject([{ done: false }]);
  });

  it("is to visit again once the payment is voided", () => {
    const voided = payment(DUE_DAY, 350_00, { voidedAt: `${DUE_DAY}T16:00:00.000Z` });
    expect(stopsOn(DUE_DAY, voided)).toMatchObject([{ done: false }]);
  });

  it("keeps a loan paid off today, and drops a cancelled one", () => {
    expect(stopsOn(DUE_DAY, payment(DUE_DAY, 1_100_00))).toMatchObject([{ done: true, loan: { closed: "paid" } }]);
    expect(stopsOn(DUE_DAY, visit(DUE_DAY), entry("cancellation", DUE_DAY))).toEqual([]);
  });

  it("holds a client on the day that they promised, though nothing is due", () => {
    const promised = visit("2027-02-01", { day: "2027-02-05", amount: 100_00 });
    expect(stopsOn("2027-02-04", promised)).toEqual([]);
    expect(stopsOn("2027-02-05", promised)).toMatchObject([{ done: false, standing: { amountDue: 0 } }]);
    expect(stopsOn("2027-02-05", promised, payment("2027-02-03", 100_00))).toEqual([]);
  });

  it("tells of a broken promise until the client pays something after it", () => {
    const promised = visit(DUE_DAY, { day: "2027-02-17", amount: 100_00 });
    const brokenOn = (day, ...paid) => brokenPromiseDay(stopsOn(day, promised, ...paid)[0], day);
    expect(brokenOn("2027-02-17")).toBeUndefined();
    expect(brokenOn("2027-02-18", payment("2027-02-17", 99_99))).toBe("2027-02-17");
    expect(brokenOn("2027-02-18", payment("2027-02-17", 100_00))).toBeUndefined();
    expect(brokenOn("2027-02-19", payment("2027-02-18", 1))).toBeUndefined();
  });

  it("remembers whom to go back to the same day", () => {
    const awaited = (...entries) => awaitsReturn(stopsOn(DUE_DAY, ...entries)[0], DUE_DAY);
    const comeLater = (promise?) => ({ ...visit(DUE_DAY, promise), outcome: "comeLater" });
    expect(awaited(comeLater())).toBe(true);
    expect(awaited(visit(DUE_DAY, { day: DUE_DAY, amount: 1 }))).toBe(true);
    expect(awaited(visit(DUE_DAY))).toBe(false);
    expect(awaited(comeLater({ day: "2027-02-16", amount: 1 }))).toBe(false);
    expect(awaited(comeLater(), payment(DUE_DAY, 1))).toBe(false);
  });

  it("can be collected again after a mistaken payoff, until the Owner keeps that", () => {
    const at = `${DUE_DAY}T16:00:00.000Z`;
    const mistake = payment(DUE_DAY, 1_100_00, { voidRequest: { at, reason: "Wrong button" } });
    const [marked, kept] = [mistake, { ...mistake, keptAt: at }].map((each) => loan("loan", "ana", {}, [each]));
    expect([marked, kept].map((file) => takesPayments(summaryOf(file)))).toEqual([true, false]);
    expect([marked, kept].map((file) => withoutMistakes(file).entries.length)).toEqual([0, 1]);
  });
});

describe("a route", () => {
  const members = [
    member("owner", { role: "owner" }),
    member("luis", { areaIds: ["north"] }),
    member("rosa", { areaIds: ["north"] }),
    member("left", { areaIds: ["north", "south"], active: false }),
  ];
  const clients = [
    client("ana", { routeOrder: 3, areaId: "north" }),
    client("beto", { routeOrder: 1, areaId: "north", collectorId: "rosa" }),
    client("caro", { routeOrder: 2, areaId: "south" }),
    client("dani", { routeOrder: 4, areaId: "north", collectorId: "left" }),
  ];
  const files = [
    loan("ana-new", "ana"),
    loan("ana-old", "ana", { startDate: "2027-01-10" }),
    loan("beto", "beto", {}, [payment(DUE_DAY, 100_00)]),
    loan("caro", "caro"),
    loan("dani", "dani"),
  ];
  const book = bookOf(clients, files, members);

  it("follows the route order, with one number for a client's loans", () => {
    const stops = stopsOf(book, DUE_DAY);
    expect(ids(stops)).toEqual(["beto", "caro", "ana-old", "ana-new", "dani"]);
    expect(Object.fromEntries(stopNumbers(stops))).toEqual({ beto: 1, caro: 2, ana: 3, dani: 4 });
  });

  it("holds a collector's own clients and those of no active collector", () => {
    expect(ids(stopsOf(book, DUE_DAY, "luis"))).toEqual(["ana-old", "ana-new", "dani"]);
    expect(ids(stopsOf(book, DUE_DAY, "rosa"))).toEqual(["beto", "ana-old", "ana-new", "dani"]);
    expect(stopsOfEach(book, DUE_DAY, book.members)).toEqual(book.members.map(({ id }) => stopsOf(book, DUE_DAY, id)));
    expect(stopsOf(book, DUE_DAY, "left")).toEqual([]);
    expect(ids(unroutedStops(book, DUE_DAY))).toEqual(["caro"]);
  });

  it("sets what is collected against what was due", () => {
    const stops = stopsOf(book, DUE_DAY);
    expect(tallyOf(stops)).toEqual({ stops: 5, done: 1, expected: 1_750_00, collected: 100_00 });
    expect(Object.fromEntries(tallyByArea(stops))).toEqual({
      north: { stops: 4, done: 1, expected: 1_400_00, collected: 100_00 },
      south: { stops: 1, done: 0, expected: 350_00, collected: 0 },
    });
  });

  it("works out again only the loan that was paid", () => {
    const before = stopsOf(book, DUE_DAY);
    const paid = summaryOf(loan("caro", "caro", {}, [payment(DUE_DAY, 350_00)]));
    const after = stopsOf({ ...book, loans: new Map(book.loans).set("caro", paid) }, DUE_DAY);
    expect(ids(after.filter((stop) => !before.includes(stop)))).toEqual(["caro"]);
  });

  it("knows when its next instalment falls due", () => {
    expect(nextDueDay(book, "2027-02-01", {})).toBe("2027-02-10");
    expect(nextDueDay(book, "2027-02-01", { areaId: "south" })).toBe(DUE_DAY);
    expect(nextDueDay(book, "2027-02-01", { collectorId: "left" })).toBeUndefined();
  });
});

describe("a client's history", () => {
  it("adds up their loans, and shows a voided payment without counting it", () => {
    const voided = payment("2027-02-16", 50_00, { voidedAt: "2027-02-17T10:00:00.000Z" });
    const history = historyOf(
      [
        loan("paid", "ana", { startDate: "2027-01-20" }, [payment("2027-01-20", 1_000_00)]),
        loan("open", "ana", {}, [voided, payment(DUE_DAY, 30_00)]),
      ],
      "2027-02-20",
    );
    expect(ids(history.loans)).toEqual(["open", "paid"]);
    expect(history.payments.map((line) => line.payment.amount)).toEqual([50_00, 30_00, 1_000_00]);
    expect(history.paid).toBe(1_030_00);
    expect(history.debt).toEqual({ status: "overdue", amountDue: 320_00, balance: 1_370_00 });
  });
});
