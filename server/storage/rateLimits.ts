import { getTableName, lt } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { RATE_LIMITS, type RateLimit } from "@/server/limits";
import type { Database, Db } from "./database";
import { rateLimits } from "./schema";

/** Counts one use, and answers how many seconds to wait: 0 within the limit. */
export type RateLimiter = (limit: RateLimit, subject: string) => Promise<number>;

export function createRateLimiter({ pool, sealer }: Database, scale: number): RateLimiter {
  const limiters = Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, { uses, seconds }]) => {
      const points = Math.ceil(uses * scale);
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
      return [name, limiter];
    }),
  );

  return async (limit, subject) => {
    try {
      await limiters[limit].consume(sealer.digest(subject));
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
