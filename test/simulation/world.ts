import { ApiError } from "@/lib/api/errors";
import { StorageError } from "@/lib/store/errors";
import type { ChangeOf } from "@/shared/changes";
import { inFull, pushSchema } from "@/shared/protocol";
import { RefusalError } from "@/shared/rules";
import { TestDevice, type Interceptor } from "@/test/support/device";
import type { Actor, TestServer } from "@/test/support/server";
import { Dice } from "./dice";
import { FaultyNetwork } from "./network";

export interface ShownPayment {
  change: ChangeOf<"payment.take">;
  phone: Phone;
  email: string;
}

export type Phone = TestDevice & { label: string; network: FaultyNetwork; users: Set<string> };

/** What the app may throw at its user. Anything else is a bug. */
export function isExpected(error: unknown) {
  return error instanceof ApiError || error instanceof StorageError || error instanceof RefusalError;
}

/** One seed's business, its phones, and what they were seen to do. */
export class World {
  readonly dice: Dice;
  readonly phones: Phone[] = [];
  readonly story: string[] = [];
  readonly shown: ShownPayment[] = [];
  /** Payments that the user was told were not saved. */
  readonly refused: string[] = [];
  /** Changes that the server, as it now is, has answered "accepted" to. */
  readonly accepted = new Set<string>();
  /** Changes and pictures that a restore took from the server, and that it has not been given again. */
  readonly lostInRestore = new Set<string>();
  /** By receipt prefix, the payments that an Owner's phone had at the last restore. */
  readonly ownersCopies = new Map<string, Set<string>>();
  /** Pushes that the server died under, and waiting pulls that it woke with news. */
  readonly counts = { cutPushes: 0, wokenPulls: 0 };
  /** The founder, outside any phone and its faults. */
  auditor: Actor;
  hasHired = false;
  failure?: string;

  constructor(
    readonly seed: number,
    readonly server: TestServer,
    private readonly now: () => number,
    private readonly planted: Interceptor = (_, deliver) => deliver(),
  ) {
    this.dice = new Dice(`world ${seed}`);
  }

  emailOf(name: string) {
    return `${name}.${this.seed}@example.com`;
  }

  addPhone(name: string) {
    const label = `phone ${this.phones.length}`;
    const network = new FaultyNetwork(new Dice(`${this.seed} ${label} network`));
    const device = new TestDevice(this.server, { now: this.now, randomBytes: new Dice(`${this.seed} ${label}`).bytes });
    const phone = Object.assign(device, { label, network, email: this.emailOf(name), users: new Set<string>() });
    phone.intercept = (request, deliver) =>
      network.carry(request, () => this.planted(request, () => this.overhear(request, deliver)));
    this.phones.push(phone);
    return phone;
  }

  /** An Owner with two phones, two collectors who share an area, and a viewer. */
  async setUp() {
    this.auditor = await this.server.newBusiness({ email: this.emailOf("owner") });
    await this.auditor.call("POST", "/billing/purchase", { proof: `dev-${this.seed}` });
    const [office, ...others] = ["owner", "owner", "ana", "beto", "viewer"].map((name) => this.addPhone(name));
    await this.attend(office);

    const areas: string[] = [];
    for (const name of ["North", "Centre", "South"]) {
      const areaId = await office.save("area.save", { id: office.store.newId(), name });
      areas.push(areaId);
      for (const count of [6, 20]) await office.addLoan(await addClient(office, areaId), { count });
    }
    const invite = (name: string, role: "collector" | "viewer", areaIds: string[], lendingLimit?: number) =>
      office.save("member.invite", {
        id: office.store.newId(),
        email: this.emailOf(name),
        name,
        role,
        areaIds,
        lendingLimit,
      });
    await invite("ana", "collector", areas.slice(0, 2), 5000_00);
    await invite("beto", "collector", areas.slice(1));
    await invite("viewer", "viewer", []);
    await office.sync();
    for (const phone of others) await this.attend(phone);
    for (const { network } of this.phones) network.faultPercent = this.dice.pick([5, 15, 35]);
  }

  /** What a user does about a phone that has died, shows an error, is signed out or has an invitation. */
  async attend(phone: Phone) {
    if (!phone.disk.poweredOn) await phone.restart();
    await phone.state.start();
    if (phone.state.phase === "failed") await phone.state.retry();
    phone.users.add(phone.email);
    if (phone.state.phase === "signedOut") await phone.signIn();
    if (phone.state.phase === "noBusiness") await phone.sync();
    const [invitation] = phone.state.me?.invitations ?? [];
    if (invitation) await phone.state.acceptInvitation(invitation.businessId);
    if (phone.state.phase === "copying") await phone.sync();
  }

  /** Everything that the server holds of the business. */
  async exported() {
    await this.server.signInAgain(this.auditor);
    return (await this.auditor.call<any>("GET", "/export")).body;
  }

  async beforeRestore() {
    for (const id of await this.idsOnServer()) this.lostInRestore.add(id);
    this.accepted.clear();
  }

  async afterRestore() {
    for (const id of await this.idsOnServer()) this.lostInRestore.delete(id);
  }

  /** Ends the seed at its first failure. */
  async attempt(work: () => Promise<unknown>) {
    if (!this.failure) await work().catch((error) => (this.failure = error.stack ?? String(error)));
  }

  private async idsOnServer(): Promise<string[]> {
    const { audit, heldChanges, media } = await this.exported();
    return [...audit, ...heldChanges, ...media].map(({ id, key }) => id ?? key);
  }

  private async overhear(...[{ url, params, data }, deliver]: Parameters<Interceptor>) {
    const response = await deliver().catch((error) => {
      if (url === "/sync/push" && error.code === "ECONNRESET") this.counts.cutPushes += 1;
      throw error;
    });
    if (url === "/sync/push" && response.data.includes('"unavailable"')) this.counts.cutPushes += 1;
    if (params?.wait && response.status === 200) this.counts.wokenPulls += 1;
    if (url !== "/sync/push" || response.status !== 200) return response;
    const { results } = inFull(JSON.parse(response.data), pushSchema.parse(JSON.parse(data)).changes);
    for (const { id, status } of results) {
      this.lostInRestore.delete(id);
      if (status === "accepted") this.accepted.add(id);
    }
    return response;
  }
}

/** The name is unique, so that it can be looked for on a disk. */
export function addClient(phone: TestDevice, areaId: string) {
  const id = phone.store.newId();
  return phone.addClient(`Client ${id}`, { id, areaId });
}
