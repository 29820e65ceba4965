import { once } from "node:events";
import { request } from "node:http";
import { gzipSync } from "node:zlib";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { MAX_BODY_BYTES, RATE_LIMITS } from "@/server/limits";
import { CHANGE_NAMES } from "@/shared/changes";
import { BUSINESS_HEADER, MAX_CHANGES_PER_PUSH, MAX_PUSH_BYTES } from "@/shared/protocol";
import { change, newEmail, newId, startTestServer } from "@/test/support/server";
import { expectError, lendTo, newPayment, picture, upload } from "./drafts";

const server = await startTestServer({ env: { RATE_LIMIT_SCALE: "1" } });
afterAll(() => server.stop());
const owner = await server.newBusiness();

const TAKE_JSON = [
  "/auth/code",
  "/auth/sign-in",
  "/auth/refresh",
  "/auth/sign-out",
  "/businesses",
  "/invitations/anyBusiness/rejoin",
  "/devices",
  "/billing/purchase",
  "/sync/push",
];

/** As if the rest of the window's uses had been made. */
const spend = (limit: keyof typeof RATE_LIMITS) =>
  server.sql("update rate_limits set points = $2, expire = $3 where key like $1", [
    `${limit}:%`,
    RATE_LIMITS[limit].uses,
    Date.now() + 600_000,
  ]);

test.each(TAKE_JSON)("%s refuses a body that is malformed, too large or too deep", async (path) => {
  for (const body of [undefined, "{", "null", "[]", "{}"])
    await expectError(owner.call("POST", path, body), "malformed");
  const limit = path === "/sync/push" ? MAX_PUSH_BYTES : MAX_BODY_BYTES;
  await expectError(owner.call("POST", path, { padding: "x".repeat(limit) }), "tooLarge");
  const { body } = await owner.call("POST", path, "[".repeat(10_000) + "]".repeat(10_000));
  expect(body).toEqual({ error: "malformed", message: expect.stringContaining("nested") });
});

test.each([
  ["/sync/push", "application/json"],
  ["/media", "multipart/form-data; boundary=x"],
])("%s refuses a huge body without waiting for its end", async (path, type) => {
  for (const length of [{ "Content-Length": 1e9 }, { "Transfer-Encoding": "chunked" }]) {
    const who = { Authorization: `Bearer ${owner.tokens.sessionToken}`, [BUSINESS_HEADER]: owner.businessId };
    const endless = request(server.url + path, {
      method: "POST",
      headers: { ...who, ...length, "Content-Type": type },
    });
    endless.write(" ".repeat(MAX_PUSH_BYTES + 1));
    const [{ statusCode }] = await once(endless, "response");
    endless.on("error", () => {}).destroy();
    expect(statusCode).toBe(413);
  }
});

test("a compressed body is measured unpacked", async () => {
  const headers = { "Content-Type": "application/json", "Content-Encoding": "gzip" };
  const response = await fetch(`${server.url}/auth/refresh`, {
    method: "POST",
    headers,
    body: gzipSync(" ".repeat(5_000_000)),
  });
  expect(response.status).toBe(413);
});

test("bad queries, paths, headers and counts are refused by name", async () => {
  const paths = [
    "/sync/pull?wait=26",
    "/sync/pull?since=nonsense",
    "/sync/pull?since=a&since=b",
    "/audit?before=%00",
    "/audit?from=2025-02-30",
    "/audit?loanId=%00",
    "/media/%00",
    "/media/%E0%A4%A",
  ];
  for (const path of paths) await expectError(owner.call("GET", path), "malformed");
  await expectError(owner.call("GET", "/sync/nothing"), "notFound");
  expect((await owner.call("GET", "/audit", undefined, { [BUSINESS_HEADER]: "' or 1=1" })).body.message).toContain(
    BUSINESS_HEADER,
  );
  const changes = Array.from({ length: MAX_CHANGES_PER_PUSH + 1 }, () => ({ id: newId() }));
  expect((await owner.call("POST", "/sync/push", { changes })).body.message).toMatch(/^changes: .*500/);
});

test("whatever a change's body holds, it gets an answer of its own", async () => {
  const fields = fc.constantFrom("id", "ids", "loanId", "clientId", "order", "patch", "terms", "__proto__");
  const body = fc.oneof(
    fc.jsonValue({ maxDepth: 3 }),
    fc.dictionary(fields, fc.jsonValue({ maxDepth: 3, stringUnit: "binary" })),
  );
  const changes = fc
    .sample(fc.tuple(fc.constantFrom(...CHANGE_NAMES), body), { seed: 3, numRuns: 500 })
    .map(([name, given]) => change(name, given));
  expect((await owner.push(changes)).map(({ id }) => id)).toEqual(changes.map(({ id }) => id));
});

test("a phone back from a month of 300 signed payments a day stays under the limits", async () => {
  const { loanId } = await lendTo(owner);
  const signed = () => ({
    ...newPayment(owner, loanId, { signatureKey: newId() }),
    position: { lat: 4.609712, lng: -74.081753 },
  });
  await owner.save(Array.from({ length: MAX_CHANGES_PER_PUSH }, signed));
  expect((31 * 300) / MAX_CHANGES_PER_PUSH).toBeLessThan(RATE_LIMITS.requestsBySession.uses);
  expect(31 * 300).toBeLessThan(RATE_LIMITS.picturesByUser.uses);
});

test("an address gets five codes at a time, and the count outlives the server", async () => {
  const email = newEmail();
  const replies = await Promise.all(Array.from({ length: 7 }, () => server.call("POST", "/auth/code", { email })));
  expect(replies.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429, 429]);
  await server.restart();
  const { status, headers } = await server.call("POST", "/auth/code", { email });
  expect([status, Number(headers.get("Retry-After")) > 0, server.mailbox.messages(email).length]).toEqual([
    429,
    true,
    5,
  ]);
});

test("a session past its limit can only send pictures, and others are not refused", async () => {
  await spend("requestsBySession");
  await server.restart();
  for (const path of ["/me", "/sync/pull", "/audit", "/devices", "/export", `/media/${newId()}`])
    await expectError(owner.call("GET", path), "tooManyRequests");
  await expectError(owner.call("POST", "/sync/push", { changes: [] }), "tooManyRequests");
  expect((await upload(owner, newId(), await picture())).status).toBe(200);
  expect((await (await server.signIn()).call("GET", "/me")).status).toBe(200);
});

test("a forwarded address counts only behind a trusted proxy", async () => {
  const fromElsewhere = () => server.call("GET", "/config", undefined, { "X-Forwarded-For": "203.0.113.9" });
  await server.call("GET", "/config");
  await spend("anonymousByAddress");
  await expectError(fromElsewhere(), "tooManyRequests");
  await expectError(server.call("GET", "/me", undefined, { Authorization: "Bearer guess" }), "tooManyRequests");
  expect((await server.call("GET", "/health")).status).toBe(200);

  server.env.TRUST_PROXY = "1";
  await server.restart();
  expect((await fromElsewhere()).status).toBe(200);
});
