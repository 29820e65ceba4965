import { execFile } from "node:child_process";
import { randomBytes } from "node:crypto";
import { stat, truncate } from "node:fs/promises";
import { promisify } from "node:util";
import { afterAll, expect, test } from "vitest";
import { createBusiness } from "@/dev/apiClient";
import { runCommand } from "@/server/admin/commands";
import { createLog } from "@/server/log";
import { readSettings } from "@/server/settings";
import { startServer } from "@/server/start";
import { change, newEmail, newId, startTestServer } from "@/test/support/server";
import {
  expectError,
  lendTo,
  movableClock,
  newArea,
  newClient,
  newLoan,
  newPayment,
  ofType,
  picture,
  timeZone,
  upload,
} from "./drafts";

const clock = movableClock();
const logged: string[] = [];
const server = await startTestServer({ clock, log: createLog("trace", { write: (line) => void logged.push(line) }) });
afterAll(() => server.stop());

const newKey = () => randomBytes(32).toString("base64");
const run = promisify(execFile);
const dump = async () => (await run("pg_dump", [server.databaseUrl])).stdout;

test("neither a dump nor the log holds anything personal, and a change of key loses nothing", async () => {
  const owner = await server.newBusiness({ name: "Préstamos Sigilo", ownerName: "Olga Reservada" });
  const details = {
    name: "Inés Secreta",
    idNumber: "CC 52.987.654",
    phone: "300 555 0199",
    addressText: "Calle Oculta 12",
    notes: "Pays at noon",
  };
  const { clientId, loanId } = await lendTo(owner, details);
  const position = { lat: 4.6123457, lng: -74.0765431 };
  const [signatureKey, signature, invitedEmail] = [newId(), await picture(), newEmail()];
  const [signed, mistaken] = [{ ...newPayment(owner, loanId, { signatureKey }), position }, newPayment(owner, loanId)];
  await owner.save([
    signed,
    mistaken,
    change("entry.void", { loanId, entryId: mistaken.id, reason: "Her sister paid" }),
    change("visit.record", { loanId, day: signed.body.paidOn, outcome: "other", note: "In hospital" }),
    change("client.pin", { id: clientId, ...position }),
    change("member.invite", { id: newId(), email: invitedEmail, name: "Ana", role: "viewer", areaIds: [] }),
  ]);
  expect(await owner.push([newClient({ ...details, areaId: newId() })])).toMatchObject([{ held: true }]);
  await upload(owner, signatureKey, signature);
  await owner.call("POST", "/devices", { id: newId(), receiptPrefix: "OLGA", label: "Phone of Olga" });
  await owner.call("POST", `/sync/push?name=${details.phone}`, `{"name": "${details.name}`);

  const before = await dump();
  expect(before).toContain(clientId);
  expect(logged.join()).toContain('"route":"/sync/push"');
  const secrets = [
    ...[details, position, owner.tokens].flatMap(Object.values),
    ...[owner.email, invitedEmail, "Préstamos", "Olga Reservada", "Phone of Olga", "Her sister", "In hospital"],
    ...[
      signature.toString("base64", 0, 24),
      signature.toString("hex", 0, 24),
      `"${server.mailbox.latestCode(owner.email)}"`,
    ],
  ];
  expect(secrets.filter((secret) => (before + logged.join()).includes(secret))).toEqual([]);

  const everything = async () => ({ ...(await owner.call("GET", "/export")).body, exportedAt: "" });
  const exported = await everything();
  const [{ key_id: oldKeyId }] = await server.sql("select key_id from server_state");
  const oldSettings = readSettings(server.env);
  server.env.NEW_DATA_KEY = newKey();
  await expect(server.admin("change-key")).rejects.toThrow("Stop every copy");
  await server.restart(async () => {
    await server.admin("change-key");
    server.env.DATA_KEY = server.env.NEW_DATA_KEY;
  });
  expect(await everything()).toEqual(exported);
  expect(await dump()).not.toContain(`${oldKeyId}.`);
  expect((await server.signIn(owner.email)).me).toEqual(owner.me);
  expect((await server.signIn(invitedEmail)).me.invitations).toHaveLength(1);
  await expect(startServer(oldSettings)).rejects.toThrow("DATA_KEY is not the key that this database is sealed with.");
});

test("a backup that is damaged or sealed under another key changes nothing", async () => {
  const owner = await server.newBusiness();
  const backup = await server.backup();
  await lendTo(owner);
  await expect(runCommand(["restore", backup], { ...server.env, DATA_KEY: newKey() })).rejects.toThrow("DATA_KEY");
  await truncate(backup, (await stat(backup)).size - 100);
  await expect(server.restore(backup)).rejects.toThrow("pg_restore");
  expect(ofType((await owner.pull()).records, "loan")).toHaveLength(1);
});

test("after a restore everyone signs in again, and a payment waits, held, until its loan is back", async () => {
  const owner = await server.newBusiness({ timeZone });
  const area = newArea();
  await owner.save([area]);
  const ana = await server.addMember(owner, { areaIds: [area.body.id] });
  const backup = await server.backup();

  const client = newClient({ areaId: area.body.id });
  const loan = newLoan(owner, client.body.id);
  const payment = newPayment(ana, loan.body.id);
  const voiding = change("entry.void", { loanId: loan.body.id, entryId: payment.id, reason: "Mistake" });
  await owner.save([client, loan]);
  await ana.save([payment]);
  const latecomer = await server.newBusiness();
  const before = await ana.pull();

  await server.restore(backup);
  await expectError(server.call("POST", "/auth/refresh", ana.tokens), "sessionExpired");
  await Promise.all([owner, ana, latecomer].map(server.signInAgain));
  const [page] = (await ana.pull(before.cursor)).pages;
  expect([page.copy.first, page.epoch === before.pages[0].epoch]).toEqual([true, false]);
  expect((await createBusiness(latecomer, { id: latecomer.businessId })).me).toEqual(latecomer.me);

  const statuses = async (member, changes) => (await member.push(changes)).map(({ status }) => status);
  expect(await statuses(ana, [payment])).toEqual(["waiting"]);
  const meanwhile = (await owner.pull()).records;
  expect([ofType(meanwhile, "held").length, ofType(meanwhile, "notice").length]).toEqual([1, 0]);
  expect(await statuses(owner, [client, loan, voiding])).toEqual(["accepted", "accepted", "waiting"]);
  await ana.save([payment]);
  await owner.save([voiding]);
  expect(ofType((await owner.pull()).records, "held")).toMatchObject([{ status: "accepted" }]);

  const refusedClient = newClient({ areaId: area.body.id });
  const onRefused = newLoan(owner, refusedClient.body.id);
  await ana.push([refusedClient]);
  expect(await statuses(owner, [onRefused, newPayment(owner, onRefused.body.id)])).toEqual(["rejected", "rejected"]);

  const neverBack = newPayment(ana, newId());
  expect(await statuses(ana, [neverBack])).toEqual(["waiting"]);
  clock.advance({ days: 31 });
  await server.signInAgain(ana);
  expect(await ana.push([neverBack])).toMatchObject([{ status: "rejected", reason: "missing", held: true }]);
});

test("a dump that is restored by hand is noticed at the next start, and an ordinary restart is not taken for one", async () => {
  const owner = await server.newBusiness();
  const epoch = async () => (await owner.pull()).pages[0].epoch;
  const [before, file] = [await epoch(), `${server.folder}/own.dump`];
  await run("pg_dump", ["--format=custom", `--file=${file}`, server.databaseUrl]);
  await server.restart();
  expect(await epoch()).toBe(before);

  await server.restart(() => run("pg_restore", ["--clean", `--dbname=${server.databaseUrl}`, file]));
  await expectError(server.call("POST", "/auth/refresh", owner.tokens), "sessionExpired");
  await server.signInAgain(owner);
  expect(await epoch()).not.toBe(before);

  await server.sql("insert into drizzle.__drizzle_migrations (hash) values ('of a newer version')");
  await expect(server.admin("restore", file)).rejects.toThrow("older version");
});
