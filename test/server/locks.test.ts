import pg from "pg";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { readSettings } from "@/server/settings";
import { connectionConfig, endAbandonedTransactions, openDatabase } from "@/server/storage/database";
import { startTestServer } from "@/test/support/server";
import { expectError, lendTo, newPayment, PATIENTLY } from "./drafts";

const server = await startTestServer();
afterAll(() => server.stop());

test("a copy that vanishes mid-statement holds up no other business, and its lock is taken from it", async () => {
  const [locked, other] = await Promise.all([server.newBusiness(), server.newBusiness()]);
  const { loanId } = await lendTo(locked);
  const vanished = new pg.Client(connectionConfig(server.databaseUrl)).on("error", () => {});
  await vanished.connect();
  await vanished.query("begin");
  await vanished.query("select from businesses where id = $1 for update", [locked.businessId]);
  vanished.connection.parse({ name: "", text: "select 1", types: [] }, true);

  const changes = [newPayment(locked, loanId)];
  const putOff = Array.from({ length: 30 }, () =>
    expectError(locked.call("POST", "/sync/push", { changes }), "unavailable"),
  );
  const waiting = () =>
    server.sql("select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'");
  await expect.poll(waiting, PATIENTLY).toHaveLength(1);
  await lendTo(other);
  expect((await server.call("GET", "/health")).status).toBe(200);
  await Promise.all(putOff);

  const db = openDatabase(readSettings(server.env));
  onTestFinished(() => db.pool.end());
  await endAbandonedTransactions(db, 5000);
  await locked.save(changes);
});
