import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays } from "@/shared/days";
import { previewPayment, replayFile } from "@/shared/digest";
import { buildSchedule, mostThatCanBeTaken, NO_HOLIDAYS, quotedTerms, unpaidOf } from "@/shared/lending";
import { receiptFiguresSchema } from "@/shared/records";
import { anyHistory, anyStep, anyTerms, CALENDAR, entry, entryFor, holds, payment, plus, TERMS } from "./loans";

const sum = (items, pick) => items.reduce((total, item) => total + pick(item), 0);
const isCents = (value) => Number.isSafeInteger(value) && value >= 0;

test("principal parts add up to the principal, on rising dates", () => {
  holds(anyTerms, (terms) => {
    const schedule = buildSchedule(terms, CALENDAR);
    expect(sum(schedule, (row) => row.principalDue)).toBe(terms.principal);
    expect(schedule.every((row) => isCents(row.principalDue) && isCents(row.interestDue))).toBe(true);
    const dates = schedule.map((row) => row.dueDate);
    expect(dates).toEqual([...new Set(dates)].sort());
  });
});

test("a quoted instalment is kept exactly", () => {
  const instalments = fc.oneof(fc.integer({ min: 1, max: 200 }), fc.integer({ min: 1, max: 5_000_000 }));
  holds(instalments, fc.integer({ min: 1, max: 400 }), fc.nat(1000), (instalment, count, thousandths) => {
    const principal = Math.max(1, Math.round((instalment * count * thousandths) / 1000));
    const schedule = buildSchedule(quotedTerms({ ...TERMS, principal, count }, { instalment }), NO_HOLIDAYS);
    expect(new Set(schedule.map((row) => row.principalDue + row.interestDue))).toEqual(new Set([instalment]));
    expect(sum(schedule, (row) => row.principalDue)).toBe(principal);
    expect(schedule.every((row) => isCents(row.principalDue) && isCents(row.interestDue))).toBe(true);
  });
});

test("nothing is negative, and the balances are those of the instalments", () => {
  holds(anyHistory, fc.nat(90), ({ file, day }, wait) => {
    const today = addDays(day, wait);
    const state = replayFile(file, today);
    const { instalments, outstandingPrincipal, accruedInterest, charges, amountDue, payoff, balance, credit } = state;
    const figures = [outstandingPrincipal, accruedInterest, charges, amountDue, payoff, balance, credit].concat(
      instalments.flatMap((row) => [row.principalDue - row.paidPrincipal, row.interestDue - row.paidInterest]),
      state.movements.flatMap((move) => [move.toPrincipal, move.toInterest, move.toCharges, move.toCredit]),
    );
    expect(figures.filter((figure) => !isCents(figure))).toEqual([]);
    expect(outstandingPrincipal + sum(state.movements, (move) => move.toPrincipal)).toBe(file.loan.terms.principal);
    expect(amountDue <= payoff && payoff <= balance).toBe(true);
    expect(payoff === 0).toBe(state.closed !== undefined);
    if (state.status === "cancelled") return;
    expect(balance).toBe(sum(instalments, unpaidOf) + charges);
    expect(amountDue).toBe(sum(instalments, (row) => (row.dueDate <= today ? unpaidOf(row) : 0)) + charges);
  });
});

test("each payment, renewal and opening amount equals its parts", () => {
  holds(anyHistory, ({ file, day }) => {
    for (const { event, toPrincipal, toInterest, toCharges, toCredit } of replayFile(file, day).movements) {
      if (!["payment", "renewal", "opening"].includes(event.kind)) continue;
      expect(toPrincipal + toInterest + toCharges + toCredit).toBe(event.amount);
    }
  });
});

test("arrival order never matters", () => {
  holds(anyHistory, fc.infiniteStream(fc.nat()), ({ file, day }, ranks) => {
    const ranked = file.entries.map((item) => [ranks.next().value, item]).sort(([a], [b]) => a - b);
    expect(replayFile({ ...file, entries: ranked.map(([, item]) => item) }, day)).toEqual(replayFile(file, day));
  });
});

test("a void equals never having made the entry", () => {
  holds(anyHistory, fc.nat(), ({ file, day }, pick) => {
    const chosen = file.entries[pick % file.entries.length];
    const voided = file.entries.map((item) => (item === chosen ? { ...item, voidedAt: item.paidAt } : item));
    const without = file.entries.filter((item) => item !== chosen);
    expect(replayFile({ ...file, entries: voided }, day)).toEqual(replayFile({ ...file, entries: without }, day));
  });
});

test("paying, renewing or forgiving the payoff ends the loan with no credit", () => {
  const kinds = fc.constantFrom("payment", "renewal", "writeOff", "discount");
  holds(anyHistory, anyStep, kinds, ({ file, day }, { wait, allocation, covers }, kind) => {
    const today = addDays(day, wait);
    const { payoff, credit, closed } = replayFile(file, today);
    fc.pre(!closed);
    const after = replayFile(plus(file, entry(kind, today, payoff, { allocation, covers })), addDays(today, 400));
    expect(after).toMatchObject({ status: "paid", balance: 0, credit, closed: { on: today, by: kind } });
  });
});

test("no payment raises the payoff", () => {
  holds(anyHistory, anyStep, ({ file, day }, step) => {
    const today = addDays(day, step.wait);
    const paid = plus(file, entryFor(file, today, { ...step, kind: "payment" }));
    expect(replayFile(paid, today).payoff).toBeLessThanOrEqual(replayFile(file, today).payoff);
  });
});

test("the most that can be taken makes no credit, and one cent more is refused", () => {
  holds(anyHistory, anyStep, ({ file, day }, { wait, allocation, covers }) => {
    const paidOn = addDays(day, wait);
    const before = replayFile(file, paidOn);
    const most = mostThatCanBeTaken(before, allocation, covers);
    fc.pre(most > 0);
    const creditAfter = (amount) => replayFile(plus(file, payment(paidOn, amount, { allocation, covers }))).credit;
    expect(creditAfter(most)).toBe(before.credit);
    if (allocation !== "principal_only")
      expect(creditAfter(most + 1)).toBeGreaterThan(before.credit - before.overRefunded);
    expect(previewPayment(file, { paidOn, allocation, covers, amount: most + 1 })).toEqual({
      refusal: "tooMuch",
      most,
    });
  });
});

test("a preview shows what the payment then does", () => {
  holds(anyHistory, anyStep, ({ file, day }, step) => {
    const proposal = entryFor(file, addDays(day, step.wait), { ...step, kind: "payment" });
    const { refusal, receipt } = previewPayment(file, proposal);
    fc.pre(!refusal && proposal.amount < 1e12);
    const after = replayFile(plus(file, proposal));
    const { toPrincipal, toInterest } = after.payments.at(-1);
    expect(receiptFiguresSchema.parse(receipt)).toMatchObject({ toPrincipal, toInterest });
    if (after.balance < 1e12) expect(receipt).toMatchObject({ balance: after.balance, stillDue: after.amountDue });
  });
});
