import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { CHANGE_NAMES, type ChangeName } from "@/shared/changes";
import { BUSINESS_HEADER } from "@/shared/protocol";
import { setUpBook } from "@/test/support/book";
import { newId, startTestServer, type Actor, type TestServer } from "@/test/support/server";
import { soundChanges } from "./everyChange";

const OWN_CASH: ChangeName[] = ["cash.record", "cash.close"];
const COLLECTING: ChangeName[] = [
  ...OWN_CASH,
  "payment.take",
  "payment.requestVoid",
  "visit.record",
  "client.pin",
  "route.reorder",
];
const MAY_MAKE: Record<string, ChangeName[]> = {
  owner: CHANGE_NAMES,
  lender: [...COLLECTING, "client.create", "client.edit", "loan.create", "loan.edit", "loan.renew"],
  collector: COLLECTING,
  elsewhere: OWN_CASH,
  viewer: [],
  deactivated: [],
};

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function newTeam() {
  const owner = await server.newBusiness({ premium: true });
  const book = await setUpBook(owner);
  const [north, south] = [await book.area("North"), await book.area("South")];
  const members: Record<string, Actor> = {
    owner,
    lender: await server.addMember(owner, { areaIds: [north], lendingLimit: 1000_00 }),
    collector: await server.addMember(owner, { areaIds: [north] }),
    elsewhere: await server.addMember(owner, { areaIds: [south], lendingLimit: 1000_00 }),
    viewer: await server.addMember(owner, { role: "viewer" }),
    deactivated: await server.addMember(owner, { role: "owner" }),
  };
  await book.save("member.edit", { id: members.deactivated.memberId, patch: { active: false } });
  const stranger = await server.newBusiness({ premium: true });
  const trespass: Actor["call"] = (method, path, body) =>
    stranger.call(method, path, body, { [BUSINESS_HEADER]: owner.businessId });
  return { owner, book, north, members, stranger, trespass };
}

describe("every kind of change", () => {
  let team: Awaited<ReturnType<typeof newTeam>>;
  let make: Awaited<ReturnType<typeof soundChanges>>;
  let cursor: string;
  beforeAll(async () => {
    team = await newTeam();
    make = await soundChanges(team.owner, team.north);
  });

  /** What reached the book since the last look, apart from word of refusals. */
  async function newRecords() {
    const pulled = await team.owner.pull(cursor);
    cursor = pulled.cursor;
    return pulled.records.filter(
      (record) =>
        record.type !== "notice" &&
        !(record.type === "held" && record.status === "waiting" && record.reason !== "lostInRestore"),
    );
  }

  test.each(CHANGE_NAMES)(
    "%s is accepted from those with the right, and leaves no trace from anyone else",
    async (name) => {
      const attempts = [];
      for (const [who, actor] of Object.entries(team.members)) {
        attempts.push({ who, actor, allowed: MAY_MAKE[who].includes(name), change: await make(name, actor.memberId) });
      }
      await newRecords();

      for (const { who, actor, change } of attempts.filter(({ allowed }) => !allowed)) {
        const reason =
          who === "deactivated"
            ? "memberInactive"
            : who === "elsewhere" && MAY_MAKE.lender.includes(name)
              ? "outsideYourAreas"
              : "notAllowed";
        expect(await actor.push([change]), who).toMatchObject([{ status: "rejected", reason }]);
      }
      // Another business's Owner sends the Owner's own change, in this business's name and then in their own.
      const { change: owners } = attempts[0];
      expect((await team.trespass("POST", "/sync/push", { changes: [owners] })).status).toBe(403);
      await team.stranger.push([owners]);
      expect(await newRecords()).toEqual([]);

      for (const { who, actor, change } of attempts.filter(({ allowed }) => allowed)) {
        expect(await actor.push([change]), who).toMatchObject([{ status: "accepted" }]);
        expect(await newRecords(), who).not.toEqual([]);
      }
    },
  );
});

test("every read gives a client in North only to those who may see them", async () => {
  const { owner, book, north, members, stranger, trespass } = await newTeam();
  const clientId = await book.client("Nadia Norte", { areaId: north });
  const loanId = await book.loan(clientId);
  const signatureKey = newId();
  const paymentId = await book.pay(loanId, 110_00, { signatureKey });
  const png = await sharp({ create: { width: 4, height: 4, channels: 3, background: "white" } })
    .png()
    .toBuffer();
  const upload = (call: Actor["call"], key: string) => {
    const form = new FormData();
    form.set("key", key);
    form.set("file", new Blob([png]), "signature.png");
    return call("POST", "/media", form);
  };
  await upload(owner.call, signatureKey);
  const deviceId = newId();
  await members.collector.call("POST", "/devices", { id: deviceId, receiptPrefix: "NRT", label: "Phone" });

  const callers = {
    ...Object.fromEntries(Object.entries(members).map(([who, { call }]) => [who, call])),
    stranger: stranger.call,
    trespass,
  };
  async function whoGets(request: (call: Actor["call"]) => ReturnType<Actor["call"]>, marks?: string[]) {
    const served = [];
    for (const [who, call] of Object.entries(callers)) {
      const { status, body } = await request(call);
      expect(status, who).toBeLessThan(500);
      if (marks ? marks.some((mark) => JSON.stringify(body).includes(mark)) : status < 300) served.push(who);
    }
    return served;
  }
  const whoReads = (path: string, marks?: string[]) => whoGets((call) => call("GET", path), marks);
  const ofNadia = ["Nadia", clientId, loanId, paymentId];
  const inNorth = ["owner", "lender", "collector", "viewer"];

  expect(await whoReads("/sync/pull", ofNadia)).toEqual(inNorth);
  expect(await whoReads("/sync/pull", [owner.email])).toEqual(["owner", "viewer"]);
  expect(await whoReads(`/audit?loanId=${loanId}`, ofNadia)).toEqual(inNorth);
  expect(await whoReads(`/audit?clientId=${clientId}`, ofNadia)).toEqual(inNorth);
  expect(await whoReads("/audit", ofNadia)).toEqual(["owner", "viewer"]);
  expect(await whoReads(`/audit?memberId=${owner.memberId}`, ofNadia)).toEqual(["owner", "viewer"]);
  expect(await whoReads(`/media/${signatureKey}`)).toEqual(inNorth);
  expect(await whoReads("/export", ofNadia)).toEqual(["owner"]);
  expect(await whoReads("/devices", [deviceId])).toEqual(["owner"]);
  expect(await whoReads("/me", [owner.businessId])).toEqual(["owner", "lender", "collector", "elsewhere", "viewer"]);

  const { cursor: ownersCursor } = await owner.pull();
  await book.save("client.edit", { id: clientId, patch: { phone: "555" } });
  expect(await whoReads(`/sync/pull?since=${ownersCursor}`, ofNadia)).toEqual(inNorth);

  const uploaders = await whoGets((call) => upload(call, newId()));
  expect(Object.keys(callers).filter((who) => !uploaders.includes(who))).toEqual(["viewer", "deactivated", "trespass"]);

  for (const [who, call] of Object.entries(callers)) if (who !== "owner") await call("DELETE", `/devices/${deviceId}`);
  expect((await members.collector.call("GET", "/me")).status).toBe(200);
  await owner.call("DELETE", `/devices/${deviceId}`);
  expect((await members.collector.call("GET", "/me")).status).toBe(401);
});
