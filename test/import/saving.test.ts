import { expect, test } from "vitest";
import { destinationOf } from "@/lib/import/preview";
import { saveImport, unfinishedImportOf } from "@/lib/import/saveImport";
import { byRouteOrder } from "@/lib/route";
import { standingOf } from "@/shared/digest";
import { openDevice, type TestDevice } from "@/test/support/device";
import { MemoryServer } from "@/test/support/memoryServer";
import { lines, understand } from "./books";

const ROWS = 120;

function bookFile(collector: string, paid = 30) {
  return lines(
    "Name,ID number,Principal,Total,Instalments,Frequency,Start date,Paid,Area,Collector",
    ...Array.from({ length: ROWS }, (_, row) => {
      const place = row % 2 === 0 ? `${row % 4 === 0 ? "Río" : "RIO"},${collector}` : "Mercado,Someone Else";
      return `Client ${ROWS - row},00${row + 1},100,120,4,weekly,2020-01-06,${paid},${place}`;
    }),
  );
}

async function bringIn(device: TestDevice, file: string, progress = () => {}) {
  const { rows } = await understand(file, {}, await destinationOf(device.store));
  await saveImport(device.store, { fileName: "book.csv", rows, collectors: {} }, progress);
  return rows;
}

const sizeOf = ({ book }: TestDevice) => [book.clients.size, book.loans.size, book.areas.length, book.imports.length];
const owedOn = ({ book, store }: TestDevice) =>
  [...book.loans.values()].reduce((sum, loan) => sum + standingOf(loan, store.today()).overdueAmount, 0);

test("an import carries on after an interruption, adds nothing twice, and can be undone and made again", async () => {
  const server = new MemoryServer({ plan: "premium" });
  const [desk, phone, collector] = [
    await openDevice(server, server.owner),
    await openDevice(server, server.owner),
    await openDevice(server, server.collector),
  ];
  const file = bookFile(collector.book.me.name.toUpperCase());

  await expect(bringIn(desk, file, () => void (desk.disk.full = true))).rejects.toThrow();
  desk.disk.full = false;
  await desk.restart();
  expect(sizeOf(desk)).toEqual([100, 100, 2, 1]);
  expect(unfinishedImportOf(desk.book)).toMatchObject({ clientCount: ROWS });
  const rows = await bringIn(desk, file);
  expect(unfinishedImportOf(desk.book)).toBeUndefined();
  expect(sizeOf(desk)).toEqual([ROWS, ROWS, 2, 1]);
  expect([...desk.book.clients.values()].sort(byRouteOrder).map(({ name }) => name)).toEqual(
    rows.map(({ client }) => client.name),
  );

  for (const device of [desk, phone, collector]) await device.sync();
  expect(owedOn(phone)).toBe(ROWS * 90_00);
  expect([...collector.book.clients.values()].map(({ collectorId }) => collectorId)).toEqual(
    Array(ROWS / 2).fill(collector.book.me.id),
  );

  const [headings, ...body] = bookFile("Nobody", 60)
    .replaceAll(",00", ",")
    .replaceAll(",", ";")
    .toUpperCase()
    .split("\n");
  await bringIn(phone, lines(headings, ...body.reverse()));
  expect(phone.book.unsent).toEqual([]);

  await phone.save("import.undo", { id: phone.book.imports[0].id });
  for (const device of [phone, desk]) await device.sync();
  expect(sizeOf(desk)).toEqual([0, 0, 2, 1]);
  await bringIn(desk, bookFile("Nobody", 60));
  for (const device of [desk, phone]) await device.sync();
  expect([owedOn(phone), desk.book.rejected]).toEqual([ROWS * 60_00, []]);
});

test("an interrupted import of loans for known clients is noticed, and a client deleted later is no interruption", async () => {
  const server = new MemoryServer({ plan: "premium" });
  const device = await openDevice(server, server.owner);
  const file = bookFile("Nobody");
  const clients = await bringIn(device, lines(file.replace(/^(.*?,.*?),.*$/gm, "$1"), "Gone,999"));
  await device.save("client.delete", { id: clients.at(-1).client.id });
  expect(unfinishedImportOf(device.book)).toBeUndefined();

  await expect(bringIn(device, file, () => void (device.disk.full = true))).rejects.toThrow();
  device.disk.full = false;
  await device.restart();
  expect(unfinishedImportOf(device.book)).toMatchObject({ clientCount: 0, loanCount: ROWS });
  await bringIn(device, file);
  expect([unfinishedImportOf(device.book), device.book.loans.size]).toEqual([undefined, ROWS]);
});

test("a changed frequency adds no second loan, and a changed amount is pointed out", async () => {
  const server = new MemoryServer();
  const [device, collector] = [await openDevice(server, server.owner), await openDevice(server, server.collector)];
  const file = (principal: number, frequency: string) =>
    lines(
      "Name,Principal,Total,Instalments,Frequency,Start date,Collector",
      `Ana,${principal},120,4,${frequency},2020-01-06,${collector.book.me.name}`,
    );
  await bringIn(device, file(100, "daily"));
  expect(await bringIn(device, file(100, "weekly"))).toMatchObject([{ isNew: false }]);
  expect(await bringIn(device, file(110, "daily"))).toMatchObject([{ isNew: true, besideAnother: true }]);

  // The file names no area, and its collector sees the client all the same.
  for (const each of [device, collector]) await each.sync();
  expect(collector.book.clients.size).toBe(1);
});

test("two devices that import one file offline leave one copy", async () => {
  const server = new MemoryServer({ plan: "premium" });
  const devices = [await openDevice(server, server.owner), await openDevice(server, server.owner)];
  for (const device of devices) await bringIn(device, bookFile("Nobody"));
  for (const device of [...devices, ...devices]) await device.sync();
  for (const device of devices) expect([...sizeOf(device), owedOn(device)]).toEqual([ROWS, ROWS, 2, 1, ROWS * 90_00]);
});

test("a client who repaid and was deleted stays deleted, and holds up no new row", async () => {
  const server = new MemoryServer();
  const device = await openDevice(server, server.owner);
  const file = lines(
    "Name,Principal,Total,Instalments,Frequency,Start date,Paid",
    "Ana,100,120,4,weekly,2020-01-06,120",
  );
  const [{ client }] = await bringIn(device, file);
  await device.save("client.delete", { id: client.id });
  await bringIn(device, lines(file, "Bea,100,120,4,weekly,2020-01-06,0"));
  expect([...device.book.clients.values()]).toMatchObject([{ name: "Bea" }]);
  expect(device.book.imports).toMatchObject(Array(2).fill({ clientCount: 1, loanCount: 1 }));
});
