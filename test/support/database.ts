import { randomBytes } from "node:crypto";
import { devDatabaseUrl, dropDatabase, ensureDatabase, query, siblingUrl } from "@/dev/postgres";

/** An empty database of its own, on the PostgreSQL of DATABASE_URL or else the local one. */
export async function createTestDatabase() {
  const url = siblingUrl(devDatabaseUrl(), `ronda_test_${randomBytes(6).toString("hex")}`);
  await ensureDatabase(url);
  return {
    url,
    sql: (text: string, values?: unknown[]) => query(url, text, values),
    drop: () => dropDatabase(url),
  };
}
