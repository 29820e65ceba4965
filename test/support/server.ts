import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { addMember, callerOf, createBusiness, newId, signIn, type Actor, type User } from "@/dev/apiClient";
import { startMailbox } from "@/dev/mailbox";
import { createDevPurchaseVerifier } from "@/dev/purchaseVerifier";
import { runCommand } from "@/server/admin/commands";
import { serveWebApp } from "@/server/http/webApp";
import { createLog } from "@/server/log";
import { readSettings } from "@/server/settings";
import { startServer, type ServerParts } from "@/server/start";
import { SERVER_APPLICATION } from "@/server/storage/database";
import type { BodyOf } from "@/shared/changes";
import type { NewBusiness } from "@/shared/protocol";
import { createTestDatabase } from "./database";
import { zoneAtMidday } from "./midday";

export { actAs, change, newId, type Actor, type User } from "@/dev/apiClient";

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

interface Options extends ServerParts {
  /** A web export to serve. */
  webRoot?: string;
  env?: Record<string, string>;
}

export function newEmail(name = "user") {
  return `${name}.${randomBytes(5).toString("hex")}@example.com`;
}

/** The real server in this process, with a database of its own and a real SMTP mailbox. */
export async function startTestServer({ webRoot, env: overrides, ...given }: Options = {}) {
  const [database, mailbox, folder] = await Promise.all([
    createTestDatabase(),
    startMailbox(),
    mkdtemp(path.join(tmpdir(), "ronda-test-")),
  ]);
  const env: Record<string, string> = {
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: "Ronda <ronda@example.com>",
    DATA_KEY: randomBytes(32).toString("base64"),
    HOST: "127.0.0.1",
    PORT: "0",
    // Every user of a test comes from one address, far faster than people do.
    RATE_LIMIT_SCALE: "10000",
    ...overrides,
  };
  const parts: ServerParts = {
    purchaseVerifier: createDevPurchaseVerifier(given.clock),
    webApp: webRoot ? serveWebApp(webRoot) : undefined,
    log: createLog("error"),
    ...given,
  };
  let running = await startServer(readSettings(env), parts);
  const { url, port } = running;
  const site = { url, mailbox };
  const admin = (...words: string[]) => runCommand(words, env, given.clock?.());

  /** Comes back on the same port, with `env` as it is by then. */
  async function restart(meanwhile?: () => Promise<unknown>) {
    await running.close();
    try {
      await meanwhile?.();
    } finally {
      running = await startServer({ ...readSettings(env), port }, parts);
    }
  }

  return {
    ...site,
    env,
    folder,
    databaseUrl: database.url,
    sql: database.sql,
    /** With no sign-in. */
    call: callerOf(site),
    admin,
    restart,
    /** Cuts its transactions and sockets wherever they are, as the death of its process would, and starts it again. */
    async crash() {
      await database.sql(
        "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = $1",
        [SERVER_APPLICATION],
      );
      running.httpServer.closeAllConnections();
      await restart();
    },
    signIn: (email = newEmail()) => signIn(site, email),
    /** Gives a user or actor a new session, as after a restore or a jump of the clock. */
    async signInAgain(user: User) {
      Object.assign(user.tokens, (await signIn(site, user.email)).tokens);
    },
    async newBusiness({
      email = newEmail("owner"),
      premium,
      ...settings
    }: Partial<NewBusiness> & { email?: string; premium?: boolean } = {}) {
      const zone = given.clock ? {} : { timeZone: zoneAtMidday() };
      const owner = await createBusiness(await signIn(site, email), { ...zone, ...settings });
      if (premium) await admin("plan", owner.businessId, "premium");
      return owner;
    },
    addMember(owner: Actor, { role = "collector", ...rest }: Partial<BodyOf<"member.invite">> = {}) {
      return addMember(site, owner, {
        id: newId(),
        email: newEmail(role),
        name: `Test ${role}`,
        role,
        areaIds: [],
        ...rest,
      });
    },
    async expireSessions(userId?: string) {
      await database.sql(
        "update sessions set expires_at = 'epoch', token_expires_at = 'epoch' where user_id = coalesce($1, user_id)",
        [userId],
      );
    },
    async backup() {
      const file = path.join(folder, `${newId()}.dump`);
      await admin("backup", file);
      return file;
    },
    restore: (file: string) => restart(() => admin("restore", file)),
    async stop() {
      await running.close();
      await Promise.all([mailbox.close(), database.drop(), rm(folder, { recursive: true })]);
    },
  };
}
