import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { Database } from "@/lib/store/database";
import { Table } from "@/lib/store/table";
import { FORMAT_VERSION, Vault } from "@/lib/store/vault";
import { MemoryDisk } from "@/test/support/memoryDisk";

const open = (disk: MemoryDisk) => Vault.open(disk.powerOn(), "test");

describe("a vault", () => {
  test("keeps nothing in the clear, and a long value in parts that it later clears away", async () => {
    const disk = new MemoryDisk();
    const long = "Conceição Muñoz ".repeat(200_000);
    await (await open(disk)).write([["value", long]]);
    const stored = disk.stores.get("test");
    expect([...stored.values()].some((text) => Buffer.from(text, "base64").includes("Muñoz"))).toBe(false);

    const vault = await open(disk);
    expect((await vault.read(["value"]))[0] === long).toBe(true);
    await vault.write([["value", "short"]]);
    expect([...stored.keys()]).toEqual(["format", "value"]);
  });

  test("writes more keys than AsyncStorage takes at once all or none, wherever the power goes", async () => {
    const keys = Array.from({ length: 1100 }, (_, index) => `key/${index}`);
    const before = keys.map((_, index) => (index % 50 === 0 ? "old" : undefined));
    const after = keys.map((_, index) => (index % 20 === 0 ? undefined : "new"));
    const outcomes = new Set();
    for (let writesLeft = 0; writesLeft < 7; writesLeft++) {
      const disk = new MemoryDisk();
      const vault = await open(disk);
      await vault.write(keys.map((key, index) => [key, before[index]]));
      disk.powerCut = { writesLeft, lastWriteLands: false };
      const [{ status }] = await Promise.allSettled([vault.write(keys.map((key, index) => [key, after[index]]))]);

      // The power goes again while the next start is mending the tear.
      disk.powerCut = { writesLeft: 1, lastWriteLands: false };
      await Promise.allSettled([open(disk)]);
      disk.powerCut = undefined;
      expect(await (await open(disk)).read(keys)).toEqual(status === "fulfilled" ? after : before);
      outcomes.add(status);
    }
    expect(outcomes.size).toBe(2);
  });

  test.each([
    ["its key is missing", "unreadable", (disk) => disk.keys.clear()],
    ["the disk cannot be read", "unreadable", (disk) => (disk.failsToRead = true)],
    ["a value is damaged", "unreadable", (disk) => disk.stores.get("test").set("value", "A".repeat(60))],
    ["a newer app wrote it", "newerFormat", (disk) => disk.stores.get("test").set("format", `${FORMAT_VERSION + 1}`)],
  ])("fails, and resets nothing, when %s", async (_, fault, spoil) => {
    const disk = new MemoryDisk();
    await (await open(disk)).write([["value", 1]]);
    spoil(disk);
    const before = structuredClone([disk.stores, [...disk.keys.keys()]]);

    await expect(open(disk).then((vault) => vault.read(["value"]))).rejects.toMatchObject({ fault });
    expect([disk.stores, [...disk.keys.keys()]]).toEqual(before);
  });
});

test("a table equals a map after any transactions, failed ones too, in memory and when read again", async () => {
  const edit = fc.tuple(fc.nat(11).map(String), fc.option(fc.nat(), { freq: 2 }));
  const transactions = fc.array(fc.record({ edits: fc.array(edit, { maxLength: 14 }), fails: fc.boolean() }));
  const tableOn = async (disk: MemoryDisk) => {
    const db = new Database(await open(disk));
    const table = new Table<[string, number]>(db, "rows", ([key]) => key, 2);
    await table.load();
    return { db, table };
  };
  await fc.assert(
    fc.asyncProperty(transactions, async (all) => {
      const disk = new MemoryDisk();
      const { db, table } = await tableOn(disk);
      const model = new Map();
      for (const { edits, fails } of all) {
        const work = db.transact(() => {
          edits.forEach(([key, value]) => (value === null ? table.delete(key) : table.put([key, value])));
          if (fails) throw new Error("Refused");
          edits.forEach(([key, value]) => (value === null ? model.delete(key) : model.set(key, value)));
        });
        await (fails ? expect(work).rejects.toThrow("Refused") : work);
        expect(new Map(table.all())).toEqual(model);
        expect(table.size).toBe(model.size);
      }
      expect((await tableOn(disk)).table.all().sort()).toEqual([...model].sort());
    }),
    { seed: 1, numRuns: 150 },
  );
});
