import { spawn } from "node:child_process";
import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import { connect, createServer, type Socket } from "node:net";
import path from "node:path";
import { pipeline } from "node:stream";
import { text } from "node:stream/consumers";
import pg from "pg";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import { callerOf } from "@/dev/apiClient";
import { startMailbox } from "@/dev/mailbox";
import { serveWebApp } from "@/server/http/webApp";
import { createLog } from "@/server/log";
import { readSettings } from "@/server/settings";
import { startServer } from "@/server/start";
import { BUSINESS_HEADER, DEVICE_HEADER, unpackPage } from "@/shared/protocol";
import { createTestDatabase } from "@/test/support/database";
import { change, newEmail, newId, startTestServer } from "@/test/support/server";
import { expectError, lendTo, movableClock, newPayment, PATIENTLY, timeZone } from "./drafts";

const clock = movableClock();
const server = await startTestServer({ clock });
afterAll(() => server.stop());
const owner = await server.newBusiness({ timeZone });
const asOwner = { Authorization: `Bearer ${owner.tokens.sessionToken}`, [BUSINESS_HEADER]: owner.businessId };
let devices = 0;

async function anotherCopy(env = {}, parts = {}) {
  const copy = await startServer(readSettings({ ...server.env, ...env }), { log: createLog("error"), ...parts });
  onTestFinished(() => copy.close());
  return callerOf(copy);
}

function runEntry(env = {}) {
  const child = spawn(process.execPath, ["--import", "tsx", "server/index.ts"], {
    env: { ...process.env, ...server.env, ...env },
  });
  onTestFinished(() => void child.kill("SIGKILL"));
  return { child, exitCode: once(child, "exit").then(([code]) => code) };
}

/** Returns once the server has let the pull in, which shows as its device's first sync. */
async function startWaitingPull(call) {
  const device = { id: newId(), receiptPrefix: `DEV${++devices}`, label: "" };
  await owner.call("POST", "/devices", device);
  const { cursor } = await owner.pull();
  const waiting = call("GET", `/sync/pull?since=${cursor}&wait=25`, undefined, {
    ...asOwner,
    [DEVICE_HEADER]: device.id,
  });
  await vi.waitUntil(
    async () => (await call("GET", "/devices", undefined, asOwner)).body.every((each) => each.lastSyncAt),
    PATIENTLY,
  );
  return { waiting };
}

/** A way to the test's database that can be cut. */
async function startLink() {
  const { host, port } = new pg.Client(server.databaseUrl);
  const sockets = new Set<Socket>();
  let isUp = true;
  const link = createServer((socket) => {
    if (!isUp) return void socket.destroy();
    sockets.add(socket);
    pipeline(
      socket,
      connect(host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port }),
      socket,
      () => {},
    );
  }).listen(0, "127.0.0.1");
  await once(link, "listening");
  onTestFinished(() => void link.close());
  const url = Object.assign(new URL(server.databaseUrl), { host: `127.0.0.1:${link.address().port}` });
  url.searchParams.delete("host");
  return {
    url: url.href,
    setUp(up: boolean) {
      isUp = up;
      if (!up) for (const socket of sockets) socket.destroy();
    },
  };
}

test.each([
  ...["DATABASE_URL", "SMTP_URL", "MAIL_FROM", "DATA_KEY"].map((name) => [name, ""]),
  ["DATABASE_URL", "mysql://user:hunter2@localhost/ronda"],
  ["SMTP_URL", "mail.example.com"],
  ["MAIL_FROM", "Ronda"],
  ["DATA_KEY", "c2hvcnQ="],
  ["PORT", "70000"],
  ["TRUST_PROXY", "true"],
])("%s set to %j is refused by name", (name, value) => {
  expect(() => readSettings({ ...server.env, [name]: value })).toThrow(
    new RegExp(`^${name} is not (set|valid): (?!.*hunter2).+\\.$`),
  );
});

test("a missing setting stops the process with one sentence", async () => {
  const { child, exitCode } = runEntry({ DATA_KEY: "" });
  expect(await text(child.stderr)).toMatch(/^DATA_KEY is not set: .*\.\n$/);
  expect(await exitCode).toBe(1);
});

test("SIGTERM answers a waiting pull and ends the process cleanly", async () => {
  const { child, exitCode } = runEntry();
  const [line] = await once(child.stdout, "data");
  const call = callerOf({ url: `http://127.0.0.1:${JSON.parse(line).port}` });
  await expectError(call("POST", "/billing/purchase", { proof: "dev-premium" }, asOwner), "purchaseRefused");

  const { waiting } = await startWaitingPull(call);
  child.kill("SIGTERM");
  expect((await waiting).body).toMatchObject({ records: [], more: false });
  expect(await exitCode).toBe(0);
});

test("copies that start at once on an empty database migrate it once", async () => {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  const copies = await Promise.all([1, 2, 3].map(() => anotherCopy({ DATABASE_URL: database.url })));
  for (const call of copies) expect((await call("GET", "/health")).body).toEqual({ status: "ok" });
  expect(await database.sql("select hash from drizzle.__drizzle_migrations group by hash having count(*) > 1")).toEqual(
    [],
  );
});

test("while PostgreSQL is away every answer means later, and then the server carries on", async () => {
  const link = await startLink();
  const call = await anotherCopy({ DATABASE_URL: link.url });
  const { loanId } = await lendTo(owner);
  const [duringOutage, afterIt] = [newPayment(owner, loanId), newPayment(owner, loanId)];
  const { waiting } = await startWaitingPull(call);
  await call("GET", "/health");

  link.setUp(false);
  await expectError(call("GET", "/health"), "unavailable");
  await expectError(call("POST", "/sync/push", { changes: [afterIt] }, asOwner), "unavailable");
  await expectError(call("POST", "/auth/refresh", owner.tokens), "unavailable");
  await owner.save([duringOutage]);

  link.setUp(true);
  expect(unpackPage((await waiting).body).records).toMatchObject([{ id: duringOutage.id }]);
  expect((await call("POST", "/sync/push", { changes: [afterIt] }, asOwner)).body.results).toMatchObject([
    { status: "accepted" },
  ]);
});

test("the app's paths get its page under a strict policy, and the API's never do", async () => {
  const script = `entry-${"0a".repeat(16)}.js`;
  await writeFile(path.join(server.folder, "index.html"), "<title>Ronda</title>");
  await writeFile(path.join(server.folder, script), "");
  const call = await anotherCopy({}, { webApp: serveWebApp(server.folder) });

  for (const appPath of [
    "/",
    "/sign-in",
    "/sync-status",
    "/import",
    "/activity",
    "/settings/receipt",
    `/receipts/${newId()}/${newId()}`,
    "/loans?status=open",
  ]) {
    const { body, headers } = await call("GET", appPath);
    expect([String(body), headers.get("Cache-Control")]).toEqual(["<title>Ronda</title>", "no-cache"]);
    expect(headers.get("Content-Security-Policy")).toContain("script-src 'self';");
  }
  expect((await call("GET", `/${script}`)).headers.get("Cache-Control")).toContain("immutable");
  for (const missing of ["/gone.js", "/auth/nothing"]) await expectError(call("GET", missing), "notFound");
  const { headers } = await call("GET", "/me", undefined, asOwner);
  expect([headers.get("Cache-Control"), headers.has("Strict-Transport-Security"), headers.has("X-Powered-By")]).toEqual(
    ["no-store", true, false],
  );
});

test("a logged error keeps its place in the code and drops its message", () => {
  const lines = [];
  const error = new Error("Inés\n    at Calle Oculta", { cause: new SyntaxError("ines@example.com") });
  createLog("error", { write: (line) => void lines.push(line) }).error({ error }, "request failed");
  expect(lines[0]).toMatch(/production\.test\.ts.*SyntaxError/);
  expect(lines[0]).not.toMatch(/Inés|Oculta|ines@/);
});

test("while SMTP is away sign-in says so, work goes on, and an invitation is mailed later", async () => {
  const email = newEmail();
  await server.mailbox.close();
  await expectError(server.call("POST", "/auth/code", { email }), "mailUnavailable");
  await owner.save([change("member.invite", { id: newId(), email, name: "Ana", role: "viewer", areaIds: [] })]);

  let mailbox;
  await server.restart(async () => {
    mailbox = await startMailbox(Number(new URL(server.mailbox.smtpUrl).port));
    clock.advance({ minutes: 6 });
  });
  onTestFinished(() => mailbox.close());
  await vi.waitFor(
    () => expect(mailbox.messages(email)).toMatchObject([{ subject: "Test Lending invited you to Ronda" }]),
    PATIENTLY,
  );
});
