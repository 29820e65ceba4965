import path from "node:path";
import { DrizzleQueryError } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { randomId } from "@/server/secrets";
import { OperatorError } from "@/server/settings";
import { connectionConfig } from "./database";
import { serverState } from "./schema";
import { noticeRestore } from "./serverState";

const MIGRATION_LOCK = 0x726f6e64;

export function refuseDatabase({ message, code }: Error & { code?: string }): never {
  throw new OperatorError(`Cannot use the PostgreSQL database in DATABASE_URL: ${message || code}.`);
}

/** Brings the schema up to date, one copy of the server at a time, and refuses a key other than the data's. */
export async function prepareDatabase(databaseUrl: string, keyId: string, now: Date): Promise<void> {
  const client = new pg.Client(connectionConfig(databaseUrl, "ronda-migrations")).on("error", () => {});
  await client.connect().catch(refuseDatabase);
  try {
    const orm = drizzle({ client, casing: "snake_case" });
    await client.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    const migrations = { migrationsFolder: path.join(__dirname, "migrations") };
    await migrate(orm, migrations);
    const { rows: applied } = await client.query("select from drizzle.__drizzle_migrations");
    if (applied.length > readMigrationFiles(migrations).length)
      throw new OperatorError("This database was upgraded by a newer version of Ronda. Run that version.");
    await orm.insert(serverState).values({ epoch: randomId(), keyId }).onConflictDoNothing();
    const [state] = await orm.select().from(serverState);
    if (state.keyId !== keyId) throw new OperatorError("DATA_KEY is not the key that this database is sealed with.");
    await noticeRestore({ orm }, now);
  } catch (error) {
    if (error instanceof DrizzleQueryError && error.cause) refuseDatabase(error.cause);
    throw error;
  } finally {
    await client.end();
  }
}
