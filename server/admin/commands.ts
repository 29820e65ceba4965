import { z } from "zod";
import { setPlan } from "@/server/plans";
import { OperatorError, readDatabaseSettings, readKey } from "@/server/settings";
import { openDatabase, type Db } from "@/server/storage/database";
import { countServerConnections, resealAll } from "@/server/storage/keyChange";
import { prepareDatabase } from "@/server/storage/prepare";
import { findRecord, listBusinesses } from "@/server/storage/records";
import { createSealer } from "@/server/storage/sealing";
import { beginNewEpoch, readRemoteConfig, setRemoteConfig } from "@/server/storage/serverState";
import { endOfDay } from "@/shared/zonedDays";
import { daySchema, idSchema } from "@/shared/primitives";
import type { RemoteConfig } from "@/shared/protocol";
import type { Business } from "@/shared/records";
import { backUp, restore } from "./backups";

interface Context {
  db: Db;
  databaseUrl: string;
  env: Record<string, string | undefined>;
  now: Date;
}

interface Command {
  usage: string;
  purpose: string;
  /** Undefined when the words do not fit. */
  read(words: string[]): ((context: Context) => Promise<string>) | undefined;
}

function command<Words>(
  usage: string,
  purpose: string,
  schema: z.ZodType<Words>,
  run: (context: Context, words: Words) => Promise<string>,
): Command {
  return {
    usage,
    purpose,
    read(words) {
      const result = schema.safeParse(words);
      return result.success ? (context) => run(context, result.data) : undefined;
    },
  };
}

async function configure(db: Db, patch?: Partial<RemoteConfig>): Promise<string> {
  if (patch) await setRemoteConfig(db, patch);
  return JSON.stringify(await readRemoteConfig(db), null, 2);
}

/** The name is quoted as JSON, so that a user's text cannot steer the terminal. */
function describe({ id, name, plan, premiumUntil }: Business): string {
  return `${id}  ${JSON.stringify(name)}  ${plan}${premiumUntil ? ` until ${premiumUntil}` : ""}`;
}

const nothing = z.tuple([]);
const file = z.tuple([z.string().min(1)]);
const text = z
  .array(z.string())
  .transform((words) => words.join(" ").trim())
  .pipe(z.string().max(500));
const NEW_EPOCH = "Everyone must sign in again, and their phones then send what the backup lacks.";

const COMMANDS: Record<string, Command> = {
  config: command("", "Show what GET /config answers", nothing, ({ db }) => configure(db)),
  maintenance: command("on|off", "Block or allow writes", z.tuple([z.stringbool()]), ({ db }, [maintenance]) =>
    configure(db, { maintenance }),
  ),
  message: command(
    "[TEXT]",
    "Set the message that apps show (500 characters); none clears it",
    text,
    ({ db }, message) => configure(db, { message }),
  ),
  "min-version": command(
    "X.Y.Z",
    "Ask older apps to update",
    z.tuple([z.string().regex(/^\d+\.\d+\.\d+$/)]),
    ({ db }, [minVersion]) => configure(db, { minVersion }),
  ),
  contact: command(
    "[TEXT]",
    "Say whom to ask for Premium (500 characters); none clears it",
    text,
    ({ db }, premiumContact) => configure(db, { premiumContact }),
  ),
  businesses: command(
    "",
    "List each business's id, name and plan",
    nothing,
    async ({ db }) => (await listBusinesses(db)).map(describe).join("\n") || "There are no businesses yet.",
  ),
  plan: command(
    "BUSINESS_ID free|premium [YYYY-MM-DD]",
    "Set a plan, for good or to the end of a day",
    z
      .tuple([idSchema, z.enum(["free", "premium"]), daySchema.optional()])
      .refine(([, plan, day]) => plan === "premium" || !day),
    async ({ db, now }, [id, plan, lastDay]) => {
      const business = await findRecord(db, id, "business", id);
      if (!business) throw new OperatorError(`No business has the id ${id}. The command "businesses" lists them.`);
      const premiumUntil = lastDay && endOfDay(lastDay, business.timeZone);
      return describe({ ...business, ...(await setPlan(db, id, now, () => ({ plan, premiumUntil }))) });
    },
  ),
  backup: command("FILE", "Write a backup", file, async ({ databaseUrl }, [path]) => {
    await backUp(databaseUrl, path);
    return `Backed up to ${path}. Restoring it needs the present DATA_KEY.`;
  }),
  restore: command("FILE", "Replace the database with a backup", file, async ({ db, databaseUrl, now }, [path]) => {
    await restore(db, databaseUrl, path);
    await prepareDatabase(databaseUrl, db.sealer.keyId, now);
    return `Restored ${path}. ${NEW_EPOCH}`;
  }),
  "new-epoch": command("", "Finish a restore from a disk's or a provider's snapshot", nothing, async ({ db, now }) => {
    await beginNewEpoch(db, now);
    return NEW_EPOCH;
  }),
  "change-key": command("", "Seal everything again under NEW_DATA_KEY", nothing, async ({ db, env }) => {
    const sealer = createSealer(readKey(env, "NEW_DATA_KEY"));
    if (await countServerConnections(db))
      throw new OperatorError("Stop every copy of the server before changing the key.");
    await resealAll(db, sealer);
    return "Done. Set DATA_KEY to the new key, start the server and make a backup. Older backups need the old key.";
  }),
};

function usageOf(names: string[]): string {
  const lines = names.map((name) => `  ${`${name} ${COMMANDS[name].usage}`.padEnd(44)}${COMMANDS[name].purpose}`);
  return ["Usage: npm run admin -- COMMAND", ...lines].join("\n");
}

/** Runs one command and returns what to tell the operator. Running servers follow at once, since they keep no state. */
export async function runCommand(
  [name = "help", ...words]: string[],
  env: Context["env"],
  now = new Date(),
): Promise<string> {
  if (name === "help" || name === "--help") return usageOf(Object.keys(COMMANDS));
  if (!Object.hasOwn(COMMANDS, name)) throw new OperatorError(usageOf(Object.keys(COMMANDS)));
  const run = COMMANDS[name].read(words);
  if (!run) throw new OperatorError(usageOf([name]));

  const settings = readDatabaseSettings(env);
  const { databaseUrl } = settings;
  const db = openDatabase(settings, "ronda-admin");
  try {
    // A restore brings its own schema, and is checked against its own key.
    if (name !== "restore") await prepareDatabase(databaseUrl, db.sealer.keyId, now);
    return await run({ db, databaseUrl, env, now });
  } finally {
    await db.pool.end();
  }
}
