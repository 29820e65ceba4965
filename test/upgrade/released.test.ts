import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { describe, expect, onTestFinished, test } from "vitest";
import { prepareDatabase } from "@/server/storage/prepare";
import { assertAgreesWith, assertCachesAreTrue, filesIn } from "@/test/support/agreement";
import { createTestDatabase } from "@/test/support/database";
import { openDevice, TestDevice } from "@/test/support/device";
import { startTestServer } from "@/test/support/server";

// Each folder holds an invented business as the commit that it is named after stored it, and as that commit showed it.
// The collector's phone has a held loan, a payment that no pull has brought back, and two payments unsent.
const RELEASES = readdirSync(__dirname).filter((name) => !name.includes("."));
const DATA_KEY = Buffer.alloc(32, 1).toString("base64");
const NOW = Date.parse("2027-01-05T15:30:00.000Z");

describe.each(RELEASES)("what %s stored", (release) => {
  const read = (name: string) => readFileSync(path.join(__dirname, release, name), "utf8");
  const shown = JSON.parse(read("shown.json"));

  async function upgraded() {
    const server = await startTestServer({ clock: () => new Date(NOW), env: { DATA_KEY } });
    onTestFinished(() => server.stop());
    await server.restart(() =>
      server.sql(`drop schema public, drizzle cascade; create schema public; ${read("database.sql")}`),
    );
    const phone = new TestDevice(server, { now: () => NOW });
    const { stores, keys, secrets } = JSON.parse(read("phone.json"));
    for (const name in stores) phone.disk.stores.set(name, new Map(Object.entries(stores[name])));
    for (const name in keys) phone.disk.keys.set(name, Buffer.from(keys[name], "base64"));
    for (const name in secrets) phone.disk.secrets.set(name, secrets[name]);
    await phone.state.start();
    const office = await openDevice(server, { email: "owner@example.com" }, { now: () => NOW });
    const exported = async () => JSON.parse(Buffer.from(await office.state.api.exportBook()).toString());
    return { server, phone, office, exported };
  }

  test("opens whole, on the server and on a phone with no signal", async () => {
    const { phone, exported } = await upgraded();
    expect(await exported()).toEqual({ ...shown.exported, exportedAt: expect.anything(), devices: expect.anything() });
    const { clients, rejected, unsent } = phone.book;
    expect({ clients: [...clients.values()], files: await filesIn(phone.store), rejected, unsent }).toEqual({
      ...shown.phone,
      unsent: expect.arrayContaining(shown.phone.unsent),
    });
    await assertCachesAreTrue(phone.store);
  });

  test("takes the unsent queue, and nothing twice when a restore has it all sent again", async () => {
    const { server, phone, office, exported } = await upgraded();
    await phone.sync();
    await server.restore(await server.backup());
    await Promise.all([phone.sync(), office.sync()]);
    await Promise.all([phone.signIn("collector@example.com"), office.signIn()]);
    await phone.sync();

    const book = await exported();
    const ids = (list) => list.map(({ id }) => id).sort();
    for (const list of ["entries", "audit"]) {
      expect(ids(book[list])).toEqual(ids([...shown.exported[list], ...shown.phone.unsent]));
    }
    expect(book.entries.filter(({ flags }) => flags)).toEqual([]);
    expect(book.media).toHaveLength(2);
    const records = Object.values<any>(book).flat();
    await assertAgreesWith(
      phone.store,
      records.filter(({ type, id }) => type && id),
    );
  });
});

test("a server does not start on a database that a newer version has upgraded", async () => {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  const prepare = () => prepareDatabase(database.url, "key", new Date());
  await prepare();
  await database.sql("insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9e12)");
  await expect(prepare()).rejects.toThrow("newer version");
});
