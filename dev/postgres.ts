import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import pg from "pg";
import { OperatorError } from "@/server/settings";
import { connectionConfig } from "@/server/storage/database";

const SOCKET_FOLDER = "/var/run/postgresql";

/** DATABASE_URL, or else the local PostgreSQL: through its socket where Linux has one, since that needs no password. */
export function devDatabaseUrl(): string {
  const socket = existsSync(`${SOCKET_FOLDER}/.s.PGSQL.5432`) ? `?host=${SOCKET_FOLDER}` : "";
  return (
    process.env.DATABASE_URL || `postgres://${encodeURIComponent(userInfo().username)}@localhost/ronda_dev${socket}`
  );
}

/** Another database on the same PostgreSQL. */
export function siblingUrl(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: name }).href;
}

export async function query(databaseUrl: string, text: string, values?: unknown[]): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client(connectionConfig(databaseUrl, "ronda-dev"));
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

function aboutDatabase(databaseUrl: string, statement: (name: string) => string): Promise<unknown> {
  const name = pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  return query(siblingUrl(databaseUrl, "postgres"), statement(name));
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await query(databaseUrl, "select").catch((error: { code?: string }) => {
      if (error.code !== "3D000") throw error;
      return aboutDatabase(databaseUrl, (name) => `create database ${name}`);
    });
  } catch (error) {
    const { message, code } = error as { message?: string; code?: string };
    const advice = error instanceof pg.DatabaseError ? "give your user a role that may create databases" : "start it";
    throw new OperatorError(`Ronda cannot use PostgreSQL (${message || code}): ${advice}, or set DATABASE_URL.`);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await aboutDatabase(databaseUrl, (name) => `drop database if exists ${name} with (force)`);
}
