import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { translator } from "@/lib/i18n";
import { digestsOf } from "@/lib/reminders/digests";
import { messagesOf, MOST_MESSAGES } from "@/lib/reminders/messages";
import { countUnread, MOST_REMINDER_MARKS, readMarksOf, withRead } from "@/lib/reminders/readMarks";
import { remindersOf, type ReminderBook } from "@/lib/reminders/reminders";
import { chatDraftOf } from "@/lib/reminders/wording";
import { addDays } from "@/shared/days";
import { summaryOf, type LoanSummary } from "@/shared/digest";
import { createFormat } from "@/shared/format";
import { dueDatesOf, NO_HOLIDAYS, type LoanTerms } from "@/shared/lending";
import type { LoanEntry, Member, Notice } from "@/shared/records";
import { dailyTerms } from "@/test/support/terms";

const TODAY = "2026-03-30";
const NOW = `${TODAY}T15:00:00.000Z`;
const NO_MARKS = readMarksOf({ preferences: {} });
const t = translator("en");
const format = createFormat({ language: "en", currencySymbol: "$", timeZone: "UTC", hideZeroCents: false });

const member = (id: string, role: Member["role"], areaIds = []): Member => ({
  type: "member",
  id,
  userId: id,
  name: id,
  role,
  areaIds,
  active: true,
});
const members = [
  member("olga", "owner"),
  member("ana", "collector", ["north"]),
  member("luis", "collector", ["north"]),
  member("vera", "viewer"),
];
const clients = [
  { id: "anas", areaId: "north", collectorId: "ana" },
  { id: "luiss", areaId: "north", collectorId: "luis" },
  { id: "unassigned", areaId: "north" },
  { id: "elsewhere", areaId: "south" },
];

/** By default ten daily instalments of 110.00, the first of them tomorrow. */
function loan(
  id: string,
  given: Partial<LoanTerms> = {},
  { clientId = "anas", paid = 0, createdAt = "2026-03-01T00:00:00.000Z" } = {},
) {
  const terms = dailyTerms(TODAY, given);
  const payment = {
    type: "entry",
    kind: "payment",
    id: "payment",
    loanId: id,
    paidOn: TODAY,
    paidAt: NOW,
    amount: paid,
    allocation: "both",
    covers: 2,
  };
  return summaryOf({
    loan: {
      type: "loan",
      id,
      clientId,
      terms,
      dueDates: dueDatesOf(terms, NO_HOLIDAYS),
      revision: 0,
      createdBy: "olga",
      createdAt,
    },
    entries: paid ? [payment as LoanEntry] : [],
  });
}

function bookOf(loans: LoanSummary[], { me = "olga", reminderLeadDays = 1 } = {}) {
  const byId = (records) => new Map(records.map((record) => [record.id, record]));
  const business = { name: "Crédito Sol", reminderLeadDays };
  return {
    business,
    members,
    me: byId(members).get(me),
    clients: byId(clients),
    loans: byId(loans),
  } as unknown as ReminderBook;
}

describe("reminders", () => {
  test.each([
    ["olga", ["anas", "luiss", "unassigned", "elsewhere"]],
    ["ana", ["anas", "unassigned"]],
    ["vera", []],
  ])("%s is reminded of %j", (me, expected) => {
    const loans = clients.map(({ id }) => loan(id, {}, { clientId: id }));
    expect(remindersOf(bookOf(loans, { me }), TODAY).map((reminder) => reminder.loan.id)).toEqual(expected);
  });

  test("cover what is unpaid within the lead days", () => {
    const within = (reminderLeadDays: number) =>
      remindersOf(bookOf([loan("a", {}, { paid: 150_00 })], { reminderLeadDays }), TODAY).map(
        ({ seq, day, amount }) => [seq, day, amount],
      );
    expect(within(1)).toEqual([]);
    expect(within(3)).toEqual([
      [2, "2026-04-01", 70_00],
      [3, "2026-04-02", 110_00],
    ]);
  });

  test("the chat draft names the instalment and any arrears", () => {
    const reminder = remindersOf(bookOf([loan("a", { startDate: addDays(TODAY, -3) })]), TODAY).at(-1);
    expect(chatDraftOf(reminder, { client: "Inés", business: "Crédito Sol" }, TODAY, t, format)).toBe(
      "Hello Inés, this is a reminder from Crédito Sol: your instalment 4, of $110.00, is due tomorrow. There is also $220.00 overdue.",
    );
  });
});

describe("what was read", () => {
  test("someone who reads the inbox daily finds each instalment new exactly once", () => {
    const frequencies = fc.constantFrom("daily", "weekly", "monthly");
    fc.assert(
      fc.property(frequencies, fc.integer({ min: 1, max: 6 }), fc.nat(30), (frequency, count, reminderLeadDays) => {
        const book = bookOf([loan("a", { frequency, count })], { reminderLeadDays });
        let marks = NO_MARKS;
        let found = 0;
        for (let day = TODAY; day < "2026-10-15"; day = addDays(day, 1)) {
          found += countUnread(remindersOf(book, day), marks);
          marks = withRead(marks, remindersOf(book, day), day, NOW);
        }
        expect(found).toBe(count);
        expect(marks).toEqual(NO_MARKS);
      }),
      { seed: 6, numRuns: 40 },
    );
  });

  test("stays small on a large book, where a loan made later is still new", () => {
    const loans = Array.from({ length: 100 }, (_, index) => loan(`loan-${index}`, { count: 40 }));
    const reminders = (these: LoanSummary[], day: string) => remindersOf(bookOf(these, { reminderLeadDays: 30 }), day);
    expect(reminders(loans, TODAY).length).toBeGreaterThan(MOST_REMINDER_MARKS);

    const marks = withRead(NO_MARKS, reminders(loans, TODAY), TODAY, NOW);

    expect(JSON.stringify(marks).length).toBeLessThan(200);
    expect(
      countUnread(reminders([...loans, loan("new", {}, { createdAt: `${TODAY}T16:00:00.000Z` })], TODAY), marks),
    ).toBe(10);
    expect(countUnread(reminders(loans, addDays(TODAY, 1)), marks)).toBe(100);
  });

  test("a message that was read never turns unread as more arrive", () => {
    const notices: Notice[] = [];
    let marks = NO_MARKS;
    for (let batch = 0; batch < 20; batch++) {
      for (let n = 0; n < 50; n++)
        notices.push({
          type: "notice",
          id: `n${notices.length}`,
          at: new Date(notices.length).toISOString(),
        } as Notice);
      expect(countUnread(messagesOf(notices, []), marks)).toBe(50);
      marks = withRead(marks, messagesOf(notices, []), TODAY, NOW);
    }
    expect(marks.messages).toHaveLength(2 * MOST_MESSAGES);
  });
});

describe("digests", () => {
  test("300 daily loans ring once a day, within iOS's cap", () => {
    const digests = digestsOf(
      bookOf(Array.from({ length: 300 }, (_, index) => loan(`loan-${index}`, { count: 120 }))),
      TODAY,
      t,
      format,
    );
    expect(digests.length).toBeLessThanOrEqual(64);
    expect(digests.map(({ day }) => day)).toEqual(digests.map((_, index) => addDays(TODAY, index)));
    expect(digests[0]).toEqual({
      day: TODAY,
      at: new Date(2026, 2, 30, 8),
      title: "Crédito Sol",
      body: "300 instalments are due tomorrow.",
    });
  });

  test("an instalment rings once, the lead days before it, and other days stay silent", () => {
    const book = bookOf([loan("a", { frequency: "weekly", count: 2 })], { reminderLeadDays: 3 });
    expect(digestsOf(book, TODAY, t, format).map(({ day, body }) => [day, body])).toEqual([
      ["2026-04-03", "1 instalment is due on 6 Apr."],
      ["2026-04-10", "1 instalment is due on 13 Apr."],
    ]);
  });
});
