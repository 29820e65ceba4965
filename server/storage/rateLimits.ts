import { getTableName, lt } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { RATE_LIMITS, type RateLimit } from "@/server/limits";
import type { Database, Db } from "./database";
import { rateLimits } from "./schema";

/** Counts one use, and answers how many seconds to wait: 0 within the limit. */
export type RateLimiter = (limit: RateLimit, subject: string) => Promise<number>;

const USES_PER_DRAW = 20;
const MOST_DRAWS_KEPT = 50_000;
const LARGE_ALLOWANCE = 1000;

/** Uses of a large allowance are drawn several at a time, or counting would be a quarter of the server's queries. */
function counterFor(name: RateLimit, { pool, sealer }: Database, scale: number): (subject: string) => Promise<void> {
  const { uses, seconds } = RATE_LIMITS[name];
  const points = Math.ceil(uses * scale);
  const perDraw = uses < LARGE_ALLOWANCE ? 1 : Math.min(USES_PER_DRAW, points);
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration: seconds,
    // A flood is then refused without asking PostgreSQL each time.
    inMemoryBlockOnConsumed: points + 1,
  });
  const draws = new Map<string, { left: number; granted: Promise<unknown> }>();

  return async (subject) => {
    let draw = draws.get(subject);
    if (!draw) {
      if (draws.size >= MOST_DRAWS_KEPT) draws.clear();
      const granted = limiter.consume(sealer.digest(subject), perDraw);
      granted.catch(() => draws.delete(subject));
      draws.set(subject, (draw = { left: perDraw, granted }));
    }
    if (--draw.left === 0) draws.delete(subject);
    await draw.granted;
  };
}

export function createRateLimiter(db: Database, scale: number): RateLimiter {
  const counters = Object.fromEntries(
    (Object.keys(RATE_LIMITS) as RateLimit[]).map((name) => [name, counterFor(name, db, scale)]),
  );
  return async (limit, subject) => {
    try {
      await counters[limit](subject);
      return 0;
    } catch (refusal) {
      if (refusal instanceof RateLimiterRes) return Math.max(1, Math.ceil(refusal.msBeforeNext / 1000));
      throw refusal;
    }
  };
}

export async function deleteExpiredCounts({ orm }: Db): Promise<void> {
  await orm.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
