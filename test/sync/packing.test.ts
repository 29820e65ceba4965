import fc from "fast-check";
import { expect, test } from "vitest";
import { changeBodies } from "@/shared/changes";
import { packChange, unpackChange } from "@/shared/changes/packing";
import { dayFromNumber, dayNumber, LAST_DAY } from "@/shared/days";
import { ALLOCATIONS } from "@/shared/lending";
import { MAX_CENTS } from "@/shared/primitives";
import { receiptFiguresSchema, TENDERS } from "@/shared/records";
import { packRecord, unpackRecord } from "@/shared/records/packing";

const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const id = fc.constantFrom("member-one", "member-two");
const cents = fc.oneof(fc.constant(0), fc.integer({ min: 1, max: MAX_CENTS }));
const count = fc.integer({ min: 1, max: 1200 });
const day = fc.nat(dayNumber(LAST_DAY)).map(dayFromNumber);
const degrees = fc.double({ min: -90, max: 90, noNaN: true });

const figures = {
  toPrincipal: cents,
  toInterest: cents,
  toCharges: maybe(cents),
  extra: maybe(cents),
  covered: maybe(fc.tuple(count, count)),
  partFrom: maybe(count),
  balance: cents,
  stillDue: cents,
  nextDue: maybe(fc.record({ day, amount: cents })),
};
const payments = fc.record({
  type: fc.constant("entry"),
  kind: fc.constant("payment"),
  ...{ id, loanId: id, collectorId: id, createdBy: id, signatureKey: maybe(id) },
  ...{ lat: maybe(degrees), lng: maybe(degrees) },
  amount: cents,
  allocation: fc.constantFrom(...ALLOCATIONS),
  tender: fc.constantFrom(...TENDERS),
  covers: maybe(fc.nat(5)),
  paidOn: day,
  paidAt: fc.date({ min: new Date("0000-01-01"), max: new Date("9999-12-31"), noInvalidDate: true }),
  receiptPrefix: fc.constant("AB12"),
  receiptNo: count,
  receipt: fc.record(figures),
});

const stored = (value) => JSON.parse(JSON.stringify(value));

test("an ordinary payment is packed as a row, and comes back exactly", () => {
  expect(Object.keys(figures).sort()).toEqual(Object.keys(receiptFiguresSchema.shape).sort());
  fc.assert(
    fc.property(payments.map(stored), (payment) => {
      const row = stored(packRecord(payment));
      expect(row).toBeInstanceOf(Array);
      expect(unpackRecord(row)).toStrictEqual(payment);
    }),
    { seed: 7, numRuns: 500 },
  );
});

test("a payment with a field that a row has no place for stays whole", () => {
  const [payment] = fc.sample(payments.map(stored), { seed: 7, numRuns: 1 });
  for (const more of [{ voidedAt: payment.paidAt }, { flags: ["loanEdited"] }, { fromALaterVersion: 1 }]) {
    expect(unpackRecord(stored(packRecord({ ...payment, ...more })))).toStrictEqual({ ...payment, ...more });
  }
});

test("a payment goes up as a row, and is read back exactly", () => {
  const changes = payments.map(({ type, kind, id, createdBy, paidAt: at, lat, lng = 0, covers = 0, ...rest }) => ({
    ...{ id, v: 1, name: "payment.take", at },
    position: lat === undefined ? undefined : { lat, lng },
    body: { ...rest, covers, loanRevision: covers + 1 },
  }));
  fc.assert(
    fc.property(changes, (change) => {
      expect(Object.keys(change.body).sort()).toEqual(Object.keys(changeBodies["payment.take"].shape).sort());
      const row = stored(packChange(stored(change)));
      expect(row).toBeInstanceOf(Array);
      expect(stored(unpackChange(row))).toStrictEqual(stored(change));
    }),
    { seed: 7, numRuns: 500 },
  );
});
