import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import * as queries from "@/server/storage/bookQueries";
import { connectionConfig } from "@/server/storage/database";
import { prepareDatabase } from "@/server/storage/prepare";
import { createTestDatabase } from "@/test/support/database";

const stepsOf = (plan) => [plan, ...(plan.Plans ?? []).flatMap(stepsOf)];

test("a push's queries, planned while the database is still empty, never walk every book for a few records", async () => {
  const database = await createTestDatabase();
  const client = new pg.Client(connectionConfig(database.url));
  onTestFinished(() => client.end().then(database.drop));
  await prepareDatabase(database.url, "key");
  await client.connect();

  const { BY_FIELD, ...others } = queries;
  for (const { name, text } of Object.values({ ...BY_FIELD, ...others })) {
    const nulls = [...new Set(text.match(/\$\d/g))].fill("null");
    await client.query(`prepare "${name}" as ${text}`);
    const { rows } = await client.query(`explain (format json) execute "${name}"(${nulls})`);
    const walks = stepsOf(rows[0]["QUERY PLAN"][0].Plan).filter(
      (step) =>
        step["Node Type"] === "Seq Scan" ||
        (step["Index Name"]?.endsWith("_pk") && !step["Index Cond"]?.includes("(id = ")),
    );
    expect(walks, name).toEqual([]);
  }
});
