import { isApiError } from "@/lib/api/errors";
import type { Api } from "@/lib/api/types";
import { breathe } from "@/lib/store/chunked";
import { StorageError } from "@/lib/store/errors";
import type { Replica } from "@/lib/store/replica";
import { tidy } from "@/lib/store/upkeep";
import { MAX_PULL_WAIT_SECONDS, type PullPage } from "@/shared/protocol";
import type { Clock } from "./clock";
import { Lane, type LaneWork } from "./lane";
import { checkEpoch, pushChanges, pushPictures } from "./push";
import { receive } from "./receive";
import { registerDevice, type DeviceIdentity } from "./register";
import type { SyncStatus } from "./types";

export interface SyncParts {
  replica: Replica;
  api: Api;
  clock: Clock;
  identity: DeviceIdentity;
  onStatus(status: SyncStatus): void;
  onMembershipEnded(): void;
}

/** Gathers a busy team's changes into fewer pages and fewer renders. */
const BETWEEN_POLLS_MS = 250;
/** Lets a slow phone draw the receipt before it turns to the network. */
const AFTER_SAVING_MS = 150;
const WAITING_RETRY_MS = 30_000;
const FIRST_TIDY_MS = 2000;
const BETWEEN_TIDIES_MS = 6 * 60 * 60_000;

function stateAfter(error: unknown): SyncStatus["state"] {
  if (isApiError(error, "offline")) return "offline";
  if (isApiError(error, "maintenance")) return "maintenance";
  return error instanceof StorageError && error.fault === "unwritable" ? "storageFull" : "failing";
}

/** Keeps a replica in step with the server. Changes, pictures and pulls each have a lane, so none waits for another. */
export class SyncEngine {
  private readonly lanes: Record<"push" | "pictures" | "pull" | "tidy", Lane>;
  private registered = false;
  private epochChecked = false;
  private caughtUp = false;
  /** Someone is waiting for these, so they must not turn into long polls. */
  private awaitedPulls = 0;
  private pushing = false;
  private clockSkewMs = 0;
  private copied = 0;

  constructor(private readonly parts: SyncParts) {
    const lane = (work: LaneWork) => new Lane(parts.clock, work, () => this.report());
    this.lanes = {
      push: lane((signal) => this.push(signal)),
      pictures: lane((signal) => this.exchangePictures(signal)),
      pull: lane((signal) => this.pull(signal)),
      tidy: lane(() => tidy(parts.replica).then(() => BETWEEN_TIDIES_MS)),
    };
  }

  start(): void {
    this.report();
    this.wake();
    this.lanes.tidy.soon(FIRST_TIDY_MS);
  }

  sendSoon(): void {
    this.lanes.push.soon(AFTER_SAVING_MS);
  }

  /** Cuts short any pause, and a long poll, which may have died unnoticed while the app was away. */
  wake(): void {
    this.caughtUp = false;
    this.lanes.push.soon();
    this.lanes.pictures.soon();
    this.lanes.pull.restart();
  }

  /** Requests that were under way on the old network would only time out. */
  networkChanged(): void {
    this.caughtUp = false;
    this.lanes.push.restart();
    // A timer would wait for the next frame.
    void this.lanes.push.run();
    this.lanes.pictures.restart();
    // A pull that follows the push brings its records back in the same trip.
    this.lanes.pull.restart(this.parts.replica.outbox.queue.size > 0 ? BETWEEN_POLLS_MS : 0);
  }

  async syncNow(): Promise<void> {
    await this.lanes.push.run();
    if (this.awaitedPulls++ === 0) this.lanes.pull.restart();
    await this.lanes.pull.run();
    this.awaitedPulls -= 1;
    await this.lanes.pictures.run();
  }

  stop(): void {
    for (const lane of Object.values(this.lanes)) lane.stop();
  }

  private async push(signal: AbortSignal): Promise<number | undefined> {
    const { replica, api } = this.parts;
    // A restore ends every session, so it can only have happened before this engine started.
    if (!this.epochChecked && replica.marks.value.epoch) await checkEpoch(replica, api, signal);
    this.epochChecked = true;
    try {
      this.pushing = replica.outbox.queue.size > 0;
      this.report();
      await pushChanges(replica, api, signal);
    } finally {
      this.pushing = false;
    }
    if (replica.outbox.pictures.unsent.size > 0) this.lanes.pictures.soon();
    if (isApiError(this.lanes.pull.error, "offline") && replica.outbox.queue.size > 0) this.lanes.pull.soon();
    return replica.outbox.unsent().length > 0 ? WAITING_RETRY_MS : undefined;
  }

  /** The logo is fetched ahead, since receipts are printed where there is no signal. */
  private async exchangePictures(signal: AbortSignal): Promise<number | undefined> {
    const { replica, api } = this.parts;
    const { pictures } = replica.outbox;
    // A restored server may refuse a signature until it has been sent the payment again.
    if (this.epochChecked) await pushPictures(replica, api, signal);
    const logoKey = replica.book?.business.logoKey;
    if (!logoKey || (await replica.view(() => pictures.find(logoKey)))) return undefined;
    try {
      const logo = await api.picture(logoKey, signal);
      await replica.transact(() => pictures.keep(logoKey, logo));
      return undefined;
    } catch (error) {
      // The Owner's phone has sent the change, and not yet its picture.
      if (isApiError(error, "notFound")) return WAITING_RETRY_MS;
      throw error;
    }
  }

  private async pull(signal: AbortSignal): Promise<number> {
    const { replica, api, identity } = this.parts;
    const { marks } = replica;
    if (!this.registered) await registerDevice(replica, api, identity, signal);
    this.registered = true;

    const wait = this.caughtUp && this.awaitedPulls === 0 ? MAX_PULL_WAIT_SECONDS : 0;
    let page = await this.fetchPage(marks.value.cursor, signal, wait).finally(() => (this.caughtUp = false));
    if ((marks.value.epoch ?? page.epoch) !== page.epoch || marks.value.resending) {
      await this.resendFirst();
      page = await this.fetchPage(marks.value.cursor, signal);
    }
    while (page.more) {
      const next = this.fetchPage(page.cursor, signal);
      // Its failure is met below, unless this page fails first.
      next.catch(() => {});
      // The request must leave before the work on this page takes the thread.
      await breathe();
      await this.store(page);
      this.report();
      page = await next;
    }
    await this.store(page);
    this.caughtUp = true;
    for (const lane of [this.lanes.push, this.lanes.pictures]) if (isApiError(lane.error, "offline")) lane.soon();
    return BETWEEN_POLLS_MS;
  }

  private async fetchPage(since: string | undefined, signal: AbortSignal, wait = 0): Promise<PullPage> {
    const page = await this.parts.api.pull({ since, wait }, signal);
    this.clockSkewMs = this.parts.clock.now() - Date.parse(page.serverTime);
    return page;
  }

  /** A restored server is given back what it lost before its copy replaces this one. */
  private async resendFirst(): Promise<void> {
    this.epochChecked = false;
    await this.lanes.push.run();
    if (!this.epochChecked || this.parts.replica.marks.value.resending) throw this.lanes.push.error;
  }

  private async store(page: PullPage): Promise<void> {
    await receive(this.parts.replica, page);
    this.lanes.pull.error = undefined;
    this.copied = page.copy && !page.copy.last ? this.copied + page.records.length : 0;
    if (page.copy?.last && this.parts.replica.outbox.queue.size > 0) this.lanes.push.soon();
    if (page.copy?.openLoansDone || page.records.some(({ type }) => type === "business")) this.lanes.pictures.soon();
  }

  private report(): void {
    const { push, pull, pictures } = this.lanes;
    const error = push.error ?? pull.error ?? pictures.error;
    this.parts.onStatus({
      state: error ? stateAfter(error) : this.caughtUp && !this.pushing ? "synced" : "syncing",
      lastSyncAt: this.parts.replica.marks.value.lastSyncAt,
      clockSkewMs: this.clockSkewMs,
      copied: this.copied,
    });
    if (isApiError(pull.error, "membershipEnded")) this.parts.onMembershipEnded();
  }
}
