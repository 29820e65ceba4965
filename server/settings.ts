import express from "express";
import { z } from "zod";

/** Something for whoever runs the server to put right. Its message is all that they are shown. */
export class OperatorError extends Error {}

type Environment = Record<string, string | undefined>;

export interface DatabaseSettings {
  databaseUrl: string;
  dataKey: Buffer;
}

export interface Settings extends DatabaseSettings {
  smtpUrl: string;
  mailFrom: string;
  port: number;
  host?: string;
  /** As Express's "trust proxy": a number of proxies, or their addresses. */
  trustProxy: number | string;
  publicUrl?: string;
  rateLimitScale: number;
}

/** The message never repeats the value, which may hold a password. */
function read<Value>(env: Environment, name: string, schema: z.ZodType<Value>, expected: string): Value {
  const given = env[name]?.trim() || undefined;
  const result = schema.safeParse(given);
  if (!result.success)
    throw new OperatorError(`${name} is ${given ? "not valid" : "not set"}: it must be ${expected}.`);
  return result.data;
}

function isProxyList(addresses: string): boolean {
  try {
    express().set("trust proxy", addresses);
    return true;
  } catch {
    return false;
  }
}

const wholeNumber = z.string().regex(/^\d+$/).transform(Number);
const key = z
  .base64()
  .transform((text) => Buffer.from(text, "base64"))
  .refine((bytes) => bytes.length === 32);
const sender = z.string().regex(/^([^<>\s]+@[^<>\s]+|[^<>\n]*<[^<>\s]+@[^<>\s]+>)$/);

export function readKey(env: Environment, name: string): Buffer {
  return read(env, name, key, "32 random bytes in base64, as `openssl rand -base64 32` prints");
}

export function readDatabaseSettings(env: Environment): DatabaseSettings {
  return {
    databaseUrl: read(
      env,
      "DATABASE_URL",
      z.url({ protocol: /^postgres(ql)?$/ }),
      "the address of a PostgreSQL database, as in .env.example",
    ),
    dataKey: readKey(env, "DATA_KEY"),
  };
}

export function readSettings(env: Environment): Settings {
  return {
    ...readDatabaseSettings(env),
    smtpUrl: read(env, "SMTP_URL", z.url({ protocol: /^smtps?$/, hostname: /./ }), "an smtp:// or smtps:// address"),
    mailFrom: read(env, "MAIL_FROM", sender, "an e-mail address, alone or as Name <address>"),
    port: read(env, "PORT", wholeNumber.pipe(z.number().max(65_535)).default(4300), "a port number"),
    host: env.HOST || undefined,
    trustProxy: read(
      env,
      "TRUST_PROXY",
      wholeNumber.or(z.string().refine(isProxyList)).default(0),
      "the number of proxies in front, or their addresses",
    ),
    publicUrl: read(env, "PUBLIC_URL", z.url({ protocol: /^https?$/ }).optional(), "an http:// or https:// address"),
    rateLimitScale: read(
      env,
      "RATE_LIMIT_SCALE",
      z.coerce.number().positive().max(100_000).default(1),
      "a number above 0, up to 100000",
    ),
  };
}
