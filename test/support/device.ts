import axios, { type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";
import { randomBytes } from "node:crypto";
import { createSession } from "@/lib/session/createSession";
import type { DeviceParts } from "@/lib/session/parts";
import type { Session } from "@/lib/session/types";
import { systemClock } from "@/lib/sync/clock";
import type { BodyOf, ChangeName, Draft } from "@/shared/changes";
import type { LoanTerms } from "@/shared/lending";
import type { Position } from "@/shared/primitives";
import { clientDraft, loanDraft, paymentDraft } from "./deviceDrafts";
import { MemoryDisk } from "./memoryDisk";

/** The real server of `startTestServer`, or a MemoryServer. */
export interface Backend {
  url: string;
  mailbox: { latestCode(email: string): string | undefined };
  adapter?: AxiosAdapter;
}

export type Interceptor = (
  request: InternalAxiosRequestConfig,
  deliver: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

interface Options extends Partial<DeviceParts> {
  /** With real timers it syncs by itself, as the app does. Otherwise only on `sync()` or `tick()`. */
  live?: boolean;
  now?: () => number;
}

/** The app's real session, store and sync in plain Node, on a disk, clock and network that a test controls. */
export class TestDevice {
  readonly disk = new MemoryDisk();
  session: Session;
  email?: string;
  online = true;
  /** Lets a pull wait on the server for news, though the device is not live. */
  listens = false;
  clockAheadMs = 0;
  position?: Position;
  intercept?: Interceptor;
  /** The timers that are set, unless the device is live. */
  readonly timers = new Set<{ ms: number; run: () => unknown }>();
  private readonly networkListeners = new Set<() => void>();

  constructor(
    readonly backend: Backend,
    private readonly options: Options = {},
  ) {
    this.session = this.boot();
  }

  get state() {
    return this.session.getState();
  }
  get store() {
    return this.state.store;
  }
  get book() {
    return this.store.book();
  }

  async signIn(email = this.email) {
    await this.state.start();
    await this.state.requestCode(email, "en");
    await this.state.signIn(email, this.backend.mailbox.latestCode(email));
    this.email = email;
  }

  sync() {
    return this.state.syncNow();
  }

  /** Fires the timers that are set for up to `ms`, and waits for their work. */
  async tick(ms = Infinity) {
    const due = [...this.timers].filter((timer) => timer.ms <= ms);
    await Promise.all(due.map((timer) => this.timers.delete(timer) && timer.run()));
  }

  setOnline(online: boolean) {
    this.online = online;
    for (const listener of this.networkListeners) listener();
  }

  /** Kills the app with no warning, and opens it again. */
  async restart() {
    await this.stop();
    this.session = this.boot();
    await this.state.start();
  }

  stop() {
    this.disk.cutPower();
    return this.state.stop();
  }

  /** Returns the id of what the change makes. */
  async save<Name extends ChangeName>(name: Name, body: BodyOf<Name>) {
    const [change] = await this.store.save([{ name, body } as Draft]);
    return ("id" in body ? body.id : change.id) as string;
  }

  addClient(name: string, details: Partial<BodyOf<"client.create">> = {}) {
    return this.save("client.create", clientDraft(this.store, name, details).body);
  }

  addLoan(clientId: string, terms: Partial<LoanTerms> = {}) {
    return this.save("loan.create", loanDraft(this.store, clientId, terms).body);
  }

  async pay(loanId: string, amount = 110_00, body: Partial<BodyOf<"payment.take">> = {}) {
    const [change] = await this.store.save([await paymentDraft(this.store, loanId, amount, body)]);
    return change.id;
  }

  private boot() {
    const { live, now = Date.now, ...given } = this.options;
    const deliver = this.backend.adapter ?? axios.getAdapter("http");
    const adapter: AxiosAdapter = async (request) => {
      if (!this.online || !this.disk.poweredOn) throw new Error("No signal");
      if (!live && !this.listens && request.params?.wait) request.params.wait = 0;
      return this.intercept ? this.intercept(request, () => deliver(request)) : deliver(request);
    };
    const onChange = (listener: () => void) => {
      this.networkListeners.add(listener);
      return () => this.networkListeners.delete(listener);
    };
    const after = (ms: number, run: () => unknown) => {
      const timer = { ms, run };
      this.timers.add(timer);
      return () => this.timers.delete(timer);
    };
    return createSession({
      ...this.disk.powerOn(),
      http: axios.create({ baseURL: this.backend.url, adapter, proxy: false, maxRedirects: 0 }),
      clock: { now: () => now() + this.clockAheadMs, after: live ? systemClock.after : after },
      network: { onChange },
      locator: { follow: () => () => {}, lastKnown: () => this.position },
      lock: { take: async () => true },
      randomBytes,
      label: "Test phone",
      appVersion: "1.0.0",
      ...given,
    });
  }
}

/** A new device, signed in and with its first copy made. */
export async function openDevice(backend: Backend, { email }: { email: string }, options?: Options) {
  const device = new TestDevice(backend, options);
  await device.signIn(email);
  await device.sync();
  return device;
}
