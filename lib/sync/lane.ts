import { ApiError } from "@/lib/api/errors";
import type { Clock } from "./clock";

const FIRST_RETRY_MS = 1000;
/** Short enough that a second device sees a payment within a minute, even if no reconnection is announced. */
const LONGEST_RETRY_MS = 30_000;

/** Returns how long to rest before running again, or nothing to rest until asked. */
export type LaneWork = (signal: AbortSignal) => Promise<number | undefined>;

/** Background work that runs one at a time and, when it fails, again after a growing pause, with no last try. */
export class Lane {
  /** Why the last run failed. */
  error?: unknown;
  private failures = 0;
  private running: Promise<void> = Promise.resolve();
  private queued?: Promise<void>;
  private controller?: AbortController;
  private cancelTimer?: () => void;
  private stopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly work: LaneWork,
    private readonly onRun: () => void = () => {},
  ) {}

  /** Resolves, and never rejects, after a run that began after this call. */
  run(): Promise<void> {
    return (this.queued ??= this.running.then(() => {
      this.queued = undefined;
      return (this.running = this.attempt());
    }));
  }

  soon(ms: number = 0): void {
    this.clearTimer();
    if (!this.stopped) this.cancelTimer = this.clock.after(ms, () => this.run());
  }

  /** Abandons the run under way, which does not count as a failure. */
  restart(ms: number = 0): void {
    this.controller?.abort();
    this.soon(ms);
  }

  stop(): void {
    this.stopped = true;
    this.restart();
  }

  private clearTimer(): void {
    this.cancelTimer?.();
    this.cancelTimer = undefined;
  }

  private async attempt(): Promise<void> {
    if (this.stopped) return;
    this.clearTimer();
    const { signal } = (this.controller = new AbortController());
    let restMs: number | undefined;
    try {
      restMs = await this.work(signal);
      this.error = undefined;
      this.failures = 0;
    } catch (error) {
      if (signal.aborted) return;
      this.error = error;
      restMs = Math.max(this.nextPause(), (error instanceof ApiError && error.retryAfterMs) || 0);
    }
    if (restMs !== undefined && !this.cancelTimer) this.soon(restMs);
    if (!this.stopped) this.onRun();
  }

  /** Random within its upper half, so that phones do not all return at once after an outage. */
  private nextPause(): number {
    return (Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS) * (1 + Math.random())) / 2;
  }
}
