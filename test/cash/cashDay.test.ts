import fc from "fast-check";
import { expect, test } from "vitest";
import { cashDayOf, closeDraft } from "@/lib/cash/cashDay";
import { closeSlipOf } from "@/lib/cash/statement";
import { translator } from "@/lib/i18n";
import { createFormat } from "@/shared/format";
import { CASH_LINE_KINDS, TENDERS, type CashClose, type CashLine } from "@/shared/records";

const DAY = "2026-03-31";
const ANA = "member-ana";

let made = 0;
function line(kind: CashLine["kind"], amount: number, facts: Partial<CashLine> = {}): CashLine {
  const id = `line-${++made}`;
  return {
    type: "cashLine",
    id,
    kind,
    amount,
    memberId: ANA,
    day: DAY,
    at: `${DAY}T15:00:00.000Z`,
    tender: "cash",
    voided: false,
    ...facts,
  };
}
const dayOf = (lines: CashLine[], ...closes: CashClose[]) => cashDayOf({ lines, entries: [], closes }, ANA, DAY);
const closeOf = (lines: CashLine[], counted: number) =>
  ({
    type: "cashClose",
    id: "close",
    createdAt: `${DAY}T23:30:00.000Z`,
    ...closeDraft(dayOf(lines), counted).body,
  }) as CashClose;

const usualDay = [
  line("float", 200_000_00),
  line("collected", 150_000_00),
  line("lent", 100_000_00),
  line("expense", 10_000_00),
];

test("float 200,000, cash in 150,000, lent 100,000, fuel 10,000 and 235,000 counted is short by 5,000", () => {
  const { sums, closed } = dayOf(usualDay, closeOf(usualDay, 235_000_00));
  expect(sums.expected).toBe(240_000_00);
  expect(closed).toMatchObject({ atClose: { difference: -5_000_00 }, difference: -5_000_00, adjustments: [] });
});

test("transfers, voided lines, capital, other members and other days leave the bag alone", () => {
  const { sums } = dayOf([
    ...usualDay,
    line("refund", 1_000_00),
    line("collected", 7_00, { tender: "transfer" }),
    line("lent", 9_00, { tender: "transfer" }),
    line("collected", 50_00, { voided: true }),
    line("capitalIn", 60_00),
    line("collected", 70_00, { memberId: "member-luis" }),
    line("collected", 80_00, { day: "2026-04-01" }),
  ]);
  expect(sums).toMatchObject({ expected: 239_000_00, transfersIn: 7_00, transfersOut: 9_00 });
});

test("the slip keeps the close as it was, and adds what came after", () => {
  const confirmed = { by: "member-olga", at: `${DAY}T23:45:00.000Z`, received: 234_000_00 };
  const later = [...usualDay.slice(0, 3), { ...usualDay[3], voided: true }, line("collected", 2_000_00)];
  const cashDay = dayOf(later, { ...closeOf(usualDay, 235_000_00), confirmed });
  const business = {
    name: "Crédito Sol",
    language: "en",
    currencySymbol: "$",
    timeZone: "America/Bogota",
    hideZeroCents: true,
  } as const;
  const members = [
    { id: ANA, name: "Ana" },
    { id: "member-olga", name: "Olga" },
  ];
  const wording = { t: translator("en"), format: createFormat(business) };

  const slip = closeSlipOf(cashDay, cashDay.closed, { business, members, clients: new Map() } as never, wording);

  expect(slip.sections.map((rows) => rows.map(({ label, value }) => `${label} ${value}`).join(" | "))).toEqual([
    "Collector Ana | Closed 31 Mar 2026, 18:30 | Confirmed by Olga",
    "Float received $200,000 | Cash collected $150,000 | Cash lent -$100,000 | Expenses -$10,000 | Cash expected $240,000 | Counted $235,000 | Short by $5,000",
    "Expense, voided +$10,000 | Payment, came later +$2,000",
    "Expected now $252,000 | Handed in $234,000 | Short by $18,000",
  ]);
});

test("whatever follows a close, its sums stand and the adjustments lead from them to the day as it is", () => {
  const anyLine = fc.record({
    kind: fc.constantFrom(...CASH_LINE_KINDS),
    amount: fc.integer({ min: 0, max: 1_000_000_00 }),
    tender: fc.constantFrom(...TENDERS),
    fate: fc.constantFrom("stays", "voided", "dismissed", "edited", "late", "restored"),
  });
  fc.assert(
    fc.property(fc.array(anyLine, { maxLength: 30 }), (plans) => {
      const before: CashLine[] = [];
      const after: CashLine[] = [];
      for (const { kind, amount, tender, fate } of plans) {
        const first = line(kind, amount, { tender });
        if (fate !== "late") before.push({ ...first, voided: fate === "restored" });
        if (fate !== "dismissed")
          after.push({ ...first, voided: fate === "voided", amount: fate === "edited" ? amount + 5 : amount });
      }
      const { closed } = dayOf(after, closeOf(before, 0));
      expect(closed.sums).toEqual(dayOf(before).sums);
      expect(closed.adjustments.reduce((sum, { effect }) => sum + effect, closed.sums.expected)).toBe(
        dayOf(after).sums.expected,
      );
    }),
    { seed: 7 },
  );
});
