import { Mutex, withTimeout } from "async-mutex";
import { ApiError } from "@/server/http/errors";
import { LOCK_WAIT_MS } from "@/server/storage/database";
import type { Id } from "@/shared/primitives";

export type InTurn = <Result>(businessId: Id, work: () => Promise<Result>) => Promise<Result>;

/** A business's pushes wait for one another here. Waiting for its lock, each would hold a connection that others need. */
export function createTurns(): InTurn {
  const lines = new Map<Id, Mutex>();
  return async (businessId, work) => {
    const line = lines.get(businessId) ?? new Mutex();
    lines.set(businessId, line);
    try {
      return await withTimeout(line, LOCK_WAIT_MS, new ApiError("unavailable")).runExclusive(work);
    } finally {
      if (!line.isLocked()) lines.delete(businessId);
    }
  };
}
