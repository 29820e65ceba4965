import type { Logger } from "pino";
import type { Mailer } from "@/server/mail/mailer";
import type { ChangeFeed } from "@/server/storage/changeFeed";
import type { Db } from "@/server/storage/database";
import type { RateLimiter } from "@/server/storage/rateLimits";
import type { PurchaseVerifier } from "./plans";
import type { Settings } from "./settings";

/** What routes and chores work with. */
export interface Services {
  settings: Settings;
  db: Db;
  feed: ChangeFeed;
  mailer: Mailer;
  rateLimiter: RateLimiter;
  log: Logger;
  clock: () => Date;
  purchaseVerifier?: PurchaseVerifier;
}
