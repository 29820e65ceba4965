import { afterAll, beforeAll, expect, test } from "vitest";
import { changeTeller, deedsOfLoan, mergeDeeds, type Deed } from "@/lib/activity/deeds";
import { wordDeed, wordPlace } from "@/lib/activity/wordDeed";
import { translator } from "@/lib/i18n";
import { CHANGE_NAMES } from "@/shared/changes";
import { createFormat } from "@/shared/format";
import { LANGUAGES, type Language } from "@/shared/primitives";
import type { AuditPage } from "@/shared/protocol";
import { setUpBook } from "@/test/support/book";
import { openDevice, type TestDevice } from "@/test/support/device";
import { startTestServer, type Actor, type TestServer } from "@/test/support/server";
import { soundChanges } from "./everyChange";

let server: TestServer;
let owner: Actor;
let phone: TestDevice;
beforeAll(async () => {
  server = await startTestServer();
  owner = await server.newBusiness({ premium: true });
  phone = await openDevice(server, owner);
});
afterAll(() => server.stop());

const wordingIn = (language: Language) => ({
  ...phone.book,
  t: translator(language),
  format: createFormat({ ...phone.book.business, language }),
});
const audit = async (query = "") => (await owner.call<AuditPage>("GET", `/audit?${query}`)).body.entries;
function told(deed: Deed, language: Language = "en") {
  const { title, amount, lines } = wordDeed(deed, wordingIn(language), phone.book.business.timeZone);
  return [title, amount, ...lines].filter(Boolean).join(" / ");
}

test("every kind of change has words in every language, before and after the server has it", async () => {
  const make = await soundChanges(owner, await (await setUpBook(owner)).area("North"));
  for (const name of CHANGE_NAMES) {
    const change = { ...(await make(name, owner.memberId)), at: new Date().toISOString() };
    await owner.save([change]);
    const entry = (await audit()).find(({ id }) => id === change.id);
    for (const deed of [changeTeller(phone.book)(change, owner.memberId), entry]) {
      for (const language of LANGUAGES)
        expect(told(deed, language), name).not.toMatch(/activity\.|undefined|NaN|object|\{\{|[\w-]{21}/);
    }
  }
});

test("a loan's trail reads the same unsent, from its records and from the server, and shows each deed once", async () => {
  const loanId = await phone.addLoan(await phone.addClient("Inés"));
  const entryId = await phone.pay(loanId, 110_00);
  await phone.save("payment.requestVoid", { loanId, entryId, reason: "Wrong client" });
  await phone.save("entry.void", { loanId, entryId, reason: "Agreed" });
  const unsent = phone.book.unsent
    .map((change) => changeTeller(phone.book)(change, owner.memberId))
    .filter((deed) => deed.loanId === loanId);
  await phone.sync();
  const [audited, recorded] = [await audit(`loanId=${loanId}`), deedsOfLoan(await phone.store.loanFile(loanId))];

  const trail = (...sources: [Deed[], Deed[], Deed[]]) =>
    mergeDeeds(...sources)
      .map((deed) => told(deed).replace(/\w+-0001/, "N"))
      .sort();
  const expected = [
    "New loan / $1,000.00 / 10 instalments",
    "Payment / $110.00 / Receipt N",
    "Payment marked as a mistake / $110.00 / Receipt N / “Wrong client”",
    "Payment voided / $110.00 / Receipt N / “Agreed”",
  ];
  expect(trail([], unsent, recorded)).toEqual(expected);
  expect(trail([], [], recorded)).toEqual(expected);
  expect(trail(audited, unsent, recorded)).toEqual(expected);
});

test("an edit says what each field was and became", async () => {
  const areaId = phone.store.newId();
  await phone.save("area.save", { id: areaId, name: "Río" });
  const id = await phone.addClient("Inés", { phone: "555", notes: "Mornings" });
  await phone.save("client.edit", { id, patch: { phone: "777", notes: null, areaId } });
  await phone.sync();
  const edit = (await audit(`clientId=${id}`)).find(({ action }) => action === "client.edit");
  expect(told(edit)).toBe("Client edited / Phone: from 555 to 777 / Notes: removed (was Mornings) / Area: Río");
});

test("a promised amount does not read as money that moved", () => {
  const details = { kind: "noMoney", day: "2027-03-05", amount: 50_00 };
  expect(told({ action: "visit.record", details } as Deed)).toMatch(
    /^[^$]+ \/ No money · Promised \$50.00 for 5 Mar 2027$/,
  );
});

test("a place is told by its distance from the client", () => {
  const place = (at: object, point?: object) => wordPlace(at as Deed, point, wordingIn("en"));
  expect(place({})).toBeUndefined();
  expect(place({ lat: 60, lng: 10 })).toBe("60.00000, 10.00000");
  expect(place({ lat: 60, lng: 10 }, { lat: 60.0005, lng: 10 })).toMatch(/· at the client's point$/);
  expect(place({ lat: 60, lng: 10 }, { lat: 60, lng: 10.009 })).toMatch(/· 500 m from the client's point$/);
});
