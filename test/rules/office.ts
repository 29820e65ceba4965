import { change, newId } from "@/dev/apiClient";
import { dueDatesOf, NO_HOLIDAYS } from "@/shared/lending";
import { NEW_BUSINESS } from "@/shared/records";
import { applyChange, recordsOfRefusal } from "@/shared/rules";
import { MemoryBook } from "@/test/support/memoryBook";
import { dailyTerms } from "@/test/support/terms";

export const TODAY = "2027-03-10";
const NOW = "2027-03-10T15:00:00.000Z";

export const OWNER = "owner-id";
export const PARTNER = "partner-id";
export const COLLECTOR = "collector-id";
export const NORTH = "north-id";
export const SOUTH = "south-id";

export function scheduled(given = {}) {
  const terms = dailyTerms(TODAY, given);
  return { terms, dueDates: dueDatesOf(terms, NO_HOLIDAYS) };
}

export const handedOverBy = (memberId) => ({ memberId, day: TODAY, tender: "cash" });

/** A free business with two Owners, and a collector of the north who may lend up to 2,000.00. */
export function openOffice() {
  const member = (id, role, rest) => ({
    type: "member",
    id,
    userId: id,
    email: `${role}@example.com`,
    name: role,
    role,
    active: true,
    areaIds: [],
    ...rest,
  });
  const book = new MemoryBook([
    {
      ...NEW_BUSINESS,
      id: "business-id",
      name: "Test",
      currencySymbol: "$",
      language: "en",
      timeZone: "America/Bogota",
    },
    { type: "area", id: NORTH, name: "North" },
    { type: "area", id: SOUTH, name: "South" },
    member(OWNER, "owner"),
    member(PARTNER, "owner", { email: "partner@example.com" }),
    member(COLLECTOR, "collector", { areaIds: [NORTH], lendingLimit: 2000_00 }),
  ]);

  // Every change has the same time, so their ids decide the order of the replay.
  let turn = 1000;

  /** Gives the outcome, with the id of what the change made. */
  async function submit(memberId, name, body, envelope = {}) {
    const made = change(name, body, { id: `change-${turn++}`, at: NOW, ...envelope });
    const submission = { book, now: NOW, author: await book.get("member", memberId) };
    const outcome = await applyChange(made, submission);
    book.put(outcome.accepted ? outcome.records : await recordsOfRefusal(outcome, submission));
    return { ...outcome, changeId: made.id, id: body.id ?? made.id };
  }
  const client = (by = OWNER, rest = {}) =>
    submit(by, "client.create", { id: newId(), name: "Inés", areaId: NORTH, routeOrder: 0, ...rest });
  const lend = (clientId, by = OWNER, rest = {}) =>
    submit(by, "loan.create", { id: newId(), clientId, ...scheduled(), handedOver: handedOverBy(by), ...rest });
  const pay = (loanId, by = COLLECTOR, rest = {}, envelope = {}) =>
    submit(
      by,
      "payment.take",
      {
        loanId,
        amount: 110_00,
        paidOn: TODAY,
        allocation: "both",
        covers: 1,
        collectorId: by,
        tender: "cash",
        loanRevision: 0,
        receiptPrefix: "AAAA",
        receiptNo: 1,
        receipt: { toPrincipal: 100_00, toInterest: 10_00, balance: 990_00, stillDue: 0 },
        ...rest,
      },
      envelope,
    );
  const renew = (loanId, by = OWNER, principal = 2000_00) =>
    submit(by, "loan.renew", {
      id: newId(),
      loanId,
      balance: 1000_00,
      ...scheduled({ principal }),
      handedOver: handedOverBy(by),
    });
  const newLoan = async () => (await lend((await client()).id)).id;

  return { book, submit, client, lend, pay, renew, newLoan };
}
