import { deepStrictEqual } from "node:assert";
import type { BookStore } from "@/lib/store/types";
import { cashLineOf, cashLineOfHeld } from "@/shared/cashLines";
import { FIRST_DAY, LAST_DAY } from "@/shared/days";
import { addTotals, digestLoan, emptyTotals, isEmptyTotal, type DayTotal } from "@/shared/digest";
import type { BookRecord, LoanFile } from "@/shared/records";
import { viewOf } from "@/shared/visibility";
import { MemoryBook } from "./memoryBook";

export const ALL_TIME = { from: FIRST_DAY, to: LAST_DAY };

const plain = (value: unknown) => JSON.parse(JSON.stringify(value) ?? "null");
const byId = (rows: Iterable<{ id: string }>) => new Map([...rows].map((row) => [row.id, row]));

function assertSame(what: string, found: Map<string, unknown>, expected: Map<string, unknown>) {
  for (const key of new Set([...found.keys(), ...expected.keys()])) {
    deepStrictEqual({ [`${what} ${key}`]: plain(found.get(key)) }, { [`${what} ${key}`]: plain(expected.get(key)) });
  }
}

function summed(rows: DayTotal[], byDay = true) {
  const sums = new Map();
  for (const row of rows) {
    const key = [byDay && row.day, row.areaId, row.collectorId, row.takenBy].join();
    sums.set(key, addTotals(sums.get(key) ?? emptyTotals(), row));
  }
  return new Map([...sums].filter(([, totals]) => !isEmptyTotal(totals)));
}

export async function filesIn(store: BookStore) {
  const files: LoanFile[] = [];
  await store.scanLoans(undefined, (some) => void files.push(...some));
  return files;
}

/** The store's summaries and day totals equal a fresh replay of its own loan files. */
export async function assertCachesAreTrue(store: BookStore) {
  const replays = (await filesIn(store)).map((file) => ({
    ...digestLoan(file),
    client: store.client(file.loan.clientId),
  }));
  const summaries = replays.filter(({ client }) => !client.deletedAt).map(({ summary }) => summary);
  assertSame("summary", byId(await store.allLoans()), byId(summaries));
  const { loans } = store.book();
  const live = summaries.filter(({ id, closed, concerns }) => !closed || concerns || loans.has(id));
  assertSame("live summary", new Map(loans), byId(live));

  const rows = replays.flatMap(({ totals, client: { areaId, collectorId } }) =>
    totals.map((row) => ({ ...row, areaId, collectorId })),
  );
  assertSame("day total", summed(await store.dayTotals(ALL_TIME)), summed(rows));
  const today = store.today();
  const earlier = rows.filter(({ day }) => day < today);
  assertSame("opening total", summed(await store.totalsBefore(today), false), summed(earlier, false));
}

/** The store shows exactly what its member may see of the server's records. */
export async function assertAgreesWith(store: BookStore, records: BookRecord[]) {
  const book = store.book();
  const whole = new MemoryBook(records);
  const member = await whole.get("member", book.me.id);
  const seen = new MemoryBook();
  for (const record of records) {
    const loan = record.type === "entry" ? await whole.get("loan", record.loanId) : record;
    const client = loan.type === "loan" ? await whole.get("client", loan.clientId) : record;
    const view = viewOf(record, member, record.type === "area" ? record.id : client["areaId"]);
    if (view) seen.put([view]);
  }
  const standing = (type: "client" | "area" | "loan") => seen.all(type).filter(({ deletedAt }) => !deletedAt);
  const waiting = await seen.waitingHeld();
  const files = await filesIn(store);
  const cash = await store.cashRecords(ALL_TIME);

  assertSame("member", byId(book.members), byId(seen.all("member")));
  assertSame("area", byId(book.areas), byId(standing("area")));
  assertSame("client", new Map(book.clients), byId(standing("client")));
  assertSame("held change", byId(book.held), byId(waiting));
  assertSame("loan", byId(files.map(({ loan }) => loan)), byId(standing("loan")));
  const entries = standing("loan").flatMap(({ id }) => seen.file(id).entries);
  assertSame("entry", byId(files.flatMap((file) => file.entries)), byId(entries));
  assertSame("close", byId(cash.closes), byId(seen.all("cashClose")));

  const moving = (["loan", "entry", "cashEntry", "cashLine"] as const).flatMap((type) => seen.all(type));
  const [{ timeZone }] = seen.all("business");
  const lines = [...waiting.map((held) => cashLineOfHeld(held, timeZone)), ...moving.map(cashLineOf)].filter(Boolean);
  const shown = (await store.cashLines(ALL_TIME)).map(({ loanId, clientId, held, ...line }) => line);
  assertSame("cash line", byId(shown), byId(lines));
  await assertCachesAreTrue(store);
}
