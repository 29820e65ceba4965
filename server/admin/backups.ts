import { execFile } from "node:child_process";
import { rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { OperatorError } from "@/server/settings";

/** Nothing in a backup lets anyone in. */
const LEFT_EMPTY = ["sessions", "sign_in_codes", "rate_limits"];

async function runTool(tool: string, options: string[], databaseUrl?: string): Promise<string> {
  const env = { ...process.env };
  if (databaseUrl) {
    // Other users of the machine can read a command line, but not its environment.
    const url = new URL(databaseUrl);
    if (url.password) env.PGPASSWORD = decodeURIComponent(url.password);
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
  await writeFile(unfinished, "", { mode: 0o600 }).catch((error: Error) => {
    throw new OperatorError(`Cannot write the backup: ${error.message}.`);
  });
  try {
    await runTool(
      "pg_dump",
      ["--format=custom", `--file=${unfinished}`, ...LEFT_EMPTY.map((table) => `--exclude-table-data=${table}`)],
      databaseUrl,
    );
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
}

/** All or nothing: a damaged file, or one sealed under another key, leaves the database as it was. */
export async function restore(databaseUrl: string, file: string, keyId: string): Promise<void> {
  const source = path.resolve(file);
  const state = await runTool("pg_restore", ["--data-only", "--table=server_state", "--file=-", source]);
  if (!state.includes(`\t${keyId}\t`))
    throw new OperatorError("DATA_KEY is not the key that this backup is sealed with.");
  await runTool(
    "pg_restore",
    ["--clean", "--if-exists", "--single-transaction", "--no-owner", "--no-privileges", source],
    databaseUrl,
  );
}
