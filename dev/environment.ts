import { devDatabaseUrl } from "./postgres";

/** Public, so it protects nothing: it is for invented data only. */
const DEV_DATA_KEY = Buffer.from("ronda dev key, for invented data").toString("base64");

/** The settings that development needs, under any that are already set. */
export function devEnvironment(): Record<string, string | undefined> {
  return {
    DATA_KEY: DEV_DATA_KEY,
    MAIL_FROM: "Ronda <ronda@example.com>",
    HOST: "127.0.0.1",
    RATE_LIMIT_SCALE: "100",
    ...process.env,
    DATABASE_URL: devDatabaseUrl(),
    SMTP_URL: "smtp://127.0.0.1",
  };
}
