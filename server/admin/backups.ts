import { execFile } from "node:child_process";
import { rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { unescape } from "node:querystring";
import { promisify } from "node:util";
import { OperatorError } from "@/server/settings";
import type { Db } from "@/server/storage/database";
import { refuseDatabase } from "@/server/storage/prepare";

/** Nothing in a backup lets anyone in. */
const LEFT_EMPTY = ["sessions", "sign_in_codes", "rate_limits"];
const MIGRATIONS = "__drizzle_migrations";

async function runTool(tool: string, options: string[], databaseUrl?: string): Promise<string> {
  const env = { ...process.env };
  if (databaseUrl) {
    // Other users of the machine can read a command line, but not its environment.
    const url = new URL(databaseUrl);
    if (url.password) env.PGPASSWORD = unescape(url.password);
    url.password = "";
    options = [`--dbname=${url}`, "--no-password", ...options];
  }
  try {
    return (await promisify(execFile)(tool, options, { env })).stdout;
  } catch (error) {
    const { code, stderr } = error as { code?: string; stderr?: string };
    throw new OperatorError(
      code === "ENOENT" ? `${tool} is not on the PATH. It comes with PostgreSQL.` : stderr?.trim(),
    );
  }
}

/** A backup that fails leaves an earlier file of the same name as it was. */
export async function backUp(databaseUrl: string, file: string): Promise<void> {
  const unfinished = `${file}.unfinished`;
  const cannotWrite = (error: Error): never => {
    throw new OperatorError(`Cannot write the backup: ${error.message}.`);
  };
  await writeFile(unfinished, "", { mode: 0o600 }).catch(cannotWrite);
  try {
    await runTool(
      "pg_dump",
      ["--format=custom", `--file=${unfinished}`, ...LEFT_EMPTY.map((table) => `--exclude-table-data=${table}`)],
      databaseUrl,
    );
    await rename(unfinished, file).catch(cannotWrite);
  } finally {
    await rm(unfinished, { force: true });
  }
}

async function hasNewerSchema(db: Db, source: string): Promise<boolean> {
  const [{ name }] = await db
    .rows<{ name: string | null }>(`select to_regclass('drizzle.${MIGRATIONS}') as name`)
    .catch(refuseDatabase);
  if (!name) return false;
  const backedUp = await runTool("pg_restore", ["--data-only", `--table=${MIGRATIONS}`, "--file=-", source]);
  return (await db.rows<{ hash: string }>(`select hash from ${name}`)).some(({ hash }) => !backedUp.includes(hash));
}

/** All or nothing: a damaged file, or one sealed under another key, leaves the database as it was. */
export async function restore(db: Db, databaseUrl: string, file: string): Promise<void> {
  const source = path.resolve(file);
  const state = await runTool("pg_restore", ["--data-only", "--table=server_state", "--file=-", source]);
  if (!state.includes(`\t${db.sealer.keyId}\t`))
    throw new OperatorError("DATA_KEY is not the key that this backup is sealed with.");
  // pg_restore would leave the newer tables standing, and the migration that makes them would then fail at every start.
  if (await hasNewerSchema(db, source))
    throw new OperatorError("This backup is from an older version of Ronda. Point DATABASE_URL at an empty database.");
  await runTool(
    "pg_restore",
    ["--clean", "--if-exists", "--single-transaction", "--no-owner", "--no-privileges", source],
    databaseUrl,
  );
}
